// A sheet may hold several tables: one under another, or side by side to fill a printed page.
import { clean, isBlank } from './cells.js';
import { findHeader, HEADER_WITHIN_ROWS, isHeader, isHeaderLine } from './header.js';
import { headingIn } from './headings.js';

const textOf = ({ cells }) => Array.from(cells, clean).join('\t').trimEnd();

const firstTitled = (titles) => titles.findIndex(({ title }) => title);

/** A table ends at another header, which takes the heading just above it along. */
function* oneUnderAnother(lines) {
  for (let from = 0; from < lines.length;) {
    const top = lines.slice(from, from + HEADER_WITHIN_ROWS + 1);
    const header = findHeader(top);
    if (!header) return;
    const { titles, start, bodyStart } = header;
    const repeats = new Set(top.slice(start, bodyStart).map(textOf));
    const isOwn = (line) => !repeats.has(textOf(line));
    const first = from + bodyStart;
    let end = first;
    while (end < lines.length && !(isOwn(lines[end]) && isHeaderLine(lines[end]))) end += 1;
    const isFollowed = end > first && end < lines.length;
    if (isFollowed && headingIn(lines[end - 1], firstTitled(titles))) end -= 1;
    yield { titles, above: top.slice(0, start), body: lines.slice(first, end).filter(isOwn) };
    from = end;
  }
}

/** Where the first title comes again, so does a table. A lone heading stands over them all. */
function sideBySide(table) {
  const { titles, above, body } = table;
  const first = firstTitled(titles);
  const starts = titles.flatMap(({ title }, i) => (title === titles[first].title ? [i] : []));
  const spans = starts.map((start, i) => [start, starts[i + 1]]);
  if (spans.length === 1 || !spans.every((span) => isHeader(titles.slice(...span)))) return [table];
  return spans.map(([start, end]) => {
    const within = (line) => {
      const heading = headingIn(line, first);
      const merged = new Set([...(line.merged ?? [])].map((column) => column - start));
      return { ...line, merged, cells: heading ? [heading] : line.cells.slice(start, end) };
    };
    const cut = (lines) => lines.map(within).filter(({ cells }) => !isBlank(cells));
    return { titles: titles.slice(start, end), above: cut(above), body: cut(body) };
  });
}

/** @returns {{ titles: object[], above: object[], body: object[], firstColumn: number }[]} */
export const tablesIn = (lines) =>
  [...oneUnderAnother(lines)]
    .flatMap(sideBySide)
    .map((table) => ({ ...table, firstColumn: firstTitled(table.titles) }));
