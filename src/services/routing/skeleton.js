import { ANYONE, STEP_FREE } from './graph.js';

export const NONE = -1;

/** Removes dead ends, tip first. Each removed node keeps the link that leads out of its dead end. */
function peelDeadEnds({ nodes, firstLink, linkTo }) {
  const wayOut = new Int32Array(nodes.length).fill(NONE);
  const degree = new Int32Array(nodes.length);
  const order = new Int32Array(nodes.length);
  let peeled = 0;
  for (let n = 0; n < nodes.length; n++) degree[n] = firstLink[n + 1] - firstLink[n];
  for (let n = 0; n < nodes.length; n++) {
    let tip = n;
    while (degree[tip] === 1) {
      let link = firstLink[tip];
      while (wayOut[linkTo[link]] !== NONE) link++;
      wayOut[tip] = link;
      degree[tip] = 0;
      order[peeled++] = tip;
      tip = linkTo[link];
      degree[tip]--;
    }
  }
  return { wayOut, degree, deadEnds: order.slice(0, peeled) };
}

/**
 * The graph with its dead ends peeled off and each corridor between two junctions collapsed into
 * one arc. Most of a campus is doors and corridors, so a search has few junctions to visit.
 *
 * Junction n's arcs run from `firstArc[n]` to `firstArc[n + 1]`; other nodes have none. An arc is
 * its first link, `arcLink`, and then `onward[link]` until that is NONE.
 */
export function buildSkeleton(graph) {
  const { nodes, firstLink, linkTo, linkBack, linkCost, linkAccess } = graph;
  const { wayOut, degree, deadEnds } = peelDeadEnds(graph);

  const firstArc = new Int32Array(nodes.length + 1);
  for (let n = 0; n < nodes.length; n++) {
    firstArc[n + 1] = firstArc[n] + (degree[n] > 2 ? degree[n] : 0);
  }
  const arcCount = firstArc[nodes.length];
  const arcLink = new Int32Array(arcCount);
  const arcFrom = new Int32Array(arcCount);
  const arcTo = new Int32Array(arcCount);
  const arcCost = new Float64Array(arcCount);
  const arcAccess = new Uint8Array(arcCount);
  const onward = new Int32Array(linkTo.length).fill(NONE);

  function collapseCorridor(arc, first) {
    let link = first;
    let cost = 0;
    let access = ANYONE | STEP_FREE;
    for (;;) {
      const node = linkTo[link];
      cost += linkCost[link];
      access &= linkAccess[link];
      if (degree[node] > 2) break;
      let next = firstLink[node];
      while (next === linkBack[link] || wayOut[linkTo[next]] !== NONE) next++;
      link = onward[link] = next;
    }
    arcLink[arc] = first;
    arcFrom[arc] = linkTo[linkBack[first]];
    arcTo[arc] = linkTo[link];
    arcCost[arc] = cost;
    arcAccess[arc] = access;
  }

  for (let n = 0, arc = 0; n < nodes.length; n++) {
    if (degree[n] <= 2) continue;
    for (let link = firstLink[n]; link < firstLink[n + 1]; link++) {
      if (wayOut[linkTo[link]] === NONE) collapseCorridor(arc++, link);
    }
  }
  return { wayOut, deadEnds, firstArc, arcLink, arcFrom, arcTo, arcCost, arcAccess, onward };
}
