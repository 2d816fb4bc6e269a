import { doorsOf } from '../../utils/doors.js';
import { floorsClimbed } from '../../utils/floors.js';

/** The cost of the way to each place and what it is like, from one start's paths to all nodes. */
export function createReach({ indexOf, nodes, edges, linkEdge, linkTo, linkBack }, paths) {
  const { costs, linksTo } = paths;

  const cheapestDoorOf = (place) =>
    place.otherDoorNodeIds
      ? doorsOf(place)
          .map(indexOf)
          .reduce((best, door) => (costs[door] < costs[best] ? door : best))
      : indexOf(place.doorNodeId);

  const costTo = (place) => costs[cheapestDoorOf(place)];

  /**
   * The `metres` of the route, and `by` what it changes floor: the lift, if it takes stairs too.
   * Undefined where there is no route.
   */
  function walkTo(place) {
    const door = cheapestDoorOf(place);
    if (costs[door] === Infinity) return undefined;
    const walk = { metres: 0, by: undefined };
    for (const link of linksTo(door)) {
      const { kind, lengthM } = edges[linkEdge[link]];
      walk.metres += lengthM;
      if (kind === 'walk' || !floorsClimbed(nodes[linkTo[linkBack[link]]], nodes[linkTo[link]]))
        continue;
      if (kind === 'elevator') walk.by = 'lift';
      else if (kind === 'stairs') walk.by ??= 'stairs';
    }
    return walk;
  }

  return { costTo, walkTo };
}
