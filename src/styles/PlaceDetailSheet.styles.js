import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: space.sm },
  otherName: { paddingHorizontal: space.sm },
  card: {
    gap: space.lg,
    marginTop: space.md,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  facts: { flex: 1, gap: space.xs },
});
