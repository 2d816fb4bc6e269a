import { sketchCampus } from '../support/sketchCampus.js';
import { smallCampus } from '../support/smallCampus.js';
import { ofKind, walkerOn, widerCampus } from './walker.js';

let walker;
const cardNode = () => walker.card().nodeId;

function setOff(campus, [x, y], placeId, stepFree) {
  walker = walkerOn(campus);
  walker.gps(x, y);
  walker.go(placeId, stepFree);
  walker.navStates.length = 0;
}

describe('on the way from the gate', () => {
  beforeEach(() => setOff(smallCampus(), [-60, -100], 'A-203'));

  test('the first step stays until the walker has set off', () => {
    walker.standAt(-60, -97, 5);
    expect(walker.view()).toMatchObject({ stepIndex: 0, liveDistanceM: null });
    walker.gps(-60, -90);
    expect(cardNode()).toBe('avenue');
    expect(walker.view().liveDistanceM).toBeCloseTo(50, 0);
    expect(walker.view().remainingM).toBeCloseTo(walker.view().route.totalM - 10, 0);
  });

  test('a step advances within 8 m of its node', () => {
    walker.gps(-60, -48.1);
    expect(cardNode()).toBe('avenue');
    walker.gps(-60, -47.9);
    expect(cardNode()).toBe('courtyard');
    expect(walker.view().liveDistanceM).toBeCloseTo(67.9, 0);
  });

  test('a walker who cuts the corner is moved on', () => {
    walker.gps(-48, -52);
    expect(cardNode()).toBe('avenue');
    walker.gps(-38, -50);
    expect(cardNode()).toBe('courtyard');
  });

  test('a turn that stray fixes skipped comes back', () => {
    walker.gps(-60, -80);
    walker.standAt(-35, -42, 2);
    expect(cardNode()).toBe('courtyard');
    walker.gps(-60, -78);
    expect(cardNode()).toBe('avenue');
  });

  test('one leap out of a steady stream moves nothing, and a second fix there does', () => {
    walker.standAt(-60, -80, 5);
    const before = walker.view();
    walker.gps(-35, -40);
    expect(walker.view()).toEqual(before);
    walker.gps(-35, -40);
    expect(cardNode()).toBe('courtyard');
  });

  test('poor and stale fixes move nothing', () => {
    walker.gps(-60, -40, { accuracyM: 31 });
    walker.standAt(200, -40, 20, { accuracyM: 31 });
    walker.standAt(200, -40, 20, { ageS: 30 });
    expect(walker.view().stepIndex).toBe(0);
    expect(walker.navStates).toEqual([]);
  });

  test('"enter the building" stays until it is confirmed, even under the room', () => {
    walker.standAt(0, 0, 3);
    walker.standAt(24, 8.5, 30);
    walker.standAt(50, 35, 30, { accuracyM: 20 });
    expect(walker.card().kind).toBe('enterBuilding');
    expect(walker.navStates).toEqual([]);
  });

  test('Previous leaves time to read the step before GPS moves on again', () => {
    walker.gps(-60, -42);
    walker.send('previous');
    walker.standAt(-60, -42, 14);
    expect(cardNode()).toBe('avenue');
    walker.gps(-60, -42);
    expect(cardNode()).toBe('courtyard');
  });

  test('a step that was confirmed early is not taken back', () => {
    walker.nextUntil(ofKind('enterBuilding'));
    walker.standAt(-60, -90, 20);
    expect(walker.card().kind).toBe('enterBuilding');
    expect(walker.view().liveDistanceM).toBeCloseTo(150, 0);
    expect(walker.navStates).toEqual([]);
  });
});

test('GPS arrives at an outdoor place, and Previous still works', () => {
  setOff(smallCampus(), [0, -40], 'gate');
  walker.gps(-60, -91);
  expect(walker.view().navState).toBe('navigating');
  walker.gps(-60, -93);
  expect(walker.view()).toMatchObject({ navState: 'arrived', position: { nodeId: 'gate' } });
  walker.send('previous');
  walker.gps(-60, -93);
  expect(walker.view().navState).toBe('navigating');
});

test('the far side of a hairpin is not taken for the near side', () => {
  const { campus, node, join, place } = sketchCampus();
  node('a', 0, 0);
  node('b', 0, 80);
  node('c', 7, 80);
  node('d', 7, 20);
  node('e', 60, 20);
  join(['a', 'b', 'c', 'd', 'e']);
  place('kiosk', 'e', 62, 20);
  setOff(campus, [0, 0], 'kiosk');
  for (let y = 10; y <= 60; y += 2) walker.gps(4, y);
  expect(cardNode()).toBe('b');
});

test('between two buildings GPS guides only the part outdoors', () => {
  walker = walkerOn(widerCampus());
  walker.scan('A0');
  walker.go('B-001');
  walker.nextUntil((step) => step.exit);
  const exit = walker.card();
  walker.standAt(0, -12, 20);
  expect(walker.card()).toBe(exit);
  walker.send('next');
  expect(walker.view().position.level).toBeUndefined();
  walker.standAt(90, -70, 2);
  expect(walker.card()).toMatchObject({ kind: 'enterBuilding', buildingId: 'B' });
  walker.send('next');
  walker.standAt(-60, -40, 30);
  expect(walker.view().position).toMatchObject({ nodeId: 'entranceB', level: 0 });
  expect(walker.navStates).toEqual(['previewing', 'navigating']);
});

