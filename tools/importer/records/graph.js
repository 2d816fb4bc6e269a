import { compassDeg, haversineM } from '../../../src/utils/geo.js';
import { compareText } from '../../collections.js';
import { edgesOf } from '../graph/Graph.js';
import { withoutBlanks } from './geometry.js';

/** A Map from each node of the graph to its record. Ids count along each floor, west to east. */
export function nodeRecords(graph, geometry) {
  const entries = [...graph.nodes].map((node) => {
    const [lng, lat] = geometry.position(node.at);
    const building = node.storey && (node.building ?? node.storey.block.buildingAt(node.at));
    const facingDeg = node.facing && Math.round(compassDeg(...node.facing)) % 360;
    return [
      node,
      { lng, lat, level: node.storey?.floor, buildingId: building?.id, kind: node.kind, facingDeg },
    ];
  });
  entries.sort(
    ([, a], [, b]) =>
      compareText(a.buildingId ?? '', b.buildingId ?? '') ||
      (a.level ?? 0) - (b.level ?? 0) ||
      a.lng - b.lng ||
      a.lat - b.lat,
  );
  return new Map(
    entries.map(([node, record], i) => [
      node,
      withoutBlanks({ id: `n${i.toString(36)}`, ...record }),
    ]),
  );
}

export function edgeRecords(nodes) {
  return edgesOf(nodes.keys()).map(({ from, to, traits }) => {
    const [a, b] = [nodes.get(from), nodes.get(to)];
    // Rounded up, since an edge shorter than its straight line would slow the router.
    const metres = Math.max(haversineM(a.lng, a.lat, b.lng, b.lat), traits.leastM ?? 0.01);
    return withoutBlanks({
      fromId: a.id,
      toId: b.id,
      lengthM: Math.ceil(metres * 100) / 100,
      kind: traits.kind,
      stepFree: traits.stepFree && !from.stepped && !to.stepped,
      bidirectional: !traits.oneWay,
      escalator: traits.escalator || undefined,
      incline: traits.incline,
      unmapped: traits.unmapped,
    });
  });
}
