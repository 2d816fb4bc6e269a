import { atText } from '../../describe.js';
import { warning } from '../../findings.js';
import { createBuildingFinder } from '../layout/buildings.js';
import { roundPosition } from '../read/features.js';
import { floorOf } from '../tags/levels.js';
import { namesOf } from '../tags/placeKinds.js';
import { CAUSES } from './causes.js';

const ON_WALL_M = 1;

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

function toFinding({ cause, feature, level, label, ...fields }, plane, buildingAt) {
  const { id, tags, at, role, sourceId, building = buildingAt(at, ON_WALL_M) } = feature;
  const { message, advice, isGuess } = CAUSES[cause];
  const { nameAr, nameEn } = namesOf(tags);
  const position = roundPosition(plane.toLngLat(...at));
  const subject = {
    id: label ?? id ?? labelOf(tags, role),
    name: nameAr ?? nameEn,
    where: `${level === undefined ? '' : `level ${level}, `}${atText(position)}`,
    position,
    buildingId: building?.id,
    level: level === undefined ? undefined : floorOf(level),
    sourceId,
    ...fields,
  };
  return { ...warning(subject, message, advice), cause, isGuess };
}

/** Collects what the stages have to say about features of the map. */
export function createNotes() {
  const entries = [];
  return {
    /** @param {{ level?: number, label?: string, placeId?: string, cutsOff?: string[] }} [details] */
    add: (cause, feature, details) => entries.push({ cause, feature, ...details }),

    toFindings(plane, buildings) {
      const buildingAt = createBuildingFinder(buildings);
      return entries.map((entry) => toFinding(entry, plane, buildingAt));
    },
  };
}
