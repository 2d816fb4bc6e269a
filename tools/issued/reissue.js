import { describer } from '../describe.js';
import { error, subjectText } from '../findings.js';
import { proposeAnchors } from '../signs/proposeAnchors.js';
import { keepPlaceIds } from './placeIds.js';
import { issueQrCodes } from './qrCodes.js';

const droppedCodeError = (sign) =>
  error(
    sign,
    'This QR code was issued, and the map no longer has it',
    `To keep its sign working, add a node there with qr=${sign.id}. If its sign is down or was never hung, import with --allow-removals.`,
  );

/**
 * Gives a freshly imported campus the place ids and QR codes that were issued before.
 * @returns the campus, the entries of its new record, a line for each thing that was removed or
 *   moved, and an error for each QR code that is gone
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
  const textOf = (entry) => subjectText(subjectOf(entry));
  return {
    campus: { ...campus, places: ids.places, qrAnchors: codes.qrAnchors },
    entries: { places: ids.entries, qrAnchors: codes.entries },
    changes: [
      ...ids.removed.map((place) => `Removed place ${textOf(place)}.`),
      ...codes.dropped.map((sign) => `Removed QR code ${textOf(sign)}. Take its sign down.`),
      ...codes.moved.map(
        ([sign, old]) =>
          `Moved QR code ${textOf(old)} to ${subjectOf(sign).where}. Move its sign there.`,
      ),
    ],
    droppedCodeErrors: codes.dropped.map(subjectOf).map(droppedCodeError),
  };
}
