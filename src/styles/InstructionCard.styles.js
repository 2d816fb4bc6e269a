import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary },
  content: { gap: space.sm, padding: space.lg },
  glyph: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  blocked: { alignSelf: 'flex-end', maxWidth: '100%' },
});
