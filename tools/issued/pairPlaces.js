import { groupBy } from '../collections.js';
import { claimsByKey, createPairing, rivalsAmong } from './pairing.js';
import { nameKeysOf, placeClaims, shareCode, shareName } from './placeClaims.js';

const asRecorded = ({ code, name, building, level, at }) =>
  JSON.stringify([code, name, building, level, at]);

const namesInBuilding = (entry) => nameKeysOf(entry).map((key) => [entry.building, key].join());

/** Returns a function that gives the other entries which bear a name of a claim's two. */
function namesakeFinder(entries) {
  const bearers = groupBy(
    entries.flatMap((entry) => namesInBuilding(entry).map((key) => ({ key, entry }))),
    ({ key }) => key,
  );
  return ({ old, entry }) =>
    [old, entry]
      .flatMap(namesInBuilding)
      .flatMap((key) => bearers.get(key) ?? [])
      .map((bearer) => bearer.entry)
      .filter((other) => other !== old && other !== entry);
}

/**
 * Returns a function that tells whether another room or id has a claim too. A code or name that a
 * room has kept for itself contests nothing, since codes and names may repeat.
 */
function contestTest(claims, namesakesOf, { oldOf, entryOf }) {
  const keeps = (share, each) => {
    const partner = oldOf.get(each) ?? entryOf.get(each);
    return Boolean(partner) && share(each, partner);
  };
  const rivalsOf = rivalsAmong(claims);
  const contests = ({ old, entry, kept }) =>
    kept.includes('spot') ||
    (kept.includes('code') && !keeps(shareCode, old) && !keeps(shareCode, entry));
  function isNameContested(claim) {
    if (claim.kept.includes('name'))
      return claim.kept.length === 1 && namesakesOf(claim).length > 0;
    return namesakesOf(claim).some((other) => !keeps(shareName, other));
  }
  return (claim) => rivalsOf(claim).some(contests) || isNameContested(claim);
}

/**
 * Finds the issued entry that each new one continues: one with which it keeps two of code, name
 * and spot, or just one where nothing else has a claim. A retired entry needs two. Where two
 * claims are equally good, neither holds.
 * @returns the pairing, and the issued entries that had claims and are left in doubt
 */
export function pairPlaces(olds, news) {
  const pairing = createPairing();
  const live = olds.filter(({ removed }) => !removed);
  pairing.accept(claimsByKey(live, news, asRecorded));
  if (pairing.unpaired(news).length === 0) return { ...pairing, inDoubt: new Set() };

  const claims = placeClaims(live, news);
  const returns = placeClaims(
    olds.filter(({ removed }) => removed),
    news,
  );
  const namesakesOf = namesakeFinder([...live, ...news]);
  // Where ten rooms are called "Office", a code and that name are hardly more than a code.
  const isTelling = (claim) => claim.kept.includes('spot') || namesakesOf(claim).length === 0;
  for (const count of [3, 2]) {
    for (const group of [claims, returns]) {
      pairing.acceptUnrivalled(
        group.filter(({ kept }) => kept.length >= count),
        isTelling,
      );
    }
  }
  const isContested = contestTest(claims, namesakesOf, pairing);
  const open = claims.filter(pairing.isOpen);
  pairing.acceptUnrivalled(open.filter((claim) => claim.standsAlone && !isContested(claim)));
  return { ...pairing, inDoubt: new Set(claims.filter(pairing.isOpen).map(({ old }) => old)) };
}
