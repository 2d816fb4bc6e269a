// Doors that are not drawn, where a line that is drawn shows the way through.
import { minBy } from 'es-toolkit/array/minBy';
import { segmentsOf } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { directionTo, distance, moved, reversed } from '../geometry/vectors.js';
import { isPassageRoom } from '../tags/spaceKinds.js';
import { addDoor } from './doors.js';
import { findDoorway, leadsSomewhere, sideOf } from './doorways.js';

const SAME_DOOR_M = 0.75;
const SAME_ENTRANCE_M = 2;
const AT_WALL_M = 0.5;

/** Goes through `points`, and leaves out those near a doorway that is known or was just found. */
function findNewDoorways(points, known, withinM, doorwayAt) {
  const index = createIndex(known, ({ at }) => [at]);
  const near = createIndex(points, ({ at }) => [at]);
  const done = new Set();
  return points.flatMap((point) => {
    if (done.has(point) || index.around([point.at], withinM).length) return [];
    const doorway = doorwayAt(point);
    if (!doorway) return [];
    for (const other of near.around([point.at], withinM)) done.add(other);
    return [doorway];
  });
}

/**
 * A line through a wall is the door of a room that has none. Where the rooms have doors of their
 * own, the line may be a slip, so it is a last resort.
 */
export function addDoorsOnLines(graph, interior, mapped) {
  const entered = new Set(mapped.doors.flatMap(({ ends }) => ends.map(({ space }) => space)));
  const drawnWalls = createWalls(segmentsOf(interior.storey.withRole('wall')));
  // The wall that a turnstile implies has that turnstile as its only door.
  const isImplied = (at) =>
    interior.wallLines.near(at, 0.1).length && !drawnWalls.near(at, 0.1).length;
  const points = interior.cuts.filter((at) => !isImplied(at)).map((at) => ({ at }));
  const doorways = findNewDoorways(points, mapped.doorways, SAME_DOOR_M, ({ at }) => {
    const doorway = findDoorway(interior, { at, tags: {} });
    const isWay = doorway?.sides.every(leadsSomewhere);
    return isWay && !doorway.sides.every((side) => side.isOutdoors) ? doorway : undefined;
  });
  const isCertain = ({ sides }) => {
    const walled = sides
      .map(({ space }) => space)
      .filter((space) => space && space.kind !== 'hall');
    return !walled.length || !walled.every((space) => entered.has(space));
  };
  const doors = doorways.map((doorway) =>
    addDoor(
      graph,
      interior,
      doorway,
      isCertain(doorway) ? {} : { isLastResort: true, guess: 'lineThroughWall' },
    ),
  );
  return { doors, doorways: doorways.filter(isCertain) };
}

/** The doorway where a path from outdoors meets a corridor, at the outer wall or under the roof. */
function doorwayAtPathEnd(interior, { at, next }) {
  const outward = directionTo(at, next);
  if (interior.storey.facades.near(at, AT_WALL_M).length) {
    const doorway = findDoorway(interior, { at, tags: { entrance: 'yes' } });
    const isWayIn =
      doorway?.sides.some((side) => side.isOutdoors) &&
      !doorway.sides.some((side) => side.isBeyondLobby) &&
      doorway.sides.some(({ space, spur }) => spur || space?.kind === 'hall');
    return isWayIn ? doorway : undefined;
  }
  if (interior.spaceAt(moved(at, outward, AT_WALL_M))) return undefined;
  const inner = sideOf(interior, at, reversed(outward));
  const touches = inner.space?.kind === 'hall' || inner.spur?.spot.distance < AT_WALL_M;
  const outer = { direction: outward, inside: at, isOutdoors: true };
  return touches ? { at, sides: [inner, outer] } : undefined;
}

/** A path that ends at a corridor with no door may be a way in, and is taken where there is no other. */
export const addDoorsAtPathEnds = (graph, interior, doorways) =>
  findNewDoorways(interior.paths.ends, doorways, SAME_ENTRANCE_M, (end) =>
    doorwayAtPathEnd(interior, end),
  ).map((doorway) => addDoor(graph, interior, doorway, { guess: 'pathAtWall' }));

/** Stairs, a lift or a place that stands inside a room is joined to it as if by a door. */
export function addInnerDoor(graph, interior, { node, space, inside }) {
  const sides = [{ inside }, { inside, space }];
  const isLastResort = !isPassageRoom(space.feature.tags);
  const door = addDoor(graph, interior, { at: node.at, sides }, { isLastResort });
  graph.merge(node, door.ends[0].node);
  return door;
}

/** Stairs or a lift that stop on an outdoor path have their own entrance there. */
export function addOuterDoor(graph, interior, { node }) {
  const ahead = minBy(interior.paths.ends, ({ at }) => distance(at, node.at));
  const direction = directionTo(node.at, ahead.next);
  const at = moved(node.at, direction, AT_WALL_M);
  const sides = [{ inside: node.at }, { direction, isOutdoors: true }];
  const door = addDoor(
    graph,
    interior,
    { at, sides },
    { feature: { role: 'door', at: node.at, tags: {} } },
  );
  graph.link(node, door.ends[0].node);
  return door;
}
