/** The names of a building or place, which a step keeps so that it can be worded alone. */
export const nameFor = ({ nameAr, nameEn }) => (nameEn ? { nameAr, nameEn } : { nameAr });

/** A place as something to walk to: its names and the code on its door. */
export function placeGoal(place) {
  const label = nameFor(place);
  if (place.code) label.code = place.code;
  return { type: 'place', label };
}
