import { InputError } from './InputError.js';

/**
 * @typedef {object} Finding something that the campus's maintainer should know
 * @property {'error' | 'warning'} severity
 * @property {string} id
 * @property {string} [name]
 * @property {string} [where]
 * @property {string} message what is wrong
 * @property {string} [advice] what to do
 * @property {string} [cause] groups findings whose words differ
 * @property {number[]} [position] pins it in the report, on the floor of `buildingId` and `level`
 * @property {string[]} [cutsOff] the ids of the places that it leaves with no route
 * @property {string[]} [barsWheelchairs] those that it leaves with no step-free route
 * @property {boolean} [isGuess] the graph rests on a guess here
 * @property {boolean} [isAboutFile] a whole file is left out or misread
 */

const finding = (severity) => (subject, message, advice) => ({
  severity,
  ...subject,
  message,
  advice,
});

export const error = finding('error');
export const warning = finding('warning');

export const isError = ({ severity }) => severity === 'error';

// Lines of JSON to paste get no full stop.
export const sentence = (text) =>
  text[0].toUpperCase() + text.slice(1).replace(/(?<!\.|}\])$/, '.');

export const subjectText = ({ id, name, where }) =>
  [id, name && `"${name}"`, where && `(${where})`].filter(Boolean).join(' ');

function findingText({ message, advice, ...subject }) {
  const sentences = [message, advice].filter(Boolean).map(sentence);
  return `${subjectText(subject)}: ${sentences.join(' ')}`;
}

export const findingLine = (finding) => `${finding.severity}: ${findingText(finding)}`;

/** Findings that together leave nothing to build, as one failure with a line for each. */
export function inputErrorOf(findings) {
  const [first, ...others] = findings.map(findingText);
  return Object.assign(new InputError(first), { others });
}
