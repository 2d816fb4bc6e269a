// PDFKit shapes Arabic but cannot order a line that mixes it with digits or Latin letters.
import createBidi from 'bidi-js';

const bidi = createBidi();

const DIRECTION_MARKS = /\p{Bidi_Control}/gu;
// PDFKit sets a string right to left if the first character that has a script is Arabic.
const SET_RIGHT_TO_LEFT = /^[\p{Script=Common}\p{Script=Inherited}]*\p{Script=Arabic}/u;

function forPdfKit(text, isRightToLeft) {
  const characters = [...text.replace(DIRECTION_MARKS, '')].map(
    (each) => (isRightToLeft && bidi.getMirroredCharacter(each)) || each,
  );
  const run = characters.join('');
  return SET_RIGHT_TO_LEFT.test(run) === isRightToLeft ? run : characters.reverse().join('');
}

/**
 * A line as the strings that PDFKit must set one after another, from the left.
 * @param {'ltr' | 'rtl'} direction the line's own
 */
export function visualRuns(line, direction) {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index];
    const last = runs.at(-1);
    if (last?.level === level && (index === last.end || index === last.start - 1)) {
      [last.start, last.end] = [Math.min(last.start, index), Math.max(last.end, index + 1)];
    } else {
      runs.push({ level, start: index, end: index + 1 });
    }
  }
  return runs
    .map(({ level, start, end }) => forPdfKit(line.slice(start, end), level % 2 === 1))
    .filter(Boolean);
}
