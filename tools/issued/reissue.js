import { describer } from '../describe.js';
import { error } from '../findings.js';
import { proposeAnchors } from '../signs/proposeAnchors.js';
import { keepPlaceIds } from './placeIds.js';
import { issueQrCodes } from './qrCodes.js';

/**
 * Gives a freshly imported campus the place ids and QR codes that were issued before.
 * @returns the campus, the entries of its new record, and what is gone as subjects of findings
 */
export function reissue(campus, issued) {
  const ids = keepPlaceIds(campus.places, issued.places);
  const codes = issueQrCodes(campus, proposeAnchors(campus), issued.qrAnchors);

  const describe = describer(campus);
  const subjectOf = ({ id, code, name, building, level, at }) => ({
    id: id ?? code,
    name,
    where: describe.spotOf({ buildingId: building, level }, at),
  });
  return {
    campus: { ...campus, places: ids.places, qrAnchors: codes.qrAnchors },
    entries: { places: ids.entries, qrAnchors: codes.entries },
    removedPlaces: ids.removed.map(subjectOf),
    removedCodes: codes.dropped.map(subjectOf),
  };
}

export const droppedCodeError = (sign) =>
  error(
    sign,
    'This QR code was issued, and the map no longer has it',
    `To keep its sign working, add a node there with qr=${sign.id}. If its sign is down or was never hung, import with --allow-removals.`,
  );
