import { BackHandler } from 'react-native';

/** Gives Android's Back to `onBack`, ahead of earlier callers, until the returned function is called. */
export function takeBackButton(onBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
