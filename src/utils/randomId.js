import { v4 as uuid } from 'uuid';

const bytes = new Uint8Array(16);

// Hermes has no secure random source, and these ids only have to differ from each other.
function randomBytes() {
  for (let i = 0; i < bytes.length; i++) bytes[i] = Math.random() * 256;
  return bytes;
}

/** A version 4 UUID. */
export const randomId = () => uuid({ rng: randomBytes });
