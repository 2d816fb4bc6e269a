// A draft is a place before it has an id: `{ tags, at, doors, building?, storey?, polygon? }`.
import { groupBy, minBy } from '../collections.js';
import { current } from '../graph/Graph.js';
import { farEnd } from '../indoor/doors.js';
import { isPassageRoom } from '../indoor/spaces.js';
import { isNamed, typeOf } from '../tags/placeKinds.js';

/** A hall that rises through floors is one place. A room that repeats is one on each floor. */
export const isOnePlace = ({ repeats, tags }) => !repeats.length && typeOf(tags) !== 'toilets';

function markDoor({ node: drawnNode, direction }, building) {
  const node = current(drawnNode);
  if (node.kind !== 'entrance') Object.assign(node, { kind: 'door', facing: direction });
  node.building = building;
  return node;
}

function draftOf(graph, floors) {
  const [{ feature }] = floors;
  const entries = floors.flatMap((room) => room.entries);
  const stops = floors.flatMap((room) => (room.stop ? [room.stop] : []));
  const lastResort = () => ({ node: graph.addNode(feature.at, { storey: floors[0].storey }) });
  const ways = [entries, stops].find((list) => list.length) ?? [lastResort()];
  const main = minBy(ways, (way) => {
    const isOutside = way.door && farEnd(way).isOutdoors;
    return (
      Math.abs((way.door ?? way.node).storey.level) * 10 +
      (isOutside ? 2 : 0) +
      (way.door?.stepped ? 1 : 0)
    );
  });
  const doors = [main, ...ways.filter((way) => way !== main)].map((way) =>
    markDoor(way, feature.building),
  );
  const lodgers = floors.flatMap((room) => room.lodgers ?? []);
  return {
    tags: Object.assign({}, lodgers.length === 1 && lodgers[0].tags, feature.tags),
    lodgers,
    at: feature.at,
    polygon: floors[0].polygon,
    building: feature.building,
    storey: doors[0].storey,
    doors: [...new Set(doors)],
    doorless: !entries.length && Boolean(stops.length),
    spaces: floors,
  };
}

/** Every room is a place, except a corridor that has no name. */
export function roomDrafts(graph, storeys) {
  const rooms = storeys
    .flatMap(({ spaces }) => spaces)
    .filter(
      ({ kind, feature }) => kind === 'room' && (!isPassageRoom(feature) || isNamed(feature.tags)),
    );
  return [...groupBy(rooms, ({ feature }) => feature)]
    .flatMap(([feature, floors]) => (isOnePlace(feature) ? [floors] : floors.map((room) => [room])))
    .map((floors) => draftOf(graph, floors));
}
