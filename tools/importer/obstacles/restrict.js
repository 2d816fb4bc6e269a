import { ascending, createJoins } from '../../collections.js';
import { between, dot, minus, segmentsOfLine } from '../geometry/vectors.js';
import { endsOf, lengthOf } from '../graph/Graph.js';
import { strictestOf } from '../tags/passage.js';
import { oppositeIncline } from '../tags/wayTraits.js';

// Shorter edges would have no clear direction once their ends are rounded.
const SHORTEST_PIECE_M = 0.3;
const STEP_FREE_FIRST_M = 1000;

/** Where to cut an edge, as fractions, so that each crossing lies within pieces of its own. */
function cutsFor(crossings, lengthM) {
  const least = SHORTEST_PIECE_M / lengthM;
  const piece = least * 1.1;
  const cuts = [0];
  const wanted = crossings.flatMap(({ start, end }) => {
    const padding = Math.max(0, piece - (end - start)) / 2;
    // One at an end of the edge gets its whole piece on one side.
    return [Math.min(start - padding, 1 - piece), Math.max(end + padding, piece)];
  });
  for (const cut of wanted.sort(ascending)) {
    if (cut - cuts.at(-1) >= least && 1 - cut >= least) cuts.push(cut);
  }
  return [...cuts, 1];
}

function linkPiece(graph, from, to, traits, obstacles) {
  const heading = minus(to.at, from.at);
  const steps = traits.kind === 'walk' && obstacles.find(({ isSteps }) => isSteps);
  const rises = steps?.upward && dot(steps.upward, heading) > 0;
  const strict = {
    ...traits,
    ...strictestOf([traits, ...obstacles.map(({ passage }) => passage)]),
    ...(steps && { kind: 'stairs', incline: steps.upward && (rises ? 'up' : 'down') }),
  };
  const { oneWay } = obstacles.find((obstacle) => obstacle.oneWay) ?? {};
  if (!oneWay || traits.oneWay) graph.link(from, to, strict);
  else if (dot(oneWay, heading) > 0) graph.link(from, to, { ...strict, oneWay: true });
  else graph.link(to, from, { ...strict, oneWay: true, incline: oppositeIncline(strict.incline) });
}

/**
 * Gives the stretches of `edges` that cross obstacles the strictest passage of them.
 * @returns {{ obstacle: object, edge: object, at: number[] }[]} the crossings
 */
export function restrictEdges(graph, edges, obstacles) {
  return edges.flatMap((edge) => {
    const crossings = obstacles.across(edge);
    if (!crossings.length) return [];
    const pointAt = (fraction) => between(...endsOf(edge), fraction);
    const storey = edge.from.storey && edge.to.storey;
    const stops = cutsFor(crossings, lengthOf(edge)).map((fraction) => ({
      fraction,
      node: [edge.from, edge.to][fraction] ?? graph.addNode(pointAt(fraction), { storey }),
    }));
    graph.unlink(edge);
    for (const [a, b] of segmentsOfLine(stops)) {
      const held = crossings
        .filter(({ start, end }) => start < b.fraction - 1e-9 && end > a.fraction + 1e-9)
        .map(({ obstacle }) => obstacle);
      linkPiece(graph, a.node, b.node, edge.traits, held);
    }
    return crossings.map(({ obstacle, start }) => ({ obstacle, edge, at: pointAt(start) }));
  });
}

/** Removes closed ways, and the private ones that would only be short cuts. */
export function removeForbiddenEdges(graph) {
  const joins = createJoins();
  const { edges } = graph;
  const having = (access) => edges.filter(({ traits }) => traits.access === access);
  for (const edge of having('closed')) graph.unlink(edge);
  for (const edge of having('public')) joins.join(edge.from, edge.to);
  const costOf = (edge) => lengthOf(edge) + (edge.traits.stepFree ? 0 : STEP_FREE_FIRST_M);
  for (const edge of having('private').sort((a, b) => costOf(a) - costOf(b))) {
    if (!joins.join(edge.from, edge.to)) graph.unlink(edge);
  }
}
