import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  section: {
    gap: space.sm,
    padding: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
