import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/PlaceRow.styles.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Message from '../common/Message.js';
import SectionTitle from '../common/SectionTitle.js';
import { placeShape } from '../shapes.js';
import PlaceRow, { usualRowHeight } from './PlaceRow.js';
import SearchList from './SearchList';

const LATIN_WORD = /[a-z]{2}/i;

export default function SearchResults({ found, query, onPick, onShowAll }) {
  const { results, hasMore, hidesMatches, walkTo } = found;
  const { language, t } = useLocale();
  const showsBothNames = LATIN_WORD.test(query);
  const total = results.length;
  // Guesses are listed only when there is nothing else, so the first speaks for all.
  const areGuesses = results[0]?.match.tier === 'guess';
  const noMatch = t(hidesMatches ? 'search.noMatchInCategory' : 'search.noMatch');
  const count = t(hasMore ? 'search.cutShort' : 'search.found', { total });
  useAnnouncement(
    total === 0 ? noMatch : areGuesses ? t('search.closest') + t('separator') + count : count,
  );

  const showAll = { testID: 'show-all', title: t('search.showAll'), onPress: onShowAll };
  if (total === 0) {
    const hint = t(hidesMatches ? 'search.hidden' : 'search.noMatchHint');
    return (
      <Message testID="no-match" icon="search" title={noMatch} body={hint}>
        {hidesMatches && <Button {...showAll} />}
      </Message>
    );
  }
  return (
    <>
      {hidesMatches && (
        <View style={styles.note} testID="hidden-matches">
          <AppText variant="small" color="primaryDark">
            {t('search.hidden')}
          </AppText>
          <Button look="plain" {...showAll} />
        </View>
      )}
      {areGuesses && <SectionTitle title={t('search.closest')} style={styles.section} />}
      <SearchList
        subject={results}
        testID="search-results"
        data={results}
        rowHeight={usualRowHeight(language, showsBothNames)}
        renderItem={({ item: { place, match } }) => (
          <PlaceRow
            place={place}
            match={match}
            walk={walkTo?.(place)}
            showsBothNames={showsBothNames}
            onPress={onPick}
          />
        )}
        ListFooterComponent={
          hasMore && (
            <AppText
              testID="cut-short"
              variant="small"
              color="textMuted"
              centred
              style={styles.footnote}
            >
              {count}
            </AppText>
          )
        }
      />
    </>
  );
}

SearchResults.propTypes = {
  found: PropTypes.shape({
    results: PropTypes.arrayOf(PropTypes.shape({ place: placeShape, match: PropTypes.object }))
      .isRequired,
    hasMore: PropTypes.bool,
    hidesMatches: PropTypes.bool,
    walkTo: PropTypes.func,
  }).isRequired,
  query: PropTypes.string.isRequired,
  onPick: PropTypes.func.isRequired,
  onShowAll: PropTypes.func.isRequired,
};
