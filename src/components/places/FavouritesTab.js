import PropTypes from 'prop-types';
import { createContext, useContext, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedPlaces } from '../../hooks/useSavedPlaces.js';
import { indexAfterDrag } from '../../services/saved/dragging.js';
import { moveFavourite } from '../../store/savedStore.js';
import { styles } from '../../styles/FavouriteRow.styles.js';
import ActionBar from '../common/ActionBar.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';
import FavouriteRow from './FavouriteRow.js';

const LiftedIndex = createContext(null);

/** Keeps the dragged row above its neighbours. */
function Cell({ index, style, children, onLayout, onFocusCapture }) {
  const lifted = useContext(LiftedIndex) === index;
  return (
    <View
      style={[style, lifted && styles.lifted]}
      onLayout={onLayout}
      onFocusCapture={onFocusCapture}
    >
      {children}
    </View>
  );
}

Cell.propTypes = {
  index: PropTypes.number,
  style: PropTypes.any,
  children: PropTypes.node,
  onLayout: PropTypes.func,
  onFocusCapture: PropTypes.func,
};

export default function FavouritesTab({ onPick }) {
  const { t } = useLocale();
  const places = useSavedPlaces('favourites');
  const [editing, setEditing] = useState(false);
  const [liftedIndex, setLiftedIndex] = useState(null);
  const heightById = useRef(new Map());

  const drop = (index, draggedBy) => {
    const heights = places.map(({ id }) => heightById.current.get(id));
    moveFavourite(places[index].id, indexAfterDrag(heights, index, draggedBy));
  };

  if (places.length === 0) return <Message icon="notFavourite" title={t('saved.noFavourites')} />;
  return (
    <LiftedIndex value={liftedIndex}>
      {/* FlashList would move a row on screen and leave it where it was for a screen reader. */}
      <FlatList
        testID="favourites"
        data={places}
        keyExtractor={(place) => place.id}
        removeClippedSubviews={false}
        CellRendererComponent={Cell}
        renderItem={({ item, index }) => (
          <FavouriteRow
            place={item}
            index={index}
            total={places.length}
            editing={editing}
            onPress={onPick}
            onLift={setLiftedIndex}
            onDrop={drop}
            onHeight={(id, height) => heightById.current.set(id, height)}
          />
        )}
      />
      <ActionBar>
        {editing && (
          <AppText variant="caption" color="textMuted" centred>
            {t('saved.dragHint')}
          </AppText>
        )}
        <Button
          testID="edit-favourites"
          look="outline"
          title={t(editing ? 'saved.done' : 'saved.edit')}
          onPress={() => setEditing(!editing)}
        />
      </ActionBar>
    </LiftedIndex>
  );
}

FavouritesTab.propTypes = { onPick: PropTypes.func.isRequired };
