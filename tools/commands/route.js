import { withoutIsolates } from '../../src/i18n/bidi.js';
import { nameOf } from '../../src/i18n/names.js';
import { formatDistance, formatFloorChanges, formatMinutes } from '../../src/i18n/quantities.js';
import { lacksStart, planTrip } from '../../src/services/guidance/planner.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { readBuiltCampus } from '../campus/builtFolder.js';
import { InputError } from '../InputError.js';
import { findDestination, findOrigin } from '../routeEnds.js';
import { print, printJson } from '../terminal.js';

const PROBLEMS = {
  insideBuilding: 'is inside a building, which says nothing of the floor. Name a place or QR code.',
  farFromCampus: 'is far from the campus. Give the longitude first, then the latitude.',
  needStart: 'has no usable path within 40 m.',
  noStepFreeRoute: 'No step-free route to this place. Leave out --step-free for the normal route.',
  noRoute: 'No route to this place.',
};
const UNMAPPED = ' It crosses ground where the way is unmapped.';

/** The `route` command. */
export function run({ from, to, stepFree = false, lang: language, json, campus: folder }) {
  const campus = readBuiltCampus(folder);
  const place = findDestination(campus, to);
  const trip = { origin: findOrigin(campus, from), destPlaceId: place.id, stepFree, language };
  const { route, problem, normalRoute } = planTrip(createWorld(campus), trip);

  if (lacksStart({ problem })) throw new InputError(`${from.trim()} ${PROBLEMS[problem]}`);
  if (json) printJson(route);
  if (problem)
    throw new InputError(PROBLEMS[problem] + (normalRoute?.crossesUnmappedGround ? UNMAPPED : ''));
  if (json) return;

  const summary = [
    nameOf(place, language),
    formatDistance(route.totalM, language),
    formatMinutes(route.etaMin, language),
    ...(place.undrawn ? [] : [formatFloorChanges(route.floorChanges, language)]),
  ];
  // Most terminals show direction marks as boxes.
  const steps = route.steps.map((step, index) => `${index + 1}. ${withoutIsolates(step.text)}`);
  print([summary.join(' | '), ...steps]);
}
