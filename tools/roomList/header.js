import { normalise } from '../../src/services/search/normalise.js';
import { clean } from './cells.js';
import { columnTitled } from './vocabulary.js';

export const HEADER_WITHIN_ROWS = 50;

const CODE_COLUMNS = ['code', 'number', 'room'];
const NAME_COLUMNS = ['nameAr', 'nameEn', 'name'];
// Rows that were deleted leave gaps in a count.
const SERIAL_GAPS = 1.5;

/** A title may say the same in both languages, or add a language or a remark to a known one. */
function columnOf(title) {
  const halves = [/[A-Za-z]/g, /\p{Script=Arabic}/gu].map((script) => title.replace(script, ''));
  const unbracketed = title.replace(/\(.*\)/, '');
  const named = columnTitled(title.replace(/room|hall|(ال)?(قاع|غرف)[ةه]|المكان/i, ''));
  return (
    columnTitled(title) ??
    (NAME_COLUMNS.includes(named?.column) ? named : undefined) ??
    [...halves, unbracketed].map(columnTitled).find(Boolean)
  );
}

const titlesOf = (cells) => Array.from(cells, clean);

const oneRow = (cells) => titlesOf(cells).map((title) => ({ title, ...columnOf(title) }));

/** Titles under a row of wider ones: "Name" over "Arabic" and "English". */
function twoRows(upperCells, lowerCells) {
  const [uppers, lowers] = [upperCells, lowerCells].map(titlesOf);
  let spanning = '';
  return Array.from({ length: Math.max(uppers.length, lowers.length) }, (_, index) => {
    const lower = lowers[index] ?? '';
    spanning = uppers[index] || (lower && spanning);
    const readings = [`${spanning} ${lower}`, `${lower} ${spanning}`].map(columnTitled);
    const column = readings.find(Boolean) ?? columnOf(lower) ?? columnOf(spanning);
    return { title: lower || spanning, ...column };
  });
}

const kindsIn = (titles) => new Set(titles.map(({ column }) => column).filter(Boolean));

export function isHeader(titles) {
  const kinds = kindsIn(titles);
  const hasAny = (columns) => columns.some((column) => kinds.has(column));
  return hasAny(CODE_COLUMNS) ? kinds.size > 1 : hasAny(NAME_COLUMNS) && kinds.has('building');
}

/** Whether a row is mostly titles, as the lower row of a header is and no room's row is. */
function isTitleRow(cells) {
  const filled = oneRow(cells).filter(({ title }) => title);
  const known = filled.filter(({ column }) => column);
  const hasDigit = filled.some(({ title }) => /\d/.test(normalise(title)));
  return !hasDigit && known.length > 1 && known.length * 2 >= filled.length;
}

/**
 * The first row, or pair of rows, that titles the columns.
 * @returns {{ titles: object[], start: number, bodyStart: number } | null}
 */
export function findHeader(lines) {
  for (const [start, { cells }] of lines.slice(0, HEADER_WITHIN_ROWS).entries()) {
    const next = lines[start + 1]?.cells ?? [];
    const [upper, lower, both] = [oneRow(cells), oneRow(next), twoRows(cells, next)];
    const helpsLower =
      isHeader(upper) || !isHeader(lower) || kindsIn(both).size > kindsIn(lower).size;
    if (isTitleRow(next) && helpsLower && isHeader(both))
      return { titles: both, start, bodyStart: start + 2 };
    if (isHeader(upper)) return { titles: upper, start, bodyStart: start + 1 };
  }
  return null;
}

/** Whether a line could head a table of its own. */
export const isHeaderLine = ({ cells }) => isTitleRow(cells) && isHeader(oneRow(cells));

/** Whether values count the rows, though they be sorted another way or start again in each part. */
function isSerial(values) {
  const counts = values.filter((value) => /^[1-9]\d*(\.0*)?$/.test(value)).map(parseFloat);
  const isLow = (count) => count <= counts.length * SERIAL_GAPS;
  return counts.length * 2 > values.length && counts.every(isLow);
}

const areCodes = (values) =>
  values.filter((value) => /\d/.test(value) && !/\p{L}{4}/u.test(value)).length * 2 >=
  values.length;

/**
 * Where each column is. Of two titles for one column the surer wins, and one that could mean two
 * things is told by its values.
 * @returns {{ columns: Record<string, number>, doubtful?: string }} `doubtful` is the title of a
 *   column that only counts the rows, where no other gives a code
 */
export function settleColumns(titles, body) {
  const surestLast = titles
    .map((titled, index) => ({ ...titled, index }))
    .filter(({ column }) => column)
    .sort((a, b) => b.rank - a.rank || b.index - a.index);
  const { number, room, description, ...columns } = Object.fromEntries(
    surestLast.map(({ column, index }) => [column, index]),
  );
  const valuesAt = (index) =>
    body.map(({ cells }) => normalise(clean(cells[index]))).filter(Boolean);

  const isNamed = NAME_COLUMNS.some((column) => column in columns);
  const hasCount = 'serial' in columns;
  const roomIsCode = room !== undefined && areCodes(valuesAt(room));
  const numberIsCode = number !== undefined && (hasCount || !isSerial(valuesAt(number)));
  if (roomIsCode) columns.code ??= room;
  if (numberIsCode) columns.code ??= number;
  if (room !== undefined && columns.code !== room) {
    if (!isNamed) columns.name = room;
    else columns.code ??= room;
  }
  if (description !== undefined && !('nameAr' in columns)) columns.name ??= description;
  if (number === undefined || columns.code === number) return { columns };
  const doubtful = 'code' in columns ? undefined : titles[number].title;
  return { columns: { serial: number, ...columns }, doubtful };
}
