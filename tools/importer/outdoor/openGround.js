import { unique } from '../../collections.js';
import { areaOf, grow } from '../geometry/polygons.js';

const WIDEST_GAP_M = 300;
const APRON_M = 15;

/**
 * The ground around and between the buildings that have entrances, as squares to cross.
 * One building alone needs none, since its routes start in front of its doors.
 */
export function openGround(entrances, notes) {
  const buildings = unique(entrances.map(({ building }) => building));
  if (buildings.length < 2) return [];
  notes.add('noPaths', { role: 'outdoors', tags: {}, at: entrances[0].at });
  const outlines = buildings.map(({ polygon }) => [polygon[0]]);
  return grow(grow(outlines, WIDEST_GAP_M / 2), APRON_M - WIDEST_GAP_M / 2).map(([outer]) => ({
    role: 'ground',
    tags: { place: 'square' },
    ownLevels: [],
    polygon: [outer],
    areaM2: areaOf([outer]),
  }));
}
