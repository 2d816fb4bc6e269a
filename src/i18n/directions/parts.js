// Which parts of a step are told. Each language then has its own words for them.

/** The side to which a turn goes. */
export const hand = ({ kind }) => (kind === 'turnLeft' ? 'left' : 'right');

/** Whether a turn's landmark is named. A count replaces "the junction", and nothing is said twice. */
export function namesLandmark({ landmark, foretold, ordinal }) {
  if (!landmark || landmark.relation === 'towards') return Boolean(landmark);
  return !foretold && !(ordinal && !landmark.label);
}

/** Whether a turn is told as "the second right". */
export const countsTurnings = ({ ordinal, foretold }) => Boolean(ordinal) && !foretold;

/** Whether a step's title is "Cross the square towards…". The first step needs the compass too. */
export const opensWithCrossing = ({ across, towards, index }) =>
  Boolean(across && towards) && index > 0;

/** What a walk passes, as against what one stands by at its start. */
export const thingPassed = ({ beside, passing }) =>
  passing ?? (beside?.atStart ? undefined : beside);

/** Whether a turn's title ends "and cross the square towards…". If not, its walk tells the crossing. */
export const turnsIntoCrossing = ({ across, towards, around, landmark }) =>
  Boolean(across && towards) && !around && landmark?.type !== 'rampBend';
