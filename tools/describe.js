import { floorName, nameOf } from '../src/i18n/names.js';
import { mapById } from './collections.js';

/** Equal for records that are on one floor of one building. */
export const floorKey = ({ buildingId, level }) => `${level ?? ''}@${buildingId ?? ''}`;

/** A position as messages give it, which can be pasted into QGIS. */
export const atText = ([lng, lat]) => `at ${lng.toFixed(6)},${lat.toFixed(6)}`;

/** Returns a function that names the building and floor of a place or node. */
export function floorDescriber(campus, language = 'en') {
  const buildingById = mapById(campus.buildings);
  return ({ buildingId, level }) => {
    if (buildingId == null) return language === 'ar' ? 'في الخارج' : 'outdoors';
    const building = buildingById.get(buildingId);
    const parts = [building ? nameOf(building, language) : buildingId];
    if (level != null) parts.push(floorName(level, language, building));
    return parts.join(language === 'ar' ? '، ' : ', ');
  };
}

/** Returns functions that say where things are, and that make the subjects of findings. */
export function describer(campus) {
  const buildingById = mapById(campus.buildings);
  const nodeById = mapById(campus.nodes);
  const floorText = floorDescriber(campus);

  const spotOf = (located, position) => `${floorText(located)}, ${atText(position)}`;

  const pinned = (located, position) => ({
    where: spotOf(located, position),
    position,
    buildingId: located.buildingId,
    level: located.level,
  });

  function atNode(...nodeIds) {
    const node = nodeIds.map((id) => nodeById.get(id)).find(Boolean);
    return node && pinned(node, [node.lng, node.lat]);
  }

  return {
    buildingById,
    nodeById,
    floorText,
    spotOf,
    building: ({ id, nameAr, outline }) => {
      const [[corner]] = outline.coordinates;
      return { id, name: nameAr, where: atText(corner), position: corner };
    },
    floor: ({ buildingId, level }) => {
      const { nameAr, outline } = buildingById.get(buildingId) ?? {};
      const floor = { buildingId, level };
      return {
        id: buildingId,
        name: nameAr,
        where: floorText(floor),
        position: outline?.coordinates[0][0],
        ...floor,
      };
    },
    place: (place) => ({ id: place.id, name: place.nameAr, ...pinned(place, place.centroid) }),
    node: (node) => ({ id: node.id, ...pinned(node, [node.lng, node.lat]) }),
    edge: ({ fromId, toId }) => ({ id: `${fromId}→${toId}`, ...atNode(fromId, toId) }),
    anchor: ({ code, labelAr, nodeId }) => ({ id: code, name: labelAr, ...atNode(nodeId) }),
  };
}
