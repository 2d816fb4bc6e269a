import { isolate } from '../bidi.js';
import { floorName, nameOf } from '../names.js';

const isolated = { ar: new Map(), en: new Map() };

/** `isolate`, remembered: the same few names come up in every route, and patterns are slow with no JIT. */
export function inSentence(name, language) {
  let text = isolated[language].get(name);
  if (text === undefined) isolated[language].set(name, (text = isolate(name, language)));
  return text;
}

/** A room as a walker finds it on the door: its name, and its code unless the name holds that. */
export function nameWithCode(label, language) {
  const name = nameOf(label, language);
  const { code } = label;
  if (!code || name.includes(code)) return inSentence(name, language);
  return `${inSentence(name, language)} (${inSentence(code, language)})`;
}

/** A floor by the name on its building's signs, which a step keeps as `floorRef`. */
export const signedFloorName = (level, floorRef, language) =>
  floorName(level, language, floorRef === undefined ? null : { floorRefs: { [level]: floorRef } });
