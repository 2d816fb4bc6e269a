import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { mapboxStyle } from '../src/map/mapbox/mapboxStyle.js';
import { FONTS } from '../src/map/style/constants.js';
import { BUILDS, FAKE_TOKEN, prebuildCopy, runExpo } from './support/phoneBuilds.js';
import { campusFolder, runCommand } from './support/webBuilds.js';

const env = { CAMPUS_BUILD_DIR: path.resolve(campusFolder('projects')) };

const ANDROID = 'android/app/src';
const IOS = 'ios/CampusWayfinding';
const ASKED_FOR = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'VIBRATE'];
// The App Store refuses an app that links CoreMotion, as expo-location does, without the last.
const PURPOSE_TEXTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const arabicGlyphs = Object.values(FONTS).map((font) =>
  mapboxStyle.glyphs
    .replace('asset://', '')
    .replace('{fontstack}', font)
    .replace('{range}', '65024-65279'),
);

/** The permissions left when manifests are merged. A later manifest overrules an earlier one. */
function mergePermissions(manifests) {
  const kept = new Set();
  for (const [tag] of manifests.join('').matchAll(/<uses-permission [^>]*>/g)) {
    const name = tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1];
    if (tag.includes('tools:node="remove"')) kept.delete(name);
    else kept.add(name);
  }
  return [...kept].sort();
}

test.beforeAll(() => runCommand('import', 'campus/demo', '--out', env.CAMPUS_BUILD_DIR, '--quiet'));

