import { v4 as uuid } from 'uuid';

// Hermes has no secure random source, and these ids only have to differ from each other.
const randomBytes = () => new Uint8Array(16).map(() => Math.random() * 256);

/** A version 4 UUID. */
export const randomId = () => uuid({ rng: randomBytes });
