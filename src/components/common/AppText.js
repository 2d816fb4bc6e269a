import PropTypes from 'prop-types';
import { Platform, Text } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { styles } from '../../styles/AppText.styles.js';
import { colors } from '../../theme/colors.js';
import { typography } from '../../theme/typography.js';

const CODE = /([A-Za-z0-9]+-[A-Z]?\d+)/;

/** Keeps each code on one line. Browsers, unlike phones, break between a hyphen and a digit. */
function withWholeCodes(text) {
  if (Platform.OS !== 'web' || typeof text !== 'string') return text;
  return text.split(CODE).map((part, index) =>
    index % 2 ? (
      <Text key={index} style={styles.unbroken}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** Text in the app's typeface, laid out by the interface language and not by its own content. */
export default function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  children,
  ...props
}) {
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
    >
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
