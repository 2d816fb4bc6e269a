import { uniq } from 'es-toolkit/array/uniq';
import { getOrAdd, groupBy } from '../../collections.js';
import { areaOf, contains, grow, middleOf, straighten } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { between, segmentsOfRings } from '../geometry/vectors.js';
import { centreLines } from './centreLines.js';
import { edgesOf, endsOf, lengthOf, otherEnd } from './Graph.js';
import { addSightLines, turningPoints } from './sightLines.js';
import { addSpur, approachNode, approachPoint, planSpur } from './spurs.js';
import { createTracks } from './tracks.js';

// A hall over 5 m wide is a foyer, which people cross in straight lines.
const FOYER_RADIUS_M = 2.5;
// Where two corridors cross there is room for that circle too, but little more.
const SMALLEST_FOYER_CORE_M2 = 2;
const FOYER_DEPTH_M = 4;
const MOUTH_INSET_M = 0.9;
const LONGEST_SPUR_M = 200;

/** Each foyer's `floor`, wall to wall, and its `middle`, where corridors' centre lines stop. */
function foyersOf(polygon) {
  const cores = grow([polygon], -FOYER_RADIUS_M, { rounded: true })
    .filter((core) => areaOf(core) >= SMALLEST_FOYER_CORE_M2)
    .map((core) => straighten(core, 0.1));
  // Stairs or pillars split a foyer's core, but not its floor.
  return grow(cores, FOYER_RADIUS_M).map((floor) => {
    const own = cores.filter(([[corner]]) => contains(floor, corner));
    return { floor, middle: grow(own, FOYER_RADIUS_M - MOUTH_INSET_M, { rounded: true }).flat() };
  });
}

function addCentreLines(graph, polygon, walls, storey, traits) {
  const nodes = new Map();
  const nodeFor = (corner) => getOrAdd(nodes, corner, () => graph.addNode(corner.at, { storey }));
  for (const [a, b] of centreLines(polygon, walls)) graph.link(nodeFor(a), nodeFor(b), traits);
  return new Set(nodes.values());
}

const runsThrough = (foyer, edge) => contains(foyer.middle, between(...endsOf(edge)));

/** Whether a terminal faces the open floor of a foyer, and not a centre line that runs past it. */
function opensOnto(foyer, terminal, walls, tracks) {
  const { inside, direction } = terminal;
  if (!contains(foyer.floor, approachPoint(terminal, walls))) return false;
  if (!direction) return true;
  const passing = tracks.ahead(inside, direction, FOYER_RADIUS_M);
  const isDeep = walls.freeRun(inside, direction, FOYER_DEPTH_M) === FOYER_DEPTH_M;
  return isDeep && (!passing || contains(foyer.middle, passing.point));
}

/** A centre line veers off as it enters a foyer from the side, so sight lines start before that. */
function lastBendBefore(mouth, bends, foyerEdges) {
  const leaving = [...mouth.edges].filter((edge) => !foyerEdges.has(edge));
  const before = otherEnd(leaving[0], mouth);
  return leaving.length === 1 && bends.has(before) && lengthOf(leaving[0]) < FOYER_RADIUS_M
    ? before
    : mouth;
}

const linesOf = (axis) => edgesOf(axis).filter((edge) => axis.has(edge.to));

function joinToAxis({ graph, axis, walls, traits }, terminals, tracks) {
  for (const terminal of terminals) {
    const spur = planSpur(terminal, tracks, walls, LONGEST_SPUR_M);
    if (spur) axis.add(addSpur(graph, terminal, spur, tracks, walls, traits));
  }
}

/** Replaces the centre lines inside foyers by sight lines, wherever those join everything up. */
function crossFoyers(hall, foyers) {
  const { graph, polygon, axis, bends, walls, traits } = hall;
  const lines = linesOf(axis);
  const linesIn = new Map(
    foyers.map((foyer) => [foyer, lines.filter((edge) => runsThrough(foyer, edge))]),
  );
  const foyerEdges = new Set([...linesIn.values()].flat());
  const isInCorridor = (node) => [...node.edges].some((edge) => !foyerEdges.has(edge));
  graph.prune(axis, (node) => axis.has(node) && isInCorridor(node));

  const turns = turningPoints(polygon);
  const mouthsOf = (foyer) =>
    uniq(linesIn.get(foyer).flatMap(({ from, to }) => [from, to]))
      .filter(isInCorridor)
      .map((mouth) => lastBendBefore(mouth, bends, foyerEdges));
  const stranded = [];
  for (const [foyer, mouths] of foyers.map((each) => [each, mouthsOf(each)])) {
    const approaches = foyer.terminals.map((terminal) =>
      approachNode(graph, terminal, walls, traits),
    );
    const ownTurns = turns.filter((point) => contains(foyer.floor, point));
    const { edges, isWhole } = addSightLines(
      graph,
      uniq([...mouths, ...approaches]),
      ownTurns,
      walls,
      traits,
    );
    if (isWhole)
      linesIn
        .get(foyer)
        .filter((edge) => !edges.includes(edge))
        .forEach((edge) => graph.unlink(edge));
    else stranded.push(...approaches.map((node) => ({ node, inside: node.at })));
  }
  joinToAxis(hall, stranded, createTracks(graph, linesOf(axis)));
}

/** Joins a hall's terminals: along the middle of its corridors, and straight across its foyers. */
export function wireHall(graph, polygon, terminals, traits) {
  if (terminals.length < 2) return;
  const walls = createWalls(segmentsOfRings(polygon));
  const axis = addCentreLines(graph, polygon, walls, terminals[0].node.storey, traits);
  const hall = { graph, polygon, walls, traits, axis, bends: new Set(axis) };
  const tracks = createTracks(graph, linesOf(axis));

  const wideParts = foyersOf(polygon);
  for (const side of wideParts.flatMap(({ middle }) => segmentsOfRings(middle))) {
    for (const mouth of tracks.crossings(...side)) axis.add(tracks.nodeAt(mouth, 0.05));
  }
  // A bay that the centre line only passes is served from the line.
  const lines = linesOf(axis);
  const foyers = wideParts.filter((part) => lines.some((edge) => runsThrough(part, edge)));
  const byFoyer = groupBy(terminals, (terminal) =>
    foyers.find((foyer) => opensOnto(foyer, terminal, walls, tracks)),
  );
  joinToAxis(hall, byFoyer.get(undefined) ?? [], tracks);
  if (!foyers.length) return;
  crossFoyers(
    hall,
    foyers.map((foyer) => ({ ...foyer, terminals: byFoyer.get(foyer) ?? [] })),
  );
}

/** Joins the doors of a room, a stairwell or a lift by the straightest way through it. */
export function wireRoom(graph, polygon, terminals, traits) {
  if (terminals.length < 2) return;
  const walls = createWalls(segmentsOfRings(polygon));
  const nodes = terminals.map((terminal) => approachNode(graph, terminal, walls, traits));
  const turns = [...turningPoints(polygon), middleOf(polygon)];
  if (addSightLines(graph, nodes, turns, walls, traits).isWhole) return;
  wireHall(
    graph,
    polygon,
    nodes.map((node) => ({ node, inside: node.at })),
    traits,
  );
}
