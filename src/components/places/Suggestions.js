import PropTypes from 'prop-types';
import { useGates } from '../../hooks/useGates.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedPlaces } from '../../hooks/useSavedPlaces.js';
import { styles } from '../../styles/PlaceRow.styles.js';
import Message from '../common/Message.js';
import SectionTitle from '../common/SectionTitle.js';
import PlaceRow, { usualRowHeight } from './PlaceRow.js';
import SearchList from './SearchList';

const isTitle = (item) => typeof item === 'string';
const section = (title, places) => (places.length ? [title, ...places] : []);

/** What Search shows before anything is typed: recents, favourites and, for a start, the gates. */
export default function Suggestions({ forStart, onPick }) {
  const { language, t } = useLocale();
  const recents = useSavedPlaces('recents');
  const favourites = useSavedPlaces('favourites');
  const gates = useGates();
  const items = [
    ...section(t('saved.recents'), recents),
    ...section(t('saved.favourites'), favourites),
    ...section(t('search.gates'), forStart ? gates : []),
  ];

  if (items.length === 0) {
    return forStart ? (
      <Message icon="pin" title={t('preview.needStart.title')} body={t('search.startHint')} />
    ) : (
      <Message icon="search" title={t('search.hintTitle')} body={t('search.hint')} />
    );
  }
  return (
    <SearchList
      testID="suggestions"
      data={items}
      rowHeight={usualRowHeight(language)}
      getItemType={(item) => (isTitle(item) ? 'title' : 'place')}
      renderItem={({ item }) =>
        isTitle(item) ? (
          <SectionTitle title={item} style={styles.section} />
        ) : (
          <PlaceRow place={item} onPress={onPick} />
        )
      }
    />
  );
}

Suggestions.propTypes = { forStart: PropTypes.bool, onPick: PropTypes.func.isRequired };
