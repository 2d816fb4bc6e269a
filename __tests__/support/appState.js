/** Tells the app that it has left the screen ('background') or returned to it ('active'). */
export function setAppState(state) {
  const { AppState } = require('react-native');
  for (const [type, listener] of AppState.addEventListener.mock.calls) {
    if (type === 'change') listener(state);
  }
}
