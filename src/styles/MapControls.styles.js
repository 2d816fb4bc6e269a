import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space, TOUCH_SIZE } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    start: 0,
    end: 0,
    padding: space.md,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sides: { flex: 1, flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  side: {
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  credit: {
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
});
