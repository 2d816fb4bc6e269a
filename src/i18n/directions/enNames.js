// What English directions call things.
import { nameOf } from '../names.js';
import { inSentence, nameWithCode, signedFloorName } from './labels.js';

const SIDES = { left: ' on your left', right: ' on your right', ahead: ' straight ahead' };
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const NAMES_A_STOP = /\b(stop|station)\b/i;
export const THINGS = {
  stairs: 'the stairs',
  steps: 'the steps',
  escalator: 'the escalator',
  lift: 'the lift',
  ramp: 'the ramp',
  rampBend: 'the bend in the ramp',
  rampEnd: 'the end of the ramp',
  entrance: 'the entrance',
  exit: 'the exit',
  bridge: 'the bridge',
  link: 'the next building',
  corner: 'the corner',
  junction: 'the junction',
  fork: 'the fork',
  pathEnd: 'the end of the path',
  farEnd: 'the far end',
  square: 'the square',
  openGround: 'the open ground',
  hall: 'the hall',
};

const name = (label) => inSentence(nameOf(label, 'en'), 'en');

export const building = (step) => (step.building ? name(step.building) : 'the building');

export const side = (step) => SIDES[step.side] ?? '';

export const ordinal = (number) => ORDINALS[number - 1];

export const countedDoor = (door) => `the ${ordinal(door.doorCount)} door${side(door)}`;

export function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.ordinal) return `the ${ordinal(goal.ordinal)} turning${side(goal)}`;
  if (!goal.label) return THINGS[goal.type];
  if (goal.type === 'busStop' && !NAMES_A_STOP.test(name(goal.label)))
    return `the ${name(goal.label)} bus stop`;
  return goal.type === 'entrance'
    ? `the entrance of ${name(goal.label)}`
    : nameWithCode(nameOf(goal.label, 'en'), goal.label.code, 'en');
}

export function floor(level, floorRef) {
  const words = signedFloorName(level, floorRef, 'en');
  return words[0].toLowerCase() + words.slice(1);
}

export function theFloor(level, floorRef) {
  const words = floor(level, floorRef);
  return words === 'ground floor' || words === 'basement' ? `the ${words}` : words;
}
