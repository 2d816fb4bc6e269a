import { describer } from '../describe.js';
import { findCutOff } from './cutOff.js';
import { findErrors } from './errors.js';
import { reachability } from './reachability.js';
import { tallyOf } from './tally.js';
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

/**
 * Checks a campus whose fields fit the schema.
 * @param {object[]} [notes] the importer's findings, which may know why a place is cut off
 * @param {object} [knownReach] its `reachability`, where an import has found that already
 * @returns {{ findings: object[], reach: object, tally: object }}
 */
export function checkCampus(campus, notes = [], knownReach = undefined) {
  const describe = describer(campus);
  const sound = soundPart(campus, describe);
  const reach = knownReach ?? reachability(sound);
  const findings = [
    ...findErrors(campus, describe),
    ...findCutOff(sound, reach, describe, notes),
    ...findWarnings(sound, describe),
  ];
  return { findings, reach, tally: tallyOf(campus, reach) };
}
