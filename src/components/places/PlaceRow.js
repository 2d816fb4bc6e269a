import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceText } from '../../hooks/usePlaceText.js';
import { styles } from '../../styles/PlaceRow.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';
import { placeShape } from '../shapes.js';
import MatchedText from './MatchedText.js';
import PlaceIcon from './PlaceIcon.js';

const LATIN_WORD = /[a-z]{2}/i;

function PlaceRow({ place, query = '', onPress }) {
  const { language } = useLocale();
  const { name, otherName, code, category, where } = usePlaceText(place);
  // English always shows the Arabic label. Arabic shows the English one to those who type it.
  const secondLine =
    language === 'en' ? otherName || (where && category) : LATIN_WORD.test(query) && otherName;
  return (
    <Touchable testID={`place-${place.id}`} style={styles.row} onPress={() => onPress(place)}>
      <View role="img" aria-label={category}>
        <PlaceIcon place={place} />
      </View>
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <MatchedText variant="strong" text={name} query={query} testID="place-name" />
          {!!code && <MatchedText variant="label" color="primary" text={code} query={query} />}
        </View>
        {!!secondLine && (
          <MatchedText variant="small" color="textSoft" text={secondLine} query={query} />
        )}
        <AppText variant="caption" color="textMuted">
          {where || category}
        </AppText>
      </View>
    </Touchable>
  );
}

PlaceRow.propTypes = {
  place: placeShape.isRequired,
  query: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};

export default memo(PlaceRow);
