import PropTypes from 'prop-types';
import { Platform, Text } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/AppText.styles.js';
import { colors } from '../../theme/colors.js';
import { typography } from '../../theme/typography.js';

/** Text in the app's typeface, laid out by the interface language and not by its own content. */
export default function AppText({ variant = 'body', color = 'text', centred, style, ...props }) {
  const { direction } = useLocale();
  return (
    <Text
      dir={Platform.OS === 'web' ? direction : undefined}
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        typography[variant].style,
        centred ? styles.centred : styles.start,
        { color: colors[color], writingDirection: direction },
        style,
      ]}
      {...props}
    />
  );
}

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.oneOf(Object.keys(colors)),
  centred: PropTypes.bool,
  style: PropTypes.any,
};
