import { createSearch } from '../../src/services/search/index.js';

/** A place with only the required fields, unless `more` adds some. Its id is its code. */
export const place = (code, nameAr, nameEn, category = 'lab', more = {}) => ({
  id: code,
  code,
  nameAr,
  nameEn,
  aliases: [],
  category,
  buildingId: code[0],
  level: Number(code[2]),
  ...more,
});

const BUILDINGS = [
  { id: 'A', nameAr: 'مبنى العلوم الأساسية', nameEn: 'Basic Sciences Building' },
  { id: 'B', nameAr: 'مبنى الطب البيطري', nameEn: 'Veterinary Building' },
];

/** Returns a search over `places` that gives ids. */
export function searchIn(places, buildings = BUILDINGS) {
  const { search } = createSearch({ buildings, places });
  return (...args) => search(...args).map(({ id }) => id);
}
