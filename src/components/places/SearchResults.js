import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import Message from '../common/Message.js';
import { placeShape } from '../shapes.js';
import PlaceList from './PlaceList.js';
import PlaceRow from './PlaceRow.js';

export default function SearchResults({ places, query, onPick }) {
  const { t } = useLocale();
  const list = useRef(null);
  useAnnouncement(
    places.length ? t('search.found', { total: places.length }) : t('search.noMatch'),
  );
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [places]);

  if (places.length === 0) {
    return (
      <Message
        testID="no-match"
        icon="search"
        title={t('search.noMatch')}
        body={t('search.noMatchHint')}
      />
    );
  }
  return (
    <PlaceList
      ref={list}
      testID="search-results"
      data={places}
      renderItem={({ item }) => <PlaceRow place={item} query={query} onPress={onPick} />}
    />
  );
}

SearchResults.propTypes = {
  places: PropTypes.arrayOf(placeShape).isRequired,
  query: PropTypes.string.isRequired,
  onPick: PropTypes.func.isRequired,
};
