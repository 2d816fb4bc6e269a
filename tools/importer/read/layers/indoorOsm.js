// IndoorOSM, the scheme before Simple Indoor Tagging, says `buildingpart` for `indoor`.
const INDOOR_BY_PART = {
  room: 'room',
  verticalpassage: 'room',
  corridor: 'corridor',
  hall: 'area',
};

/** A part whose level is only in a relation stays as it is, and is reported as not read. */
export function withIndoorOsmRead(tags) {
  if (!tags.level || !Object.hasOwn(INDOOR_BY_PART, tags.buildingpart)) return tags;
  const { buildingpart, ...others } = tags;
  return { indoor: INDOOR_BY_PART[buildingpart], ...others };
}
