import { isolate } from '../bidi.js';
import { floorName, nameOf } from '../names.js';

/** A room as a walker finds it on the door: its name, and its code unless the name holds that. */
export function nameWithCode(label, language) {
  const name = nameOf(label, language);
  const { code } = label;
  if (!code || name.includes(code)) return isolate(name, language);
  return `${isolate(name, language)} (${isolate(code, language)})`;
}

/** A floor by the name on its building's signs, which a step keeps as `floorRef`. */
export const signedFloorName = (level, floorRef, language) =>
  floorName(level, language, floorRef === undefined ? null : { floorRefs: { [level]: floorRef } });
