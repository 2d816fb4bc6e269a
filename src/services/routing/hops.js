import { NONE } from './skeleton.js';

/**
 * Every move that a search can make, in one table: the graph's links, then the skeleton's arcs,
 * then the shortcuts. Node n's shortcuts run from `firstShortcut[n]` to `firstShortcut[n + 1]`.
 */
export function listHops(graph, skeleton, shortcutsFrom) {
  const { nodes, linkTo, linkBack } = graph;
  const { arcFrom, arcLink, onward } = skeleton;
  const arcsStart = linkTo.length;
  const shortcutsStart = arcsStart + arcLink.length;

  const shortcuts = [];
  const firstShortcut = new Int32Array(nodes.length + 1);
  for (let node = 0; node <= nodes.length; node++) {
    firstShortcut[node] = shortcutsStart + shortcuts.length;
    if (shortcutsFrom.has(node)) shortcuts.push(...shortcutsFrom.get(node));
  }

  function column(ofLinks, ofArcs, field) {
    const values = new ofLinks.constructor(shortcutsStart + shortcuts.length);
    values.set(ofLinks);
    values.set(ofArcs, arcsStart);
    values.set(
      shortcuts.map((shortcut) => shortcut[field]),
      shortcutsStart,
    );
    return values;
  }

  /** The node that a hop starts from. */
  function originOf(hop) {
    if (hop < arcsStart) return linkTo[linkBack[hop]];
    return arcFrom[
      hop < shortcutsStart ? hop - arcsStart : shortcuts[hop - shortcutsStart].arcs[0]
    ];
  }

  function addLinksOfArc(arc, links) {
    for (let link = arcLink[arc]; link !== NONE; link = onward[link]) links[links.length] = link;
  }

  /** Adds to `links` those that a hop is made of. */
  function addLinksOf(hop, links) {
    if (hop < arcsStart) links.push(hop);
    else if (hop < shortcutsStart) addLinksOfArc(hop - arcsStart, links);
    else for (const arc of shortcuts[hop - shortcutsStart].arcs) addLinksOfArc(arc, links);
  }

  return {
    arcsStart,
    firstShortcut,
    hopTo: column(linkTo, skeleton.arcTo, 'to'),
    hopCost: column(graph.linkCost, skeleton.arcCost, 'cost'),
    hopAccess: column(graph.linkAccess, skeleton.arcAccess, 'access'),
    originOf,
    addLinksOf,
  };
}
