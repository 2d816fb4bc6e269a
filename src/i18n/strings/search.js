export const ar = {
  categories: {
    lectureHall: 'قاعات',
    lab: 'معامل',
    office: 'مكاتب',
    facility: 'مرافق',
  },
  search: {
    field: 'البحث عن مكان',
    placeholder: 'الاسم أو رقم الغرفة',
    startPlaceholder: 'أنا بالقرب من…',
    clear: 'امسح نص البحث',
    filters: 'الفئات',
    found: 'عدد النتائج: {{total}}',
    hintTitle: 'إلى أين؟',
    hint: 'اكتب الاسم أو رقم الغرفة بالعربية أو الإنجليزية، أو اختر فئة.',
    startHint: 'اكتب اسم غرفة تراها، أو الرمز المطبوع على لافتة QR.',
    noMatch: 'لا توجد أماكن مطابقة',
    noMatchHint: 'جرّب رقم الغرفة، أو ابحث بالإنجليزية.',
    sign: 'اللافتة {{code}}',
    gates: 'البوابات',
    dataFailed: 'تعذّر فتح بيانات الكلية.',
  },
};

export const en = {
  categories: {
    lectureHall: 'Lecture hall',
    lab: 'Lab',
    office: 'Office',
    facility: 'Facility',
  },
  search: {
    field: 'Search places',
    placeholder: 'Name or room code',
    startPlaceholder: 'I’m near…',
    clear: 'Clear the search',
    filters: 'Categories',
    found: 'Results: {{total}}',
    hintTitle: 'Where to?',
    hint: 'Type a name or a room code in Arabic or English, or pick a category.',
    startHint: 'Type a room that you can see, or the code printed on a QR sign.',
    noMatch: 'No places match',
    noMatchHint: 'Try the room code, or search in Arabic.',
    sign: 'QR sign {{code}}',
    gates: 'Gates',
    dataFailed: 'The campus data could not be opened.',
  },
};
