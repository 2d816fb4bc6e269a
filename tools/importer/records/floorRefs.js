import { maxBy } from 'es-toolkit/array/maxBy';
import { groupBy } from '../../collections.js';
import { toPlainSigns } from '../tags/values.js';

const listOf = (text) => text?.split(/[;؛]/).map((part) => toPlainSigns(part.trim())) ?? [];

/** A feature's `level:ref` names one floor, or each of its levels in turn. */
function namedLevelsOf({ tags, ownLevels, role }) {
  const refs = listOf(tags['level:ref']);
  if (refs.length !== ownLevels.length) return [];
  // A list may run downwards, as in level=0;-1.
  const asWritten = listOf(tags.level).map(Number);
  const levels = ownLevels.every((level) => asWritten.includes(level)) ? asWritten : ownLevels;
  return levels.map((level, i) => ({ level, ref: refs[i], isOfFloor: role === 'slab' }));
}

/**
 * What a building's own signs call its floors, by level, where that is not the level itself. The
 * floor's outline has the say, and otherwise most of the things on it.
 */
export function floorRefsOf(features, floors) {
  const named = groupBy(features.flatMap(namedLevelsOf), ({ level }) => level);
  const entries = floors.flatMap((level) => {
    const votes = named.get(level) ?? [];
    const { ref } =
      votes.find(({ isOfFloor }) => isOfFloor) ??
      maxBy([...groupBy(votes, (vote) => vote.ref).values()], ({ length }) => length)?.[0] ??
      {};
    return ref && ref !== String(level) ? [[level, ref]] : [];
  });
  return entries.length ? Object.fromEntries(entries) : undefined;
}
