import { sketchCampus } from '../support/sketchCampus.js';
import { ofKind, walkerOn, widerCampus } from './walker.js';

let walker;
const shownLevel = () => walker.view().shownFloor?.level;

function fromCourtyard(placeId, { stepFree, campus = widerCampus() } = {}) {
  walker = walkerOn(campus);
  walker.gps(0, -40);
  walker.go(placeId, stepFree);
}

/** The wider campus with a second way into building A, at its east end. */
function withSideDoor() {
  const { campus, node, join } = sketchCampus();
  Object.assign(campus, widerCampus());
  node('side', 50, -20);
  node('sideDoor', 50, 0, { kind: 'entrance', buildingId: 'A', level: 0 });
  join(['courtyard', 'side', 'sideDoor', 'lift0']);
  return campus;
}

describe('the floor shown', () => {
  test('switches at the stairs, and back on Previous', () => {
    fromCourtyard('A-203');
    expect(walker.view().shownFloor).toBeNull();
    walker.nextUntil(ofKind('takeStairs'));
    expect(walker.view().shownFloor).toEqual({ buildingId: 'A', level: 2 });
    walker.send('next');
    expect(shownLevel()).toBe(2);
    walker.send('previous');
    walker.send('previous');
    expect(shownLevel()).toBe(0);
    expect(walker.view().position.level).toBe(0);
  });

  test('stays while the card says to leave the building', () => {
    walker = walkerOn(widerCampus());
    walker.scan('A0');
    walker.go('gate');
    walker.nextUntil((step) => step.exit);
    expect(walker.view().shownFloor).toEqual({ buildingId: 'A', level: 0 });
    walker.send('next');
    expect(walker.view().shownFloor).toBeNull();
  });

  test('switches at a ramp', () => {
    const campus = widerCampus();
    campus.edges = campus.edges.filter(({ kind }) => kind !== 'elevator');
    const flight = campus.edges.find(({ toId }) => toId === 'stairs1');
    Object.assign(flight, { kind: 'ramp', stepFree: true });
    fromCourtyard('A-101', { stepFree: true, campus });
    walker.nextUntil((step) => step.ramp);
    expect(shownLevel()).toBe(1);
  });
});

describe('Next and Previous', () => {
  beforeEach(() => fromCourtyard('A-203'));

  test('arrive on confirming the last step, and go back from there', () => {
    walker.nextUntil(ofKind('arrive'));
    const beforeArrival = walker.view();
    expect(beforeArrival.navState).toBe('navigating');
    walker.send('next');
    walker.send('next');
    expect(walker.view().navState).toBe('arrived');
    walker.send('previous');
    expect(walker.view()).toEqual(beforeArrival);
  });

  test('stop at the first step, where GPS is the position again', () => {
    const atStart = walker.view();
    walker.nextUntil(ofKind('takeStairs'));
    for (let i = 0; i < 20; i += 1) walker.send('previous');
    expect(walker.view()).toEqual(atStart);
  });

  test('count the distance and time down', () => {
    const { totalM, etaMin, steps } = walker.view().route;
    expect(walker.view()).toMatchObject({ remainingM: totalM, remainingMin: etaMin });
    walker.send('next');
    expect(walker.view().remainingM).toBeCloseTo(totalM - steps[0].distanceM);
    walker.nextUntil(ofKind('arrive'));
    expect(walker.view()).toMatchObject({ remainingM: 0, remainingMin: 1 });
  });
});

describe('a rescan', () => {
  let route;
  beforeEach(() => {
    fromCourtyard('A-203');
    route = walker.view().route;
  });

  test.each(['A0', 'DOORWAY', 'LANDING', 'MIDWAY'])(
    'at %s, on the route, gives what a fresh route from that sign says',
    (code) => {
      const newcomer = walkerOn(widerCampus());
      newcomer.scan(code);
      newcomer.go('A-203');
      walker.nextUntil(ofKind('takeStairs'));
      walker.scan(code);
      expect(route.nodeIds).toContain(walker.view().position.nodeId);
      expect(walker.view().route.steps).toEqual(newcomer.view().route.steps);
      expect(walker.view()).toMatchObject({ stepIndex: 0, position: { source: 'qr' } });
    },
  );

  test("at the destination's door arrives", () => {
    walker.scan('LAB');
    expect(walker.view().navState).toBe('arrived');
  });

  test('off the route recomputes from the sign, as does a chosen place', () => {
    walker.scan('B0');
    expect(walker.view()).toMatchObject({ stepIndex: 0, route: { startNodeId: 'hallB' } });
    walker.choose('A-101');
    expect(walker.view()).toMatchObject({ navState: 'navigating', start: { placeId: 'A-101' } });
    expect(walker.notices).toEqual(['positionSet', 'positionSet']);
  });

  test('with no step-free way on keeps the old line, moves the position and says why', () => {
    fromCourtyard('A-203', { stepFree: true });
    route = walker.view().route;
    walker.scan('ATTIC');
    walker.standAt(-60, -100, 30);
    walker.send('next');
    expect(walker.view()).toMatchObject({
      route,
      position: { nodeId: 'hall3' },
      setback: { reason: 'noStepFreeRoute', closedIndex: null },
    });
    walker.scan('A2');
    expect(walker.view().setback).toBeNull();
  });
});

