import fs from 'node:fs';
import { checkCampus } from '../check/checkCampus.js';
import { describer } from '../describe.js';
import { isError, warning } from '../findings.js';
import { drawPlans, importMaps } from '../importer/index.js';
import {
  isAbout,
  NOTHING_ISSUED,
  readRecord,
  readRecordFor,
  recordText,
} from '../issued/record.js';
import { reissue } from '../issued/reissue.js';
import { shownPath } from '../paths.js';
import { applyRoomList } from '../roomList/applyRoomList.js';
import { readRoomLists } from '../roomList/readRoomList.js';
import { hashOf } from '../hash.js';
import { readOwnPlans, withOwnPlans } from './ownPlans.js';
import { readSettings } from './settings.js';
import { filesOfKind } from './sources.js';

const unreadFiles = ({ entries }) =>
  entries
    .filter(({ kind }) => !kind)
    .map(({ file, advice }) => warning({ id: shownPath(file) }, 'Not read', advice));

function previousRecord(sources, keptRecordFile, campus) {
  const [file] = filesOfKind(sources, 'issued');
  if (file) return readRecordFor(file, campus);
  const kept = keptRecordFile && readRecord(keptRecordFile);
  return kept && isAbout(kept, campus) ? kept : NOTHING_ISSUED;
}

/** The importer's notes, with each place under the id and name that it ends up with. */
function currentNotes(mapped, campus) {
  const describe = describer(campus);
  const placeById = new Map(mapped.campus.places.map(({ id }, i) => [id, campus.places[i]]));
  return mapped.notes.map(({ placeId, ...note }) =>
    placeById.has(placeId) ? { ...note, ...describe.place(placeById.get(placeId)) } : note,
  );
}

/** A first version is dated by its newest file, so that the same files give the same campus. */
function dataVersionOf(campus, previous, sources) {
  const version = hashOf(JSON.stringify(campus)).slice(0, 8);
  if (previous?.version === version) return previous;
  const savedAt = Math.max(...sources.entries.map(({ file }) => fs.statSync(file).mtimeMs));
  return { version, builtAt: new Date(previous ? Date.now() : savedAt).toISOString() };
}

/**
 * Builds a campus in memory. Where a finding is an error, the findings alone come back.
 * @param {object} options
 * @param {string} [options.encoding] the code page of room lists that are text
 * @param {boolean} [options.allowRemovals] whether issued QR codes may be dropped
 * @param {string} [options.keptRecordFile] what an earlier import of loose files issued
 * @param {(message: string) => void} options.onProgress
 */
export async function buildCampus(
  sources,
  { encoding, allowRemovals, keptRecordFile, onProgress },
) {
  const settings = readSettings(filesOfKind(sources, 'settings')[0]);
  const listEntries = sources.entries.filter(({ kind }) => kind === 'roomList');
  const list = await readRoomLists(listEntries, encoding ?? settings.encoding);
  const mapped = await importMaps(filesOfKind(sources, 'map').map(shownPath), {
    layers: settings.layers,
    onProgress,
  });
  const ownPlans = await readOwnPlans(settings, mapped.campus);
  const issued = previousRecord(sources, keptRecordFile, mapped.campus);

  onProgress('Checking the campus');
  const listed = applyRoomList(mapped.campus, list.rows);
  const { campus, entries, changes, droppedCodeErrors } = reissue(
    { ...mapped.campus, ...settings.campusFields, floors: [], places: listed.places },
    issued,
  );
  const findings = [
    ...checkCampus(campus),
    ...currentNotes(mapped, campus),
    ...unreadFiles(sources),
    ...list.findings,
    ...listed.findings,
    ...(allowRemovals ? [] : droppedCodeErrors),
  ];
  if (findings.some(isError)) return { findings };

  const drawn = await drawPlans(campus, mapped.drawings, { onProgress });
  const { floors, images } = withOwnPlans(drawn, ownPlans);
  const dataVersion = dataVersionOf({ ...campus, floors }, issued.dataVersion, sources);
  return {
    campus: { dataVersion, ...campus, floors },
    images,
    record: recordText({ dataVersion, ...entries }),
    planSources: settings.plans.map(({ image }) => image),
    findings,
    changes,
  };
}
