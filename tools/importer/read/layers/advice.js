// Tells the keeper of a layer that is not understood what to add to settings.json.
import path from 'node:path';
import { countBy, maxBy } from 'es-toolkit';
import { PLACE_CATEGORIES, PLACE_TYPES } from '../../../../src/services/campus/placeKinds.js';
import { getOrAdd, groupBy } from '../../../collections.js';
import { fileError } from '../../../files.js';
import { warning } from '../../../findings.js';
import { columnTitled, kindCalled } from '../../../roomList/vocabulary.js';
import { hasArabic } from '../../../text.js';
import { columnKey } from '../cleanTags.js';
import { cellText, ruleText } from './rules.js';

const MOST_COLUMNS = 20;
const MOST_EXAMPLES = 3;
const MOST_KINDS = 40;
const FLOOR_COLUMN =
  /^((رقم|اسم) ?_?)?(floor|flr|level|lvl|lev|storey|story|[eé]tage|niveau|(ال)?(طابق|دور))[_ -]?(no\.?|nr|num|number|id|name|code|key)?$/;
const ON_A_FLOOR = ['room', 'hall', 'stairwell', 'lift'];
const TAG_BY_COLUMN = { code: 'ref', nameAr: 'name:ar', nameEn: 'name:en', name: 'name' };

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

/** The values that the shapes have in each of their columns. */
function valuesByColumn(shapes) {
  const found = new Map();
  for (const [column, value] of shapes.flatMap(({ columns }) => columns)) {
    if (cellText(value)) getOrAdd(found, column, () => new Set()).add(cellText(value));
  }
  return [...found].map(([column, values]) => [column, [...values]]);
}

function columnsText(shapes) {
  const examples = ([column, values]) => {
    const shown = values.slice(0, MOST_EXAMPLES).map((value) => value.slice(0, 30));
    return `${column} (${shown.join(', ')}${values.length > shown.length ? ', …' : ''})`;
  };
  const columns = valuesByColumn(shapes).slice(0, MOST_COLUMNS).map(examples);
  return columns.length ? `Its columns are ${columns.join(', ')}.` : 'It has no columns.';
}

function tagsOfKind(word, type) {
  const kind = kindCalled(word);
  if (kind)
    return { room: (PLACE_TYPES[kind.type] ?? PLACE_CATEGORIES[kind.category]).tagValues[0] };
  const guess = guessFor(type, word);
  return guess === guessFor(type, '') ? undefined : guess;
}

function tagOfColumn(column, values) {
  if (FLOOR_COLUMN.test(columnKey(column))) return 'level';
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

/** Why a layer gives nothing, and what to do, as a warning. */
export function unreadLayerWarning(layer) {
  const subject = { id: layer.file, isAboutFile: true };
  if (!layer.shapes.length) return warning(subject, 'It is not read, because it is empty');
  return warning(
    subject,
    'It is not read, because it holds no building, room, door or path by the tags of docs/map-tags.md',
    `${columnsText(layer.shapes)} To say what they mean, add this to settings.json and correct it: ${ruleText(suggestedRule(layer))}`,
  );
}

const withoutLevel = ({ shapes }) =>
  shapes.filter(({ role, tags }) => ON_A_FLOOR.includes(role) && !tags.level && !tags.repeat_on);

/** Refuses layers whose floors are in a column that is not read, since they would lie in one heap. */
export function assertFloorsRead(layers) {
  const slips = layers.flatMap((layer) =>
    valuesByColumn(withoutLevel(layer))
      .filter(([column]) => FLOOR_COLUMN.test(columnKey(column)))
      .filter(([column]) =>
        layer.shapes.some(({ tags }) => (tags[columnKey(column)] ?? '0') !== '0'),
      )
      .map(([column]) => ({ layer, column })),
  );
  if (!slips.length) return;
  const [{ layer, column }] = slips;
  const columns = Object.fromEntries(slips.map((slip) => [slip.column, 'level']));
  throw fileError(
    layer.file,
    `its rooms have no level, and the column "${column}" looks like their floor. Add this to settings.json, or put null for "level" if it is not: ${ruleText({ columns })}. ${columnsText(layer.shapes)}`,
  );
}

/** Warns where files with no levels differ only by a number in their names, as floors' files do. */
export function floorInNameWarnings(layers) {
  const patternOf = ({ file }) =>
    path.basename(file).replace(/(?:(?<![^\W_])-)?\d+(?=\D*$)/, '{level}');
  const flat = layers.filter(
    (layer) => withoutLevel(layer).length && /{level}/.test(patternOf(layer)),
  );
  return [...groupBy(flat, patternOf)]
    .filter(([, alike]) => alike.length > 1)
    .map(([files, alike]) =>
      warning(
        { id: alike.map(({ file }) => file).join(', '), isAboutFile: true },
        'Their rooms have no level, so they all lie on the ground floor',
        `If the number in each name is its floor, add this to settings.json: ${ruleText({ files })}`,
      ),
    );
}