describe('a blocked way', () => {
  const kinds = () => walker.view().route.steps.map(({ kind }) => kind);

  test('is gone round from where it stands, and stays closed for this journey only', () => {
    fromCourtyard('A-203');
    walker.nextUntil(ofKind('takeStairs'));
    walker.send('blocked');
    expect(walker.view().route).toMatchObject({ startNodeId: 'stairs0', hasStairs: false });
    walker.scan('B0');
    expect(kinds()).toContain('takeElevator');
    walker.preview('A-203');
    expect(kinds()).toContain('takeStairs');
  });

  test('with no way round stays closed through a rescan, until it is opened again', () => {
    fromCourtyard('A-203', { stepFree: true });
    walker.nextUntil(ofKind('takeElevator'));
    const { route } = walker.view();
    const stuck = { route, setback: { reason: 'noOtherStepFreeWay', closedIndex: 0 } };
    walker.send('blocked');
    expect(walker.view()).toMatchObject({ ...stuck, shownFloor: { level: 0 } });
    walker.scan('GATE');
    walker.standAt(0, -40, 60);
    walker.send('next');
    expect(walker.view()).toMatchObject(stuck);

    walker.send('reopen', { index: 0 });
    expect(walker.view()).toMatchObject({ setback: null, start: { nodeId: 'courtyard' } });
    expect(kinds()).toContain('takeElevator');
  });

  test('is kept closed by a second one, and each opens by itself', () => {
    fromCourtyard('A-203');
    walker.nextUntil(ofKind('takeStairs'));
    walker.send('blocked');
    walker.nextUntil(ofKind('takeElevator'));
    walker.send('blocked');
    expect(walker.view().setback).toMatchObject({ reason: 'noOtherWay', closedIndex: 1 });

    walker.send('reopen', { index: 0 });
    expect(walker.view().closedSteps.map(({ kind }) => kind)).toEqual(['takeElevator']);
    expect(walker.view().route).toMatchObject({ startNodeId: 'lift0', hasStairs: true });
  });

  test('is named as the cause only where opening it would help', () => {
    fromCourtyard('A-203', { stepFree: true });
    walker.nextUntil(ofKind('takeElevator'));
    walker.send('blocked');
    walker.scan('ATTIC');
    expect(walker.view().setback).toMatchObject({ reason: 'noStepFreeRoute', closedIndex: null });
  });

  test.each([
    ['with GPS', () => walker.gps(0, -3)],
    ['without GPS', () => walker.wait(60)],
  ])('in is gone round on the outside, %s', (name, getThere) => {
    fromCourtyard('A-001', { campus: withSideDoor() });
    walker.nextUntil(ofKind('enterBuilding'));
    getThere();
    walker.send('blocked');
    const { route, position } = walker.view();
    expect(route.nodeIds).toContain('sideDoor');
    expect(position.level).toBeUndefined();
  });

  test('out is gone round on the inside', () => {
    walker = walkerOn(withSideDoor());
    walker.scan('A0');
    walker.gps(0, -3);
    walker.go('gate');
    walker.nextUntil((step) => step.exit);
    walker.send('blocked');
    expect(walker.view().route.nodeIds).toContain('sideDoor');
    expect(walker.view().start.nodeId).toBe('entrance');
  });

  test('cannot be reported on a plain turn', () => {
    fromCourtyard('A-203');
    const before = walker.view();
    walker.send('blocked');
    expect(walker.view()).toEqual(before);
  });
});
