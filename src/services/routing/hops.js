import { NONE } from './skeleton.js';

/**
 * Every move that a search can make, in one table: the graph's links, then the skeleton's arcs,
 * then the gates' shortcuts. Node n's hops of the longest kind that it has run from
 * `firstLongest[n]` to `longestEnd[n]`.
 */
export function listHops(graph, skeleton, shortcuts) {
  const { nodes, firstLink, linkTo, linkBack } = graph;
  const { firstArc, arcFrom, arcLink, onward } = skeleton;
  const arcsStart = linkTo.length;
  const shortcutsStart = arcsStart + arcLink.length;

  function column(ofLinks, ofArcs) {
    const values = new ofLinks.constructor(shortcutsStart + shortcuts.length);
    values.set(ofLinks);
    values.set(ofArcs, arcsStart);
    return values;
  }
  const hopTo = column(linkTo, skeleton.arcTo);
  const hopCost = column(graph.linkCost, skeleton.arcCost);
  const hopAccess = column(graph.linkAccess, skeleton.arcAccess);

  const firstLongest = firstLink.slice(0, nodes.length);
  const longestEnd = firstLink.slice(1);
  for (let arc = 0; arc < arcFrom.length; arc++) {
    firstLongest[arcFrom[arc]] = arcsStart + firstArc[arcFrom[arc]];
    longestEnd[arcFrom[arc]] = arcsStart + arc + 1;
  }
  shortcuts.forEach(({ to, cost, access, arcs }, i) => {
    const hop = shortcutsStart + i;
    const gate = arcFrom[arcs[0]];
    hopTo[hop] = to;
    hopCost[hop] = cost;
    hopAccess[hop] = access;
    if (firstLongest[gate] < shortcutsStart) firstLongest[gate] = hop;
    longestEnd[gate] = hop + 1;
  });

  /** The links by which a search came to `goal`, given the hop that it `cameBy` to each node. */
  function linksTo(goal, cameBy) {
    const backwards = [];
    let count = 0;
    for (let hop = cameBy[goal]; hop !== NONE;) {
      if (hop >= shortcutsStart) {
        const { arcs } = shortcuts[hop - shortcutsStart];
        for (let i = arcs.length - 1; i > 0; i--) backwards[count++] = arcsStart + arcs[i];
        hop = arcsStart + arcs[0];
      }
      backwards[count++] = hop;
      hop = cameBy[hop < arcsStart ? linkTo[linkBack[hop]] : arcFrom[hop - arcsStart]];
    }
    const links = [];
    for (let length = 0; count > 0;) {
      const hop = backwards[--count];
      if (hop < arcsStart) links[length++] = hop;
      else
        for (let link = arcLink[hop - arcsStart]; link !== NONE; link = onward[link])
          links[length++] = link;
    }
    return links;
  }

  return { arcsStart, firstLongest, longestEnd, hopTo, hopCost, hopAccess, linksTo };
}
