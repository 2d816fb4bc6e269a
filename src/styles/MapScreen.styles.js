import { StyleSheet } from 'react-native';
import { mapColors } from '../theme/mapColors.js';

export const styles = StyleSheet.create({
  underMap: { flex: 1, justifyContent: 'center', backgroundColor: mapColors.beyondCampus },
});
