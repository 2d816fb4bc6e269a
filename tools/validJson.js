import { z } from 'zod';
import { fileError, readJson } from './files.js';

/** Reads a JSON file of a zod `shape`, or fails naming the first field that does not fit. */
export function readValidJson(file, shape) {
  const { data, error } = shape.safeParse(readJson(file));
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw fileError(file, `${path.length ? `${z.core.toDotPath(path)}: ` : ''}${message}.`);
}
