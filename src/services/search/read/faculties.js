import { isGlue } from '../glossary/phrases.js';

// كلية الحقوق is a faculty, and so not the Legal Affairs office. مجلس الكلية and "faculty library" are
// this faculty's own.

const FACULTY_OF = /^(?:كليه|faculte|k[ou]l+[ie]*y+[ae]t)$/;
const IN_ENGLISH = /^(?:faculty|college)$/;

const saysSomething = ({ alone }) => alone.meaning.grammar === undefined;

/** Whether some words ask for a faculty by its field, and for nothing else before that. */
export function namesAFaculty(words) {
  const first = words.findIndex(saysSomething);
  if (first < 0) return false;
  const at = words.findIndex(({ text }) => FACULTY_OF.test(text) || IN_ENGLISH.test(text));
  if (at < 0) return false;
  if (at > first)
    return (
      at === words.length - 1 && IN_ENGLISH.test(words[at].text) && saysSomething(words[at - 1])
    );
  const field = words.slice(at + 1).find((word) => !isGlue(word));
  const isOf = FACULTY_OF.test(words[at].text) || words[at + 1]?.text === 'of';
  return isOf && field !== undefined && saysSomething(field);
}
