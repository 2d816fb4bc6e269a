import { kindCalled, wordKey } from '../roomList/vocabulary.js';

const MOST_KEPT = 6;
const PLAIN_ROOM = /^(غرفة|room)$/i;

/** Whether a name says no more than the room's kind and code, as a generated label does. */
function isPlainLabel(name, code = '') {
  const kind = name
    .replace(/ \(.*\)$/, '')
    .replace(code, '')
    .trim();
  return PLAIN_ROOM.test(kind) || (kind !== name && Boolean(kindCalled(kind)));
}

const namesOf = ({ name, nameEn }) => [name, nameEn].filter(Boolean);

/** The names that a place has had before its present ones, the latest first. */
export function formerNamesOf(entry, old) {
  const present = namesOf(entry).map(wordKey);
  const last = namesOf(old).filter((name) => !isPlainLabel(name, old.code));
  const names = [...new Set([...last, ...(old.formerly ?? [])])]
    .filter((name) => !present.includes(wordKey(name)))
    .slice(0, MOST_KEPT);
  return names.length > 0 ? names : undefined;
}

/**
 * Returns a function that adds former names to a place's aliases. A name that has moved on to
 * another of `places` is left out, since whoever types it wants that one.
 */
export function formerNamesAdder(places) {
  let inUse;
  return (place, formerly) => {
    if (!formerly) return place;
    inUse ??= new Set(places.flatMap(({ nameAr, nameEn }) => [nameAr, nameEn ?? '']).map(wordKey));
    const free = formerly.filter((name) => !inUse.has(wordKey(name)));
    return { ...place, aliases: [...new Set([...place.aliases, ...free])] };
  };
}
