import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.primaryEdge,
    backgroundColor: colors.primarySoft,
  },
});
