import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Asks for the camera once. `access` is 'asking', 'granted', 'denied' or 'missing'.
 * It is read again when the user returns from the phone's settings.
 */
export function useCameraAccess() {
  const [permission, request, readAgain] = useCameraPermissions({ get: false });
  const [isMissing, setMissing] = useState(false);

  useEffect(() => {
    const markMissing = () => setMissing(true);
    request().catch(markMissing);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') readAgain().catch(markMissing);
    });
    return () => subscription.remove();
  }, [request, readAgain]);

  const answer = permission?.granted ? 'granted' : 'denied';
  return {
    access: isMissing ? 'missing' : permission ? answer : 'asking',
    onMountError: () => setMissing(true),
  };
}
