// Joins the terminals of a hall, or of a room that is walked through.
import { contains } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { segmentsOfRings } from '../geometry/vectors.js';
import { current } from '../graph/Graph.js';
import { addSpur, planSpur } from '../graph/spurs.js';
import { wireHall, wireRoom } from '../graph/wireSpace.js';
import { wireAround } from '../obstacles/wireAround.js';
import { crossingOf } from '../tags/passage.js';
import { floorPartsOf } from './interior.js';
import { spaceNear } from './joining.js';
import { addLines } from './lines.js';

const SERVED_WITHIN_M = 6;
const ON_BORDER_M = 0.25;

/** Joins terminals to drawn lines, if one network of them passes near them all. */
function followLines(graph, { tracks, networkOf }, polygon, terminals, traits) {
  const walls = createWalls(segmentsOfRings(polygon));
  const spurs = terminals.map((terminal) => planSpur(terminal, tracks, walls, SERVED_WITHIN_M));
  const networkAt = ({ spot }) => networkOf.get(spot.edge.from);
  if (!spurs.every((spur) => spur && networkAt(spur) === networkAt(spurs[0]))) return false;
  terminals.forEach((terminal, i) => addSpur(graph, terminal, spurs[i], tracks, walls, traits));
  return true;
}

/** The terminals that drawn lines give the halls beside which they stop. */
export const lineEndTerminals = (interior) =>
  interior.lines.ends.flatMap((node) => {
    const found = spaceNear(interior, node.at, ON_BORDER_M);
    return found?.space.kind === 'hall' && found.inside !== node.at ? [{ node, ...found }] : [];
  });

/** The terminals where drawn lines enter a hall, or end in it. */
function terminalsOnLines(interior, hall) {
  const { tracks, endsAround } = interior.lines;
  const crossing = segmentsOfRings(hall.polygon)
    .flatMap((side) => tracks.crossings(...side))
    .map((spot) => tracks.nodeAt(spot, 0.05));
  const ending = endsAround(hall.polygon[0]).filter(({ at }) => contains(hall.polygon, at));
  return [...crossing, ...ending].map(current).flatMap((node) => {
    const found = spaceNear(interior, node.at, ON_BORDER_M);
    return found?.space === hall ? [{ node, ...found }] : [];
  });
}

/** Wires a hall by its drawn lines if they serve all its doors, and otherwise by its shape. Returns its narrow gaps. */
export function wireHallFloor(graph, interior, hall, terminals, obstacles) {
  const { polygon, storey, traits } = hall;
  const isServed = followLines(graph, interior.lines, polygon, terminals, traits);
  const all = isServed ? terminals : [...terminals, ...terminalsOnLines(interior, hall)];
  return wireAround(graph, { polygon, storey, terminals: all }, obstacles, (part, own) => {
    if (!isServed || part !== polygon) wireHall(graph, part, own, traits);
  });
}

/** Wires the way between some of a room's doors, along its aisles where they are drawn. Returns its narrow gaps. */
export function wireRoomFloor(graph, interior, room, ends, obstacles) {
  const { stepFree } = crossingOf(room.feature.tags);
  const aisles = interior.aislesOf.get(room);
  const lines = aisles && addLines(graph, aisles, interior);
  return floorPartsOf(interior, room).flatMap((polygon) => {
    const terminals = ends.filter(({ inside }) => contains(polygon, inside));
    if (lines && followLines(graph, lines, polygon, terminals, { stepFree })) return [];
    return wireAround(graph, { polygon, storey: room.storey, terminals }, obstacles, (part, own) =>
      wireRoom(graph, part, own, { stepFree }),
    );
  });
}
