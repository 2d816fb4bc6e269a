import { MINUTES, ofKind, walkerOn, widerCampus } from './walker.js';

let walker;
beforeEach(() => {
  walker = walkerOn(widerCampus());
});

function startOfNewRoute() {
  walker.send('end');
  walker.preview('A-203');
  return walker.view().start;
}

describe('a GPS start', () => {
  test('is the nearest outdoor node, and the line begins at the fix', () => {
    walker.gps(4, -38);
    walker.preview('A-203');
    const { start, approach, position } = walker.view();
    expect(start).toEqual({ source: 'gps', nodeId: 'courtyard' });
    expect(approach).toEqual([position.lng, position.lat]);
  });

  test.each([
    [{ accuracyM: 30 }, 'gps'],
    [{ accuracyM: 30.1 }, 'none'],
    [{ accuracyM: 0 }, 'none'],
    [{ accuracyM: -1 }, 'none'],
    [{ accuracyM: null }, 'none'],
    [{ ageS: 29 }, 'gps'],
    [{ ageS: 30 }, 'none'],
    [{ ageS: -29 }, 'gps'],
    [{ ageS: -30 }, 'none'],
  ])('from a fix with %j gives the position %s', (options, source) => {
    walker.gps(0, -40, options);
    walker.preview('A-203');
    expect(walker.view().position.source).toBe(source);
    expect(walker.view().problem).toBe(source === 'gps' ? null : 'needStart');
  });

  test('lasts two minutes, even if its timestamp lies in the future', () => {
    walker.gps(0, -40, { ageS: -20 });
    walker.wait(119);
    expect(startOfNewRoute().source).toBe('gps');
    walker.wait(1);
    expect(startOfNewRoute()).toBeNull();
  });

  test('ignores a cached fix that is older than the last one', () => {
    walker.gps(0, -40);
    walker.gps(-60, -100, { ageS: 20 });
    expect(startOfNewRoute().nodeId).toBe('courtyard');
  });

  test('is not guessed inside a building, until the walker says that they are outside', () => {
    walker.gps(90, -53);
    walker.gps(80, -52);
    walker.preview('A-203');
    expect(walker.view()).toMatchObject({ problem: 'insideBuilding', start: null, route: null });
    walker.gps(90, -54);
    walker.send('outside');
    expect(walker.view().start).toEqual({ source: 'gps', nodeId: 'corner' });
  });

  test('far from the campus says so, and a gate can be chosen', () => {
    walker.gps(3000, 2000);
    walker.preview('A-203');
    expect(walker.view().problem).toBe('farFromCampus');
    walker.choose('gate');
    walker.gps(3000, 2000);
    expect(walker.view()).toMatchObject({ problem: null, start: { placeId: 'gate' } });
  });
});

describe('a scanned start', () => {
  test('indoors holds against GPS for ten minutes', () => {
    walker.scan('A2');
    walker.wait(10 * MINUTES - 2);
    walker.gps(0, -40);
    expect(startOfNewRoute()).toEqual({ source: 'qr', nodeId: 'hall2', anchorCode: 'A2' });
    walker.wait(1);
    expect(startOfNewRoute().source).toBe('gps');
    expect(walker.view().position.source).toBe('gps');
  });

  test('lapses after ten minutes, and leaves the map with any older fix', () => {
    walker.gps(0, -40);
    walker.scan('A2');
    walker.wait(10 * MINUTES - 1);
    expect(walker.view().position.nodeId).toBe('hall2');
    walker.wait(1);
    expect(walker.view().position).toEqual({ source: 'none' });
    expect(startOfNewRoute()).toBeNull();
  });

  test('outdoors gives way to GPS once the walker has left the sign', () => {
    walker.scan('GATE');
    walker.preview('A-203');
    walker.gps(-55, -95);
    expect(walker.view().start.source).toBe('qr');
    walker.gps(3000, 2000);
    expect(walker.view().start.source).toBe('qr');
    walker.gps(0, -40);
    expect(walker.view().start).toEqual({ source: 'gps', nodeId: 'courtyard' });
  });

  test('gives way when the walker asks for their location', () => {
    walker.scan('A2');
    walker.gps(0, -40);
    walker.preview('A-203');
    walker.send('myLocation');
    expect(walker.view().start.source).toBe('gps');
  });

  test("sets off by the sign's heading, which the position gives too", () => {
    walker.scan('A0');
    expect(walker.view().position.headingDeg).toBe(0);
    walker.preview('A-003');
    expect(walker.card().kind).toBe('turnRight');
  });
});

