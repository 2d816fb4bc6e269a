// Tells the keeper of a layer that is not understood what to add to settings.json.
import path from 'node:path';
import { countBy } from 'es-toolkit/array/countBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { PLACE_CATEGORIES, PLACE_TYPES } from '../../../../src/services/campus/placeKinds.js';
import { warning } from '../../../findings.js';
import { columnTitled, kindCalled } from '../../../roomList/vocabulary.js';
import { hasArabic } from '../../../text.js';
import { columnKey } from '../cleanTags.js';
import { columnsText, isFloorColumn, valuesByColumn } from './columns.js';
import { cellText, ruleText } from './rules.js';

const MOST_KINDS = 40;
const FEWEST_ROOMS = 3;
const TAG_BY_COLUMN = {
  code: 'ref',
  room: 'ref',
  nameAr: 'name:ar',
  nameEn: 'name:en',
  name: 'name',
};

// What a word in a file's name or a column suggests, for each geometry. The last is the default.
const GUESSES = {
  Polygon: [
    [/corridor|hallway|circulation|lobby|ممر|طرق[ةه]|بهو/i, { indoor: 'corridor' }],
    [/stair|سل[ا]?لم|سلم|درج(?<!مدرج)/i, { indoor: 'room', stairs: 'yes' }],
    [/elevator|lift|مص[ا]?عد/i, { indoor: 'room', highway: 'elevator' }],
    [/wall|جدر|جدار|حوائط/i, { indoor: 'wall' }],
    [/^(building|footprint|(ال)?مبان|(ال)?مبنى)s?[يى]?$/i, { building: 'university' }],
    [/^/, { indoor: 'room' }],
  ],
  LineString: [
    [/wall|جدر|جدار|حوائط/i, { indoor: 'wall' }],
    [/stair|step|سل[ا]?لم|سلم|درج/i, { highway: 'steps' }],
    [/^/, { highway: 'footway' }],
  ],
  Point: [
    [/entr|مد[ا]?خل/i, { entrance: 'yes' }],
    [/gate|بواب[ةها]/i, { barrier: 'gate' }],
    [/door|باب|[أا]بواب/i, { door: 'yes' }],
    [/^/, { indoor: 'room' }],
  ],
};

const guessFor = (type, word) => GUESSES[type].find(([pattern]) => pattern.test(word))[1];

function tagsOfKind(word, type) {
  const kind = kindCalled(word);
  if (kind)
    return { room: (PLACE_TYPES[kind.type] ?? PLACE_CATEGORIES[kind.category]).tagValues[0] };
  const guess = guessFor(type, word);
  return guess === guessFor(type, '') ? undefined : guess;
}

function tagOfColumn(column, values) {
  if (isFloorColumn(column)) return 'level';
  const tag = TAG_BY_COLUMN[columnTitled(column)?.column];
  return tag === 'name' && values.every(hasArabic) ? 'name:ar' : tag;
}

/** A first try at the rule for a layer, from its name, its geometry and its columns. */
function suggestedRule({ file, shapes }) {
  const [type] = maxBy(Object.entries(countBy(shapes, (shape) => shape.type)), ([, n]) => n);
  const [columns, values] = [{}, {}];
  for (const [column, cells] of valuesByColumn(shapes)) {
    const tag = tagOfColumn(column, cells);
    if (tag && tag !== columnKey(column) && !Object.values(columns).includes(tag))
      columns[column] = tag;
    if (tag || cells.length > MOST_KINDS) continue;
    const meanings = cells.map((cell) => [cell, tagsOfKind(cell, type)]).filter(([, tags]) => tags);
    if (meanings.length) values[column] = Object.fromEntries(meanings);
  }
  const filled = Object.entries({ columns, values }).filter(([, part]) => Object.keys(part).length);
  const { base, name } = path.parse(file);
  return { files: base, tags: guessFor(type, name), ...Object.fromEntries(filled) };
}

const adviceOn = (layer) =>
  `${columnsText(layer.shapes)} To say what they mean, add this to settings.json and correct it: ${ruleText(suggestedRule(layer))}`;

/** Why a layer gives nothing, and what to do, as a warning. */
export function unreadLayerWarning(layer) {
  const subject = { id: layer.file, isAboutFile: true };
  if (layer.isBlank) return warning(subject, 'It is not read, because the file is empty');
  if (!layer.shapes.length) {
    return warning(subject, 'It is not read, because it holds no shape with tags');
  }
  return warning(
    subject,
    'It is not read, because it holds no building, room, door or path by the tags of docs/map-tags.md',
    adviceOn(layer),
  );
}

/** A table of rooms often names each one's building in a column, which as a tag makes it one. */
export function roomsAsBuildingsWarnings(layer) {
  const isSuspect = ({ role, columns }) =>
    role === 'building' &&
    columns.some(([column, value]) => isFloorColumn(column) && cellText(value));
  const suspects = layer.shapes.filter(isSuspect);
  if (
    layer.isFromOsm ||
    suspects.length < FEWEST_ROOMS ||
    suspects.length <= layer.shapes.length / 2
  )
    return [];
  return warning(
    { id: layer.file, isAboutFile: true },
    'Its areas are read as buildings, though each has a floor, as rooms do',
    adviceOn(layer),
  );
}
