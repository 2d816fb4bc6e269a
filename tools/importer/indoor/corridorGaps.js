import { boxAround } from '../../../src/utils/geo.js';
import {
  areaOf,
  contains,
  distanceToPolygon,
  grow,
  intersect,
  nearestOnOutline,
  subtract,
  union,
  withGapsClosed,
} from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { addDoor } from './doors.js';
import { findDoorway } from './doorways.js';

const WIDEST_GAP_M = 0.6;
const SMALLEST_GAP_M2 = 0.08;
const DOOR_IN_GAP_M = 0.75;

/** The strips of undrawn floor that lie between two corridors of a storey. */
function gapsOf(interior) {
  const drawn = interior.hallFeatures.map(({ polygon }) => polygon);
  if (drawn.length < 2) return [];
  const closed = withGapsClosed(drawn, WIDEST_GAP_M);
  const corridors = createIndex(drawn, ([outer]) => outer);
  const betweenTwo = (strip) => {
    const reaches = corridors
      .around(strip[0], WIDEST_GAP_M)
      .map((corridor) => intersect([strip], grow([corridor], WIDEST_GAP_M)));
    return union(reaches.flatMap((reach, i) => intersect(reach, reaches.slice(i + 1).flat())));
  };
  const isNoticeable = (strip) => areaOf(strip) > SMALLEST_GAP_M2;
  return subtract(closed, [...drawn, ...interior.spaces.map(({ polygon }) => polygon)])
    .filter(isNoticeable)
    .flatMap(betweenTwo)
    .filter(isNoticeable);
}

/** Whether the corridors meet right beside a gap, which is then only a crack in the floor. */
function isBypassed(interior, gap) {
  const halls = interior.spacesAround(gap[0], WIDEST_GAP_M).filter(({ kind }) => kind === 'hall');
  const around = grow([gap], WIDEST_GAP_M);
  return halls.length === 1 && intersect([halls[0].polygon], around).length === 1;
}

/** Halfway along a gap, clear of the walls at its ends. */
function centreOfGap([outer]) {
  const [west, south, east, north] = boxAround(outer);
  const centre = [(west + east) / 2, (south + north) / 2];
  return contains([outer], centre) ? centre : nearestOnOutline([outer], centre).point;
}

/**
 * A narrow gap between corridors is a slip of the hand or the thickness of a wall, and the map
 * does not say which. It is reported, and becomes a door of last resort.
 */
export function addGapCrossings(graph, interior, doorways, notes) {
  return gapsOf(interior).flatMap((gap) => {
    const feature = { role: 'corridor', tags: {}, at: centreOfGap(gap) };
    const hasDoor = doorways.some(({ at }) => distanceToPolygon(gap, at) <= DOOR_IN_GAP_M);
    const isWall = [interior.walls, interior.storey.facades].some(
      (walls) => walls.near(feature.at, WIDEST_GAP_M / 2).length,
    );
    if (hasDoor || isWall || isBypassed(interior, gap)) return [];
    notes.add('corridorGap', feature, { level: interior.storey.level });
    const doorway = findDoorway(interior, feature);
    if (!doorway?.sides.every(({ space }) => space?.kind === 'hall')) return [];
    return [addDoor(graph, interior, doorway, { isLastResort: true })];
  });
}
