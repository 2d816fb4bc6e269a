const DEFAULT_NAMES = { ar: 'دليل الكلية', en: 'Campus Wayfinding' };

/** What a campus's app is called, on the phone, the signs and the site. */
export const appNameOf = ({ app }, language) =>
  (language === 'ar' ? app?.nameAr : app?.nameEn) ?? DEFAULT_NAMES[language];
