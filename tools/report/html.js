import { escape } from 'es-toolkit/string/escape';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function textOf(value) {
  if (Array.isArray(value)) return value.map(textOf).join('');
  if (value instanceof Markup) return value.text;
  return value == null || value === false ? '' : escape(String(value));
}

/** A template whose values stay text, unless they are templates themselves. The page is its `text`. */
export const markup = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(textOf)));

/** A user's words, which keep their own direction and do not change that of the line. */
export const own = (words) => markup`<bdi>${words}</bdi>`;
