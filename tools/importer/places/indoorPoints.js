import { current } from '../graph/Graph.js';
import { joinPoint, spaceNear } from '../indoor/joining.js';
import { admitsWheelchairs } from '../tags/passage.js';
import { isNamed, typeOf } from '../tags/placeKinds.js';
import { isRoomPoint } from '../tags/roles.js';
import { isPassageRoom, kindNamed } from '../tags/spaceKinds.js';
import { isSet } from '../tags/values.js';

const SIGN_ON_WALL_M = 0.5;
const POINT_REACH_M = 6;

const isCorridor = (room) => isPassageRoom(room.feature.tags);

/** "Corridor 2" names no place that anyone goes to. */
export const isPlace = ({ tags }) => Boolean(typeOf(tags)) || (isNamed(tags) && !kindNamed(tags));

/**
 * Joins the places and signs that are drawn as points, and named foyers, to their corridors.
 * @returns {{ spots: object[], signs: object[], terminals: object[] }} a spot or a sign is
 *   `{ feature, storey, node?, room? }`; a spot inside a room describes that room
 */
export function joinIndoorPoints(graph, interior, notes) {
  const { storey } = interior;
  const terminals = [];
  const join = (feature, reachM) => {
    const node = graph.addNode(feature.at, { storey });
    const own = joinPoint(graph, interior, node, reachM, { mayEnter: isCorridor, mayLeave: false });
    terminals.push(...(own ?? []));
    return own && node;
  };
  const roomOf = ({ at, polygon }) => {
    const space = !polygon && interior.spaceAt(at);
    return space?.kind === 'room' && !isCorridor(space) ? space : undefined;
  };
  const isIndoors = ({ at, isLevelGuessed }) =>
    storey.isInside(at) || (!isLevelGuessed && Boolean(spaceNear(interior, at, 0.2)));
  // With no level, a point in a building of several floors could be on any of them.
  const isFloorUnknown = (point) => point.isLevelGuessed && storey.block.storeys.size > 1;

  const points = storey
    .withRole('spot')
    .filter((spot) => isRoomPoint(spot) || !isFloorUnknown(spot))
    .filter((spot) => (isPlace(spot) || spot.tags.ref) && isIndoors(spot));
  const foyers = interior.hallFeatures.filter(
    (hall) => isPlace(hall) && !isSet(hall.tags.bridge) && hall.levels[0] === storey.level,
  );
  const spots = [...points, ...foyers].map((feature) => {
    const room = roomOf(feature);
    return { feature, storey, room, node: room ? undefined : join(feature, POINT_REACH_M) };
  });
  const signs = ['sign', 'door', 'spot', 'lift', 'stairwell', 'gate']
    .flatMap(storey.withRole)
    .filter((sign) => !sign.polygon && isSet(sign.tags.qr) && isIndoors(sign))
    .map((feature) => ({
      feature,
      storey,
      room: roomOf(feature),
      node: join(feature, SIGN_ON_WALL_M),
    }));
  for (const point of new Set([...spots, ...signs].map(({ feature }) => feature))) {
    if (isFloorUnknown(point)) notes.add('noLevel', point);
  }
  return { spots, signs, terminals };
}

/** Where routes to a place with no door end. Others pass its `stop`, so what bars it gets a node of its own. */
export function arrivalAt(graph, stop, tags) {
  if (admitsWheelchairs(tags)) return stop;
  const { at, storey, building } = stop;
  const own = graph.pin(graph.addNode(at, { storey, building, stepped: true }));
  graph.link(stop, own);
  return own;
}

/** The places that are drawn as points or named halls. Those that no corridor serves are reported. */
export function pointDrafts(graph, features, spots, notes) {
  const onFloors = new Set(spots.map(({ feature }) => feature.at));
  for (const room of features.filter((each) => isRoomPoint(each) && !onFloors.has(each.at))) {
    notes.add('strayPlace', room, { level: room.levels[0] });
  }
  return spots
    .filter(({ room }) => !room)
    .flatMap(({ feature, storey, node }) => {
      if (!node) {
        notes.add('strayPlace', feature, { level: storey.level });
        return [];
      }
      const { tags, at, sourceId, polygon } = feature;
      const building = current(node).building ?? storey.block.buildingAt(at);
      const doors = [arrivalAt(graph, graph.pin(node, { building }), tags)];
      return [{ tags, at, sourceId, building, storey, doors, isHall: Boolean(polygon) }];
    });
}
