import { StyleSheet } from 'react-native';
import { fonts } from '../theme/typography.js';

export const styles = StyleSheet.create({
  icon: { fontFamily: fonts.icons, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
