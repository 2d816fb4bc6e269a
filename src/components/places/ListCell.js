import PropTypes from 'prop-types';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

const indexOf = (cell) => Number(cell.dataset.index);

/** Sorts a list's cells in the page, round the focused one, which a move would take the focus from. */
function putInOrder(list) {
  const cells = [...list.children];
  const sorted = [...cells].sort((a, b) => indexOf(a) - indexOf(b));
  if (sorted.every((cell, i) => cell === cells[i])) return;
  const fixed = sorted.find((cell) => cell.contains(document.activeElement)) ?? sorted[0];
  fixed.before(...sorted.slice(0, sorted.indexOf(fixed)));
  fixed.after(...sorted.slice(sorted.indexOf(fixed) + 1));
}

/**
 * A row's cell. FlashList shows a reused or moved cell in a new place and leaves it where it was in
 * the page, whose order is the one that a browser's screen reader and Tab key follow.
 */
export default function ListCell({ ref, index, ...props }) {
  const cell = useRef(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') putInOrder(cell.current.parentElement);
  }, [index]);
  return <View ref={cell} dataSet={{ index }} {...props} />;
}

ListCell.propTypes = { ref: PropTypes.object, index: PropTypes.number.isRequired };
