/** The node ids of a place's doors, the main one first. */
export const doorsOf = ({ doorNodeId, otherDoorNodeIds }) =>
  otherDoorNodeIds ? [doorNodeId, ...otherDoorNodeIds] : [doorNodeId];
