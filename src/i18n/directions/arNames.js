// What Arabic directions call things.
import { remember } from '../../utils/remember.js';
import { arabicOrdinal } from '../names.js';
import { inSentence, nameWithCode, signedFloorName } from './labels.js';

const SIDES = { left: ' على يسارك', right: ' على يمينك', ahead: ' أمامك مباشرة', behind: ' خلفك' };
export const THINGS = {
  stairs: 'الدرج',
  steps: 'الدرج',
  escalator: 'الدرج المتحرك',
  lift: 'المصعد',
  ramp: 'المنحدر',
  rampBend: 'منعطف المنحدر',
  rampEnd: 'نهاية المنحدر',
  entrance: 'المدخل',
  exit: 'المخرج',
  bridge: 'الجسر',
  link: 'المبنى المجاور',
  corner: 'المنعطف',
  junction: 'التقاطع',
  fork: 'المفترق',
  pathEnd: 'نهاية الطريق',
  farEnd: 'آخره',
  square: 'الساحة',
  openGround: 'الأرض المكشوفة',
  hall: 'البهو',
};
const NAMES_A_ROOM =
  /^(?:ال)?(?:غرفة|قاعة|معمل|مختبر|مكتب|مكتبة|مدرج|دورة|دورات|مخزن|مصلى|ورشة|صالة|مرسم|استراحة|عيادة|مركز|وحدة|قسم)(?: |$)/;
const NAMES_A_STOP = /^(?:موقف|محطة)/;
const NUMBERED_ROOM = /^(?:غرفة|قاعة) [0-9A-Z]/;

const namesARoom = remember(Infinity, (text) => NAMES_A_ROOM.test(text));
const isNumberedRoom = remember(Infinity, (text) => NUMBERED_ROOM.test(text));

const name = (label) => inSentence(label.nameAr, 'ar');

export const building = (step) => (step.building ? name(step.building) : 'المبنى');

export const side = (step) => SIDES[step.side] ?? '';

export const countedDoor = (door) => `الباب ${arabicOrdinal(door.doorCount)}${side(door)}`;

export const floor = (level, floorRef) => signedFloorName(level, floorRef, 'ar');

/** In a sentence a room that has only a number takes the article: الغرفة 2096. */
export const placeName = ({ label }) =>
  nameWithCode(
    isNumberedRoom(label.nameAr) ? { ...label, nameAr: `ال${label.nameAr}` } : label,
    'ar',
  );

/**
 * A room may be named after its occupant, whom one does not walk past or into. So unless its name
 * says that it is a room, its door is named.
 */
export const isNamedByDoor = ({ door, label }) => door && !namesARoom(label.nameAr);

export function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.ordinal) return `الطريق ${arabicOrdinal(goal.ordinal)}${side(goal)}`;
  if (!goal.label) return THINGS[goal.type];
  if (goal.type === 'busStop' && !NAMES_A_STOP.test(goal.label.nameAr))
    return `محطة حافلات ${name(goal.label)}`;
  if (goal.type === 'entrance') return `مدخل ${name(goal.label)}`;
  return isNamedByDoor(goal) ? `باب ${placeName(goal)}` : placeName(goal);
}
