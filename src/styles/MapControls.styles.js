import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const PADDING = space.md;

export const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    start: 0,
    end: 0,
    padding: PADDING,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sides: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  stack: {
    maxHeight: '100%',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  credit: {
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
});
