import {
  compassDeg,
  haversineM,
  localPlane,
  nearestOnSegment,
  ringsContain,
  segmentsCross,
  turnDeg,
} from '../../src/utils/geo.js';

const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];

test('a degree of latitude is 111.2 km, and of longitude half that at 60° north', () => {
  expect(haversineM(31, 30, 31, 31)).toBeCloseTo(111195, 0);
  expect(haversineM(0, 60, 0.001, 60)).toBeCloseTo(55.6, 1);
});

test('the flat frame agrees with the sphere across a campus', () => {
  const [lng, lat] = localPlane(31, 30).toLngLat(300, 400);
  expect(haversineM(31, 30, lng, lat)).toBeCloseTo(500, 1);
});

test('turns go the short way round, and right is positive', () => {
  expect([compassDeg(0, 1), compassDeg(1, 0), compassDeg(-1, 0)]).toEqual([0, 90, 270]);
  expect([turnDeg(350, 10), turnDeg(10, 350), turnDeg(91, 91)]).toEqual([20, -20, 0]);
});

test('a courtyard is outside its building', () => {
  const rings = [square(0, 10), square(4, 6)];
  expect([
    ringsContain(rings, 2, 2),
    ringsContain(rings, 5, 5),
    ringsContain(rings, 11, 5),
  ]).toEqual([true, false, false]);
});

test('the nearest point stays on the segment', () => {
  expect(nearestOnSegment([13, 4], [0, 0], [10, 0])).toEqual({
    point: [10, 0],
    fraction: 1,
    distance: 5,
  });
});

test('segments that only touch do not cross', () => {
  expect(segmentsCross([0, 0], [2, 2], [0, 2], [2, 0])).toBe(true);
  expect(segmentsCross([0, 0], [1, 1], [0, 2], [2, 0])).toBe(false);
});
