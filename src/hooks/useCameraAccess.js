import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '../device/appState.js';

// Some browsers cannot say without asking.
const isAllowed = () =>
  Camera.getCameraPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

// Android pauses the app for every request, even one that it answers with no dialog.
const getAccess = async () =>
  (await isAllowed()) || (await Camera.requestCameraPermissionsAsync()).granted
    ? 'granted'
    : 'denied';

/**
 * Asks for the camera if it must. `access` is 'asking', 'granted', 'denied' or 'missing'.
 * A refusal is looked at again when the user returns from the phone's settings.
 */
export function useCameraAccess() {
  const [access, setAccess] = useState('asking');

  useEffect(() => {
    getAccess().then(setAccess, () => setAccess('missing'));
  }, []);

  useEffect(() => {
    if (access !== 'denied') return undefined;
    return onForegroundChange(async (isBack) => {
      if (isBack && (await isAllowed())) setAccess('granted');
    });
  }, [access]);

  return { access, onMountError: () => setAccess('missing') };
}
