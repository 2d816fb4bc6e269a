import { guide } from '../../src/services/guidance/guide.js';
import { journeyView } from '../../src/services/guidance/journeyView.js';
import { findAnchor } from '../../src/services/guidance/signs.js';
import { INITIAL_STATE } from '../../src/services/guidance/state.js';
import { wakeTime } from '../../src/services/guidance/tracking.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { smallCampus } from '../support/smallCampus.js';

export const MINUTES = 60;
const { lngLat } = sketchCampus();

/** Drives the state machine as the store does, on a clock of its own. */
export function walkerIn(world) {
  let state = INITIAL_STATE;
  let now = Date.UTC(2026, 8, 20, 8);
  const notices = [];
  const navStates = [];

  function send(type, fields) {
    const before = state;
    state = guide(world, state, { type, ...fields }, now);
    if (state.notice) notices.push(state.notice.kind);
    if (state.navState !== before.navState) navStates.push(state.navState);
  }

  function wait(seconds) {
    const until = now + seconds * 1000;
    for (let due = wakeTime(state); due !== null && due <= until; due = wakeTime(state)) {
      now = Math.max(now, due);
      send('tick');
    }
    now = until;
  }

  function fixAt([lng, lat], { accuracyM = 5, ageS = 0 } = {}) {
    send('fix', { fix: { lng, lat, accuracyM, at: now - ageS * 1000 } });
  }

  const walker = {
    notices,
    navStates,
    send,
    wait,
    fixAt,
    view: () => journeyView(world, state),
    card: () => state.route.steps[state.stepIndex],
    /** One fix, a second from now, in a sketched campus's metres. */
    gps(x, y, options) {
      wait(1);
      fixAt(lngLat(x, y), options);
    },
    standAt(x, y, seconds, options) {
      for (let i = 0; i < seconds; i += 1) walker.gps(x, y, options);
    },
    scan: (code) => send('scan', { anchor: findAnchor(world.campus, code) }),
    choose: (placeId) => send('chooseStart', { placeId }),
    preview: (placeId, stepFreeDefault = false) => send('preview', { placeId, stepFreeDefault }),
    go(placeId, stepFree) {
      walker.preview(placeId, stepFree);
      send('start');
    },
    /** Confirms steps until the card shows one that passes the test. */
    nextUntil(isWanted) {
      while (!isWanted(walker.card())) {
        if (state.navState === 'arrived') throw new Error('The route has no such step');
        send('next');
      }
    },
  };
  return walker;
}

export const walkerOn = (campus = smallCampus()) => walkerIn(createWorld(campus));

export const ofKind = (kind) => (step) => step.kind === kind;

/** The small campus with more signs, a road east from the gate, and a second building on it. */
export function widerCampus() {
  const { campus, node, join, building, place } = sketchCampus();
  Object.assign(campus, smallCampus());
  node('road', 0, -100);
  node('corner', 90, -100);
  building('B', [70, -60, 110, -30]);
  node('entranceB', 90, -60, { kind: 'entrance', buildingId: 'B', level: 0 });
  node('hallB', 90, -45, { buildingId: 'B', level: 0 });
  node('door-B-001', 100, -45, { kind: 'door', buildingId: 'B', level: 0 });
  place('B-001', 'door-B-001', 104, -45);
  join(['gate', 'road', 'corner', 'entranceB', 'hallB', 'door-B-001']);
  join(['road', 'courtyard']);
  const signs = {
    GATE: 'gate',
    DOORWAY: 'entrance',
    LANDING: 'stairs1',
    MIDWAY: 'by-A-201',
    LAB: 'door-A-203',
    ATTIC: 'hall3',
    B0: 'hallB',
  };
  for (const [code, nodeId] of Object.entries(signs)) {
    campus.qrAnchors.push({ code, nodeId, labelAr: code, labelEn: code });
  }
  return campus;
}
