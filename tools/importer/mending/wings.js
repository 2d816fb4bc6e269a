import { groupBy } from '../../collections.js';
import { areaOf, contains, middleOf, polygonsOf, withGapsClosed } from '../geometry/polygons.js';
import { buildingCodeOf, isKnownByName } from '../layout/buildings.js';
import { isStricter } from '../tags/passage.js';
import { namesOf } from '../tags/placeKinds.js';

const DRAWING_SLIP_M = 0.1;

const areAlike = (parts) =>
  parts.every(
    ({ tags }) =>
      tags.building === parts[0].tags.building &&
      !isStricter(tags, parts[0].tags) &&
      !isStricter(parts[0].tags, tags),
  );

/** Outlines that touch, and have the same code and names, are the wings of one building. */
export function withWingsJoined(features) {
  const known = features.filter(({ role, tags }) => role === 'building' && isKnownByName(tags));
  const namesakes = groupBy(known, ({ tags }) =>
    JSON.stringify([buildingCodeOf(tags), namesOf(tags)]),
  );
  const replacements = new Map();
  for (const alike of [...namesakes.values()].filter(({ length }) => length > 1)) {
    for (const polygon of withGapsClosed(polygonsOf(alike), DRAWING_SLIP_M)) {
      const wings = alike.filter(({ at }) => contains(polygon, at));
      if (wings.length < 2 || !areAlike(wings)) continue;
      const whole = { ...wings[0], polygon, areaM2: areaOf(polygon), at: middleOf(polygon) };
      wings.forEach((wing, i) => replacements.set(wing, i ? [] : whole));
    }
  }
  return features.flatMap((feature) => replacements.get(feature) ?? feature);
}
