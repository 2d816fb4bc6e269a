import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { floating, radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  place: { position: 'absolute', pointerEvents: 'box-none' },
  untappable: { pointerEvents: 'none' },
  toast: {
    ...floating,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
});
