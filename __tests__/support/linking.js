// The state outlives jest.resetModules(), as a phone outlives a restart.
const system = (globalThis.linkingStandIn ??= { firstLink: null, settingsOpened: 0 });
system.listeners = new Set();

export const standIn = {
  reset: () => Object.assign(system, { firstLink: null, settingsOpened: 0 }),
  /** The link that the next launch is started by. */
  startWith: (url) => (system.firstLink = url),
  /** Sends a link to the running app. With no listener it is lost. */
  open: (url) => [...system.listeners].forEach((listener) => listener({ url })),
  settingsOpened: () => system.settingsOpened,
};

/** Stands in for React Native's Linking, which gives the first link as often as it is asked. */
export const Linking = {
  getInitialURL: async () => system.firstLink,
  addEventListener(type, listener) {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
  openSettings: async () => void (system.settingsOpened += 1),
};
