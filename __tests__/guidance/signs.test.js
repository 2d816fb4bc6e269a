import { findAnchor, signLink } from '../../src/services/guidance/signs.js';

const CODES = ['A-07', 'بهو 1/2', 'K1', 'k-1', '50%'];
const campus = { qrAnchors: CODES.map((code) => ({ code })) };
const found = (text) => findAnchor(campus, text)?.code ?? null;

test.each(CODES)('the link and the bare code of %s find its sign', (code) => {
  expect(signLink(code)).toMatch(/^campuswayfinding:\/\/qr\/[!-~]+$/);
  expect([found(signLink(code)), found(code)]).toEqual([code, code]);
});

test.each([
  ' a7 ',
  'A 07',
  'أ-٠٧',
  'CAMPUSWAYFINDING://QR/A-07',
  'campuswayfinding://qr/A-07/?x=1',
])('%j is understood', (text) => expect(found(text)).toBe('A-07'));

test.each([
  '',
  '-',
  'K 1',
  'https://example.org/qr/A-07',
  'https://example.org/?u=campuswayfinding://qr/A-07',
  'campuswayfinding://place/A-07',
  'campuswayfinding://qr/',
  'campuswayfinding://qr/%E0%A4%A',
  'constructor',
  null,
])('%j names no one sign', (text) => expect(found(text)).toBeNull());
