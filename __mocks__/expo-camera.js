// A scripted expo-camera. Its state outlives jest.resetModules(), as a phone outlives a restart.
import { useCallback, useState } from 'react';
import { View } from 'react-native';

const phone = (globalThis.cameraStandIn ??= { isAllowed: true });

export const standIn = {
  reset: () => (phone.isAllowed = true),
  setAllowed: (isAllowed) => (phone.isAllowed = isAllowed),
};

export function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const read = useCallback(async () => setPermission({ granted: phone.isAllowed }), []);
  return [permission, read, read];
}

/** Tests fire `barcodeScanned` and `mountError` on this view. */
export const CameraView = View;
