import fc from 'fast-check';
import writeExcelFile from 'write-excel-file/node';
import { applyRoomList } from '../../tools/roomList/applyRoomList.js';
import { csv, joined, unnamedCampus, workbook } from './listedCampus.js';

const HEADER = ['code', 'building', 'name_ar', 'name_en', 'aliases', 'category'];
const ROWS = [
  ['A-101', 'A', 'شؤون الطلاب', 'Student Affairs, "front" desk', 'التسجيل|Registry', 'office'],
  ['007', 'A', 'مدرج 1', 'Hall 1', '', 'lectureHall'],
  ['2.10', 'A', 'معمل الحاسب', '', '', 'lab'],
  ['12', 'B', 'المخزن', '=Store', '', 'facility'],
];
const CLEAN = [HEADER, ...ROWS];

const mapCells = (change) => [HEADER, ...ROWS.map((row) => row.map(change))];
const mapColumn = (column, change) => mapCells((cell, i) => (i === column ? change(cell) : cell));
const eastern = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
const asExcelNumber = (code) => (Number.isNaN(Number(code)) ? code : Number(code));

function inWindows1256(text) {
  const characters = new TextDecoder('windows-1256').decode(Uint8Array.from(Array(256).keys()));
  return Buffer.from([...text].map((character) => characters.indexOf(character)));
}

test('a clean list names its rooms and leaves the others alone', async () => {
  const { place, lines } = await joined(csv(CLEAN));
  expect(lines).toEqual([]);
  expect(place('A/A-101')).toMatchObject({
    nameAr: 'شؤون الطلاب',
    nameEn: 'Student Affairs, "front" desk',
    aliases: ['التسجيل', 'Registry'],
    category: 'office',
    generatedLabel: undefined,
  });
  expect(place('A/2.10')).toMatchObject({ nameAr: 'معمل الحاسب', nameEn: undefined });
  expect(place('B/12')).toMatchObject({ nameAr: 'المخزن', nameEn: '=Store' });
  expect(place('A/12')).toMatchObject({ nameAr: 'غرفة 12', generatedLabel: true });
});

const ARABIC_HEADER = [
  'رمز القاعة',
  'المبنى',
  'الاسم بالعربية',
  'الإسم بالانجليزية',
  'أسماء أخرى',
  'الفئة',
];
const ENGLISH_HEADER = ['Room No.', 'BUILDING', 'Arabic Name', 'Name (English)', 'Alias', 'Type'];
const ARABIC_CATEGORIES = { office: 'مكاتب', lectureHall: 'مدرّج', lab: 'مختبر', facility: 'مرافق' };
const TITLED = [['قاعات الكلية, 2027; الفصل الأول'], [''], ...CLEAN];

test.each(
  [
    ['semicolons', csv(CLEAN, { delimiter: ';' })],
    ['bars', csv(CLEAN, { delimiter: '|' })],
    ['Arabic semicolons', csv(CLEAN, { delimiter: '؛' })],
    ['a separator line', `sep=;\n${csv(CLEAN, { delimiter: ';' })}`],
    ['a BOM and Windows line ends', `\uFEFF${csv(CLEAN, { newline: '\r\n' })}\r\n`],
    ['every cell quoted', csv(CLEAN, { quotes: true })],
    [
      "Excel's Unicode text",
      Buffer.from(`\uFEFF${csv(CLEAN, { delimiter: '\t', newline: '\r\n' })}`, 'utf16le'),
      { name: 'rooms.txt' },
    ],
    ['a code page that is named', inWindows1256(csv(CLEAN)), { encoding: 'windows-1256' }],
    ['a title above the header', csv(TITLED, { delimiter: ';' })],
    ['blank rows', csv(CLEAN.flatMap((row) => [row, [''], row.map(() => '')]))],
    ['a header on each page', csv([...CLEAN.slice(0, 3), HEADER, ...CLEAN.slice(3)])],
    ['columns in another order', csv(CLEAN.map((row) => row.toReversed()))],
    ['Arabic titles', csv([ARABIC_HEADER, ...ROWS])],
    ['everyday English titles', csv([ENGLISH_HEADER, ...ROWS])],
    ['stray spaces and marks', csv(mapCells((cell) => ` \u200F${cell}\u00A0\u200B`))],
    ['the word for a room before codes', csv(mapColumn(0, (code) => `قاعة رقم ${code}`))],
    ['lower-case codes', csv(mapColumn(0, (code) => code.toLowerCase()))],
    ['Eastern digits', csv(mapColumn(0, eastern))],
    ['buildings by name', csv(mapColumn(1, (code) => ({ A: 'الادارة', B: 'مبنى ب' })[code]))],
    ['categories in Arabic', csv(mapColumn(5, (category) => ARABIC_CATEGORIES[category]))],
    ['zeros that Excel dropped', csv(mapColumn(0, asExcelNumber))],
    ['a workbook', workbook(TITLED), { name: 'rooms.xlsx' }],
    ['a workbook with numbers', workbook(mapColumn(0, asExcelNumber)), { name: 'ROOMS.XLSX' }],
    [
      'a sheet for each building',
      writeExcelFile([
        { sheet: 'A', data: CLEAN.slice(0, 4) },
        { sheet: 'B', data: [HEADER, ROWS[3]] },
      ]).toBuffer(),
      { name: 'rooms.xlsx' },
    ],
  ].map(([form, content, options = {}]) => [form, content, options]),
)('a list with %s gives the same places', async (_, content, options) => {
  const { places, lines } = await joined(content, options);
  expect(lines).toEqual([]);
  expect(places).toEqual((await joined(csv(CLEAN))).places);
});

