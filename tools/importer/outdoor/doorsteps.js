import { distance, moved } from '../geometry/vectors.js';
import { isOutOfUse, passageOf } from '../tags/passage.js';
import { inFrontOf } from './entrances.js';
import { DOORSTEP_M } from './paths.js';

export const PATH_REACH_M = 40;
const UPPER_PATH_REACH_M = 10;
// A road is drawn down its middle, so a door on its pavement stands this far from it.
const FORECOURT_M = 10;
const RECESS_DEPTHS_M = [DOORSTEP_M, 2, 3, 5, 8];

export const UNMAPPED = { stepFree: false, unmapped: true };

/**
 * @typedef {object} Doorstep the outdoor node that an entrance is joined to
 * @property {object} entrance
 * @property {object} node
 * @property {boolean} isOnPath
 * @property {boolean} [isFar] whether open ground or a change of level lies between it and its path
 */

/** Links an entrance to its doorstep, one way where it is only a way in or out. */
function linked(graph, doorstep) {
  const { node, feature, building, isDoubtful } = doorstep.entrance;
  // A building that takes no wheelchair says so for every entrance that does not say otherwise.
  const { stepFree } = passageOf({
    wheelchair: feature.tags.wheelchair ?? building.tags.wheelchair,
  });
  const traits = {
    stepFree,
    ...(isDoubtful && UNMAPPED),
    ...(isOutOfUse(building.tags) && { access: 'closed' }),
  };
  if (feature.tags.entrance === 'entrance')
    graph.link(doorstep.node, node, { ...traits, oneWay: true });
  else graph.link(node, doorstep.node, { ...traits, oneWay: feature.tags.entrance === 'exit' });
  return doorstep;
}

/** Joins the ground in front of an entrance to the nearest path in sight; undefined where there is none. */
function stepToPath(graph, entrance, paths) {
  const ahead = inFrontOf(entrance);
  const spot = paths.spotNear(ahead, entrance.isAtGround ? PATH_REACH_M : UPPER_PATH_REACH_M);
  if (!spot) return undefined;
  const path = paths.nodeAt(spot);
  const isLevel = entrance.isAtGround || spot.edge.traits.height === entrance.level;
  if (isLevel && distance(path.at, ahead) < DOORSTEP_M) return { node: path };
  const isFar = !isLevel || spot.distance > FORECOURT_M;
  const node = graph.addNode(ahead);
  graph.link(node, path, isFar ? UNMAPPED : {});
  return { node, isFar };
}

/** A porch or an area of steps may stop short of the path that leads to it. */
function stepOffPaving(graph, node, paths) {
  const spot = paths.spotOffPaving(node, FORECOURT_M);
  if (spot) graph.link(node, paths.nodeAt(spot));
  return { node };
}

/** @returns {Doorstep[]} for the entrances that a path or square meets (`drawn`), or that have one in sight */
export const joinToPaths = (graph, entrances, drawn, paths) =>
  entrances.flatMap((entrance) => {
    const step = drawn.has(entrance)
      ? stepOffPaving(graph, drawn.get(entrance), paths)
      : stepToPath(graph, entrance, paths);
    return step ? linked(graph, { entrance, ...step, isOnPath: true }) : [];
  });

/** @returns {Doorstep} in the open in front of an entrance, which may stand back from its outline */
export function addLoneDoorstep(graph, entrance, buildingAt) {
  const spots = RECESS_DEPTHS_M.map((metres) => moved(entrance.at, entrance.outward, metres));
  const node = graph.addNode(spots.find((at) => !buildingAt(at)) ?? spots[0]);
  return linked(graph, { entrance, node, isOnPath: false });
}
