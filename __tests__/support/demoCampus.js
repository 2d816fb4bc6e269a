import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Where the tests' global set-up builds the demo, whichever campus the app bundles. */
export const DEMO_BUILD_DIR = fileURLToPath(new URL('../../build/test/demo', import.meta.url));

/** A fresh copy of the demo campus, which a test may change. */
export const loadDemoCampus = () =>
  JSON.parse(readFileSync(`${DEMO_BUILD_DIR}/campus.json`, 'utf8'));