test('a code finds its room whatever its case, separator, digits and leading zeros', () => {
  const spelling = fc.record({
    letter: fc.constantFrom('B', 'b', 'ب'),
    separator: fc.constantFrom('', '-', ' ', '.', '/', '_', ' - '),
    zeros: fc.constantFrom('', '0', '00'),
    digits: fc.constantFrom('204', '٢٠٤', '۲۰۴'),
  });
  const property = fc.property(spelling, ({ letter, separator, zeros, digits }) => {
    const code = letter + separator + zeros + digits;
    const row = { id: 'row', code, building: '', nameAr: 'الهدف', aliases: [] };
    const { places } = applyRoomList(unnamedCampus(), [row]);
    expect(places.filter(({ nameAr }) => nameAr === 'الهدف').map(({ id }) => id)).toEqual([
      'B/B-204',
    ]);
  });
  fc.assert(property, { seed: 7 });
});

test.each([
  [
    'code,name_ar\n12,قاعة',
    /^error: .*row 2 .*12 fits 2 rooms: .*Building A.*Building B.*building column/,
  ],
  ['code,name_ar\n007,قاعة\n7,مكتب', /^error: .*row 3 .*another Arabic name than .*row 2/],
  ['code,name_ar\n007,قاعة, كبرى', /^error: .*row 2 .*It has more cells than the header/],
  ['code,name_ar\n007,Ù‚Ø§Ø¹Ø©', /^error: .*row 2 .*wrong code page/],
  ['code,name_ar\n007,ظ‚ط§ط¹ط©', /^error: .*row 2 .*wrong code page/],
  ['code,name_ar\n1.00E+03,قاعة', /^error: .*row 2 .*power of ten/],
  ['code,name_ar\n007,???? 1', /^error: .*row 2 .*saved as question marks/],
  [
    '\ncode,name_ar\n\nZ-9,قاعة',
    /^warning: .*row 4 "قاعة": Unmatched row: no room has the code Z-9/,
  ],
  ['code,name_ar\n1020,قاعة', /^warning: .*no room has the code 1020/],
  ['code,name_ar\n,قاعة', /^warning: .*row 2 .*Unmatched row: it has no code/],
  ['code,building,name_ar\n007,B,قاعة', /^warning: .*row 2 .*no room in B has the code 007/],
  ['code,building,name_ar\nB-204,Annex,قاعة', /^warning: .*row 2: The map has no building "Annex"/],
  ['code,category\n007,garage', /^warning: .*row 2: "garage" is no category/],
  ['code,name_ar,nmae_en\n007,قاعة,Hall', /^warning: .*Columns not read: nmae_en/],
])('%j is reported with its row and cause', async (content, pattern) => {
  expect((await joined(content)).lines).toEqual([expect.stringMatching(pattern)]);
});

test.each(['A-101,A,مكتب\n', ''])(
  'a row of an unmapped building does not name a room of another, after %j',
  async (rows) => {
    const { place } = await joined(`code,building,name_ar\n${rows}007,Annex,قاعة`);
    expect(place('A/007').generatedLabel).toBe(true);
  },
);

test('a code that Excel turned into a date is an error', async () => {
  const date = { value: new Date(Date.UTC(2027, 1, 10)), type: Date, format: 'd-mmm' };
  const { lines } = await joined(
    workbook([
      ['code', 'name_ar'],
      [date, 'قاعة'],
    ]),
    { name: 'r.xlsx' },
  );
  expect(lines).toEqual([expect.stringMatching(/^error: .*row 2 .*into a date/)]);
});

test.each([
  [
    'a code page that is not named',
    inWindows1256(csv(CLEAN)),
    {},
    /row 2 is not utf-8.*--encoding/,
  ],
  ['an unknown code page', csv(CLEAN), { encoding: 'klingon' }, /"klingon" is no known encoding/],
  ['an open quotation', 'code,name_ar\n007,"قاعة\n12,مكتب', {}, /rooms\.csv: row 2 .*not closed/],
  ['text called a workbook', csv(CLEAN), { name: 'r.xlsx' }, /r\.xlsx: this is not an \.xlsx/],
])('%s is refused', async (_, content, options, pattern) => {
  await expect(joined(content, options)).rejects.toThrow(pattern);
});

test('a category alone rewrites a generated label', async () => {
  const { place } = await joined('code,category\nB-204,lab');
  expect(place('B/B-204')).toMatchObject({
    nameAr: 'معمل B-204',
    nameEn: 'Lab B-204',
    generatedLabel: true,
  });
});

test("a toilet's listed name still says whom it is for", async () => {
  const { place } = await joined('code,name\nWC1,دورة المياه');
  expect(place('B/WC1')).toMatchObject({ nameAr: 'دورة المياه (سيدات)', nameEn: undefined });
});

test.each([
  ['B-204', 'معمل الدوائر', '', { category: 'lab' }],
  ['B-204', 'Lecture Hall 4', '', { category: 'lectureHall' }],
  ['B-204', 'مكتب الأمن', 'مرفق', { category: 'facility' }],
  ['WC1', 'مكتب سابق', '', { category: 'facility', type: 'toilets' }],
  ['B-204', '', 'مصلى', { category: 'facility', type: 'prayer', nameAr: 'مصلى B-204' }],
])('%s, listed as %j with the category %j, is %j', async (code, name, category, kind) => {
  const { place } = await joined(
    csv([
      ['code', 'name', 'category'],
      [code, name, category],
    ]),
  );
  expect(place(`B/${code}`)).toMatchObject(kind);
});

test('a whole number saved as a decimal finds its room', async () => {
  const { place, lines } = await joined('code,building,name\n12.0,B,المخزن');
  expect([place('B/12').nameAr, lines]).toEqual(['المخزن', []]);
});
