import * as common from './common.js';
import * as device from './device.js';
import * as journey from './journey.js';
import * as map from './map.js';
import * as onboarding from './onboarding.js';
import * as place from './place.js';
import * as saved from './saved.js';
import * as search from './search.js';

const AREAS = [common, device, journey, map, onboarding, place, saved, search];

/** One language's strings. Each area adds its own toasts to one shared group. */
function stringsIn(language) {
  const tables = AREAS.map((area) => area[language]);
  const toast = Object.assign({}, ...tables.map((table) => table.toast));
  return Object.assign({}, ...tables, { toast });
}

export const ar = stringsIn('ar');
export const en = stringsIn('en');
