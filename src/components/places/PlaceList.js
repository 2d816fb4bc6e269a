import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ListCell from './ListCell.js';

// How far past its edges the list draws. Every row that is drawn is redrawn by each keystroke.
const DRAW_DISTANCE = { untouched: 10, scrolled: 100 };
// Left to itself, the list fills the screen two rows at a time, and lays itself out after each.
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 8 };
const FROM_THE_TOP = { disabled: true };

/** The list behind search results and saved places. Takes FlashList's props. */
export default function PlaceList(props) {
  const { bottom } = useSafeAreaInsets();
  const [isScrolled, setScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.untouched}
      onScroll={() => setScrolled(true)}
      overrideProps={A_SCREENFUL_AT_ONCE}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={{ paddingBottom: bottom }}
      {...props}
    />
  );
}
