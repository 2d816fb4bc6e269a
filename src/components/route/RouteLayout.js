import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useHeight } from '../../hooks/useHeight.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettled } from '../../hooks/useSettled.js';
import { showStep } from '../../store/routeView.js';
import { styles } from '../../styles/RouteLayout.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import ActionBar from '../common/ActionBar.js';
import Button from '../common/Button.js';
import Sheet, { HANDLE_HEIGHT } from '../common/Sheet.js';
import MapControls from '../map/MapControls.js';
import { stepShape } from '../shapes.js';
import StepRow from './StepRow.js';

// With very large text, some of the map must still show.
const MOST_OF_STAGE = 0.65;

/**
 * The frame of Route Preview and Active Navigation, from the top: `header`, the map,
 * a sheet that shows `summary` and opens to the steps, and `actions` under the thumb.
 */
export default function RouteLayout({
  header,
  headline,
  summary,
  steps = [],
  currentIndex,
  actions,
  actionsKey,
  footer,
  mapButton,
  testID,
}) {
  const { t } = useLocale();
  const [headerHeight, measureHeader] = useHeight(140);
  const [stageHeight, measureStage] = useHeight(500);
  const [summaryHeight, measureSummary] = useHeight(130);
  const [barHeight, measureBar] = useHeight(72);
  const [isOpen, setOpen] = useState(false);
  const isSettled = useSettled(actionsKey);
  const top = useRef(null);
  const sheet = useRef(null);
  const list = useRef(null);
  const peekHeight = Math.min(
    HANDLE_HEIGHT + summaryHeight,
    Math.round(stageHeight * MOST_OF_STAGE),
  );

  // Large text makes the header scroll, and a new step must be read from its beginning.
  useEffect(() => {
    top.current.scrollTo({ y: 0, animated: false });
  }, [currentIndex]);

  const closeSheet = useCallback(() => {
    list.current?.scrollTo({ y: 0, animated: false });
    sheet.current.snapToIndex(0);
  }, []);
  const pressStep = useCallback(
    (index) => {
      showStep(index);
      closeSheet();
    },
    [closeSheet],
  );

  return (
    <View style={layout.overlay} testID={testID}>
      <ScrollView ref={top} style={styles.header} bounces={false} onLayout={measureHeader}>
        {header}
      </ScrollView>
      <MapControls top={headerHeight} bottom={peekHeight + barHeight} button={mapButton} />
      <View style={styles.stage} onLayout={measureStage}>
        <Sheet
          ref={sheet}
          animateOnMount={false}
          enableDynamicSizing={false}
          snapPoints={[peekHeight, stageHeight]}
          onAnimate={(_, index) => setOpen(index === 1)}
          onChange={(index) => setOpen(index === 1)}
        >
          <BottomSheetScrollView ref={list} style={styles.card} testID="route-sheet">
            <View style={styles.summary} onLayout={measureSummary}>
              <View style={styles.headline}>
                {headline}
                {steps.length > 0 && (
                  <Button
                    testID="toggle-steps"
                    look="plain"
                    title={t('preview.steps')}
                    endIcon={isOpen ? 'down' : 'up'}
                    aria-expanded={isOpen}
                    onPress={isOpen ? closeSheet : () => sheet.current.expand()}
                  />
                )}
              </View>
              {summary}
            </View>
            <View aria-hidden={!isOpen} style={!isOpen && styles.unfocusable}>
              {steps.map((step) => (
                <StepRow
                  key={step.index}
                  step={step}
                  isCurrent={step.index === currentIndex}
                  onPress={pressStep}
                />
              ))}
              {footer && <View style={layout.padded}>{footer}</View>}
            </View>
          </BottomSheetScrollView>
        </Sheet>
      </View>
      <ActionBar onLayout={measureBar}>
        <View style={[layout.stack, !isSettled && styles.untappable]}>{actions}</View>
      </ActionBar>
    </View>
  );
}

RouteLayout.propTypes = {
  header: PropTypes.node.isRequired,
  headline: PropTypes.node.isRequired,
  summary: PropTypes.node,
  steps: PropTypes.arrayOf(stepShape),
  currentIndex: PropTypes.number,
  actions: PropTypes.node.isRequired,
  /** Changes when another action takes the place of the last. */
  actionsKey: PropTypes.string.isRequired,
  footer: PropTypes.node,
  mapButton: PropTypes.node,
  testID: PropTypes.string.isRequired,
};
