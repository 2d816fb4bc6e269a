import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { compilingTheCopy, withNoFirstStyle } from '../../plugins/withoutHostedStyle.js';

const SOURCES = 'node_modules/@rnmapbox/maps/ios/RNMBX';
const swiftOf = (file) => readFileSync(`${SOURCES}/${file}`, 'utf8');
const podfile = () =>
  execFileSync('tar', ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/Podfile'], {
    encoding: 'utf8',
  });

it('makes the one map that the wrapper makes on iOS start with no style', () => {
  const makers = readdirSync(SOURCES, { recursive: true }).filter(
    (file) => file.endsWith('.swift') && /\bMapView\(frame/.test(swiftOf(file)),
  );
  expect(makers).toEqual(['RNMBXMapView.swift']);
  expect(withNoFirstStyle(swiftOf(makers[0])).match(/MapInitOptions\(.*?\)/g)).toEqual([
    'MapInitOptions(styleURI: nil)',
  ]);
});

it("has Expo's Podfile compile the copy, once however often it is written", () => {
  const once = compilingTheCopy(podfile());
  expect(once).toMatch(/post_install do \|installer\|\n.*RNMBXMapView\.swift/);
  expect(compilingTheCopy(once)).toBe(once);
});

it('stops the build if the wrapper or the Podfile has changed', () => {
  expect(() => withNoFirstStyle('MapView(frame: bounds)')).toThrow(/hosted style/);
  expect(() => compilingTheCopy('target "App" do\nend\n')).toThrow(/Podfile/);
});
