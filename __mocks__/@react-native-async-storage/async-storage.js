// An in-memory AsyncStorage. Its state outlives jest.resetModules(), as a disk outlives a restart.
const fresh = () => ({ items: new Map(), failing: {}, gate: null });
const disk = (globalThis.storageStandIn ??= fresh());

async function attempt(operation, key, act) {
  await disk.gate;
  if (disk.failing[operation]?.(key)) throw new Error(`${operation} failed for ${key}`);
  return act();
}

const setFailing =
  (operation) =>
  (when = true) => {
    disk.failing[operation] = typeof when === 'function' ? when : () => when;
  };

export const standIn = {
  reset: () => Object.assign(disk, fresh()),
  /** The stored text, by key. */
  dump: () => Object.fromEntries(disk.items),
  seed(textByKey) {
    for (const [key, text] of Object.entries(textByKey)) disk.items.set(key, text);
  },
  /** Each takes true, false, or a test of the key. */
  failReads: setFailing('getItem'),
  failWrites: setFailing('setItem'),
  failRemovals: setFailing('removeItem'),
  /** Makes every call wait until the returned function is called. */
  hold() {
    let release;
    disk.gate = new Promise((resolve) => (release = resolve));
    return release;
  },
};

export default {
  getItem: (key) => attempt('getItem', key, () => disk.items.get(key) ?? null),
  setItem: (key, text) =>
    attempt('setItem', key, () => {
      if (typeof text !== 'string') throw new Error(`The value for ${key} is not a string`);
      disk.items.set(key, text);
    }),
  removeItem: (key) => attempt('removeItem', key, () => void disk.items.delete(key)),
};
