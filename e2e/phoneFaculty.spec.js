import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { FACULTY, ICON_COLOR, importFaculty, middleColorOf } from './support/faculty.js';
import { prebuildCopy } from './support/phoneBuilds.js';

const { app } = FACULTY;
const ANDROID = 'android/app/src/main';
const IOS = 'ios/KingsEngRD';

let cwd;
const inCopy = (file) => path.join(cwd, file);
const read = (file) => readFileSync(inCopy(file), 'utf8');

test.beforeAll(async () => {
  test.setTimeout(300_000);
  const { env, remove } = await importFaculty('faculty-projects');
  cwd = prebuildCopy({ token: '', env });
  remove();
});
test.afterAll(() => rmSync(cwd, { recursive: true }));

test("both native projects have the faculty's name, whatever it holds", () => {
  expect(read(`${ANDROID}/res/values-b+ar/strings.xml`)).toContain(app.nameAr);
  expect(read(`${ANDROID}/res/values-b+en/strings.xml`)).toContain(
    String.raw`>"King's \"Eng\" &lt;R&amp;D&gt;"<`,
  );
  expect(read(`${IOS}/Supporting/ar.lproj/InfoPlist.strings`)).toContain(`= "${app.nameAr}";`);
  expect(read(`${IOS}/Supporting/en.lproj/InfoPlist.strings`)).toContain(
    String.raw`CFBundleDisplayName = "King's \"Eng\" <R&D>";`,
  );
});

test('both have its ids, colour and icon', async () => {
  expect(read('android/app/build.gradle')).toContain(`applicationId '${app.androidPackage}'`);
  const project = read(`${IOS}.xcodeproj/project.pbxproj`);
  expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${app.iosBundleId}"`);
  expect(project).toContain(`DEVELOPMENT_TEAM = ${app.appleTeamId}`);

  const colors = read(`${ANDROID}/res/values/colors.xml`);
  for (const name of ['splashscreen_background', 'iconBackground', 'colorPrimary']) {
    expect(colors).toContain(`<color name="${name}">${app.color}<`);
  }
  for (const icon of [
    `${ANDROID}/res/mipmap-xxhdpi/ic_launcher_foreground.webp`,
    `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
  ]) {
    expect(await middleColorOf(inCopy(icon))).toEqual(ICON_COLOR);
  }
});

test("both claim the site's own page, and still open the signs already printed", () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  const [filter] = manifest.match(/<intent-filter android:autoVerify="true".*?<\/intent-filter>/s);
  for (const part of [
    'android.intent.action.VIEW',
    'android.intent.category.BROWSABLE',
    'android.intent.category.DEFAULT',
    '<data android:scheme="http" android:host="eng.example.edu" android:path="/map/"/>',
    '<data android:scheme="https" android:host="eng.example.edu" android:path="/map/"/>',
  ]) {
    expect(filter).toContain(part);
  }
  // Android verifies no filter that has another scheme in it.
  expect(filter).not.toContain('campuswayfinding');
  expect(manifest).toContain('<data android:scheme="campuswayfinding"/>');

  expect(read(`${IOS}/KingsEngRD.entitlements`)).toMatch(
    /associated-domains<\/key>\s*<array>\s*<string>applinks:eng\.example\.edu</,
  );
  expect(read(`${IOS}/Info.plist`)).toContain('<string>campuswayfinding</string>');
});
