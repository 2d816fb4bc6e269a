import { error, warning } from '../findings.js';
import { categoryCalled, columnTitled } from './vocabulary.js';

// Soft hyphens, zero-width characters and direction marks, which pasting leaves behind.
const INVISIBLE = /\p{Cf}/gu;
const ALIAS_SEPARATOR = /[|;؛،,\n]/;
const ARABIC_LETTER = /\p{Script=Arabic}/u;
const EMPTY_MARK = /^(|-+|—|–|n\/a|#n\/a|null)$/i;

function clean(cell) {
  const text = String(cell ?? '')
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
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
    if ('code' in columns && Object.keys(columns).length > 1) return { index, columns };
  }
  return null;
}

function readRow(cells, columns, id, findings) {
  const valueOf = (column) => clean(cells[columns[column]]);
  const name = valueOf('name');
  const aliases = String(cells[columns.aliases] ?? '');
  const row = {
    id,
    code: valueOf('code'),
    building: valueOf('building'),
    nameAr: valueOf('nameAr') || (ARABIC_LETTER.test(name) ? name : ''),
    nameEn: valueOf('nameEn') || (ARABIC_LETTER.test(name) ? '' : name),
    aliases: aliases
      .split(aliases.includes('|') ? '|' : ALIAS_SEPARATOR)
      .map(clean)
      .filter(Boolean),
    category: categoryCalled(valueOf('category')),
  };
  const subject = { id, name: row.nameAr || row.nameEn };
  if (cells[columns.code] instanceof Date) {
    findings.push(
      error(
        subject,
        'Excel turned its code into a date',
        'Format the column as Text and retype it.',
      ),
    );
  }
  if (/^[? ]*\?\?[? ]*/.test(row.nameAr)) {
    findings.push(
      error(
        subject,
        'Its Arabic letters were saved as question marks',
        'Save the original list again as .xlsx or "CSV UTF-8".',
      ),
    );
  }
  if (valueOf('category') && !row.category) {
    findings.push(
      warning(
        subject,
        `"${valueOf('category')}" is no category, so the map's is kept`,
        'Use lecture hall, lab, office or facility (قاعة محاضرات، معمل، مكتب، مرفق).',
      ),
    );
  }
  return row;
}

/** The rooms listed under `header`, each with an id that names its source and row number. */
export function rowsUnder(header, table, source) {
  const findings = [];
  if (!header) {
    if (!table.every(isBlank)) {
      findings.push(warning({ id: source }, 'Not read: it has no header', HEADER_ADVICE));
    }
    return { rows: null, findings };
  }

  const titles = table[header.index].map(clean);
  const used = new Set(Object.values(header.columns));
  const unread = titles.filter((title, index) => title && !used.has(index));
  if (unread.length > 0) {
    const message = `Columns not read: ${unread.join(', ')}`;
    findings.push(warning({ id: source }, message, HEADER_ADVICE));
  }

  const rows = [];
  for (const [index, cells] of table.entries()) {
    const repeatsHeader = clean(cells[header.columns.code]) === titles[header.columns.code];
    if (index <= header.index || repeatsHeader || isBlank(cells)) continue;
    const id = `${source}, row ${index + 1}`;
    if (!isBlank(cells.slice(titles.length))) {
      findings.push(
        error(
          { id },
          'It has more cells than the header',
          'Put quotation marks around a name that holds the separator.',
        ),
      );
    } else {
      rows.push(readRow(cells, header.columns, id, findings));
    }
  }
  return { rows, findings };
}

export const HEADER_ADVICE =
  'The columns are titled code, building, name_ar, name_en, aliases and category.';
