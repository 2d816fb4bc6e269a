import { remember } from '../../utils/remember.js';
import { isolate } from '../bidi.js';
import { floorName } from '../names.js';

// The same few names come up in every route, and patterns are slow with no JIT.
const isolated = {
  ar: remember(Infinity, (name) => isolate(name, 'ar')),
  en: remember(Infinity, (name) => isolate(name, 'en')),
};

/** A name or code as it stands in a sentence of `language`. */
export const inSentence = (name, language) => isolated[language](name);

/** A room as a walker finds it on the door: its name, and its code unless the name holds that. */
export function nameWithCode(name, code, language) {
  if (!code || name.includes(code)) return inSentence(name, language);
  return `${inSentence(name, language)} (${inSentence(code, language)})`;
}

/** A floor by the name on its building's signs, which a step keeps as `floorRef`. */
export const signedFloorName = (level, floorRef, language) =>
  floorName(level, language, floorRef == null ? null : { floorRefs: { [level]: floorRef } });
