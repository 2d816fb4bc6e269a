import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
