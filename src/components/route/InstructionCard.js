import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIVE_REGION, useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatDistanceAhead } from '../../i18n/quantities.js';
import { textOf, wordComingStep, wordStep } from '../../services/directions/wording.js';
import { reportBlocked, useJourney } from '../../store/journeyStore.js';
import { styles } from '../../styles/InstructionCard.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';
import HeaderScroll from './HeaderScroll.js';
import StepGlyph from './StepGlyph.js';

// In large type, more letters than this would push the rest of the card out of a small screen.
const LONGEST_TITLE = 60;

function wordCard({ navState, route, stepIndex, liveDistanceM, setback }, { language, t }) {
  const step = route.steps[stepIndex];
  if (setback) {
    const advice = t(`setback.${setback.reason}.body`);
    const oldStep = t('setback.oldStep', { step: textOf(step, language) });
    return {
      title: t(`setback.${setback.reason}.title`),
      detail: setback.holdsUp ? advice : `${advice} ${oldStep}`,
    };
  }
  if (navState === 'offRoute') return { title: t('navigation.offRoute') };
  if (liveDistanceM !== null) return wordComingStep(step, language);
  if (navState !== 'arrived') return wordStep(step, language);
  return step.undrawn
    ? { title: t('navigation.atBuilding'), detail: textOf(step, language) }
    : { title: t('navigation.arrived'), detail: wordStep(step, language).title };
}

/** What to do now; outdoors, what is coming and how far off it is; or why there is no way on. */
export default function InstructionCard() {
  const { language, t } = useLocale();
  const { top } = useSafeAreaInsets();
  const journey = useJourney();
  const { navState, route, stepIndex, liveDistanceM, setback } = journey;
  const step = route.steps[stepIndex];
  const isGuiding = navState === 'navigating' && !setback;
  const { title, detail } = wordCard(journey, { language, t });
  useAnnouncement([title, detail].filter(Boolean).join(t('separator')), step);

  // Large text makes the card scroll, and new words must be read from their beginning.
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current.scrollTo({ y: 0, animated: false });
  }, [step, title]);

  return (
    <View style={[styles.card, { paddingTop: top }]} testID="instruction-card">
      <HeaderScroll ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={layout.row}>
          <View style={styles.glyph}>
            {setback ? (
              <Icon name="warning" size={40} />
            ) : (
              <StepGlyph step={step} size={40} color="primary" />
            )}
          </View>
          <View style={layout.fill}>
            {isGuiding && liveDistanceM !== null && (
              <AppText testID="live-distance" variant="strong" color="onPrimaryMuted">
                {formatDistanceAhead(liveDistanceM, language)}
              </AppText>
            )}
            <View {...LIVE_REGION}>
              <AppText
                testID="instruction"
                variant={title.length > LONGEST_TITLE ? 'strong' : 'title'}
                color="onPrimary"
                role="heading"
              >
                {title}
              </AppText>
              {!!detail && <AppText color="onPrimaryMuted">{detail}</AppText>}
            </View>
          </View>
        </View>
        {step.blockable && isGuiding && (
          <Button
            testID="blocked"
            look="onPrimary"
            icon="warning"
            title={t('navigation.blocked')}
            style={styles.blocked}
            onPress={() => reportBlocked()}
          />
        )}
      </HeaderScroll>
    </View>
  );
}
