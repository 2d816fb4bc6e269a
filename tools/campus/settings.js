import path from 'node:path';
import { z } from 'zod';
import { readValidJson } from '../validJson.js';
import { lngLat } from '../check/campusShape.js';

const text = z.string().trim().min(1);

const ownPlan = z.strictObject({
  building: z.union([text, z.number().transform(String)]),
  level: z.int(),
  image: text,
  bounds: z.array(lngLat).length(4),
  rotation: z.number().nullish(),
});

const settingsShape = z.strictObject({
  nameAr: text.nullish(),
  nameEn: text.nullish(),
  demo: z.boolean().nullish(),
  attribution: text.nullish(),
  encoding: text.nullish(),
  plans: z.array(ownPlan).nullish(),
});

/** The content of settings.json, with the paths of plan images made absolute. */
export function readSettings(file) {
  if (!file) return { plans: [] };
  const settings = readValidJson(file, settingsShape);
  const plans = (settings.plans ?? []).map((plan) => ({
    ...plan,
    image: path.resolve(path.dirname(file), plan.image.replaceAll('\\', '/')),
  }));
  return { ...settings, file, plans };
}
