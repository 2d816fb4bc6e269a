import { StyleSheet } from 'react-native';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: space.md, padding: space.xl, paddingTop: 2 * space.xl },
});
