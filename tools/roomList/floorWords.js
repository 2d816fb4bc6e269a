import { normalise } from '../../src/services/search/normalise.js';
import { NUMBER_WORDS } from '../../src/services/search/glossary/numbers.js';

const wordsIn = (text) =>
  (normalise(text).match(/\p{L}+|\d+/gu) ?? []).map((word) => word.replace(/^ال/, ''));

const FLOOR_WORDS = wordsIn('floor level storey story دور طابق مستوى étage niveau');
const FILLERS = [
  ...FLOOR_WORDS,
  ...wordsIn('f fl l lvl the no st nd rd th رقم علوي ط د er ère ème e'),
];
const GROUND = wordsIn('ground g gf gr أرضي أرض صفر zero rdc');
const BASEMENT = wordsIn(
  'basement b lg lower cellar underground تحت بدروم بدرون قبو سرداب سفلي تسوية',
);
// "الأول بعد الأرضي" is the first floor, said so that nobody counts from the ground floor.
const ABOVE_GROUND = /(بعد|فوق) (ال)?ارضي?$/;
const TEEN = 'عشر';

const NUMBER_BY_WORD = new Map(
  Object.entries(NUMBER_WORDS).flatMap(([number, words]) =>
    wordsIn(words).map((word) => [word, Number(number)]),
  ),
);

const WHOLE_NUMBER = /^\d{1,2}$/;
// In right-to-left text a minus is often typed after its number. Accounts put it in brackets.
const NEGATIVE = /(^|\s)[-−–]\d|\d[-−–]$|^\(\d+\)$/;

function numberIn([word, ...rest]) {
  const number = WHOLE_NUMBER.test(word) ? Number(word) : NUMBER_BY_WORD.get(word);
  if (rest.length === 0) return number;
  return rest.join() === TEEN && number < 10 ? number + 10 : undefined;
}

/** The floor that a cell names, in digits or in Arabic or English words; undefined if it names none. */
export function readFloor(text) {
  const plain = normalise(text)
    .replace(/(?<=\d)[.,٫]0+$/, '')
    .replace(ABOVE_GROUND, '');
  const words = wordsIn(plain).filter((word) => !FILLERS.includes(word));
  const counted = words.filter((word) => !GROUND.includes(word) && !BASEMENT.includes(word));
  const number = numberIn(counted);
  if (words.some((word) => BASEMENT.includes(word))) return counted.length ? number && -number : -1;
  if (counted.length < words.length) return counted.length === 0 || number === 0 ? 0 : undefined;
  return number && NEGATIVE.test(plain) ? -number : number;
}

/** Whether a heading or a sheet's name is a floor. "B" or "2" alone might be a building. */
export const isFloorHeading = (text) =>
  readFloor(text) !== undefined && wordsIn(text).some((word) => /\p{L}{3}/u.test(word));

/** The level of the floor that a list calls `text`, going first by the building's own signs. */
export function levelCalled(text, building) {
  const number = readFloor(text);
  const name = wordsIn(text)
    .filter((word) => !FLOOR_WORDS.includes(word))
    .join();
  const signed = Object.entries(building?.floorRefs ?? {}).find(([, ref]) =>
    number === undefined ? wordsIn(ref).join() === name : readFloor(ref) === number,
  );
  return signed ? Number(signed[0]) : number;
}
