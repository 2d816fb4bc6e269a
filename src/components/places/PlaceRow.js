import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceText } from '../../hooks/usePlaceText.js';
import { formatDistance } from '../../i18n/quantities.js';
import { codeRanges, nameRanges } from '../../services/search/highlight.js';
import { styles } from '../../styles/PlaceRow.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';
import { placeShape } from '../shapes.js';
import MatchedText from './MatchedText.js';
import PlaceIcon from './PlaceIcon.js';

function PlaceRow({ place, match, metres, showsBothNames = false, onPress }) {
  const { language } = useLocale();
  const { name, otherName, code, category, where } = usePlaceText(place);
  // English always shows the Arabic label. Arabic shows the English one to those who type it.
  const secondLine =
    language === 'en' ? otherName || (where && category) : showsBothNames && otherName;
  const distance = metres >= 1 && formatDistance(metres, language);
  const marked = (text, rangesOf) => ({ text, ranges: match && rangesOf(text, match) });
  return (
    <Touchable testID={`place-${place.id}`} style={styles.row} onPress={() => onPress(place)}>
      <View role="img" aria-label={category}>
        <PlaceIcon place={place} />
      </View>
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <MatchedText variant="strong" {...marked(name, nameRanges)} testID="place-name" />
          {!!code && <MatchedText variant="label" color="primary" {...marked(code, codeRanges)} />}
        </View>
        {!!secondLine && (
          <MatchedText variant="small" color="textSoft" {...marked(secondLine, nameRanges)} />
        )}
        <View style={styles.titleLine}>
          <AppText variant="caption" color="textMuted">
            {where || category}
          </AppText>
          {distance && (
            <AppText variant="caption" color="textSoft" testID="distance">
              {distance}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

PlaceRow.propTypes = {
  place: placeShape.isRequired,
  /** What a search found it by, to be marked. */
  match: PropTypes.object,
  /** How far it is to walk, where that is known. */
  metres: PropTypes.number,
  showsBothNames: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default memo(PlaceRow);
