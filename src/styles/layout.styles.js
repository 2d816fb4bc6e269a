import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';
import { space } from '../theme/metrics.js';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.surface },
  // Lies over the map and lets touches through to it.
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  clipped: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // Buttons share a line, and stack when large text needs the room.
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  stack: { gap: space.md },
  padded: { padding: space.lg, gap: space.md },
});
