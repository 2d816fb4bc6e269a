/** The node ids of a place's doors, the main one first. */
export const doorsOf = (place) => [place.doorNodeId].concat(place.otherDoorNodeIds ?? []);
