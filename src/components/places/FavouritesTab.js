import PropTypes from 'prop-types';
import { createContext, useContext, useRef, useState } from 'react';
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
import ListCell from './ListCell.js';
import PlaceList from './PlaceList.js';

const LiftedIndex = createContext(null);

/** Keeps the dragged row above its neighbours. */
function Cell({ index, style, ...props }) {
  const lifted = useContext(LiftedIndex) === index;
  return <ListCell index={index} style={[style, lifted && styles.lifted]} {...props} />;
}

Cell.propTypes = { index: PropTypes.number, style: PropTypes.any };

export default function FavouritesTab({ onPick }) {
  const { t } = useLocale();
  const places = useSavedPlaces('favourites');
  const [editing, setEditing] = useState(false);
  const [liftedIndex, setLiftedIndex] = useState(null);
  const list = useRef(null);

  const drop = (index, draggedBy) => {
    const heights = places.map((_, i) => list.current.getLayout(i).height);
    moveFavourite(places[index].id, indexAfterDrag(heights, index, draggedBy));
  };

  if (places.length === 0) return <Message icon="notFavourite" title={t('saved.noFavourites')} />;
  return (
    <LiftedIndex value={liftedIndex}>
      <PlaceList
        ref={list}
        testID="favourites"
        data={places}
        keyExtractor={(place) => place.id}
        CellRendererComponent={Cell}
        ListHeaderComponent={
          editing && (
            <AppText variant="caption" color="textMuted" style={styles.hint}>
              {t('saved.dragHint')}
            </AppText>
          )
        }
        renderItem={({ item, index }) => (
          <FavouriteRow
            place={item}
            index={index}
            total={places.length}
            editing={editing}
            onPress={onPick}
            onLift={setLiftedIndex}
            onDrop={drop}
          />
        )}
      />
      <ActionBar>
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
