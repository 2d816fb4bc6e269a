import { NONE } from './skeleton.js';

// With more gates than this, route after route would stop to find shortcuts, so set-up finds them all.
const MOST_GATES_PUT_OFF = 100;

/**
 * Every move that a search can make, in one table: the graph's links, then the skeleton's arcs,
 * then room for each gate's shortcuts, which are filled in when they are first asked for. They
 * begin at `firstShortcut[gate]`, which is 0 for any other node.
 */
export function listHops(graph, skeleton, { gates, shortcutsFrom, mostShortcutsFrom }) {
  const { nodes, linkTo, linkBack } = graph;
  const { arcFrom, arcLink, onward } = skeleton;
  const arcsStart = linkTo.length;
  const shortcutsStart = arcsStart + arcLink.length;

  const firstShortcut = new Int32Array(nodes.length);
  let hopCount = shortcutsStart;
  for (const gate of gates) {
    firstShortcut[gate] = hopCount;
    hopCount += mostShortcutsFrom(gate);
  }

  function column(ofLinks, ofArcs) {
    const values = new ofLinks.constructor(hopCount);
    values.set(ofLinks);
    values.set(ofArcs, arcsStart);
    return values;
  }
  const hopTo = column(linkTo, skeleton.arcTo);
  const hopCost = column(graph.linkCost, skeleton.arcCost);
  const hopAccess = column(graph.linkAccess, skeleton.arcAccess);
  const arcsOfShortcut = new Array(hopCount - shortcutsStart);

  const ends = new Int32Array(nodes.length);
  /** Enters a gate's shortcuts in the table, and returns where they end. */
  function enterShortcuts(gate) {
    let hop = firstShortcut[gate];
    for (const { to, cost, access, arcs } of shortcutsFrom(gate)) {
      hopTo[hop] = to;
      hopCost[hop] = cost;
      hopAccess[hop] = access;
      arcsOfShortcut[hop++ - shortcutsStart] = arcs;
    }
    return hop;
  }
  const shortcutsEnd = (gate) => (ends[gate] ||= enterShortcuts(gate));
  if (gates.length > MOST_GATES_PUT_OFF) gates.forEach(shortcutsEnd);

  /** The links by which a search came to `goal`, given the hop that it `cameBy` to each node. */
  function linksTo(goal, cameBy) {
    const arcsAndLinks = [];
    for (let hop = cameBy[goal]; hop !== NONE;) {
      if (hop >= shortcutsStart) {
        const arcs = arcsOfShortcut[hop - shortcutsStart];
        for (let i = arcs.length - 1; i > 0; i--) arcsAndLinks.push(arcsStart + arcs[i]);
        hop = arcsStart + arcs[0];
      }
      arcsAndLinks.push(hop);
      hop = cameBy[hop < arcsStart ? linkTo[linkBack[hop]] : arcFrom[hop - arcsStart]];
    }
    const links = [];
    for (let i = arcsAndLinks.length - 1; i >= 0; i--) {
      const hop = arcsAndLinks[i];
      if (hop < arcsStart) links.push(hop);
      else
        for (let link = arcLink[hop - arcsStart]; link !== NONE; link = onward[link])
          links.push(link);
    }
    return links;
  }

  return { arcsStart, firstShortcut, shortcutsEnd, hopTo, hopCost, hopAccess, linksTo };
}
