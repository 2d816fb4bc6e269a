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

/** Whether a name says that it `isARoom`. In a sentence a numbered one takes the article: الغرفة 2096. */
const readName = remember(Infinity, (text) => {
  const isARoom = NAMES_A_ROOM.test(text);
  return { isARoom, nameAr: isARoom && NUMBERED_ROOM.test(text) ? `ال${text}` : text };
});

const name = (label) => inSentence(label.nameAr, 'ar');

export const building = (step) => (step.building ? name(step.building) : 'المبنى');

export const side = (step) => SIDES[step.side] ?? '';

export const countedDoor = (door) => `الباب ${arabicOrdinal(door.doorCount)}${side(door)}`;

export const floor = (level, floorRef) => signedFloorName(level, floorRef, 'ar');

export const placeName = ({ label }) =>
  nameWithCode(readName(label.nameAr).nameAr, label.code, 'ar');

/**
 * A room may be named after its occupant, whom one does not walk past or into. So unless its name
 * says that it is a room, its door is named.
 */
export const isNamedByDoor = ({ door, label }) => door && !readName(label.nameAr).isARoom;

export function nameGoal(goal) {
  if (goal.doorCount) return countedDoor(goal);
  if (goal.ordinal) return `الطريق ${arabicOrdinal(goal.ordinal)}${side(goal)}`;
  if (!goal.label) return THINGS[goal.type];
  if (goal.type === 'busStop' && !NAMES_A_STOP.test(goal.label.nameAr))
    return `محطة حافلات ${name(goal.label)}`;
  if (goal.type === 'entrance') return `مدخل ${name(goal.label)}`;
  return isNamedByDoor(goal) ? `باب ${placeName(goal)}` : placeName(goal);
}
