import { atText } from '../describe.js';
import { warning } from '../findings.js';
import { namesOf } from './tags/placeKinds.js';

// What the importer had to guess or leave out: what it says, and what the maintainer can do.
const NOTES = {
  doorless: [
    'It has no door, so routes end in the corridor beside it',
    'Add a door node on its wall, with the same level.',
  ],
  guessedOpening: [
    'It has no door on this floor, so the way into it is a guess',
    'Add a door node on its wall, with level or repeat_on.',
  ],
  strayDoor: [
    'This door is on no wall of its floor, and is left out',
    'Move it onto a wall, or correct its level.',
  ],
  blindEntrance: [
    'This entrance opens onto no corridor or room',
    'Draw the corridor up to it, or correct its level.',
  ],
  pathlessEntrance: ['No path leads to this entrance', 'Draw a footway that ends on it.'],
  noPaths: [
    'The map has no paths outdoors, so routes cross the open ground between buildings, taken as step-free',
    'Draw the footways, steps and gates.',
  ],
  corridorGap: [
    'Two corridors stop just short of each other here, so routes cross only if there is no other way',
    'Make them touch, or draw the door or wall between them.',
  ],
  oneWayPoint: [
    'A point has no direction, so this one is passed both ways',
    'Put oneway=yes on the path through it, or tag it entrance=entrance or entrance=exit.',
  ],
  privateWay: [
    'This private door is the only way to some places, so routes use it',
    'Draw a public way, or leave it if that is right.',
  ],
  looseFlight: [
    'An end of these steps or this ramp meets no corridor',
    'End the line in a corridor on each of its levels, drawn in the direction of incline.',
  ],
  noLevel: ['It has no level, so it is put on the ground floor', 'Give it a level.'],
  noOutline: [
    'These rooms lie in no building, so an outline was made up for them',
    'Draw the outline, with building and a name.',
  ],
  unclosed: ['Its outline is not closed, so it is left out', 'Join its last node to its first.'],
  straySign: [
    'This QR anchor is near no path on its floor, and is left out',
    'Move it into a corridor or beside a path, and check its level.',
  ],
  strayPlace: [
    'This place is near no corridor or path, and is left out',
    'Move it beside one or draw one to it, and check its level.',
  ],
};

const ROLE_NAMES = {
  hall: 'corridor',
  way: 'path',
  spot: 'point',
  ground: 'area',
  sign: 'anchor',
  unclosed: 'outline',
};

/** What the maintainer would look for in the editor. */
function labelOf({ qr, ref, entrance }, role) {
  if (qr && qr !== 'yes') return qr;
  return ref ?? (entrance ? 'entrance' : (ROLE_NAMES[role] ?? role));
}

/** Collects warnings about features of the map. */
export function createNotes(plane) {
  const entries = [];
  return {
    add: (kind, feature, level) => entries.push({ kind, feature, level }),

    /** The warnings. One about a place, passed as the feature, carries its `placeId`. */
    list: () =>
      entries.map(({ kind, feature: { id, tags, at, role }, level }) => {
        const { nameAr, nameEn } = namesOf(tags);
        const where = `${level === undefined ? '' : `level ${level}, `}${atText(plane.toLngLat(...at))}`;
        const subject = {
          id: id ?? labelOf(tags, role),
          placeId: id,
          name: nameAr ?? nameEn,
          where,
        };
        return warning(subject, ...NOTES[kind]);
      }),
  };
}
