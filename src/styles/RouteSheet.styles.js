import { Platform, StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    marginHorizontal: space.sm,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.surface,
    // Chromium leaves the map undrawn where an opaque card would be if it were not slid away.
    ...Platform.select({ web: { opacity: 0.999 } }),
  },
  // A browser would scroll the closed sheet to a row that the keyboard reaches.
  unfocusable: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  summary: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colors.surface,
  },
});
