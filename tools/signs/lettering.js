import { createRequire } from 'node:module';
import { sum } from 'es-toolkit/math/sum';
import { protectCodes } from '../../src/i18n/bidi.js';
import { hasArabic } from '../text.js';
import { visualRuns } from './visualRuns.js';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`,
  );
const FONTS = { regular: fontFile('400Regular'), bold: fontFile('700Bold') };

const LINE_HEIGHT = 1.45;
const BASELINE_BELOW_MIDDLE = 0.3;
const SHRINK = 0.94;

// With a list of features PDFKit shapes a string whole, and not word by word from the left.
const SHAPED = { features: [], lineBreak: false, baseline: 'alphabetic' };

/** Breaks text into lines: after a comma where that is enough, and else between words. */
function wrap(text, fits) {
  const phrases = text.split(/(?<=[,،]) /);
  const lines = [];
  for (const piece of phrases.flatMap((phrase) => (fits(phrase) ? phrase : phrase.split(' ')))) {
    const longer = lines.length > 0 && `${lines.at(-1)} ${piece}`;
    if (longer && fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines;
}

/** The largest size up to `size` at which the text fits the box, and its lines at that size. */
function fit(pdf, text, box, size) {
  const fits = (line) => pdf.fontSize(size).widthOfString(line, SHAPED) <= box.width;
  const lines = wrap(text, fits);
  if (lines.every(fits) && lines.length * size * LINE_HEIGHT <= box.height) return { lines, size };
  return fit(pdf, text, box, size * SHRINK);
}

/**
 * Writes text in the middle of a box, wrapped and shrunk to fit.
 * @param {{ x: number, y: number, width: number, height: number }} box in points
 * @param {{ font: 'regular' | 'bold', size: number, color: string, language: string }} style
 */
export function writeCentred(pdf, text, box, style) {
  pdf.font(FONTS[style.font]);
  const printable = text.replace(/[\s\p{Cc}\uFFFE\uFFFF]+/gu, ' ').trim();
  const { lines, size } = fit(pdf, printable, box, style.size);
  const isArabic = style.language === 'ar' && hasArabic(text);
  pdf.fontSize(size).fillColor(style.color);
  lines.forEach((line, index) => {
    const runs = isArabic ? visualRuns(protectCodes(line), 'rtl') : visualRuns(line, 'ltr');
    const widths = runs.map((run) => pdf.widthOfString(run, SHAPED));
    const fromMiddle = (index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_BELOW_MIDDLE;
    const y = box.y + box.height / 2 + fromMiddle * size;
    const left = box.x + (box.width - sum(widths)) / 2;
    runs.forEach((run, i) => pdf.text(run, left + sum(widths.slice(0, i)), y, SHAPED));
  });
}
