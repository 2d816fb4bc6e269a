// Ways through that the map implies but does not draw.
import { groupBy } from '../../collections.js';
import { distance, reversed } from '../geometry/vectors.js';
import { addDoor, farEnd } from './doors.js';
import { findDoorway, sideOf } from './doorways.js';
import { sharedWalls } from './terminals.js';

const innerDoorsOf = (space) => space.doors.filter((end) => !farEnd(end).isOutdoors);

/** A doorway in each open side of a space that has no door yet, or else one to the drawn lines. */
function possibleOpenings(space) {
  const { storey } = space;
  const hasDoor = ({ at, lengthM }) =>
    space.doors.some(({ door }) => distance(door.at, at) <= lengthM / 2);
  const doorways = sharedWalls(storey, space)
    .filter((side) => (side.neighbour?.kind ?? 'hall') === 'hall' && !hasDoor(side))
    .map(({ at, outward }) => ({
      at,
      sides: [outward, reversed(outward)].map((direction) => sideOf(storey, at, direction)),
    }))
    .filter(({ sides }) => sides.every((side) => side.space || side.spur));
  const onHalls = doorways.filter(({ sides }) => sides[0].space);
  return onHalls.length ? onHalls : doorways.slice(0, 1);
}

const open = (graph, { storey }, doorway, isLastResort = false) =>
  addDoor(graph, storey, { role: 'door', at: doorway.at, tags: {}, isLastResort }, doorway);

/** The doorway on this floor that stands above or below one of the shaft's mapped doors. */
function doorwayInLine(space, mappedDoors) {
  const isWayIn = ({ sides }) =>
    sides.some((side) => side.space === space) &&
    sides.some((side) => side.spur || side.space?.kind === 'hall');
  return mappedDoors
    .map(({ door }) => findDoorway(space.storey, { at: door.at, tags: {} }))
    .find((doorway) => doorway && isWayIn(doorway));
}

function openWalledShaft(graph, space, mappedDoors, notes) {
  const inLine = doorwayInLine(space, mappedDoors);
  const doorway = inLine ?? possibleOpenings(space)[0];
  if (!doorway) return;
  // Stairs that have doors on other floors may truly have none here, so the guess is a last resort.
  const isDoubtful = space.shaft.role === 'stairwell' && mappedDoors.length > 0;
  open(graph, space, doorway, isDoubtful);
  if (!isDoubtful) space.storey.doorways.push(doorway);
  notes.add('guessedOpening', space.feature, space.storey.level);
}

/** Open stairs are met once from each hall, but steps that stay on a floor are walked across. */
function openOpenShaft(graph, space, changesFloor) {
  const doorways = possibleOpenings(space);
  const byHall = [...groupBy(doorways, ({ sides }) => sides[0].space).values()];
  for (const doorway of changesFloor ? byHall.map(([widest]) => widest) : doorways)
    open(graph, space, doorway);
}

/** Opens shafts that have no door, and corridors of a kind of their own, onto the halls beside them. */
export function addOpenings(graph, storeys, notes) {
  const spaces = storeys.flatMap((storey) => storey.spaces);
  for (const floors of groupBy(
    spaces.filter(({ shaft }) => shaft),
    ({ shaft }) => shaft,
  ).values()) {
    const mappedDoors = floors.flatMap(innerDoorsOf);
    for (const space of floors.filter((floor) => !innerDoorsOf(floor).length)) {
      if (space.isWalled) openWalledShaft(graph, space, mappedDoors, notes);
      else openOpenShaft(graph, space, floors.length > 1);
    }
  }
  for (const hall of spaces.filter(({ isSpecial }) => isSpecial)) {
    possibleOpenings(hall).forEach((doorway) => open(graph, hall, doorway));
  }
}
