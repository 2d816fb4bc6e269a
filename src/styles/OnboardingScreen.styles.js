import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space, TOUCH_SIZE } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE + 2 * space.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: TOUCH_SIZE + space.sm,
  },
  halo: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.onPrimaryWash },
  dots: { flexDirection: 'row', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.onPrimaryMuted },
  currentDot: { width: 28, backgroundColor: colors.onPrimary },
  back: { position: 'absolute', top: space.sm, start: space.xs },
  card: {
    gap: space.md,
    padding: space.xl,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
