// A scripted expo-camera. Its state outlives jest.resetModules(), as a phone outlives a restart.
import { View } from 'react-native';
import { underSystemDialog } from '../__tests__/support/appState.js';

const fresh = () => ({ permission: 'undetermined', answer: 'granted', prompts: 0 });
const phone = (globalThis.cameraStandIn ??= fresh());

export const standIn = {
  reset: () => Object.assign(phone, fresh()),
  /** 'undetermined', 'granted', 'denied' (Android asks again) or 'blocked' (it does not). */
  setPermission: (permission) => (phone.permission = permission),
  /** What the user will choose in the system's dialog. */
  answerWith: (permission) => (phone.answer = permission),
  promptCount: () => phone.prompts,
};

export const Camera = {
  getCameraPermissionsAsync: async () => ({ granted: phone.permission === 'granted' }),
  async requestCameraPermissionsAsync() {
    await underSystemDialog(['undetermined', 'denied'].includes(phone.permission), () => {
      phone.prompts += 1;
      phone.permission = phone.answer;
    });
    return Camera.getCameraPermissionsAsync();
  },
};

/** Tests fire `barcodeScanned` and `mountError` on this view. With no permission it sees nothing. */
export const CameraView = (props) => phone.permission === 'granted' && <View {...props} />;
