import PropTypes from 'prop-types';
import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceText } from '../../hooks/usePlaceText.js';
import { formatDistance } from '../../i18n/quantities.js';
import { codeRanges, nameRanges } from '../../services/search/highlight.js';
import { styles } from '../../styles/PlaceRow.styles.js';
import { styles as layout } from '../../styles/layout.styles.js';
import { textProps, withWholeCodes } from '../common/AppText.js';
import { PlainText, PlainView, Span } from '../common/plain';
import Touchable from '../common/Touchable.js';
import { placeShape } from '../shapes.js';
import PlaceIcon from './PlaceIcon.js';

const looksIn = (direction) => ({
  name: textProps(direction, { variant: 'strong' }),
  code: textProps(direction, { variant: 'label', color: 'primary' }),
  secondLine: textProps(direction, { variant: 'small', color: 'textSoft' }),
  where: textProps(direction, { variant: 'caption', color: 'textMuted', style: styles.where }),
  distance: textProps(direction, { variant: 'caption', color: 'textSoft' }),
});
const LOOKS = { ltr: looksIn('ltr'), rtl: looksIn('rtl') };

/** How tall most rows are, at the usual text size. */
export const usualRowHeight = (language, showsBothNames) =>
  language === 'en' || showsBothNames ? 88 : 66;

/** Marks what a query matched. Only the ground changes: another font would break the joining. */
function withMarks(text, ranges) {
  const parts = [];
  let written = 0;
  for (const [start, end] of ranges) {
    parts.push(
      text.slice(written, start),
      <Span key={parts.length} testID="match" style={styles.match}>
        {text.slice(start, end)}
      </Span>,
    );
    written = end;
  }
  return written === 0 ? text : [...parts, text.slice(written)];
}

// Every keystroke redraws a screenful of these, so a row is made of as few components as it can be.
function PlaceRow({ place, match, walk, showsBothNames = false, onPress }) {
  const { language, direction, t } = useLocale();
  const { name, otherName, code, category, where } = usePlaceText(place);
  // English always shows the Arabic label. Arabic shows the English one to those who type it.
  const secondLine =
    language === 'en' ? otherName || (where && category) : showsBothNames && otherName;
  const looks = LOOKS[direction];
  const marked = (text, rangesOf) => (match ? withMarks(text, rangesOf(text, match)) : text);
  return (
    <Touchable testID={`place-${place.id}`} style={styles.row} onPress={() => onPress(place)}>
      <PlainView role="img" aria-label={category}>
        <PlaceIcon place={place} />
      </PlainView>
      <PlainView style={layout.fill}>
        <PlainView style={styles.titleLine}>
          <PlainText {...looks.name} testID="place-name">
            {marked(name, nameRanges)}
          </PlainText>
          {!!code && <PlainText {...looks.code}>{marked(code, codeRanges)}</PlainText>}
        </PlainView>
        {!!secondLine && (
          <PlainText {...looks.secondLine}>{marked(secondLine, nameRanges)}</PlainText>
        )}
        <PlainView style={styles.lastLine}>
          <PlainText {...looks.where}>{withWholeCodes(where || category)}</PlainText>
          {walk?.metres >= 1 && (
            <PlainText {...looks.distance} testID="distance">
              {formatDistance(walk.metres, language) + (walk.by ? t(`search.by.${walk.by}`) : '')}
            </PlainText>
          )}
        </PlainView>
      </PlainView>
    </Touchable>
  );
}

PlaceRow.propTypes = {
  place: placeShape.isRequired,
  /** What a search found it by, to be marked. */
  match: PropTypes.object,
  /** How far it is, where that is known. Stairs or a lift are why it may follow a longer walk. */
  walk: PropTypes.shape({ metres: PropTypes.number, by: PropTypes.oneOf(['stairs', 'lift']) }),
  showsBothNames: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

export default memo(PlaceRow);
