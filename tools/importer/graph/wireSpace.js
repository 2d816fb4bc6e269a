import { getOrAdd, unique } from '../collections.js';
import { areaOf, contains, grow, middleOf, straighten } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { between, segmentsOfRings } from '../geometry/vectors.js';
import { centreLines } from './centreLines.js';
import { edgesOf, endsOf, lengthOf, otherEnd } from './Graph.js';
import { addSightLines, cornerBerths } from './sightLines.js';
import { addSpur, approachNode, approachPoint, planSpur } from './spurs.js';
import { createTracks } from './tracks.js';

// A hall over 5 m wide is a foyer, which people cross in straight lines.
const FOYER_RADIUS_M = 2.5;
// Where two corridors cross there is room for that circle too, but little more.
const SMALLEST_FOYER_CORE_M2 = 2;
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

const opensOnto = (foyer, terminal, walls) =>
  contains(foyer.floor, approachPoint(terminal, walls)) &&
  (!terminal.direction || walls.freeRun(terminal.inside, terminal.direction, 4) === 4);

/** A centre line veers off as it enters a foyer from the side, so sight lines start before that. */
function lastBendBefore(mouth, bends, foyerEdges) {
  const leaving = [...mouth.edges].filter((edge) => !foyerEdges.has(edge));
  const before = otherEnd(leaving[0], mouth);
  return leaving.length === 1 && bends.has(before) && lengthOf(leaving[0]) < FOYER_RADIUS_M
    ? before
    : mouth;
}

/** Joins a hall's terminals: along the middle of its corridors, and straight across its foyers. */
export function wireHall(graph, polygon, terminals, traits) {
  if (terminals.length < 2) return;
  const walls = createWalls(segmentsOfRings(polygon));
  const axis = addCentreLines(graph, polygon, walls, terminals[0].node.storey, traits);
  const bends = new Set(axis);
  const tracks = createTracks(graph, edgesOf(axis));
  const joinToAxis = (terminal) => {
    const spur = planSpur(terminal, tracks, walls, LONGEST_SPUR_M);
    if (spur) axis.add(addSpur(graph, terminal, spur, tracks, walls, traits));
    return spur;
  };

  const wideParts = foyersOf(polygon);
  for (const side of wideParts.flatMap(({ middle }) => segmentsOfRings(middle))) {
    for (const mouth of tracks.crossings(...side)) axis.add(tracks.nodeAt(mouth, 0.05));
  }
  // A bay that the centre line passes by is served from the line.
  const isOnAxis = ({ middle }) =>
    edgesOf(axis).some((edge) => contains(middle, between(...endsOf(edge))));
  const foyers = wideParts.filter(isOnAxis).map((foyer) => ({ ...foyer, approaches: [] }));
  for (const terminal of terminals) {
    const foyer = foyers.find((candidate) => opensOnto(candidate, terminal, walls));
    if (foyer) foyer.approaches.push(approachNode(graph, terminal, walls, traits));
    else joinToAxis(terminal);
  }

  const axisEdges = edgesOf(axis).filter((edge) => axis.has(edge.to));
  for (const foyer of foyers) {
    foyer.edges = axisEdges.filter((edge) => contains(foyer.middle, between(...endsOf(edge))));
  }
  const foyerEdges = new Set(foyers.flatMap((foyer) => foyer.edges));
  const isInCorridor = (node) => [...node.edges].some((edge) => !foyerEdges.has(edge));
  graph.prune(axis, (node) => axis.has(node) && isInCorridor(node));

  const berths = foyers.length ? cornerBerths(polygon) : [];
  for (const foyer of foyers) {
    const ends = unique(foyer.edges.flatMap(({ from, to }) => [from, to]));
    const mouths = ends
      .filter(isInCorridor)
      .map((mouth) => lastBendBefore(mouth, bends, foyerEdges));
    const nodes = unique([...mouths, ...foyer.approaches]);
    const ownBerths = berths.filter((point) => contains(foyer.floor, point));
    foyer.isCrossed = addSightLines(graph, nodes, ownBerths, walls, traits).isWhole;
    if (!foyer.isCrossed) foyer.approaches.forEach((node) => joinToAxis({ node, inside: node.at }));
  }
  const stillNeeded = new Set(foyers.flatMap((foyer) => (foyer.isCrossed ? [] : foyer.edges)));
  for (const edge of foyerEdges) if (!stillNeeded.has(edge)) graph.unlink(edge);
}

/** Joins the doors of a room, a stairwell or a lift by the straightest way through it. */
export function wireRoom(graph, polygon, terminals, traits) {
  if (terminals.length < 2) return;
  const walls = createWalls(segmentsOfRings(polygon));
  const nodes = terminals.map((terminal) => approachNode(graph, terminal, walls, traits));
  const berths = [...cornerBerths(polygon), middleOf(polygon)];
  if (addSightLines(graph, nodes, berths, walls, traits).isWhole) return;
  wireHall(
    graph,
    polygon,
    nodes.map((node) => ({ node, inside: node.at })),
    traits,
  );
}
