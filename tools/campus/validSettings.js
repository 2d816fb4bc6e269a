// Loaded only where there is such a file, since zod takes a tenth of a second to load.
import { z } from 'zod';
import { lngLat } from '../check/campusShape.js';
import { tidyText } from '../text.js';
import { readValidJson } from '../validJson.js';
import { appSettingsFields } from './appSettings.js';

const text = z.string().trim().min(1);
const optionalText = z
  .string()
  .trim()
  .regex(/^[^\uFFFD]*$/, 'save the file as UTF-8')
  .transform(tidyText)
  .nullish();

const ownPlan = z.strictObject({
  building: z.union([text, z.number().transform(String)]),
  level: z.int(),
  image: text,
  bounds: z.array(lngLat).length(4),
  rotation: z.number().nullish(),
});

const tagKey = z
  .string()
  .trim()
  .regex(/^[a-z][\w:-]*$/i, 'name a tag of docs/map-tags.md, such as level');
const tags = z.record(tagKey, z.union([z.string(), z.number(), z.boolean(), z.null()]), {
  error: 'give tags, such as { "indoor": "room" }',
});

const layerRule = z.strictObject({
  files: z.union([text, z.array(text)]).optional(),
  tags: tags.optional(),
  columns: z.record(z.string(), tagKey.nullable()).optional(),
  values: z.record(z.string(), z.record(z.string(), tags)).optional(),
});

const settingsShape = z.strictObject({
  nameAr: optionalText,
  nameEn: optionalText,
  demo: z.boolean().nullish(),
  attribution: optionalText,
  encoding: text.nullish(),
  plans: z.array(ownPlan).nullish(),
  layers: z.array(layerRule).nullish(),
  ...appSettingsFields,
});

export const readValidSettings = (file) => readValidJson(file, settingsShape);