describe('"my location"', () => {
  test('after an arrival indoors is the GPS position outside', () => {
    walker.scan('A0');
    walker.go('A-101');
    walker.scan('A2');
    walker.nextUntil(ofKind('arrive'));
    walker.send('next');
    walker.send('end');
    walker.standAt(0, -40, 3);
    walker.send('myLocation');
    expect(walker.view().position.source).toBe('gps');
  });

  test.each([
    ['no fix', () => {}],
    ['a fix from before going in', () => walker.gps(0, -40)],
  ])('with %s keeps the scanned start and says why', (name, before) => {
    before();
    walker.wait(60);
    walker.scan('A2');
    walker.preview('A-203');
    walker.send('myLocation');
    expect(walker.view()).toMatchObject({ problem: null, start: { anchorCode: 'A2' } });
    expect(walker.notices.at(-1)).toBe('keptWithoutGps');
  });

  test.each([
    [58, 'gps'],
    [59, 'qr'],
  ])('and then a first fix after %i s leaves the source %s', (seconds, source) => {
    walker.scan('A2');
    walker.go('A-203');
    walker.send('myLocation');
    walker.wait(seconds);
    walker.gps(0, -40);
    expect(walker.view().start.source).toBe(source);
  });

  test('keeps the floor where GPS is inside the same building', () => {
    walker.scan('A2');
    walker.gps(20, 10);
    walker.send('myLocation');
    expect(walker.view().position).toMatchObject({ source: 'qr', level: 2 });
    expect(walker.notices.at(-1)).toBe('keptIndoors');
  });
});

test('a scan on the arrival screen ends the journey at the new position', () => {
  walker.scan('A0');
  walker.go('A-203');
  walker.scan('LAB');
  walker.scan('B0');
  expect(walker.view()).toMatchObject({ navState: 'idle', position: { nodeId: 'hallB' } });
});

describe('a chosen start', () => {
  test('outlasts GPS ticks for ten minutes', () => {
    walker.choose('gate');
    walker.standAt(0, -40, 3);
    expect(startOfNewRoute()).toEqual({ source: 'manual', nodeId: 'gate', placeId: 'gate' });
    walker.wait(10 * MINUTES);
    walker.gps(0, -40);
    expect(walker.view().start.source).toBe('gps');
  });

  test('is announced except in a preview, which shows it', () => {
    walker.choose('gate');
    walker.preview('A-203');
    walker.choose('A-101');
    walker.send('start');
    walker.choose('A-102');
    walker.send('myLocation');
    expect(walker.notices).toEqual(['startSet', 'positionSet', 'keptWithoutGps']);
  });

  test('and a scan replace each other', () => {
    walker.choose('gate');
    walker.scan('A0');
    expect(startOfNewRoute().anchorCode).toBe('A0');
    walker.choose('A-101');
    expect(walker.view().start.placeId).toBe('A-101');
  });

  test('holds through its route until the walker turns up on it', () => {
    walker.choose('gate');
    walker.go('A-203');
    walker.standAt(90, -100, 11 * MINUTES);
    walker.send('next');
    walker.standAt(90, -100, 20);
    expect(walker.navStates).toEqual(['previewing', 'navigating']);
    expect(walker.view().position.nodeId).toBe('gate');
    walker.standAt(0, -20, 2);
    expect(walker.card().kind).toBe('enterBuilding');
    expect(walker.view().position.source).toBe('gps');
    walker.standAt(90, -100, 20);
    expect(walker.view().start).toEqual({ source: 'gps', nodeId: 'corner' });
  });

  test('outdoors gives way to GPS when its route has ended', () => {
    walker.choose('gate');
    walker.go('A-203');
    walker.send('end');
    walker.gps(0, -40);
    expect(startOfNewRoute().source).toBe('gps');
  });

  test('leaves a room by a door that the route can use', () => {
    const campus = widerCampus();
    campus.places.find(({ id }) => id === 'A-301').otherDoorNodeIds = ['door-A-204'];
    walker = walkerOn(campus);
    walker.choose('A-301');
    walker.preview('gate', true);
    expect(walker.view().start).toMatchObject({ nodeId: 'door-A-204', placeId: 'A-301' });
  });
});

describe('the next route', () => {
  test('starts from the room that the last one reached', () => {
    walker.gps(0, -40);
    walker.go('A-101');
    walker.nextUntil(ofKind('arrive'));
    walker.send('next');
    walker.gps(0, -40);
    expect(startOfNewRoute()).toEqual({
      source: 'manual',
      nodeId: 'door-A-101',
      placeId: 'A-101',
      reached: true,
    });
  });

  test('starts at the top of stairs that were confirmed', () => {
    walker.scan('A0');
    walker.go('A-201');
    walker.nextUntil(ofKind('takeStairs'));
    walker.send('next');
    expect(startOfNewRoute()).toEqual({ source: 'manual', nodeId: 'stairs2', reached: true });
  });
});
