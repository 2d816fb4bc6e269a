import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const SAMPLES = process.env.CAMPUS_SAMPLES;
const COMMAND = fileURLToPath(new URL('../../tools/cli.js', import.meta.url));
const MAP_FILES = { Aachen: 'rwth-aachen/rwth-aachen.osm', Dresden: 'tu-dresden-apb/apb.osm' };

export const sampleFile = (name) => path.join(SAMPLES, MAP_FILES[name]);

/** `describe`, skipped where CAMPUS_SAMPLES does not name the folder of real maps. */
export const describeWithSamples = SAMPLES ? describe : describe.skip;

/** Imports the real map of Aachen or Dresden. */
export function importSample(name) {
  const out = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-sample-'));
  try {
    execFileSync(process.execPath, [COMMAND, 'import', sampleFile(name), '--out', out, '--quiet']);
    return JSON.parse(fs.readFileSync(path.join(out, 'campus.json'), 'utf8'));
  } finally {
    fs.rmSync(out, { recursive: true });
  }
}
