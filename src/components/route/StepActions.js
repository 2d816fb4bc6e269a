import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import {
  endJourney,
  nextStep,
  previousStep,
  reopenWay,
  useJourney,
} from '../../store/journeyStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';

function mainAction({ navState, route, stepIndex, setback }, navigation) {
  if (navState === 'arrived') {
    return { testID: 'end', title: 'navigation.end', icon: 'check', act: endJourney };
  }
  if (setback?.closedIndex != null) {
    return {
      testID: 'reopen',
      title: 'navigation.reopen',
      act: () => reopenWay(setback.closedIndex),
    };
  }
  if (setback?.holdsUp) {
    const act = () => navigation.navigate('Search', { purpose: 'start' });
    return { testID: 'pick-start', title: 'navigation.pickPlace', icon: 'pin', act };
  }
  const next = { testID: 'next-step', act: nextStep, repeats: true };
  return stepIndex === route.steps.length - 1
    ? { ...next, title: 'navigation.confirmArrival', endIcon: 'check' }
    : { ...next, title: 'navigation.next', endIcon: 'next' };
}

/** Previous, and the way forward: Next, End, or what gets a route again where there is none. */
export default function StepActions() {
  const { t } = useLocale();
  const journey = useJourney();
  const { title, act, ...look } = mainAction(journey, useNavigation());
  return (
    <View style={layout.row}>
      <IconButton
        testID="previous-step"
        look="outline"
        icon="previous"
        label={t('navigation.previous')}
        disabled={journey.stepIndex === 0 || journey.setback?.holdsUp}
        repeats
        onPress={() => previousStep()}
      />
      <Button {...look} title={t(title)} style={layout.fill} onPress={() => act()} />
    </View>
  );
}