test('a route that opens with "enter the building" is still watched by GPS', () => {
  const { campus, node, join } = sketchCampus();
  Object.assign(campus, smallCampus());
  node('doorstep', 0, -1);
  join(['doorstep', 'entrance']);
  setOff(campus, [3, -12], 'A-203');
  walker.gps(0, -10);
  expect(walker.view()).toMatchObject({ stepIndex: 0, liveDistanceM: expect.closeTo(10, -1) });
  expect(walker.card().kind).toBe('enterBuilding');
  walker.standAt(-60, -40, 20);
  expect(walker.view().start.nodeId).toBe('avenue');
});

describe('on the card that says to leave the building', () => {
  let exit;
  beforeEach(() => {
    walker = walkerOn(widerCampus());
    walker.scan('A0');
    walker.go('B-001');
    walker.nextUntil((step) => step.exit);
    exit = walker.card();
  });

  test('someone who walks out and strays is rerouted without pressing Next', () => {
    walker.standAt(0, -20, 5);
    expect(walker.view().stepIndex).toBe(exit.index + 1);
    walker.standAt(-60, -40, 20);
    expect(walker.view().start).toEqual({ source: 'gps', nodeId: 'avenue' });
  });

  test.each([
    ['a few fixes that stray outside', () => [walker.standAt(0, -20, 4), walker.gps(0, -10)]],
    ['fixes too rough to be clear of it', () => walker.gps(0, -30, { accuracyM: 25 })],
    ['fixes far apart in time', () => [walker.gps(0, -30), walker.wait(20)]],
  ])('%s confirm nothing', (name, getFixes) => {
    for (let i = 0; i < 10; i += 1) getFixes();
    expect(walker.card()).toBe(exit);
  });
});

describe('leaving the route', () => {
  beforeEach(() => setOff(widerCampus(), [0, -40], 'A-203'));

  test('by more than 30 m for 15 s reroutes from where the walker is', () => {
    walker.standAt(-29, -40, 60);
    walker.standAt(-31, -40, 15);
    expect(walker.navStates).toEqual([]);
    walker.gps(-31, -40);
    expect(walker.navStates).toEqual(['offRoute']);
    walker.wait(1);
    expect(walker.view()).toMatchObject({ navState: 'navigating', start: { nodeId: 'avenue' } });
    expect(walker.notices).toEqual(['rerouted']);
  });

  test('is forgotten at the first fix back on it', () => {
    walker.standAt(-35, -40, 14);
    walker.gps(-25, -40);
    walker.standAt(-35, -40, 14);
    expect(walker.navStates).toEqual([]);
  });

  test('counts through a loss of signal', () => {
    walker.standAt(0, -40, 10);
    walker.standAt(-40, -40, 3);
    walker.wait(15);
    expect(walker.navStates).toEqual(['offRoute', 'navigating']);
  });

  test('is not concluded from one wild fix before a loss of signal', () => {
    walker.standAt(0, -40, 10);
    walker.gps(-40, -40);
    walker.wait(60);
    walker.gps(0, -30);
    expect(walker.navStates).toEqual([]);
  });

  test('is not concluded from a fix that has grown old', () => {
    walker.wait(60);
    walker.gps(-40, -40, { ageS: 20 });
    walker.wait(60);
    expect(walker.navStates).toEqual([]);
  });

  test('does not count the way from the fix to the first node', () => {
    setOff(widerCampus(), [38, -40], 'A-203');
    walker.standAt(38, -40, 60);
    expect(walker.navStates).toEqual([]);
  });

  test('past the entrance reroutes', () => {
    walker.gps(0, -2);
    walker.standAt(-60, -30, 20);
    expect(walker.view().start.nodeId).toBe('avenue');
  });

  test('for ground with no path keeps the old line, and says so until there is a new one', () => {
    const { route } = walker.view();
    walker.standAt(500, -40, 90);
    expect(walker.view()).toMatchObject({ route, setback: { reason: 'farFromCampus' } });
    expect(walker.navStates).toEqual(['offRoute', 'navigating']);
    walker.standAt(-60, -100, 2);
    expect(walker.view()).toMatchObject({ start: { nodeId: 'gate' }, setback: null });
  });

  test('by a GPS that may be wrong still lets the walker go on by hand', () => {
    walker.standAt(500, -40, 20);
    walker.send('next');
    expect(walker.view()).toMatchObject({ stepIndex: 1, setback: null });
  });

  test('onto ground with stairs only says that no step-free way is left', () => {
    const campus = widerCampus();
    const atGate = campus.edges.filter(({ fromId }) => fromId === 'gate');
    for (const edge of atGate) edge.kind = 'stairs';
    setOff(campus, [0, -40], 'A-203', true);
    walker.standAt(-60, -100, 20);
    expect(walker.view().route.startNodeId).toBe('courtyard');
    expect(walker.view().setback.reason).toBe('noStepFreeRoute');
    walker.standAt(0, -40, 2);
    expect(walker.view().setback).toBeNull();
  });
});
