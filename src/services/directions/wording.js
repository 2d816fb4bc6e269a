import * as ar from '../../i18n/directions/ar.js';
import * as en from '../../i18n/directions/en.js';

const PHRASES = { ar, en };

function phrasesOf(language) {
  const say = PHRASES[language];
  if (!say) throw new Error(`Unknown language: ${language}. Use ar or en.`);
  return say;
}

function titleOf(step, say) {
  if (step.keep) return say.fork(step);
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
      return say.arrive(step);
    default:
      if (step.exit) return say.exit(step);
      return step.ramp ? say.ramp(step) : say.setOff(step);
  }
}

function detailOf(step, say) {
  if (step.undrawn) return say.undrawn(step);
  if (!step.walkM) return '';
  if (!step.blockable || step.nextTurn) return say.walk(step);
  if (step.towards || step.compassDeg !== undefined) return say.thenHead(step);
  // The walk of a ramp that stays on its floor is the ramp itself.
  return step.ramp && !step.vertical ? say.walk(step) : say.thenWalk(step);
}

/**
 * A step in words, from its own fields alone, so a running route can change language.
 * @returns {{ title: string, detail: string }} what to do, and the walk after it or ''
 */
export function wordStep(step, language) {
  const say = phrasesOf(language);
  return { title: titleOf(step, say), detail: detailOf(step, say) };
}

/** A whole route in the one line that a passer-by would give: "Library, floor 3, by the lift". */
export const wordSummary = (route, language) => phrasesOf(language).summary(route.summary);

/** A step's title and detail as one text. */
export function textOf(step, language) {
  const { title, detail } = wordStep(step, language);
  return detail ? `${title}. ${detail}.` : `${title}.`;
}
