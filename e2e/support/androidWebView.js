const HANDLERS = ['onReady', 'onTap', 'onUserMove', 'onRest', 'onFailure'];

function actAsWebView({ useExpoDOMWebView, names }) {
  const injected = JSON.stringify({
    EXPO_DOM_HOST_OS: 'android',
    initialProps: { names, props: {} },
  });
  const addProps = () => (window.ReactNativeWebView.injectedObjectJson = () => injected);
  window.ReactNativeWebView = { postMessage: (message) => void window.sendToApp(message) };
  // Expo's WebView has the props in its Java interface, before any page (RNCWebViewBridge.kt).
  // react-native-webview adds them with a script, which runs after the page's own.
  if (useExpoDOMWebView) addProps();
  else window.addEventListener('DOMContentLoaded', addProps);

  // Chromium with the file switch fetches files. Android's WebView reads them only in other ways.
  const { fetch } = window;
  window.fetch = (request, options) =>
    new URL(request.url ?? request, window.location.href).protocol === 'file:'
      ? Promise.reject(new TypeError('URL scheme "file" is not supported'))
      : fetch(request, options);
}

/**
 * Opens a release's map page as the Android WebView that `settings` choose would, and plays the
 * app's side of Expo's bridge.
 */
export async function openInWebView(page, url, { useExpoDOMWebView }) {
  const view = { calls: [], faults: [], loaded: [] };
  let methods = [];
  page.on('pageerror', (error) => view.faults.push(error.message));
  page.on('requestfailed', (request) => view.faults.push(`${request.url()} failed`));
  page.on('requestfinished', (request) => view.loaded.push(request.url()));
  // An Android release has no permission to use the network.
  await page.route(/^https?:/, (route) => route.abort());
  await page.exposeFunction('sendToApp', (message) => {
    const { type, data } = JSON.parse(message);
    if (type === '$$register_dom_imperative_handle_props') methods = data;
    if (type === '$$native_action') view.calls.push([data.actionId, ...data.args]);
  });
  await page.addInitScript(actAsWebView, { useExpoDOMWebView, names: HANDLERS });
  await page.goto(url);

  return {
    ...view,
    callsOf: (name) => view.calls.filter(([called]) => called === name).map(([, ...args]) => args),
    /** Calls the page as Expo does: by a script, and only once the page has offered the method. */
    update(changes) {
      if (!methods.includes('update')) throw new Error('The page has not offered update');
      return page.evaluate(`window._domRefProxy.update(${JSON.stringify(changes)})`);
    },
  };
}
