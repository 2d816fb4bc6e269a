import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIVE_REGION, useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatDistanceAhead } from '../../i18n/quantities.js';
import { wordStep } from '../../services/directions/wording.js';
import { reportBlocked, useJourney } from '../../store/journeyStore.js';
import { styles } from '../../styles/InstructionCard.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { space } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import StepGlyph from './StepGlyph.js';

/** What to do now, or outdoors what is coming and how far off it is. */
export default function InstructionCard() {
  const { language, t } = useLocale();
  const { top } = useSafeAreaInsets();
  const { navState, route, stepIndex, liveDistanceM } = useJourney();
  const step = route.steps[stepIndex];
  const wording = wordStep(step, language);
  const { title, detail } =
    {
      arrived: { title: t('navigation.arrived'), detail: wording.title },
      offRoute: { title: t('navigation.offRoute'), detail: '' },
    }[navState] ?? wording;
  useAnnouncement([title, detail].filter(Boolean).join(t('separator')), stepIndex);

  return (
    <View style={[styles.card, { paddingTop: top + space.lg }]} testID="instruction-card">
      <View style={layout.row}>
        <View style={styles.glyph}>
          <StepGlyph step={step} size={40} color="primary" />
        </View>
        <View style={layout.fill}>
          {navState === 'navigating' && liveDistanceM !== null && (
            <AppText testID="live-distance" variant="strong" color="onPrimaryMuted">
              {formatDistanceAhead(liveDistanceM, language)}
            </AppText>
          )}
          <View {...LIVE_REGION}>
            <AppText testID="instruction" variant="title" color="onPrimary" role="heading">
              {title}
            </AppText>
            {!!detail && <AppText color="onPrimaryMuted">{detail}</AppText>}
          </View>
        </View>
      </View>
      {step.blockable && navState === 'navigating' && (
        <Button
          testID="blocked"
          look="onPrimary"
          icon="warning"
          title={t('navigation.blocked')}
          style={styles.blocked}
          onPress={() => reportBlocked()}
        />
      )}
    </View>
  );
}
