import { membersOf } from '../bitSet.js';
import { codeKey } from '../codes.js';
import { wordFor } from '../glossary/lexicon.js';
import { normalise } from '../normalise.js';

// A pasted message holds numbers that are no rooms. They are cut out, as its punctuation is.

const COURSE_CODE = /\b([A-Za-z]{2,4})-?\d{3,4}[A-Za-z]?\b|\b([A-Z]{2,4})[ \u00A0]\d{3,4}\b/g;
const BEFORE_A_ROOM = /^(?:room|rm|no|in|at|to)$/;

const HOUR = '\\d{1,2}(?:[:.]\\d\\d)?';
const TIME_OF_DAY = "(?:[ap]m\\b|o'clock|صباحا|مساء|ظهرا|الصبح|الظهر|العصر)";

// Days and hours that are said with a number word: الاثنين, الساعة عشرة.
const DAY = 'ال(?:ا?حد|ا[ثت]نين|تلات|اربع)';
export const BEGINS_A_TIME = `${DAY}|الساعه`;

// The words that a number follows when it is a time, a date or a class's group.
const [OCLOCK, AT, ON_DAY, GROUP] = [
  'ساعه|sa3a',
  '\\bat',
  'يوم',
  '\\bgroup|\\bsec|مجموعه|جروب|لجنه',
];

const NOT_A_PLACE = new RegExp(
  [
    'https?://\\S+',
    `(?:ال)?(?:${OCLOCK}) ?${HOUR}(?: ?- ?${HOUR})?(?: ?[صم](?![ء-ي]))?`,
    `\\b(?:${HOUR} ?- ?)?${HOUR} ?${TIME_OF_DAY}`,
    '\\b\\d{1,2}[:h]\\d\\d\\b(?::\\d\\d)?(?: ?[صم](?![ء-ي]))?',
    `(?:${AT}|(?:ال)?(?:${GROUP})) \\d{1,2}(?![\\d./-])`,
    '\\b\\d{1,4}[/-]\\d{1,2}[/-]\\d{4}\\b|\\b\\d{4}[/-]\\d\\d?[/-]\\d\\d?\\b',
    `${ON_DAY} \\d[\\d/-]*`,
    `(?:^| )(?:${DAY}|الساعه [ء-ي]+)(?![ء-ي])`,
  ].join('|'),
  'g',
);
const DAY_AND_MONTH = /\b\d\d?\/\d\d?\b/g;
const PUNCTUATION = /[,،;؛:|()[\]!?؟]| -+ |\. /;

// What a time, a date, a course code or punctuation may go on from.
const OPEN_END = new RegExp(`(?:^|[^a-zء-ي]|${[OCLOCK, AT, ON_DAY, GROUP].join('|')})$`);
const COURSE_LETTERS = /\b[A-Z]{2,4}$/;

/** Whether the word after a stretch can change how the stretch is cut into clauses. */
export const mayRunOn = ({ text, typed }) => OPEN_END.test(typed) || COURSE_LETTERS.test(text);

function withoutCourseCodes({ codes }, text) {
  return text.replace(COURSE_CODE, (code, joined, spaced) => {
    const letters = (joined ?? spaced).toLowerCase();
    const isRoom =
      BEFORE_A_ROOM.test(letters) ||
      wordFor(letters).alone.meaning.kind ||
      codes().equalTo(codeKey(code));
    return isRoom ? code : ',';
  });
}

/** 12/3 is a date, unless a room has it on its door. */
function isRoomCode({ codes, texts }, text) {
  return membersOf(codes().equalTo(codeKey(text))).some((item) => texts[item][0].includes('/'));
}

/** The normalised stretches of a query between its punctuation, times, days and course codes. */
export function clausesOf(catalogue, text) {
  return normalise(withoutCourseCodes(catalogue, text).replace(/[\n\t]/g, ', '))
    .replace(NOT_A_PLACE, ',')
    .replace(DAY_AND_MONTH, (text) => (isRoomCode(catalogue, text) ? text : ','))
    .split(PUNCTUATION);
}
