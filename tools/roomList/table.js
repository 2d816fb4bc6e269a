import { error, warning } from '../findings.js';
import { hasArabic, tidyText } from '../text.js';
import { columnTitled, kindCalled } from './vocabulary.js';

const ALIAS_SEPARATOR = /[|;؛،,\n]/;
const EMPTY_MARK = /^(|-+|—|–|n\/a|#n\/a|null)$/i;
const LOST_LETTERS = /^\?\?/;

export const NO_HEADER = 'no row holds the titles of the columns';
export const HEADER_ADVICE =
  'The columns are titled code, building, name_ar, name_en, aliases and category.';

function clean(cell) {
  const text = tidyText(String(cell ?? ''));
  return EMPTY_MARK.test(text) ? '' : text;
}

const isBlank = (cells) => cells.every((cell) => !clean(cell));

/** Where each column is. Of two titles for one column, such as "No" and "Code", the surer wins. */
function columnsIn(cells) {
  const titled = cells
    .map((cell, index) => ({ index, ...columnTitled(clean(cell)) }))
    .filter(({ column }) => column)
    .sort((a, b) => b.rank - a.rank || b.index - a.index);
  return Object.fromEntries(titled.map(({ column, index }) => [column, index]));
}

/** The first row that titles the code column and at least one more, or null. */
export function findHeader(table) {
  for (const [index, cells] of table.entries()) {
    const columns = columnsIn(cells);
    if ('code' in columns && Object.keys(columns).length > 1)
      return { index, columns, width: cells.length };
  }
  return null;
}

function readRow(cells, columns) {
  const valueOf = (column) => clean(cells[columns[column]]);
  const name = valueOf('name');
  const aliases = String(cells[columns.aliases] ?? '');
  return {
    code: valueOf('code'),
    building: valueOf('building'),
    nameAr: valueOf('nameAr') || (hasArabic(name) ? name : ''),
    nameEn: valueOf('nameEn') || (hasArabic(name) ? '' : name),
    aliases: aliases
      .split(aliases.includes('|') ? '|' : ALIAS_SEPARATOR)
      .map(clean)
      .filter(Boolean),
    ...kindCalled(valueOf('category')),
  };
}

/** What is wrong with a row, as the severity, the message and the advice; or null. */
function faultIn(cells, { columns, width }) {
  if (!isBlank(cells.slice(width))) {
    const advice =
      'Put quotation marks around a name that holds the separator, or title the column.';
    return [error, 'It has more cells than the header', advice];
  }
  if (cells[columns.code] instanceof Date) {
    return [error, 'Excel turned its code into a date', 'Format the column as Text and retype it.'];
  }
  if ([columns.nameAr, columns.name].some((index) => LOST_LETTERS.test(clean(cells[index])))) {
    const advice = 'Save the original list again as .xlsx or "CSV UTF-8".';
    return [error, 'Its Arabic letters were saved as question marks', advice];
  }
  const category = clean(cells[columns.category]);
  if (category && !kindCalled(category)) {
    const advice = 'Use lecture hall, lab, office or facility (قاعة محاضرات، معمل، مكتب، مرفق).';
    return [warning, `"${category}" is no category, so the map's is kept`, advice];
  }
  return null;
}

/**
 * The rooms that a table lists, each with an id that names its source and row number.
 * `rows` is null where the table has no header.
 */
export function readTable(table, source) {
  const header = findHeader(table);
  if (!header) {
    const notRead = warning({ id: source }, `Not read: ${NO_HEADER}`, HEADER_ADVICE);
    return { rows: null, findings: table.every(isBlank) ? [] : [notRead] };
  }

  const rows = [];
  const findings = [];
  const titles = table[header.index].map(clean);
  const used = Object.values(header.columns);
  const unread = titles.filter((title, index) => title && !used.includes(index));
  if (unread.length > 0) {
    findings.push(warning({ id: source }, `Columns not read: ${unread.join(', ')}`, HEADER_ADVICE));
  }

  for (const [index, cells] of table.entries()) {
    const repeatsHeader = clean(cells[header.columns.code]) === titles[header.columns.code];
    if (index <= header.index || repeatsHeader || isBlank(cells)) continue;
    const row = { id: `${source}, row ${index + 1}`, ...readRow(cells, header.columns) };
    const [report, message, advice] = faultIn(cells, header) ?? [];
    if (report) findings.push(report(rowSubject(row), message, advice));
    if (report !== error) rows.push(row);
  }
  return { rows, findings };
}

/** A row as the subject of a finding. */
export const rowSubject = (row) => ({ id: row.id, name: row.nameAr || row.nameEn });
