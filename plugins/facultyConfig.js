import { appNameOf } from '../src/i18n/appName.js';
import { paletteOf } from '../src/theme/palette.js';

/** A language's native strings, with the app's name. Expo puts each in quotes and escapes none. */
function withName(strings, name) {
  const quotable = name.replace(/["\\]/g, '\\$&');
  return {
    android: { ...strings.android, app_name: quotable },
    ios: { CFBundleDisplayName: quotable, ...strings.ios },
  };
}

/** What lets each phone open the site's links in the app. The site's half is in associations.js. */
function linkSettings(siteUrl) {
  if (!siteUrl?.startsWith('https:')) return {};
  const { host, hostname, port, pathname } = new URL(siteUrl);
  // The site's own page alone: the rest of the faculty's web site stays in the browser.
  const page = { host: hostname, ...(port && { port }), path: decodeURIComponent(pathname) };
  const filter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: ['http', 'https'].map((scheme) => ({ scheme, ...page })),
  };
  return { ios: { associatedDomains: [`applinks:${host}`] }, android: { intentFilters: [filter] } };
}

/**
 * Expo's config with a campus's name, colour, ids, icons and links.
 * @param {{ ar: object, en: object }} nativeStrings the contents of locales/
 */
export function facultyConfig(config, campus, { icons, nativeStrings }) {
  const { app = {}, siteUrl } = campus;
  const color = paletteOf(campus).primary;
  const links = linkSettings(siteUrl);
  return {
    ...config,
    name: appNameOf(campus, 'en'),
    icon: icons.icon,
    primaryColor: color,
    locales: {
      ar: withName(nativeStrings.ar, appNameOf(campus, 'ar')),
      en: withName(nativeStrings.en, appNameOf(campus, 'en')),
    },
    ios: {
      ...config.ios,
      ...links.ios,
      bundleIdentifier: app.iosBundleId ?? config.ios.bundleIdentifier,
      appleTeamId: app.appleTeamId ?? config.ios.appleTeamId,
    },
    android: {
      ...config.android,
      ...links.android,
      package: app.androidPackage ?? config.android.package,
      adaptiveIcon: {
        foregroundImage: icons.mark,
        // A themed icon is the picture's outline, and a faculty's picture may fill its square.
        monochromeImage: app.icon ? undefined : icons.mark,
        backgroundColor: color,
      },
    },
    web: { ...config.web, favicon: icons.homeScreen[192], themeColor: color },
    plugins: [
      ...config.plugins,
      ['expo-splash-screen', { image: icons.mark, imageWidth: 200, backgroundColor: color }],
    ],
  };
}
