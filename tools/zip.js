import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { InputError } from './InputError.js';

const MAX_UNPACKED_MB = 100;
// Deflate packs at most about 1,000 to 1, so one piece cannot overshoot the limit by much.
const PIECE_BYTES = 16_384;

function refusingDamage(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(`it is no zip, or it is damaged or has a password (${error.message}).`);
  }
}

/** The paths inside a zip. Nothing is unpacked. */
export function namesInZip(bytes) {
  const names = [];
  refusingDamage(() => unzipSync(bytes, { filter: ({ name }) => void names.push(name) }));
  return names;
}

/**
 * Unpacks the files of a zip whose paths are in `names`. The size is counted as it comes, since
 * the one that a zip declares may be false.
 * @returns {Map<string, Buffer>}
 */
export function unpackZip(bytes, names) {
  const wanted = new Set(names);
  const files = new Map();
  let totalBytes = 0;
  const zip = new Unzip((file) => {
    if (!wanted.has(file.name)) return;
    const pieces = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      totalBytes += piece.length;
      if (totalBytes > MAX_UNPACKED_MB * 1e6) {
        throw new InputError(`it unpacks to more than the limit of ${MAX_UNPACKED_MB} MB.`);
      }
      pieces.push(piece);
      if (isLast) files.set(file.name, Buffer.concat(pieces));
    };
    file.start();
  });
  zip.register(UnzipInflate);
  return refusingDamage(() => {
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      const end = start + PIECE_BYTES;
      zip.push(bytes.subarray(start, end), end >= bytes.length);
    }
    const lost = names.find((name) => !files.has(name));
    if (lost) throw new Error(`${lost} cannot be unpacked`);
    return files;
  });
}
