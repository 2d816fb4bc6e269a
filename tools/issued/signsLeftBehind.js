import { floorDescriber } from '../describe.js';
import { spotIndex } from './pairing.js';
import { SAME_SPOT_M } from './pairSigns.js';
import { isUp, spotOf } from './record.js';

const kindOnFloor = ({ proposed, building, level }) => [proposed, building, level].join();

const loneNodeOf = ({ code, at: [lng, lat], level, building }) => ({
  id: `qr-${code}`,
  lng,
  lat,
  level,
  buildingId: building,
  kind: 'path',
});

/**
 * A printed sign still tells where its reader stands when its stairs or lift are closed for works,
 * so it stays on the path there. Not so where new ones have appeared on its floor: they may be the
 * same ones, drawn in their true place, with the sign beside them. One on a way that is itself
 * closed, with no path near, gets a `loneNode` on its spot until the way opens.
 * @param {object[]} olds issued signs that nothing continues
 * @param {object[]} fresh proposals that continue nothing
 * @returns {{ old: object, entry: object }[]}
 */
export function signsLeftBehind(campus, olds, fresh, { isClosedAt, reach: { wayOut } }) {
  const appeared = new Set(fresh.map(kindOnFloor));
  const left = olds.filter(
    (old) => isUp(old) && (isClosedAt(old) || (old.proposed && !appeared.has(kindOnFloor(old)))),
  );
  if (left.length === 0) return [];

  const paths = campus.nodes.filter(({ kind }) => kind === 'path');
  const near = spotIndex(paths.map((node) => ({ node, ...spotOf(node, [node.lng, node.lat]) })));
  const floorText = floorDescriber(campus);
  return left.flatMap((old) => {
    const nodes = near(old, SAME_SPOT_M)
      .filter(({ found }) => found.building === old.building)
      .map(({ found }) => found.node);
    if (!nodes.length && !isClosedAt(old)) return [];
    const loneNode = nodes.length ? undefined : loneNodeOf(old);
    const node = loneNode ?? nodes.find(({ id }) => wayOut.has(id)) ?? nodes[0];
    const labelEn = old.nameEn ?? floorText(node);
    const anchor = { nodeId: node.id, labelAr: old.name, labelEn, proposed: old.proposed };
    return [{ old, entry: { ...old, anchor, loneNode } }];
  });
}
