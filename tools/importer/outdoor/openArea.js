import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { boxAround, compassDeg } from '../../../src/utils/geo.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { distance, minus, segmentsOfRings } from '../geometry/vectors.js';
import { edgeBetween } from '../graph/Graph.js';
import { addSightLines, turningPoints } from '../graph/sightLines.js';
import { LONGEST_OUTDOOR_EDGE_M, subdivide } from '../graph/tidy.js';
import { wireHall } from '../graph/wireSpace.js';

const FILLER_PITCH_M = 12;
const SECTORS = 10;

/** Points for the parts of a square that no line crosses, so that GPS has a node there too. */
function fillers(polygon, walls, nodes) {
  const [west, south, east, north] = boxAround(polygon[0]);
  const index = createIndex(nodes, ({ at }) => [at]);
  const points = [];
  for (let x = west + FILLER_PITCH_M / 2; x < east; x += FILLER_PITCH_M) {
    for (let y = south + FILLER_PITCH_M / 2; y < north; y += FILLER_PITCH_M) {
      const isOpen = walls.surround([x, y]) && walls.clearance([x, y], 1) === 1;
      if (isOpen && !index.around([[x, y]], FILLER_PITCH_M / 2).length) points.push([x, y]);
    }
  }
  return points;
}

/** Lets someone who starts in mid-square set off in any direction, not only along one line. */
function linkNeighbours(graph, nodes, walls, traits) {
  const index = createIndex(nodes, ({ at }) => [at]);
  for (const node of nodes) {
    const near = index
      .around([node.at], LONGEST_OUTDOOR_EDGE_M)
      .filter((other) => other !== node && distance(node.at, other.at) <= LONGEST_OUTDOOR_EDGE_M);
    for (let sector = 0; sector < SECTORS; sector += 1) {
      const within = near.filter(
        ({ at }) => Math.floor((compassDeg(...minus(at, node.at)) * SECTORS) / 360) === sector,
      );
      if (within.some((other) => edgeBetween(node, other))) continue;
      const seen = within.filter((other) => walls.isClear(node.at, other.at, 0.05));
      const nearest = minBy(seen, ({ at }) => distance(node.at, at));
      if (nearest) graph.link(node, nearest, traits);
    }
  }
}

/** Joins `ends` by straight lines across an open area, and spreads nodes over the rest of it. */
export function wireOpenArea(graph, polygon, ends, traits) {
  if (!ends.length) return;
  const walls = createWalls(segmentsOfRings(polygon));
  const { edges, isWhole } = addSightLines(graph, ends, turningPoints(polygon), walls, traits);
  // Sight lines find no way through a neck that has no room to turn in.
  const terminals = ends.map((node) => ({ node, inside: node.at }));
  if (!isWhole) wireHall(graph, polygon, terminals, traits);
  // A line may fall on a drawn path, which others are still to join.
  const own = edges.filter((edge) => !edge.traits.isDrawn);
  const onLines = uniq([
    ...ends,
    ...own.flatMap((edge) => [edge.from, edge.to, ...subdivide(graph, edge)]),
  ]);
  const filled = fillers(polygon, walls, onLines).map((at) => graph.addNode(at));
  linkNeighbours(graph, [...onLines, ...filled], walls, traits);
}
