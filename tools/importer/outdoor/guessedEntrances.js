// Where a route ends for a building with no entrance, or a street-front room with no door.
import { minBy } from 'es-toolkit/array/minBy';
import { between, distance, segmentsOfRings } from '../geometry/vectors.js';
import { createBuildingFinder, isKnownByName } from '../layout/buildings.js';
import { isEmergencyExit, isOutOfUse, passageOf } from '../tags/passage.js';
import { PATH_REACH_M } from './doorsteps.js';
import { addBareEntrance, inFrontOf, ON_OUTLINE_M, outwardOf } from './entrances.js';

const WALL_STEP_M = 6;
const FURTHEST_PATH_M = 300;
// Of the spots that are about as near to a path, the one nearest the building's middle wins.
const PULL_TO_MIDDLE = 0.1;

const letsNobodyIn = (tags) =>
  isEmergencyExit(tags) ||
  ['exit', 'no'].includes(tags.entrance) ||
  passageOf(tags).access === 'closed';

const frontsOf = ({ polygon }) =>
  segmentsOfRings([polygon[0]]).flatMap((wall) => {
    const count = Math.ceil(distance(...wall) / WALL_STEP_M) | 1;
    const outward = outwardOf(wall);
    return Array.from({ length: count }, (_, i) => ({
      at: between(...wall, (i + 0.5) / count),
      outward,
    }));
  });

/** The front that is nearest to a path: one in sight of it, if there is any. */
function bestFront(fronts, middle, paths, isInOpen) {
  const nearestBy = (spotFor, candidates) => {
    const served = candidates
      .map((front) => ({ front, spot: spotFor(inFrontOf(front)) }))
      .filter(({ spot }) => spot);
    return minBy(
      served,
      ({ front, spot }) =>
        spot.distance +
        (paths.isOnMain(spot.edge.from) ? 0 : FURTHEST_PATH_M) +
        PULL_TO_MIDDLE * distance(front.at, middle),
    )?.front;
  };
  const open = fronts.filter((front) => isInOpen(inFrontOf(front)));
  return (
    nearestBy((at) => paths.spotNear(at, PATH_REACH_M), fronts[0]?.room ? fronts : open) ??
    nearestBy((at) => paths.tracks.nearest(at, FURTHEST_PATH_M), open) ??
    minBy(open, ({ at }) => distance(at, middle))
  );
}

/**
 * @param {object} needs `doorless` rooms that no corridor with an entrance serves, and the
 *   buildings that are `entered` already, and the map's `features`
 * @returns {import('./entrances.js').Entrance[]}
 */
export function guessEntrances(graph, buildings, { doorless, entered, features }, paths, notes) {
  const buildingAt = createBuildingFinder(buildings.enclosed);
  const guess = (fronts, middle, building) => {
    const front = bestFront(fronts, middle, paths, (at) => !buildingAt(at));
    if (!front) return [];
    const feature = { role: 'door', at: front.at, tags: {} };
    return [{ ...addBareEntrance(graph, { ...front, building, feature }), isGuessed: true }];
  };
  const ofRooms = doorless.flatMap(({ fronts, floors: [{ feature }] }) =>
    guess(fronts, feature.at, feature.building),
  );
  const served = new Set([...entered, ...ofRooms.map(({ building }) => building)]);
  const barred = new Set(
    features
      .filter(({ role, tags }) => role === 'door' && letsNobodyIn(tags))
      .map(({ at }) => buildingAt(at, ON_OUTLINE_M)?.polygon),
  );
  const ofBuildings = buildings.own
    .filter((building) => !served.has(building) && isKnownByName(building.tags))
    .flatMap((building) => guess(frontsOf(building), building.at, building))
    .map((entrance) => ({ ...entrance, isDoubtful: barred.has(entrance.building.polygon) }));
  for (const { building, at } of ofBuildings.filter((each) => !isOutOfUse(each.building.tags)))
    notes.add('guessedEntrance', { ...building, at, building });
  return [...ofRooms, ...ofBuildings];
}
