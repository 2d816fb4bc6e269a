// What a title, a heading row or the name of a sheet or file says of the rooms under it.
import { clean } from './cells.js';
import { isFloorHeading } from './floorWords.js';

const SEPARATOR = /\s[-–—/]\s|[:،,()]/;
// "بيان بقاعات مبنى الكهرباء بالدور الثاني" is cut before its building and before its floor.
const BEFORE_PLACE_WORD =
  /(?<!\p{L})ب?(?=(?:(?:ال)?(?:مبن[ىي]|دور|طابق)|building|bldg|block|floor|level)[\s.]+\S)/iu;
// The letter or ordinal that numbers a heading is no building or floor.
const NUMBERING = /^(\P{L}*\p{L}{0,2}\P{L}*|\p{L}+(اً|ًا|يا|لا|ثا|عا|سا))$/u;
// دور is also a round of exams.
const EXAM_ROUND = /(امتحان|اختبار)\S* (ال)?دور/;
const TOTAL = /^(grand |sub-?)?totals?\b|^(ال)?([اإ]جمال[يى]|مجموع)(?!\p{L})/iu;

/** The parts of a heading that may each name a building or a floor. */
export function phrasesIn(text) {
  const clauses = text.split(SEPARATOR).filter((clause) => !EXAM_ROUND.test(clause));
  const parts = [...clauses, ...clauses.flatMap((clause) => clause.split(BEFORE_PLACE_WORD))];
  return [text, ...parts.map(clean).filter((part) => !NUMBERING.test(part))];
}

const floorIn = (text) => phrasesIn(text).find(isFloorHeading);

const filledIn = ({ cells, merged }) =>
  cells.flatMap((cell, index) =>
    clean(cell) && !merged?.has(index) ? [{ text: clean(cell), index }] : [],
  );

/** The text of a line that only heads the rows below it, as a building's or a floor's name does. */
export function headingIn(line, firstColumn) {
  const [{ text, index } = {}, another] = filledIn(line);
  const isWords = /\p{L}{4}|(^| )\p{L}{3} /u.test(text ?? '');
  return !another && index <= firstColumn && isWords && !line.merged?.size ? text : undefined;
}

const textOf = (line) =>
  filledIn(line)
    .map(({ text }) => text)
    .join(': ');

/**
 * The lines of rooms, each with its `headings`: the `floor`, and the `labels` that may name its
 * building, nearest first.
 * @param {object[]} above the lines above the header
 * @param {string[]} names of the sheet and the file
 */
export function underHeadings(lines, above, names, firstColumn) {
  const labels = [...above.map(textOf).reverse(), ...names];
  const headed = (nearest) => ({ labels: nearest, floor: nearest.map(floorIn).find(Boolean) });
  let headings = headed(labels);
  return lines.flatMap((line) => {
    const heading = headingIn(line, firstColumn);
    if (heading) {
      // One that is no floor starts a new part, which the headings before it do not cover.
      headings = isFloorHeading(heading)
        ? { ...headings, floor: heading }
        : headed([heading, ...names]);
    }
    return heading || TOTAL.test(filledIn(line)[0]?.text ?? '') ? [] : [{ ...line, headings }];
  });
}
