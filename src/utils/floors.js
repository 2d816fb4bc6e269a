/** The floor that a node, place or step is on; null outdoors. */
export const floorOf = ({ buildingId, level }) =>
  buildingId != null && level != null ? { buildingId, level } : null;
