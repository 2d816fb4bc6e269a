import PropTypes from 'prop-types';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedPlaces } from '../../hooks/useSavedPlaces.js';
import ActionBar from '../common/ActionBar.js';
import Message from '../common/Message.js';
import ClearRecentsButton from '../settings/ClearRecentsButton.js';
import PlaceList from './PlaceList.js';
import PlaceRow from './PlaceRow.js';

export default function RecentsTab({ onPick }) {
  const { t } = useLocale();
  const places = useSavedPlaces('recents');
  if (places.length === 0) return <Message icon="recent" title={t('saved.noRecents')} />;
  return (
    <>
      <PlaceList
        testID="recents"
        data={places}
        renderItem={({ item }) => <PlaceRow place={item} onPress={onPick} />}
      />
      <ActionBar>
        <ClearRecentsButton title={t('saved.clearAll')} />
      </ActionBar>
    </>
  );
}

RecentsTab.propTypes = { onPick: PropTypes.func.isRequired };
