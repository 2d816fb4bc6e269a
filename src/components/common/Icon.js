import PropTypes from 'prop-types';
import { memo } from 'react';
import glyphs from '../../../build/icons/glyphs.json';
import { useLocale } from '../../hooks/useLocale.js';
import { inks } from '../../styles/AppText.styles.js';
import { styles } from '../../styles/Icon.styles.js';
import { colors } from '../../theme/colors.js';
import { ICONS, MIRRORED_ICONS } from '../../theme/icons.js';
import { PlainText } from './plain';

/** A glyph of the icon font, which is loaded with the others at launch. */
function Icon({ name, size = 22, color = 'primary' }) {
  const { direction } = useLocale();
  const isMirrored = direction === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <PlainText
      aria-hidden
      testID={`icon-${name}`}
      allowFontScaling={false}
      style={[styles.icon, inks[color], isMirrored && styles.mirrored, { fontSize: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </PlainText>
  );
}

Icon.propTypes = {
  name: PropTypes.oneOf(Object.keys(ICONS)).isRequired,
  size: PropTypes.number,
  color: PropTypes.oneOf(Object.keys(colors)),
};

export default memo(Icon);
