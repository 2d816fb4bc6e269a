'use dom';

import { planImages } from '#campus/plans.js';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { useDOMImperativeHandle } from 'expo/dom';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { icons } from '../icons.js';
import { FONTS } from '../style/constants.js';
import { useStableCallback } from '../useStableCallback.js';
import { askedTogether } from './askedTogether.js';
import { createOpenMap } from './createOpenMap.js';
import { loadWorkerUrl } from './workerUrl.js';

// On a phone the page is a file, and addresses are relative to it.
const absolute = (address) => new URL(address, window.location.href).href;
const urlOf = (asset) => absolute(asset.uri ?? asset);
const urlsOf = (assets) =>
  Object.fromEntries(Object.entries(assets).map(([name, asset]) => [name, urlOf(asset)]));

const bundledFiles = () => ({
  fonts: urlsOf({
    [FONTS.regular]: IBMPlexSansArabic_400Regular,
    [FONTS.bold]: IBMPlexSansArabic_700Bold,
  }),
  icons: askedTogether('icons', urlsOf(icons)),
  plans: askedTogether('plans', urlsOf(planImages)),
});

const baseUrl = (process.env.EXPO_BASE_URL ?? '').replace(/\/$/, '');

const FILL_PARENT = { position: 'absolute', inset: 0, overflow: 'hidden', direction: 'ltr' };

/** The page that holds MapLibre. Its owner sends it changes through `ref.update`. */
export default function OpenMapPage({ ref, ...handlers }) {
  const container = useRef(null);
  const openMap = useRef(null);
  // In a WebView the handlers are new functions each time that props arrive.
  const report = useStableCallback((name, ...args) => handlers[name](...args));

  useDOMImperativeHandle(ref, () => ({ update: (changes) => openMap.current.update(changes) }), []);

  useEffect(() => {
    let isMounted = true;
    loadWorkerUrl(absolute(`${baseUrl}/generated/maplibre-worker.js`))
      .then((worker) => {
        if (!isMounted) return;
        openMap.current = createOpenMap(container.current, { ...bundledFiles(), worker }, report);
      })
      .catch((error) => {
        console.warn('The map cannot be drawn.', error);
        report('onFailure');
      });
    return () => {
      isMounted = false;
      openMap.current?.remove();
    };
  }, [report]);

  return <div ref={container} data-testid="campus-map" style={FILL_PARENT} />;
}

OpenMapPage.propTypes = {
  ref: PropTypes.object,
  onReady: PropTypes.func.isRequired,
  onTap: PropTypes.func.isRequired,
  onUserMove: PropTypes.func.isRequired,
  onFailure: PropTypes.func.isRequired,
};
