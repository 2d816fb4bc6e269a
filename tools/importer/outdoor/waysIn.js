import { partition } from 'es-toolkit/array/partition';
import { isEmergencyExit } from '../tags/passage.js';
import { isSet } from '../tags/values.js';
import { spotAtLevel } from './doorsteps.js';
import { isMarkedWayIn } from './entrances.js';

/**
 * Sorts the doors to the outdoors. One that the map does not show to be an entrance, by a tag or by
 * a path to it, is a way in only where its floors have no other.
 * @param {Map<object, object>} doorsteps by entrance, for those that a path or square meets
 * @param {(node: object) => object} context.partOf tells which nodes are joined indoors
 * @returns {{ front: object[], back: object[] }} `back` doors may be fire doors, and are a last resort
 */
export function sortOuterDoors(entrances, doorsteps, { partOf, paths, notes }) {
  const isTagged = ({ feature }) => isSet(feature.tags.entrance);
  const isShown = (each) => isTagged(each) || (doorsteps.has(each) && !each.isUndrawn);
  const [shown, doubtful] = partition(entrances, isShown);
  const isWayIn = (each) => (isTagged(each) ? isMarkedWayIn(each) : !each.door.isLastResort);
  const entered = new Set(shown.filter(isWayIn).map(({ node }) => partOf(node)));
  const hasWayIn = new Set(shown.filter(isWayIn).map(({ building }) => building));
  // A corridor line that only stops at the outer wall shows no door in a building that has one.
  const mayBeDoor = ({ feature, building }) => feature.levels || !hasWayIn.has(building);
  const opensOnWay = (each) => each.isAtGround || spotAtLevel(each, paths);
  const [needed, back] = partition(
    doubtful.filter((each) => (opensOnWay(each) && mayBeDoor(each)) || doorsteps.has(each)),
    ({ node }) => !entered.has(partOf(node)),
  );
  for (const { feature, level, isUndrawn } of needed) {
    notes.add(isUndrawn ? 'pathAtWall' : 'unmarkedEntrance', feature, { level });
  }
  return { front: [...shown, ...needed], back };
}

/** The buildings that `front` doors lead into, and the doorless rooms that none of them leads to. */
export function findNeeds(front, doorless, partOf) {
  const waysIn = front.filter(({ feature }) => feature.tags.entrance !== 'exit');
  const entered = new Set(waysIn.map(({ node }) => partOf(node)));
  return {
    entered: waysIn.map(({ building }) => building),
    doorless: doorless.filter(({ stops }) => !stops.some(({ node }) => entered.has(partOf(node)))),
  };
}

/** Notes the exits of a building that has floors and no other door to the outdoors. */
export function noteExitsOnly(doorways, front, notes) {
  const entered = new Set(front.filter(({ door }) => door).map(({ building }) => building));
  for (const { feature, sides, storey, at } of doorways) {
    const isExit =
      feature && isEmergencyExit(feature.tags) && sides.some((side) => side.isOutdoors);
    if (isExit && !entered.has(storey.block.buildingAt(at)))
      notes.add('emergencyExitOnly', feature, { level: storey.level });
  }
}
