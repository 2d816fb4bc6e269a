import { walkerIn } from '../../bench/walks/walker.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { smallCampus } from '../support/smallCampus.js';

export const MINUTES = 60;
const { lngLat } = sketchCampus();

/** A walker whose fixes are given in a sketched campus's metres. */
export function walkerOn(campus = smallCampus()) {
  const walker = walkerIn(createWorld(campus));
  /** One fix, a second from now. */
  function gps(x, y, options) {
    walker.wait(1);
    walker.fixAt(lngLat(x, y), options);
  }
  function standAt(x, y, seconds, options) {
    for (let i = 0; i < seconds; i += 1) gps(x, y, options);
  }
  return { ...walker, gps, standAt };
}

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
