// A building that is realigned to an aerial photo, or whose levels are counted anew, takes its
// rooms and signs along. Their old spots are moved likewise before any spot is compared.
import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { groupBy } from '../collections.js';
import { claimsByKey, spotIndex } from './pairing.js';
import { isNamedAfterCode } from './placeClaims.js';
import { roundedPosition } from './record.js';

export const LANDS_WITHIN_M = 0.5;
// Shifts are counted as alike on a grid of about half a metre.
const GRID_DEGREES = 5e-6;
const MOST_SHIFTS_TRIED = 3;

export const NO_SHIFT = { lng: 0, lat: 0, levels: 0 };

export const shifted = (entry, { lng, lat, levels }) => ({
  ...entry,
  at: roundedPosition([entry.at[0] + lng, entry.at[1] + lat]),
  level: entry.level === undefined ? undefined : entry.level + levels,
});

export const shiftOf = ({ old, entry }) => ({
  lng: entry.at[0] - old.at[0],
  lat: entry.at[1] - old.at[1],
  levels: entry.level - old.level || 0,
});

function withOwnKey(entries, keyOf) {
  const groups = [...groupBy(entries, keyOf).values()];
  return groups.filter((group) => group.length === 1).flat();
}

/** The commonest shifts between entries that share a code or a name with no other. */
export function likelyShifts(olds, news) {
  const shifts = [({ code }) => code, ({ name }) => name]
    .flatMap((keyOf) => claimsByKey(withOwnKey(olds, keyOf), withOwnKey(news, keyOf), keyOf))
    .map(shiftOf);
  const alike = groupBy(shifts, ({ lng, lat, levels }) =>
    [Math.round(lng / GRID_DEGREES), Math.round(lat / GRID_DEGREES), levels].join(),
  );
  return [...alike.values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_SHIFTS_TRIED)
    .map(([shift]) => shift);
}

/** The shift that counts the levels anew, where renumbered rooms give no code or name to go by. */
export function lowestLevelShift(olds, news) {
  const [from, to] = [olds, news].map((entries) => minBy(entries, ({ level }) => level)?.level);
  return { ...NO_SHIFT, levels: to - from || 0 };
}

const landingsOf = (olds, near, shift) =>
  olds.flatMap((old) => {
    const [nearest] = near(shifted(old, shift), LANDS_WITHIN_M);
    return nearest ? [{ old, entry: nearest.found }] : [];
  });

const scoreOf = (landings) =>
  sumBy(landings, ({ old, entry }) =>
    entry.isNamed && old.name === entry.name && !isNamedAfterCode(entry) ? 2 : 1,
  );

/** How well a shift lays the old entries on the new ones: the higher, the better. */
export const fitOf = (olds, news, shift) => scoreOf(landingsOf(olds, spotIndex(news), shift));

/**
 * The shift that lays most old entries on new ones: `usual`, unless another does better and fits
 * most of them. Codes get no say, since renumbering a corridor by one would pass for a move.
 */
export function bestShift(olds, news, usual, others) {
  const near = spotIndex(news);
  function tried(shift) {
    const landings = landingsOf(olds, near, shift);
    return {
      shift,
      score: scoreOf(landings),
      fitsMost: landings.length > Math.max(1, olds.length / 2),
    };
  }
  const candidates = [tried(usual), ...others.map(tried).filter(({ fitsMost }) => fitsMost)];
  return maxBy(candidates, ({ score }) => score).shift;
}
