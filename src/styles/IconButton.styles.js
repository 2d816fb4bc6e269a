import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { floating, radius } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  outline: {
    width: 56,
    minHeight: 48,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  round: { borderRadius: radius.round, backgroundColor: colors.primarySoft },
  roundOn: { borderRadius: radius.round, backgroundColor: colors.primary },
  floating: { ...floating, borderRadius: radius.round, backgroundColor: colors.surface },
  square: {
    ...floating,
    width: 52,
    height: 52,
    borderRadius: radius.field,
    backgroundColor: colors.primary,
  },
});
