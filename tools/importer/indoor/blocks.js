import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { connectedGroups } from '../../../src/utils/groups.js';
import { boxAround } from '../../../src/utils/geo.js';
import { ascending, groupBy } from '../../collections.js';
import { contains, nearestOnOutline, segmentsOf, union } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { pointKey } from '../geometry/vectors.js';
import { createBuildingFinder } from '../layout/buildings.js';
import { outlinesAround } from '../layout/housing.js';
import { pointsOf } from '../read/features.js';
import { floorOf, standsOn } from '../tags/levels.js';
import { findFlights } from './flights.js';
import { findShafts, withShaftRooms } from './shaftStacks.js';

/**
 * @typedef {object} Block one building, or several that a corridor or a door may join
 * @property {object[]} buildings
 * @property {(at: number[]) => object} buildingAt
 * @property {number} groundLevel
 * @property {Map<number, Storey>} storeys by level
 * @property {object[]} flights
 * @property {object[]} shafts
 *
 * @typedef {object} Storey one exact level of a block, so a half level is a storey of its own
 * @property {Block} block
 * @property {number} level
 * @property {number} floor the whole level that it is shown on
 * @property {(role: string) => object[]} withRole its features
 * @property {object} facades its outer walls
 * @property {(at: number[]) => boolean} isInside
 */

const TOUCHING_M = 1;
const POINT_ROLES = ['door', 'lift', 'stairwell', 'gate', 'spot', 'sign'];
const WALKED_ROLES = ['hall', 'way', 'stairwell', 'lift'];

const passes = ({ levels }, level) => level > levels[0] && level < levels.at(-1);

function cornersAround(features) {
  const [west, south, east, north] = boxAround(features.flatMap(pointsOf));
  return [
    [west, south],
    [east, north],
  ];
}

/** Rooms and corridors with no level are on the ground floor. */
function withLevels(features, notes) {
  const hasOtherFloors = features.some(({ levels }) => levels.some(Boolean));
  return features.map((feature) => {
    if (feature.levels.length) return feature;
    if (feature.role === 'room' || (hasOtherFloors && WALKED_ROLES.includes(feature.role)))
      notes.add('noLevel', feature);
    return { ...feature, levels: [0] };
  });
}

/** A door with no level belongs to the rooms that have it as a vertex, or else to the ground. */
function pointsWithLevels(points, areas, levels, groundLevel) {
  const corners = areas
    .filter(({ role, polygon }) => polygon && role !== 'hall' && role !== 'slab')
    .flatMap((area) => area.polygon.flat().map((at) => ({ at, levels: area.levels })));
  const isLevelled = (point) => point.levels.length > 0;
  const cornersAt = groupBy(points.every(isLevelled) ? [] : corners, ({ at }) => pointKey(at));
  return points.map((point) => {
    if (isLevelled(point)) return point;
    const shared =
      point.role === 'door' && !point.tags.entrance && cornersAt.get(pointKey(point.at));
    if (shared) return { ...point, levels: uniq(shared.flatMap((corner) => corner.levels)) };
    return {
      ...point,
      levels: point.role === 'lift' ? levels : [groundLevel],
      isLevelGuessed: true,
    };
  });
}

/** A half level is a storey only if something is drawn that leads to it. Rooms alone join the floor below. */
function storeyLevels(features, points) {
  const walked = features.filter(({ role }) => !['slab', 'wall', 'furniture'].includes(role));
  const ledTo = new Set(
    walked.filter(({ role }) => role !== 'room').flatMap(({ levels }) => levels),
  );
  const stairwells = walked.filter(({ role, polygon }) => role === 'stairwell' && polygon);
  for (const { at, levels } of points.filter(({ role }) => role === 'door')) {
    for (const level of levels.filter((each) => each % 1)) {
      const isLanding = (well) =>
        passes(well, level) && nearestOnOutline(well.polygon, at).distance < 0.5;
      if (stairwells.some(isLanding)) ledTo.add(level);
    }
  }
  const ofRooms = walked.flatMap(({ levels }) => levels.filter((level) => !ledTo.has(level)));
  return uniq([...ledTo, ...ofRooms.map(floorOf)]).sort(ascending);
}

