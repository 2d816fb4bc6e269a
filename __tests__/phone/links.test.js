import fc from 'fast-check';
import { linkTo, readLink, shortAddress } from '../../src/services/guidance/links.js';
import { findAnchor, signLink } from '../../src/services/guidance/signs.js';

const SITE = 'https://eng.example.edu/map/';
const campus = {
  siteUrl: SITE,
  formerSiteUrls: ['https://old.example.edu/%D8%AF/'],
  qrAnchors: [{ code: 'A0' }],
};

test('any code or id comes back from its link, with a site or without', () => {
  const targets = fc.record({
    kind: fc.constantFrom('qr', 'place'),
    id: fc.string({ unit: 'grapheme', minLength: 1 }),
  });
  const comesBack = (target, site) =>
    void expect(readLink(linkTo(target.kind, target.id, site), campus)).toEqual(target);
  fc.assert(fc.property(targets, fc.constantFrom(SITE, undefined), comesBack), { seed: 1 });
});

test("a site's sign names itself after the #, and prints a short address", () => {
  expect([signLink('A0', SITE), shortAddress(SITE)]).toEqual([
    'https://eng.example.edu/map/#qr/A0',
    'eng.example.edu/map',
  ]);
});

test.each([
  'campuswayfinding://qr/A0',
  'https://eng.example.edu/map/#qr/A0',
  'HTTP://ENG.example.edu/map#qr/A0',
  'https://eng.example.edu/map/?from=mail#qr/A0?from=chat',
  'https://old.example.edu/د/#qr/A0',
])('%s is the sign', (text) => expect(findAnchor(campus, text)).toEqual({ code: 'A0' }));

test.each([
  'https://med.example.edu/map/#qr/A0',
  'https://eng.example.edu/medicine/#qr/A0',
  'https://eng.example.edu.example.org/map/#qr/A0',
  'https://eng.example.edu/map/#place/A0',
  'https://eng.example.edu/map/',
])('%s is no sign of this campus', (text) => expect(findAnchor(campus, text)).toBeNull());

test("a place's id may be written with its slash", () => {
  expect(readLink(`${SITE}#place/b/b-201`, campus)).toEqual({ kind: 'place', id: 'b/b-201' });
});
