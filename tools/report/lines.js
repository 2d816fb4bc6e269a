import { clamp } from 'es-toolkit/math/clamp';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { headlineOf } from '../check/tally.js';
import { findingLine, isError } from '../findings.js';
import { byCause, costOf, countsText } from './causes.js';

const MOST_IDS = 8;
const MOST_ALIKE = 3;
const MOST_THAT_LOSE_MUCH = 6;

const listText = (ids, most = Infinity) =>
  `${ids.slice(0, most).join(', ')}${ids.length > most ? ', …' : '.'}`;

function briefLine(finding) {
  const { text, placeIds } = costOf([finding]) ?? {};
  if (!text) return findingLine(finding);
  const isOwn = placeIds.length === 1 && placeIds[0] === finding.id;
  return `${findingLine(finding)} ${text}${isOwn ? '.' : `: ${listText(placeIds, MOST_ALIKE)}`}`;
}

/** A short group in full. Of a long one, those that each lose much, and then the others' ids. */
function briefLines(group) {
  const losesMuch = ({ cutsOff, isAboutFile }) => cutsOff?.length > 1 || isAboutFile;
  const count = group.length <= MOST_ALIKE ? MOST_ALIKE : group.filter(losesMuch).length;
  const shown = group.slice(0, clamp(count, 1, MOST_THAT_LOSE_MUCH));
  const rest = group.slice(shown.length);
  if (!rest.length) return shown.map(briefLine);
  const cost = costOf(rest);
  const ids = listText(uniq(rest.map(({ id }) => id)), MOST_IDS);
  return [
    ...shown.map(briefLine),
    `  ${rest.length} more like it: ${ids}${cost ? ` ${cost.text}.` : ''}`,
  ];
}

function fullLine(finding) {
  const { cutsOff, barsWheelchairs } = finding;
  if (cutsOff) return `${findingLine(finding)} Unreachable: ${listText(cutsOff)}`;
  return (
    findingLine(finding) + (barsWheelchairs ? ` Not step-free: ${listText(barsWheelchairs)}` : '')
  );
}

/** The warnings of an import under its headline, with a few lines for each cause. */
export const importLines = ({ tally, findings }) => [
  headlineOf(tally),
  ...byCause(findings.filter((finding) => !isError(finding))).flatMap(briefLines),
  countsText(findings),
];

/** A line for every finding, with errors last so that they stay in view. */
export function checkLines({ tally, findings }) {
  const [errors, warnings] = partition(byCause(findings).flat(), isError);
  return [headlineOf(tally), ...[...warnings, ...errors].map(fullLine), countsText(findings)];
}
