import fs from 'node:fs';
import { checkCampus } from '../check/checkCampus.js';
import { mapById } from '../collections.js';
import { describer } from '../describe.js';
import { isError, warning } from '../findings.js';
import { drawPlans, importMaps } from '../importer/index.js';
import { recordText } from '../issued/record.js';
import { settlePlaces } from '../issued/settlePlaces.js';
import { shownPath } from '../paths.js';
import { readRoomLists } from '../roomList/readRoomList.js';
import { hashOf } from '../hash.js';
import { readOwnPlans, withOwnPlans } from './ownPlans.js';
import { readSettings } from './settings.js';
import { filesOfKind } from './sources.js';

const unreadFiles = ({ entries }) =>
  entries
    .filter(({ kind }) => !kind)
    .map(({ file, advice }) => warning({ id: shownPath(file) }, 'Not read', advice));

/** The importer's notes, with each place under the id and name that it ends up with. */
function currentNotes(notes, { campus, currentIdOf }) {
  const describe = describer(campus);
  const placeById = mapById(campus.places);
  return notes.map(({ placeId, ...note }) => {
    const place = placeById.get(currentIdOf(placeId));
    return place ? { ...note, ...describe.place(place) } : note;
  });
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
 * @param {boolean} [options.allowRemovals] whether printed QR codes may be dropped
 * @param {object} options.recordHomes where the record of what was issued may be
 * @param {(message: string) => void} options.onProgress
 */
export async function buildCampus(sources, { encoding, allowRemovals, recordHomes, onProgress }) {
  const settings = readSettings(filesOfKind(sources, 'settings')[0]);
  const listEntries = sources.entries.filter(({ kind }) => kind === 'roomList');
  const list = await readRoomLists(listEntries, encoding ?? settings.encoding);
  const mapped = await importMaps(filesOfKind(sources, 'map').map(shownPath), {
    layers: settings.layers,
    onProgress,
  });
  const ownPlans = await readOwnPlans(settings, mapped.campus);

  onProgress('Checking the campus');
  const settled = settlePlaces(
    { ...mapped.campus, ...settings.campusFields, floors: [] },
    { rows: list.rows, recordHomes, allowRemovals },
  );
  const { campus, record, changes } = settled;
  const findings = [
    ...checkCampus(campus),
    ...currentNotes(mapped.notes, settled),
    ...unreadFiles(sources),
    ...list.findings,
    ...settled.findings,
  ];
  if (findings.some(isError)) return { findings };

  const drawn = await drawPlans(campus, mapped.drawings, { onProgress });
  const { floors, images } = withOwnPlans(drawn, ownPlans);
  const dataVersion = dataVersionOf({ ...campus, floors }, record.dataVersion, sources);
  return {
    campus: { dataVersion, ...campus, floors },
    images,
    record: [record.file, recordText({ dataVersion, ...record.entries })],
    planSources: settings.plans.map(({ image }) => image),
    findings,
    changes,
  };
}
