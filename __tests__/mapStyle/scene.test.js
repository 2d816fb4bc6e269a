import { buildingAnchors, roomsOn, selectedOutline } from '../../src/map/scene/campusFeatures.js';
import { planOf } from '../../src/map/scene/floors.js';
import { hitTest } from '../../src/map/scene/hitTest.js';
import {
  floorChangeMarkers,
  isNameMisplaced,
  positionDot,
  routeLines,
} from '../../src/map/scene/routeFeatures.js';
import { metresPerPixel } from '../../src/map/scene/screen.js';
import { localPlane } from '../../src/utils/geo.js';

const plane = localPlane(31, 30);
const at = plane.toLngLat;
const inMetres = (lngLat) => plane.toMetres(...lngLat).map((value) => Math.round(value) + 0);
const ring = (west, south, east, north) => [
  at(west, north),
  at(east, north),
  at(east, south),
  at(west, south),
];
const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings });
const floor = (level) => ({ buildingId: 'A', level });

describe('a plan', () => {
  const campus = (rotation) => ({
    floors: [{ ...floor(1), planImage: 'plans/a.png', bounds: ring(-20, -10, 20, 10), rotation }],
  });

  it('lies on its bounds', () => {
    const { image, corners } = planOf(campus(0), floor(1));
    expect(image).toBe('plans/a.png');
    expect(corners.flatMap(inMetres)).toEqual([-20, 10, 20, 10, 20, -10, -20, -10]);
  });

  it('turns clockwise about its centre, and keeps its shape', () => {
    const { corners } = planOf(campus(90), floor(1));
    expect(corners.flatMap(inMetres)).toEqual([10, 20, 10, -20, -10, -20, -10, 20]);
  });

  it('is absent outdoors and on a floor with none', () => {
    expect(planOf(campus(0), null)).toBeNull();
    expect(planOf(campus(0), floor(2))).toBeNull();
  });
});

describe('the route', () => {
  const node = (id, x, level) => {
    const [lng, lat] = at(x, 0);
    return { id, lng, lat, ...(level != null && floor(level)) };
  };
  const nodes = [
    node('gate', 0),
    node('entrance', 10, 0),
    node('foot', 20, 0),
    node('top', 25, 2),
    node('door', 40, 2),
  ];
  const parts = (shown, approach) =>
    routeLines(nodes, approach, shown).features.map(({ geometry, properties }) => [
      properties.elsewhere ? 'dim' : 'solid',
      ...geometry.coordinates.map((lngLat) => inMetres(lngLat)[0]),
    ]);

  it('is solid outdoors and on the floor shown', () => {
    expect(parts(floor(0))).toEqual([
      ['solid', 0, 10, 20, 25],
      ['dim', 25, 40],
    ]);
    expect(parts(floor(2))).toEqual([
      ['solid', 0, 10],
      ['dim', 10, 20],
      ['solid', 20, 25, 40],
    ]);
  });

  it('starts at the GPS fix, and is dim indoors while no floor is shown', () => {
    expect(parts(null, at(-7, 0))).toEqual([
      ['solid', -7, 0, 10],
      ['dim', 10, 20, 25, 40],
    ]);
  });

  const lookups = {
    nodeById: new Map(nodes.map((n) => [n.id, n])),
    buildingById: new Map([['signed', { floorRefs: { 2: 'M' } }]]),
  };
  const markers = (steps, shown) =>
    floorChangeMarkers(steps, lookups, shown, 'ar').map((marker) => marker.properties);
  const stairs = { kind: 'takeStairs', nodeId: 'foot', level: 2, vertical: 'up' };

  it('names the floor reached where the floor changes, and nowhere else', () => {
    const steps = [
      { kind: 'walk', nodeId: 'gate' },
      { kind: 'enterBuilding', nodeId: 'entrance', level: 0 },
      { kind: 'takeStairs', nodeId: 'entrance', level: 0 },
      stairs,
      { kind: 'arrive', nodeId: 'door', level: 2 },
    ];
    expect(markers(steps, floor(0))).toEqual([
      expect.objectContaining({ icon: 'stairsUp', name: expect.stringContaining('الطابق الثاني') }),
    ]);
  });

  it("names that floor as the building's signs do", () => {
    expect(markers([{ ...stairs, buildingId: 'signed' }], null)[0].name).toMatch(/الطابق \W*M/);
  });

  it('dims a floor change only on floors that it neither leaves nor reaches', () => {
    const dimmed = [0, 1, 2].map((level) => markers([stairs], floor(level))[0].elsewhere);
    expect(dimmed).toEqual([false, true, false]);
  });

  it.each([
    [{ kind: 'takeElevator' }, 'lift'],
    [{ kind: 'walk', ramp: true }, 'ramp'],
    [{ vertical: 'down' }, 'stairsDown'],
  ])('marks %j with %s', (fields, icon) => {
    expect(markers([{ ...stairs, ...fields }], null)[0].icon).toBe(icon);
  });
});

