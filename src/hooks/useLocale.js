import { locales } from '../i18n/locales.js';
import { useSettings } from '../store/settingsStore.js';

const localeOf = (settings) => locales[settings.language];

/** The chosen `language`, its `direction`, and `t` for its strings. */
export const useLocale = () => useSettings(localeOf);
