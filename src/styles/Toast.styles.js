import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { floating, radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  place: { position: 'absolute', start: space.lg, end: space.lg, pointerEvents: 'none' },
  toast: {
    ...floating,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
});
