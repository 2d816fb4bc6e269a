import { StyleSheet } from 'react-native';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  section: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
});
