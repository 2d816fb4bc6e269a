import { z } from 'zod';
import { fileError, readJson } from './files.js';

/** The id of the record in which a field lies, since an index is hard to count to. */
function whoseField(content, [list, index]) {
  const id = content?.[list]?.[index]?.id;
  return typeof id === 'string' ? ` (in "${id}")` : '';
}

/** Reads a JSON file of a zod `shape`, or fails naming the first field that does not fit. */
export function readValidJson(file, shape) {
  const content = readJson(file);
  const { data, error } = shape.safeParse(content);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const field = path.length ? `${z.core.toDotPath(path)}: ` : '';
  throw fileError(file, `${field}${message}${whoseField(content, path)}.`);
}
