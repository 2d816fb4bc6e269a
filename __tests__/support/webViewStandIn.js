import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// Expo asks Metro for the page's address, and no Metro runs in a test.
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));

const scripts = [];

/** Stands in for either WebView, and keeps the scripts that it is asked to run. */
// eslint-disable-next-line react/prop-types
export function WebView({ ref, ...props }) {
  const [renderer] = useState({ isAlive: true });
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => renderer.isAlive && scripts.push(script),
    reload() {},
  }));
  return <View {...props} testID="web-view" renderer={renderer} />;
}

const webView = () => screen.getByTestId('web-view').props;

const post = (type, data) =>
  act(() => {
    const nativeEvent = { data: JSON.stringify({ type, data }) };
    if (webView().renderer.isAlive) webView().onMessage({ nativeEvent });
  });

/** The open map's page, as the app sees it through Expo's bridge. */
export const page = {
  call: (actionId, ...args) => post('$$native_action', { uid: 'call', actionId, args }),
  load() {
    post('$$register_dom_imperative_handle_props', ['update']);
    page.call('onReady');
  },
  /** Ends the renderer as Android does. Nothing brings that WebView back, not even a reload. */
  endRenderer: () =>
    act(() => {
      webView().renderer.isAlive = false;
      webView().onRenderProcessGone({ nativeEvent: { didCrash: false } });
    }),
  /** The scripts that the page was sent since the last time of asking. */
  takeScripts: () => scripts.splice(0),
  /** Likewise, the changes to the scene among them. */
  takeUpdates: () =>
    page.takeScripts().flatMap((script) => {
      const [, json] = script.match(/^window\._domRefProxy\.update\((.*)\)$/s) ?? [];
      return json ? [JSON.parse(json)] : [];
    }),
};
