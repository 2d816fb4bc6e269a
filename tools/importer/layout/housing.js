import { groupBy } from '../../collections.js';
import { areaOf, grow, intersect, middleOf, thicken } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { pointsOf } from '../read/features.js';
import { standsOn } from '../tags/levels.js';
import { createBuildingFinder } from './buildings.js';

const OVERHANG_M = 3;
const LINE_CORRIDOR_M = 2;

const footprintsOf = (features) =>
  features.flatMap(({ polygon, line }) => (polygon ? [polygon] : thicken([line], LINE_CORRIDOR_M)));

/** Outlines around rooms and corridors. */
export const outlinesAround = (features) =>
  grow(grow(footprintsOf(features), OVERHANG_M), -OVERHANG_M + 0.05).map(([outer]) => [outer]);

/** The building that a feature lies in or reaches out of. */
export const buildingOver = (feature, buildingAt) =>
  buildingAt(feature.at) ??
  pointsOf(feature)
    .map((point) => buildingAt(point, OVERHANG_M))
    .find(Boolean);

const madeUpBuilding = (polygon) => ({
  role: 'building',
  tags: { building: 'yes' },
  polygon,
  areaM2: areaOf(polygon),
  at: middleOf(polygon),
});

const shareLevel = (a, b) => (a.levels.length ? a.levels : [0]).some((level) => standsOn(b, level));

/**
 * Finds the building of each room and corridor. Those in none are an annex of the building whose
 * floor they continue, or else get an outline that is made up.
 * @returns {{ buildingOf: Map, annexes: { building: object, features: object[] }[], madeUp: object[],
 *   madeUpAboveGround: object[] }} the last leaves out what lies only under the ground
 */
export function houseSpaces(spaces, buildingAt) {
  const buildingOf = new Map(spaces.map((space) => [space, buildingOver(space, buildingAt)]));
  const strays = spaces.filter((space) => !buildingOf.get(space));
  const housed = createIndex(
    strays.length ? spaces.filter((space) => buildingOf.get(space)) : [],
    pointsOf,
  );
  const outlineAt = createBuildingFinder(outlinesAround(strays).map(madeUpBuilding));
  const [annexes, madeUp] = [[], []];
  for (const [outline, members] of groupBy(strays, (stray) => buildingOver(stray, outlineAt))) {
    if (!outline) continue;
    const leadingIn = housed
      .around(outline.polygon[0], LINE_CORRIDOR_M)
      .filter((space) => members.some((member) => shareLevel(member, space)))
      .filter((space) => intersect(grow(footprintsOf([space]), 0.5), [outline.polygon]).length);
    const building = buildingOf.get(leadingIn[0]);
    if (building) annexes.push({ building, features: [...leadingIn, ...members] });
    else madeUp.push(outline);
    for (const member of members) buildingOf.set(member, building ?? outline);
  }
  const isAboveGround = (space) =>
    madeUp.includes(buildingOf.get(space)) && !(space.levels.at(-1) < 0);
  const hasBasement = strays.some(({ levels }) => levels.at(-1) < 0);
  const madeUpAboveGround = hasBasement
    ? outlinesAround(strays.filter(isAboveGround)).map(madeUpBuilding)
    : madeUp;
  return { buildingOf, annexes, madeUp, madeUpAboveGround };
}
