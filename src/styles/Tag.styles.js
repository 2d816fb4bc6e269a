import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.chip,
  },
});
