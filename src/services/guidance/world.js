import { createRouter } from '../createRouter.js';
import { createSnapper } from './snapping.js';

function byId(records) {
  const map = new Map();
  for (const record of records) map.set(record.id, record);
  return map;
}

/** All that guidance looks up in a campus. The router and the snapper are built on first use. */
export function createWorld(campus) {
  let router;
  let snapper;
  return {
    campus,
    placeById: byId(campus.places),
    nodeById: byId(campus.nodes),
    router: () => (router ??= createRouter(campus)),
    snapper: () => (snapper ??= createSnapper(campus)),
  };
}
