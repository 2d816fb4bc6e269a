import PropTypes from 'prop-types';
import { Platform, Text } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { inks, styles, variants } from '../../styles/AppText.styles.js';
import { colors } from '../../theme/colors.js';
import { typography } from '../../theme/typography.js';
import { Span } from './plain';

const CODE = /([A-Za-z0-9]+-[A-Z]?\d+)/;

/** Keeps each code on one line. Browsers, unlike phones, break between a hyphen and a digit. */
export function withWholeCodes(text) {
  if (Platform.OS !== 'web' || typeof text !== 'string' || !CODE.test(text)) return text;
  return text.split(CODE).map((part, index) =>
    index % 2 ? (
      <Span key={index} style={styles.unbroken}>
        {part}
      </Span>
    ) : (
      part
    ),
  );
}

/** The props that set a text in the app's typeface, and lay it out in `direction` whatever it holds. */
export const textProps = (direction, { variant = 'body', color = 'text', centred, style }) => ({
  dir: Platform.OS === 'web' ? direction : undefined,
  maxFontSizeMultiplier: typography[variant].maxScale,
  style: [
    variants[variant],
    centred ? styles.centred : styles.start,
    inks[color],
    styles[direction],
    style,
  ],
});

/** Text in the app's typeface, laid out by the interface language and not by its own content. */
export default function AppText({ variant, color, centred, style, children, ...props }) {
  const { direction } = useLocale();
  return (
    <Text {...textProps(direction, { variant, color, centred, style })} {...props}>
      {withWholeCodes(children)}
    </Text>
  );
}

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.oneOf(Object.keys(colors)),
  centred: PropTypes.bool,
  style: PropTypes.any,
  children: PropTypes.node,
};
