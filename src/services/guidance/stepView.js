import { floorOf } from '../../utils/floors.js';
import { compassDeg, localPlane } from '../../utils/geo.js';
import { lastNodeInside } from './leaving.js';

const FEW_PACES_M = 5;
// A direction is taken over this far, so that a kink in the path does not swing the map.
const LOOK_M = 20;
// Nodes nearer than this give no direction that can be trusted.
const TOO_NEAR_M = 1;
// How much of the line shows on the other side of a step, so that its bend can be seen.
const BEFORE_M = 8;
const AFTER_M = 12;

const lngLatOf = ({ lng, lat }) => [lng, lat];
const offset = (from, to) => localPlane(from.lng, from.lat).toMetres(to.lng, to.lat);
const metresApart = (from, to) => Math.hypot(...offset(from, to));
const reversed = (deg) => (deg === undefined ? deg : (deg + 180) % 360);

/** The compass direction in which `nodes` lead away from the first of them, if they do. */
function directionOf([first, ...rest], lookM = LOOK_M) {
  const far = rest.find((node) => metresApart(first, node) >= lookM) ?? rest[rest.length - 1];
  return far && metresApart(first, far) >= TOO_NEAR_M
    ? compassDeg(...offset(first, far))
    : undefined;
}

/** The spot `metres` from a node towards `deg`, in a list that is empty if there is no direction. */
function spotFrom({ lng, lat }, deg, metres) {
  if (deg === undefined) return [];
  const radians = (deg * Math.PI) / 180;
  return [localPlane(lng, lat).toLngLat(metres * Math.sin(radians), metres * Math.cos(radians))];
}

/** The end of `nodes`, from the last one that has at least `metres` of the way after it. */
function lastStretch(nodes, metres) {
  let from = nodes.length - 1;
  for (let walkedM = 0; from > 0 && walkedM < metres; from--) {
    walkedM += metresApart(nodes[from - 1], nodes[from]);
  }
  return nodes.slice(from);
}

/** The floor that a step is read on. One that leaves a building ends outdoors, but is read inside. */
export function floorOfStep(route, nodeById, index) {
  const step = route.steps[index];
  return floorOf(step.exit ? lastNodeInside(route, nodeById, step) : step);
}

/**
 * What the map shows for a step: the `points` to keep in view, and the compass direction `wayDeg`
 * to put at the top, where the step gives one. Where its words say left or right, that is the way
 * the walker faces before doing it, so the line is drawn as the step's arrow is. Otherwise it is
 * the way that they walk.
 * @param {{ position: object, liveDistanceM: number }} [coming] the walker, while GPS leads to the step
 */
export function stepView({ steps, nodeIds }, nodeById, index, coming) {
  const step = steps[index];
  const pathIndexOf = (other) => steps[Math.max(0, Math.min(other, steps.length - 1))].pathIndex;
  const nodesBetween = (from, to) =>
    nodeIds.slice(pathIndexOf(from), pathIndexOf(to) + 1).map((id) => nodeById.get(id));
  const before = nodesBetween(index - 1, index);
  const after = nodesBetween(index, index + ((step.walkM ?? 0) < FEW_PACES_M ? 2 : 1));
  const [node] = after;

  const inDeg = reversed(directionOf([...before].reverse(), FEW_PACES_M));
  const walk = nodesBetween(index, index + 1).filter(
    ({ level }) => !step.vertical || level === step.level,
  );
  const outDeg = directionOf(walk);

  if (!coming) {
    const wayDeg = step.facingDeg ?? outDeg ?? inDeg;
    // All of the walk after an exit would leave the plan too small to find the door on.
    const ahead = step.exit ? spotFrom(node, outDeg, AFTER_M) : after.slice(1).map(lngLatOf);
    const behind = spotFrom(node, reversed(step.exit ? inDeg : step.facingDeg), BEFORE_M);
    return { points: [lngLatOf(node), ...ahead, ...behind], wayDeg };
  }
  const toWalk = lastStretch(before, coming.liveDistanceM);
  const farDeg = coming.liveDistanceM > LOOK_M ? directionOf(toWalk) : undefined;
  return {
    points: [
      ...[coming.position, ...toWalk.slice(1, -1), node].map(lngLatOf),
      ...spotFrom(node, outDeg, AFTER_M),
    ],
    wayDeg: farDeg ?? step.facingDeg ?? inDeg ?? outDeg,
  };
}
