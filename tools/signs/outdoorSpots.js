import { nameOf } from '../../src/i18n/names.js';
import { doorsOf } from '../../src/utils/doors.js';
import { groupBy, mapById } from '../collections.js';

/** Returns a function that gives the outdoor nodes next to a node, with the edge to each. */
function doorstepFinder({ nodes, edges }) {
  const nodeById = mapById(nodes);
  const doorsteps = edges
    .flatMap((edge) => [
      { edge, doorId: edge.fromId, node: nodeById.get(edge.toId) },
      { edge, doorId: edge.toId, node: nodeById.get(edge.fromId) },
    ])
    .filter(({ doorId, node }) => nodeById.get(doorId).buildingId && !node.buildingId);
  const byDoor = groupBy(doorsteps, ({ doorId }) => doorId);
  return (doorId) => byDoor.get(doorId) ?? [];
}

const anchorAt = (place, nodeId = place.doorNodeId) => ({
  nodeId,
  labelAr: place.nameAr,
  labelEn: nameOf(place, 'en'),
  proposed: place.type,
});

/**
 * Anchors at the named gates, and outside each building that has listed rooms and no plan. A campus
 * with no rooms at all has one outside every building.
 * @returns {{ usable: object[], spare: object[] }} `spare` are outside every other entrance, where
 *   a sign that was issued may stay once its building is drawn
 */
export function outdoorAnchors(campus) {
  const buildingById = mapById(campus.buildings);
  const doorstepsOf = doorstepFinder(campus);
  const ofType = (type) => campus.places.filter((place) => place.type === type);
  const buildings = ofType('building');
  const rooms = campus.places.filter(({ type, buildingId }) => buildingId && type !== 'building');
  const withRooms = new Set(rooms.map(({ buildingId }) => buildingId));

  // Where the entrance is only a guess, the sign stands on the path, which is known.
  const standingNodeId = ({ doorNodeId }) =>
    doorstepsOf(doorNodeId).find(({ edge }) => edge.unmapped)?.node.id ?? doorNodeId;
  return {
    usable: [
      ...ofType('gate')
        .filter(({ generatedLabel }) => !generatedLabel)
        .map((gate) => anchorAt(gate)),
      ...buildings
        .filter(({ buildingId }) => buildingById.get(buildingId).floors.length === 0)
        .filter(({ buildingId }) => withRooms.size === 0 || withRooms.has(buildingId))
        .map((building) => anchorAt(building, standingNodeId(building))),
    ],
    spare: buildings.flatMap((building) =>
      doorsOf(building)
        .flatMap(doorstepsOf)
        .map(({ node }) => anchorAt(building, node.id)),
    ),
  };
}
