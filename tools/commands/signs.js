import path from 'node:path';
import { labelOf } from '../../src/i18n/names.js';
import { campusFileIn, readBuiltCampus } from '../campus/builtFolder.js';
import { compareText, mapById } from '../collections.js';
import { fileError, writeTogether } from '../files.js';
import { shownPath } from '../paths.js';
import { hangingDescriber } from '../signs/hanging.js';
import { signsPdf } from '../signs/signsPdf.js';
import { counted, print, progressPrinter } from '../terminal.js';

/** The anchors in the order of a walk with the stack of signs: by building, then by floor. */
function inHangingOrder({ qrAnchors, nodes }) {
  const nodeById = mapById(nodes);
  const nodeOf = ({ nodeId }) => nodeById.get(nodeId) ?? {};
  return qrAnchors.toSorted(
    (a, b) =>
      compareText(nodeOf(a).buildingId ?? '', nodeOf(b).buildingId ?? '') ||
      (nodeOf(a).level ?? 0) - (nodeOf(b).level ?? 0),
  );
}

/** The `signs` command. */
export async function run(options) {
  if (path.extname(options.out).toLowerCase() !== '.pdf') {
    throw fileError(options.out, 'the signs are a PDF, so --out takes a name that ends in .pdf.');
  }
  const campus = readBuiltCampus(options.campus);
  const anchors = inHangingOrder(campus);
  if (anchors.length === 0) {
    const advice = 'Add an entrance, or a node with qr=yes, to the map and import it again.';
    throw fileError(campusFileIn(options.campus), `the campus has no QR anchors. ${advice}`);
  }

  const hangingOf = hangingDescriber(campus);
  writeTogether([[options.out, await signsPdf(anchors, hangingOf, progressPrinter())]]);
  print([
    ...anchors.map(
      (anchor, index) =>
        `Page ${index + 1}: ${anchor.code} "${labelOf(anchor, 'en')}". Where: ${hangingOf(anchor)}.`,
    ),
    `Wrote ${counted(anchors.length, 'A4 sign')} to ${shownPath(options.out)}.`,
  ]);
}
