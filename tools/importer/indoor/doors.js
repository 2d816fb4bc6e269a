import { minBy } from 'es-toolkit/array/minBy';
import { contains, segmentsOf } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { isEmergencyExit, isKerb, passageOf, strictestOf } from '../tags/passage.js';
import { isSet } from '../tags/values.js';
import { findDoorway, leadsSomewhere } from './doorways.js';
import { addLineSpur } from './joining.js';

/**
 * A door is found shut. Each end has a node of its own, and opening the door makes the two one.
 * @typedef {object} Door
 * @property {number[]} at
 * @property {object} storey
 * @property {object} feature
 * @property {object[]} ends its two sides, each with its `node` and this `door`
 * @property {boolean} stepped
 * @property {boolean} isLastResort used only where it is the only way
 * @property {string} [guess] the cause of the note that it earns if it is a way on
 */

const SAME_SPOT_M = 0.25;

export const farEnd = (end) => end.door.ends.find((other) => other !== end);

/** @returns {Door} */
export function addDoor(graph, interior, { at, sides }, options = {}) {
  const { storey } = interior;
  const { feature = { role: 'door', at, tags: {} }, isLastResort = false, guess } = options;
  const { access, stepFree } = options.passage ?? passageOf(feature.tags);
  // A door on a half level that is not drawn has steps to it that are not drawn either.
  const isOffFloor = feature.levels?.every((level) => level !== storey.level) ?? false;
  const door = {
    at,
    storey,
    feature,
    ends: [],
    stepped: !stepFree || isOffFloor,
    isLastResort:
      isLastResort || access === 'private' || sides.some(({ space }) => space?.isPrivate),
    guess: access === 'private' ? 'privateWay' : guess,
  };
  for (const side of sides) {
    const fields = { storey: side.isOutdoors ? undefined : storey, stepped: door.stepped };
    const end = { ...side, node: graph.addNode(at, fields), door };
    if (side.spur) addLineSpur(graph, interior, end, side.spur);
    door.ends.push(end);
  }
  return door;
}

/** Whether routes keep out of a door to the outdoors. One with several levels opens on the ground. */
function isUnusedExit({ tags, levels }, storey, inner) {
  const isAboveItself = levels.length > 1 && storey.level !== minBy(levels, Math.abs);
  const isRoomExit = tags.entrance === 'exit' && inner.space?.kind === 'room';
  return isEmergencyExit(tags) || tags.entrance === 'no' || isAboveItself || isRoomExit;
}

/** The door in a doorway, as a list that is empty where routes never use it. */
function addMappedDoor(graph, interior, doorway, notes) {
  const { storey } = interior;
  const { feature, passage } = doorway;
  const { access } = passage;
  const inner = doorway.sides.filter(({ isOutdoors }) => !isOutdoors);
  if (access === 'closed' || inner.length === 0) return [];
  if (inner.length === 1 && isUnusedExit(feature, storey, inner[0])) return [];
  if (doorway.sides.some((side) => side.isBeyondLobby))
    notes.add('undrawnLobby', feature, { level: storey.level });
  if (doorway.sides.every(leadsSomewhere))
    return [addDoor(graph, interior, doorway, { feature, passage })];
  if (doorway.isEntrance && access === 'public')
    notes.add('blindEntrance', feature, { level: storey.level });
  return [];
}

/** The passage of each closed corridor that a doorway opens onto. Such a corridor is no space. */
const closedHallsBeside = ({ hallFeatures }, { sides }) =>
  sides
    .filter(({ space }) => !space)
    .flatMap(({ inside }) => hallFeatures.filter(({ polygon }) => contains(polygon, inside)))
    .map(({ tags }) => passageOf(tags))
    .filter(({ access }) => access === 'closed');

/** The doors and gates of a storey that stand in a wall, or that nothing else explains. */
function doorFeaturesOf(interior) {
  const { storey, hallFeatures, walls, wallLines, borders } = interior;
  const corridors = createWalls(segmentsOf([...hallFeatures, ...storey.withRole('way')]));
  // Corridors are merged, so a door on the seam between two, or along a line, is no obstacle.
  const isBetweenCorridors = (at) =>
    corridors.clearance(at, 1) < 0.1 &&
    [walls, borders].every((each) => each.clearance(at, 1) > 0.35) &&
    (Boolean(interior.spaceAt(at)) || storey.facades.clearance(at, 1) > 0.35);
  const isInWall = ({ at, tags }) =>
    wallLines.near(at, 0.4).length ||
    (!isKerb(tags) && [walls, storey.facades].some((each) => each.near(at, 0.1).length));
  return [...storey.withRole('door'), ...storey.withRole('gate').filter(isInWall)].filter(
    ({ at }) => !isBetweenCorridors(at),
  );
}

/**
 * The doors that the map draws on a storey.
 * @returns {{ doors: Door[], doorways: object[] }} `doorways` include those that are never opened
 */
export function addMappedDoors(graph, interior, notes) {
  const { storey } = interior;
  const [doors, doorways] = [[], []];
  const points = createIndex([...storey.withRole('door'), ...storey.withRole('gate')], ({ at }) => [
    at,
  ]);
  // A step or a turnstile may be a point of its own, on top of the door.
  const passageAt = ({ at }) =>
    strictestOf(points.around([at], SAME_SPOT_M).map(({ tags }) => passageOf(tags)));
  for (const feature of doorFeaturesOf(interior)) {
    const found = findDoorway(interior, feature);
    if (found) {
      const passage = strictestOf([passageAt(feature), ...closedHallsBeside(interior, found)]);
      const doorway = { ...found, feature, passage, isEntrance: isSet(feature.tags.entrance) };
      doorways.push(doorway);
      doors.push(...addMappedDoor(graph, interior, doorway, notes));
    } else if (feature.role === 'door' && feature.levels.length === 1) {
      if (storey.isInside(feature.at) && !feature.isLevelGuessed)
        notes.add('strayDoor', feature, { level: storey.level });
    }
  }
  return { doors, doorways };
}
