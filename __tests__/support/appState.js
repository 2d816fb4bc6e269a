// The state outlives jest.resetModules(), so that a test and the app that it starts share it.
const system = (globalThis.appStateStandIn ??= {});
// Listeners die with the app that added them.
Object.assign(system, { state: 'active', listeners: new Set() });

/** Stands in for React Native's AppState. */
export const AppState = {
  get currentState() {
    return system.state;
  },
  addEventListener(type, listener) {
    const entry = { type, listener };
    system.listeners.add(entry);
    return { remove: () => system.listeners.delete(entry) };
  },
};

/** Tells the app that it has left the screen ('background') or returned to it ('active'). */
export function setAppState(state) {
  system.state = state;
  for (const { type, listener } of [...system.listeners]) {
    if (type === 'change') listener(state);
  }
}

/**
 * A request for a permission, with `answer` run if a dialog is shown. Android pauses the app for
 * every request, with a dialog or without. iOS makes it inactive under a dialog.
 */
export async function underSystemDialog(showsDialog, answer) {
  const isAndroid = require('react-native').Platform.OS === 'android';
  if (!isAndroid && !showsDialog) return;
  setAppState(isAndroid ? 'background' : 'inactive');
  await Promise.resolve();
  if (showsDialog) answer();
  setAppState('active');
}
