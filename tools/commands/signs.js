import path from 'node:path';
import { labelOf } from '../../src/i18n/names.js';
import { campusFileIn, readBuiltCampus, readManifest } from '../campus/builtFolder.js';
import { compareText, mapById } from '../collections.js';
import { fileError, holds, writeTogether } from '../files.js';
import { markPrinted } from '../issued/markPrinted.js';
import { recordHomes } from '../issued/recordFiles.js';
import { shownPath } from '../paths.js';
import { hangingDescriber } from '../signs/hanging.js';
import { signsPdf } from '../signs/signsPdf.js';
import { counted, print, printProblem, progressPrinter } from '../terminal.js';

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

const NO_RECORD =
  'warning: The record of this build was not found, so these codes are not marked as printed. Run signs where the campus was imported.';

function recordsToWrite(builtFolder, campus) {
  const manifest = readManifest(builtFolder);
  return manifest && markPrinted(recordHomes(manifest.named, builtFolder), campus);
}

/** Names the copy to keep, which is the last: the one in the campus folder or beside the map. */
function noticeOf(records) {
  if (!records || records.every(([file, text]) => holds(file, text))) return [];
  const [file] = records.at(-1);
  return [`Their codes are marked as printed in ${shownPath(file)}. Keep that file with the map.`];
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
  const records = await recordsToWrite(
    path.dirname(path.resolve(campusFileIn(options.campus))),
    campus,
  );
  const pdf = await signsPdf(campus, anchors, hangingOf, progressPrinter());
  const recordNotice = noticeOf(records);
  writeTogether([...(records ?? []), [options.out, pdf]]);
  print([
    ...anchors.map(
      (anchor, index) =>
        `Page ${index + 1}: ${anchor.code} "${labelOf(anchor, 'en')}". Where: ${hangingOf(anchor)}.`,
    ),
    `Wrote ${counted(anchors.length, 'A4 sign')} to ${shownPath(options.out)}.`,
    ...recordNotice,
  ]);
  if (!records) printProblem(NO_RECORD);
}
