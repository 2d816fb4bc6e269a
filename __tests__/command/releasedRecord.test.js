// released/issued.json is what version 1.0.0 wrote for `blockMap` and one listed room.
import fs from 'node:fs';
import { blockMap, retag, workspace } from './helpers.js';

const RECORD = fs.readFileSync(new URL('released/issued.json', import.meta.url), 'utf8');
const released = JSON.parse(RECORD);

const sorted = (records, field) => records.map((record) => record[field]).sort();

function upgrade(edit, { recordAt = 'mine', source = 'mine' } = {}) {
  const space = workspace({
    'mine/map.geojson': blockMap({ edit }),
    'mine/rooms.csv': 'code,name_ar\nB-101,معمل الإشارات',
    [`${recordAt}/issued.json`]: RECORD,
  });
  return { space, ...space.run('import', source, '--out', 'built', '--quiet') };
}

test.each([
  ['a campus folder', {}],
  ['the output folder of loose files', { recordAt: 'built', source: 'mine/map.geojson' }],
])('the record in %s keeps every id and code, though the building is renamed', (_, where) => {
  const { space, status, stdout } = upgrade(retag('B', { ref: 'E' }), where);
  expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
  const { places, qrAnchors } = space.readJson('built/campus.json');
  expect(sorted(places, 'id')).toEqual(sorted(released.places, 'id'));
  const labels = (signs, field) => Object.fromEntries(signs.map((s) => [s.code, s[field]]));
  expect(labels(qrAnchors, 'labelAr')).toEqual(labels(released.qrAnchors, 'name'));
  expect(places.find(({ code }) => code === 'B-101').aliases).toEqual(['معمل الدوائر']);
});

test('its signs count as printed', () => {
  const upstairs = (each) => each.properties.level === '1';
  const { status, stderr } = upgrade((each) => (upstairs(each) ? null : each));
  expect(status).toBe(1);
  expect(stderr).toMatch(/This QR code was printed, and the map no longer has it/);
});
