// Joins a shaft's floors, with the passage of whatever is drawn in it.
import { minBy } from 'es-toolkit/array/minBy';
import { contains, middleOf } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { distance, segmentsOfLine, segmentsOfRings } from '../geometry/vectors.js';
import { approachPoint } from '../graph/spurs.js';
import { wireRoom } from '../graph/wireSpace.js';
import { floorOf } from '../tags/levels.js';
import { OPEN_TO_ALL, passageOf, strictestOf } from '../tags/passage.js';
import { inclineOf, isEscalator, oneWayOf } from '../tags/wayTraits.js';
import { joinPoint } from './joining.js';

// The metres walked or ridden for each floor, where the map does not show them.
const TRAVEL = {
  stairwell: { nodeKind: 'stair', kind: 'stairs', floorM: 8 },
  lift: { nodeKind: 'elevator', kind: 'elevator', floorM: 3.5 },
  slope: { nodeKind: 'path', kind: 'ramp', floorM: 20 },
};
export const LIFT_FLOOR_M = TRAVEL.lift.floorM;
const POINT_REACH_M = 2;
const LAST_RESORT = { access: 'private', stepFree: true };

const passageOfAll = (features) => strictestOf(features.map(({ tags }) => passageOf(tags)));

/** @returns {{ stops: object[], terminals: object[] }} a stop for each shaft that is only a point on this storey */
export function addPointStops(graph, interior) {
  const { storey } = interior;
  const joined = storey.block.shafts.flatMap((shaft) => {
    const parts = storey.withRole(shaft.role).filter((part) => shaft.parts.includes(part));
    if (!parts.length || parts.some(({ polygon }) => polygon)) return [];
    const node = graph.addNode(parts[0].at, { kind: TRAVEL[shaft.role].nodeKind, storey });
    const terminals = joinPoint(graph, interior, node, POINT_REACH_M);
    return terminals ? [{ shaft, node, terminals }] : [];
  });
  return { stops: joined, terminals: joined.flatMap(({ terminals }) => terminals) };
}

/** With no other floor to reach, a stairwell is a landing for drawn flights or a few steps in the way. */
function wireLanding(graph, { storey, polygon }, terminals, passage) {
  const isLanding = storey.block.flights.some(
    ({ at, levels }) => levels[0] !== levels[1] && contains(polygon, at),
  );
  const steps = { kind: 'stairs', stepFree: false };
  wireRoom(graph, polygon, terminals, { ...passage, ...(isLanding ? {} : steps) });
}

/** Puts a shaft's stop on one floor a pace inside its door, joins any other doors to it, and returns it. */
export function wireShaftFloor(graph, space, terminals) {
  if (!terminals.length) return [];
  const { storey, shaft, polygon } = space;
  // Who may use the shaft is for its doors and its links to say, but for one that is closed.
  const here = [...shaft.parts, ...shaft.gates].filter(({ levels }) =>
    levels.includes(storey.level),
  );
  const isClosed = shaft.role === 'lift' && passageOfAll(here).access === 'closed';
  const passage = { ...passageOfAll(here), access: isClosed ? 'closed' : 'public' };
  const isOnOneStorey = [...storey.block.storeys.values()].every(
    (other) =>
      other === storey || !other.withRole(shaft.role).some((part) => shaft.parts.includes(part)),
  );
  if (isOnOneStorey && shaft.role === 'stairwell') {
    wireLanding(graph, space, terminals, passageOfAll(here));
    return [];
  }
  const middle = middleOf(polygon);
  const main = minBy(
    terminals,
    ({ inside, door }) => distance(inside, middle) + (door?.isLastResort ? 1000 : 0),
  );
  const at = approachPoint(main, createWalls(segmentsOfRings(polygon)));
  const node = graph.addNode(at, { kind: TRAVEL[shaft.role].nodeKind, storey });
  graph.link(main.node, node, passage);
  const others = terminals.filter((each) => each !== main);
  wireRoom(graph, polygon, [{ node, inside: at }, ...others], passage);
  return [{ shaft, node }];
}

/** Whether someone who goes from `low` to `high` meets a thing in the shaft. A lift passes floors unseen. */
function isMet({ levels }, role, low, high) {
  if (role === 'lift') return levels.includes(low) || levels.includes(high);
  const [bottom, top] = [Math.min(...levels), Math.max(...levels)];
  return bottom === top ? bottom >= low && bottom <= high : bottom < high && top > low;
}

/** 1 where a flight or an escalator's area only goes up, -1 only down, and otherwise 0. */
function verticalWayOf({ line, tags, levels }) {
  if (line) return oneWayOf(tags) * Math.sign(levels[1] - levels[0]);
  return oneWayOf(tags) * ({ up: 1, down: -1 }[inclineOf(tags)] ?? 0);
}

/** The ways between two stops: one for each flight that is drawn between them, or else the shaft's own. */
function waysBetween({ role, parts, gates, flights }, low, high) {
  const met = (features) => features.filter((feature) => isMet(feature, role, low, high));
  const own = met(parts);
  const drawn = met(flights).filter(({ levels }) => levels[0] !== levels[1]);
  return (drawn.length ? drawn : [undefined]).map((flight) => {
    const all = flight ? [flight, ...own] : own;
    const passage = passageOfAll([...all, ...met(gates)]);
    return {
      direction: all.map(verticalWayOf).find(Boolean) ?? 0,
      traits: {
        access: passage.access,
        stepFree: passage.stepFree && role !== 'stairwell',
        escalator: role === 'stairwell' && all.some(({ tags }) => isEscalator(tags)),
      },
    };
  });
}

/** Whether stairs are missing from a floor that is drawn between two of their stops. */
function skipsFloor({ parts }, low, high) {
  const spansBoth = parts.some(
    ({ levels }) => levels[0] <= low.level && levels.at(-1) >= high.level,
  );
  const served = new Set(parts.flatMap(({ levels }) => levels.map(floorOf)));
  return (
    !spansBoth &&
    [...low.block.storeys.values()].some(
      ({ floor }) => floor > low.floor && floor < high.floor && !served.has(floor),
    )
  );
}

/** Links a lift's stops in every pair, so that a ride is one edge, and stairs floor by floor. */
export function linkStops(graph, shaft, stops, notes) {
  const { kind, floorM } = TRAVEL[shaft.role];
  const rising = stops.toSorted((a, b) => a.storey.level - b.storey.level);
  const pairs =
    shaft.role === 'lift'
      ? rising.flatMap((low, i) => rising.slice(i + 1).map((high) => [low, high]))
      : segmentsOfLine(rising);
  for (const [low, high] of pairs.filter(([a, b]) => a.storey !== b.storey)) {
    const isGuess = shaft.role !== 'lift' && skipsFloor(shaft, low.storey, high.storey);
    if (isGuess) notes.add('skippedFloor', shaft.parts[0], { level: low.storey.level });
    for (const { direction, traits } of waysBetween(shaft, low.storey.level, high.storey.level)) {
      graph.link(...(direction < 0 ? [high, low] : [low, high]), {
        ...traits,
        ...strictestOf([traits, isGuess ? LAST_RESORT : OPEN_TO_ALL]),
        kind,
        oneWay: direction !== 0,
        leastM: floorM * (high.storey.level - low.storey.level),
      });
    }
  }
}
