import { connectedGroups } from '../../../src/utils/groups.js';
import { contains, distanceToPolygon, nearestOnOutline } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { distance } from '../geometry/vectors.js';
import { pointsOf } from '../read/features.js';
import { isSteps, stopsSomeone } from '../tags/passage.js';
import { isPlainRoom } from '../tags/spaceKinds.js';

/**
 * @typedef {object} Shaft a stairwell, a lift or a ramp between floors
 * @property {'stairwell' | 'lift' | 'slope'} role
 * @property {object[]} parts the areas and points that it is drawn as, once or floor by floor
 * @property {object[]} flights the lines of steps that are drawn in it
 * @property {object[]} gates the points in it that stop someone
 */

const STACKED_POINTS_M = 1.5;
const IN_WALL_M = { door: 0.75, gate: 0.1 };
const LARGEST_SHAFT_M2 = { lift: 20, stairwell: 50 };

/** A small room of no stated use is the shaft of a lift or stairs that are a point in it. */
export function withShaftRooms(features, points) {
  const markers = points.filter(({ role }) => LARGEST_SHAFT_M2[role]);
  return features.map((room) => {
    const isInRoom = ({ role, at, levels }) =>
      room.areaM2 <= LARGEST_SHAFT_M2[role] &&
      levels.some((level) => room.levels.includes(level)) &&
      contains(room.polygon, at) &&
      nearestOnOutline(room.polygon, at).distance > 0.1;
    const marker = room.role === 'room' && isPlainRoom(room.tags) && markers.find(isInRoom);
    return marker ? { ...room, role: marker.role } : room;
  });
}

const isShaftPart = ({ role, ownLevels }) =>
  role === 'lift' || role === 'stairwell' || (role === 'slope' && ownLevels.length > 1);

function areStacked(a, b) {
  if (a.role !== b.role) return false;
  if (!a.polygon && !b.polygon) {
    const gapM = distance(a.at, b.at);
    const isOneFloor = a.levels.length === 1 || b.levels.length === 1;
    return gapM < 0.2 || (gapM <= STACKED_POINTS_M && isOneFloor);
  }
  const covers = ({ polygon }, { at }) => polygon && distanceToPolygon(polygon, at) <= 0.2;
  return covers(a, b) || covers(b, a);
}

const partsAround = (parts, at) => parts.filter(({ polygon }) => polygon && contains(polygon, at));

/** Whether a line of steps only repeats a stairwell that spans its floors. */
function repeatsStairwell(flight, parts) {
  if (parts[0].role !== 'stairwell' || !isSteps(flight.tags)) return false;
  const served = partsAround(parts, flight.at).flatMap(({ levels }) => levels);
  return (
    new Set(served).size > 1 &&
    flight.levels.every((level) => level >= Math.min(...served) && level <= Math.max(...served))
  );
}

/** @returns {{ shafts: Shaft[], flights: object[] }} `flights` are those that no stairwell holds */
export function findShafts(features, flights) {
  const allParts = features.filter(isShaftPart);
  const index = createIndex(allParts, pointsOf);
  const gates = features.filter(
    ({ role, tags }) => ['gate', 'door'].includes(role) && stopsSomeone(tags),
  );
  // One in the wall is the shaft's door, and leaves its other doors as they are.
  const isWellInside = (parts, { role, at }) =>
    partsAround(parts, at).some(
      ({ polygon }) => nearestOnOutline(polygon, at).distance > IN_WALL_M[role],
    );
  const shafts = connectedGroups(allParts, (part) =>
    index.around(pointsOf(part), STACKED_POINTS_M).filter((other) => areStacked(part, other)),
  ).map((parts) => ({
    role: parts[0].role,
    parts,
    flights: flights.filter((flight) => repeatsStairwell(flight, parts)),
    gates: gates.filter((gate) => isWellInside(parts, gate)),
  }));
  const held = new Set(shafts.flatMap((shaft) => shaft.flights));
  return { shafts, flights: flights.filter((flight) => !held.has(flight)) };
}
