import { withoutIsolates } from '../../src/i18n/bidi.js';
import { nameOf } from '../../src/i18n/names.js';
import { formatDistance, formatFloorChanges, formatMinutes } from '../../src/i18n/quantities.js';
import { createRouter } from '../../src/services/routing/createRouter.js';
import { readBuiltCampus } from '../campus/builtFolder.js';
import { InputError } from '../InputError.js';
import { findDestination, findStarts } from '../routeEnds.js';
import { print, printJson } from '../terminal.js';

/** The `route` command. */
export async function run({ from, to, stepFree = false, lang: language, json, campus: folder }) {
  const campus = readBuiltCampus(folder);
  const place = findDestination(campus, to);
  const router = createRouter(campus, { language });

  async function firstRoute(avoidsStairs) {
    for (const { nodeId, headingDeg } of await findStarts(campus, from, avoidsStairs)) {
      const route = router.route(nodeId, place.id, avoidsStairs, { headingDeg });
      if (route) return route;
    }
    return null;
  }

  const route = await firstRoute(stepFree);
  if (json) printJson(route);
  if (!route) {
    throw new InputError(
      stepFree && (await firstRoute(false))
        ? 'No step-free route to this place. Leave out --step-free for the normal route.'
        : 'No route to this place.',
    );
  }
  if (json) return;

  const summary = [
    nameOf(place, language),
    formatDistance(route.totalM, language),
    formatMinutes(route.etaMin, language),
    formatFloorChanges(route.floorChanges, language),
  ];
  // Most terminals show direction marks as boxes.
  const steps = route.steps.map((step, index) => `${index + 1}. ${withoutIsolates(step.text)}`);
  print([summary.join(' | '), ...steps]);
}
