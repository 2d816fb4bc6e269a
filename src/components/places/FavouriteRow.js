import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceText } from '../../hooks/usePlaceText.js';
import { moveFavourite, removeFavourite } from '../../store/savedStore.js';
import { styles } from '../../styles/FavouriteRow.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import { placeShape } from '../shapes.js';
import PlaceRow from './PlaceRow.js';
import SwipeToDelete from './SwipeToDelete.js';

// A thumb that moves sooner is scrolling.
const HOLD_TO_LIFT_MS = 200;

/** A favourite that is swiped to delete. While `editing`, it has a grip to drag it by, and buttons. */
export default function FavouriteRow({ place, index, total, editing, onPress, onLift, onDrop }) {
  const { t } = useLocale();
  const name = usePlaceText(place).fullName;
  const draggedBy = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: draggedBy.get() }] }));

  const moveBy = (rows) => moveFavourite(place.id, index + rows);
  const remove = () => removeFavourite(place.id);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_TO_LIFT_MS)
    .onStart(() => onLift(index))
    .onUpdate(({ translationY }) => draggedBy.set(translationY))
    .onEnd(({ translationY }, isDropped) => isDropped && onDrop(index, translationY))
    .onFinalize(() => {
      draggedBy.set(0);
      onLift(null);
    });

  return (
    <Animated.View style={following}>
      <SwipeToDelete key={place.id} onDelete={remove}>
        {(isSwiping) => (
          <View style={styles.row}>
            <View style={layout.fill}>
              {/* A browser takes the end of a swipe for a tap. */}
              <PlaceRow place={place} onPress={() => isSwiping || onPress(place)} />
            </View>
            {editing && (
              <GestureDetector gesture={drag}>
                <View
                  aria-hidden
                  collapsable={false}
                  testID={`drag-${place.id}`}
                  style={styles.grip}
                >
                  <Icon name="drag" color="textMuted" />
                </View>
              </GestureDetector>
            )}
          </View>
        )}
      </SwipeToDelete>
      {editing && (
        <View style={styles.tools}>
          <IconButton
            testID={`up-${place.id}`}
            icon="up"
            label={t('saved.moveUp', { name })}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            testID={`down-${place.id}`}
            icon="down"
            label={t('saved.moveDown', { name })}
            disabled={index === total - 1}
            onPress={() => moveBy(1)}
          />
          <IconButton
            testID={`remove-${place.id}`}
            icon="delete"
            label={t('saved.remove', { name })}
            onPress={remove}
          />
        </View>
      )}
    </Animated.View>
  );
}

FavouriteRow.propTypes = {
  place: placeShape.isRequired,
  index: PropTypes.number.isRequired,
  total: PropTypes.number.isRequired,
  editing: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
  onLift: PropTypes.func.isRequired,
  onDrop: PropTypes.func.isRequired,
};
