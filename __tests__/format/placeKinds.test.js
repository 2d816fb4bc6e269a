import fs from 'node:fs';
import { PLACE_CATEGORIES, PLACE_TYPES } from '../../src/services/campus/placeKinds.js';
import { describePlace } from '../../tools/importer/tags/placeKinds.js';

const valuesIn = (table) =>
  Object.entries(table).flatMap(([key, { tagValues = [] }]) =>
    tagValues.map((value) => [value, key]),
  );

test('each tag value gives its own kind, and no other', () => {
  for (const [room, category] of valuesIn(PLACE_CATEGORIES)) {
    expect(describePlace({ room })).toMatchObject({ category, type: undefined });
  }
  for (const [room, type] of valuesIn(PLACE_TYPES)) {
    expect(describePlace({ room })).toMatchObject({ category: 'facility', type });
  }
});

test('the page of map tags shows a way to tag each kind', () => {
  const page = fs.readFileSync('docs/map-tags.md', 'utf8');
  const isShown = (value) => new RegExp(`[\`=]${value}\``).test(page);
  const kinds = Object.entries({ ...PLACE_CATEGORIES, ...PLACE_TYPES });
  const missing = kinds.filter(([, { tagValues }]) => tagValues && !tagValues.some(isShown));
  expect(missing.map(([key]) => key)).toEqual([]);
});

test('a name in any language is an alias, and a note about the name is none', () => {
  const { aliases } = describePlace({
    'name:ar': 'شؤون الطلاب',
    'name:en': 'Student Affairs',
    'name:fr': 'Scolarité',
    'name:ar-latn': 'Shuun',
    'alt_name:ber': 'Tanbaḍt;Asiwel',
    'name:etymology': 'the founder',
  });
  expect(aliases).toEqual(['Scolarité', 'Shuun', 'Tanbaḍt', 'Asiwel']);
});
