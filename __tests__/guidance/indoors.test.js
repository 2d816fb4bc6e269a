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

  test('on the route jumps to its step, forwards or back', () => {
    walker.scan('MIDWAY');
    expect(shownLevel()).toBe(2);
    walker.scan('A0');
    expect(walker.card().nodeId).toBe('hall0');
    expect(walker.view().route).toBe(route);
    expect(walker.view().position.source).toBe('qr');
  });

  test('between two steps gives the distance to the next', () => {
    walker.scan('MIDWAY');
    const { remainingM, liveDistanceM } = walker.view();
    expect(liveDistanceM).toBeGreaterThanOrEqual(15.9);
    expect(remainingM).toBeCloseTo(17.5, 1);
  });

  test('in the doorway confirms the entrance', () => {
    walker.scan('DOORWAY');
    expect(route.steps[walker.view().stepIndex - 1].kind).toBe('enterBuilding');
  });

  test('on a landing keeps the climb on the card', () => {
    walker.scan('LANDING');
    expect(walker.card().kind).toBe('takeStairs');
  });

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
    expect(walker.view()).toMatchObject({ route, position: { nodeId: 'hall3' } });
    expect(walker.notices).toEqual(['rerouteFailedStepFree']);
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

  test('never sends a step-free walker to the stairs', () => {
    fromCourtyard('A-203', { stepFree: true });
    walker.nextUntil(ofKind('takeElevator'));
    const before = walker.view();
    walker.send('blocked');
    expect(walker.view()).toEqual(before);
    expect(walker.notices).toEqual(['noOtherStepFreeWay']);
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
