import path from 'node:path';
import { assertReadable } from '../files.js';

/**
 * The content of settings.json, which is optional.
 * @returns {Promise<{ file?: string, encoding?: string, plans: object[], layers: object[], campusFields: object }>}
 */
export async function readSettings(file) {
  const { plans, layers, encoding, ...fields } = file
    ? (await import('./validSettings.js')).readValidSettings(file)
    : {};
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
