import { omit } from 'es-toolkit';
import { error, warning } from '../findings.js';
import { hasArabic } from '../text.js';
import { clean, isBlank, isDitto, isFormulaError } from './cells.js';
import { kindCalled } from './vocabulary.js';

const ALIAS_SEPARATOR = /[|;؛،,\n]/;
const LOST_LETTERS = /^\?\?/;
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
    return column === 'aliases' && text ? cell : text;
  };
  return Object.fromEntries(
    Object.entries(columns).map(([column, index]) => [column, valueOf(column, cells[index])]),
  );
}

export function readRow(values) {
  const { code = '', building = '', floor = '', name = '', aliases = '', category = '' } = values;
  return {
    code,
    building,
    floor,
    nameAr: values.nameAr || (hasArabic(name) ? name : ''),
    nameEn: values.nameEn || (hasArabic(name) ? '' : name),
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
    DATE.test(row.code) &&
      error(
        rowSubject(row),
        'Excel turned its code into a date',
        'Format the column as Text and retype it.',
      ),
    [values.nameAr, values.name].some((name) => LOST_LETTERS.test(name ?? '')) &&
      error(
        rowSubject(row),
        'Its Arabic letters were saved as question marks',
        'Save the original list again as .xlsx or "CSV UTF-8".',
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
