import { StyleSheet } from 'react-native';
import { mapColors } from '../theme/mapColors.js';

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: mapColors.beyondCampus },
  view: { flex: 1 },
});
