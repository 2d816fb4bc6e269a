// A shaft is a stairwell, a lift or a ramp between floors, drawn once or floor by floor.
import { connectedGroups, minBy } from '../../collections.js';
import { contains, distanceToPolygon, middleOf } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { distance, segmentsOfLine, segmentsOfRings } from '../geometry/vectors.js';
import { approachPoint } from '../graph/spurs.js';
import { wireRoom } from '../graph/wireSpace.js';
import { pointsOf } from '../read/features.js';
import { accessOf, isSet, isStepFree } from '../tags/access.js';
import { floorOf } from '../tags/levels.js';
import { storeysOf } from './blocks.js';
import { joinPoint } from './terminals.js';

// The metres walked or ridden for each floor, where the map does not show them.
const TRAVEL = {
  stairwell: { nodeKind: 'stair', kind: 'stairs', floorM: 8 },
  lift: { nodeKind: 'elevator', kind: 'elevator', floorM: 3.5 },
  slope: { nodeKind: 'path', kind: 'ramp', floorM: 20 },
};
const STACKED_POINTS_M = 1.5;

function areStacked(a, b) {
  if (a.role !== b.role) return false;
  if (!a.polygon && !b.polygon) {
    return (
      distance(a.at, b.at) <= STACKED_POINTS_M && (a.levels.length === 1 || b.levels.length === 1)
    );
  }
  const covers = ({ polygon }, { at }) => polygon && distanceToPolygon(polygon, at) <= 0.2;
  return covers(a, b) || covers(b, a);
}

/** Sets `block.shafts`, and drops the lines of steps that only repeat a stairwell. */
export function findShafts(block) {
  const parts = block.features.filter(
    ({ role, ownLevels }) => TRAVEL[role] && (role !== 'slope' || ownLevels.length > 1),
  );
  const index = createIndex(parts, pointsOf);
  block.shafts = connectedGroups(parts, (part) =>
    index.around(pointsOf(part), STACKED_POINTS_M).filter((other) => areStacked(part, other)),
  ).map((stack) => ({ role: stack[0].role, parts: stack, stops: [] }));

  const isInStairwell = ({ at, levels }) =>
    block.shafts.some(({ role, parts: stack }) => {
      if (role !== 'stairwell') return false;
      const holders = stack.filter(({ polygon }) => polygon && contains(polygon, at));
      const served = holders.flatMap((part) => part.levels);
      return (
        new Set(served).size > 1 &&
        levels.every((level) => level >= Math.min(...served) && level <= Math.max(...served))
      );
    });
  block.flights = block.flights.filter((flight) => !isInStairwell(flight));
}

/** Adds a stop on each floor where a shaft is drawn as a point only. */
export function addPointStops(graph, block) {
  for (const shaft of block.shafts) {
    const done = new Set(
      shaft.parts.filter(({ polygon }) => polygon).flatMap((part) => storeysOf(part, block)),
    );
    for (const part of shaft.parts.filter(({ polygon }) => !polygon)) {
      for (const storey of storeysOf(part, block).filter((each) => !done.has(each))) {
        done.add(storey);
        const node = graph.addNode(part.at, { kind: TRAVEL[shaft.role].nodeKind, storey });
        if (joinPoint(graph, node, 2)) shaft.stops.push(node);
      }
    }
  }
}

/** Puts a shaft's stop on one floor a pace inside its door, and joins any other doors to it. */
export function wireShaftFloor(graph, { storey, shaft, polygon, terminals }) {
  if (!terminals.length) return;
  const middle = middleOf(polygon);
  const staysOnFloor = shaft.parts
    .flatMap((part) => storeysOf(part, storey.block))
    .every((each) => each === storey);
  if (staysOnFloor && shaft.role === 'stairwell') {
    const hasFlight = storey.block.flights.some(({ at }) => contains(polygon, at));
    // With no other floor to reach, it is a landing for drawn flights or a few steps in the way.
    wireRoom(graph, polygon, terminals, hasFlight ? {} : { kind: 'stairs', stepFree: false });
    return;
  }
  const main = minBy(
    terminals,
    ({ inside, isPrivate }) => distance(inside, middle) + (isPrivate ? 1000 : 0),
  );
  const at = approachPoint(main, createWalls(segmentsOfRings(polygon)));
  const stop = graph.addNode(at, { kind: TRAVEL[shaft.role].nodeKind, storey });
  graph.link(main.node, stop);
  wireRoom(graph, polygon, [
    { node: stop, inside: at },
    ...terminals.filter((each) => each !== main),
  ]);
  shaft.stops.push(stop);
}

/** Links a lift's stops in every pair, so that a ride is one edge, and stairs floor by floor. */
export function linkStops(graph, { role, parts, stops }) {
  if (parts.every(({ tags }) => accessOf(tags) === 'closed')) return;
  const { kind, floorM } = TRAVEL[role];
  const rising = stops.toSorted((a, b) => a.storey.level - b.storey.level);
  const floors = new Set(parts.flatMap(({ levels }) => levels.map(floorOf)));
  const hasGap = ([{ storey: low }, { storey: high }]) =>
    high.floor - low.floor > 1 &&
    !floors.has(low.floor + 1) &&
    !parts.some(({ levels }) => levels.includes(low.level) && levels.includes(high.level));
  const pairs =
    role === 'lift'
      ? rising.flatMap((low, i) => rising.slice(i + 1).map((high) => [low, high]))
      : segmentsOfLine(rising).filter((pair) => !hasGap(pair));
  for (const [low, high] of pairs.filter(([a, b]) => a.storey !== b.storey)) {
    graph.link(low, high, {
      kind,
      stepFree: role !== 'stairwell' && parts.every(({ tags }) => isStepFree(tags)),
      escalator: role === 'stairwell' && parts.some(({ tags }) => isSet(tags.conveying)),
      isPrivate: parts.every(({ tags }) => accessOf(tags) !== 'public'),
      leastM: floorM * (high.storey.level - low.storey.level),
    });
  }
}
