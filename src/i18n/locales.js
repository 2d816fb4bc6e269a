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

function locale(language) {
  const translate = i18n.getFixedT(language);
  // Each row of results asks for the same few strings, and i18next works every one out afresh.
  const plain = {};
  const t = (key, values) => (values ? translate(key, values) : (plain[key] ??= translate(key)));
  return { language, direction: directionOf(language), t };
}

/** Each interface language with its direction and its `t(key, values)`. */
export const locales = { ar: locale('ar'), en: locale('en') };
