import fs from 'node:fs';
import { compareText } from '../collections.js';
import { isAbout, isPrinted, NOTHING_ISSUED, readRecord, readRecordFor } from './record.js';
import { freeRecordFileIn, recordFilesIn } from './recordFiles.js';

/** The file in `folder` that holds this campus's record, or that is free for it. */
export async function recordIn(folder, campus) {
  for (const file of recordFilesIn(folder)) {
    const record = await readRecord(file);
    if (isAbout(record, campus)) return { file, record };
  }
  return { file: freeRecordFileIn(folder) };
}

/** The newest of several copies of a record, with every sign that any of them says is printed. */
function mergedRecord(copies) {
  const builtAt = ({ dataVersion }) => dataVersion?.builtAt ?? '';
  const [newest = NOTHING_ISSUED, ...older] = copies
    .filter(Boolean)
    .sort((a, b) => compareText(builtAt(b), builtAt(a)));
  const signByCode = new Map(newest.qrAnchors.map((sign) => [sign.code, sign]));
  for (const sign of older.flatMap(({ qrAnchors }) => qrAnchors).filter(isPrinted)) {
    const known = signByCode.get(sign.code);
    if (!known || !isPrinted(known)) signByCode.set(sign.code, sign);
  }
  return { ...newest, qrAnchors: [...signByCode.values()] };
}

/**
 * What was issued for a campus so far, and the file that an import keeps it in.
 * @param {object} homes from `recordHomes`
 * @returns {Promise<{ file: string, record: object }>}
 */
export async function findRecord({ ownFile, builtFolder, besideFolders }, campus) {
  if (ownFile && fs.existsSync(ownFile)) {
    return { file: ownFile, record: await readRecordFor(ownFile, campus) };
  }
  const kept = await recordIn(builtFolder, campus);
  if (ownFile) {
    // Loose files whose signs were printed have since been moved into a folder.
    const hasPrinted = kept.record?.qrAnchors.some(isPrinted);
    return { file: ownFile, record: hasPrinted ? kept.record : NOTHING_ISSUED };
  }
  const beside = await Promise.all(besideFolders.map((folder) => recordIn(folder, campus)));
  return { file: kept.file, record: mergedRecord([kept, ...beside].map(({ record }) => record)) };
}
