import path from 'node:path';
import { z } from 'zod';
import { readValidJson } from '../validJson.js';
import { lngLat } from '../check/campusShape.js';
import { assertReadable } from '../files.js';
import { layerRuleShape } from '../importer/read/layers/rules.js';
import { tidyText } from '../text.js';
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

const settingsShape = z.strictObject({
  nameAr: optionalText,
  nameEn: optionalText,
  demo: z.boolean().nullish(),
  attribution: optionalText,
  encoding: text.nullish(),
  plans: z.array(ownPlan).nullish(),
  layers: z.array(layerRuleShape).nullish(),
  ...appSettingsFields,
});

/**
 * The content of settings.json, which is optional.
 * @returns {{ file?: string, encoding?: string, plans: object[], layers: object[], campusFields: object }}
 */
export function readSettings(file) {
  const { plans, layers, encoding, ...fields } = file ? readValidJson(file, settingsShape) : {};
  const pathOf = (name) => path.resolve(path.dirname(file), name.replaceAll('\\', '/'));
  if (fields.app?.icon) assertReadable(pathOf(fields.app.icon));
  return {
    file,
    encoding,
    plans: (plans ?? []).map((plan) => ({ ...plan, image: pathOf(plan.image) })),
    layers: layers ?? [],
    campusFields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
  };
}
