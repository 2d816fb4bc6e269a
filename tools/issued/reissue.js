import { reachability } from '../check/reachability.js';
import { describer } from '../describe.js';
import { error, subjectText, warning } from '../findings.js';
import { proposeAnchors } from '../signs/proposeAnchors.js';
import { keepPlaceIds } from './placeIds.js';
import { issueQrCodes } from './qrCodes.js';

const droppedCodeError = (sign) =>
  error(
    sign,
    'This QR code was printed, and the map no longer has it',
    `To keep its sign working, add a node there with qr=${sign.id}. If its sign is down or was never hung, import with --allow-removals.`,
  );

const misusedCodeError = (sign, old) =>
  error(
    sign,
    'This QR code was printed for another sign',
    `That one is ${subjectText(old)}. Give this anchor its own code, or qr=yes.`,
  );

const strandedCodeWarning = (sign) =>
  warning(
    sign,
    'This QR sign hangs on something closed, so it keeps its code and no route starts there',
    'It works again when the way opens.',
  );

const IN_DOUBT =
  ' Its code, name and spot no longer point to one room, so favourites lose it. To keep it, undo the edit, see that the room has a name, and change one of the three in each import.';

/**
 * Gives a freshly imported campus the place ids and QR codes that were issued before.
 * @param {{ allowRemovals?: boolean, isClosedAt?: Function }} [options] whether printed QR codes may
 *   be dropped, and the importer's test of a spot
 * @returns the campus, its `reach`, the entries of its new record, a line for each thing that was removed or
 *   moved, and an error for each printed QR code that is gone or is on another sign
 */
export function reissue(campus, issued, { allowRemovals, isClosedAt = () => false } = {}) {
  const ids = keepPlaceIds(campus, issued.places);
  const reach = reachability(campus);
  const codes = issueQrCodes(campus, proposeAnchors(campus, reach), issued.qrAnchors, {
    moveOf: ids.moveOf,
    isClosedAt,
    reach,
  });

  const describe = describer(campus);
  const subjectOf = ({ id, code, name, building, level, at }) => ({
    id: id ?? code,
    name,
    where: describe.spotOf({ buildingId: building, level }, at),
  });
  const textOf = (entry) => subjectText(subjectOf(entry));
  return {
    campus: {
      ...campus,
      nodes: [...campus.nodes, ...codes.stranded.map(({ loneNode }) => loneNode)],
      places: ids.places,
      qrAnchors: codes.qrAnchors,
    },
    reach,
    entries: { places: ids.entries, qrAnchors: codes.entries },
    changes: [
      ...ids.retired.map((old) => `Removed place ${textOf(old)}.${old.isInDoubt ? IN_DOUBT : ''}`),
      ...codes.dropped.map((sign) => `Removed QR code ${textOf(sign)}. Take its sign down.`),
      ...codes.moved.map(
        ({ sign, old }) =>
          `Moved QR code ${textOf(old)} to ${subjectOf(sign).where}. Move its sign there.`,
      ),
    ],
    findings: [
      ...codes.stranded.map(subjectOf).map(strandedCodeWarning),
      ...(allowRemovals ? [] : codes.dropped.map(subjectOf).map(droppedCodeError)),
      ...codes.misused.map(({ sign, old }) => misusedCodeError(subjectOf(sign), subjectOf(old))),
    ],
  };
}
