import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.primaryWash,
  },
});
