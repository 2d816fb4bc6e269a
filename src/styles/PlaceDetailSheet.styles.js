import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

/** The buttons lie over the card's rounded end, so that the two read as one card. */
export const OVERLAP = 2 * radius.field;

export const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: space.sm },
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
