import fs from 'node:fs';
import { fileError } from '../files.js';
import { findRecord, recordIn } from './findRecord.js';
import { isPrinted, recordText } from './record.js';

/**
 * The record files to write so that the campus's QR codes count as printed.
 * @param {object} homes from `recordHomes`
 * @returns {Promise<[string, string][] | null>} their texts by path, or null where there is no record
 */
export async function markPrinted(homes, campus) {
  const { file, record } = await findRecord(homes, campus);
  if (!fs.existsSync(file)) return null;

  const signByCode = new Map(record.qrAnchors.map((sign) => [sign.code, sign]));
  const isSameVersion = record.dataVersion?.version === campus.dataVersion?.version;
  for (const { code } of campus.qrAnchors) {
    const sign = signByCode.get(code);
    if (!sign || sign.removed || !(isPrinted(sign) || isSameVersion)) {
      throw fileError(file, 'the campus has changed since this build. Import it again first.');
    }
    signByCode.set(code, { ...sign, unprinted: undefined });
  }
  const text = recordText({ ...record, qrAnchors: [...signByCode.values()] });
  const copies = await Promise.all(homes.besideFolders.map((folder) => recordIn(folder, campus)));
  return [{ file }, ...copies].map((each) => [each.file, text]);
}
