import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  handle: { height: 22, alignItems: 'center', justifyContent: 'center' },
  grip: {
    width: 44,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimaryMuted,
  },
  ground: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
});
