export const ar = {
  // A middle dot would read as the Eastern digit zero.
  separator: '، ',
  common: {
    back: 'رجوع',
    cancel: 'إلغاء',
    close: 'إغلاق',
    loading: 'جارٍ التحميل…',
    openSettings: 'افتح الإعدادات',
    retry: 'حاول مرة أخرى',
    scan: 'امسح رمز QR',
  },
  languages: { ar: 'العربية', en: 'English' },
  crash: {
    title: 'حدث خطأ غير متوقع',
    body: 'أماكنك المحفوظة لم تتأثر.',
    back: 'العودة إلى الخريطة',
  },
};

export const en = {
  separator: '\u00a0· ',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    loading: 'Loading…',
    openSettings: 'Open settings',
    retry: 'Try again',
    scan: 'Scan a QR code',
  },
  languages: { ar: 'العربية', en: 'English' },
  crash: {
    title: 'Something went wrong',
    body: 'Your saved places are safe.',
    back: 'Back to the map',
  },
};
