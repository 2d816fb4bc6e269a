import { codeKey } from '../search/codes.js';

const LINK_PREFIX = 'campuswayfinding://qr/';
const LINK = /^campuswayfinding:\/{2,3}qr\/([^/?#]+)\/?(?:[?#].*)?$/i;
const LONGEST_TEXT = 1000;

/** What a sign's QR code holds, so that the phone's own camera opens the app. */
export const signLink = (code) => LINK_PREFIX + encodeURIComponent(code);

function codeIn(text) {
  const link = LINK.exec(text);
  if (!link) return text;
  try {
    return decodeURIComponent(link[1]);
  } catch {
    return '';
  }
}

/** The anchor that a sign's link or its printed code names, or null. */
export function findAnchor(campus, scannedOrTypedText) {
  if (typeof scannedOrTypedText !== 'string' || scannedOrTypedText.length > LONGEST_TEXT) {
    return null;
  }
  const code = codeIn(scannedOrTypedText.trim());
  const exact = campus.qrAnchors.find((anchor) => anchor.code === code);
  if (exact) return exact;

  // A typed code may differ in case, separators or digits, but must name one sign only.
  const key = codeKey(code);
  const alike = key ? campus.qrAnchors.filter((anchor) => codeKey(anchor.code) === key) : [];
  return alike.length === 1 ? alike[0] : null;
}
