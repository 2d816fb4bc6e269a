import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { floating, radius } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  switcher: {
    ...floating,
    flexGrow: 0,
    flexShrink: 1,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  floors: { flexDirection: 'column-reverse' },
  floor: { alignItems: 'center', justifyContent: 'center' },
  shownFloor: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    top: 7,
    end: 7,
    width: 7,
    height: 7,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  shownDot: { backgroundColor: colors.onPrimary },
});
