import { embed } from '../bidi.js';
import { floorName, nameOf } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';

const SIDES = { left: ' on your left', right: ' on your right', ahead: ' straight ahead' };

const name = (label) => embed(nameOf(label, 'en'), 'en');
const building = (step) => (step.building ? name(step.building) : 'the building');
const side = (step) => SIDES[step.side] ?? '';

function floor(level) {
  const words = floorName(level, 'en').toLowerCase();
  return level === 0 || level === -1 ? `the ${words}` : words;
}

const climb = (step) => (step.vertical ? ` ${step.vertical} to ${floor(step.level)}` : '');

export const head = () => 'Go straight ahead';
export const turn = (step) => `Turn ${step.kind === 'turnLeft' ? 'left' : 'right'}`;
export const enter = (step) => `Enter ${building(step)}${side(step)}`;
export const exit = (step) => `Leave ${building(step)}`;
export const stairs = (step) =>
  `Take the ${step.vertical ? 'stairs' : 'steps'}${side(step)}${climb(step)}`;
export const lift = (step) => `Take the lift${side(step)}${climb(step)}`;
export const ramp = (step) => `Take the ramp${side(step)}${climb(step)}`;
export const arrive = (step) => `${name(step.place)} is${side(step) || ' here'}`;
export const walk = (step) => `Walk ${formatDistanceWalked(step.walkM, 'en')}`;
