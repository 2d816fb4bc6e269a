import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { viewPropTypes } from '../propTypes.js';
import OpenMapPage from './OpenMapPage.js';

// Expo sends a page all of its props on every render.
const Page = memo(OpenMapPage);

const WEB_VIEW = {
  // Expo's own WebView lets a page read the files beside it only on Android.
  useExpoDOMWebView: false,
  allowFileAccessFromFileURLs: true,
  // The page is the map: it reaches under the status bar, and its gestures are the map's.
  contentInsetAdjustmentBehavior: 'never',
  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  setBuiltInZoomControls: false,
};

const changedEntries = (next, previous = {}) =>
  Object.fromEntries(Object.entries(next).filter(([key, value]) => value !== previous[key]));

/** Draws the scene with MapLibre: in a WebView on a phone, directly in a browser. */
export default function OpenView({ sources, plan, viewpoint, label, ...handlers }) {
  const page = useRef(null);
  const sent = useRef({});
  const [pageLoads, setPageLoads] = useState(0);

  // A phone may end the WebView to free memory. The page then loads again, empty.
  const handleReady = useCallback(() => {
    sent.current = {};
    setPageLoads((count) => count + 1);
  }, []);
  const [dom] = useState(() => ({ ...WEB_VIEW, onError: handlers.onFailure }));

  useEffect(() => {
    if (pageLoads === 0) return;
    const view = { plan, viewpoint, label };
    const changedSources = changedEntries(sources, sent.current.sources);
    const changedView = changedEntries(view, sent.current.view);
    sent.current = { sources, view };
    if (Object.keys({ ...changedSources, ...changedView }).length === 0) return;
    page.current.update({ sources: changedSources, ...changedView });
  }, [pageLoads, sources, plan, viewpoint, label]);

  return <Page ref={page} dom={dom} onReady={handleReady} {...handlers} />;
}

OpenView.propTypes = viewPropTypes;
