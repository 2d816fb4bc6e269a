import { zipSync } from 'fflate';
import { InputError } from '../../tools/InputError.js';
import { area, toGeoJson } from '../support/drawnMap.js';
import { bytesOf, readFiles } from './readFiles.js';

const DEEP = 20_000;
const nested = (open, inner, close) => open.repeat(DEEP) + inner + close.repeat(DEEP);
const feature = (properties, geometry) =>
  `{"type":"Feature","properties":${properties},"geometry":${geometry}}`;
const POINT = '{"type":"Point","coordinates":[31,30]}';
const many = (count, make) => Array.from({ length: count }, (_, i) => make(i));

const circle = (points) =>
  many(points, (i) => [Math.cos, Math.sin].map((of) => 900 * of((i * 2 * Math.PI) / points)));

/** Many small relations that all use one long way. */
const multiplied = () =>
  `<osm><node id="1" lat="30" lon="31"/><way id="1">${'<nd ref="1"/>'.repeat(40_000)}<nd ref="2"/></way>${many(
    99,
    (i) =>
      `<relation id="${i}"><member type="way" ref="1"/><tag k="type" v="multipolygon"/></relation>`,
  ).join('')}</osm>`;

/** A small zip that unpacks to 101 MB, and says that it holds 9 bytes. */
function bomb() {
  const files = { 'unit.geojson': new Uint8Array(101e6), 'level.geojson': bytesOf('{}') };
  const zip = Buffer.from(zipSync(files, { level: 1 }));
  zip.writeUInt32LE(9, 22);
  zip.writeUInt32LE(9, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}
const smallZip = () => zipSync({ 'unit.geojson': bytesOf('{}'), 'level.geojson': bytesOf('{}') });

test.each([
  [
    'collections.geojson',
    () => feature('{}', nested('{"type":"GeometryCollection","geometries":[', POINT, ']}')),
    /deeper than the limit of 32/,
  ],
  ['tag.geojson', () => feature(`{"door":${nested('[', '1', ']')}}`, POINT), /deeper than/],
  ['deep.osm', () => `<osm>${nested('<a>', '', '</a>')}</osm>`, /deeper than/],
  ['wide.geojson', () => `[${'[],'.repeat(2e6)}[]]`, /limit of 2,000,000 objects and points/],
  ['list.geojson', () => `[${'0,'.repeat(8e6 + 1)}0]`, /limit of 8,000,000 values/],
  ['text.geojson', () => feature(`{"name":"${'a'.repeat(1e6)}"}`, POINT), /1,000,000 characters/],
  ['multiplied.osm', multiplied, /limit of 2,000,000 objects and points/],
  [
    'round.geojson',
    () => toGeoJson([area([circle(50_001)], { building: 'yes' })]),
    /50,001 points; the limit is 50,000/,
  ],
  [
    'entities.osm',
    () => '<!DOCTYPE osm [<!ENTITY a SYSTEM "a.txt">]><osm><node id="&a;"/></osm>',
    /undefined entity/,
  ],
  ['bomb.zip', bomb, /unpacks to more than the limit of 100 MB/],
  ['cut.zip', () => smallZip().subarray(0, 60), /damaged/],
  ['photos.zip', () => zipSync({ 'a.jpg': bytesOf('x') }), /holds no IMDF archive/],
])('%s is refused by name, with the cause', (name, make, cause) => {
  const files = { [name]: make() };
  expect(() => readFiles(files)).toThrow(
    expect.objectContaining({
      name: new InputError().name,
      message: expect.stringMatching(new RegExp(`${name}: .*${cause.source}`)),
    }),
  );
});

test('brackets in a name are no nesting', () => {
  const name = `\\"${'['.repeat(99)}`;
  const text = feature(JSON.stringify({ door: 'yes', name }), POINT);
  expect(readFiles({ 'a.geojson': text }).features[0].tags.name).toBe(name);
});
