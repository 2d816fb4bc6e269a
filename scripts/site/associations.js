const androidStatements = (packageName, certificates) => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: packageName,
      sha256_cert_fingerprints: certificates,
    },
  },
];

const appleAssociation = (appId, pathname) => ({
  applinks: { details: [{ appIDs: [appId], components: [{ '/': pathname }] }] },
});

/**
 * The files by which a domain tells each phone to open the site's links in the app, by name.
 * @param {{ android: object, ios: object }} config Expo's, which has the ids that the app is built with
 */
export function associationFiles({ siteUrl, app = {} }, { android, ios }) {
  const files = {};
  if (siteUrl && app.androidCertificates?.length) {
    files['assetlinks.json'] = androidStatements(android.package, app.androidCertificates);
  }
  if (siteUrl && ios.appleTeamId) {
    const appId = `${ios.appleTeamId}.${ios.bundleIdentifier}`;
    files['apple-app-site-association'] = appleAssociation(appId, new URL(siteUrl).pathname);
  }
  return files;
}
