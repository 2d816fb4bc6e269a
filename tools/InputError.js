/** A fault in what the user gave. The command prints its message alone, with no stack. */
export class InputError extends Error {
  name = 'InputError';
}
