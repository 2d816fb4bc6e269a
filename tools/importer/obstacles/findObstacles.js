import { memoize } from 'es-toolkit/function/memoize';
import { partsWiderThan, polygonsOf, segmentsOf, subtract } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { createBuildingFinder } from '../layout/buildings.js';
import { pointsOf } from '../read/features.js';
import { floorOf, standsOn } from '../tags/levels.js';
import {
  barrierKindOf,
  isOutOfUse,
  isPrayerHall,
  isSolidBarrier,
  passageOf,
} from '../tags/passage.js';
import { groundKindOf } from '../tags/roles.js';
import { isSet } from '../tags/values.js';
import { heightOf, isRamp } from '../tags/wayTraits.js';
import { obstaclesOfArea, obstaclesOfWay, restrictsGround } from './areas.js';
import { obstaclesOfBarriers } from './barriers.js';
import { createGateReader, obstaclesOfPoints } from './checkpoints.js';
import { narrowsOn } from './narrows.js';
import { indexObstacles, levelWith } from './obstacle.js';

const STEP_DEPTH_M = 0.7;
const INDOORS = { indoors: true };
const OUTDOORS = { outdoors: true };

/** Whether a way that is not marked as indoors stops wheelchairs on a floor that is drawn over it. */
const runsOverFloor = (way, mappedAt) =>
  ![way.tags.bridge, way.tags.tunnel, way.tags.layer].some(isSet) &&
  [way.at, ...way.line].some((at) => mappedAt(at)) &&
  !passageOf(way.tags).stepFree;

/** @param {object[]} indoors with the outdoor ways that run over their floors */
function indoorObstacles(indoors, ofArea) {
  const halls = indoors.filter(
    ({ role, ownLevels }) => role === 'hall' || (role === 'slope' && ownLevels.length < 2),
  );
  const hallsOn = memoize((level) =>
    createIndex(
      halls.filter((hall) => standsOn(hall, level)),
      pointsOf,
    ),
  );
  return [
    ...[...halls, ...indoors.filter(({ role }) => role === 'slab')].flatMap((floor) =>
      ofArea(floor, INDOORS),
    ),
    // A single step is too shallow to be walked through as a stairwell is.
    ...indoors
      .filter(
        ({ role, polygon }) =>
          role === 'steps' ||
          (role === 'stairwell' && !partsWiderThan([polygon], STEP_DEPTH_M).length),
      )
      .flatMap((step) => ofArea({ ...step, tags: { ...step.tags, highway: 'steps' } }, INDOORS)),
    ...indoors
      .filter(({ role, ownLevels }) => role === 'way' && new Set(ownLevels.map(floorOf)).size < 2)
      .flatMap((way) => obstaclesOfWay(way, hallsOn(way.levels[0] ?? 0), INDOORS)),
  ];
}

/** Cuts ramps that are drawn as areas out of the steps, kerbs and rough ground that they lie on. */
function withRampsThrough(obstacles, ramps) {
  const index = createIndex(ramps, ({ polygon }) => polygon[0]);
  return obstacles.flatMap((obstacle) => {
    const { feature, polygon, passage } = obstacle;
    const over =
      passage.access === 'public' && !isRamp(feature.tags) ? index.around(polygon[0]) : [];
    if (!over.length) return obstacle;
    return subtract([polygon], polygonsOf(over)).map((part) => ({ ...obstacle, polygon: part }));
  });
}

/**
 * Everything that stops someone on open floor, on a square or on a drawn path. Doors and shafts
 * are not among them: they are ways of their own, with their own passage.
 */
export function findObstacles(features, { buildings, indoors, outdoors }) {
  const withRole = (...roles) => features.filter(({ role }) => roles.includes(role));
  const mappedAt = createBuildingFinder([...new Set(indoors.map(({ building }) => building))]);
  const whereOf = ({ role, at, levels }) => ({
    outdoors: true,
    indoors: role !== 'ground' && (levels.length > 0 || Boolean(mappedAt(at))),
  });
  const squares = outdoors.areas.filter(({ tags }) => groundKindOf(tags) === 'square');
  const squareIndex = createIndex(squares, pointsOf);
  const points = withRole('gate', 'door');
  const lines = withRole('barrier');
  const floors = [...withRole('hall', 'slope', 'restriction'), ...outdoors.areas];
  const restricted = createIndex(floors.filter(restrictsGround), pointsOf);
  const ofArea = (area, where) => obstaclesOfArea(area, where, restricted);
  const readGate = createGateReader(buildings);
  const barriers = obstaclesOfBarriers(
    [...lines, ...outdoors.areas.filter(({ tags }) => isSet(tags.barrier))],
    [...points, ...lines.filter(({ tags }) => barrierKindOf(tags) === 'open')],
    whereOf,
    readGate,
  );
  const shutBuildings = withRole('building').filter(
    ({ tags }) => isPrayerHall(tags) || isOutOfUse(tags),
  );
  const onGround = [
    ...withRole('restriction').flatMap((area) => ofArea(area, whereOf(area))),
    ...outdoors.areas.flatMap((area) => ofArea(area, OUTDOORS)),
    ...shutBuildings.flatMap((building) => ofArea(building, { ...INDOORS, ...OUTDOORS })),
    ...outdoors.ways.flatMap((way) => obstaclesOfWay(way, squareIndex, OUTDOORS)),
    ...barriers.obstacles,
  ];
  const fences = lines.filter(({ tags }) => isSolidBarrier(tags) && !heightOf(tags));
  const isOnGround = levelWith({ tags: {} }, OUTDOORS);
  return indexObstacles([
    ...indoorObstacles(
      [...indoors, ...outdoors.ways.filter((way) => runsOverFloor(way, mappedAt))],
      ofArea,
    ),
    ...withRampsThrough(
      onGround,
      squares.filter(({ tags }) => isRamp(tags)),
    ),
    ...narrowsOn(outdoors.ways, [createWalls(segmentsOf(fences))], isOnGround),
    ...obstaclesOfPoints(points, {
      ways: outdoors.ways,
      squares,
      buildings,
      gatesInLines: barriers.gatesInLines,
      readGate,
    }),
  ]);
}
