/** The floor that a node, place or step is on; null outdoors. */
export const floorOf = ({ buildingId, level }) =>
  buildingId != null && level != null ? { buildingId, level } : null;

/** Floors climbed from one node to another; negative going down, and none with an outdoor end. */
export const floorsClimbed = (from, to) =>
  from.level == null || to.level == null ? 0 : to.level - from.level;
