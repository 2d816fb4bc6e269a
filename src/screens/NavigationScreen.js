import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import IconButton from '../components/common/IconButton.js';
import ClosedWays from '../components/route/ClosedWays.js';
import EndQuestion from '../components/route/EndQuestion.js';
import InstructionCard from '../components/route/InstructionCard.js';
import MapLimits from '../components/route/MapLimits.js';
import RouteLayout from '../components/route/RouteLayout.js';
import StepActions from '../components/route/StepActions.js';
import LanguageChoice from '../components/settings/LanguageChoice.js';
import { useFollowWalker } from '../hooks/useFollowWalker.js';
import { useLocale } from '../hooks/useLocale.js';
import { usePlaceText } from '../hooks/usePlaceText.js';
import { formatDistance, formatMinutes } from '../i18n/quantities.js';
import { useCampus } from '../store/campusStore.js';
import { endJourney, useJourney } from '../store/journeyStore.js';
import { useMapView } from '../store/mapViewStore.js';
import { followWalker } from '../store/routeView.js';
import { styles as layout } from '../styles/layout.styles.js';

const QUIETLY = { suppressDeactivateWarnings: true };

export function NavigationScreen() {
  const { language, t } = useLocale();
  const navigation = useNavigation();
  const { navState, route, stepIndex, remainingM, remainingMin, setback } = useJourney();
  const destination = usePlaceText(useCampus((state) => state.placeById.get(route.destPlaceId)));
  const movedByUser = useMapView((view) => view.movedByUser);
  const hasArrived = navState === 'arrived';
  const isLastStep = stepIndex === route.steps.length - 1;
  // With no way there, the old route's time and distance mean nothing.
  const showsDestination = isLastStep || setback?.holdsUp;
  useKeepAwake(undefined, QUIETLY);
  useFollowWalker();

  const remaining = [formatMinutes(remainingMin, language), formatDistance(remainingM, language)];
  return (
    <>
      <RouteLayout
        testID="navigation-screen"
        header={<InstructionCard />}
        steps={route.steps}
        currentIndex={stepIndex}
        mapButton={
          movedByUser && (
            <IconButton
              testID="recentre"
              look="floating"
              icon="locate"
              label={t('map.recentre')}
              onPress={followWalker}
            />
          )
        }
        headline={
          <>
            <AppText variant={showsDestination ? 'label' : 'strong'}>
              {showsDestination
                ? destination.where || destination.name
                : remaining.join(t('separator'))}
            </AppText>
            <AppText testID="progress" variant="caption" color="textMuted">
              {t('navigation.progress', { step: stepIndex + 1, steps: route.steps.length })}
            </AppText>
          </>
        }
        summary={
          <>
            {isLastStep && route.stepFree && <MapLimits route={route} />}
            {!hasArrived && (
              <View style={layout.wrappingRow}>
                <Button
                  testID="rescan"
                  look="tinted"
                  icon="qr"
                  title={t('navigation.rescan')}
                  style={layout.grow}
                  onPress={() => navigation.navigate('QrScan')}
                />
                <Button
                  testID="end"
                  look="tinted"
                  icon="close"
                  title={t('navigation.end')}
                  style={layout.grow}
                  onPress={() => endJourney()}
                />
              </View>
            )}
          </>
        }
        footer={
          <>
            {!hasArrived && <ClosedWays />}
            <LanguageChoice />
          </>
        }
        actions={<StepActions />}
      />
      <EndQuestion />
    </>
  );
}
