// A doorstep is the outdoor node that an entrance is joined to.
import { distance } from '../geometry/vectors.js';
import { inFrontOf } from './entrances.js';
import { DOORSTEP_M } from './paths.js';

export const PATH_REACH_M = 40;
const UPPER_PATH_REACH_M = 10;
// A road is drawn down its middle, so a door on its pavement stands this far from it.
const FORECOURT_M = 10;

export const UNMAPPED = { stepFree: false, unmapped: true };

/** Joins the ground in front of an entrance to the nearest path in sight; undefined where there is none. */
export function addDoorstepToPath(graph, entrance, paths, notes) {
  const ahead = inFrontOf(entrance);
  const spot = paths.spotNear(ahead, entrance.isAtGround ? PATH_REACH_M : UPPER_PATH_REACH_M);
  if (!spot) return undefined;
  const path = paths.nodeAt(spot);
  if (distance(path.at, ahead) < DOORSTEP_M) return path;
  const isGuess = spot.distance > FORECOURT_M;
  if (isGuess && !entrance.isGuessed)
    notes?.add('farFromPath', entrance.feature, { level: entrance.level });
  const doorstep = graph.addNode(ahead);
  graph.link(doorstep, path, isGuess ? UNMAPPED : {});
  return doorstep;
}

/** Links an entrance to its doorstep, one way where it is only a way in or out. */
export function linkDoorstep(graph, { node, feature }, doorstep) {
  if (feature.tags.entrance === 'entrance') graph.link(doorstep, node, { oneWay: true });
  else graph.link(node, doorstep, { oneWay: feature.tags.entrance === 'exit' });
}
