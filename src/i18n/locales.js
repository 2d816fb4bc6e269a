import { createInstance } from 'i18next';
import { directionOf } from './bidi.js';
import { ar, en } from './strings/index.js';

const i18n = createInstance();
i18n.init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: 'ar',
  fallbackLng: false,
  initAsync: false,
  // Strings go into Text elements, which never read markup.
  interpolation: { escapeValue: false },
});

const locale = (language) => ({
  language,
  direction: directionOf(language),
  t: i18n.getFixedT(language),
});

/** Each interface language with its direction and its `t(key, values)`. */
export const locales = { ar: locale('ar'), en: locale('en') };
