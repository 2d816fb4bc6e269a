import PropTypes from 'prop-types';
import { useInsertionEffect } from 'react';
import { Platform, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';

/** Lays out its children in the language's direction, or a forced one, with no restart. */
export default function DirectionRoot({ forced, style, ...props }) {
  const locale = useLocale();
  const direction = forced ?? locale.direction;
  // Not a View's `lang`, for which React Native for Web has the browser load its locale data.
  useInsertionEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale.language;
  }, [locale.language]);
  return Platform.OS === 'web' ? (
    <View dir={direction} style={style} {...props} />
  ) : (
    <View accessibilityLanguage={locale.language} style={[style, { direction }]} {...props} />
  );
}

DirectionRoot.propTypes = { forced: PropTypes.oneOf(['ltr', 'rtl']), style: PropTypes.any };
