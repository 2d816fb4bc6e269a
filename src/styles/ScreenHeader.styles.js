import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: space.md,
    backgroundColor: colors.primary,
  },
});
