import { deviceLanguageCode } from './languageCode';

/** The interface language that suits the device: Arabic on an Arabic phone, else English. */
export const deviceLanguage = () => (deviceLanguageCode() === 'ar' ? 'ar' : 'en');
