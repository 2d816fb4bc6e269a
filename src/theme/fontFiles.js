import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import iconFont from '../../build/icons/icons.ttf';
import { fonts } from './typography.js';

export const fontFiles = {
  [fonts.regular]: IBMPlexSansArabic_400Regular,
  [fonts.bold]: IBMPlexSansArabic_700Bold,
  [fonts.icons]: iconFont,
};
