import { boxAround } from '../../src/utils/geo.js';
import { compareText } from '../collections.js';
import { fileError } from '../files.js';

const FIELD_ORDER =
  'id code building level at undrawn proposed unprinted removed name nameEn formerly'.split(' ');

/** A sign counts as printed unless its entry says otherwise, which is the safe way to be wrong. */
export const isPrinted = ({ unprinted }) => !unprinted;

/** Whether a sign may be on a wall. */
export const isUp = (sign) => isPrinted(sign) && !sign.removed;

export const NOTHING_ISSUED = { qrAnchors: [], places: [] };

/** Reads issued.json: the place ids and QR codes that a campus has given out, and where. */
export const readRecord = async (file) => (await import('./validRecord.js')).readValidRecord(file);

/** One entry a line, in a fixed order, so that a change is easy to review. */
export function recordText({ dataVersion, qrAnchors, places }) {
  const list = (entries, key) => {
    const sorted = entries.toSorted((a, b) => compareText(a[key], b[key]));
    const ordered = (entry) => JSON.stringify(entry, FIELD_ORDER);
    return `[${sorted.map((entry) => `\n    ${ordered(entry)}`).join(',')}\n  ]`;
  };
  return `{
  "dataVersion": ${JSON.stringify(dataVersion)},
  "qrAnchors": ${list(qrAnchors, 'code')},
  "places": ${list(places, 'id')}
}
`;
}

export const roundedPosition = (position) => position.map((degrees) => Number(degrees.toFixed(6)));

/** The fields by which an entry is recognised in a later import. */
export const spotOf = ({ buildingId, level }, position) => ({
  building: buildingId ?? undefined,
  level: level ?? undefined,
  at: roundedPosition(position),
});

/** Whether a record is about this campus, and not about another that was built in its folder. */
export function isAbout(record, campus) {
  const [west, south, east, north] = boxAround(campus.nodes.map(({ lng, lat }) => [lng, lat]));
  return [...record.places, ...record.qrAnchors].some(
    ({ at: [lng, lat] }) => lng >= west && lng <= east && lat >= south && lat <= north,
  );
}

/** Reads a campus's own record, which shows whether its map was exported the other way round. */
export async function readRecordFor(file, campus) {
  const record = await readRecord(file);
  const swapped = { nodes: campus.nodes.map(({ lng, lat }) => ({ lng: lat, lat: lng })) };
  if (isAbout(record, campus) || !isAbout(record, swapped)) return record;
  throw fileError(
    file,
    "the map's latitude and longitude are swapped since the last import. Swap them back, or delete this file if it was the last import that was wrong.",
  );
}
