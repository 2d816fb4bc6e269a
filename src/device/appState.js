import { AppState } from 'react-native';

// iOS is 'inactive' under a permission dialog or Control Centre, and 'unknown' at launch.
export const isInForeground = () => AppState.currentState !== 'background';

/**
 * Calls `listener(isInForeground)` whenever the app leaves the screen or returns to it, until the
 * returned function is called.
 */
export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}
