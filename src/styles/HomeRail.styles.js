import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { floating, radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  rail: {
    ...floating,
    gap: space.sm,
    padding: 5,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
});
