import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';
import { protectCodes } from '../../src/i18n/bidi.js';

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`,
  );
const FONTS = { regular: fontFile('400Regular'), bold: fontFile('700Bold') };

const LINE_HEIGHT = 1.45;
const BASELINE_BELOW_MIDDLE = 0.3;
const SHRINK = 0.94;

const ARABIC = /\p{Script=Arabic}/u;

// resvg starts every line left to right, so an Arabic one is isolated.
const rightToLeft = (line) => `\u2067${protectCodes(line)}\u2069`;

const asXmlText = (text) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/**
 * The outlines of a line, centred on the origin, as SVG paths. PDFKit cannot order text that mixes
 * Arabic with digits or Latin letters, so resvg sets it.
 */
function outlinesOf(line, font, size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"><text font-size="${size}" text-anchor="middle">${asXmlText(line)}</text></svg>`;
  const fonts = { loadSystemFonts: false, fontFiles: [FONTS[font]] };
  const outlined = new Resvg(svg, { font: fonts }).toString();
  return [...outlined.matchAll(/ d="([^"]+)"/g)].map(([, outline]) => outline);
}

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
  const fits = (line) => pdf.fontSize(size).widthOfString(line) <= box.width;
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
  const isArabic = style.language === 'ar' && ARABIC.test(text);
  lines.forEach((line, index) => {
    const fromMiddle = (index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_BELOW_MIDDLE;
    pdf.save().translate(box.x + box.width / 2, box.y + box.height / 2 + fromMiddle * size);
    pdf.fillColor(style.color);
    if (isArabic || ARABIC.test(line)) {
      const outlines = outlinesOf(isArabic ? rightToLeft(line) : line, style.font, size);
      for (const outline of outlines) pdf.path(outline).fill();
    } else {
      pdf.text(line, -pdf.widthOfString(line) / 2, 0, { lineBreak: false, baseline: 'alphabetic' });
    }
    pdf.restore();
  });
}
