import { generatedNames, withAudience } from '../importer/labels.js';

/** Whether a place has an English name from its map or list, and not a generated "Room 101". */
export function hasOwnEnglishName(place) {
  if (!place.nameEn || !place.generatedLabel) return Boolean(place.nameEn);
  return place.nameEn !== withAudience({ ...place, ...generatedNames(place) }).nameEn;
}
