import { kindsByColumnWord } from '../../src/services/campus/placeKinds.js';
import { normalise } from '../../src/services/search/normalise.js';

// The surest title of each column comes first. `number` and `room` are told by what they hold,
// and `description` is the name where nothing else is.
const COLUMN_TITLES = {
  code: `code, room code, room number, room no, room num, room id, door number, door no, ref,
    الرمز, الكود, رمز القاعة, كود القاعة, رقم القاعة, رمز الغرفة, كود الغرفة, رقم الغرفة, رمز المكان,
    كود المكان, رقم المكان, رقم الفراغ, رمز الفراغ, رقم الحجرة, رقم المكتب, رقم المعمل, رقم الباب,
    n° salle, n° de salle, numéro de salle`,
  number: 'number, no, num, nr, id, الرقم, n°, numéro',
  room: 'room, hall, space, القاعة, الغرفة, الحجرة, المكان, الفراغ, salle',
  serial: `serial, serial no, serial number, s, sn, sno, sr, sr no, sl no, م, ت, مسلسل, تسلسل,
    الرقم المسلسل, الرقم التسلسلي, ر م, ر ت`,
  building: `building, building code, building name, building no, building number, bldg, block,
    المبنى, اسم المبنى, رمز المبنى, كود المبنى, رقم المبنى, البناية, bâtiment, bloc`,
  floor: `floor, level, storey, floor no, floor number, floor name, الدور, الطابق, رقم الدور,
    رقم الطابق, اسم الدور, اسم الطابق, flr, étage, niveau`,
  nameAr: `name_ar, ar name, arabic name, name arabic, name in arabic, arabic, ar, الاسم العربي,
    الاسم بالعربية, الاسم بالعربي, الاسم باللغة العربية, العربية, عربي, بالعربية, بالعربي`,
  nameEn: `name_en, en name, english name, name english, name in english, english, en,
    الاسم الإنجليزي, الاسم بالإنجليزية, الاسم بالإنجليزي, الاسم باللغة الإنجليزية, الإنجليزية,
    إنجليزي, الاسم الإنكليزي, الاسم بالإنكليزية, بالإنجليزية, بالإنجليزي`,
  name: `room name, hall name, space name, اسم القاعة, اسم الغرفة, اسم المكان, اسم الفراغ,
    اسم الحجرة, name, الاسم, المسمى, nom, désignation`,
  description: 'description, البيان, الوصف',
  aliases: `aliases, alias, other names, alt name, alternative names, also known as, synonyms,
    أسماء أخرى, أسماء بديلة, الاسم البديل, المرادفات, الأسماء المستعارة`,
  category: `category, type, kind, room type, الفئة, التصنيف, النوع, نوع القاعة, نوع الغرفة,
    نوع المكان, نوع الفراغ, الاستخدام`,
};

/** Equal for spellings that differ in case, spacing, punctuation or the Arabic article. */
export const wordKey = (text) =>
  normalise(text)
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => word.replace(/^ال/, ''))
    .join('');

const columnByTitle = new Map(
  Object.entries(COLUMN_TITLES).flatMap(([column, titles]) =>
    titles.split(',').map((title, rank) => [wordKey(title), { column, rank }]),
  ),
);

const kindByWord = new Map(kindsByColumnWord().map(([word, kind]) => [wordKey(word), kind]));

/** The `column` that a title stands for, and its `rank` among that column's titles. */
export const columnTitled = (title) =>
  columnByTitle.get(wordKey(title.replace(/^#$/, 'serial').replace('#', ' no')));

/** The `category` that a word stands for, with its `type` where the word says that too. */
export const kindCalled = (word) => kindByWord.get(wordKey(word));
