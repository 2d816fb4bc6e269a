// A floor that is misread puts rooms in a heap, so these say what to add to settings.json.
import path from 'node:path';
import { attempt } from 'es-toolkit/util/attempt';
import { groupBy } from '../../../collections.js';
import { fileError } from '../../../files.js';
import { warning } from '../../../findings.js';
import { InputError } from '../../../InputError.js';
import { readFloor } from '../../../roomList/floorWords.js';
import { contains } from '../../geometry/polygons.js';
import { createIndex } from '../../geometry/spatialIndex.js';
import { parseLevels } from '../../tags/levels.js';
import { columnKey } from '../cleanTags.js';
import { positionsOf } from '../coordinates.js';
import { columnsText, isFloorColumn, valuesByColumn } from './columns.js';
import { ruleText } from './rules.js';

const LEAST_SHARE_OF_TWIN = 0.7;
const ON_A_FLOOR = ['room', 'hall', 'stairwell', 'lift'];
// An extract holds the neighbours' shops too, and an odd level on one must not stop the import.
const SURROUNDINGS = ['building', 'barrier', 'ground', 'gate', 'spot', 'restriction', 'unread'];

/** Refuses a level that is no number. Words are not taken on trust: "first" may be 0 or 1. */
export function assertLevelsRead(shapes) {
  const faults = shapes
    .filter(({ role }) => !SURROUNDINGS.includes(role))
    .flatMap((shape) =>
      ['level', 'repeat_on'].map((key) => ({ shape, key, text: shape.tags[key] })),
    )
    .filter(({ text }) => text)
    .map((each) => ({ ...each, error: attempt(() => parseLevels(each.text))[0] }))
    .filter(({ error }) => error);
  if (!faults.length) return;
  const [{ shape, key, text, error }] = faults;
  const words = faults.filter((fault) => fault.key === 'level' && /\p{L}/u.test(fault.text));
  const level = Object.fromEntries(
    words.map((each) => [each.text, { level: readFloor(each.text) ?? 0 }]),
  );
  const advice = words.length
    ? ` To number the words, add this to settings.json and correct it: ${ruleText({ values: { level } })}`
    : '';
  const name = shape.tags.ref ?? shape.tags.name ?? 'the object';
  const position = positionsOf(shape)[0].join(', ');
  throw fileError(
    shape.file,
    `${name} at ${position} has ${key}=${text}: ${error.message}${advice}`,
  );
}

const withoutLevel = ({ shapes }) =>
  shapes.filter(({ role, tags }) => ON_A_FLOOR.includes(role) && !tags.level && !tags.repeat_on);

/** Refuses layers whose floors are in a column that is not read, since they would lie in one heap. */
export function assertFloorColumnsRead(layers) {
  const slips = layers.flatMap((layer) =>
    valuesByColumn(withoutLevel(layer))
      .filter(([column]) => isFloorColumn(column))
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

/** Refuses two rooms of a like size, with no level, that lie one on the other. */
export function assertNoHeap(features) {
  const rooms = features.filter(
    ({ role, tags, levels }) => role === 'room' && tags.ref && !levels.length,
  );
  const index = createIndex(rooms, ({ polygon }) => polygon[0]);
  const covers = (a, b) => a.areaM2 > b.areaM2 * LEAST_SHARE_OF_TWIN && contains(a.polygon, b.at);
  for (const room of rooms) {
    const twin = index
      .around([room.at])
      .find(
        (other) => other.tags.ref !== room.tags.ref && covers(other, room) && covers(room, other),
      );
    if (!twin) continue;
    const rule = ruleText({ files: 'first.geojson', tags: { level: 1 } });
    throw new InputError(
      `The rooms ${room.tags.ref} and ${twin.tags.ref} have no level and lie on each other. Give them a level, or name the column or file that tells it in settings.json, as docs/data-sources.md shows: ${rule}`,
    );
  }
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
