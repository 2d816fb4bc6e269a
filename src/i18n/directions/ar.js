import { embed } from '../bidi.js';
import { floorName } from '../names.js';
import { formatDistanceWalked } from '../quantities.js';

const SIDES = { left: ' على يسارك', right: ' على يمينك', ahead: ' أمامك' };

const name = (label) => embed(label.nameAr, 'ar');
const building = (step) => (step.building ? name(step.building) : 'المبنى');
const side = (step) => SIDES[step.side] ?? '';

function take(step, means) {
  if (!step.vertical) return `استخدم ${means}${side(step)}`;
  const verb = step.vertical === 'up' ? 'اصعد' : 'انزل';
  return `${verb} ب${means}${side(step)} إلى ${floorName(step.level, 'ar')}`;
}

export const head = () => 'امضِ إلى الأمام';
export const turn = (step) => `انعطف ${step.kind === 'turnLeft' ? 'يسارًا' : 'يمينًا'}`;
export const enter = (step) => `ادخل ${building(step)}${side(step)}`;
export const exit = (step) => `اخرج من ${building(step)}`;
export const stairs = (step) => take(step, 'الدرج');
export const lift = (step) => take(step, 'المصعد');
export const ramp = (step) => take(step, 'المنحدر');
export const arrive = (step) => `${name(step.place)}${side(step) || ' هنا'}`;
export const walk = (step) => `امشِ ${formatDistanceWalked(step.walkM, 'ar')}`;
