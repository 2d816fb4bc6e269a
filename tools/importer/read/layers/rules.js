// The `layers` of settings.json, which say what a GIS layer's own columns, values and name mean.
import path from 'node:path';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import { warning } from '../../../findings.js';
import { columnKey } from '../cleanTags.js';

const ANY_VALUE = '*';
const MOST_SHOWN = 8;

/** A rule as it is written in settings.json, on one line. */
export const ruleText = (rule) =>
  `"layers": [${JSON.stringify(rule, null, 1).replace(/\n\s*/g, ' ')}]`;

/** The tags that a pattern such as `rooms_{level}.*` takes from a name, or null if it does not fit. */
function tagsInName(pattern, name) {
  const keys = [];
  const source = pattern.normalize().replace(/\{([^}]+)\}|[^]/g, (mark, key) => {
    if (!key) return mark === '*' ? '.*?' : escapeRegExp(mark);
    keys.push(key);
    return key === 'level' ? '(-?\\p{Nd}+(?:\\.5)?)' : '(.+?)';
  });
  const match = new RegExp(`^${source}(\\.\\w+)?$`, 'iu').exec(name.normalize());
  return match && keys.map((key, i) => [key, match[i + 1]]);
}

const byKey = (record = {}, convert = (value) => value, keyOf = columnKey) =>
  new Map(Object.entries(record).map(([key, value]) => [keyOf(key), convert(value)]));

// Typists put a hamza on an alef or leave it off.
const valueKey = (text) => columnKey(text).replace(/[أإآ]/g, 'ا');
const byValue = (meanings) => byKey(meanings, undefined, valueKey);

/** The rule as it applies to one file, in a list that is empty where it does not. */
function fitted(rule, file) {
  const fromName = [rule.files ?? '*']
    .flat()
    .map((pattern) => tagsInName(pattern, path.basename(file)))
    .find(Boolean);
  if (!fromName) return [];
  const defaults = [...Object.entries(rule.tags ?? {}), ...fromName];
  return [{ defaults, columns: byKey(rule.columns), values: byKey(rule.values, byValue) }];
}

export const cellText = (value) => (typeof value === 'object' ? '' : String(value ?? '').trim());

/** Later pairs win: a rule's defaults, then the columns, those it renames, and what values mean. */
function retagged(pairs, rules) {
  const [kept, renamed, meant] = [[], [], []];
  for (const [column, value] of pairs) {
    const key = columnKey(column);
    const tag = rules.findLast(({ columns }) => columns.has(key))?.columns.get(key);
    if (tag === undefined) kept.push([column, value]);
    else if (tag) renamed.push([tag, value]);

    const text = valueKey(cellText(value));
    for (const meanings of rules.map(({ values }) => values.get(key) ?? values.get(tag))) {
      const meaning = meanings?.get(text) ?? (text && meanings?.get(ANY_VALUE));
      if (meaning) meant.push(...Object.entries(meaning));
    }
  }
  // A blank value is dropped when tags are cleaned, so it cannot undo an earlier pair by itself.
  const removed = meant.filter(([, value]) => value === null).map(([key]) => columnKey(key));
  return [...rules.flatMap(({ defaults }) => defaults), ...kept, ...renamed, ...meant].filter(
    ([key]) => !removed.includes(columnKey(key)),
  );
}

/** A layer's shapes, tagged as the rules say. Each keeps its `columns` as the file has them. */
export function applyRules({ file, shapes }, allRules) {
  const rules = allRules.flatMap((rule) => fitted(rule, file));
  return shapes.map((shape) => ({
    ...shape,
    columns: shape.tags,
    tags: rules.length ? retagged(shape.tags, rules) : shape.tags,
  }));
}

/** A value of a rule that no cell has is a slip, if some cell has a value that the rule lacks. */
function slipsIn(meanings, column, cells) {
  const own = cells.filter(([name]) => columnKey(name) === columnKey(column));
  const held = uniq(own.map(([, value]) => cellText(value))).filter(Boolean);
  const [heldKeys, meant] = [new Set(held.map(valueKey)), byValue(meanings)];
  const unused = Object.keys(meanings).filter(
    (key) => key !== ANY_VALUE && !heldKeys.has(valueKey(key)),
  );
  const unmeant = held.filter((value) => !meant.has(valueKey(value)));
  if (!unused.length || !unmeant.length) return [];
  return [
    `No cell holds ${unused.join(', ')}, and no meaning is given for ${unmeant.slice(0, MOST_SHOWN).join(', ')}`,
  ];
}

/** Warnings about file names, columns and values in the rules that fit nothing, as a slip in one would. */
export const idleRuleWarnings = (layers, rules) =>
  rules.flatMap((rule, i) => {
    const idle = (name, message) =>
      warning({ id: `settings.json, layers[${i}]`, name }, message, 'Correct it, or remove it.');
    const matched = layers.filter(({ file }) => fitted(rule, file).length);
    if (!matched.length) return idle(`${rule.files}`, 'No map file has this name');
    const cells = matched.flatMap(({ shapes }) => shapes).flatMap((shape) => shape.tags);
    const present = new Set(cells.map(([column]) => columnKey(column)));
    const renamedTo = rules.flatMap(({ columns }) => Object.values(columns ?? {}));
    const valued = Object.keys(rule.values ?? {}).filter((key) => !renamedTo.includes(key));
    const absent = union(Object.keys(rule.columns ?? {}), valued)
      .filter((column) => cells.length && !present.has(columnKey(column)))
      .map((column) => idle(column, 'None of its files has this column'));
    const slips = valued.flatMap((column) =>
      slipsIn(rule.values[column], column, cells).map((message) => idle(column, message)),
    );
    return [...absent, ...slips];
  });
