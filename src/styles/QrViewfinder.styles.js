import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { radius, space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  finder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.camera,
  },
  frame: {
    width: 240,
    height: 240,
    borderRadius: radius.sheet,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  wrongFrame: { borderColor: colors.error },
  message: { position: 'absolute', bottom: space.lg, start: space.lg, end: space.lg },
});
