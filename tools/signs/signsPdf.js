import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { ar, en } from '../../src/i18n/strings/index.js';
import { signLink } from '../../src/services/guidance/signs.js';
import { colors } from '../../src/theme/colors.js';
import { writeCentred } from './lettering.js';

const POINTS_PER_MM = 72 / 25.4;
const PAGE_WIDTH_MM = 210;
// Office printers leave the edge of the paper blank.
const MARGIN_MM = 14;
const QR = { topMm: 124, sideMm: 98 };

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

function drawQrCode(pdf, text) {
  // A quarter of the code may be scuffed or covered, and it still reads.
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'Q' });
  const { x, y, width } = band(QR.topMm, QR.topMm + QR.sideMm, (PAGE_WIDTH_MM - QR.sideMm) / 2);
  pdf
    .save()
    .translate(x, y)
    .scale(width / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) pdf.rect(column, row, 1, 1);
    }
  }
  pdf.fill('black').restore();
}

function drawSign(pdf, anchor, hanging) {
  const write = (text, box, language, font, size, color) =>
    writeCentred(pdf, text, box, { language, font, size, color });

  const header = band(MARGIN_MM, 46);
  pdf.roundedRect(header.x, header.y, header.width, header.height, 14).fill(colors.primary);
  write(ar.appName, band(16, 34), 'ar', 'bold', 32, colors.onPrimary);
  write(en.appName, band(33, 43), 'en', 'regular', 16, colors.onPrimary);

  write(anchor.labelAr, band(51, 89), 'ar', 'bold', 40, colors.text);
  write(anchor.labelEn ?? '', band(89, 110), 'en', 'regular', 22, colors.textSoft);
  drawQrCode(pdf, signLink(anchor.code));
  write(anchor.code, band(234, 254), 'ar', 'bold', 38, colors.primary);
  write(INSTRUCTION.ar, band(254, 265), 'ar', 'regular', 20, colors.text);
  write(INSTRUCTION.en, band(265, 274), 'en', 'regular', 15, colors.textSoft);
  write(hanging, band(278, 286), 'en', 'regular', 8, colors.textMuted);
}

/**
 * A PDF with one A4 sign for each anchor.
 * @param {(anchor: object) => string} hangingOf where a sign hangs, for its small print
 */
export function signsPdf(anchors, hangingOf, onProgress) {
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: `${en.appName}: QR signs` } });
  anchors.forEach((anchor, index) => {
    onProgress(`Drawing sign ${index + 1} of ${anchors.length}`);
    pdf.addPage({ size: 'A4', margin: 0 });
    pdf.outline.addItem(`${anchor.code} ${anchor.labelAr}`);
    drawSign(pdf, anchor, hangingOf(anchor));
  });
  pdf.end();
  return buffer(pdf);
}
