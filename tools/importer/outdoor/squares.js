import { minBy, unique } from '../../collections.js';
import { areaOf, contains, grow, subtract, thicken } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { distance, minus, segmentsOfRings } from '../geometry/vectors.js';
import { current, edgeBetween } from '../graph/Graph.js';
import { addSightLines, cornerBerths } from '../graph/sightLines.js';
import { LONGEST_OUTDOOR_EDGE_M, subdivide } from '../graph/tidy.js';
import { pointsOf } from '../read/features.js';
import { accessOf, isSet, isStepFree } from '../tags/access.js';
import { groundKindOf } from '../tags/roles.js';
import { boxAround, compassDeg } from '../../../src/utils/geo.js';

const EDGE_SLACK_M = 0.3;
const FILLER_PITCH_M = 12;
const SECTORS = 10;

const isCrossable = ({ role, tags, ownLevels }) =>
  role === 'ground' &&
  groundKindOf(tags) === 'square' &&
  accessOf(tags) === 'public' &&
  !isSet(tags.tunnel) &&
  !ownLevels.some(Boolean);

/** The open paving of the map's squares, less what stands on them. */
export function findSquares(features, buildings, barrierLines) {
  const drawn = features.filter(isCrossable);
  const standing = createIndex(
    [
      ...buildings,
      ...features.filter(
        ({ role, tags }) => role === 'ground' && ['water', 'green'].includes(groundKindOf(tags)),
      ),
    ],
    pointsOf,
  );
  const barriers = createIndex(barrierLines, (line) => line);
  return [true, false].flatMap((stepFree) => {
    const alike = drawn.filter(({ tags }) => isStepFree(tags) === stepFree);
    // A park around a square does not stand on it.
    const obstacles = alike.flatMap((square) =>
      standing
        .around(square.polygon[0])
        .filter((each) => each.role === 'building' || each.areaM2 < square.areaM2),
    );
    const cutters = [
      ...grow(
        unique(obstacles).map(({ polygon }) => polygon),
        -0.05,
      ),
      ...thicken(unique(alike.flatMap(({ polygon }) => barriers.around(polygon[0]))), 0.1),
    ];
    return subtract(
      grow(
        alike.map(({ polygon }) => polygon),
        EDGE_SLACK_M,
      ),
      cutters,
    )
      .filter((polygon) => areaOf(polygon) > 10)
      .map((polygon) => ({ polygon, traits: { stepFree } }));
  });
}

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

/** Joins the paths and entrances around a square by straight lines across it. */
export function crossSquare(graph, { polygon, traits }, tracks, looseNodes) {
  const walls = createWalls(segmentsOfRings(polygon));
  const inner = grow([polygon], -EDGE_SLACK_M * 0.8);
  const entering = inner
    .flatMap(segmentsOfRings)
    .flatMap((side) => tracks.crossings(...side))
    .filter(({ edge }) => !edge.traits.isOffGround && edge.traits.kind !== 'stairs')
    .map((spot) => tracks.nodeAt(spot, 0.15));
  const ends = unique([...entering, ...looseNodes].map(current)).filter(({ at }) =>
    contains(polygon, at),
  );
  if (!ends.length) return;
  const { edges } = addSightLines(graph, ends, cornerBerths(polygon), walls, traits);
  const onLines = unique([
    ...ends,
    ...edges.flatMap((edge) => [edge.from, edge.to, ...subdivide(graph, edge)]),
  ]);
  const filled = fillers(polygon, walls, onLines).map((at) => graph.addNode(at));
  linkNeighbours(graph, [...onLines, ...filled], walls, traits);
}
