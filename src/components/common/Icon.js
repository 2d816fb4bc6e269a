import createIconSet from '@expo/vector-icons/createIconSet';
import PropTypes from 'prop-types';
import { memo } from 'react';
import glyphs from '../../../build/icons/glyphs.json';
import { useLocale } from '../../hooks/useLocale.js';
import { colors } from '../../theme/colors.js';
import { fontFiles } from '../../theme/fontFiles.js';
import { ICONS, MIRRORED_ICONS } from '../../theme/icons.js';
import { fonts } from '../../theme/typography.js';

const Ionicons = createIconSet(glyphs, fonts.icons, fontFiles[fonts.icons]);
const MIRRORED = { transform: [{ scaleX: -1 }] };

function Icon({ name, size = 22, color = 'primary' }) {
  const { direction } = useLocale();
  return (
    <Ionicons
      aria-hidden
      testID={`icon-${name}`}
      name={name}
      size={size}
      color={colors[color]}
      style={direction === 'rtl' && MIRRORED_ICONS.includes(name) ? MIRRORED : undefined}
    />
  );
}

Icon.propTypes = {
  name: PropTypes.oneOf(Object.keys(ICONS)).isRequired,
  size: PropTypes.number,
  color: PropTypes.oneOf(Object.keys(colors)),
};

export default memo(Icon);
