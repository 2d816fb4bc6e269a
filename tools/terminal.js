import { getSystemErrorMap } from 'node:util';
import { InputError } from './InputError.js';

const PROGRESS_DELAY_MS = 1500;
const PROGRESS_INTERVAL_MS = 1000;

// Names come from users' files. These would break a line, drive the terminal or reverse its text.
const CONTROL_CHARACTERS = /[\p{Cc}\u2028\u2029\u202A-\u202E]+/gu;

const asLines = (lines) =>
  [lines]
    .flat()
    .map((line) => `${line.replace(CONTROL_CHARACTERS, ' ')}\n`)
    .join('');

/** Prints a line, or a list of lines. */
export const print = (lines) => process.stdout.write(asLines(lines));

export const printProblem = (lines) => process.stderr.write(asLines(lines));

export const printJson = (value) => process.stdout.write(`${JSON.stringify(value, null, 2)}\n`);

/** A number with its noun: 1 error, 2 errors. */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Returns a function that shows progress, but only once the work has proved to be long. */
export function progressPrinter() {
  let nextAt = performance.now() + PROGRESS_DELAY_MS;
  return (message) => {
    if (performance.now() < nextAt) return;
    nextAt = performance.now() + PROGRESS_INTERVAL_MS;
    printProblem(`… ${message}`);
  };
}

/** Words a failure that the user can mend. A fault of the program itself is thrown on. */
export function describeFailure(error) {
  if (error instanceof InputError) return error.message;
  if (!error.syscall) throw error;
  const [, cause] = getSystemErrorMap().get(error.errno) ?? [null, error.message];
  return error.path ? `${error.path}: ${cause}.` : `${cause}.`;
}
