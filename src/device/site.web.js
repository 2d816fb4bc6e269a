// Held, by every tab that has a route open, to keep a new release waiting.
const ROUTE_LOCK = 'campusWayfinding.route';

// Only `npm run site` writes a manifest, and the worker with it.
const isSite = document.querySelector('link[rel=manifest]') !== null;
const workers = isSite ? navigator.serviceWorker : undefined;

/** Whether the faculty's server sees each file that is asked for, as it does on a first visit. */
export const isServedFileByFile = () => isSite && !workers?.controller;

/** A page whose files have been replaced starts again, so that no two releases mix. */
function reloadOnNewRelease() {
  let { controller } = workers;
  workers.addEventListener('controllerchange', () => {
    if (controller) window.location.reload();
    ({ controller } = workers);
  });
}

/**
 * Keeps the site for use with no network. If a newer release has been fetched and no tab has a route
 * open, the page reloads as that release and this never resolves.
 */
export async function openNewestRelease() {
  if (!workers) return;
  reloadOnNewRelease();
  // A browser that keeps no data for sites refuses both, and the site then works online.
  const registration = await workers.getRegistration().catch(() => undefined);
  workers.register('sw.js').catch(() => {});
  if (!registration?.waiting || !workers.controller) return;

  await navigator.locks?.request(ROUTE_LOCK, { ifAvailable: true }, (lock) => {
    if (!lock || !registration.waiting) return undefined;
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    return new Promise(() => {});
  });
}

/** Keeps any new release waiting until the returned function is called. */
export function holdRelease() {
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  if (workers) {
    navigator.locks?.request(ROUTE_LOCK, { mode: 'shared' }, () => held).catch(() => {});
  }
  return letGo;
}
