import fs from 'node:fs';
import { checkCampus } from '../check/checkCampus.js';
import { mapById } from '../collections.js';
import { describer } from '../describe.js';
import { error, isError, warning } from '../findings.js';
import { drawPlans, importMaps } from '../importer/index.js';
import { findRecord } from '../issued/findRecord.js';
import { recordText } from '../issued/record.js';
import { settlePlaces } from '../issued/settlePlaces.js';
import { shownPath } from '../paths.js';
import { importLines } from '../report/lines.js';
import { reportPage } from '../report/page.js';
import { applyRoomList } from '../roomList/applyRoomList.js';
import { readRoomLists } from '../roomList/readRoomList.js';
import { hashOf } from '../hash.js';
import { readOwnPlans, withOwnPlans } from './ownPlans.js';
import { readSettings } from './settings.js';
import { filesOfKind } from './sources.js';

const unreadFiles = ({ entries }) =>
  entries
    .filter(({ kind }) => !kind)
    .map(({ file, advice }) =>
      warning({ id: shownPath(file), isAboutFile: true }, 'Not read', advice),
    );

/** The importer's notes, with each place under the id and name that it ends up with. */
function currentNotes(notes, { campus, currentIdOf }) {
  const describe = describer(campus);
  const placeById = mapById(campus.places);
  return notes.map(({ placeId, cutsOff, ...note }) => {
    const place = placeById.get(currentIdOf(placeId));
    return { ...note, ...(place && describe.place(place)), cutsOff: cutsOff?.map(currentIdOf) };
  });
}

/** A campus with no route in it would only replace one that has some. */
function uselessness({ reachable, total, noun }) {
  if (reachable > 0) return [];
  const advice = total
    ? 'Mend the warning that cuts off most.'
    : 'Draw its rooms, or name its buildings and draw the paths to them.';
  return [error({ id: 'the campus' }, `No route leads to any ${noun}`, advice)];
}

/** All that the maintainer is told: the `errors`, the terminal's `report` and the HTML `page`. */
function reviewOf(settled, mapped, otherFindings) {
  const checked = checkCampus(settled.campus, currentNotes(mapped.notes, settled), settled.reach);
  const findings = [...checked.findings, ...otherFindings, ...uselessness(checked.tally)];
  return {
    errors: findings.filter(isError),
    report: importLines({ ...checked, findings }),
    page: reportPage(settled.campus, { ...checked, findings }, mapped.drawings),
  };
}

/** A first version is dated by its newest file, so that the same files give the same campus. */
function dataVersionOf(campus, previous, sources) {
  const version = hashOf(JSON.stringify(campus)).slice(0, 8);
  if (previous?.version === version) return previous;
  const savedAt = Math.max(...sources.entries.map(({ file }) => fs.statSync(file).mtimeMs));
  return { version, builtAt: new Date(previous ? Date.now() : savedAt).toISOString() };
}

/**
 * Builds a campus in memory. Where a finding is an error, its `review` alone comes back.
 * @param {object} options
 * @param {string} [options.encoding] the code page of room lists that are text
 * @param {boolean} [options.allowRemovals] whether printed QR codes may be dropped
 * @param {object} options.recordHomes where the record of what was issued may be
 * @param {(message: string) => void} options.onProgress
 */
export async function buildCampus(sources, { encoding, allowRemovals, recordHomes, onProgress }) {
  const settings = await readSettings(filesOfKind(sources, 'settings')[0]);
  const listEntries = sources.entries.filter(({ kind }) => kind === 'roomList');
  const list = await readRoomLists(listEntries, encoding ?? settings.encoding);
  const mapped = await importMaps(filesOfKind(sources, 'map').map(shownPath), {
    layers: settings.layers,
    onProgress,
  });
  const ownPlans = await readOwnPlans(settings, mapped.campus);
  const planless = { ...mapped.campus, ...settings.campusFields, floors: [] };
  const issued = await findRecord(recordHomes, planless);
  const listed = applyRoomList(planless, list.rows);

  async function settleAndReview() {
    onProgress('Checking the campus');
    const settled = settlePlaces(planless, {
      listed,
      issued,
      allowRemovals,
      isClosedAt: mapped.isClosedAt,
    });
    const findings = [...unreadFiles(sources), ...list.findings, ...settled.findings];
    return { ...settled, review: reviewOf(settled, mapped, findings) };
  }
  // The plans are drawn on other threads meanwhile.
  const [drawn, { campus, record, changes, review }] = await Promise.all([
    drawPlans(listed, mapped.drawings, { onProgress }),
    settleAndReview(),
  ]);
  if (review.errors.length) return { review };

  const { floors, images } = withOwnPlans(drawn, ownPlans);
  const dataVersion = dataVersionOf({ ...campus, floors }, record.dataVersion, sources);
  return {
    campus: { dataVersion, ...campus, floors },
    images,
    record: [record.file, recordText({ dataVersion, ...record.entries })],
    planSources: settings.plans.map(({ image }) => image),
    review,
    changes,
  };
}
