import { Platform, StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

// A browser scrolls even a hidden overflow to show a control, which would push the handle out of
// sight. This is no StyleSheet entry, since it has to win over the sheet's own inline style.
export const UNSCROLLABLE = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } });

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
  // A browser would scroll the shut sheet to these, by the wheel or to follow the keyboard.
  shutSteps: Platform.select({ web: { display: 'none' }, default: {} }),
  summary: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  headline: {
    flexDirection: 'row',
    // Where large text takes two lines, the button that opens the rest goes on the first.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colors.surface,
  },
  headlineText: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
