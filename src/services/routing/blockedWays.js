const KIND_OF_EDGE = { lift: 'elevator', stairs: 'stairs', ramp: 'ramp' };

/** Closes every edge of one kind that can be reached from `start` over such edges. */
function closeShaft({ edges, firstLink, linkTo, linkEdge }, start, kind, closed) {
  const reached = new Set([start]);
  for (const node of reached) {
    for (let link = firstLink[node]; link < firstLink[node + 1]; link++) {
      if (edges[linkEdge[link]].kind !== kind) continue;
      closed.add(linkEdge[link]);
      reached.add(linkTo[link]);
    }
  }
}

/** Closes the edges that cross a building's wall at an entrance. */
function closeEntrance({ nodes, firstLink, linkTo, linkEdge }, node, closed) {
  const buildingId = nodes[node].buildingId ?? null;
  for (let link = firstLink[node]; link < firstLink[node + 1]; link++) {
    if ((nodes[linkTo[link]].buildingId ?? null) !== buildingId) closed.add(linkEdge[link]);
  }
}

/** The indexes of the edges that a list of `step.blockable` values closes, or null for none. */
export function closedEdges(graph, avoid) {
  if (!avoid?.length) return null;
  const closed = new Set();
  for (const { kind, nodeIds } of avoid) {
    for (const node of nodeIds.map(graph.indexOf)) {
      if (kind === 'entrance') closeEntrance(graph, node, closed);
      else closeShaft(graph, node, KIND_OF_EDGE[kind], closed);
    }
  }
  return closed;
}
