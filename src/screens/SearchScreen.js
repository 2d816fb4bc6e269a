import PropTypes from 'prop-types';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import ScreenHeader from '../components/common/ScreenHeader.js';
import CategoryChips from '../components/places/CategoryChips.js';
import NearestShortcuts from '../components/places/NearestShortcuts.js';
import SearchField from '../components/places/SearchField.js';
import SearchResults from '../components/places/SearchResults.js';
import ShortcutRow from '../components/places/ShortcutRow.js';
import Suggestions from '../components/places/Suggestions.js';
import WhenCampusLoaded from '../components/places/WhenCampusLoaded.js';
import { useAfterPaint } from '../hooks/useAfterPaint.js';
import { useLocale } from '../hooks/useLocale.js';
import { useLocationProblem } from '../hooks/useLocationProblem.js';
import { isolate } from '../i18n/bidi.js';
import { labelOf } from '../i18n/names.js';
import { findAnchor } from '../services/guidance/signs.js';
import { findPlaces, prepareSearch, useCampus } from '../store/campusStore.js';
import {
  chooseStartPlace,
  previewRoute,
  scanCode,
  startFromMyLocation,
  whenLoaded,
} from '../store/journeyStore.js';
import { selectPlace } from '../store/mapViewStore.js';
import { styles as layout } from '../styles/layout.styles.js';

const NOTHING_FOUND = { results: [] };

const show = ({ id }) => whenLoaded(() => selectPlace(useCampus.getState().placeById.get(id)));
const routeTo = (place) => previewRoute(place.id);
const startFrom = (place) => chooseStartPlace(place.id);

// What picking a result does, and what picking a recent or favourite does.
const PURPOSES = {
  browse: { result: show, suggestion: routeTo },
  destination: { result: routeTo, suggestion: routeTo },
  start: { result: startFrom, suggestion: startFrom },
};

export function SearchScreen({ navigation, route }) {
  const purpose = route.params?.purpose ?? 'browse';
  const forStart = purpose === 'start';
  const { language, t } = useLocale();
  const campus = useCampus((state) => state.campus);
  // What the listing found is found again with the campus, which can tell what is nearest.
  const loaded = useCampus((state) => state.campus ?? state.listing);
  const locationProblem = useLocationProblem();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState();
  const isPainted = useAfterPaint();

  useEffect(() => {
    if (campus && isPainted) prepareSearch();
  }, [campus, isPainted]);

  const isBlank = query.trim() === '' && !category;
  const found = useMemo(
    () => (loaded && !isBlank ? findPlaces(query, category) : NOTHING_FOUND),
    [loaded, isBlank, query, category],
  );
  const sign = forStart && campus ? findAnchor(campus, query) : null;

  const finishWith = useCallback(
    (action, value) => {
      action(value);
      navigation.popTo('Map');
    },
    [navigation],
  );
  const pickResult = useCallback(
    (place) => finishWith(PURPOSES[purpose].result, place),
    [finishWith, purpose],
  );

  // With several results the key only puts the keyboard away, so that they can be read.
  const submit = () => {
    if (sign) finishWith(scanCode, sign.code);
    else if (found.results.length === 1) pickResult(found.results[0].place);
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.screen} testID="search-screen">
      <ScreenHeader onBack={navigation.goBack}>
        <SearchField
          value={query}
          placeholder={t(forStart ? 'search.startPlaceholder' : 'search.placeholder')}
          onChange={setQuery}
          onSubmit={submit}
        />
      </ScreenHeader>
      <CategoryChips value={category} onChange={setCategory} />
      <WhenCampusLoaded isEnough={found !== NOTHING_FOUND && !forStart}>
        {forStart && isBlank && (
          <>
            <ShortcutRow
              testID="start-my-location"
              icon="locate"
              title={t('preview.myLocation')}
              detail={locationProblem}
              onPress={() => finishWith(startFromMyLocation)}
            />
            <ShortcutRow
              testID="start-scan"
              icon="qr"
              title={t('common.scan')}
              onPress={() => navigation.replace('QrScan')}
            />
          </>
        )}
        {!forStart && isBlank && <NearestShortcuts onPick={setQuery} />}
        {sign && (
          <ShortcutRow
            testID="start-sign"
            icon="qr"
            title={isolate(labelOf(sign, language), language)}
            detail={t('search.sign', { code: isolate(sign.code, language) })}
            onPress={() => finishWith(scanCode, sign.code)}
          />
        )}
        {isBlank ? (
          <Suggestions
            forStart={forStart}
            onPick={(place) => finishWith(PURPOSES[purpose].suggestion, place)}
          />
        ) : (
          (!sign || found.results.length > 0) && (
            <SearchResults
              found={found}
              query={query}
              onPick={pickResult}
              onShowAll={() => setCategory(undefined)}
            />
          )
        )}
      </WhenCampusLoaded>
    </KeyboardAvoidingView>
  );
}

SearchScreen.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.shape({
    params: PropTypes.shape({ purpose: PropTypes.oneOf(Object.keys(PURPOSES)) }),
  }).isRequired,
};
