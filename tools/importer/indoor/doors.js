// A door is `{ at, storey, ends, isPrivate, isOpen }`. Each end has a node of its own, on its side
// of the wall; opening the door makes the two nodes one.
import { minBy } from '../../collections.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { segmentsOfLine, segmentsOfRings } from '../geometry/vectors.js';
import { accessOf, isEmergencyExit, isSet, isStepFree } from '../tags/access.js';
import { findDoorway, leadsSomewhere } from './doorways.js';
import { addLineSpur } from './terminals.js';

const SAME_DOOR_M = 0.75;

export const farEnd = (end) => end.door.ends.find((other) => other !== end);

export function addDoor(graph, storey, feature, { at, sides }) {
  const { tags } = feature;
  const isPrivate =
    feature.isLastResort ||
    accessOf(tags) === 'private' ||
    sides.some(({ space }) => space?.isPrivate);
  // A door on a half level that is not drawn has steps to it that are not drawn either.
  const isOffFloor = feature.levels?.every((level) => level !== storey.level) ?? false;
  const stepped = !isStepFree(tags) || isOffFloor;
  const door = { at, storey, feature, isPrivate, stepped };
  door.ends = sides.map((side) => {
    const node = graph.addNode(at, { storey: side.isOutdoors ? undefined : storey, stepped });
    const end = { ...side, node, door, isPrivate };
    if (side.spur) addLineSpur(graph, storey, end, side.spur);
    side.space?.doors.push(end);
    if (side.space && side.space.kind !== 'room') side.space.terminals.push(end);
    return end;
  });
  storey.doors.push(door);
}

/** Whether routes keep out of a door to the outdoors. One with several levels opens on the ground. */
function isUnusedExit({ tags, levels }, storey, inner) {
  const isAboveItself = levels.length > 1 && storey.level !== minBy(levels, Math.abs);
  const isRoomExit = tags.entrance === 'exit' && inner.space?.kind === 'room';
  return isEmergencyExit(tags) || isAboveItself || isRoomExit;
}

function addMappedDoor(graph, storey, feature, notes) {
  const doorway = findDoorway(storey, feature);
  const isEntrance = isSet(feature.tags.entrance);
  if (!doorway) {
    const isLost =
      storey.block.isInside(feature.at) && feature.role === 'door' && feature.levels.length === 1;
    if (isLost && !feature.isLevelGuessed) notes.add('strayDoor', feature, storey.level);
    return;
  }
  storey.doorways.push({ ...doorway, isEntrance });
  if (accessOf(feature.tags) === 'closed') return;
  const inner = doorway.sides.filter(({ isOutdoors }) => !isOutdoors);
  if (inner.length === 0 || (inner.length === 1 && isUnusedExit(feature, storey, inner[0]))) return;
  if (doorway.sides.every(leadsSomewhere)) {
    addDoor(graph, storey, feature, doorway);
  } else if (isEntrance && accessOf(feature.tags) === 'public') {
    notes.add('blindEntrance', feature, storey.level);
  }
}

/** A line that is drawn through a wall shows that there is a way through. */
function addDoorsOnLines(graph, storey) {
  const mapped = createIndex(storey.doorways, ({ at }) => [at]);
  const doorless = new Set(
    storey.spaces.filter(({ kind, doors }) => kind === 'hall' || !doors.length),
  );
  const isOpen = (side) => leadsSomewhere(side) && (!side.space || doorless.has(side.space));
  const cuts = createIndex(storey.lines.cuts, (at) => [at]);
  const done = new Set();
  for (const at of storey.lines.cuts) {
    if (done.has(at) || mapped.around([at], SAME_DOOR_M).length) continue;
    const feature = { role: 'door', at, tags: {} };
    const doorway = findDoorway(storey, feature);
    if (!doorway?.sides.every(isOpen) || doorway.sides.every((side) => side.isOutdoors)) continue;
    for (const near of cuts.around([at], SAME_DOOR_M)) done.add(near);
    storey.doorways.push(doorway);
    addDoor(graph, storey, feature, doorway);
  }
}

/** Finds a storey's doors, and sets `storey.doors` and, for its plan, `storey.doorways`. */
export function addDoors(graph, storey, notes) {
  storey.doors = [];
  storey.doorways = [];
  const corridors = createWalls([
    ...storey.hallFeatures.flatMap(({ polygon }) => segmentsOfRings(polygon)),
    ...storey.withRole('way').flatMap(({ line }) => segmentsOfLine(line)),
  ]);
  // Corridors are merged, so a door on the seam between two, or along a line, is no obstacle.
  const isBetweenCorridors = (at) =>
    corridors.clearance(at, 1) < 0.1 &&
    [storey.walls, storey.edges].every((walls) => walls.clearance(at, 1) > 0.35) &&
    (Boolean(storey.spaceAt(at)) || storey.facades.clearance(at, 1) > 0.35);
  const gates = storey.withRole('gate').filter(({ at }) => storey.wallLines.near(at, 0.1).length);
  for (const feature of [...storey.withRole('door'), ...gates]) {
    if (!isBetweenCorridors(feature.at)) addMappedDoor(graph, storey, feature, notes);
  }
  addDoorsOnLines(graph, storey);
}
