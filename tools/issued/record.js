import { z } from 'zod';
import { boxAround } from '../../src/utils/geo.js';
import { lngLat } from '../check/campusShape.js';
import { compareText } from '../collections.js';
import { fileError } from '../files.js';
import { readValidJson } from '../validJson.js';

const spot = {
  name: z.string().optional(),
  nameEn: z.string().optional(),
  building: z.string().optional(),
  level: z.int().optional(),
  at: lngLat,
  removed: z.boolean().optional(),
};

const sign = z.object({
  code: z.string(),
  proposed: z.string().optional(),
  unprinted: z.boolean().optional(),
  ...spot,
});

const place = z.object({
  id: z.string(),
  code: z.string().optional(),
  formerly: z.array(z.string()).optional(),
  undrawn: z.boolean().optional(),
  ...spot,
});

const recordShape = z.object({
  dataVersion: z.object({ version: z.string(), builtAt: z.string() }).optional(),
  qrAnchors: z.array(sign),
  places: z.array(place),
});

const FIELD_ORDER =
  'id code building level at undrawn proposed unprinted removed name nameEn formerly'.split(' ');

/** A sign counts as printed unless its entry says otherwise, which is the safe way to be wrong. */
export const isPrinted = ({ unprinted }) => !unprinted;

/** Whether a sign may be on a wall. */
export const isUp = (sign) => isPrinted(sign) && !sign.removed;

export const NOTHING_ISSUED = { qrAnchors: [], places: [] };

/** Reads issued.json: the place ids and QR codes that a campus has given out, and where. */
export const readRecord = (file) => readValidJson(file, recordShape);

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
export function readRecordFor(file, campus) {
  const record = readRecord(file);
  const swapped = { nodes: campus.nodes.map(({ lng, lat }) => ({ lng: lat, lat: lng })) };
  if (isAbout(record, campus) || !isAbout(record, swapped)) return record;
  throw fileError(
    file,
    "the map's latitude and longitude are swapped since the last import. Swap them back, or delete this file if it was the last import that was wrong.",
  );
}
