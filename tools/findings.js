import { InputError } from './InputError.js';
import { counted } from './terminal.js';

/**
 * @typedef {object} Finding something that the campus's maintainer should know
 * @property {'error' | 'warning'} severity
 * @property {string} id
 * @property {string} [name]
 * @property {string} [where]
 * @property {string} message what is wrong
 * @property {string} advice what to do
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
const sentence = (text) => text[0].toUpperCase() + text.slice(1).replace(/(?<![.]|}\])$/, '.');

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

/** A line for each finding, errors last so that they stay in view, and then the counts. */
export function reportLines(findings) {
  const errors = findings.filter(isError);
  const warnings = findings.filter((each) => !isError(each));
  return [
    ...[...warnings, ...errors].map(findingLine),
    `${counted(errors.length, 'error')}, ${counted(warnings.length, 'warning')}.`,
  ];
}
