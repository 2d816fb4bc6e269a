import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readMaps } from '../../tools/importer/read/readMaps.js';

export const bytesOf = (content) =>
  Buffer.from(
    typeof content === 'string' || content instanceof Uint8Array
      ? content
      : JSON.stringify(content),
  );

/** Reads files given as `{ name: text, bytes or JSON }`, with the `layers` of settings.json. */
export function readFiles(contents, layers) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-read-'));
  try {
    const files = Object.entries(contents).map(([name, content]) => {
      fs.writeFileSync(path.join(folder, name), bytesOf(content));
      return path.join(folder, name);
    });
    const { features, warnings } = readMaps(files, { layers });
    return { features, warnings };
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}
