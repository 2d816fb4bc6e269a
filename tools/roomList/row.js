import { omit } from 'es-toolkit/object/omit';
import { error, warning } from '../findings.js';
import { hasArabic } from '../text.js';
import { clean, isBlank, isDitto, isFormulaError } from './cells.js';
import { kindCalled } from './vocabulary.js';

const ALIAS_SEPARATOR = /[|;؛،,\n]/;
const LOST_LETTERS = /^\?\?/;
// Arabic in UTF-8, as a Western or an Arabic code page shows it.
const GARBLED_LETTERS = /^([ØÙطظ][^\p{Script=Arabic}\p{ASCII}]){2}/u;
const BETWEEN_LANGUAGES = /\s[-–/|]\s|\n/;
// A word, and not an abbreviation such as the CAD of an Arabic name.
const ENGLISH = /^\P{Script=Arabic}*[a-z]{2}\P{Script=Arabic}*$/u;
const SCIENTIFIC = /^\d\.\d+E\+\d+$/;
const DATE =
  /^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/\d{4}|\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))$/i;
// A formula that copies a blank cell shows 0, which is a floor or a code but is no word.
const WORD_COLUMNS = ['nameAr', 'nameEn', 'name', 'aliases', 'category'];

/** A row as the subject of a finding, under the `cause` that groups it with its like. */
export const rowSubject = (row, cause) => ({ id: row.id, name: row.nameAr || row.nameEn, cause });

/** The text of each column, with ditto marks filled in from the row `above`. */
export function valuesOf(cells, columns, above) {
  const valueOf = (column, cell = '') => {
    const text = clean(cell);
    if (isDitto(text)) return above[column] ?? '';
    if (isFormulaError(text) || (text === '0' && WORD_COLUMNS.includes(column))) return '';
    return ['aliases', 'name'].includes(column) && text ? cell : text;
  };
  return Object.fromEntries(
    Object.entries(columns).map(([column, index]) => [column, valueOf(column, cells[index])]),
  );
}

/** The Arabic and the English name, told by their script where one cell or the wrong one has them. */
function namesIn({ nameAr = '', nameEn = '', name = '' }) {
  const halves = name.split(BETWEEN_LANGUAGES).map(clean);
  const isBilingual =
    halves.length === 2 && halves.some(hasArabic) && halves.some((half) => ENGLISH.test(half));
  const names = isBilingual ? halves : [clean(name)];
  const [arabic, english] =
    hasArabic(nameEn) && ENGLISH.test(nameAr) ? [nameEn, nameAr] : [nameAr, nameEn];
  return {
    nameAr: arabic || (names.find(hasArabic) ?? ''),
    nameEn: english || (names.find((each) => !hasArabic(each)) ?? ''),
  };
}

export function readRow(values) {
  const { code = '', building = '', floor = '', aliases = '', category = '' } = values;
  return {
    code,
    building,
    floor,
    ...namesIn(values),
    aliases: aliases
      .split(aliases.includes('|') ? '|' : ALIAS_SEPARATOR)
      .map(clean)
      .filter(Boolean),
    ...kindCalled(category),
  };
}

/**
 * What is wrong with a row, which may have up to `width` cells.
 * @returns {object[]} findings
 */
export function faultsIn(row, values, cells, { columns, width }) {
  const broken = Object.values(omit(columns, ['serial']))
    .map((index) => clean(cells[index]))
    .filter(isFormulaError);
  const { category } = values;
  return [
    !isBlank(cells.slice(width)) &&
      error(
        rowSubject(row),
        'It has more cells than the header',
        'Put quotation marks around a name that holds the separator, or title the column.',
      ),
    (DATE.test(row.code) || SCIENTIFIC.test(row.code)) &&
      error(
        rowSubject(row),
        `Excel turned its code into a ${DATE.test(row.code) ? 'date' : 'power of ten'}`,
        'Format the column as Text and retype it.',
      ),
    [values.nameAr, values.name].some((name) => LOST_LETTERS.test(name ?? '')) &&
      error(
        rowSubject(row),
        'Its Arabic letters were saved as question marks',
        'Save the original list again as .xlsx or "CSV UTF-8".',
      ),
    [values.nameAr, values.name].some((name) => GARBLED_LETTERS.test(name ?? '')) &&
      error(
        rowSubject(row),
        'Its Arabic letters were read in the wrong code page',
        'If the file is UTF-8, name no encoding. Otherwise save the original list again as .xlsx.',
      ),
    broken.length > 0 &&
      warning(
        rowSubject(row, 'formulaError'),
        `A formula shows ${broken[0]}, so that cell is taken as blank`,
        'Mend the formula, or type the value.',
      ),
    category &&
      !kindCalled(category) &&
      warning(
        rowSubject(row, 'unknownCategory'),
        `"${category}" is no category, so the map's is kept`,
        'Use lecture hall, lab, office or facility (قاعة محاضرات، معمل، مكتب، مرفق).',
      ),
  ].filter(Boolean);
}
