// A block is one building, or several that a corridor or a door may join. A storey is one exact
// level of a block, so a half level is a storey of its own.
import { boxAround } from '../../../src/utils/geo.js';
import { ascending, connectedGroups, getOrAdd, groupBy, minBy, unique } from '../../collections.js';
import { createBuildingFinder } from '../buildings.js';
import { nearestOnOutline } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { pointKey } from '../geometry/vectors.js';
import { pointsOf } from '../read/features.js';
import { floorOf } from '../tags/levels.js';
import { findFlights } from './flights.js';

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

/** A door with no level belongs to the rooms that have it as a vertex, or else to the ground. */
function levelPoints(points, areas, levels) {
  const groundLevel = minBy(levels, (level) => Math.abs(level - 0.01));
  const unlevelled = groupBy(
    points.filter((point) => !point.levels.length),
    ({ at }) => pointKey(at),
  );
  for (const { role, polygon, levels: own } of unlevelled.size ? areas : []) {
    if (!polygon || role === 'hall' || role === 'slab') continue;
    for (const point of polygon.flat().flatMap((at) => unlevelled.get(pointKey(at)) ?? [])) {
      if (point.role === 'door' && !point.tags.entrance)
        point.levels = unique([...point.levels, ...own]);
    }
  }
  for (const point of [...unlevelled.values()].flat()) {
    if (point.levels.length) continue;
    if (point.role === 'lift') point.levels = levels;
    else point.levels = [groundLevel];
    point.isLevelGuessed = true;
  }
}

/** A half level is a storey only if something is drawn that leads to it. Rooms alone join the floor below. */
function storeyLevels(features, points) {
  const walked = features.filter(({ role }) => !['slab', 'wall', 'obstacle'].includes(role));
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
  return unique([...ledTo, ...ofRooms.map(floorOf)]).sort(ascending);
}

function createBlock(members, points, notes) {
  const buildings = members.map(({ building }) => building);
  const features = members.flatMap((member) => member.features);
  const hasOtherFloors = features.some(({ levels }) => levels.some(Boolean));
  for (const feature of features.filter(({ levels }) => !levels.length)) {
    const { role } = feature;
    if (role === 'room' || (hasOtherFloors && WALKED_ROLES.includes(role)))
      notes.add('noLevel', feature);
    feature.levels = [0];
  }
  const { flights, flatWays } = findFlights(features.filter(({ role }) => role === 'way'));
  const drawn = [...features.filter(({ role }) => role !== 'way'), ...flatWays];
  const levels = storeyLevels([...drawn, ...flights], points);
  levelPoints(points, drawn, levels);

  const findBuilding = createBuildingFinder(buildings);
  const block = { buildings, flights, features: [...drawn, ...points], storeys: new Map() };
  block.buildingAt = (at) => (buildings.length > 1 && findBuilding(at, 500)) || buildings[0];
  block.isInside = (at) => Boolean(findBuilding(at));
  for (const level of levels) {
    const byRole = new Map();
    const withRole = (role) => getOrAdd(byRole, role, () => []);
    block.storeys.set(level, { block, level, floor: floorOf(level), withRole });
  }
  for (const feature of block.features) {
    for (const storey of storeysOf(feature, block)) storey.withRole(feature.role).push(feature);
  }
  return block;
}

/** The storeys that a feature stands on. A stairwell also stops at the half levels that it passes. */
export function storeysOf({ role, levels }, { storeys }) {
  const passed = [...storeys.keys()].filter(
    (level) => role === 'stairwell' && level % 1 && passes({ levels }, level),
  );
  const found = [...levels, ...passed].map(
    (level) => storeys.get(level) ?? storeys.get(floorOf(level)),
  );
  return unique(found.filter(Boolean));
}

/** Gathers indoor features, and the points among them, into blocks and their storeys. */
export function findBlocks(indoorFeatures, features, notes) {
  const members = [...groupBy(indoorFeatures, ({ building }) => building)].map(
    ([building, own]) => ({
      building,
      features: own,
      corners: cornersAround([building, ...own]),
    }),
  );
  const index = createIndex(members, ({ corners }) => corners);
  const groups = connectedGroups(members, ({ corners }) => index.around(corners, 2 * TOUCHING_M));
  const groupOf = new Map(groups.flatMap((group) => group.map((member) => [member, group])));
  const points = groupBy(
    features.filter(({ role, polygon }) => !polygon && POINT_ROLES.includes(role)),
    ({ at }) => groupOf.get(index.around([at], TOUCHING_M)[0]),
  );
  return groups
    .map((group) => createBlock(group, points.get(group) ?? [], notes))
    .filter(({ storeys }) => storeys.size);
}
