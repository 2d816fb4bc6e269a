import { Linking } from 'react-native';

/** Resolves to the link that started the app, or null. */
export const readFirstLink = () => Linking.getInitialURL();

/** Calls `listener(url)` for each link that the running app is sent, until told to stop. */
export function onLink(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
