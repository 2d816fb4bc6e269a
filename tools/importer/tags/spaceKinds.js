// Which rooms and areas are stairs, lifts or corridors, by their tags or else by their names alone.
import { isSet } from './values.js';

const TAG_VALUES = {
  lift: ['elevator', 'lift'],
  stairwell: ['stairs', 'stair', 'steps', 'staircase', 'stairwell', 'stairway', 'escalator'],
  corridor: ['corridor', 'entrance', 'lobby', 'foyer', 'hallway'],
};
const SHAFT_KEYS = ['room', 'indoor', 'amenity', 'building:part', 'buildingpart:verticalpassage'];

const NAME_WORDS = {
  lift: 'elevators?|lifts?|ascenseur|aufzug|(ال)?(مصعد|مصاعد|[أا]سانسير)',
  stairwell:
    'stairs?|stair ?(case|well|way)|escaliers?|treppe|treppenhaus|(بيت )?(ال)?(سلم|سلالم|درج)',
  corridor: 'corridor|hallway|couloir|flur|(ال)?(ممر|طرقة)',
};
const QUALIFIER = `(main|central|side|rear|back|front|public|passenger|(north|south)?[ -]?(east|west)(ern)?|(north|south)(ern)?|principal|(ال)?(رئيسي|جانبي|خلفي|[أا]مامي|شمالي|جنوبي|شرقي|غربي|[أا]وسط)ة?|رقم|no\\.?|\\p{L}?[-.]?\\p{N}[-.\\p{N}]*\\p{L}?|\\p{L})`;
// "Main stairs" and "مصعد 2" say nothing more than what they are; "Lift machine room" does.
const NAME_PATTERNS = Object.entries(NAME_WORDS).map(([kind, word]) => ({
  kind,
  mentions: new RegExp(word, 'i'),
  isAll: new RegExp(`^(${QUALIFIER} ){0,2}(${word})([ #(-]+${QUALIFIER}\\)?){0,3}$`, 'iu'),
}));

/** `lift`, `stairwell` or `corridor`, where a name says no more than that. */
export function kindNamed(tags) {
  const names = [tags.name, tags['name:ar'], tags['name:en']].filter(Boolean);
  const isSaid = ({ mentions, isAll }) =>
    names.some((name) => mentions.test(name) && isAll.test(name));
  return NAME_PATTERNS.find(isSaid)?.kind;
}

/** Whether no tag says what a room is used for. */
export const isPlainRoom = (tags) =>
  (tags.indoor === 'room' || tags.room === 'yes') &&
  (tags.room ?? 'yes') === 'yes' &&
  !['amenity', 'shop', 'office', 'category'].some((key) => tags[key]);

const isTaggedAs = (kind, tags) => SHAFT_KEYS.some((key) => TAG_VALUES[kind].includes(tags[key]));

/** `lift` or `stairwell`, where the tags say so. */
export function shaftKindTagged(tags) {
  // On a building or a shop, elevator=yes says only that it has one.
  const isLiftRoom = isSet(tags.elevator ?? tags.lift) && isPlainRoom(tags);
  if (TAG_VALUES.lift.includes(tags.highway) || isTaggedAs('lift', tags) || isLiftRoom)
    return 'lift';
  return isSet(tags.stairs) || isTaggedAs('stairwell', tags) ? 'stairwell' : undefined;
}

/** A corridor that is drawn as a room, with walls and doors. */
export const isPassageRoom = (tags) =>
  TAG_VALUES.corridor.includes(tags.room) || (isPlainRoom(tags) && kindNamed(tags) === 'corridor');
