import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // On phones a Text's 'left' is the start of the line, in either direction.
  start: { flexShrink: 1, maxWidth: '100%', textAlign: Platform.OS === 'web' ? 'start' : 'left' },
  centred: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
  unbroken: Platform.select({ web: { whiteSpace: 'nowrap' }, default: {} }),
});
