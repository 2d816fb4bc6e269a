import { orderBy } from 'es-toolkit/array/orderBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { groupBy } from '../collections.js';
import { isError } from '../findings.js';
import { counted } from '../terminal.js';

const freed = ({ cutsOff }) => cutsOff?.length ?? 0;
const barred = ({ barsWheelchairs }) => barsWheelchairs?.length ?? 0;
const flag = (field) => (finding) => Number(Boolean(finding[field]));

const WEIGHTS = [freed, flag('isAboutFile'), barred, flag('isGuess')];
const DESCENDING = WEIGHTS.map(() => 'desc');

const causeOf = ({ severity, cause, message, advice, cutsOff }) =>
  JSON.stringify([severity, cause ?? [message, advice], Boolean(cutsOff)]);

/** Findings in lists by cause: errors, then the warnings whose mending frees most places first. */
export function byCause(findings) {
  const groups = [...groupBy(findings, causeOf).values()];
  const totals = WEIGHTS.map((weight) => (group) => sumBy(group, weight));
  return orderBy(
    groups,
    [([first]) => Number(isError(first)), ...totals],
    ['desc', ...DESCENDING],
  ).map((group) => orderBy(group, WEIGHTS, DESCENDING));
}

/** What findings cost together, as `{ text, placeIds }`, or undefined. */
export function costOf(findings) {
  const costs = { cutsOff: 'Cuts off', barsWheelchairs: 'Bars wheelchairs from' };
  return Object.entries(costs)
    .map(([field, verb]) => {
      const placeIds = findings.flatMap((finding) => finding[field] ?? []);
      return { text: `${verb} ${counted(placeIds.length, 'place')}`, placeIds };
    })
    .find(({ placeIds }) => placeIds.length);
}

export function countsText(findings) {
  const errors = findings.filter(isError).length;
  return `${counted(errors, 'error')}, ${counted(findings.length - errors, 'warning')}.`;
}
