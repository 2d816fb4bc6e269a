// Ways through that the map implies but does not draw.
import { groupBy } from '../../collections.js';
import { distance, reversed } from '../geometry/vectors.js';
import { addDoor, farEnd } from './doors.js';
import { findDoorway, sideOf } from './doorways.js';
import { sharedWalls } from './joining.js';

/** A doorway in each open side of a space that has no door yet, or else one to the drawn lines. */
function possibleOpenings(interior, space, doors) {
  const hasDoor = ({ at, lengthM }) => doors.some((door) => distance(door.at, at) <= lengthM / 2);
  const doorways = sharedWalls(interior, space)
    .filter((side) => side.neighbour?.kind !== 'shaft' && !hasDoor(side))
    .map(({ at, outward }) => ({
      at,
      sides: [outward, reversed(outward)].map((direction) => sideOf(interior, at, direction)),
    }))
    .filter(({ sides }) => sides.every((side) => side.space || side.spur));
  const onto = (kind) => doorways.filter(({ sides }) => sides[0].space?.kind === kind);
  return onto('hall').length ? onto('hall') : onto(undefined).slice(0, 1);
}

/** The doorway on this floor that stands above or below one of the shaft's mapped doors. */
function doorwayInLine(interior, space, mappedDoors) {
  const isWayIn = ({ sides }) =>
    sides.some((side) => side.space === space) &&
    sides.some((side) => side.spur || side.space?.kind === 'hall');
  return mappedDoors
    .map(({ at }) => findDoorway(interior, { at, tags: {} }))
    .find((doorway) => doorway && isWayIn(doorway));
}

function openingsOfWalledShaft(interior, space, ownDoors, mappedDoors, notes) {
  const doorway =
    doorwayInLine(interior, space, mappedDoors) ?? possibleOpenings(interior, space, ownDoors)[0];
  if (!doorway) return [];
  notes.add('guessedOpening', space.feature, { level: space.storey.level });
  // Stairs that have doors on other floors may truly have none here, so the guess is a last resort.
  const isLastResort = space.shaft.role === 'stairwell' && mappedDoors.length > 0;
  return [{ doorway, isLastResort, isOnPlan: !isLastResort }];
}

/** Open stairs are met once from each hall, but steps that stay on a floor are walked across. */
function openingsOfOpenShaft(interior, space, ownDoors, changesFloor) {
  const doorways = possibleOpenings(interior, space, ownDoors);
  const byHall = [...groupBy(doorways, ({ sides }) => sides[0].space).values()];
  return (changesFloor ? byHall.map(([widest]) => widest) : doorways).map((doorway) => ({
    doorway,
  }));
}

/**
 * Opens shafts that have no door, and halls that are set apart, onto the halls beside them.
 * @returns {{ doors: object[], doorways: object[] }} `doorways` are those to draw on a plan
 */
export function addOpenings(graph, interiorOf, { endsOf, shutSpaces, notes }) {
  const spaces = [...interiorOf.values()].flatMap((interior) => interior.spaces);
  const [doors, doorways] = [[], []];
  const doorsOf = (space) => [
    ...(endsOf.get(space) ?? []).map(({ door }) => door),
    ...doors.filter(({ ends }) => ends.some((end) => end.space === space)),
  ];
  const innerDoorsOf = (space) =>
    (endsOf.get(space) ?? []).filter((end) => !farEnd(end).isOutdoors).map(({ door }) => door);
  const open = (interior, { doorway, isLastResort, isOnPlan }) => {
    doors.push(addDoor(graph, interior, doorway, { isLastResort }));
    if (isOnPlan) doorways.push({ ...doorway, storey: interior.storey });
  };

  const shaftSpaces = spaces.filter(({ shaft }) => shaft);
  for (const floors of groupBy(shaftSpaces, ({ shaft }) => shaft).values()) {
    const mappedDoors = floors.flatMap(innerDoorsOf);
    for (const space of floors.filter(
      (floor) => !innerDoorsOf(floor).length && !shutSpaces.includes(floor),
    )) {
      const interior = interiorOf.get(space.storey);
      const openings = space.isWalled
        ? openingsOfWalledShaft(interior, space, doorsOf(space), mappedDoors, notes)
        : openingsOfOpenShaft(interior, space, doorsOf(space), floors.length > 1);
      for (const opening of openings) open(interior, opening);
    }
  }
  for (const hall of spaces.filter(({ isSetApart }) => isSetApart)) {
    const interior = interiorOf.get(hall.storey);
    for (const doorway of possibleOpenings(interior, hall, doorsOf(hall)))
      open(interior, { doorway });
  }
  return { doors, doorways };
}
