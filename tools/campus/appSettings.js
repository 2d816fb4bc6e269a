import { z } from 'zod';
import { contrastOf, READABLE_CONTRAST } from '../../src/theme/palette.js';

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];

/** Why a site cannot be published at `address`, if it cannot. */
function siteUrlFault(address) {
  if (!URL.canParse(address)) return 'give a whole address, such as https://example.edu/map/';
  const { protocol, hostname, origin, pathname, href } = new URL(address);
  if (protocol !== 'https:' && !(protocol === 'http:' && LOCAL_HOSTS.includes(hostname))) {
    return 'start with https://, since a browser gives the camera, location and offline use only there';
  }
  if (href !== origin + pathname || /\.html?$/i.test(pathname)) {
    return "give the site's folder alone, with no file name, user name, ? or #";
  }
  return undefined;
}

/** A check that refuses a value with the message that `faultOf` has for it. */
const refusing = (faultOf) => (value, context) => {
  const message = faultOf(value);
  if (message) context.addIssue({ code: 'custom', message });
};

// Offline use covers only addresses inside the folder, so the last slash matters.
const siteUrl = z
  .string()
  .trim()
  .superRefine(refusing(siteUrlFault))
  .transform((address) => new URL(address).href.replace(/\/*$/, '/'));

function colorFault(color) {
  if (!/^#[0-9a-f]{6}$/.test(color)) return 'write the colour as #rrggbb, such as #0b5394';
  const contrast = contrastOf(color, '#ffffff');
  if (contrast >= READABLE_CONTRAST) return undefined;
  const shown = Math.floor(contrast * 100) / 100;
  return `white text cannot be read on ${color}: its contrast is ${shown} and needs to be ${READABLE_CONTRAST}. Choose a darker shade`;
}

const matching = (pattern, advice) => z.string().trim().regex(pattern, advice);
const name = matching(/^[^\uFFFD\p{Cc}]+$/u, 'give one line of text, in a file saved as UTF-8');

const app = z
  .strictObject({
    nameAr: name,
    nameEn: name,
    color: z.string().trim().toLowerCase().superRefine(refusing(colorFault)),
    icon: matching(/\.png$/i, 'name a PNG file'),
    androidPackage: matching(
      /^[a-z]\w*(\.[a-z]\w*)+$/i,
      'use two or more words of letters, digits and _, such as edu.example.map',
    ),
    androidCertificates: z.array(
      matching(
        /^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i,
        'give a SHA-256 fingerprint: 32 pairs such as 14:6D:E9:…',
      ).toUpperCase(),
    ),
    iosBundleId: matching(
      /^[a-z0-9-]+(\.[a-z0-9-]+)+$/i,
      'use two or more words of letters, digits and -, such as edu.example.map',
    ),
    appleTeamId: matching(/^[A-Z0-9]{10}$/, "give Apple's Team ID: ten capitals and digits"),
  })
  .partial()
  .refine(({ nameAr, nameEn }) => !nameAr === !nameEn, 'give both nameAr and nameEn, or neither');

/** The fields of settings.json that name the faculty's app and site. A built campus keeps them. */
export const appSettingsFields = {
  siteUrl: siteUrl.nullish(),
  formerSiteUrls: z.array(siteUrl).nullish(),
  app: app.nullish(),
};
