// FlashList places its rows by measuring them, which has a browser lay the page out, and React draw
// the list, two to four times for a keystroke. Here the browser stacks them by itself.
import PropTypes from 'prop-types';
import { Fragment, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCROLLER = {
  flex: 1,
  display: 'flex',
  flexDirection: 'column',
  overflowY: 'auto',
  overflowAnchor: 'none',
};
const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
// A row of two lines, and the header and chips above the list.
const LEAST_ROW_HEIGHT = 66 * Math.min(1, TEXT_SCALE);
const LEAST_TOP = 120;

/** Draws the rows down to the foot of the screen, and more, a screenful at a time, as it is scrolled. */
export default function SearchList({ subject, data, renderItem, ListFooterComponent, testID }) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const [scrolled, setScrolled] = useState({ subject, screens: 0 });
  const screens = scrolled.subject === subject ? scrolled.screens : 0;
  const follow = () => {
    const reached = Math.ceil(scroller.current.scrollTop / height);
    if (reached > screens) setScrolled({ subject, screens: reached });
  };
  useLayoutEffect(() => {
    if (screens === 0) scroller.current.scrollTop = 0;
  }, [subject, screens]);

  const rows = data.slice(0, Math.ceil((height * (1 + screens) - LEAST_TOP) / LEAST_ROW_HEIGHT));
  const undrawn = data.length - rows.length;
  return (
    <div ref={scroller} data-testid={testID} style={SCROLLER} onScroll={follow}>
      {rows.map((item, index) => (
        <Fragment key={index}>{renderItem({ item })}</Fragment>
      ))}
      {undrawn === 0 && ListFooterComponent}
      <div style={{ flexShrink: 0, height: undrawn * LEAST_ROW_HEIGHT + bottom }} />
    </div>
  );
}

SearchList.propTypes = {
  subject: PropTypes.any,
  data: PropTypes.array.isRequired,
  renderItem: PropTypes.func.isRequired,
  ListFooterComponent: PropTypes.node,
  testID: PropTypes.string,
};
