// Loaded only where there is such a file, since zod takes a tenth of a second to load.
import { z } from 'zod';
import { lngLat } from '../check/campusShape.js';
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

export const readValidRecord = (file) => readValidJson(file, recordShape);
