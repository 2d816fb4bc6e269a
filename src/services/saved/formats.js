import { LANGUAGES } from '../../i18n/names.js';
import { MAX_FAVOURITES, MAX_RECENTS } from './lists.js';

/**
 * @typedef {object} Format How one record is stored.
 * @property {string} key
 * @property {*} empty
 * @property {(data: *) => { value: *, isWhole: boolean }} salvage Keeps what is sound in the data.
 */

const VERSION = 1;

const hasText = (entry, fields) => fields.every((field) => typeof entry?.[field] === 'string');

function salvageList(data, isSound, limit) {
  if (!Array.isArray(data)) return { value: [], isWhole: false };
  const seen = new Set();
  const isFirstForPlace = ({ placeId }) => !seen.has(placeId) && seen.add(placeId);
  const value = data.filter(isSound).filter(isFirstForPlace).slice(0, limit);
  return { value, isWhole: value.length === data.length };
}

/** @type {Format} */
export const FAVOURITES = {
  key: 'campusWayfinding.favourites',
  empty: [],
  salvage(data) {
    const isSound = (entry) =>
      hasText(entry, ['id', 'placeId', 'createdAt']) && Number.isInteger(entry.order);
    const { value, isWhole } = salvageList(data, isSound, MAX_FAVOURITES);
    const inOrder = value.sort((a, b) => a.order - b.order);
    return { value: inOrder.map((favourite, order) => ({ ...favourite, order })), isWhole };
  },
};

/** @type {Format} */
export const RECENTS = {
  key: 'campusWayfinding.recents',
  empty: [],
  salvage: (data) =>
    salvageList(data, (entry) => hasText(entry, ['placeId', 'lastUsedAt']), MAX_RECENTS),
};

const SETTING_VALUES = new Map([
  ['language', LANGUAGES],
  ['stepFreeDefault', [true, false]],
  ['onboarded', [true, false]],
]);

/** @type {Format} Holds only the settings that have been set. */
export const SETTINGS = {
  key: 'campusWayfinding.settings',
  empty: {},
  salvage(data) {
    const entries = Object.entries(data ?? {});
    const sound = entries.filter(([name, value]) => SETTING_VALUES.get(name)?.includes(value));
    return { value: Object.fromEntries(sound), isWhole: sound.length === entries.length };
  },
};

export const encode = (value) => JSON.stringify({ version: VERSION, data: value });

/**
 * Reads a stored record. `isWhole` is false where some of the text could not be used, or may mean
 * more than this version knows, as after going back from a later release.
 */
export function decode(format, text) {
  let record;
  try {
    record = JSON.parse(text);
  } catch {
    return { value: format.empty, isWhole: false };
  }
  const { value, isWhole } = format.salvage(record?.data);
  return { value, isWhole: isWhole && record?.version === VERSION };
}
