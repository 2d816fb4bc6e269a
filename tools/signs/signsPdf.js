import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { encode } from 'uqr';
import { appNameOf } from '../../src/i18n/appName.js';
import { shortAddress } from '../../src/services/guidance/links.js';
import { signLink } from '../../src/services/guidance/signs.js';
import { paletteOf } from '../../src/theme/palette.js';
import { writeCentred } from './lettering.js';

const POINTS_PER_MM = 72 / 25.4;
const PAGE_WIDTH_MM = 210;
// Office printers leave the edge of the paper blank.
const MARGIN_MM = 14;
const QR_TOP_MM = 124;
// The foot of the sheet holds either a larger code, or a smaller one and the site's address.
const PLAIN = { qrSideMm: 98, codeTopMm: 234 };
const WITH_ADDRESS = { qrSideMm: 88, codeTopMm: 222 };

const INSTRUCTION = {
  ar: 'امسح الرمز ليبدأ مسارك من هنا',
  en: 'Scan the code to start your route from here',
};

/** A box across the page, from and to so many millimetres down. */
const band = (topMm, bottomMm, marginMm = MARGIN_MM) => ({
  x: marginMm * POINTS_PER_MM,
  y: topMm * POINTS_PER_MM,
  width: (PAGE_WIDTH_MM - 2 * marginMm) * POINTS_PER_MM,
  height: (bottomMm - topMm) * POINTS_PER_MM,
});

function drawQrCode(pdf, text, sideMm) {
  // A quarter of the code may be scuffed or covered, and it still reads.
  const { data, size } = encode(text, { ecc: 'Q', border: 0 });
  const { x, y, width } = band(QR_TOP_MM, QR_TOP_MM + sideMm, (PAGE_WIDTH_MM - sideMm) / 2);
  pdf
    .save()
    .translate(x, y)
    .scale(width / size);
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      if (data[row][column]) pdf.rect(column, row, 1, 1);
    }
  }
  pdf.fill('black').restore();
}

function drawSign(pdf, campus, anchor, hanging) {
  const colors = paletteOf(campus);
  const write = (text, box, language, font, size, color) =>
    writeCentred(pdf, text, box, { language, font, size, color });

  const header = band(MARGIN_MM, 46);
  pdf.roundedRect(header.x, header.y, header.width, header.height, 14).fill(colors.primary);
  write(appNameOf(campus, 'ar'), band(16, 34), 'ar', 'bold', 32, colors.onPrimary);
  write(appNameOf(campus, 'en'), band(33, 43), 'en', 'regular', 16, colors.onPrimary);

  write(anchor.labelAr, band(51, 89), 'ar', 'bold', 40, colors.text);
  write(anchor.labelEn ?? '', band(89, 110), 'en', 'regular', 22, colors.textSoft);
  const { qrSideMm, codeTopMm } = campus.siteUrl ? WITH_ADDRESS : PLAIN;
  drawQrCode(pdf, signLink(anchor.code, campus.siteUrl), qrSideMm);
  write(anchor.code, band(codeTopMm, codeTopMm + 20), 'ar', 'bold', 38, colors.primary);
  if (campus.siteUrl) {
    write(shortAddress(campus.siteUrl), band(codeTopMm + 19, 253), 'en', 'bold', 22, colors.text);
  }
  write(INSTRUCTION.ar, band(254, 265), 'ar', 'regular', 20, colors.text);
  write(INSTRUCTION.en, band(265, 274), 'en', 'regular', 15, colors.textSoft);
  write(hanging, band(278, 286), 'en', 'regular', 8, colors.textMuted);
}

/**
 * A PDF with one A4 sign for each anchor.
 * @param {(anchor: object) => string} hangingOf where a sign hangs, for its small print
 */
export function signsPdf(campus, anchors, hangingOf, onProgress) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    info: { Title: `${appNameOf(campus, 'en')}: QR signs` },
  });
  anchors.forEach((anchor, index) => {
    onProgress(`Drawing sign ${index + 1} of ${anchors.length}`);
    pdf.addPage({ size: 'A4', margin: 0 });
    pdf.outline.addItem(`${anchor.code} ${anchor.labelAr}`);
    drawSign(pdf, campus, anchor, hangingOf(anchor));
  });
  pdf.end();
  return buffer(pdf);
}
