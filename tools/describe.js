import { floorName, nameOf } from '../src/i18n/names.js';
import { mapById } from './collections.js';

/** Equal for records that are on one floor of one building. */
export const floorKey = ({ buildingId, level }) => JSON.stringify([buildingId, level]);

/** A position as messages give it, which can be pasted into QGIS. */
export const atText = ([lng, lat]) => `at ${lng.toFixed(6)},${lat.toFixed(6)}`;

function whereOutline({ outline }) {
  const corner = outline?.coordinates[0]?.[0];
  return corner && atText(corner);
}

/** Returns a function that names the building and floor of a place or node. */
export function floorDescriber(campus, language = 'en') {
  const buildingById = mapById(campus.buildings);
  return ({ buildingId, level }) => {
    if (buildingId == null) return language === 'ar' ? 'في الخارج' : 'outdoors';
    const building = buildingById.get(buildingId);
    const parts = [building ? nameOf(building, language) : buildingId];
    if (level != null) parts.push(floorName(level, language));
    return parts.join(language === 'ar' ? '، ' : ', ');
  };
}

/** Returns functions that say where things are, and that make the subjects of findings. */
export function describer(campus) {
  const buildingById = mapById(campus.buildings);
  const nodeById = mapById(campus.nodes);
  const floorText = floorDescriber(campus);

  const spotOf = (located, position) => `${floorText(located)}, ${atText(position)}`;

  function whereNode(nodeId) {
    const node = nodeById.get(nodeId);
    return node && spotOf(node, [node.lng, node.lat]);
  }

  return {
    buildingById,
    nodeById,
    floorText,
    spotOf,
    building: (building) => ({
      id: building.id,
      name: building.nameAr,
      where: whereOutline(building),
    }),
    floor: (floor) => ({ id: floor.buildingId, where: floorText(floor) }),
    place: (place) => ({ id: place.id, name: place.nameAr, where: spotOf(place, place.centroid) }),
    node: (node) => ({ id: node.id, where: spotOf(node, [node.lng, node.lat]) }),
    edge: ({ fromId, toId }) => ({
      id: `${fromId}→${toId}`,
      where: whereNode(fromId) ?? whereNode(toId),
    }),
    anchor: ({ code, labelAr, nodeId }) => ({ id: code, name: labelAr, where: whereNode(nodeId) }),
  };
}
