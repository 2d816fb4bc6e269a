import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useHeight } from '../../hooks/useHeight.js';
import { useLocale } from '../../hooks/useLocale.js';
import { showStep } from '../../store/routeView.js';
import { styles, UNSCROLLABLE } from '../../styles/RouteSheet.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import Button from '../common/Button.js';
import Sheet, { HANDLE_HEIGHT } from '../common/Sheet.js';
import { stepShape } from '../shapes.js';
import StepRow from './StepRow.js';

// With very large text, some of the map must still show, and most of the open sheet must scroll.
const MOST_PEEKING = 0.65;
const MOST_PINNED = 0.35;
const OPEN = 1;

/** Shows `headline` and `summary` over the map, and opens to the steps, at the current one. */
export default function RouteSheet({
  headline,
  summary,
  steps,
  currentIndex,
  footer,
  onPeekHeight,
}) {
  const { t } = useLocale();
  const [stageHeight, measureStage] = useHeight(500);
  const [headlineHeight, measureHeadline] = useHeight(52);
  const [summaryHeight, measureSummary] = useHeight(78);
  const [isOpen, setOpen] = useState(false);
  const [restsOpen, setRestsOpen] = useState(false);
  const sheet = useRef(null);
  const scroller = useRef(null);
  const stepList = useRef(null);
  const currentRow = useRef(null);

  const pinsHeadline = headlineHeight < stageHeight * MOST_PINNED;
  const aboveSteps = summaryHeight + (pinsHeadline ? 0 : headlineHeight);
  const wholePeek = HANDLE_HEIGHT + headlineHeight + summaryHeight;
  const peekHeight = Math.min(wholePeek, Math.round(stageHeight * MOST_PEEKING));
  useEffect(() => onPeekHeight(peekHeight), [onPeekHeight, peekHeight]);

  // The list scrolls only once the sheet is at rest. Shut, however that was done, it shows its top.
  useEffect(() => {
    const scrollTo = (y) => scroller.current?.scrollTo({ y, animated: restsOpen });
    if (!restsOpen || !currentIndex) scrollTo(0);
    else currentRow.current.measureLayout(stepList.current, (x, y) => scrollTo(aboveSteps + y));
  }, [restsOpen, currentIndex, steps, aboveSteps]);

  const settle = (index) => {
    setOpen(index === OPEN);
    setRestsOpen(index === OPEN);
  };
  const close = useCallback(() => sheet.current.collapse(), []);
  // The Tab key also reaches the controls that the shut sheet cuts off.
  const showKeyboardFocus = ({ target }) => {
    if (peekHeight < wholePeek && target.matches?.(':focus-visible')) sheet.current.expand();
  };
  const pressStep = useCallback(
    (index) => {
      showStep(index);
      close();
    },
    [close],
  );

  return (
    <View style={styles.stage} onLayout={measureStage}>
      <Sheet
        ref={sheet}
        containerStyle={UNSCROLLABLE}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={[peekHeight, '100%']}
        onAnimate={(_, index) => (index === OPEN ? setOpen(true) : settle(index))}
        onChange={settle}
      >
        <BottomSheetScrollView
          ref={scroller}
          style={styles.card}
          stickyHeaderIndices={pinsHeadline ? [0] : undefined}
          testID="route-sheet"
        >
          <View>
            <View style={styles.headline} onLayout={measureHeadline}>
              <View style={styles.headlineText}>{headline}</View>
              {(steps || isOpen || peekHeight < wholePeek) && (
                <Button
                  testID="toggle-steps"
                  look="plain"
                  title={t(steps ? 'preview.steps' : 'preview.more')}
                  endIcon={isOpen ? 'down' : 'up'}
                  aria-expanded={isOpen}
                  onPress={isOpen ? close : () => sheet.current.expand()}
                />
              )}
            </View>
          </View>
          <View style={styles.summary} onLayout={measureSummary} onFocus={showKeyboardFocus}>
            {summary}
          </View>
          <View ref={stepList} aria-hidden={!isOpen} style={!isOpen && styles.shutSteps}>
            {steps?.map((step) => (
              <View key={step.index} ref={step.index === currentIndex ? currentRow : null}>
                <StepRow step={step} isCurrent={step.index === currentIndex} onPress={pressStep} />
              </View>
            ))}
            {footer && <View style={layout.padded}>{footer}</View>}
          </View>
        </BottomSheetScrollView>
      </Sheet>
    </View>
  );
}

RouteSheet.propTypes = {
  headline: PropTypes.node.isRequired,
  summary: PropTypes.node,
  steps: PropTypes.arrayOf(stepShape),
  currentIndex: PropTypes.number,
  footer: PropTypes.node,
  onPeekHeight: PropTypes.func.isRequired,
};
