import fc from 'fast-check';
import { plane } from '../support/drawnMap.js';
import { readFiles } from './readFiles.js';

const SPOTS = [
  [0, 0],
  [40, 0],
  [40, 20],
  [0, 20],
  [0, 10],
  [-30, 10],
  [-600, 10],
  [10, 5],
  [20, 5],
  [20, 15],
  [10, 15],
  [25, 5],
  [35, 5],
  [35, 15],
  [25, 15],
];
const positionOf = (id) => {
  const [lon, lat] = plane.toLngLat(...SPOTS[id - 1]).map((degrees) => Number(degrees.toFixed(7)));
  return { lat, lon };
};
const NODE_TAGS = { 5: { entrance: 'main' }, 6: { barrier: 'gate', name: 'البوابة' } };
const NODES = SPOTS.map((_, i) => ({ type: 'node', id: i + 1, tags: NODE_TAGS[i + 1] }));
const WAYS = [
  { id: 1, nodes: [1, 2, 3] },
  { id: 2, nodes: [1, 5, 4, 3] },
  { id: 3, nodes: [8, 9, 10, 11, 8] },
  { id: 4, nodes: [7, 6, 5], tags: { highway: 'footway' } },
  { id: 5, nodes: [12, 13, 14, 15, 12], tags: { indoor: 'room', ref: '1', level: '0' } },
].map((way) => ({ type: 'way', ...way }));
const BUILDING = {
  type: 'relation',
  id: 1,
  ways: WAYS.slice(0, 3),
  tags: { type: 'multipolygon', building: 'university' },
};
const ALL = [...NODES, ...WAYS, BUILDING];
const TAGGED = ALL.filter(({ tags }) => tags);

const element = (name, attributes, ...children) =>
  `<${name}${Object.entries(attributes)
    .map(([k, v]) => ` ${k}="${v}"`)
    .join('')}>${children.flat().join('')}</${name}>`;

/** An object as Overpass prints it for `out <mode>`, such as `skel`, `meta geom` or `tags center`. */
function printed({ type, id, tags = {}, nodes = [], ways = [] }, mode = 'body', extra = {}) {
  const has = (words) => new RegExp(words).test(mode);
  const hasParts = !has('tags|ids');
  const point = (ref) => (has('geom') && !(has('clipped') && ref === 7) ? positionOf(ref) : {});
  const [a, b] = [positionOf(12), positionOf(14)];
  const box = { minlat: a.lat, minlon: a.lon, maxlat: b.lat, maxlon: b.lon };
  const isNode = type === 'node';
  return element(
    type,
    {
      id,
      ...(isNode && (hasParts || has('geom|center|bb')) && positionOf(id)),
      ...(has('meta') && { version: 3, user: 'x' }),
      ...extra,
    },
    !isNode && has('geom|bb') ? element('bounds', box) : '',
    !isNode && has('center') ? element('center', a) : '',
    (hasParts || has('geom') ? nodes : []).map((ref) =>
      element('nd', { ...(hasParts && { ref }), ...point(ref) }),
    ),
    (hasParts ? ways : []).map((way) =>
      element(
        'member',
        { type: 'way', ref: way.id, role: '' },
        (has('geom') ? way.nodes : []).map((ref) => element('nd', point(ref))),
      ),
    ),
    Object.entries(has('skel|ids') ? {} : tags).map(([k, v]) => element('tag', { k, v })),
  );
}
const out = (objects, mode) => objects.map((object) => printed(object, mode));
const osm = (...lines) =>
  `<?xml version="1.0"?>\n<osm><note>From OpenStreetMap</note><meta osm_base="x"/>\n${lines.flat().join('\n')}\n</osm>`;
const read = (...lines) => readFiles({ 'a.osm': osm(...lines) });

const EXPECTED = read(out(ALL));
const withId = ({ features }, id) => features.find(({ sourceId }) => sourceId === id);

test('the plain form gives each tagged object once, with the court as a hole', () => {
  expect(EXPECTED.features.map(({ sourceId, role }) => `${sourceId} ${role}`).sort()).toEqual([
    'node/5 door',
    'node/6 gate',
    'relation/1 building',
    'way/4 way',
    'way/5 room',
  ]);
  expect(withId(EXPECTED, 'relation/1').areaM2).toBeCloseTo(700, -1);
  expect(EXPECTED.warnings).toEqual([]);
});

