import { isolate } from '../bidi.js';
import { compassPoint } from '../compass.js';
import { nameOf } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';
import { nameWithCode, signedFloorName } from './labels.js';

const SIDES = { left: ' on your left', right: ' on your right', ahead: ' straight ahead' };
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const PLURAL_NAME = /\b(toilets|restrooms|showers|lockers)\b/i;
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
  lift: 'As you leave the lift',
  stairs: 'As you leave the stairs',
  steps: 'After the steps',
  ramp: 'After the ramp',
  entrance: 'Once inside',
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
  corner: 'the corner',
  junction: 'the junction',
  pathEnd: 'the end of the path',
  farEnd: 'the far end',
};

const name = (label) => isolate(nameOf(label, 'en'), 'en');
const room = (label) => nameWithCode(label, 'en');
const building = (step) => (step.building ? name(step.building) : 'the building');
const side = (step) => SIDES[step.side] ?? '';
const byTheDoor = (step) => (step.side ? ` by the door${side(step)}` : '');
const countedDoor = (door) => `the ${ORDINALS[door.doorCount - 1]} door${side(door)}`;

function floor({ level, floorRef }) {
  const words = signedFloorName(level, floorRef, 'en');
  return words[0].toLowerCase() + words.slice(1);
}

function theFloor(step) {
  const words = floor(step);
  return words === 'ground floor' || words === 'basement' ? `the ${words}` : words;
}

const justLeft = (step) =>
  step.from === 'room' ? `With your back to ${nameGoal(step.place)}` : JUST_LEFT[step.from];

const wayOf = ({ kind, turn: manner }) =>
  (MANNERS[manner] ?? '') + (kind === 'turnLeft' ? 'left' : 'right');

function thenTurn({ kind, nextTurn }) {
  if (!nextTurn) return '';
  return `, then ${wayOf(nextTurn)}${nextTurn.kind === kind ? ' again' : ''}${thenTurn(nextTurn)}`;
}

const through = (to) => (to.through ? `, through ${nameGoal(to.through)}` : '');

function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.type === 'entrance' && goal.label) return `the entrance of ${name(goal.label)}`;
  return goal.label ? room(goal.label) : GOALS[goal.type];
}

function bearings({ compassDeg, towards }) {
  const compass = compassDeg === undefined ? '' : ` ${compassPoint(compassDeg).en}`;
  return towards ? `${compass} towards ${nameGoal(towards)}` : compass;
}

function take(step, means) {
  if (step.slope) return `Go ${step.slope} ${means}${side(step)}`;
  const climb = step.vertical ? ` ${step.vertical} to ${theFloor(step)}` : '';
  return `Take ${means}${side(step)}${climb}`;
}

export const setOff = (step) =>
  step.from ? `${justLeft(step)}, go straight ahead` : `Head${bearings(step)}`;

export function turn(step) {
  const { from, landmark } = step;
  const way = wayOf(step);
  const after = thenTurn(step);
  if (step.around) return 'Turn your back to the sign';
  if (from) return `${justLeft(step)}, turn ${way}${after}`;
  if (!landmark) return `Turn ${way}${after}`;
  const mark = ` ${RELATIONS[landmark.relation]} ${nameGoal(landmark)}`;
  return `Turn ${way}${landmark.relation === 'towards' ? after + mark : mark + after}`;
}

export const fork = ({ keep }) =>
  keep === 'middle' ? 'Take the middle way at the fork' : `Keep ${keep} at the fork`;

export function enter(step) {
  const onFloor = step.newFloor ? `, on ${theFloor(step)}` : '';
  if (step.bridge) return `Cross the bridge${side(step)} to ${building(step)}${onFloor}`;
  return `Enter ${building(step)}${byTheDoor(step)}${onFloor}`;
}

export function exit(step) {
  const { nextTurn } = step;
  const andTurn = nextTurn ? ` and turn ${wayOf(nextTurn)}${thenTurn(nextTurn)}` : '';
  return `Leave ${building(step)}${byTheDoor(step)}${andTurn}`;
}

export function stairs(step) {
  if (step.escalator) return take(step, GOALS.escalator);
  return take(step, step.vertical ? GOALS.stairs : GOALS.steps);
}

export const lift = (step) => take(step, GOALS.lift);

export const ramp = (step) => take(step, GOALS.ramp);

function whereUndrawn({ place, placeLevel: level, floorRef, ...step }) {
  const onFloor = level === undefined ? '' : `on ${theFloor({ level, floorRef })} of `;
  return `${nameGoal(place)} is ${onFloor || 'in '}${building(step)}`;
}

export const undrawn = (step) =>
  `The entrance is ${step.side ? side(step).trim() : 'here'}. ` +
  (step.hasOtherPlans ? 'This room is not on the indoor map' : 'The building has no indoor map');

export function summary(route) {
  if (!route.building) return 'Outdoors';
  const onFloor = route.level === undefined ? '' : `, ${floor(route)}`;
  return building(route) + onFloor + (route.by ? `, by ${GOALS[route.by]}` : '');
}

export function arrive(step) {
  if (step.undrawn) return whereUndrawn(step);
  const place = nameGoal(step.place);
  if (!step.side) return `You are at ${place}`;
  const subject = step.place.type === 'entrance' ? place.replace('the', 'The') : place;
  const verb = step.place.type === 'place' && PLURAL_NAME.test(place) ? 'are' : 'is';
  return step.doorCount
    ? `${subject} ${verb} ${countedDoor(step)}`
    : `${subject} ${verb}${side(step)}${through(step)}`;
}

function onTheWay({ beside, curves }) {
  if (beside) return `, passing ${nameGoal(beside)}${side(beside)}`;
  return curves ? `, as the path curves ${curves}` : '';
}

function stretch(step) {
  const { walkM, goal } = step;
  const until = goal
    ? `${goal.past ? ', just past' : ' to'} ${nameGoal(goal)}${through(goal)}`
    : '';
  return formatDistanceWalked(walkM, 'en') + until + onTheWay(step);
}

export const walk = (step) => `Walk ${stretch(step)}`;

export const thenWalk = (step) => `Then walk ${stretch(step)}`;

export const thenHead = (step) => `Then head${bearings(step)} and walk ${stretch(step)}`;
