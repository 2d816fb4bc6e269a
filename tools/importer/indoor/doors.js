// A door is `{ at, storey, ends, isPrivate, isOpen }`. Each end has a node of its own, on its side
// of the wall; opening the door makes the two nodes one.
import { minBy } from '../collections.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { reversed, segmentsOfLine, segmentsOfRings } from '../geometry/vectors.js';
import { accessOf, isEmergencyExit, isSet, isStepFree } from '../tags/access.js';
import { findDoorway, leadsSomewhere, sideOf } from './doorways.js';
import { addLineSpur, sharedWalls } from './terminals.js';

const SAME_DOOR_M = 0.75;

function addDoor(graph, storey, feature, { at, sides }) {
  const { tags } = feature;
  const isPrivate = accessOf(tags) === 'private' || sides.some(({ space }) => space?.isPrivate);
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

/** A way out that nobody is routed through. Upper doors of a stack of entrances are windows too. */
function isUnusedExit({ tags, levels }, storey, inner) {
  if (
    isEmergencyExit(tags) ||
    (storey.level !== minBy(levels ?? [storey.level], Math.abs) && levels.length > 1)
  ) {
    return true;
  }
  return tags.entrance === 'exit' && inner.space?.kind === 'room';
}

function addMappedDoor(graph, storey, feature, isBetweenCorridors, notes) {
  const doorway = findDoorway(storey, feature);
  const isEntrance = isSet(feature.tags.entrance);
  if (isBetweenCorridors(feature.at)) return;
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
  if (doorway.sides.every(leadsSomewhere)) addDoor(graph, storey, feature, doorway);
  else if (isEntrance && accessOf(feature.tags) === 'public')
    notes.add('blindEntrance', feature, storey.level);
}

/** A line that is drawn through a wall shows that there is a way through. */
function addDoorsOnLines(graph, storey) {
  const mapped = createIndex(storey.doorways, ({ at }) => [at]);
  const doorless = new Set(
    storey.spaces.filter((space) => space.kind === 'hall' || !space.doors.length),
  );
  const added = [];
  for (const at of storey.lines.cuts) {
    const isKnown = (points) =>
      points.some((p) => Math.hypot(p[0] - at[0], p[1] - at[1]) < SAME_DOOR_M);
    if (mapped.around([at], SAME_DOOR_M).length || isKnown(added)) continue;
    const feature = { role: 'door', at, tags: {} };
    const doorway = findDoorway(storey, feature);
    if (
      !doorway?.sides.every(
        (side) => leadsSomewhere(side) && (!side.space || doorless.has(side.space)),
      )
    )
      continue;
    if (doorway.sides.every(({ isOutdoors }) => isOutdoors)) continue;
    added.push(at);
    storey.doorways.push(doorway);
    addDoor(graph, storey, feature, doorway);
  }
}

/** Opens a shaft with no door, or a corridor of its own kind, onto the corridors beside it. */
function addOpenings(graph, storey, space, notes) {
  const joined = new Set(space.doors.flatMap(({ door }) => door.ends.map((end) => end.space)));
  const openings = sharedWalls(storey, space)
    .filter(({ neighbour }) => !neighbour || (neighbour.kind === 'hall' && !joined.has(neighbour)))
    .map(({ at, outward }) => ({
      at,
      sides: [outward, reversed(outward)].map((side) => sideOf(storey, at, side)),
    }))
    .filter(({ sides }) => sides.every((side) => side.space || side.spur))
    .sort((a, b) => Boolean(a.sides[0].spur) - Boolean(b.sides[0].spur));
  const onHalls = openings.filter(({ sides }) => sides[0].space);
  const used = space.isWalled || !onHalls.length ? openings.slice(0, 1) : onHalls;
  for (const doorway of used) {
    addDoor(graph, storey, { role: 'door', at: doorway.at, tags: {} }, doorway);
    if (!space.isWalled) continue;
    storey.doorways.push(doorway);
    notes.add('guessedOpening', space.feature, storey.level);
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
    addMappedDoor(graph, storey, feature, isBetweenCorridors, notes);
  }
  addDoorsOnLines(graph, storey);
  for (const space of storey.spaces) {
    const hasInnerDoor = space.doors.some(({ door }) => !door.ends.some((end) => end.isOutdoors));
    if (space.isSpecial || (space.kind === 'shaft' && !hasInnerDoor))
      addOpenings(graph, storey, space, notes);
  }
}

export const farEnd = (end) => end.door.ends.find((other) => other !== end);
