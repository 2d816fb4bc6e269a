import { current } from '../graph/Graph.js';
import { joinPoint, spaceNear } from '../indoor/terminals.js';
import { isSet } from '../tags/access.js';
import { isNamed, typeOf } from '../tags/placeKinds.js';

const SIGN_ON_WALL_M = 0.5;
const POINT_REACH_M = 6;

const isIndoors = (storey, { at, isLevelGuessed }) =>
  storey.block.isInside(at) || (!isLevelGuessed && Boolean(spaceNear(storey, at, 0.2)));

function joined(graph, storey, feature, reachM) {
  const node = graph.addNode(feature.at, { storey });
  return joinPoint(graph, node, reachM) ? node : undefined;
}

/**
 * Joins the places and signs that are drawn as points, and named foyers, to their corridors.
 * Sets `storey.points` and `storey.signs`; a point inside a room describes that room.
 */
export function joinIndoorPoints(graph, storey) {
  const isPlace = ({ tags }) => isNamed(tags) || typeOf(tags);
  // With no level, a point in a building of several floors could be on any of them.
  const spots = storey
    .withRole('spot')
    .filter((spot) => !spot.isLevelGuessed || storey.block.storeys.size === 1)
    .filter((spot) => (isPlace(spot) || spot.tags.ref) && isIndoors(storey, spot));
  const areas = storey.hallFeatures.filter(
    (hall) => isPlace(hall) && !isSet(hall.tags.bridge) && hall.levels[0] === storey.level,
  );
  storey.points = [];
  for (const feature of [...spots, ...areas]) {
    const room = !feature.polygon && storey.spaceAt(feature.at);
    if (room?.kind === 'room') (room.lodgers ??= []).push(feature);
    else storey.points.push({ feature, node: joined(graph, storey, feature, POINT_REACH_M) });
  }

  storey.signs = ['sign', 'door', 'spot', 'lift', 'stairwell', 'gate']
    .flatMap(storey.withRole)
    .filter((sign) => !sign.polygon && isSet(sign.tags.qr) && isIndoors(storey, sign))
    .map((feature) => ({
      feature,
      node: joined(graph, storey, feature, SIGN_ON_WALL_M),
      room: storey.spaceAt(feature.at),
    }));
}

export function pointDrafts(storeys, notes) {
  return storeys.flatMap((storey) =>
    storey.points.flatMap(({ feature, node }) => {
      if (!node) {
        notes.add('strayPlace', feature, storey.level);
        return [];
      }
      const { tags, at } = feature;
      const building = (current(node).building ??= storey.block.buildingAt(at));
      return [{ tags, at, building, storey, doors: [current(node)] }];
    }),
  );
}
