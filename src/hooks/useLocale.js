import { locales } from '../i18n/locales.js';
import { useSettings } from '../store/settingsStore.js';

/** The chosen `language`, its `direction`, and `t` for its strings. */
export const useLocale = () => locales[useSettings((settings) => settings.language)];
