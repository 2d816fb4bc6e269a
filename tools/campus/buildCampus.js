import fs from 'node:fs';
import { checkCampus } from '../check/checkCampus.js';
import { fileError } from '../files.js';
import { describer, error, isError, warning } from '../findings.js';
import { drawPlans, importMaps } from '../importer/index.js';
import { keepPlaceIds } from '../issued/placeIds.js';
import { issueQrCodes } from '../issued/qrCodes.js';
import { isAbout, NOTHING_ISSUED, readRecord, recordText } from '../issued/record.js';
import { shownPath } from '../paths.js';
import { applyRoomList } from '../roomList/applyRoomList.js';
import { readRoomList } from '../roomList/readRoomList.js';
import { HEADER_ADVICE } from '../roomList/table.js';
import { proposeAnchors } from '../signs/proposeAnchors.js';
import { hashOf } from './fingerprint.js';
import { readOwnPlans, withOwnPlans } from './ownPlans.js';
import { readSettings } from './settings.js';
import { filesOfKind } from './sources.js';

async function readRoomLists({ entries }, encoding) {
  const lists = [];
  for (const { file, kind } of entries) {
    if (kind !== 'roomList' && kind !== 'text') continue;
    const list = await readRoomList(file, encoding);
    const noHeader = 'no row holds the titles of the columns';
    if (!list && kind === 'roomList') throw fileError(file, `${noHeader}. ${HEADER_ADVICE}`);
    // A text file in a campus folder may be a note or a licence.
    const notRead = warning({ id: shownPath(file) }, `Not read: ${noHeader}`, HEADER_ADVICE);
    lists.push(list ?? { rows: [], findings: [notRead] });
  }
  return {
    rows: lists.flatMap((list) => list.rows),
    findings: lists.flatMap((list) => list.findings),
  };
}

const unreadFiles = ({ entries }) =>
  entries
    .filter(({ kind }) => !kind)
    .map(({ file, advice }) => warning({ id: shownPath(file) }, 'Not read', advice));

function previousRecord(sources, keptRecordFile, campus) {
  const [file] = filesOfKind(sources, 'issued');
  if (file) return readRecord(file);
  const kept = keptRecordFile && readRecord(keptRecordFile);
  return kept && isAbout(kept, campus) ? kept : NOTHING_ISSUED;
}

/** A first version is dated by its newest file, so that the same files give the same campus. */
function dataVersionOf(campus, previous, sources) {
  const version = hashOf(JSON.stringify(campus)).slice(0, 8);
  if (previous?.version === version) return previous;
  const savedAt = Math.max(...sources.entries.map(({ file }) => fs.statSync(file).mtimeMs));
  return { version, builtAt: new Date(previous ? Date.now() : savedAt).toISOString() };
}

const withoutNulls = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value != null));

/**
 * Builds a campus in memory. Where a finding is an error, the findings alone come back.
 * @param {{ encoding?: string, allowRemovals?: boolean, keptRecordFile?: string, onProgress: Function }} options
 */
export async function buildCampus(sources, options) {
  const { onProgress } = options;
  const settings = readSettings(filesOfKind(sources, 'settings')[0]);
  const list = await readRoomLists(sources, options.encoding ?? settings.encoding ?? undefined);
  const mapped = await importMaps(filesOfKind(sources, 'map').map(shownPath), { onProgress });
  const issued = previousRecord(sources, options.keptRecordFile, mapped.campus);

  const listed = applyRoomList(mapped.campus, list.rows);
  const ids = keepPlaceIds(listed.places, issued.places);
  const { nameAr, nameEn, demo, attribution } = settings;
  const campus = {
    ...mapped.campus,
    ...withoutNulls({ nameAr, nameEn, demo, attribution }),
    floors: [],
    places: ids.places,
  };
  const codes = issueQrCodes(campus, proposeAnchors(campus), issued.qrAnchors);
  campus.qrAnchors = codes.qrAnchors;

  const describe = describer(campus);
  const subjectOf = ({ id, code, name, building, level, at }) => ({
    id: id ?? code,
    name,
    where: describe.spotOf({ buildingId: building, level }, at),
  });
  const placeByMappedId = new Map(listed.places.map(({ id }, index) => [id, ids.places[index]]));
  const notes = [
    ...unreadFiles(sources),
    ...mapped.notes.map((note) =>
      placeByMappedId.has(note.id)
        ? { ...note, ...describe.place(placeByMappedId.get(note.id)) }
        : note,
    ),
    ...list.findings,
    ...listed.findings,
  ];
  const droppedCodes = (options.allowRemovals ? [] : codes.dropped).map((sign) =>
    error(
      subjectOf(sign),
      'This QR code was issued, and the map no longer has it',
      `To keep its sign working, add a node there with qr=${sign.code}. If the sign is taken down, import with --allow-removals.`,
    ),
  );
  const findings = [...notes, ...checkCampus(campus), ...droppedCodes];
  if (findings.some(isError)) return { findings };

  const ownPlans = await readOwnPlans(settings, campus);
  const plans = withOwnPlans(await drawPlans(campus, mapped.drawings, { onProgress }), ownPlans);
  campus.floors = plans.floors;
  const dataVersion = dataVersionOf(campus, issued.dataVersion, sources);
  return {
    campus: { dataVersion, ...campus },
    images: plans.images,
    record: recordText({ dataVersion, qrAnchors: codes.entries, places: ids.entries }),
    otherInputs: settings.plans.map(({ image }) => image),
    notes,
    findings,
    removedPlaces: ids.removed.map(subjectOf),
    removedCodes: codes.dropped.map(subjectOf),
  };
}
