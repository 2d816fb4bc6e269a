/** The WebView that holds the map's page. Neither phone can use the other's. */
export const WEB_VIEW_SETTINGS = {
  // react-native-webview hands a page its props only after the page has asked for them.
  android: {
    useExpoDOMWebView: true,
    showsHorizontalScrollIndicator: false,
    showsVerticalScrollIndicator: false,
  },
  // Expo's own WebView does not let a page read the files beside it.
  ios: {
    useExpoDOMWebView: false,
    allowFileAccessFromFileURLs: true,
    // The page is the map: it reaches under the status bar, and its gestures are the map's.
    contentInsetAdjustmentBehavior: 'never',
    scrollEnabled: false,
    bounces: false,
  },
};
