import { embed } from '../bidi.js';
import { arabicOrdinal, floorName } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';
import { compassPoint, nameWithCode } from './labels.js';

// No phrase agrees with a name, since a name's gender is not known.
const SIDES = { left: ' على يسارك', right: ' على يمينك', ahead: ' أمامك مباشرة' };
// The fatha tells شَمال, north, from شِمال, an everyday word for left.
const COMPASS = [
  'إلى جهة الشَّمال',
  'إلى الشمال الشرقي',
  'شرقًا',
  'إلى الجنوب الشرقي',
  'جنوبًا',
  'إلى الجنوب الغربي',
  'غربًا',
  'إلى الشمال الغربي',
];
const RELATIONS = {
  after: 'بعد',
  at: 'عند',
  into: 'وادخل',
  leaving: 'عند خروجك من',
  towards: 'نحو',
};
const JUST_LEFT = {
  sign: 'وأنت تواجه اللافتة',
  room: 'والباب خلفك',
  lift: 'عند خروجك من المصعد',
  stairs: 'عند خروجك من الدرج',
  steps: 'بعد الدرجات',
  ramp: 'بعد المنحدر',
  entrance: 'بعد دخولك',
  exit: 'بعد خروجك',
};
const GOALS = {
  stairs: 'الدرج',
  steps: 'الدرجات',
  escalator: 'الدرج المتحرك',
  lift: 'المصعد',
  ramp: 'المنحدر',
  entrance: 'المدخل',
  exit: 'المخرج',
  bridge: 'الجسر',
  link: 'المبنى المجاور',
};

const name = (label) => embed(label.nameAr, 'ar');
const room = (label) => nameWithCode(label, 'ar');
const building = (step) => (step.building ? name(step.building) : 'المبنى');
const side = (step) => SIDES[step.side] ?? '';
const countedDoor = (door) => `الباب ${arabicOrdinal(door.doorCount)}${side(door)}`;
const floor = (step) => floorName(step.level, 'ar');

const landmarkOf = ({ landmark }) =>
  landmark ? ` ${RELATIONS[landmark.relation]} ${nameGoal(landmark)}` : '';

const through = (to) => (to.through ? `، عبر ${nameGoal(to.through)}` : '');

function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.type === 'entrance' && goal.label) return `مدخل ${name(goal.label)}`;
  return goal.label ? room(goal.label) : GOALS[goal.type];
}

function bearings({ compassDeg, towards }) {
  const compass = compassDeg === undefined ? '' : ` ${COMPASS[compassPoint(compassDeg)]}`;
  return towards ? `${compass} نحو ${nameGoal(towards)}` : compass;
}

/** One climbs stairs, and goes up *by* a lift: `by` is the preposition that the means needs. */
function take(step, means, by, flatVerb) {
  const which = step.side ? `${means} الذي${side(step)}` : means;
  if (!step.vertical) return `${flatVerb} ${which}`;
  return `${step.vertical === 'up' ? 'اصعد' : 'انزل'} ${by}${which} إلى ${floor(step)}`;
}

export function setOff(step) {
  if (step.from === 'sign') return `امضِ إلى الأمام ${JUST_LEFT.sign}`;
  if (step.from === 'room') return `اخرج من ${nameGoal(step.place)}`;
  return `اتجه${bearings(step)}`;
}

export function turn(step) {
  if (step.around) return 'استدر لتصبح اللافتة خلفك';
  const way = step.kind === 'turnLeft' ? 'يسارًا' : 'يمينًا';
  const where = step.from ? ` ${JUST_LEFT[step.from]}` : landmarkOf(step);
  if (step.turn === 'slight')
    return `انعطف قليلًا إلى ${step.kind === 'turnLeft' ? 'اليسار' : 'اليمين'}${where}`;
  if (step.twice) return `انعطف ${way}${where}، ثم ${way} مرة أخرى`;
  return `انعطف ${way}${step.turn ? ' بزاوية حادة' : ''}${where}`;
}

export function fork({ keep }) {
  if (keep === 'middle') return 'اسلك الطريق الأوسط عند التفرّع';
  return `الزم ${keep === 'left' ? 'اليسار' : 'اليمين'} عند التفرّع`;
}

export function enter(step) {
  const onFloor = step.newFloor ? `، لتصل إلى ${floor(step)}` : '';
  if (step.bridge) return `اعبر الجسر${side(step)} إلى ${building(step)}${onFloor}`;
  return `ادخل ${building(step)}${step.side ? ` من الباب الذي${side(step)}` : ''}${onFloor}`;
}

export const exit = (step) =>
  `اخرج من ${building(step)}${step.side ? ` عبر الباب الذي${side(step)}` : ''}`;

export function stairs(step) {
  if (step.escalator) return take(step, GOALS.escalator, 'ب', 'استخدم');
  if (step.vertical) return take(step, GOALS.stairs, '');
  return `اسلك ${GOALS.steps}${step.side ? ` التي${side(step)}` : ''}`;
}

export const lift = (step) => take(step, GOALS.lift, 'ب', 'استخدم');

export const ramp = (step) => take(step, GOALS.ramp, '', 'اسلك');

export function arrive(step) {
  if (step.doorCount) return `${nameGoal(step.place)}: ${countedDoor(step)}`;
  if (step.side) return nameGoal(step.place) + side(step) + through(step);
  return `أنت عند ${nameGoal(step.place)}`;
}

function stretch({ walkM, goal }) {
  const until = goal
    ? ` ${goal.past ? 'حتى تتجاوز' : 'حتى'} ${nameGoal(goal)}${through(goal)}`
    : '';
  return formatDistanceWalked(walkM, 'ar') + until;
}

export const walk = (step) => `امشِ ${stretch(step)}`;

export const thenWalk = (step) => `ثم امشِ ${stretch(step)}`;

export const thenHead = (step) => `ثم اتجه${bearings(step)} وامشِ ${stretch(step)}`;
