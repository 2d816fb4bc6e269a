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
// The header and the chips above the list.
const USUAL_TOP = 120;

/** Draws the rows down to the foot of the screen, and once it is scrolled, a screenful further. */
export default function SearchList({
  subject,
  data,
  rowHeight,
  renderItem,
  ListFooterComponent,
  testID,
}) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const spacer = useRef(null);
  const [grown, setGrown] = useState(null);
  const hasGrown = grown !== null && grown.subject === subject;
  const rows = data.slice(
    0,
    hasGrown ? grown.count : Math.max(1, Math.ceil((height - USUAL_TOP) / rowHeight)),
  );
  const undrawn = data.length - rows.length;

  const fill = () => {
    const reach = scroller.current.scrollTop > 0 ? 2 * height : height;
    const gap = reach - spacer.current.getBoundingClientRect().top;
    if (undrawn > 0 && gap > 0)
      setGrown({ subject, count: rows.length + Math.ceil(gap / rowHeight) });
  };
  useLayoutEffect(() => {
    scroller.current.scrollTop = 0;
  }, [subject]);
  useLayoutEffect(fill);

  return (
    <div ref={scroller} data-testid={testID} style={SCROLLER} onScroll={fill}>
      {rows.map((item, index) => (
        <Fragment key={index}>{renderItem({ item })}</Fragment>
      ))}
      {undrawn === 0 && ListFooterComponent}
      <div ref={spacer} style={{ flexShrink: 0, height: undrawn * rowHeight + bottom }} />
    </div>
  );
}

SearchList.propTypes = {
  subject: PropTypes.any,
  data: PropTypes.array.isRequired,
  /** A guess. Where it is too large, the list takes a second pass to fill the screen. */
  rowHeight: PropTypes.number.isRequired,
  renderItem: PropTypes.func.isRequired,
  ListFooterComponent: PropTypes.node,
  testID: PropTypes.string,
};
