import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors.js';

export const styles = StyleSheet.create({
  bin: {
    width: '60%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
});
