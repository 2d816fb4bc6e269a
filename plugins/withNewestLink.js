import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, CodeGenerator, withMainActivity } = configPlugins;

const FORGET_OLD_LINK = `    // An activity that is restored, or reopened from Recents, is handed the link that first started it.
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.data = null
    }`;

const KEEP_NEWEST_LINK = `  // React Native drops a link that comes while it is starting, and then reads the activity's intent.
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const ADDITIONS = [
  { tag: 'forget-old-link', newSrc: FORGET_OLD_LINK, anchor: /override fun onCreate\(/ },
  { tag: 'keep-newest-link', newSrc: KEEP_NEWEST_LINK, anchor: /^class MainActivity\b/ },
];

/** Makes Android's `Linking.getInitialURL` give the newest link, and never one already followed. */
export default (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = ADDITIONS.reduce(
      (src, addition) =>
        CodeGenerator.mergeContents({ ...addition, src, offset: 1, comment: '  //' }).contents,
      AndroidConfig.CodeMod.addImports(mod.modResults.contents, ['android.content.Intent'], false),
    );
    return mod;
  });
