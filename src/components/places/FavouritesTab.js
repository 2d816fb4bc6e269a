import PropTypes from 'prop-types';
import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedPlaces } from '../../hooks/useSavedPlaces.js';
import { styles } from '../../styles/FavouriteRow.styles.js';
import ActionBar from '../common/ActionBar.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';
import FavouriteRow from './FavouriteRow.js';
import PlaceList from './PlaceList.js';

const LiftedIndex = createContext(null);

/** Keeps the dragged row above its neighbours. */
function Cell({ index, style, ...props }) {
  const lifted = useContext(LiftedIndex) === index;
  return <View style={[style, lifted && styles.lifted]} {...props} />;
}

Cell.propTypes = { index: PropTypes.number, style: PropTypes.any };

export default function FavouritesTab({ onPick }) {
  const { t } = useLocale();
  const places = useSavedPlaces('favourites');
  const [editing, setEditing] = useState(false);
  const [liftedIndex, setLiftedIndex] = useState(null);

  if (places.length === 0) return <Message icon="notFavourite" title={t('saved.noFavourites')} />;
  return (
    <LiftedIndex value={liftedIndex}>
      <PlaceList
        testID="favourites"
        data={places}
        keyExtractor={(place) => place.id}
        CellRendererComponent={Cell}
        renderItem={({ item, index }) => (
          <FavouriteRow
            place={item}
            index={index}
            total={places.length}
            editing={editing}
            onPress={onPick}
            onLift={setLiftedIndex}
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
