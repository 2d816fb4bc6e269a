// The steps from which the pairing of a new import with the issued record is composed.
// A claim `{ old, entry }` says that a new entry may be an issued one.
import Flatbush from 'flatbush';
import { localPlane } from '../../src/utils/geo.js';
import { groupBy } from '../collections.js';

// Positions are recorded to about 0.1 m.
const ROUNDING_M = 0.2;

/** Returns a function that gives the entries on a level within some metres of a position. */
export function spotIndex(entries) {
  if (entries.length === 0) return () => [];
  const { toMetres } = localPlane(...entries[0].at);
  const points = entries.map(({ at }) => toMetres(...at));
  const index = new Flatbush(entries.length);
  for (const [x, y] of points) index.add(x, y, x, y);
  index.finish();
  return ({ at, level }, withinM) => {
    const [x, y] = toMetres(...at);
    return index
      .neighbors(x, y, Infinity, withinM, (i) => entries[i].level === level)
      .map((i) => ({ found: entries[i], apartM: Math.hypot(points[i][0] - x, points[i][1] - y) }));
  };
}

/** A claim, with its `apartM`, for each old entry within `reachOf(entry)` metres on one level. */
export function claimsNearby(olds, news, reachOf) {
  const near = spotIndex(olds);
  return news.flatMap((entry) =>
    near(entry, reachOf(entry)).map(({ found, apartM }) => ({ old: found, entry, apartM })),
  );
}

/** A claim for each old and new entry with the same key. An empty key matches nothing. */
export function claimsByKey(olds, news, keyOf) {
  const oldsByKey = groupBy(olds.filter(keyOf), keyOf);
  return news.flatMap((entry) =>
    (oldsByKey.get(keyOf(entry)) ?? []).map((old) => ({ old, entry })),
  );
}

/** Returns a function that gives the other claims on a claim's old entry or on its new one. */
export function rivalsAmong(claims) {
  const byOld = groupBy(claims, ({ old }) => old);
  const byEntry = groupBy(claims, ({ entry }) => entry);
  return (claim) =>
    [...byOld.get(claim.old), ...byEntry.get(claim.entry)].filter((other) => other !== claim);
}

/** The claims that no rival beats by being `times` as near. */
export function withoutFarther(claims, times) {
  const rivalsOf = rivalsAmong(claims);
  return claims.filter((claim) =>
    rivalsOf(claim).every(({ apartM }) => apartM * times + ROUNDING_M >= claim.apartM),
  );
}

/** Collects which issued entry each new one continues. */
export function createPairing() {
  const oldOf = new Map();
  const entryOf = new Map();
  const isOpen = ({ old, entry }) => !entryOf.has(old) && !oldOf.has(entry);
  function accept(claims) {
    for (const claim of claims) {
      if (!isOpen(claim)) continue;
      oldOf.set(claim.entry, claim.old);
      entryOf.set(claim.old, claim.entry);
    }
  }
  return {
    oldOf,
    entryOf,
    isOpen,
    unpaired: (entries) => entries.filter((each) => !oldOf.has(each) && !entryOf.has(each)),
    /** Pairs in the order given, passing over what is paired already. */
    accept,
    /** Pairs only where no other open claim competes. One that may not win still competes. */
    acceptUnrivalled(claims, mayWin = () => true) {
      const open = claims.filter(isOpen);
      const rivalsOf = rivalsAmong(open);
      accept(open.filter((claim) => rivalsOf(claim).length === 0 && mayWin(claim)));
    },
  };
}
