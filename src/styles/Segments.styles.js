import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.chip,
  },
  segment: {
    flexGrow: 1,
    minWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
  },
  chosen: { backgroundColor: colors.primary },
});
