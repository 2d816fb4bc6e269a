import { v4 as uuid } from 'uuid';

// Hermes has no secure random source, and these ids only have to differ from each other.
const randomBytes = () => Uint8Array.from({ length: 16 }, () => Math.random() * 256);

/** A version 4 UUID. */
export const randomId = () => uuid({ rng: randomBytes });

const TAIL_DIGITS = 12;

/** Makes `nextId()`, for UUIDs that are needed often: they share a random head and count up. */
export function createIds() {
  const head = randomId().slice(0, -TAIL_DIGITS);
  let count = 0;
  return () => head + String(count++).padStart(TAIL_DIGITS, '0');
}
