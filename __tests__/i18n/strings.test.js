import { readdirSync, readFileSync } from 'node:fs';
import { ar, en } from '../../src/i18n/strings/index.js';
import { locales } from '../../src/i18n/locales.js';

const flatten = (table, prefix = '') =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const arabic = new Map(flatten(ar));
const english = new Map(flatten(en));
const blanksIn = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

const source = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');
const captured = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);

test('both languages have the same strings, with the same blanks', () => {
  const shapeOf = (strings) =>
    Object.fromEntries([...strings].map(([key, text]) => [key, blanksIn(text)]));
  expect(shapeOf(arabic)).toEqual(shapeOf(english));
});

test('every string that the code names exists', () => {
  const groups = Object.keys(en).join('|');
  const named = captured(new RegExp(`'((?:${groups})\\.[\\w.]+)'`, 'g'));
  expect(named.length).toBeGreaterThan(50);
  expect(named.filter((key) => !english.has(key))).toEqual([]);
});

test('every toast that the code raises has its words', () => {
  const raised = captured(/showToast\('(\w+)'/g);
  expect(raised.length).toBeGreaterThan(3);
  expect(raised.filter((kind) => !english.has(`toast.${kind}`))).toEqual([]);
});

test('Arabic strings are in Arabic, with Western digits', () => {
  const untranslated = [...arabic].filter(
    ([, text]) => !/[\u0600-\u06FF]/.test(text) || /[٠-٩]/.test(text),
  );
  expect(untranslated).toEqual([['languages.en', 'English']]);
});

test('a name stays text inside a string', () => {
  const name = '<b>&{{name}} $t(appName)';
  expect(locales.en.t('saved.remove', { name })).toBe(`Remove ${name}`);
});
