import * as ar from '../../i18n/directions/ar.js';
import * as en from '../../i18n/directions/en.js';
import { turnsIntoCrossing } from '../../i18n/directions/parts.js';

const PHRASES = { ar, en };

function phrasesOf(language) {
  const say = PHRASES[language];
  if (!say) throw new Error(`Unknown language: ${language}. Use ar or en.`);
  return say;
}

/** Whether all that a step does is set the walker going, so that its title tells the direction. */
const onlySetsOff = (step) =>
  step.kind === 'walk' && !step.blockable && !step.keep && !step.through;

const isTurn = ({ kind, keep }) => (kind === 'turnLeft' || kind === 'turnRight') && !keep;

/** Whether the walk after a passage begins by telling the walker which way to face. */
const tellsHeading = ({ beside, across, towards, compassDeg }) =>
  beside?.atStart || (!across && (towards || compassDeg != null));

function titleOf(step, say) {
  if (step.keep) return say.fork(step);
  if (step.past) return say.carryOn(step);
  switch (step.kind) {
    case 'turnLeft':
    case 'turnRight':
      return say.turn(step);
    case 'enterBuilding':
      return say.enter(step);
    case 'takeStairs':
      return say.stairs(step);
    case 'takeElevator':
      return say.lift(step);
    case 'arrive':
      return step.undrawn ? say.findUndrawn(step) : say.arrive(step);
    default:
      if (step.exit) return say.exit(step);
      if (step.through) return say.leaveThrough(step);
      return step.ramp ? say.ramp(step) : say.setOff(step);
  }
}

function detailOf(step, say) {
  if (step.undrawn) return say.noMap(step);
  if (!step.walkM) return '';
  if (onlySetsOff(step)) return say.walk(step, Boolean(step.from));
  if (!step.blockable) return say.walk(step, !isTurn(step) || !turnsIntoCrossing(step));
  if (step.nextTurn) return say.walk(step, true);
  if (tellsHeading(step)) return say.thenHead(step);
  // The walk of a ramp that stays on its floor is the ramp itself.
  return step.ramp && !step.vertical ? say.walk(step, true) : say.thenWalk(step);
}

/**
 * A step in words, from its own fields alone, so a running route can change language.
 * @returns {{ title: string, detail: string }} what to do, and the walk after it or ''
 */
export function wordStep(step, language) {
  const say = phrasesOf(language);
  return { title: titleOf(step, say), detail: detailOf(step, say) };
}

/**
 * The same for a step that is shown alone, with a live distance. It names its own landmark, and
 * counts no turnings, since the walker may be past the first.
 */
export const wordComingStep = (step, language) =>
  wordStep({ ...step, foretold: false, ordinal: undefined }, language);

/** A whole route in the one line that a passer-by would give: "Library, floor 3, by the lift". */
export const wordSummary = (route, language) => phrasesOf(language).summary(route.summary);

/** A step's title and detail as one text. */
export function textOf(step, language) {
  const say = phrasesOf(language);
  const title = titleOf(step, say);
  const detail = detailOf(step, say);
  return detail ? `${say.join(title, detail)}.` : `${title}.`;
}