for (const { name, token } of BUILDS) {
  test.describe(`the native projects ${name}`, () => {
    let cwd;
    const inCopy = (file) => path.resolve(cwd, file);
    const read = (file) => readFileSync(inCopy(file), 'utf8');
    const readIfPresent = (file) => (existsSync(inCopy(file)) ? read(file) : '');
    const autolinking = (command, platform) =>
      JSON.parse(
        runExpo('autolinking', [command, '--platform', platform, '--json'], { token, cwd, env }),
      );

    test.beforeAll(() => {
      test.setTimeout(300_000);
      cwd = prebuildCopy({ token, env });
    });
    test.afterAll(() => rmSync(cwd, { recursive: true }));

    test('Android asks for the camera, location and vibration, and the network only if it must', () => {
      const libraries = [
        ...Object.values(autolinking('react-native-config', 'android').dependencies).map(
          (library) => library.platforms.android.sourceDir,
        ),
        ...autolinking('resolve', 'android').modules.flatMap(({ projects = [] }) =>
          projects.map((project) => project.sourceDir),
        ),
      ];
      const permissionsOf = (variant) =>
        mergePermissions(
          [
            ...libraries.map((folder) => `${folder}/src/main`),
            `${ANDROID}/main`,
            `${ANDROID}/${variant}`,
          ].map((folder) => readIfPresent(`${folder}/AndroidManifest.xml`)),
        );
      expect(libraries.length).toBeGreaterThan(10);
      expect(permissionsOf('release')).toEqual(
        [...ASKED_FOR, ...(token ? ['INTERNET'] : [])].sort(),
      );
      expect(permissionsOf('debug')).toContain('INTERNET');
    });

    test('Android has no backup, stays upright, makes room for the keyboard and opens signs', () => {
      const manifest = read(`${ANDROID}/main/AndroidManifest.xml`);
      expect(manifest).toContain('android:allowBackup="false"');
      expect(manifest).toContain('android:screenOrientation="portrait"');
      expect(manifest).toContain('android:windowSoftInputMode="adjustResize"');
      expect(manifest).toContain('<data android:scheme="campuswayfinding"/>');
      expect(manifest).not.toContain('autoVerify');
      expect(manifest).toContain('name="expo.modules.updates.ENABLED" android:value="false"');
      expect(read('android/app/build.gradle')).toContain('outputs.upToDateWhen { false }');
    });

    test('iOS asks for the camera and for location while in use, and keeps saved data out of iCloud', () => {
      const plist = read(`${IOS}/Info.plist`);
      // The development client's entry, which a build phase takes out of release builds.
      const asked = plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g);
      expect(asked).toEqual(PURPOSE_TEXTS);
      expect(plist).not.toContain('UIBackgroundModes');
      expect(plist).not.toContain('Landscape');
      expect(plist).toContain('<string>campuswayfinding</string>');
      expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    });

    test('Android keeps the newest link, and forgets one that it is restored with', () => {
      const activity = read(`${ANDROID}/main/java/org/campuswayfinding/app/MainActivity.kt`);
      expect(activity).toContain('import android.content.Intent\n');
      expect(activity).toMatch(/onNewIntent\(intent: Intent\) {\s+setIntent\(intent\)\s+super\./);
      expect(activity).toMatch(
        /fun onCreate.*savedInstanceState != null.*FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
      );
    });

    test("iOS starts in a scene, through Expo's delegate, which passes links on", () => {
      expect(read(`${IOS}/Info.plist`)).toMatch(
        /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
      );
      const delegate = read(`${IOS}/AppDelegate.swift`);
      expect(delegate).toContain('ExpoReactNativeFactoryProvider');
      expect(delegate).not.toContain('startReactNative');
      expect(delegate.match(/RCTLinkingManager\.application/g)).toHaveLength(2);
    });

    test("both stay light in the phone's dark mode", () => {
      expect(read(`${ANDROID}/main/res/values/strings.xml`)).toMatch(
        /expo_system_ui_user_interface_style"[^>]*>light</,
      );
      expect(read(`${IOS}/Info.plist`)).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light/);
    });

    test("prebuild leaves the package's dependencies as they are", () => {
      expect(read('package.json')).toBe(readFileSync('package.json', 'utf8'));
    });

    test('the name and the permission texts are in both languages', () => {
      expect(read(`${ANDROID}/main/res/values-b+ar/strings.xml`)).toContain('دليل الكلية');
      const [arabic, english] = ['ar', 'en'].map((language) =>
        read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`),
      );
      expect(arabic.match(/^\w+(?= = "[\u0621-\u064A])/gm)).toEqual([
        'CFBundleDisplayName',
        ...PURPOSE_TEXTS,
      ]);
      for (const [, text] of english.matchAll(/"(.+)"/g)) {
        expect(read(`${IOS}/Info.plist`)).toContain(text);
      }
    });

    test("the phone's language does not flip the layout, which the app does itself", () => {
      expect(read(`${IOS}/Info.plist`)).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
      expect(read(`${ANDROID}/main/res/values/strings.xml`)).toMatch(/supportsRTL"[^>]*>false</);
    });

    test('both have the icon and the splash image', () => {
      const resources = `${ANDROID}/main/res`;
      expect(readdirSync(inCopy(`${resources}/mipmap-xxhdpi`))).toContain(
        'ic_launcher_foreground.webp',
      );
      expect(readdirSync(inCopy(`${resources}/drawable-xxhdpi`))).toContain(
        'splashscreen_logo.png',
      );
      expect(read(`${IOS}/Images.xcassets/AppIcon.appiconset/Contents.json`)).toContain('.png');
      expect(read(`${IOS}/SplashScreen.storyboard`)).toContain('SplashScreenLogo');
    });

    test(`Mapbox and its glyphs are ${token ? 'in' : 'left out of'} both`, () => {
      const linked = (platform) => autolinking('react-native-config', platform).dependencies;
      const found = [
        '@rnmapbox/maps' in linked('android'),
        '@rnmapbox/maps' in linked('ios'),
        /mapbox/i.test(read('android/build.gradle')),
        /mapbox/i.test(read('ios/Podfile')),
        read('ios/Podfile').includes('RNMBXMapView.swift'),
        readIfPresent('ios/RNMBXMapView.swift').includes('MapInitOptions(styleURI: nil)'),
        ...arabicGlyphs.map((file) => existsSync(inCopy(`${ANDROID}/main/assets/${file}`))),
        ...arabicGlyphs.map((file) => existsSync(inCopy(`${IOS}/${file}`))),
        /glyphs in Resources \*\/,/.test(read(`${IOS}.xcodeproj/project.pbxproj`)),
        /CampusWayfinding\/glyphs";.*lastKnownFileType = folder;/.test(
          read(`${IOS}.xcodeproj/project.pbxproj`),
        ),
      ];
      expect(found).toEqual(found.map(() => Boolean(token)));
    });

    test('the token reaches the app through its config', () => {
      const config = runExpo('cli', ['config', '--type', 'public', '--json'], { token, cwd, env });
      expect(JSON.parse(config).extra.mapboxToken).toBe(token ? FAKE_TOKEN : undefined);
    });
  });
}
