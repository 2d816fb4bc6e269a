import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ENGINES, runOn } from '../../bench/engines.js';
import { createReplay } from '../../bench/walks/replay.js';
import { loadDemoCampus } from '../support/demoCampus.js';
import { main as shortReplay } from './shortReplay.js';

const SAMPLES = process.env.CAMPUS_SAMPLES;

function loadAachen() {
  const out = fs.mkdtempSync(path.join(os.tmpdir(), 'aachen-'));
  const source = path.join(SAMPLES, 'rwth-aachen', 'rwth-aachen.osm');
  execFileSync(process.execPath, ['tools/cli.js', 'import', source, '--out', out, '--quiet']);
  const campus = JSON.parse(fs.readFileSync(path.join(out, 'campus.json'), 'utf8'));
  fs.rmSync(out, { recursive: true });
  return campus;
}

function describeWalks(loadCampus) {
  let replay;
  beforeAll(() => {
    replay = createReplay(loadCampus(), { seed: 1 });
  });

  test('99% of 500 noisy walks reach the entrance step with no false reroute', () => {
    const good = replay.walks(500).filter(({ reached, falseReroute }) => reached && !falseReroute);
    expect(good.length).toBeGreaterThanOrEqual(495);
  });

  test('each of 100 real departures reroutes', () => {
    expect(replay.departures(100).filter(({ rerouted }) => rerouted)).toHaveLength(100);
  });
}

describe('on the demo campus', () => describeWalks(loadDemoCampus));

(SAMPLES ? describe : describe.skip)('on Aachen (skipped unless CAMPUS_SAMPLES is set)', () =>
  describeWalks(loadAachen),
);

(ENGINES.hermes ? test : test.skip)('walks go the same way on the Hermes VM, where it runs', () => {
  const campus = loadDemoCampus();
  const onHermes = runOn(ENGINES.hermes, new URL('./shortReplay.js', import.meta.url), campus);
  expect(onHermes).toEqual(shortReplay(campus));
});
