import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  // With large text, the distance goes under it.
  where: { flex: 1, minWidth: '50%' },
  match: { backgroundColor: colors.highlight },
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    backgroundColor: colors.primaryWash,
  },
  footnote: { padding: space.lg },
  section: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
