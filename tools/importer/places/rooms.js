// A draft is a place before it has an id: `{ tags, at, doors, building?, storey?, polygon? }`.
import { minBy, unique } from '../../collections.js';
import { current } from '../graph/Graph.js';
import { farEnd } from '../indoor/doors.js';
import { isPassageRoom } from '../indoor/spaces.js';
import { isNamed } from '../tags/placeKinds.js';

function markDoor({ node: drawnNode, direction }, building) {
  const node = current(drawnNode);
  if (node.kind !== 'entrance') Object.assign(node, { kind: 'door', facing: direction });
  node.building ??= building;
  return node;
}

function draftOf(graph, floors) {
  const entries = floors.flatMap((room) => room.entries);
  const stops = floors.flatMap((room) => (room.stop ? [room.stop] : []));
  const lastResort = () => ({
    node: graph.addNode(floors[0].feature.at, { storey: floors[0].storey }),
  });
  const ways = [entries, stops].find((list) => list.length) ?? [lastResort()];
  const main = minBy(ways, (way) => {
    const isOutside = way.door && farEnd(way).isOutdoors;
    return (
      Math.abs((way.door ?? way.node).storey.level) * 10 +
      (isOutside ? 2 : 0) +
      (way.door?.stepped ? 1 : 0)
    );
  });
  const { feature, polygon } = floors.find(
    ({ storey }) => storey === (main.door ?? main.node).storey,
  );
  const doors = [main, ...ways.filter((way) => way !== main)].map((way) =>
    markDoor(way, feature.building),
  );
  const lodgers = floors.flatMap((room) => room.lodgers ?? []);
  return {
    tags: Object.assign(
      {},
      lodgers.length === 1 && lodgers[0].tags,
      ...floors.map((room) => room.feature.tags),
      feature.tags,
    ),
    lodgers,
    at: feature.at,
    polygon,
    // A door in a wall that two buildings share belongs to one of them, and takes its room along.
    building: doors[0].building,
    storey: doors[0].storey,
    doors: unique(doors).filter(({ building }) => building === doors[0].building),
    doorless: !entries.length && Boolean(stops.length),
    spaces: floors,
  };
}

/** Every room is a place, except a corridor that has no name. */
export const roomDrafts = (graph, blocks) =>
  blocks
    .flatMap(({ roomStacks }) => roomStacks)
    .filter(([{ feature }]) => !isPassageRoom(feature) || isNamed(feature.tags))
    .map((floors) => draftOf(graph, floors));
