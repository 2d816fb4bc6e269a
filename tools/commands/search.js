import { createSearch } from '../../src/services/search/index.js';
import { readBuiltCampus } from '../campus/builtFolder.js';
import { floorDescriber } from '../describe.js';
import { print, printJson } from '../terminal.js';

/** The `search` command. */
export function run(words, options) {
  const campus = readBuiltCampus(options.campus);
  const places = createSearch(campus).search(words.join(' '), options.category);
  if (options.json) return printJson(places);
  if (places.length === 0)
    return print('No places match. Try the room code or the other language.');

  const floorText = floorDescriber(campus);
  const fieldsOf = (place) => [
    place.code || place.id,
    place.nameAr,
    place.nameEn,
    floorText(place),
  ];
  print(places.map((place) => fieldsOf(place).filter(Boolean).join(' | ')));
}
