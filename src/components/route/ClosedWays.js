import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { wordStep } from '../../services/directions/wording.js';
import { reopenWay, useJourney } from '../../store/journeyStore.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import SectionTitle from '../common/SectionTitle.js';

/** The ways that the walker has reported blocked, each in the words that the card had for it. */
export default function ClosedWays() {
  const { language, t } = useLocale();
  const closedSteps = useJourney((journey) => journey.closedSteps);
  if (closedSteps.length === 0) return null;
  return (
    <View style={layout.stack} testID="closed-ways">
      <SectionTitle title={t('navigation.closedWays')} />
      {closedSteps.map((step, index) => {
        const { title } = wordStep(step, language);
        return (
          <View key={index} style={layout.wrappingRow}>
            <AppText variant="small" style={layout.grow}>
              {title}
            </AppText>
            <Button
              testID={`reopen-${index}`}
              look="tinted"
              title={t('navigation.reopen')}
              aria-label={[t('navigation.reopen'), title].join(t('separator'))}
              onPress={() => reopenWay(index)}
            />
          </View>
        );
      })}
    </View>
  );
}
