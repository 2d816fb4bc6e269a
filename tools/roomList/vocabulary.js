import { CATEGORY_NAMES } from '../../src/i18n/names.js';
import { normalise } from '../../src/services/search/normalise.js';

const COLUMN_TITLES = {
  code: `code, room code, room number, room no, room id, number, no, ref, room, الرمز, الكود, الرقم,
    رمز القاعة, كود القاعة, رقم القاعة, رمز الغرفة, كود الغرفة, رقم الغرفة, رمز المكان, رقم المكان`,
  building: `building, building code, building name, bldg, block, المبنى, اسم المبنى, رمز المبنى,
    كود المبنى, رقم المبنى, البناية`,
  nameAr: `name_ar, ar name, arabic name, name arabic, name in arabic, arabic, الاسم العربي,
    الاسم بالعربية, الاسم بالعربي, الاسم باللغة العربية, العربية, عربي`,
  nameEn: `name_en, en name, english name, name english, name in english, english,
    الاسم الإنجليزي, الاسم بالإنجليزية, الاسم بالإنجليزي, الاسم باللغة الإنجليزية, الإنجليزية,
    إنجليزي, الاسم الإنكليزي, الاسم بالإنكليزية`,
  name: 'name, room name, الاسم, اسم القاعة, اسم الغرفة, اسم المكان',
  aliases: `aliases, alias, other names, alt name, alternative names, also known as, synonyms,
    أسماء أخرى, أسماء بديلة, الاسم البديل, المرادفات, الأسماء المستعارة`,
  category: `category, type, kind, room type, الفئة, التصنيف, النوع, نوع القاعة, نوع الغرفة,
    نوع المكان, الاستخدام`,
};

const CATEGORY_WORDS = {
  lectureHall: `lecture halls, lecture, lecture room, lecture theatre, hall, classroom, auditorium,
    seminar room, قاعة, قاعات, قاعات محاضرات, قاعة دراسية, قاعة تدريس, قاعة سمنار, مدرجات, مدرج, فصل, فصل دراسي`,
  lab: 'labs, laboratory, laboratories, workshop, معامل, مختبر, مختبرات, مخبر, ورشة',
  office: 'offices, مكاتب, إدارة',
  facility: 'facilities, service, services, مرافق, خدمة, خدمات',
};

// Facilities that have a label and search words of their own.
const TYPE_WORDS = {
  toilets: 'toilet, toilets, wc, دورة مياه, دورات مياه, حمام',
  storage: 'store, storage, مخزن, مستودع',
  library: 'library, مكتبة',
  food: 'cafeteria, مقصف, كافتيريا',
  clinic: 'clinic, عيادة',
  prayer: 'prayer room, مصلى',
};

/** Equal for spellings that differ in case, spacing, punctuation or the Arabic article. */
export const wordKey = (text) =>
  normalise(text)
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => word.replace(/^ال/, ''))
    .join('');

const listed = (words) => words.split(',').map(wordKey);

const columnByTitle = new Map(
  Object.entries(COLUMN_TITLES).flatMap(([column, titles]) =>
    listed(titles).map((title, rank) => [title, { column, rank }]),
  ),
);

const kindByWord = new Map([
  ...Object.entries(CATEGORY_NAMES).flatMap(([category, { ar, en }]) =>
    listed(`${ar}, ${en}, ${CATEGORY_WORDS[category]}`).map((word) => [word, { category }]),
  ),
  ...Object.entries(TYPE_WORDS).flatMap(([type, words]) =>
    listed(words).map((word) => [word, { category: 'facility', type }]),
  ),
]);

export const columnTitled = (title) => columnByTitle.get(wordKey(title));

/** The `category` that a word stands for, with its `type` where the word says that too. */
export const kindCalled = (word) => kindByWord.get(wordKey(word));
