import { describer } from '../describe.js';
import { findErrors } from './errors.js';
import { findWarnings } from './warnings.js';

/** The campus without what points at missing nodes, which has been reported as an error. */
function soundPart(campus, { nodeById }) {
  const exists = (id) => nodeById.has(id);
  return {
    ...campus,
    places: campus.places
      .filter((place) => exists(place.doorNodeId))
      .map((place) => ({ ...place, otherDoorNodeIds: place.otherDoorNodeIds?.filter(exists) })),
    edges: campus.edges.filter((edge) => exists(edge.fromId) && exists(edge.toId)),
    qrAnchors: campus.qrAnchors.filter((anchor) => exists(anchor.nodeId)),
  };
}

/** The errors and warnings of a campus, as findings. */
export function checkCampus(campus) {
  const describe = describer(campus);
  return [...findErrors(campus, describe), ...findWarnings(soundPart(campus, describe), describe)];
}