test.each([
  ['out body; >; out skel qt', [out(TAGGED), out([...NODES, ...WAYS], 'skel')]],
  ['out meta', [out(ALL, 'meta')]],
  ['out geom', [out(TAGGED, 'geom')]],
  ['out meta geom; >; out skel', [out(TAGGED, 'meta geom'), out(NODES, 'skel')]],
  ['out tags geom', [out(TAGGED.slice(0, -1), 'tags geom'), printed(BUILDING, 'geom')]],
  ['out center; >; out skel', [out(TAGGED, 'center'), out([...NODES, ...WAYS], 'skel')]],
  ['out tags; out skel; out ids', [out(ALL, 'tags'), out(ALL, 'skel'), out(ALL, 'ids')]],
  [
    'areas, counts and a harmless remark',
    [
      '<area id="36"><tag k="building" v="yes"/></area><count id="0"><tag k="total" v="9"/></count>',
      out(ALL),
      '<remark> runtime remark: Timeout is 180. </remark>',
    ],
  ],
  [
    'an older version beside the newest',
    [out(ALL, 'meta'), printed({ ...NODES[4], tags: { access: 'no' } }, 'body', { version: 2 })],
  ],
  [
    'an augmented diff',
    [
      `<action type="modify"><old>${printed({ ...NODES[4], tags: { access: 'no' } })}</old>`,
      `<new>${out(TAGGED, 'geom').join('')}</new></action>`,
    ],
  ],
])('%s gives the same', (_, lines) => expect(read(...lines)).toEqual(EXPECTED));

test('so does [out:json], plain and with geometry', () => {
  const geometryOf = ({ nodes }) => nodes?.map(positionOf);
  const json = (objects, hasGeometry) => ({
    elements: objects.map(({ ways, ...object }) => ({
      ...object,
      ...(object.type === 'node' && positionOf(object.id)),
      geometry: hasGeometry ? geometryOf(object) : undefined,
      members: ways?.map((way) => ({
        type: 'way',
        ref: way.id,
        geometry: hasGeometry ? geometryOf(way) : undefined,
      })),
    })),
  });
  expect(readFiles({ 'a.json': json(ALL) })).toEqual(EXPECTED);
  expect(readFiles({ 'a.json': json(TAGGED, true) })).toEqual(EXPECTED);
});

test('a path that leaves the downloaded box is kept as far as it goes, and reported', () => {
  const clipped = read(out(TAGGED, 'geom clipped'));
  expect(withId(clipped, 'way/4').line).toEqual(withId(EXPECTED, 'way/4').line.slice(1));
  expect(clipped.warnings).toMatchObject([{ id: 'way/4' }]);
});

test.each(['center', 'tags center', 'bb'])('out %s gives a room as a point', (mode) => {
  const { features } = read(out(TAGGED, mode), printed(BUILDING, 'geom'));
  expect(withId({ features }, 'way/5')).toMatchObject({ role: 'spot', tags: { ref: '1' } });
  expect(withId({ features }, 'relation/1')).toEqual(withId(EXPECTED, 'relation/1'));
});

test.each(['body', 'center', 'bb', 'tags'])('out %s alone is refused, with the cure', (mode) => {
  expect(() => read(out(TAGGED, mode))).toThrow(/a\.osm: .*without their points.*out geom/);
});

test('a download that timed out is refused, though it is well formed', () => {
  const remark = 'runtime error: Query timed out in "recurse" at line 4 after 26 seconds.';
  const cause = /Overpass stopped before the end.*timed out/;
  expect(() => read(out(ALL), `<remark> ${remark} </remark>`)).toThrow(cause);
  expect(() => readFiles({ 'a.json': { elements: [], remark } })).toThrow(cause);
});

test('repeating, reordering or splitting the objects changes nothing', () => {
  const placed = (modes) =>
    fc.record({ mode: fc.constantFrom(...modes), file: fc.nat(2), rank: fc.nat() });
  // One copy is whole, and the others are in any form.
  const copiesOf = (object) =>
    fc
      .tuple(
        placed(['body', 'meta', 'geom']),
        fc.array(placed(['body', 'skel', 'ids', 'tags', 'center', 'skel geom']), { maxLength: 2 }),
      )
      .map((copies) =>
        copies.flat().map((copy) => ({ ...copy, text: printed(object, copy.mode) })),
      );
  fc.assert(
    fc.property(fc.tuple(...ALL.map(copiesOf)), (copies) => {
      const files = {};
      for (const { file, text } of copies.flat().sort((a, b) => a.rank - b.rank)) {
        (files[`${file}.osm`] ??= []).push(text);
      }
      const texts = Object.entries(files).map(([name, lines]) => [name, osm(lines)]);
      expect(readFiles(Object.fromEntries(texts))).toEqual(EXPECTED);
    }),
    { seed: 12, numRuns: 150 },
  );
});

test('two files that each number their own objects from 1 do not mix', () => {
  const moved = osm(out(ALL))
    .replace(/lat="30\.000/g, 'lat="30.001')
    .replace(/lat="30"/g, 'lat="30.001"');
  const { features } = readFiles({ 'a.osm': osm(out(ALL)), 'b.osm': moved });
  const areas = features
    .filter(({ role }) => role === 'building')
    .map(({ areaM2 }) => Math.round(areaM2 / 10));
  expect(areas).toEqual([70, 70]);
});
