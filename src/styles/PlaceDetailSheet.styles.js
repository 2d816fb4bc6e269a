import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', paddingStart: space.sm },
  card: {
    gap: space.lg,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  facts: { flex: 1, gap: space.xs },
});
