import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space, TOUCH_SIZE } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderColor: colors.primary },
  danger: { backgroundColor: colors.surface, borderColor: colors.error },
  plain: { minHeight: TOUCH_SIZE, paddingHorizontal: space.sm, borderWidth: 0 },
  tinted: { minHeight: TOUCH_SIZE, borderWidth: 0, backgroundColor: colors.primaryWash },
  onPrimary: { minHeight: TOUCH_SIZE, borderWidth: 0, backgroundColor: colors.onPrimaryWash },
});
