import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { csv, joined, unnamedCampus, workbook } from './listedCampus.js';

const XLSX = { name: 'rooms.xlsx' };

/** The English or else the Arabic name of each room that the list has named, by id. */
async function named(content, options) {
  const { places, lines } = await joined(content, options);
  const listed = places.filter(
    ({ generatedLabel, type }) => !generatedLabel && type !== 'building',
  );
  const names = listed.map(({ id, nameAr, nameEn }) => [id, nameEn ?? nameAr]);
  return { names: Object.fromEntries(names), lines };
}

const RIGHT = { names: { 'A/007': 'مكتب العميد', 'B/B-204': 'معمل الدوائر' }, lines: [] };

describe('a serial column', () => {
  const counted = (titles, counts = [7, 12]) =>
    `${titles}\n${counts[0]},B-204,معمل الدوائر\n${counts[1]},007,مكتب العميد`;

  test.each([
    'الرقم,رقم القاعة,اسم القاعة',
    'م,الرقم,الاسم',
    'ت,القاعة,الاسم',
    'No,Room,Name',
    '#,Room #,Room name',
    'S/N,Number,Name',
    'ID,"رقم القاعة\nRoom No.",الاسم / Name',
  ])('is not the code under %j', async (titles) => {
    expect(await named(counted(titles))).toEqual(RIGHT);
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('that is the only number names no room, counting %i, %i', async (...counts) => {
    const { names, lines } = await named(counted('الرقم,ملاحظات,الاسم', counts));
    expect(names).toEqual({});
    expect(lines[0]).toMatch(/^error: .*"الرقم" only counts the rows/);
  });

  test('is told from door numbers under the same title', async () => {
    expect(await named('No,Room\nB-204,معمل الدوائر\n7,مكتب العميد')).toEqual(RIGHT);
  });
});

test.each(['#REF!', '#VALUE!', '#NAME?', '#DIV/0!', '#مرجع!', '#اسم؟', '#####', 'Err:502'])(
  '%s is reported and is no name',
  async (shown) => {
    const { place, lines } = await joined(`code,name_ar,name_en,aliases\n007,${shown},0,${shown}`);
    expect(place('A/007')).toMatchObject({ nameAr: 'غرفة 007', nameEn: 'Room 007', aliases: [] });
    expect(lines).toEqual([expect.stringContaining(`row 2: A formula shows ${shown}`)]);
  },
);

test.each(['"', ',,', '//', 'ditto'])('the ditto mark %s repeats the cell above', async (mark) => {
  const table = [
    ['code', 'building', 'category'],
    ['B-204', 'B', 'lab'],
    ['12', mark, mark],
  ];
  const { place, lines } = await joined(csv(table));
  expect([place('B/12').category, place('A/12').category, lines]).toEqual(['lab', 'facility', []]);
});

describe('merged cells', () => {
  const down = (value, rowSpan) => ({ value, rowSpan });

  test('hold for each of their rows', async () => {
    const table = [
      ['building', 'code', 'name', 'category'],
      [down('B', 2), 'B-204', 'الدوائر', down('lab', 2)],
      [null, '12', 'التحكم', null],
      ['A', '12', 'الخزينة', null],
    ];
    const { place, lines } = await joined(workbook(table), XLSX);
    expect(place('B/12')).toMatchObject({ nameAr: 'التحكم', category: 'lab' });
    expect(place('A/12')).toMatchObject({ nameAr: 'الخزينة', category: 'facility' });
    expect(lines).toEqual([]);
  });

  test('give a shared office each of its names', async () => {
    const table = [
      ['code', 'name'],
      [down('007', 2), 'د. سلمى'],
      [null, 'د. كريم'],
    ];
    const { place, lines } = await joined(workbook(table), XLSX);
    expect(place('A/007')).toMatchObject({ nameAr: 'د. سلمى', aliases: ['د. كريم'] });
    expect(lines).toEqual([]);
  });
});

test.each([
  [
    ['الرمز', 'المبنى', 'الاسم', ''],
    ['', '', 'عربي', 'إنجليزي'],
  ],
  [
    ['Room', 'Building', 'Name', ''],
    ['No.', 'Code', 'Arabic', 'English'],
  ],
  [
    ['الموقع', '', 'اسم القاعة', ''],
    ['رقم القاعة', 'المبنى', 'بالعربية', 'بالإنجليزية'],
  ],
  [
    ['الرمز', 'المبنى', 'الاسم العربي', 'الاسم الإنجليزي'],
    ['Code', 'Building', 'Arabic', 'English'],
  ],
])('a header of %j over %j is read', async (upper, lower) => {
  const table = [['قاعات الكلية'], upper, lower, ['12', 'B', 'المخزن', 'Store']];
  const right = { names: { 'B/12': 'Store' }, lines: [] };
  expect(await named(csv(table))).toEqual(right);
  expect(await named(workbook(table), XLSX)).toEqual(right);
});

test('a number is read as Excel shows it', async () => {
  const table = [
    ['code', 'building', 'name'],
    [{ value: 2.1, format: '0.00' }, 'A', 'عشرة'],
    [{ value: 2.1 }, 'A', 'واحد'],
  ];
  const campus = unnamedCampus();
  Object.assign(
    campus.places.find(({ code }) => code === '2.01'),
    { code: '2.1', nameEn: 'Room 2.1' },
  );
  const { names } = await named(workbook(table), { ...XLSX, campus });
  expect(names).toEqual({ 'A/2.10': 'عشرة', 'A/2.01': 'واحد' });
});

test.each(
  [
    ['headings', 'code,name\nمبنى الكهرباء\n12,المخزن\nمبنى الإدارة\n12,الخزينة\nالإجمالي,2'],
    ['two tables', 'مبنى الكهرباء\ncode,name\n12,المخزن\n\nمبنى الإدارة\nالاسم,الرمز\nالخزينة,12'],
    [
      'tables side by side',
      'مبنى الكهرباء,,,مبنى الإدارة\ncode,name,,code,name\n12,المخزن,,12,الخزينة',
    ],
    [
      'a header that comes back',
      'code,name\n007,\nname,code\nمبنى الإدارة\nالخزينة,12\nمبنى الكهرباء\ncode,name\n12,المخزن',
    ],
    [
      'sheets',
      writeExcelFile([
        {
          sheet: 'B',
          data: [
            ['code', 'name'],
            ['12', 'المخزن'],
          ],
        },
        {
          sheet: 'الإدارة',
          data: [
            ['code', 'name'],
            ['12', 'الخزينة'],
          ],
        },
      ]).toBuffer(),
      XLSX,
    ],
  ].map(([form, content, options = {}]) => [form, content, options]),
)('%s name the buildings', async (_, content, options) => {
  const names = { 'B/12': 'المخزن', 'A/12': 'الخزينة' };
  expect(await named(content, options)).toEqual({ names, lines: [] });
});

test("a heading does not overrule a code, or give another building's room a name", async () => {
  const list = 'code,name\nالإدارة\n007,مكتب العميد\nB-204,معمل الدوائر\nمبنى الملحق\n2.10,الأرشيف';
  expect((await named(list)).names).toEqual(RIGHT.names);
});

test.each(['مبنى الكهرباء.csv', 'building_b.csv'])(
  'the file name %s names the building',
  async (name) => {
    expect(await named('code,name\n12,المخزن', { name })).toEqual({
      names: { 'B/12': 'المخزن' },
      lines: [],
    });
  },
);

test("the sheet of a building that the map lacks names no other's room", async () => {
  const sheet = (name, row) => ({ sheet: name, data: [['code', 'name'], row] });
  const sheets = [sheet('B', ['12', 'المخزن']), sheet('مبنى مدني', ['007', 'الخرسانة'])];
  expect(await named(writeExcelFile(sheets).toBuffer(), XLSX)).toEqual({
    names: { 'B/12': 'المخزن' },
    lines: [expect.stringMatching(/no room in مبنى مدني has the code 007/)],
  });
});

test.each([
  'code,name\n007,المخزن - Store',
  'code,name\n007,"Store\nالمخزن"',
  'code,name_ar,name_en\n007,Store,المخزن',
  'الرمز,البيان,English\n007,المخزن,Store',
  'الرمز,الاسم,اسم القاعة,English\n007,د. سلمى,المخزن,Store',
  'Salle;Désignation\n007;المخزن / Store',
])('both names are read from %j', async (list) => {
  expect((await joined(list)).place('A/007')).toMatchObject({ nameAr: 'المخزن', nameEn: 'Store' });
});

describe('a list that is mostly empty or far too large', () => {
  const SHEET = 'xl/worksheets/sheet1.xml';
  const LIST = 'code,name\n007,مكتب العميد\nB-204,معمل الدوائر\n';

  async function workbookWith(rows, after = '') {
    const parts = unzipSync(
      await workbook(
        LIST.trim()
          .split('\n')
          .map((line) => line.split(',')),
      ),
    );
    const xml = strFromU8(parts[SHEET]).replace('</sheetData>', `${rows}</sheetData>${after}`);
    return Buffer.from(zipSync({ ...parts, [SHEET]: strToU8(xml) }, { level: 1 }));
  }
  const rowsOf = (count, rowAt) => Array.from({ length: count }, (_, i) => rowAt(i + 4)).join('');

  test.each([
    ['a far cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', ''],
    [
      'formatted blank rows',
      rowsOf(100_000, (r) => `<row r="${r}"><c r="A${r}" s="0"/></row>`),
      '',
    ],
    [
      'a link and a merge over the whole sheet',
      '',
      '<mergeCells><mergeCell ref="D1:XFD1048576"/></mergeCells><hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
    ],
  ])('is read with %s', async (_, rows, after) => {
    expect(await named(workbookWith(rows, after), XLSX)).toEqual(RIGHT);
  });

  test('is read with blank lines of text', async () => {
    expect(await named(LIST + ',\n'.repeat(100_000))).toEqual(RIGHT);
  });

  test('is refused past the limit of rows', async () => {
    await expect(joined(LIST + '1,x\n'.repeat(50_000))).rejects.toThrow(/limit of 50,000 rows/);
  });
});
