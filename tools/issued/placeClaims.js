// What a place may have kept since it was issued its id: its code, its name and its spot.
import { codeKey, withoutLeadingZeros } from '../../src/services/search/codes.js';
import { normalise } from '../../src/services/search/normalise.js';
import { haversineM, ringsContain } from '../../src/utils/geo.js';
import { getOrAdd } from '../collections.js';
import { wordKey } from '../roomList/vocabulary.js';
import { claimsByKey, claimsNearby, withoutFarther } from './pairing.js';

const SAME_CENTRE_M = 2;
// A place with no code has only its name and spot to go by, and a garden is larger than a room.
const NAMESAKE_REACH_M = { indoors: 5, outdoors: 30 };
const CLEARLY_NEARER = 4;

/** Equal for two spellings of a name. An issued entry's names all count. */
export const nameKeysOf = ({ name, nameEn, isNamed = true }) =>
  [isNamed && name, nameEn].filter(Boolean).map((each) => wordKey(each) || each);

export const shareName = (a, b) => nameKeysOf(a).some((key) => nameKeysOf(b).includes(key));

const codeKeyOf = ({ code }) => code && (codeKey(code) || code);

export const shareCode = (a, b) => Boolean(a.code) && codeKeyOf(a) === codeKeyOf(b);

const numbersIn = (text = '') => withoutLeadingZeros(normalise(text).match(/\d+/g)?.join() ?? '');

/** A name such as قاعة 101 follows its code to whichever room gets that, and proves nothing more. */
export const isNamedAfterCode = ({ code, name, nameEn }) =>
  Boolean(numbersIn(code)) && [name, nameEn].map(numbersIn).includes(numbersIn(code));

const namesakeReachM = ({ code, level }) =>
  code ? 0 : NAMESAKE_REACH_M[level === undefined ? 'outdoors' : 'indoors'];

function reachM(entry) {
  const corners = entry.rings?.[0] ?? [];
  const toCorners = corners.map((corner) => haversineM(...entry.at, ...corner));
  return Math.max(SAME_CENTRE_M, namesakeReachM(entry), ...toCorners);
}

const isOnSpot = ({ old, entry, apartM }) =>
  (entry.rings ? ringsContain(entry.rings, ...old.at) : apartM <= SAME_CENTRE_M) ||
  (!old.code && apartM <= namesakeReachM(entry) && shareName(old, entry));

function spotClaims(olds, news) {
  const drawn = (entries) => entries.filter(({ undrawn }) => !undrawn);
  const claims = claimsNearby(drawn(olds), drawn(news), reachM).filter(isOnSpot);
  return withoutFarther(claims, CLEARLY_NEARER);
}

/** All that is known of an undrawn room's spot is its floor, which counts only beside its name. */
function namesakesOnFloor(olds, news) {
  const keyOf = (entry) => [entry.building, entry.level, nameKeysOf(entry)[0]].join();
  const isEitherUndrawn = ({ old, entry }) => old.undrawn || entry.undrawn;
  if (![...olds, ...news].some(({ undrawn }) => undrawn)) return [];
  return claimsByKey(olds, news, keyOf).filter(isEitherUndrawn);
}

/**
 * Each way in which a new entry may be an old one.
 * @returns {{ old: object, entry: object, kept: string[], standsAlone: boolean }[]} `kept` holds
 *   'code', 'name' and 'spot'; `standsAlone` is whether one of them alone can keep an id
 */
export function placeClaims(olds, news) {
  const codeInBuilding = (entry) => entry.code && [entry.building, codeKeyOf(entry)].join();
  const claimsByEntry = new Map();
  function add(claims, fieldsOf) {
    for (const claim of claims) {
      const byOld = getOrAdd(claimsByEntry, claim.entry, () => new Map());
      byOld.set(claim.old, { ...claim, ...byOld.get(claim.old), ...fieldsOf(claim) });
    }
  }
  add(spotClaims(olds, news), ({ apartM }) => ({
    isOnSpot: true,
    standsAlone: apartM <= SAME_CENTRE_M,
  }));
  add(namesakesOnFloor(olds, news), () => ({ standsAlone: true }));
  add(claimsByKey(olds, news, codeInBuilding), () => ({ standsAlone: true }));

  return [...claimsByEntry.values()]
    .flatMap((byOld) => [...byOld.values()])
    .map(({ old, entry, isOnSpot, standsAlone }) => {
      const kept = [
        shareCode(old, entry) && 'code',
        shareName(old, entry) && !(shareCode(old, entry) && isNamedAfterCode(old)) && 'name',
        isOnSpot && 'spot',
      ];
      return { old, entry, kept: kept.filter(Boolean), standsAlone };
    });
}
