import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { floating, radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.md, pointerEvents: 'box-none' },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  search: {
    ...floating,
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  floorName: { paddingVertical: space.xs },
  floor: {
    ...floating,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
});
