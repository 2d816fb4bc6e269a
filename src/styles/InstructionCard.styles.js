import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  glyph: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  blocked: { alignSelf: 'flex-end', maxWidth: '100%' },
});
