import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

/** The buttons lie over the card's rounded end, so that the two read as one card. */
export const OVERLAP = 2 * radius.field;

export const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  // A name that does not fit beside the icons goes under them, and has the whole width.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: space.sm,
  },
  tools: { flexDirection: 'row' },
  otherName: { paddingHorizontal: space.sm },
  card: {
    marginTop: space.md,
    padding: space.md,
    paddingBottom: OVERLAP,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  foot: { marginTop: -OVERLAP, paddingHorizontal: space.md },
  buttons: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.surface },
  facts: { flex: 1, gap: space.xs },
});
