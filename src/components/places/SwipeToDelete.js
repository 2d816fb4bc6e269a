import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/SwipeToDelete.styles.js';
import DirectionRoot from '../common/DirectionRoot.js';
import Icon from '../common/Icon.js';

const renderBin = () => (
  <View aria-hidden style={styles.bin}>
    <Icon name="delete" color="onPrimary" />
  </View>
);

/** Deletes a row that is swiped towards the start of the line. `children(isSwiping)` draws it. */
export default function SwipeToDelete({ onDelete, children }) {
  const { direction } = useLocale();
  const [isSwiping, setSwiping] = useState(false);
  const side = direction === 'rtl' ? 'renderLeftActions' : 'renderRightActions';
  // The library measures from the left, so it stays left-to-right and only the row mirrors.
  return (
    <DirectionRoot forced="ltr">
      <Swipeable
        {...{ [side]: renderBin }}
        onSwipeableOpen={onDelete}
        onSwipeableOpenStartDrag={() => setSwiping(true)}
        onSwipeableClose={() => setSwiping(false)}
      >
        <DirectionRoot>{children(isSwiping)}</DirectionRoot>
      </Swipeable>
    </DirectionRoot>
  );
}

SwipeToDelete.propTypes = {
  onDelete: PropTypes.func.isRequired,
  children: PropTypes.func.isRequired,
};
