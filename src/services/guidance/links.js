const APP_PREFIX = 'campuswayfinding://';
const APP_LINK = /^campuswayfinding:\/{2,3}(.*)$/i;
// Mail and chat programs add a query before the # and sometimes after it.
const SITE_LINK = /^(https?:\/\/[^?#]+?)\/?(?:\?[^#]*)?#(.*)$/i;
const TARGET = /^(qr|place)\/([^?#]+?)\/?(?:[?#].*)?$/i;

/**
 * The link to a sign or a place. On a site it is named after the #, which no server is sent.
 * @param {'qr' | 'place'} kind
 */
export const linkTo = (kind, id, siteUrl) =>
  `${siteUrl ? `${siteUrl}#` : APP_PREFIX}${kind}/${encodeURIComponent(id)}`;

function decoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The site's address as a person would type it. */
export const shortAddress = (siteUrl) => decoded(siteUrl.replace(/^https?:\/\/|\/$/gi, ''));

/** @returns {?{ kind: 'qr' | 'place', id: string }} What `qr/<code>` or `place/<id>` names. */
export function readTarget(text) {
  const [, kind, id] = TARGET.exec(text) ?? [];
  return kind ? { kind: kind.toLowerCase(), id: decoded(id) } : null;
}

/** What a link into the app or the campus's site names. Another faculty's site names nothing. */
export function readLink(text, { siteUrl, formerSiteUrls }) {
  const inApp = APP_LINK.exec(text);
  if (inApp) return readTarget(inApp[1]);

  const [, site, target] = SITE_LINK.exec(text) ?? [];
  const isSite = (own) =>
    own && shortAddress(own).toLowerCase() === shortAddress(site).toLowerCase();
  return site && [siteUrl, ...(formerSiteUrls ?? [])].some(isSite) ? readTarget(target) : null;
}
