import { compassPoint } from '../compass.js';
import { formatDistanceWalked } from '../quantities.js';
import {
  building,
  countedDoor,
  floor,
  nameGoal,
  ordinal,
  side,
  theFloor,
  THINGS,
} from './enNames.js';
import {
  countsTurnings,
  hand,
  namesLandmark,
  opensWithCrossing,
  thingPassed,
  turnsIntoCrossing,
} from './parts.js';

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

const capital = (words) => words[0].toUpperCase() + words.slice(1);
const byTheDoor = (step) => (step.side ? ` by the door${side(step)}` : '');
const through = (to) => (to.through ? `, through ${nameGoal(to.through)}` : '');
const across = (step) =>
  step.across
    ? `${step.across.diagonally ? ' diagonally' : ''} across ${nameGoal(step.across)}`
    : '';
const wayOf = (step) => (MANNERS[step.turn] ?? '') + hand(step);

const justLeft = (step) =>
  step.from === 'room' ? `With your back to ${nameGoal(step.place)}` : JUST_LEFT[step.from];

function towards({ towards: aim }) {
  if (!aim) return '';
  return `${aim.toThe ? `, aiming to the ${aim.toThe} of` : ' towards'} ${nameGoal(aim)}`;
}

const compass = ({ compassDeg }) => (compassDeg == null ? '' : ` ${compassPoint(compassDeg).en}`);

const crossing = (step) => nameGoal(step.across) + towards(step);

function thenTurn({ kind, nextTurn }) {
  if (!nextTurn) return '';
  return `, then ${wayOf(nextTurn)}${nextTurn.kind === kind ? ' again' : ''}${thenTurn(nextTurn)}`;
}

const andTurn = ({ nextTurn }, and) =>
  nextTurn ? `${and} turn ${wayOf(nextTurn)}${thenTurn(nextTurn)}` : '';

/** "with the Library on your left, ", for a walker who has yet to face the right way. */
function standing({ beside }) {
  if (!beside?.atStart) return '';
  return `with ${nameGoal(beside)}${beside.side === 'behind' ? ' behind you' : side(beside)}, `;
}

function head(step) {
  const direction = compass(step) + across(step) + towards(step);
  return standing(step) + (direction ? `head${direction}` : 'go straight ahead');
}

export function setOff(step) {
  if (step.from) return `${justLeft(step)}, go straight ahead`;
  if (opensWithCrossing(step)) return `Cross ${crossing(step)}`;
  return capital(head(step));
}

function markOf(step) {
  const { landmark } = step;
  if (!namesLandmark(step)) return landmark?.relation === 'into' ? ' and go in' : '';
  return `${countsTurnings(step) ? ',' : ''} ${RELATIONS[landmark.relation]} ${nameGoal(landmark)}`;
}

function turnOff(step) {
  if (!countsTurnings(step)) return `Turn ${wayOf(step)}`;
  const manner = step.turn ? `, a ${step.turn} turn` : '';
  return `${step.afterSquare ? 'After the square, take' : 'Take'} the ${ordinal(step.ordinal)} ${hand(step)}${manner}`;
}

export function turn(step) {
  const { from, landmark } = step;
  const after = thenTurn(step);
  if (step.around) return 'Turn your back to the sign';
  if (landmark?.type === 'rampBend') return `Follow the ramp ${wayOf(step)}${after}`;
  const verb = from ? `${justLeft(step)}, turn ${wayOf(step)}` : turnOff(step);
  const turned =
    verb + (landmark?.relation === 'towards' ? after + markOf(step) : markOf(step) + after);
  return turnsIntoCrossing(step) ? `${turned} and cross ${crossing(step)}` : turned;
}

export const carryOn = ({ past }) => `Carry on past ${nameGoal(past)}${side(past)}`;

export const fork = ({ keep }) =>
  keep === 'middle' ? 'Take the middle way at the fork' : `Keep ${keep} at the fork`;

