import * as ar from '../../i18n/directions/ar.js';
import * as en from '../../i18n/directions/en.js';

const PHRASES = { ar, en };

function titleOf(step, say) {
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
      return step.ramp ? say.ramp(step) : say.head(step);
  }
}

/**
 * A step in words, from its own fields alone, so a running route can change language.
 * @returns {{ title: string, detail: string }} what to do, and the walk after it or ''
 */
export function wordStep(step, language) {
  const say = PHRASES[language];
  if (!say) throw new Error(`Unknown language: ${language}. Use ar or en.`);
  return { title: titleOf(step, say), detail: step.walkM ? say.walk(step) : '' };
}

/** A step's title and detail as one text. */
export function textOf(step, language) {
  const { title, detail } = wordStep(step, language);
  return detail ? `${title}. ${detail}.` : `${title}.`;
}
