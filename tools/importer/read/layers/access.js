import { warning } from '../../../findings.js';
import { passageOf } from '../../tags/passage.js';
import { columnKey } from '../cleanTags.js';
import { valuesByColumn } from './columns.js';
import { ruleText } from './rules.js';

const PASSED = ['way', 'door', 'gate', 'hall'];
const ACCESS_COLUMN = /^(is_?)?(accessib|ada$|disabled|handicap|step_?free)|معاق|[إا]عاقة|كرسي/;
const KIND_COLUMN = /^(type|kind|class|use|category|(ال)?نوع)$/;
const NO = /^(no|n|0|false|لا)$/;
const STEPS = /^(stairs?|steps|staircase|stairway|سلم|سلالم|درج)$/;

function barsWheelchairs(column, value) {
  const [key, word] = [column, value].map(columnKey);
  return (ACCESS_COLUMN.test(key) && NO.test(word)) || (KIND_COLUMN.test(key) && STEPS.test(word));
}

/** Warns where a column that is not read says that a way which counts as step-free is not. */
export function unreadAccessWarnings({ file, shapes }) {
  const stepFree = shapes.filter(
    ({ role, tags }) => PASSED.includes(role) && !tags.wheelchair && passageOf(tags).stepFree,
  );
  return valuesByColumn(stepFree).flatMap(([column, values]) => {
    const barring = values.filter((value) => barsWheelchairs(column, value));
    if (!barring.length) return [];
    const meanings = Object.fromEntries(barring.map((value) => [value, { wheelchair: 'no' }]));
    return warning(
      { id: file, name: column, isAboutFile: true },
      'This column is not read, so step-free routes take ways that it seems to bar',
      `Add this to settings.json: ${ruleText({ values: { [column]: meanings } })}`,
    );
  });
}
