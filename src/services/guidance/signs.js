import { codeKey } from '../search/codes.js';
import { linkTo, readLink } from './links.js';

const LONGEST_TEXT = 1000;

/** What a sign's QR code holds, so that the phone's own camera opens the app or the site. */
export const signLink = (code, siteUrl) => linkTo('qr', code, siteUrl);

/** The anchor that a sign's link or its printed code names, or null. */
export function findAnchor(campus, scannedOrTypedText) {
  if (typeof scannedOrTypedText !== 'string' || scannedOrTypedText.length > LONGEST_TEXT) {
    return null;
  }
  const text = scannedOrTypedText.trim();
  const link = readLink(text, campus);
  const code = link?.kind === 'qr' ? link.id : text;
  const exact = campus.qrAnchors.find((anchor) => anchor.code === code);
  if (exact) return exact;

  // A typed code may differ in case, separators or digits, but must name one sign only.
  const key = codeKey(code);
  const alike = key ? campus.qrAnchors.filter((anchor) => codeKey(anchor.code) === key) : [];
  return alike.length === 1 ? alike[0] : null;
}
