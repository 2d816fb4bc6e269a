import path from 'node:path';
import { z } from 'zod';
import { readValidJson } from '../validJson.js';
import { lngLat } from '../check/campusShape.js';

const text = z.string().trim().min(1);
const optionalText = z
  .string()
  .trim()
  .regex(/^[^\uFFFD]*$/, 'save the file as UTF-8')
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
});

/**
 * The content of settings.json, which is optional.
 * @returns {{ file?: string, encoding?: string, plans: object[], campusFields: object }}
 */
export function readSettings(file) {
  const { plans, encoding, ...fields } = file ? readValidJson(file, settingsShape) : {};
  return {
    file,
    encoding,
    plans: (plans ?? []).map((plan) => ({
      ...plan,
      image: path.resolve(path.dirname(file), plan.image.replaceAll('\\', '/')),
    })),
    campusFields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
  };
}
