import { createHash } from 'node:crypto';

/** The SHA-256 of text or bytes, in hexadecimal. */
export const hashOf = (content) => createHash('sha256').update(content).digest('hex');
