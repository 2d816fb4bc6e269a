// A doorstep is the outdoor node that an entrance is joined to.
import { groupBy, minBy } from '../../collections.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { directionTo, distance, moved, pointKey, segmentsOfLine } from '../geometry/vectors.js';
import { isSet } from '../tags/access.js';

const TOUCHING_M = 0.6;
const DOORSTEP_M = 1;
const PATH_REACH_M = 40;
const UPPER_PATH_REACH_M = 10;

export const inFrontOf = ({ at, outward }) => moved(at, outward, DOORSTEP_M);

/**
 * Moves each vertex that lies on an entrance to its doorstep, so that a path which passes the
 * door does not go through it. Sets `doorstepAt` on those entrances.
 */
export function withDoorsteps(ways, entrances) {
  const segments = ways.flatMap(({ line }) => segmentsOfLine(line));
  const leaving = groupBy([...segments, ...segments.map((each) => each.toReversed())], ([at]) =>
    pointKey(at),
  );
  const index = createIndex([...leaving.values()], ([[at]]) => [at]);
  const moves = new Map();
  for (const entrance of entrances) {
    const drawnAt = entrance.feature.at;
    const touching = minBy(index.around([drawnAt], TOUCHING_M), ([[at]]) => distance(at, drawnAt));
    if (!touching) continue;
    const [[vertex, next]] = touching;
    const doorstep =
      touching.length === 1
        ? moved(vertex, directionTo(vertex, next), Math.min(DOORSTEP_M, distance(vertex, next) / 2))
        : moved(entrance.at, entrance.outward, TOUCHING_M);
    if (!moves.has(pointKey(vertex))) moves.set(pointKey(vertex), doorstep);
    entrance.doorstepAt = moves.get(pointKey(vertex));
  }
  return ways.map(({ line, tags }) => ({
    tags,
    line: line.map((at) => moves.get(pointKey(at)) ?? at),
  }));
}

function doorstepToNearestPath(graph, entrance, pathNear) {
  const { feature, door, level } = entrance;
  if (!isSet(feature.tags.entrance)) {
    // An outside door that is not marked as an entrance, and has no path, may be a fire door.
    door.isPrivate = true;
    if (level !== 0) return undefined;
  }
  const ahead = inFrontOf(entrance);
  const path = pathNear(ahead, level === 0 ? PATH_REACH_M : UPPER_PATH_REACH_M);
  if (!path || distance(path.at, ahead) < DOORSTEP_M) return path;
  const doorstep = graph.addNode(ahead);
  graph.link(doorstep, path);
  return doorstep;
}

/** Joins each entrance to the path that ends on it, or else to the nearest one in sight. */
export function joinEntrances(graph, entrances, pathNear, notes) {
  for (const entrance of entrances)
    entrance.doorstep ??= doorstepToNearestPath(graph, entrance, pathNear);
  const served = new Set(
    entrances.filter(({ doorstep }) => doorstep).map(({ building }) => building),
  );
  for (const entrance of entrances) {
    const { node, door, feature, level, building } = entrance;
    if (!entrance.doorstep && door && !door.isPrivate) {
      notes.add('pathlessEntrance', feature, level);
      // On a map of one building alone, routes still start in front of its doors.
      if (!served.has(building)) entrance.doorstep = graph.addNode(inFrontOf(entrance));
    }
    if (!entrance.doorstep) continue;
    if (feature.tags.entrance === 'entrance') graph.link(entrance.doorstep, node, { oneWay: true });
    else graph.link(node, entrance.doorstep, { oneWay: feature.tags.entrance === 'exit' });
  }
}
