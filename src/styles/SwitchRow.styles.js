import { Platform, StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  switch: Platform.select({ web: { width: 48, height: 26 }, default: { alignSelf: 'center' } }),
});
