import { existsSync } from 'node:fs';
import { iconOf, roomLabels } from '../../src/map/scene/campusFeatures.js';
import { labelLines, labelText, shortBuildingName } from '../../src/map/scene/labelText.js';
import { roomIcons } from '../../src/map/scene/roomIcons.js';
import { PLACE_TYPES } from '../../src/services/campus/placeKinds.js';
import { localPlane } from '../../src/utils/geo.js';
import { loadMapboxShaper } from '../support/mapboxText.js';

const plane = localPlane(31, 30);
const room = (sideM, fields) => ({
  id: 'room',
  code: 'B-204',
  nameAr: 'معمل ميكانيكا الموائع',
  centroid: plane.toLngLat(sideM / 2, sideM / 2),
  outline: {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [sideM, 0],
        [sideM, sideM],
        [0, sideM],
      ].map((corner) => plane.toLngLat(...corner)),
    ],
  },
  ...fields,
});
const labelOf = (place, language = 'ar') => roomLabels([place], language).features[0].properties;

describe('the lines of a label', () => {
  it.each([
    ['مدرج 3', 'H-003', ['مدرج 3', 'H-003']],
    ['معمل ميكانيكا الموائع', '', ['معمل ميكانيكا', 'الموائع']],
    ['مكتب A-101', 'A-101', ['مكتب A-101']],
    ['مُدَرَّج  1', '', ['مدرج 1']],
    ['Electronics Laboratory 2', '', ['Electronics', 'Laboratory 2']],
    ['', '', ['']],
  ])('of %s', (name, code, lines) => {
    expect(labelLines(name, code)).toEqual(lines);
  });

  it('are three at most, and lose no word', () => {
    const name = 'وحدة ضمان الجودة والاعتماد الأكاديمي والتخطيط الاستراتيجي وخدمة المجتمع';
    expect(labelLines(name)).toHaveLength(3);
    expect(labelLines(name).join(' ')).toBe(name);
  });
});

describe('a room', () => {
  it('shows its name sooner the larger it is, and in the end however small', () => {
    const zooms = [30, 8, 4, 0.5].map((sideM) => labelOf(room(sideM)).nameZoom);
    expect(zooms).toEqual([17.5, 19.5, 20.5, 21]);
  });

  it('is named in English, and in Arabic where it has no English name', () => {
    expect(labelOf(room(60, { nameEn: 'Fluids Lab' }), 'en').name).toContain('Fluids Lab');
    expect(labelOf(room(8), 'en').name).toContain('الموائع');
  });

  it.each([
    [{ type: 'toilets', audience: 'women' }, 'women'],
    [{ type: 'toilets', wheelchair: true }, 'wheelchair'],
    [{ type: 'toilets' }, 'toilets'],
    [{ type: 'prayer', audience: 'men' }, 'prayer'],
    [{ type: 'constructor' }, undefined],
  ])('with %j has the icon %s', (fields, icon) => {
    expect(labelOf(room(4, fields)).icon).toBe(icon);
  });
});

it('has an image for every kind of place that is marked', () => {
  const marked = Object.keys(PLACE_TYPES).flatMap((type) => iconOf({ type }) ?? []);
  expect(marked).toEqual(expect.arrayContaining(['toilets', 'gate']));
  expect(marked.filter((icon) => !existsSync(`assets/map/${icon}.png`))).toEqual([]);
});

describe("rooms' icons", () => {
  const at = (x, type, audience) => ({ centroid: plane.toLngLat(x, 0), type, audience });
  const rooms = [at(-3, 'food'), at(0, 'toilets', 'men'), at(4, 'toilets', 'women')];
  const iconsAt = (zoom, shown = rooms) =>
    roomIcons(shown, { zoom }).features.map(({ properties }) => properties.icon);

  it('are each drawn where there is room', () => {
    expect(iconsAt(20)).toEqual(['men', 'women', 'food']);
  });

  it("never show the men's toilets without the women's", () => {
    expect(iconsAt(17)).toEqual(['toilets']);
  });

  it('never show toilets for those who have none there', () => {
    const accessible = { ...at(4, 'toilets'), wheelchair: true };
    expect(iconsAt(17, [at(0, 'toilets', 'men'), at(4, 'toilets', 'men')])).toEqual(['men']);
    expect(iconsAt(17, [accessible, at(0, 'toilets', 'women')])).toEqual(['women']);
  });
});

it.each([
  ['Administration Building', 'Administration'],
  ['مبنى الهندسة المدنية', 'الهندسة المدنية'],
  ['Main Building', 'Main Building'],
  ['مبنى ب', 'مبنى ب'],
  ['Building Physics Centre', 'Building Physics Centre'],
])('from afar, %s reads %s', (name, short) => {
  expect(shortBuildingName(name)).toBe(short);
});

describe('Mapbox draws, from the left,', () => {
  let shape;
  beforeAll(async () => {
    shape = await loadMapboxShaper();
  });
  const drawn = (lines) => shape(labelText(lines)).map((line) => line.normalize('NFKC'));
  const leftward = (word) => [...word].reverse().join('');

  it.each([
    [['قاعة ١٨'], [`١٨ ${leftward('قاعة')}`]],
    [['معمل الحاسب (B-204)'], [`(B-204) ${leftward('معمل الحاسب')}`]],
    [['مكتب 2-101'], [`2-101 ${leftward('مكتب')}`]],
    [['معمل C++'], [`C++ ${leftward('معمل')}`]],
    [
      ['مكتب', '204-B'],
      [leftward('مكتب'), '204-B'],
    ],
    [
      ['معمل', 'CAD المتقدم'],
      [leftward('معمل'), `${leftward('المتقدم')} CAD`],
    ],
    [['مبنى Max-Planck Hall'], [`Max-Planck Hall ${leftward('مبنى')}`]],
    [['Computer Lab (B-204)'], ['Computer Lab (B-204)']],
  ])('%j', (lines, expected) => {
    expect(drawn(lines).map((line) => line.replace('\u200E', ''))).toEqual(expected);
  });
});
