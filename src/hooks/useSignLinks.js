import { useEffect } from 'react';
import { Linking } from 'react-native';
import { signLink } from '../services/guidance/signs.js';
import { scanCode } from '../store/journeyStore.js';

/** Sets the position when the phone's own camera opens the app from a sign, then calls `onOpened`. */
export function useSignLinks(onOpened) {
  useEffect(() => {
    const open = (url) => {
      if (url?.toLowerCase().startsWith(signLink('')) && scanCode(url)) onOpened();
    };
    Linking.getInitialURL().then(open);
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, [onOpened]);
}
