import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
