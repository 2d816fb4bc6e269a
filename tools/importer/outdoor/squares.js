import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import {
  areaOf,
  contains,
  grow,
  nearestOnOutline,
  partsWiderThan,
  polygonsOf,
  subtract,
  withGapsClosed,
} from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { directionTo, moved, segmentsOfRings } from '../geometry/vectors.js';
import { current } from '../graph/Graph.js';
import { NARROWEST_PASSAGE_M } from '../indoor/halls.js';
import { isImpassable } from '../obstacles/obstacle.js';
import { wireAround } from '../obstacles/wireAround.js';
import { pointsOf } from '../read/features.js';
import { isSteps, passageOf } from '../tags/passage.js';
import { groundKindOf } from '../tags/roles.js';
import { isSet } from '../tags/values.js';
import { heightOf } from '../tags/wayTraits.js';
import { wireOpenArea } from './openArea.js';
import { WIDEST_GAP_M } from './pathGaps.js';

// A path that is drawn along a square's side runs just inside it.
const MARGIN_M = 0.06;
const DRAWING_SLIP_M = 0.6;
const SMALLEST_SQUARE_M2 = 2;

const isPaving = ({ tags }) =>
  groundKindOf(tags) === 'square' && passageOf(tags).access !== 'closed' && !isSet(tags.tunnel);

/** What cannot be walked over on some ground: buildings, fences, closed ground, and smaller areas of `kinds`. */
export function createBlockerFinder({ buildings, outdoors }, obstacles) {
  const standing = createIndex([...buildings.enclosed, ...outdoors.areas], pointsOf);
  return (polygons, kinds) => {
    // A park around a square does not stand on it.
    const standsOn = (polygon) => (each) =>
      each.role === 'building' ||
      (kinds.includes(groundKindOf(each.tags)) && each.areaM2 < areaOf(polygon));
    const things = polygons.flatMap((polygon) =>
      standing.around(polygon[0]).filter(standsOn(polygon)),
    );
    const shut = polygons.flatMap((polygon) => obstacles.on(polygon)).filter(isImpassable);
    return [...grow(polygonsOf(uniq(things)), -0.05), ...polygonsOf(uniq(shut))];
  };
}

/** Fills the narrow gaps between squares, but for those that steps show to be a change of level. */
function withSlipsMended(polygons, steps) {
  const slips = subtract(withGapsClosed(polygons, DRAWING_SLIP_M), polygons);
  return [...polygons, ...slips.filter((slip) => !steps.some(({ at }) => contains(slip, at)))];
}

/** The open paving of the map's squares, less what stands on them, as `{ polygon, height, level? }`. */
export function findSquares({ areas, ways }, blockersOn) {
  const steps = ways.filter(({ tags }) => isSteps(tags));
  const byHeight = groupBy(areas.filter(isPaving), ({ tags }) => heightOf(tags));
  return [...byHeight].flatMap(([height, drawn]) => {
    const level = drawn.some(({ tags }) => tags.level) ? height : undefined;
    const paving = grow(withSlipsMended(polygonsOf(drawn), steps), MARGIN_M);
    const open = height
      ? paving
      : subtract(paving, blockersOn(polygonsOf(drawn), ['water', 'green']));
    return partsWiderThan(open, NARROWEST_PASSAGE_M)
      .filter((polygon) => areaOf(polygon) > SMALLEST_SQUARE_M2)
      .map((polygon) => ({ polygon, height, level }));
  });
}

/**
 * The node by which a path that stops short of a square steps onto it. Where the gap is more than a
 * slip, it is for `bridgePathGaps` to join the two.
 */
function steppedOnto(graph, { polygon }, node, walls, traits) {
  if (contains(polygon, node.at)) return [node];
  const { point, distance: gapM } = nearestOnOutline(polygon, node.at);
  const isPathEnd = node.edges.size === 1 && [...node.edges][0].traits.isDrawn;
  if (gapM > (isPathEnd ? WIDEST_GAP_M : DRAWING_SLIP_M) || !walls.isClear(node.at, point))
    return [];
  const inside = moved(point, directionTo(node.at, point), 0.1);
  if (!contains(polygon, inside)) return [];
  const stepped = graph.addNode(inside);
  if (gapM <= DRAWING_SLIP_M) graph.link(node, stepped, traits);
  return [stepped];
}

/**
 * Joins the paths and entrances around a square by straight lines across it.
 * @param {object[]} looseNodes where paths stop or change kind, doorsteps, and places
 * @returns {object[]} its narrow gaps, as obstacles
 */
export function crossSquare(graph, square, { tracks, looseNodes, walls, obstacles }) {
  const { polygon, height, level } = square;
  const isLevel = ({ traits }) => traits.height === height || (!height && !traits.isOffGround);
  const entering = grow([polygon], -MARGIN_M / 2)
    .flatMap(segmentsOfRings)
    .flatMap((side) => tracks.crossings(...side))
    .filter(({ edge }) => isLevel(edge) && !['stairs', 'elevator'].includes(edge.traits.kind))
    .map((spot) => tracks.nodeAt(spot, MARGIN_M / 3));
  const mayMeet = (node) =>
    !node.edges.size
      ? (node.height ?? 0) === height
      : [...node.edges].some((edge) => isLevel(edge) || edge.traits.kind !== 'walk');
  const traits = { isOnSquare: true, height, level };
  const stopping = uniq(looseNodes.around(polygon[0], WIDEST_GAP_M).map(current))
    .filter(mayMeet)
    .flatMap((node) => steppedOnto(graph, square, node, walls, traits));
  const terminals = uniq([...entering.map(current), ...stopping])
    .filter(({ at }) => contains(polygon, at))
    .map((node) => ({ node, inside: node.at }));
  return wireAround(
    graph,
    { polygon, terminals, height, marginM: MARGIN_M },
    obstacles,
    (part, own) =>
      wireOpenArea(
        graph,
        part,
        own.map(({ node }) => node),
        traits,
      ),
  );
}
