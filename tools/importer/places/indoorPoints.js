import { unique } from '../../collections.js';
import { current } from '../graph/Graph.js';
import { joinPoint, spaceNear } from '../indoor/terminals.js';
import { isSet } from '../tags/access.js';
import { isNamed, typeOf } from '../tags/placeKinds.js';

const SIGN_ON_WALL_M = 0.5;
const POINT_REACH_M = 6;

const isIndoors = (storey, { at, isLevelGuessed }) =>
  storey.block.isInside(at) || (!isLevelGuessed && Boolean(spaceNear(storey, at, 0.2)));

const isRoomPoint = ({ role, tags }) => role === 'spot' && tags.indoor === 'room';

function joined(graph, storey, feature, reachM) {
  const node = graph.addNode(feature.at, { storey });
  return joinPoint(graph, node, reachM) ? node : undefined;
}

/**
 * Joins the places and signs that are drawn as points, and named foyers, to their corridors.
 * Sets `storey.spots`, `storey.points` and `storey.signs`; a point inside a room describes that room.
 */
export function joinIndoorPoints(graph, storey, notes) {
  const isPlace = ({ tags }) => isNamed(tags) || typeOf(tags);
  // With no level, a point in a building of several floors could be on any of them.
  const isFloorUnknown = (point) => point.isLevelGuessed && storey.block.storeys.size > 1;
  const spots = storey
    .withRole('spot')
    .filter((spot) => isRoomPoint(spot) || !isFloorUnknown(spot))
    .filter((spot) => (isPlace(spot) || spot.tags.ref) && isIndoors(storey, spot));
  const areas = storey.hallFeatures.filter(
    (hall) => isPlace(hall) && !isSet(hall.tags.bridge) && hall.levels[0] === storey.level,
  );
  storey.spots = spots;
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
  const placed = unique([...spots, ...storey.signs.map(({ feature }) => feature)]);
  for (const point of placed.filter(isFloorUnknown)) notes.add('noLevel', point);
}

/** Reports the rooms that are drawn as points on no mapped floor. */
function noteStrayRooms(features, storeys, notes) {
  const onFloors = new Set(storeys.flatMap(({ spots }) => spots));
  for (const room of features.filter((each) => isRoomPoint(each) && !onFloors.has(each))) {
    notes.add('strayPlace', room, room.levels[0]);
  }
}

export function pointDrafts(features, storeys, notes) {
  noteStrayRooms(features, storeys, notes);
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
