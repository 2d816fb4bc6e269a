// No phrase agrees with a name, since a name's gender is not known.
import { compassPoint } from '../compass.js';
import { arabicOrdinal } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';
import {
  building,
  countedDoor,
  floor,
  isNamedByDoor,
  nameGoal,
  placeName,
  side,
  THINGS,
} from './arNames.js';
import {
  countsTurnings,
  hand,
  namesLandmark,
  opensWithCrossing,
  thingPassed,
  turnsIntoCrossing,
} from './parts.js';

const HANDS = { left: 'يسارًا', right: 'يمينًا' };
const SIDE_NAMES = { left: 'اليسار', right: 'اليمين' };
const EDGES = { left: 'يسار', right: 'يمين' };
const MANNERS = { slight: 'قليلًا', sharp: 'بشدة' };
const TURNINGS = { slight: 'بانعطاف خفيف', sharp: 'بانعطاف حاد' };
const BRANCHES = { left: 'الأيسر', right: 'الأيمن', middle: 'الأوسط' };
const RELATIONS = {
  after: 'بعد',
  at: 'عند',
  into: 'وادخل',
  leaving: 'عند خروجك من',
  towards: 'نحو',
};
const JUST_LEFT = {
  sign: 'قف ووجهك إلى اللافتة، ثم',
  lift: 'عند خروجك من المصعد،',
  stairs: 'عند خروجك من الدرج،',
  steps: 'بعد الدرج،',
  ramp: 'بعد المنحدر،',
  entrance: 'بعد دخولك،',
};
const THEN = 'ثم ';

const byTheDoor = (step) => (step.side ? ` من الباب${side(step)}` : '');
const through = (to) => (to.through ? `، عبر ${nameGoal(to.through)}` : '');
const across = (step) =>
  step.across ? `${step.across.diagonally ? ' في خط مائل' : ''} عبر ${nameGoal(step.across)}` : '';
const pathOrCorridor = (step) => (step.buildingId == null ? 'الطريق' : 'الممر');

const wayOf = (step) =>
  step.turn ? `${MANNERS[step.turn]} إلى ${SIDE_NAMES[hand(step)]}` : HANDS[hand(step)];

const justLeft = (step) =>
  step.from === 'room' ? `عند خروجك من ${nameGoal(step.place)}،` : JUST_LEFT[step.from];

function towards({ towards: aim }) {
  if (!aim) return '';
  return ` نحو ${aim.toThe ? `${EDGES[aim.toThe]} ` : ''}${nameGoal(aim)}`;
}

const compass = ({ compassDeg }) =>
  compassDeg == null ? '' : ` ${compassPoint(compassDeg).arHeading}`;

const crossing = (step) => nameGoal(step.across) + towards(step);

/** `verb` is needed where the last verb was not انعطف. */
function thenTurn({ kind, nextTurn }, verb = '') {
  if (!nextTurn) return '';
  return `، ثم ${verb}${wayOf(nextTurn)}${nextTurn.kind === kind ? ' مرة أخرى' : ''}${thenTurn(nextTurn)}`;
}

const andTurn = ({ nextTurn }, and) =>
  nextTurn ? `${and}انعطف ${wayOf(nextTurn)}${thenTurn(nextTurn)}` : '';

/** "وعلى يسارك المكتبة": the side comes first, so that no verb has to agree with the name. */
const withBeside = (thing) => ` و${side(thing).trim()} ${nameGoal(thing)}`;

const standing = ({ beside }) => (beside?.atStart ? `قف${withBeside(beside)}، ` : '');

const direction = (step) => compass(step) + across(step) + towards(step);

export function setOff(step) {
  if (step.from) return `${justLeft(step)} تابع إلى الأمام`;
  if (opensWithCrossing(step)) return `اعبر ${crossing(step)}`;
  const heading = direction(step);
  const first = standing(step);
  return (first && first + THEN) + (heading ? `اتجه${heading}` : 'تابع إلى الأمام');
}

function markOf(step) {
  const { landmark } = step;
  if (!namesLandmark(step)) return landmark?.relation === 'into' ? ' وادخل' : '';
  if (landmark.type === 'farEnd') return ' في آخره';
  const by = landmark.relation === 'into' && isNamedByDoor(landmark) ? ' من' : '';
  return `${countsTurnings(step) ? '،' : ''} ${RELATIONS[landmark.relation]}${by} ${nameGoal(landmark)}`;
}

function turnOff(step) {
  if (!countsTurnings(step)) return `انعطف ${wayOf(step)}`;
  const turning = `${pathOrCorridor(step)} ${arabicOrdinal(step.ordinal)}${side({ side: hand(step) })}`;
  return `${step.afterSquare ? 'بعد الساحة، ' : ''}خذ ${turning}${step.turn ? ` ${TURNINGS[step.turn]}` : ''}`;
}

