import { reissue } from './reissue.js';

/**
 * Gives the places and signs of a campus, as the map gives it, their lasting ids and codes.
 * @param {object} options with those of `reissue`
 * @param {object} options.listed from `applyRoomList`: the map's places in order, then undrawn rooms
 * @param {object} options.issued from `findRecord`
 * @returns the `campus`, its `reach`, `findings`, `changes` (a line for each thing that was removed or moved),
 *   `currentIdOf` (a place's id from the one that the map gave it), and the `record`: its `file`,
 *   its `entries` and the `dataVersion` that it last held
 */
export function settlePlaces(mapped, { listed, issued, ...options }) {
  const { file, record } = issued;
  const { campus, reach, entries, changes, findings } = reissue(
    { ...mapped, places: listed.places },
    record,
    options,
  );
  const currentIds = new Map(mapped.places.map(({ id }, i) => [id, campus.places[i].id]));
  return {
    campus,
    reach,
    findings: [...listed.findings, ...findings],
    changes,
    currentIdOf: (id) => currentIds.get(id),
    record: { file, entries, dataVersion: record.dataVersion },
  };
}
