import { error, isError, warning } from '../findings.js';
import { withFloorsFromAbove, withGroups } from './groups.js';
import { settleColumns } from './header.js';
import { underHeadings } from './headings.js';
import { faultsIn, readRow, valuesOf } from './row.js';
import { tablesIn } from './tablesIn.js';

export const NO_HEADER = 'no row holds the titles of the columns';
export const HEADER_ADVICE =
  'The columns are titled code, building, floor, name_ar, name_en, aliases and category.';

const SAYS_SOMETHING = /[\p{L}\p{N}]/u;

function columnFindings(source, titles, { columns, doubtful }) {
  const used = Object.values(columns);
  const unread = titles.filter(({ title }, index) => title && !used.includes(index));
  const names = unread.map(({ title }) => title).join(', ');
  // Without a code, a row is still a place if it says which building it is in.
  const report = 'building' in columns ? warning : error;
  return [
    doubtful &&
      report(
        { id: source },
        `The column "${doubtful}" only counts the rows, so it is not taken for the rooms' codes`,
        'Title the column that holds the door numbers "code", even if it is this one.',
      ),
    names && warning({ id: source }, `Columns not read: ${names}`, HEADER_ADVICE),
  ].filter(Boolean);
}

function readBody(body, titles, { source, name }) {
  const settled = settleColumns(titles, body);
  const { columns } = settled;
  // In text, a cell past the last title means that a separator has cut a name in two.
  const layout = { columns, width: name === undefined ? titles.length : Infinity };
  const rows = [];
  const findings = columnFindings(source, titles, settled);
  let values = {};
  for (const { number, cells, merged, headings } of body) {
    values = valuesOf(cells, columns, values);
    const row = {
      id: `${source}, row ${number}`,
      ...readRow(values),
      headings,
      isContinued: merged?.has(columns.code),
    };
    const faults = faultsIn(row, values, cells, layout);
    findings.push(...faults);
    if (!faults.some(isError) && SAYS_SOMETHING.test(row.code + row.nameAr + row.nameEn))
      rows.push(row);
  }
  return { rows: withFloorsFromAbove(withGroups(rows)), findings };
}

/**
 * The rooms that a table lists, each with an id that names its source and row number, and with the
 * `headings` that it stands under. `rows` is null where the table has no header.
 * @param {object} table
 * @param {{ number: number, cells: string[], merged?: Set<number> }[]} table.lines those not blank
 * @param {string} [table.name] a sheet's name; a table without one is separated text
 * @param {string} table.fileName without its extension
 */
export function readTable(table) {
  const { source, name, fileName, lines } = table;
  // A file called 2 is more often a second copy than a building's.
  const names = [name, /\p{L}/u.test(fileName) && fileName.replace(/_/g, ' ')].filter(Boolean);
  const read = tablesIn(lines).map(({ titles, above, body, firstColumn }) =>
    readBody(underHeadings(body, above, names, firstColumn), titles, table),
  );
  if (read.length === 0) {
    const notRead = warning({ id: source }, `Not read: ${NO_HEADER}`, HEADER_ADVICE);
    return { rows: null, findings: lines.length > 0 ? [notRead] : [] };
  }
  return {
    rows: read.flatMap(({ rows }) => rows),
    findings: read.flatMap(({ findings }) => findings),
  };
}
