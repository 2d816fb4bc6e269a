import { distance, moved } from '../geometry/vectors.js';
import { isOutOfUse, passageOf } from '../tags/passage.js';
import { inFrontOf } from './entrances.js';
import { DOORSTEP_M } from './paths.js';

export const PATH_REACH_M = 40;
const UPPER_PATH_REACH_M = 10;
const BESIDE_M = 10;
const GALLERY_REACH_M = 3;
const SHALLOW_RECESS_M = 3;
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

/** The open ground in front of an entrance, which may stand back from its outline. */
const outsideOf = ({ at, outward }, buildingAt) =>
  RECESS_DEPTHS_M.map((metres) => moved(at, outward, metres)).find((spot) => !buildingAt(spot));

/** The spot on a gallery or a sunken path that runs past an entrance at its own level. */
export const spotAtLevel = (entrance, paths) =>
  entrance.level
    ? paths.spotAtHeight(inFrontOf(entrance), GALLERY_REACH_M, entrance.level)
    : undefined;

/** @returns {{ ahead: number[], spot: object } | undefined} the nearest path in sight, and whence it is seen */
function findPathInSight(entrance, paths, buildingAt) {
  const { level, isAtGround } = entrance;
  const reachM = isAtGround ? PATH_REACH_M : UPPER_PATH_REACH_M;
  // A gallery overhead is no path for the ground floor.
  const mayJoin = ({ traits }) => !isAtGround || !(traits.level > Math.max(0, level));
  const seenFrom = (ahead) => {
    const spot = ahead && paths.spotNear(ahead, reachM, 0, mayJoin);
    return spot && { ahead, spot };
  };
  const ahead = inFrontOf(entrance);
  const spot = spotAtLevel(entrance, paths);
  if (spot) return { ahead, spot };
  const isInRecess =
    entrance.door &&
    isAtGround &&
    buildingAt(ahead) &&
    !buildingAt(moved(entrance.at, entrance.outward, SHALLOW_RECESS_M));
  return seenFrom(ahead) ?? (isInRecess ? seenFrom(outsideOf(entrance, buildingAt)) : undefined);
}

/** Whether the ground from a doorstep to a spot on a path is blank, and not that path's own paving. */
const isBeyondPaving = ({ distance: offM, edge }) => offM > (edge.traits.halfWidthM ?? DOORSTEP_M);

/** Joins the ground in front of an entrance to the nearest path in sight; undefined where there is none. */
function stepToPath(graph, entrance, paths, buildingAt) {
  const { ahead, spot } = findPathInSight(entrance, paths, buildingAt) ?? {};
  if (!spot) return undefined;
  const path = paths.nodeAt(spot);
  const isLevel = entrance.isAtGround || spot.edge.traits.height === entrance.level;
  if (isLevel && distance(path.at, ahead) < DOORSTEP_M) return { node: path };
  // With no entrance known, a route only leads to beside the building, and crosses to no door.
  const endsBeside = entrance.isGuessed && !entrance.room;
  const isFar = !isLevel || (endsBeside ? spot.distance > BESIDE_M : isBeyondPaving(spot));
  const node = graph.addNode(ahead);
  graph.link(node, path, isFar ? UNMAPPED : {});
  return { node, isFar };
}

/** A porch or an area of steps may stop short of the path that leads to it. */
function stepOffPaving(graph, node, paths) {
  const spot = paths.spotOffPaving(node, BESIDE_M);
  const isFar = spot && isBeyondPaving(spot);
  if (spot) graph.link(node, paths.nodeAt(spot), isFar ? UNMAPPED : {});
  return { node, isFar };
}

/** @returns {Doorstep[]} for the entrances that a path or square meets (`drawn`), or that have one in sight */
export const joinToPaths = (graph, entrances, drawn, { paths, buildingAt }) =>
  entrances.flatMap((entrance) => {
    const step = drawn.has(entrance)
      ? stepOffPaving(graph, drawn.get(entrance), paths)
      : stepToPath(graph, entrance, paths, buildingAt);
    return step ? linked(graph, { entrance, ...step, isOnPath: true }) : [];
  });

/** @returns {Doorstep} in the open in front of an entrance */
export function addLoneDoorstep(graph, entrance, buildingAt) {
  const node = graph.addNode(outsideOf(entrance, buildingAt) ?? inFrontOf(entrance));
  return linked(graph, { entrance, node, isOnPath: false });
}
