import { Platform, StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { typography } from '../theme/typography.js';

// In a browser these become classes, where a plain object is converted again at each render.
const stylesFrom = (table, styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(table).map(([name, value]) => [name, styleOf(value)])),
  );

export const variants = stylesFrom(typography, ({ style }) => style);
export const inks = stylesFrom(colors, (color) => ({ color }));

export const styles = StyleSheet.create({
  // On phones a Text's 'left' is the start of the line, in either direction.
  start: { flexShrink: 1, maxWidth: '100%', textAlign: Platform.OS === 'web' ? 'start' : 'left' },
  centred: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  unbroken: Platform.select({ web: { whiteSpace: 'nowrap' }, default: {} }),
});
