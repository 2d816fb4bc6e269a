import { embed } from '../bidi.js';
import { floorName, nameOf } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';
import { compassPoint, nameWithCode } from './labels.js';

const SIDES = { left: ' on your left', right: ' on your right', ahead: ' straight ahead' };
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const MANNERS = { slight: 'slightly ', sharp: 'sharply ' };
const RELATIONS = {
  after: 'after',
  at: 'at',
  into: 'into',
  leaving: 'as you leave',
  towards: 'towards',
};
const JUST_LEFT = {
  sign: 'Facing the sign',
  room: 'With the door behind you',
  lift: 'As you leave the lift',
  stairs: 'As you leave the stairs',
  steps: 'After the steps',
  ramp: 'After the ramp',
  entrance: 'Once inside',
  exit: 'Once outside',
};
const GOALS = {
  stairs: 'the stairs',
  steps: 'the steps',
  escalator: 'the escalator',
  lift: 'the lift',
  ramp: 'the ramp',
  entrance: 'the entrance',
  exit: 'the exit',
  bridge: 'the bridge',
  link: 'the next building',
};

const name = (label) => embed(nameOf(label, 'en'), 'en');
const room = (label) => nameWithCode(label, 'en');
const building = (step) => (step.building ? name(step.building) : 'the building');
const side = (step) => SIDES[step.side] ?? '';
const countedDoor = (door) => `the ${ORDINALS[door.doorCount - 1]} door${side(door)}`;

function floor(level) {
  const words = floorName(level, 'en').toLowerCase();
  return level === 0 || level === -1 ? `the ${words}` : words;
}

const landmarkOf = ({ landmark }) =>
  landmark ? ` ${RELATIONS[landmark.relation]} ${nameGoal(landmark)}` : '';

const through = (to) => (to.through ? `, through ${nameGoal(to.through)}` : '');

function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.type === 'entrance' && goal.label) return `the entrance of ${name(goal.label)}`;
  return goal.label ? room(goal.label) : GOALS[goal.type];
}

function bearings({ compassDeg, towards }) {
  const compass = compassDeg === undefined ? '' : ` ${COMPASS[compassPoint(compassDeg)]}`;
  return towards ? `${compass} towards ${nameGoal(towards)}` : compass;
}

function take(step, means) {
  const climb = step.vertical ? ` ${step.vertical} to ${floor(step.level)}` : '';
  return `Take ${means}${side(step)}${climb}`;
}

export function setOff(step) {
  if (step.from === 'sign') return 'Facing the sign, go straight ahead';
  if (step.from === 'room') return `Leave ${nameGoal(step.place)}`;
  return `Head${bearings(step)}`;
}

export function turn(step) {
  if (step.around) return 'Turn your back to the sign';
  const verb = step.from ? `${JUST_LEFT[step.from]}, turn` : 'Turn';
  const way = step.kind === 'turnLeft' ? 'left' : 'right';
  if (step.twice) return `${verb} ${way}${landmarkOf(step)}, then ${way} again`;
  return `${verb} ${MANNERS[step.turn] ?? ''}${way}${landmarkOf(step)}`;
}

export const fork = ({ keep }) =>
  keep === 'middle' ? 'Take the middle way at the fork' : `Keep ${keep} at the fork`;

export function enter(step) {
  const onFloor = step.newFloor ? `, on ${floor(step.level)}` : '';
  if (step.bridge) return `Cross the bridge${side(step)} to ${building(step)}${onFloor}`;
  return `Enter ${building(step)}${side(step)}${onFloor}`;
}

export const exit = (step) =>
  `Leave ${building(step)}${step.side ? ` by the door${side(step)}` : ''}`;

export function stairs(step) {
  if (step.escalator) return take(step, GOALS.escalator);
  return take(step, step.vertical ? GOALS.stairs : GOALS.steps);
}

export const lift = (step) => take(step, GOALS.lift);

export const ramp = (step) => take(step, GOALS.ramp);

export function arrive(step) {
  const place = nameGoal(step.place);
  if (!step.side) return `You are at ${place}`;
  const subject = step.place.type === 'entrance' ? place.replace('the', 'The') : place;
  return step.doorCount
    ? `${subject} is ${countedDoor(step)}`
    : `${subject} is${side(step)}${through(step)}`;
}

function stretch({ walkM, goal }) {
  const until = goal
    ? `${goal.past ? ', just past' : ' to'} ${nameGoal(goal)}${through(goal)}`
    : '';
  return formatDistanceWalked(walkM, 'en') + until;
}

export const walk = (step) => `Walk ${stretch(step)}`;

export const thenWalk = (step) => `Then walk ${stretch(step)}`;

export const thenHead = (step) => `Then head${bearings(step)} and walk ${stretch(step)}`;
