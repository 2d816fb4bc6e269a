import { error, isError, warning } from '../findings.js';
import { clean } from './cells.js';
import { isFloorHeading } from './floorWords.js';
import { withGroups } from './groups.js';
import { findHeader, isHeaderLine, settleColumns } from './header.js';
import { faultsIn, readRow, valuesOf } from './row.js';

export const NO_HEADER = 'no row holds the titles of the columns';
export const HEADER_ADVICE =
  'The columns are titled code, building, floor, name_ar, name_en, aliases and category.';

const SAYS_SOMETHING = /[\p{L}\p{N}]/u;
const TOTAL = /^(grand |sub-?)?totals?\b|^(ال)?([اإ]جمال[يى]|مجموع)(?!\p{L})/iu;

const filledIn = ({ cells, merged }) =>
  cells.flatMap((cell, index) =>
    clean(cell) && !merged?.has(index) ? [{ text: clean(cell), index }] : [],
  );

/** The text of a line that only heads the rows below it, as a building's or a floor's name does. */
function headingIn(line, firstColumn) {
  const [{ text, index } = {}, another] = filledIn(line);
  const isWords = /\p{L}{4}|(^| )\p{L}{3} /u.test(text ?? '');
  return !another && index <= firstColumn && isWords && !line.merged?.size ? text : undefined;
}

/** A heading that is no floor starts a new part, which the last floor's heading does not cover. */
const withHeading = (headings, text) =>
  isFloorHeading(text) ? { ...headings, floor: text } : { part: text };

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

/** The lines of rooms, each with the `headings` that it stands under. */
function underHeadings(lines, first, firstColumn) {
  let headings = first;
  return lines.flatMap((line) => {
    const heading = headingIn(line, firstColumn);
    if (heading) headings = withHeading(headings, heading);
    const isTotal = TOTAL.test(filledIn(line)[0]?.text ?? '');
    return heading || isTotal ? [] : [{ ...line, headings }];
  });
}

/** The headings that a sheet's name and the titles above its header give. */
const headingsAbove = (lines, name) =>
  Object.assign(
    name && isFloorHeading(name) ? { floor: name } : {},
    ...lines
      .map((line) => headingIn(line, Infinity))
      .filter(Boolean)
      .map((text) => withHeading({}, text)),
  );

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
      headings: { ...headings, sheet: name },
      isContinued: merged?.has(columns.code),
    };
    const faults = faultsIn(row, values, cells, layout);
    findings.push(...faults);
    if (!faults.some(isError) && SAYS_SOMETHING.test(row.code + row.nameAr + row.nameEn))
      rows.push(row);
  }
  return { rows: withGroups(rows), findings };
}

/**
 * The rooms that a table lists, each with an id that names its source and row number, and with the
 * `headings` that it stands under. `rows` is null where the table has no header.
 * @param {object} table
 * @param {{ number: number, cells: string[], merged?: Set<number> }[]} table.lines those not blank
 * @param {string} [table.name] a sheet's name; a table without one is separated text
 */
export function readTable(table) {
  const { source, name, lines } = table;
  const header = findHeader(lines);
  if (!header) {
    const notRead = warning({ id: source }, `Not read: ${NO_HEADER}`, HEADER_ADVICE);
    return { rows: null, findings: lines.length > 0 ? [notRead] : [] };
  }
  const { titles, start, bodyStart } = header;
  const firstColumn = titles.findIndex(({ title }) => title);
  const textOf = ({ cells }) => Array.from(cells, clean).join('\t').trimEnd();
  const repeats = new Set(lines.slice(start, bodyStart).map(textOf));
  const below = lines.slice(bodyStart).filter((line) => !repeats.has(textOf(line)));

  // Another header starts another table, which takes the heading just above it along.
  const next = below.findIndex(isHeaderLine);
  const end =
    next < 0
      ? below.length
      : next - Number(next > 0 && Boolean(headingIn(below[next - 1], firstColumn)));
  const headings = headingsAbove(lines.slice(0, start), name);
  const own = readBody(underHeadings(below.slice(0, end), headings, firstColumn), titles, table);
  const rest = readTable({ ...table, lines: below.slice(end) });
  return {
    rows: [...own.rows, ...(rest.rows ?? [])],
    findings: [...own.findings, ...rest.findings],
  };
}