export function turn(step) {
  const { from, landmark } = step;
  const after = thenTurn(step, step.ordinal || landmark?.relation === 'into' ? 'انعطف ' : '');
  if (step.around) return 'استدر لتصبح اللافتة خلفك';
  if (landmark?.type === 'rampBend') return `اتبع المنحدر وهو ينعطف ${wayOf(step)}${after}`;
  const verb = from ? `${justLeft(step)} انعطف ${wayOf(step)}` : turnOff(step);
  const turned =
    verb + (landmark?.relation === 'towards' ? after + markOf(step) : markOf(step) + after);
  return turnsIntoCrossing(step) ? `${turned} واعبر ${crossing(step)}` : turned;
}

export const carryOn = ({ past }) => `تابع السير بعد ${nameGoal(past)}${side(past)}`;

export const fork = (step) => `خذ ${pathOrCorridor(step)} ${BRANCHES[step.keep]} عند المفترق`;

export function enter(step) {
  const onFloor = step.newFloor ? `، لتصل إلى ${floor(step.level, step.floorRef)}` : '';
  if (step.bridge) return `اعبر الجسر${side(step)} إلى ${building(step)}${onFloor}`;
  return `ادخل ${building(step)}${byTheDoor(step)}${onFloor}`;
}

export const exit = (step) =>
  `اخرج من ${building(step)}${step.side ? ` عبر الباب${side(step)}` : ''}${andTurn(step, ' و')}`;

export const leaveThrough = (step) =>
  `اخرج عبر ${nameGoal(step.through)}${byTheDoor(step)}${andTurn(step, '، ثم ')}`;

/** One climbs stairs, and goes up *by* a lift: `by` is the preposition that the means needs. */
function take(step, means, by, flatVerb) {
  const sense = step.vertical ?? step.slope;
  if (!sense) return `${flatVerb} ${means}${side(step)}`;
  const reached = step.vertical ? ` إلى ${floor(step.level, step.floorRef)}` : '';
  return `${sense === 'up' ? 'اصعد' : 'انزل'} ${by}${means}${side(step)}${reached}`;
}

export const stairs = (step) =>
  step.escalator
    ? take(step, THINGS.escalator, 'ب', 'استخدم')
    : take(step, THINGS.stairs, '', 'اسلك');

export const lift = (step) => take(step, THINGS.lift, 'ب', 'استخدم');

export const ramp = (step) => take(step, THINGS.ramp, '', 'اسلك');

export function arrive(step) {
  if (!step.side) return `أنت عند ${nameGoal(step.place)}`;
  if (step.foretold) return `تجد ${nameGoal(step.place)}${side(step)}`;
  if (step.doorCount) return `تجد ${placeName(step.place)} عند ${countedDoor(step)}`;
  return `تجد ${nameGoal(step.place)}${side(step)}${through(step)}`;
}

export function findUndrawn(step) {
  const { place, placeLevel, floorRef } = step;
  const onFloor = placeLevel == null ? '' : `${floor(placeLevel, floorRef)} من `;
  return `تجد ${placeName(place)} في ${onFloor}${building(step)}`;
}

export const noMap = (step) =>
  `المدخل${side(step) || ' هنا'}. ` +
  (step.hasOtherPlans
    ? 'هذا المكان غير مرسوم على الخريطة الداخلية'
    : 'لا توجد خريطة داخلية لهذا المبنى');

function onTheWay(step) {
  const { curves } = step;
  const passing = thingPassed(step);
  // A door is passed in a moment, and must not be taken for the end of the walk.
  if (passing && step.buildingId != null)
    return `، وفي طريقك تجد ${nameGoal(passing)}${side(passing)}`;
  if (passing) return `،${withBeside(passing)}`;
  return curves ? `، واتبع الطريق وهو ينحني ${HANDS[curves]}` : '';
}

function until({ goal }) {
  if (!goal) return '';
  return ` ${goal.past ? 'حتى تتجاوز' : 'حتى'} ${nameGoal(goal)}${through(goal)}`;
}

/** The square that a walk crosses is told here, unless the words before it have done so. */
function stretch(step, tellsCrossing) {
  const over =
    tellsCrossing && step.across
      ? (step.towards ? '' : compass(step)) + across(step) + towards(step)
      : '';
  return formatDistanceWalked(step.walkM, 'ar') + over + until(step) + onTheWay(step);
}

export const walk = (step, tellsCrossing) => `امشِ ${stretch(step, tellsCrossing)}`;

export const thenWalk = (step) => `${THEN}امشِ ${stretch(step, true)}`;

export function thenHead(step) {
  const heading = direction(step);
  const first = standing(step);
  return `${THEN}${first && `${first}و`}${heading && `اتجه${heading} و`}امشِ ${stretch(step, false)}`;
}

/** What follows with ثم is the same sentence. */
export const join = (title, detail) => `${title}${detail.startsWith(THEN) ? '،' : '.'} ${detail}`;

export function summary(route) {
  if (!route.building) return 'خارج المباني';
  const onFloor = route.level === undefined ? '' : `، ${floor(route.level, route.floorRef)}`;
  return building(route) + onFloor + (route.by ? `، عن طريق ${THINGS[route.by]}` : '');
}
