/** The names of a building or place, which a step keeps so that it can be worded alone. */
export const nameFor = ({ nameAr, nameEn }) => (nameEn ? { nameAr, nameEn } : { nameAr });

/** A place as something to walk to: its names, its code, and whether it is known by a `door`. */
export function placeGoal(place) {
  const goal = { type: 'place', label: nameFor(place) };
  if (place.code) goal.label.code = place.code;
  if (place.buildingId != null && !place.doorless && place.type !== 'building') goal.door = true;
  return goal;
}

/** A goal as the landmark of a turn. */
export const landmarkOf = (relation, { type, label, door }) => {
  const landmark = { relation, type };
  if (label) landmark.label = label;
  if (door) landmark.door = door;
  return landmark;
};
