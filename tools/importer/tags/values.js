// Reads the values of tags: switches, lengths and slopes.

const METRES_PER_UNIT = { '': 1, m: 1, م: 1, متر: 1, cm: 0.01, سم: 0.01, mm: 0.001, مم: 0.001 };
const METRIC = /^[<>~]? ?(\d*\.?\d+) ?(\p{L}*)$/u;
const IMPERIAL = /^(?:([\d.]+) ?(?:'|ft))? ?(?:([\d.]+) ?(?:"|in))?$/;
const METRES_PER_INCH = 0.0254;

/** Whether a tag is there and not switched off. */
export const isSet = (value) => value !== undefined && value !== 'no';

/** Arabic digits and separators, and typographic dashes, as ASCII. */
export const toPlainSigns = (text) =>
  text
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/٫/g, '.');

const toPlainNumber = (text) => toPlainSigns(text).replace(',', '.');

export const numberOf = (text) => (text ? parseFloat(toPlainNumber(text)) : NaN);

/** A length such as `0.7`, `70 cm` or `2'4"`, in metres; NaN where there is none. */
export function metresOf(text) {
  if (!text) return NaN;
  const plain = toPlainNumber(text);
  const [, feet, inches] = IMPERIAL.exec(plain) ?? [];
  if (feet || inches) return (Number(feet ?? 0) * 12 + Number(inches ?? 0)) * METRES_PER_INCH;
  const [, amount, unit] = METRIC.exec(plain) ?? [];
  return amount * METRES_PER_UNIT[unit];
}

/** A slope such as `-8%`, `5°` or `1:12`, in percent; NaN for `up`, `down` and other words. */
export function percentOf(text) {
  const amount = numberOf(text);
  if (Number.isNaN(amount)) return NaN;
  if (/°|deg/.test(text)) return 100 * Math.tan((amount * Math.PI) / 180);
  const run = numberOf(text.split(/[:/]| in /)[1]);
  return run ? (100 * amount) / run : amount;
}
