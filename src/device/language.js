import { getLocales } from 'expo-localization';

/** The interface language that suits the device: Arabic on an Arabic phone, else English. */
export const deviceLanguage = () => (getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');
