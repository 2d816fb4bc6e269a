import { z } from 'zod';
import { boxAround } from '../../src/utils/geo.js';
import { lngLat } from '../check/campusShape.js';
import { compareText } from '../collections.js';
import { fileError } from '../files.js';
import { readValidJson } from '../validJson.js';

const spot = {
  name: z.string().optional(),
  building: z.string().optional(),
  level: z.int().optional(),
  at: lngLat,
  removed: z.boolean().optional(),
};

const recordShape = z.object({
  dataVersion: z.object({ version: z.string(), builtAt: z.string() }).optional(),
  qrAnchors: z.array(z.object({ code: z.string(), proposed: z.string().optional(), ...spot })),
  places: z.array(z.object({ id: z.string(), code: z.string().optional(), ...spot })),
});

const FIELD_ORDER = ['id', 'code', 'building', 'level', 'at', 'proposed', 'removed', 'name'];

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

/** The fields by which an entry is recognised in a later import. */
export const spotOf = ({ buildingId, level }, position) => ({
  building: buildingId ?? undefined,
  level: level ?? undefined,
  at: position.map((degrees) => Number(degrees.toFixed(6))),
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
