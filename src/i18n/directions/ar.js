import { isolate } from '../bidi.js';
import { compassPoint } from '../compass.js';
import { arabicOrdinal } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';
import { nameWithCode, signedFloorName } from './labels.js';

// No phrase agrees with a name, since a name's gender is not known.
const SIDES = { left: ' على يسارك', right: ' على يمينك', ahead: ' أمامك مباشرة' };
const HANDS = { left: 'اليسار', right: 'اليمين' };
const RELATIONS = {
  after: 'بعد',
  at: 'عند',
  into: 'وادخل',
  leaving: 'عند خروجك من',
  towards: 'نحو',
};
const JUST_LEFT = {
  sign: 'وأنت تواجه اللافتة',
  lift: 'عند خروجك من المصعد',
  stairs: 'عند خروجك من الدرج',
  steps: 'بعد الدرج',
  ramp: 'بعد المنحدر',
  entrance: 'بعد دخولك',
};
const GOALS = {
  stairs: 'الدرج',
  steps: 'الدرج',
  escalator: 'الدرج المتحرك',
  lift: 'المصعد',
  ramp: 'المنحدر',
  entrance: 'المدخل',
  exit: 'المخرج',
  bridge: 'الجسر',
  link: 'المبنى المجاور',
  corner: 'الزاوية',
  junction: 'التقاطع',
  pathEnd: 'نهاية الممر',
  farEnd: 'نهاية الممر',
};

const name = (label) => isolate(label.nameAr, 'ar');
const room = (label) => nameWithCode(label, 'ar');
const building = (step) => (step.building ? name(step.building) : 'المبنى');
const side = (step) => SIDES[step.side] ?? '';
const countedDoor = (door) => `الباب ${arabicOrdinal(door.doorCount)}${side(door)}`;
const floor = ({ level, floorRef }) => signedFloorName(level, floorRef, 'ar');

// A room may be named after its occupant, so one turns from its door and never "leaves" it.
const backToDoor = (step) => `اجعل باب ${nameGoal(step.place)} خلفك و`;

function wayOf({ kind, turn: manner }) {
  const isLeft = kind === 'turnLeft';
  if (manner === 'slight') return `قليلًا إلى ${HANDS[isLeft ? 'left' : 'right']}`;
  return `${isLeft ? 'يسارًا' : 'يمينًا'}${manner ? ' بزاوية حادة' : ''}`;
}

function thenTurn({ kind, nextTurn }) {
  if (!nextTurn) return '';
  return `، ثم ${wayOf(nextTurn)}${nextTurn.kind === kind ? ' مرة أخرى' : ''}${thenTurn(nextTurn)}`;
}

const through = (to) => (to.through ? `، عبر ${nameGoal(to.through)}` : '');

function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.type === 'entrance' && goal.label) return `مدخل ${name(goal.label)}`;
  return goal.label ? room(goal.label) : GOALS[goal.type];
}

function bearings({ compassDeg, towards }) {
  const compass = compassDeg === undefined ? '' : ` ${compassPoint(compassDeg).arHeading}`;
  return towards ? `${compass} نحو ${nameGoal(towards)}` : compass;
}

/** One climbs stairs, and goes up *by* a lift: `by` is the preposition that the means needs. */
function take(step, means, by, flatVerb) {
  const which = step.side ? `${means} الذي${side(step)}` : means;
  const sense = step.vertical ?? step.slope;
  if (!sense) return `${flatVerb} ${which}`;
  return `${sense === 'up' ? 'اصعد' : 'انزل'} ${by}${which}${step.vertical ? ` إلى ${floor(step)}` : ''}`;
}

export function setOff(step) {
  if (step.from === 'sign') return `امضِ إلى الأمام ${JUST_LEFT.sign}`;
  if (step.from === 'room') return `${backToDoor(step)}امضِ إلى الأمام`;
  return `اتجه${bearings(step)}`;
}

export function turn(step) {
  const { from, landmark } = step;
  const verb = `انعطف ${wayOf(step)}`;
  const after = thenTurn(step);
  if (step.around) return 'استدر لتصبح اللافتة خلفك';
  if (from === 'room') return backToDoor(step) + verb + after;
  if (from) return `${verb} ${JUST_LEFT[from]}${after}`;
  if (!landmark) return verb + after;
  const mark = ` ${RELATIONS[landmark.relation]} ${nameGoal(landmark)}`;
  return verb + (landmark.relation === 'towards' ? after + mark : mark + after);
}

export const fork = ({ keep }) =>
  keep === 'middle' ? 'اسلك الطريق الأوسط عند التفرّع' : `الزم ${HANDS[keep]} عند التفرّع`;

export function enter(step) {
  const onFloor = step.newFloor ? `، لتصل إلى ${floor(step)}` : '';
  if (step.bridge) return `اعبر الجسر${side(step)} إلى ${building(step)}${onFloor}`;
  return `ادخل ${building(step)}${step.side ? ` من الباب الذي${side(step)}` : ''}${onFloor}`;
}

export function exit(step) {
  const { nextTurn } = step;
  const andTurn = nextTurn ? ` وانعطف ${wayOf(nextTurn)}${thenTurn(nextTurn)}` : '';
  return `اخرج من ${building(step)}${step.side ? ` عبر الباب الذي${side(step)}` : ''}${andTurn}`;
}

export const stairs = (step) =>
  step.escalator
    ? take(step, GOALS.escalator, 'ب', 'استخدم')
    : take(step, GOALS.stairs, '', 'اسلك');

export const lift = (step) => take(step, GOALS.lift, 'ب', 'استخدم');

export const ramp = (step) => take(step, GOALS.ramp, '', 'اسلك');

function whereUndrawn({ place, placeLevel: level, floorRef, ...step }) {
  const onFloor = level === undefined ? '' : `${floor({ level, floorRef })} من `;
  return `تجد ${nameGoal(place)} في ${onFloor}${building(step)}`;
}

export const undrawn = (step) =>
  `المدخل${side(step) || ' هنا'}. ` +
  (step.hasOtherPlans
    ? 'هذا المكان غير مرسوم على الخريطة الداخلية'
    : 'لا توجد خريطة داخلية لهذا المبنى');

export function summary(route) {
  if (!route.building) return 'خارج المباني';
  const onFloor = route.level === undefined ? '' : `، ${floor(route)}`;
  return building(route) + onFloor + (route.by ? `، عن طريق ${GOALS[route.by]}` : '');
}

export function arrive(step) {
  if (step.undrawn) return whereUndrawn(step);
  if (step.doorCount) return `${nameGoal(step.place)}: ${countedDoor(step)}`;
  if (step.side) return nameGoal(step.place) + side(step) + through(step);
  return `أنت عند ${nameGoal(step.place)}`;
}

function onTheWay({ beside, curves }) {
  if (beside) return `، بمحاذاة ${nameGoal(beside)}${side(beside)}`;
  return curves ? `، مع انحناء الممر إلى ${HANDS[curves]}` : '';
}

function stretch(step) {
  const { walkM, goal } = step;
  const until = goal
    ? ` ${goal.past ? 'حتى تتجاوز' : 'حتى'} ${nameGoal(goal)}${through(goal)}`
    : '';
  return formatDistanceWalked(walkM, 'ar') + until + onTheWay(step);
}

export const walk = (step) => `امشِ ${stretch(step)}`;

export const thenWalk = (step) => `ثم امشِ ${stretch(step)}`;

export const thenHead = (step) => `ثم اتجه${bearings(step)} وامشِ ${stretch(step)}`;
