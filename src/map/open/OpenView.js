import PropTypes from 'prop-types';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { isInForeground, onForegroundChange } from '../../device/appState.js';
import { viewPropTypes } from '../propTypes.js';
import { useLoadTimeout } from '../useLoadTimeout.js';
import { useStableCallback } from '../useStableCallback.js';
import OpenMapPage from './OpenMapPage.js';
import { WEB_VIEW_SETTINGS } from './webViewSettings.js';

// Expo sends a page all of its props on every render.
const Page = memo(OpenMapPage);

// A development build's page is bundled while it is waited for.
const LOAD_TIMEOUT_S = __DEV__ ? 300 : 30;
const MOST_RENDERERS_A_MINUTE = 3;

const changedEntries = (next, previous = {}) =>
  Object.fromEntries(Object.entries(next).filter(([key, value]) => value !== previous[key]));

/** One WebView and its page, which is sent only what has changed. */
function PageHolder({ sources, plan, viewpoint, label, onRenderProcessGone, ...handlers }) {
  const page = useRef(null);
  const sent = useRef({});
  const [pageLoads, setPageLoads] = useState(0);

  // The page starts again, empty, after iOS has ended it or it has lost its graphics context.
  const handleReady = useCallback(() => {
    sent.current = {};
    setPageLoads((count) => count + 1);
  }, []);
  const [dom] = useState(() => ({
    ...WEB_VIEW_SETTINGS[Platform.OS],
    onError: handlers.onFailure,
    onRenderProcessGone,
  }));
  // Expo's own WebView reports no error, and neither WebView reports a page that throws.
  useLoadTimeout(pageLoads > 0 || Platform.OS === 'web', LOAD_TIMEOUT_S, handlers.onFailure);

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

PageHolder.propTypes = { ...viewPropTypes, onRenderProcessGone: PropTypes.func.isRequired };

/**
 * Draws the scene with MapLibre: in a WebView on a phone, directly in a browser. A WebView whose
 * renderer Android has ended cannot be used again, so a new one is mounted once it can be seen.
 */
export default function OpenView(props) {
  const [isMounted, setMounted] = useState(true);
  const [endedAt, setEndedAt] = useState([]);

  const handleRendererGone = useStableCallback(() => {
    if (!isInForeground()) return setMounted(false);
    const recent = [...endedAt.filter((time) => Date.now() - time < 60_000), Date.now()];
    return recent.length < MOST_RENDERERS_A_MINUTE ? setEndedAt(recent) : props.onFailure();
  });
  useEffect(() => (isMounted ? undefined : onForegroundChange(setMounted)), [isMounted]);

  return (
    isMounted && (
      <PageHolder key={endedAt.at(-1)} {...props} onRenderProcessGone={handleRendererGone} />
    )
  );
}

OpenView.propTypes = viewPropTypes;
