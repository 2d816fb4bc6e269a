import sharp from 'sharp';
import { localPlane } from '../../src/utils/geo.js';
import { drawPlans } from '../../tools/importer/index.js';
import { withAudience } from '../../tools/importer/labels.js';
import { planColors } from '../../tools/importer/plans/planColors.js';
import {
  approach,
  building,
  corridor,
  door,
  floor,
  importFiles,
  importShapes,
  plane,
  point,
  room,
  toOsm,
  turned,
} from '../support/drawnMap.js';

const withRoom = (tags) => [
  ...approach(),
  corridor([0, 5, 40, 8]),
  room('B-12', [10, 8, 20, 13], '0', tags),
  door(15, 8),
];

describe('names', () => {
  test.each([
    [
      { 'name:ar': 'معمل الدوائر', name: 'Circuits Lab' },
      { nameAr: 'معمل الدوائر', nameEn: 'Circuits Lab', category: 'lab' },
    ],
    [
      { name_ar: 'مدرج 1', name_en: 'Hall 1' },
      { nameAr: 'مدرج 1', nameEn: 'Hall 1', category: 'lectureHall' },
    ],
    [
      { name: 'مكتبة القسم', alt_name: 'المطالعة; Reading' },
      { nameAr: 'مكتبة القسم', category: 'facility', aliases: ['المطالعة', 'Reading'] },
    ],
    [{ room: 'laboratory' }, { nameAr: 'معمل B-12', nameEn: 'Lab B-12', generatedLabel: true }],
    [
      { room: 'office', name: 'Dean' },
      { nameAr: 'مكتب B-12', nameEn: 'Dean', generatedLabel: true },
    ],
    [{}, { nameAr: 'غرفة B-12', category: 'facility' }],
    [
      { amenity: 'toilets', female: 'yes', wheelchair: 'yes' },
      { nameAr: 'دورة مياه B-12 (سيدات، لذوي الإعاقة)', audience: 'women', wheelchair: true },
    ],
    [
      { room: 'toilets', male: 'yes', wheelchair: 'limited' },
      { nameEn: 'Toilets B-12 (men)', wheelchair: false },
    ],
    [
      { room: 'prayer', female: 'yes', name: 'مصلى الطالبات' },
      { nameAr: 'مصلى الطالبات', type: 'prayer', audience: 'women' },
    ],
  ])('%j', async (tags, expected) => {
    expect((await importShapes(withRoom(tags))).place('B-12')).toMatchObject({
      id: 'a/b-12',
      ...expected,
    });
  });

  test('a label says whom it is for once', () => {
    const toilets = {
      type: 'toilets',
      audience: 'men',
      wheelchair: true,
      nameAr: 'حمام',
      nameEn: 'WC',
    };
    expect(withAudience(withAudience(toilets))).toEqual(withAudience(toilets));
    expect(withAudience(toilets).nameEn).toBe('WC (men, accessible)');
  });

  test('a point inside a room names it, and one in a corridor is a place', async () => {
    const { place, route } = await importShapes([
      ...withRoom({}),
      point(15, 10, { amenity: 'cafe', name: 'مقصف الطلاب', level: '0' }),
      point(30, 7.5, { amenity: 'atm', ref: 'ATM', level: '0' }),
    ]);
    expect(place('B-12')).toMatchObject({ nameAr: 'مقصف الطلاب', type: 'food' });
    expect(route('ATM').points.at(-1)).toEqual([30, 7.5]);
  });

  test('markup in names stays text, and never reaches a plan', async () => {
    const hostile = `=1+1 "</svg><script>&amp;' ../..`;
    const named = (name) => [
      building([0, 0, 40, 13], { ref: name, name }),
      ...withRoom({ 'name:ar': name }).slice(1),
    ];
    const drawn = async (name) => {
      const { campus, drawings } = await importFiles({ 'map.osm': toOsm(named(name)) });
      return { campus, ...(await drawPlans(campus, drawings)) };
    };
    const [marked, plain] = [await drawn(hostile), await drawn('A')];
    expect(marked.campus.places.find(({ code }) => code === 'B-12').nameAr).toBe(hostile);
    expect(marked.floors[0].planImage).toMatch(/^plans\/\w+\.png$/);
    expect([...marked.images.values()]).toEqual([...plain.images.values()]);
  });
});

test('anchors stand on the path in front of their signs', async () => {
  const { campus, at } = await importShapes([
    ...approach(),
    ...floor(0),
    point(8, 8, {
      qr: 'A-0',
      level: '0',
      direction: 'N',
      'name:ar': 'أمام المعمل',
      'name:en': 'By the lab',
    }),
    point(-20, 9, { qr: 'yes', direction: '-90' }),
  ]);
  const anchors = campus.qrAnchors.map((anchor) => ({ ...anchor, at: at(anchor.nodeId) }));
  expect(anchors).toMatchObject([
    { code: 'A-0', headingDeg: 0, labelAr: 'أمام المعمل', labelEn: 'By the lab', at: [8, 6.5] },
    { code: undefined, headingDeg: 270, at: [-20, 6.5] },
  ]);
});

describe('plans', () => {
  /** The colour of a plan at a position, placed by its bounds and rotation. */
  async function colourAt({ bounds, rotation }, image, position) {
    const centre = [0, 1].map((axis) => (bounds[0][axis] + bounds[2][axis]) / 2);
    const { toMetres } = localPlane(...centre);
    const [
      {
        coordinates: [x, y],
      },
    ] = turned([point(...toMetres(...position))], rotation);
    const [halfWidth, halfHeight] = toMetres(...bounds[1]);
    const { data, info } = await sharp(image)
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const column = Math.round(((x / halfWidth + 1) / 2) * info.width);
    const row = Math.round(((1 - y / halfHeight) / 2) * info.height);
    return [...data.subarray((row * info.width + column) * 4).subarray(0, 3)];
  }
  const near = (hex) =>
    [...Buffer.from(hex.slice(1), 'hex')].map((value) => expect.closeTo(value, -1));

  test.each([[0], [25], [130]])(
    'a plan of a building turned by %d° lies on its rooms, filled by their final category',
    async (degrees) => {
      const { campus, drawings } = await importShapes(turned(withRoom({}), degrees));
      const places = campus.places.map((place) => ({
        ...place,
        id: `new-${place.id}`,
        category: 'lab',
      }));
      const {
        floors: [plan],
        images,
      } = await drawPlans({ ...campus, places }, drawings);
      const colour = (x, y) =>
        colourAt(
          plan,
          images.get(plan.planImage),
          plane.toLngLat(...turned([point(x, y)], degrees)[0].coordinates),
        );
      expect(await colour(19.7, 12.6)).toEqual(near(planColors.byCategory.lab));
      expect(await colour(12, 8)).toEqual(near(planColors.wall));
      expect(await colour(15, 8)).toEqual(near(planColors.hall));
    },
  );

  test('a long building still fits 2048 pixels', async () => {
    const { campus, drawings } = await importShapes([building([0, 0, 400, 13]), ...floor(0)]);
    const [image] = (await drawPlans(campus, drawings)).images.values();
    const { width } = await sharp(image).metadata();
    expect(width).toBeGreaterThan(2000);
    expect(width).toBeLessThanOrEqual(2048);
  });
});