/** The levels of the storeys that a feature stands on. A stairwell also stops at the half levels that it passes. */
function levelsUnder(feature, levels) {
  const isLanding = (level) => feature.role === 'stairwell' && level % 1 && passes(feature, level);
  const own = [...feature.levels, ...levels.filter(isLanding)];
  return uniq(own.map((level) => (levels.includes(level) ? level : floorOf(level))));
}

/** A storey's outer walls: its buildings' outlines, widened by their annexes on that level. */
function shellOf(buildings, annexes, level) {
  const shapes = buildings.flatMap((building) => {
    const beyond = annexes
      .filter((annex) => annex.building === building)
      .flatMap(({ features }) => features.filter((feature) => standsOn(feature, level)));
    const { polygon } = building;
    return beyond.length ? union([polygon, ...outlinesAround(beyond)]) : [polygon];
  });
  const index = createIndex(shapes, ([outer]) => outer);
  return {
    facades: createWalls(segmentsOf(shapes.map((polygon) => ({ polygon })))),
    isInside: (at) => index.around([at]).some((polygon) => contains(polygon, at)),
  };
}

function createBlock(members, loosePoints, annexes, notes) {
  const buildings = members.map(({ building }) => building);
  const levelled = withLevels(
    members.flatMap(({ features }) => features),
    notes,
  );
  const { flights, flatWays } = findFlights(levelled.filter(({ role }) => role === 'way'));
  const drawn = [...levelled.filter(({ role }) => role !== 'way'), ...flatWays];
  const drawnLevels = storeyLevels([...drawn, ...flights], loosePoints);
  const groundLevel = minBy(drawnLevels, (level) => Math.abs(level - 0.01));
  const points = pointsWithLevels(loosePoints, drawn, drawnLevels, groundLevel);
  // A lift may come down to the street from a building whose ground floor is not drawn.
  const meetsStreet = points.some(({ role, levels }) => role === 'lift' && levels.includes(0));
  const levels = meetsStreet ? uniq([...drawnLevels, 0]).sort(ascending) : drawnLevels;
  const features = [...withShaftRooms(drawn, points), ...points];

  const findBuilding = createBuildingFinder(buildings);
  const block = {
    buildings,
    buildingAt: (at) => (buildings.length > 1 && findBuilding(at, 500)) || buildings[0],
    groundLevel,
    storeys: new Map(),
    ...findShafts(features, flights),
  };
  const standings = features.flatMap((feature) =>
    levelsUnder(feature, levels).map((level) => ({ feature, key: `${feature.role}@${level}` })),
  );
  const byKey = groupBy(standings, ({ key }) => key);
  for (const level of levels) {
    block.storeys.set(level, {
      block,
      level,
      floor: floorOf(level),
      withRole: (role) => (byKey.get(`${role}@${level}`) ?? []).map(({ feature }) => feature),
      ...shellOf(buildings, annexes, level),
    });
  }
  return block;
}

/** @returns {Block[]} the indoor features, and the points among them, by block and storey */
export function findBlocks(features, { indoors, annexes }, notes) {
  const members = [...groupBy(indoors, ({ building }) => building)].map(([building, own]) => ({
    building,
    features: own,
    corners: cornersAround([building, ...own]),
  }));
  const index = createIndex(members, ({ corners }) => corners);
  const groups = connectedGroups(members, ({ corners }) => index.around(corners, 2 * TOUCHING_M));
  const groupOf = new Map(groups.flatMap((group) => group.map((member) => [member, group])));
  const points = groupBy(
    features.filter(({ role, polygon }) => !polygon && POINT_ROLES.includes(role)),
    ({ at }) => groupOf.get(index.around([at], TOUCHING_M)[0]),
  );
  return groups
    .map((group) => createBlock(group, points.get(group) ?? [], annexes, notes))
    .filter(({ storeys }) => storeys.size);
}
