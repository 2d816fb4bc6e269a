import { useEffect, useState } from 'react';
import { overview } from '../data/campus.js';
import { onLink, readFirstLink } from '../device/links';
import { returnToMap } from '../navigation/navigationRef.js';
import { readLink } from '../services/guidance/links.js';
import { ensureCampus, useCampus } from '../store/campusStore.js';
import { scanCode } from '../store/journeyStore.js';
import { offerLinkedPlace } from '../store/linkedPlace.js';
import { completeOnboarding, useSettings } from '../store/settingsStore.js';
import { showToast } from '../store/toastStore.js';

async function openPlace(id) {
  await ensureCampus();
  const place = useCampus.getState().placeById.get(id);
  if (!place) return showToast('unknownPlace');
  returnToMap();
  offerLinkedPlace(place);
}

function follow(url) {
  const link = url && readLink(url, overview);
  if (!link) return;
  // Someone who is standing at a sign, or was sent a room, has nothing to get through first.
  if (!useSettings.getState().onboarded) completeOnboarding();
  if (link.kind === 'place') openPlace(link.id);
  else if (scanCode(url)) returnToMap();
}

/** Follows links to signs and places once `isLaunched`. Says whether the first has been looked for. */
export function useLinks(isLaunched) {
  const [hasLooked, setLooked] = useState(false);
  useEffect(() => {
    if (!isLaunched) return undefined;
    readFirstLink()
      .then(follow)
      .finally(() => setLooked(true));
    return onLink(follow);
  }, [isLaunched]);
  return hasLooked;
}