describe('the position', () => {
  it('is not drawn until there is one', () => {
    expect(positionDot({ source: 'none' }, null).features).toEqual([]);
  });

  it('has a cone only where it has a heading, north included', () => {
    const propertiesWith = (headingDeg) =>
      positionDot({ lng: 31, lat: 30, headingDeg }, null).features[0].properties;
    expect(propertiesWith(0).headingDeg).toBe(0);
    expect(propertiesWith(undefined)).not.toHaveProperty('headingDeg');
  });

  it('is dim while another floor is shown', () => {
    const isDim = (level, shown) =>
      positionDot({ lng: 31, lat: 30, level }, shown).features[0].properties.elsewhere;
    expect([isDim(1, floor(2)), isDim(2, floor(2)), isDim(null, floor(2))]).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('the chosen place', () => {
  const building = { id: 'A', outline: polygon(ring(0, 0, 60, 60)) };
  const room = { ...floor(2), outline: polygon(ring(0, 0, 5, 5)) };
  const undrawn = { ...floor(2), undrawn: true };
  const whole = { ...floor(2), type: 'building' };
  const nextDoor = { buildingId: 'B', level: 0 };

  it.each([
    ['a room, on its floor', room, floor(2), true, room],
    ['a room, on another floor', room, floor(0), false, null],
    ['a room, from outdoors', room, null, true, building],
    ['a room, from another building', room, nextDoor, true, building],
    ['an undrawn room, from outdoors', undrawn, null, true, building],
    ['an undrawn room, on its floor', undrawn, floor(2), false, null],
    ['a building, from outdoors', whole, null, true, building],
    ['a building, on its plan', whole, floor(2), false, null],
  ])('is named and outlined only where it is: %s', (_, place, shown, isNamed, outlined) => {
    expect(isNameMisplaced(place, shown)).toBe(!isNamed);
    expect(selectedOutline(place, building, shown).features[0]?.geometry).toBe(outlined?.outline);
  });

  it('is among the rooms of a plan only if it is drawn there', () => {
    expect(roomsOn([room, undrawn, whole], floor(2))).toEqual([room]);
  });
});

describe('a tap', () => {
  const place = (id, x, y, outline) => ({ id, centroid: at(x, y), outline });
  const courtyardBuilding = { id: 'A', outline: polygon(ring(0, 0, 60, 60), ring(15, 15, 45, 45)) };
  const shown = {
    buildings: [courtyardBuilding],
    rooms: [
      place('hall', 15, 5, polygon(ring(0, 0, 30, 10))),
      place('store', 31, 5, polygon(ring(30, 0, 32, 10))),
      place('kiosk', 50, 50),
    ],
    outdoors: [place('gate', -20, 0)],
  };

  it.each([
    ['the room that holds it, though another is nearer', 29.5, 5, 19, { placeId: 'hall' }],
    ['a room with no outline, within a finger', 51, 51, 19, { placeId: 'kiosk' }],
    ['an outdoor place, within a finger', -21, 1, 19, { placeId: 'gate' }],
    ['the building, between rooms', 5, 30, 19, { buildingId: 'A' }],
    ['a labelled room, however far off', 15, 5, 15, { placeId: 'hall' }],
    ['the building around a courtyard', 30, 30, 19, { buildingId: 'A' }],
    ['a small building that the finger touches', 70, 30, 16, { buildingId: 'A' }],
    ['nothing beside a building, close up', 61, 30, 19, {}],
    ['nothing on bare ground', 80, 30, 19, {}],
  ])('finds %s', (_, x, y, zoom, found) => {
    expect(hitTest(shown, at(x, y), { zoom })).toEqual(found);
  });

  it('between the rooms of the open building does not open it again', () => {
    expect(hitTest({ ...shown, openBuildingId: 'A' }, at(5, 30), { zoom: 19 })).toEqual({});
  });

  it.each([
    [0, 0, 1],
    [90, 1, 0],
    [180, 0, -1],
  ])("on the pin's head is on its place, with the map at %i°", (bearing, east, north) => {
    const withPin = { ...shown, pin: { placeId: 'chosen', door: at(15, 5) } };
    const headM = 25 * metresPerPixel(30, 19);
    const tapAt = (upM) =>
      hitTest(withPin, at(15 + east * upM, 5 + north * upM), { zoom: 19, bearing });
    expect(tapAt(headM)).toEqual({ placeId: 'chosen' });
    expect(tapAt(-headM)).toEqual({ placeId: 'hall' });
  });

  it('on the name of an L-shaped building is on the building', () => {
    const wall = [at(0, 0), at(60, 0), at(60, 12), at(12, 12), at(12, 60), at(0, 60)];
    const buildings = [{ id: 'L', outline: polygon(wall) }];
    const [{ lngLat }] = buildingAnchors(buildings);
    expect(hitTest({ ...shown, rooms: [], buildings }, lngLat, { zoom: 15 })).toEqual({
      buildingId: 'L',
    });
  });
});
