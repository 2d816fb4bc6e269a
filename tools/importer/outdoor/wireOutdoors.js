import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import { findParts } from '../doors/parts.js';
import { createBuildingFinder } from '../layout/buildings.js';
import { ontoSameCourts } from './courts.js';
import { addLoneDoorstep, joinToPaths } from './doorsteps.js';
import { addDrawnGround } from './drawnGround.js';
import { findEntrances, isMarkedWayIn } from './entrances.js';
import { guessEntrances } from './guessedEntrances.js';
import { crossOpenGround } from './openGround.js';
import { bridgePathGaps } from './pathGaps.js';
import { createPathFinder, outdoorWalls } from './paths.js';
import { createBlockerFinder } from './squares.js';
import { findNeeds, noteExitsOnly, sortOuterDoors } from './waysIn.js';

/**
 * @typedef {object} Outdoors
 * @property {import('./entrances.js').Entrance[]} entrances
 * @property {Set<object>} backDoors unmarked outer doors, which may be fire doors
 * @property {object[]} gaps obstacles: paving that is too narrow for a wheelchair
 * @property {object} walls what blocks the way from a point to a path
 */

/** Someone can walk through a building that has no floors drawn, though routes do not. */
function findPartsWithBareBuildings(graph, doors, entrances) {
  const bare = entrances.filter(({ door, room }) => !door && !room);
  const byBuilding = [...groupBy(bare, ({ building }) => building).values()];
  return findParts(
    graph,
    doors,
    byBuilding.map((own) => own.map(({ node }) => node)),
  );
}

const withoutPath = (entrances, doorsteps) =>
  difference(
    entrances,
    doorsteps.map(({ entrance }) => entrance),
  );

/** Joins over open ground what paths leave apart. Returns the entrances that still have no way to them. */
function joinOverGround(graph, pathless, onPaths, context) {
  const { doors, waysIn, pathlessBack, buildings, buildingAt } = context;
  const partOf = findPartsWithBareBuildings(graph, doors, waysIn);
  const served = new Set(onPaths.map(({ node }) => partOf(node)));
  const [entered, cutOff] = partition(pathless, ({ node }) => served.has(partOf(node)));
  const toCourts = ontoSameCourts([...entered, ...pathlessBack], cutOff, buildings.enclosed);
  const lone = [...cutOff, ...toCourts].map((entrance) =>
    addLoneDoorstep(graph, entrance, buildingAt),
  );
  const doorsteps = [...onPaths, ...lone]
    .filter(({ entrance }) => entrance.isAtGround)
    .map((doorstep) => ({ ...doorstep, part: partOf(doorstep.entrance.node) }));
  const crossed = new Set(crossOpenGround(graph, doorsteps, { ...context, partOf }));
  const joined = lone.filter(({ node }) => crossed.has(node)).map(({ entrance }) => entrance);
  return pathless.filter((entrance) => !joined.includes(entrance));
}

/**
 * Adds paths, roads, squares and lifts to the graph, joins the entrances to them, and guesses what
 * that leaves unjoined.
 * @returns {Outdoors}
 */
export function wireOutdoors(graph, { features, layout, indoors, obstacles, notes }) {
  const { buildings } = layout;
  const { interiors, doors, doorless } = indoors;
  const drawn = findEntrances(graph, features, buildings.own, doors);
  const indoorPartOf = findParts(graph, doors);
  const walls = outdoorWalls(buildings, obstacles);
  const blockersOn = createBlockerFinder(layout, obstacles);
  const context = { features, layout, interiors, obstacles, walls, blockersOn };
  const { doorsteps, gaps } = addDrawnGround(graph, { ...context, entrances: drawn });
  bridgePathGaps(graph, walls, notes);
  const paths = createPathFinder(graph, walls);

  const { front, back } = sortOuterDoors(drawn, doorsteps, { partOf: indoorPartOf, paths, notes });
  noteExitsOnly(indoors.doorways, front, notes);
  const needs = { ...findNeeds(front, doorless, indoorPartOf), features };
  const waysIn = [...front, ...guessEntrances(graph, buildings, needs, paths, notes)];
  const buildingAt = createBuildingFinder(buildings.enclosed);
  const [onPaths, backOnPaths] = [waysIn, back].map((some) =>
    joinToPaths(graph, some, doorsteps, { paths, buildingAt }),
  );
  const stranded = joinOverGround(graph, withoutPath(waysIn, onPaths), onPaths, {
    waysIn,
    pathlessBack: withoutPath(back, backOnPaths),
    buildingAt,
    doors,
    buildings,
    paths,
    blockersOn,
    notes,
  });

  const far = onPaths.filter(({ entrance, isFar }) => isFar && !entrance.isGuessed);
  for (const { entrance } of far)
    notes.add('farFromPath', entrance.feature, { level: entrance.level });
  for (const { feature, level } of stranded.filter((each) => each.door && isMarkedWayIn(each))) {
    notes.add('pathlessEntrance', feature, { level });
  }
  for (const [building, own] of groupBy(waysIn, (entrance) => entrance.building)) {
    if (own.every((entrance) => !entrance.door && stranded.includes(entrance)))
      notes.add('enclosedBuilding', { ...building, building });
  }
  const backDoors = new Set(back.map(({ door }) => door));
  return { entrances: uniq([...drawn, ...waysIn]), backDoors, gaps, walls };
}
