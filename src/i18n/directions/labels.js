import { isolate } from '../bidi.js';
import { nameOf } from '../names.js';

/** A room as a walker finds it on the door: its name, and its code unless the name holds that. */
export function nameWithCode(label, language) {
  const name = nameOf(label, language);
  const { code } = label;
  if (!code || name.includes(code)) return isolate(name, language);
  return `${isolate(name, language)} (${isolate(code, language)})`;
}

/** The nearest of the eight compass points: 0 for north, 1 for north-east and so on. */
export const compassPoint = (deg) => Math.round(deg / 45) % 8;
