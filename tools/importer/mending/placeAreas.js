import { createDrawnBuildingFinder } from '../layout/buildings.js';
import { groundKindOf } from '../tags/roles.js';

const isPlaceArea = ({ role, tags, levels }) =>
  role === 'ground' && levels.length > 0 && !groundKindOf(tags);

/**
 * A café or an office that is an area on a floor, and no room, is a point in its middle. Nothing says
 * that it has walls, and it may lie over rooms and corridors.
 */
export function withPlaceAreasAsPoints(features) {
  if (!features.some(isPlaceArea)) return features;
  const buildingAt = createDrawnBuildingFinder(features);
  return features.map((feature) =>
    isPlaceArea(feature) && buildingAt(feature.at)
      ? { ...feature, role: 'spot', polygon: undefined }
      : feature,
  );
}
