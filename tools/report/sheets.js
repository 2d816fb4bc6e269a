import { ringsContain } from '../../src/utils/geo.js';
import { groupBy, mapById } from '../collections.js';
import { floorKey } from '../describe.js';

const OUTDOORS = { buildingId: undefined, level: undefined };

/**
 * Sorts a campus and its findings onto the report's sheets: the grounds, then each floor.
 * @param {object[]} sketches the importer's shapes of each floor, in metres
 * @returns {object[]} a sheet has its `building`, `level` and `sketch`, and what lies on it
 */
export function sheetsOf(campus, sketches, findings) {
  const nodeById = mapById(campus.nodes);
  const sketchOf = new Map(sketches.map((sketch) => [floorKey(sketch), sketch]));
  const floors = campus.buildings.flatMap((building) =>
    building.floors.map((level) => ({ building, buildingId: building.id, level })),
  );
  const keys = new Set(floors.map(floorKey));
  // What is in a building with no plan shows on the grounds.
  const sheetKey = (located) => floorKey(keys.has(floorKey(located)) ? located : OUTDOORS);

  function floorOfFinding({ buildingId, level, position }) {
    if (level == null) return OUTDOORS;
    const isAround = ({ outline }) => ringsContain(outline.coordinates.slice(0, 1), ...position);
    return {
      buildingId: buildingId ?? campus.buildings.find(isAround)?.id,
      level: Math.floor(level),
    };
  }

  const links = campus.edges
    .map((edge) => ({ ...edge, ends: [edge.fromId, edge.toId].map((id) => nodeById.get(id)) }))
    .filter(({ ends }) => ends.every(Boolean))
    .flatMap((edge) => [...new Set(edge.ends.map(sheetKey))].map((key) => ({ ...edge, key })));
  const signs = campus.qrAnchors
    .map((anchor) => ({ ...anchor, node: nodeById.get(anchor.nodeId) }))
    .filter(({ node }) => node);
  const contents = {
    nodes: groupBy(campus.nodes, sheetKey),
    edges: groupBy(links, ({ key }) => key),
    places: groupBy(
      campus.places.filter(({ type, undrawn }) => type !== 'building' && !undrawn),
      sheetKey,
    ),
    signs: groupBy(signs, ({ node }) => sheetKey(node)),
    findings: groupBy(
      findings.filter(({ position }) => position),
      (finding) => sheetKey(floorOfFinding(finding)),
    ),
  };
  return [OUTDOORS, ...floors].map((floor, index) => ({
    ...floor,
    id: `sheet-${index}`,
    sketch: sketchOf.get(floorKey(floor)),
    ...Object.fromEntries(
      Object.entries(contents).map(([part, bySheet]) => [part, bySheet.get(floorKey(floor)) ?? []]),
    ),
  }));
}
