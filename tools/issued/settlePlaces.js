import { applyRoomList } from '../roomList/applyRoomList.js';
import { findRecord } from './findRecord.js';
import { reissue } from './reissue.js';

/**
 * Joins the room lists to a campus as the map gives it, and gives its places and signs their
 * lasting ids and codes. The map's places keep their order, and undrawn rooms follow them.
 * @param {object} options
 * @param {object[]} options.rows of the room lists
 * @param {object} options.recordHomes from `recordHomes`
 * @param {boolean} [options.allowRemovals] whether printed QR codes may be dropped
 * @returns the `campus`, `findings`, `changes` (a line for each thing that was removed or moved),
 *   `currentIdOf` (a place's id from the one that the map gave it), and the `record`: its `file`,
 *   its `entries` and the `dataVersion` that it last held
 */
export function settlePlaces(mapped, { rows, recordHomes, allowRemovals }) {
  const { file, record } = findRecord(recordHomes, mapped);
  const listed = applyRoomList(mapped, rows);
  const { campus, entries, changes, findings } = reissue(
    { ...mapped, places: listed.places },
    record,
    { allowRemovals },
  );
  const currentIds = new Map(mapped.places.map(({ id }, i) => [id, campus.places[i].id]));
  return {
    campus,
    findings: [...listed.findings, ...findings],
    changes,
    currentIdOf: (id) => currentIds.get(id),
    record: { file, entries, dataVersion: record.dataVersion },
  };
}