export function enter(step) {
  const onFloor = step.newFloor ? `, on ${theFloor(step.level, step.floorRef)}` : '';
  if (step.bridge) return `Cross the bridge${side(step)} to ${building(step)}${onFloor}`;
  return `Enter ${building(step)}${byTheDoor(step)}${onFloor}`;
}

export const exit = (step) => `Leave ${building(step)}${byTheDoor(step)}${andTurn(step, ' and')}`;

export const leaveThrough = (step) =>
  `Leave through ${nameGoal(step.through)}${byTheDoor(step)}${andTurn(step, ', then')}`;

function take(step, means) {
  if (step.slope) return `Go ${step.slope} ${means}${side(step)}`;
  const climb = step.vertical ? ` ${step.vertical} to ${theFloor(step.level, step.floorRef)}` : '';
  return `Take ${means}${side(step)}${climb}`;
}

export function stairs(step) {
  if (step.escalator) return take(step, THINGS.escalator);
  return take(step, step.vertical ? THINGS.stairs : THINGS.steps);
}

export const lift = (step) =>
  step.slope ? `Take the lift${side(step)} ${step.slope}` : take(step, THINGS.lift);

export const ramp = (step) => take(step, THINGS.ramp);

export function arrive(step) {
  const place = nameGoal(step.place);
  if (!step.side) return `You are at ${place}`;
  const subject = step.place.type === 'entrance' ? capital(place) : place;
  const verb = step.place.type === 'place' && PLURAL_NAME.test(place) ? 'are' : 'is';
  if (step.foretold) return `${subject} ${verb}${side(step)}`;
  return `${subject} ${verb}${step.doorCount ? ` ${countedDoor(step)}` : side(step) + through(step)}`;
}

export function findUndrawn(step) {
  const { place, placeLevel, floorRef } = step;
  const where = placeLevel == null ? 'in' : `on ${theFloor(placeLevel, floorRef)} of`;
  return `${nameGoal(place)} is ${where} ${building(step)}`;
}

export const noMap = (step) =>
  `The entrance is${side(step) || ' here'}. ` +
  (step.hasOtherPlans ? 'This room is not on the indoor map' : 'The building has no indoor map');

function onTheWay(step) {
  const { curves } = step;
  const passing = thingPassed(step);
  if (passing) return `, passing ${nameGoal(passing)}${side(passing)}`;
  return curves ? `, as the path curves ${curves}` : '';
}

function until({ goal }) {
  if (!goal) return '';
  return `${goal.past ? ', just past' : ' to'} ${nameGoal(goal)}${through(goal)}`;
}

/** The square that a walk crosses is told here, unless the words before it have done so. */
function stretch(step, tellsCrossing) {
  const distance = formatDistanceWalked(step.walkM, 'en');
  if (!tellsCrossing || !step.across) return distance + until(step) + onTheWay(step);
  const onward = step.towards && step.goal && !step.goal.past ? ',' : '';
  return (
    distance +
    (step.towards ? '' : compass(step)) +
    across(step) +
    towards(step) +
    onward +
    until(step) +
    onTheWay(step)
  );
}

export const walk = (step, tellsCrossing) => `Walk ${stretch(step, tellsCrossing)}`;

export const thenWalk = (step) => `Then walk ${stretch(step, true)}`;

export function thenHead(step) {
  if (!step.towards && step.compassDeg == null)
    return `Then, ${standing(step)}walk ${stretch(step, true)}`;
  return `Then${standing(step) && ','} ${head(step)} and walk ${stretch(step, false)}`;
}

export const join = (title, detail) => `${title}. ${detail}`;

export function summary(route) {
  if (!route.building) return 'Outdoors';
  const onFloor = route.level === undefined ? '' : `, ${floor(route.level, route.floorRef)}`;
  return building(route) + onFloor + (route.by ? `, by ${THINGS[route.by]}` : '');
}
