import { AppState } from 'react-native';

// iOS is 'inactive' under a permission dialog or Control Centre, and 'unknown' at launch.
export const isInForeground = () => AppState.currentState !== 'background';

/** Calls `listener(isInForeground)` whenever the app leaves the screen or returns to it. */
export function onForegroundChange(listener) {
  AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
}
