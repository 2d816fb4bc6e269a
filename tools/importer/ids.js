import { compareText, groupBy } from '../collections.js';
import { hashOf } from '../hash.js';

const LONGEST_SLUG = 40;

const shortHash = (text) => hashOf(text).slice(0, 5);

export const slugOf = (text = '') =>
  (text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join('-').slice(0, LONGEST_SLUG);

/** A name as part of an id. An Arabic one is hashed, so that ids are easy to type and to print. */
export function slugOfName({ nameAr, nameEn }) {
  const latin = slugOf(nameEn?.normalize('NFKD').replace(/[^ -~]/g, '')).replace(/-$/, '');
  return latin || (nameAr && shortHash(nameAr));
}

/** Tells apart two things that have nothing else to tell them by. */
export const slugOfPosition = (plane, at) =>
  shortHash(
    plane
      .toLngLat(...at)
      .map((degrees) => degrees.toFixed(5))
      .join(),
  );

/**
 * A Map from each item to its id: its first part, and further parts only where ids clash.
 * @param {(item: object) => string[]} partsOf
 */
export function idsOf(items, partsOf) {
  const ids = new Map();
  const settle = (group, count) => {
    const idOf = (item) => partsOf(item).slice(0, count).join('.');
    for (const [id, alike] of groupBy(group, idOf)) {
      if (alike.length > 1 && count < partsOf(alike[0]).length) settle(alike, count + 1);
      else alike.forEach((item, i) => ids.set(item, i ? `${id}.${i + 1}` : id));
    }
  };
  settle(items, 1);
  return ids;
}

/** Copies of `items`, each with its `id` from `idsOf`. */
export function withIds(items, partsOf) {
  const ids = idsOf(items, partsOf);
  return items.map((item) => ({ ...item, id: ids.get(item) }));
}

export const byId = (a, b) => compareText(a.id, b.id);
