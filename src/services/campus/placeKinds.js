/**
 * @typedef {object} PlaceKind
 * @property {{ar: string, en: string}} name What one such place is called.
 * @property {string[]} [tagValues] The values of `room`, `amenity` and their like that mean it.
 * @property {string} [columnWords] What a room list's or a layer's column may call it, beside its name.
 * @property {{ar: string, en: string}} [chip] A category's filter in search.
 * @property {RegExp} [namedAs] Finds a category in the name of a place that no tag sorts.
 * @property {boolean} [hasMapIcon] Whether the map marks it with the image of its own name.
 * @property {boolean} [hasAudience] Whether it may be for men or for women only.
 */

/** Every place has one of these as its `category`. @type {Record<string, PlaceKind>} */
export const PLACE_CATEGORIES = {
  lectureHall: {
    name: { ar: 'قاعة محاضرات', en: 'Lecture hall' },
    chip: { ar: 'قاعات', en: 'Lecture hall' },
    tagValues: [
      'lecture',
      'lecturehall',
      'lecture_hall',
      'class',
      'classroom',
      'auditorium',
      'seminar',
      'amphitheatre',
    ],
    columnWords: `lecture halls, lecture, lecture room, lecture theatre, hall, classroom, auditorium,
      seminar room, قاعة, قاعات, قاعات محاضرات, قاعة دراسية, قاعة تدريس, قاعة سمنار, مدرجات, مدرج,
      فصل, فصل دراسي`,
    namedAs: /^(مدرج|المدرج|قاعة (ال)?محاضرات|فصل)( |$)|\b(lecture|classroom|auditorium)\b/i,
  },
  lab: {
    name: { ar: 'معمل', en: 'Lab' },
    chip: { ar: 'معامل', en: 'Lab' },
    tagValues: ['lab', 'laboratory', 'computer', 'workshop', 'studio'],
    columnWords: 'labs, laboratory, laboratories, workshop, معامل, مختبر, مختبرات, مخبر, ورشة',
    namedAs: /^(معمل|مختبر|ورشة)( |$)|\b(lab|laboratory|workshop)\b/i,
  },
  office: {
    name: { ar: 'مكتب', en: 'Office' },
    chip: { ar: 'مكاتب', en: 'Office' },
    tagValues: ['office', 'administration'],
    columnWords: 'offices, مكاتب, إدارة',
    namedAs: /^مكتب( |$)|\boffice\b/i,
  },
  facility: {
    name: { ar: 'مرفق', en: 'Facility' },
    chip: { ar: 'مرافق', en: 'Facility' },
    tagValues: ['facility'],
    columnWords: 'facilities, service, services, مرافق, خدمة, خدمات',
  },
};

/** A facility may have one of these as its `type`. @type {Record<string, PlaceKind>} */
export const PLACE_TYPES = {
  toilets: {
    name: { ar: 'دورة مياه', en: 'Toilets' },
    tagValues: ['toilets', 'toilet', 'restroom', 'wc', 'bathroom'],
    columnWords: 'toilet, wc, restroom, دورات مياه, حمام',
    hasMapIcon: true,
    hasAudience: true,
  },
  prayer: {
    name: { ar: 'مصلى', en: 'Prayer room' },
    tagValues: ['prayer', 'prayer_room', 'place_of_worship', 'mosque'],
    columnWords: 'mosque, مسجد',
    hasMapIcon: true,
    hasAudience: true,
  },
  food: {
    name: { ar: 'مقصف', en: 'Cafeteria' },
    tagValues: ['cafe', 'cafeteria', 'canteen', 'restaurant', 'fast_food', 'food_court'],
    columnWords: 'cafe, canteen, restaurant, كافتيريا, مطعم',
    hasMapIcon: true,
  },
  library: { name: { ar: 'مكتبة', en: 'Library' }, tagValues: ['library'], hasMapIcon: true },
  clinic: {
    name: { ar: 'عيادة', en: 'Clinic' },
    tagValues: ['clinic', 'doctors', 'first_aid', 'infirmary', 'pharmacy'],
    hasMapIcon: true,
  },
  printing: { name: { ar: 'مركز تصوير', en: 'Print shop' }, tagValues: ['copyshop'] },
  atm: { name: { ar: 'صراف آلي', en: 'Cash machine' }, tagValues: ['atm'], hasMapIcon: true },
  parking: {
    name: { ar: 'موقف سيارات', en: 'Car park' },
    tagValues: ['parking'],
    hasMapIcon: true,
  },
  busStop: {
    name: { ar: 'محطة حافلات', en: 'Bus stop' },
    tagValues: ['bus_stop'],
    hasMapIcon: true,
  },
  kitchen: { name: { ar: 'مطبخ', en: 'Kitchen' }, tagValues: ['kitchen'] },
  storage: {
    name: { ar: 'مخزن', en: 'Store room' },
    tagValues: ['storage'],
    columnWords: 'store, storage, مستودع',
  },
  technical: { name: { ar: 'غرفة خدمات', en: 'Service room' }, tagValues: ['technical'] },
  meeting: {
    name: { ar: 'قاعة اجتماعات', en: 'Meeting room' },
    tagValues: ['meeting', 'conference'],
  },
  reception: {
    name: { ar: 'استقبال', en: 'Reception' },
    tagValues: ['reception', 'reception_desk'],
  },
  // The importer tells these three by what they are on the map, so no tag or column gives them.
  outdoors: { name: { ar: 'ساحة', en: 'Grounds' } },
  gate: { name: { ar: 'بوابة', en: 'Gate' }, hasMapIcon: true },
  building: { name: { ar: 'مبنى', en: 'Building' } },
};

export const CATEGORIES = Object.keys(PLACE_CATEGORIES);
export const TYPES = Object.keys(PLACE_TYPES);
export const AUDIENCES = ['men', 'women'];

/** The table's row for a place's `type`. It is empty for a place with none, or with one of its own. */
export const typeKindOf = ({ type }) => (TYPES.includes(type) ? PLACE_TYPES[type] : {});

/** Each word that a column may hold, with the `category` and `type` that it stands for. */
export const kindsByColumnWord = () =>
  [
    ...CATEGORIES.map((category) => [PLACE_CATEGORIES[category], { category }]),
    ...TYPES.map((type) => [PLACE_TYPES[type], { category: 'facility', type }]),
  ]
    .filter(([{ tagValues }]) => tagValues)
    .flatMap(([{ name, columnWords }, kind]) =>
      [name.ar, name.en, ...(columnWords?.split(/,\s*/) ?? [])].map((word) => [word, kind]),
    );
