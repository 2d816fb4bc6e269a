// A scripted expo-location. Its state outlives jest.resetModules(), as a phone outlives a restart.
import { underSystemDialog } from '../__tests__/support/appState.js';

const fresh = () => ({
  permission: 'undetermined',
  answer: 'granted',
  servicesOn: true,
  rejectsWatches: false,
  prompts: 0,
  watches: new Set(),
  headingWatches: new Set(),
  lastLocation: null,
});
const phone = (globalThis.locationStandIn ??= fresh());
// Watches die with the app that started them.
phone.watches.clear();
phone.headingWatches.clear();

const response = (status, canAskAgain, details) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
  expires: 'never',
  ...details,
});

const RESPONSES = {
  undetermined: response('undetermined', true),
  granted: response('granted', true),
  // Android, refused once.
  denied: response('denied', true),
  // Android, after Back on its first dialog. Expo calls that final, though the dialog would return.
  dismissed: response('denied', false),
  // Android refused twice, or iOS once.
  blocked: response('denied', false),
  coarse: response('granted', true, { android: { accuracy: 'coarse' } }),
  reduced: response('granted', true, { ios: { scope: 'whenInUse', accuracy: 'reduced' } }),
};

const STILL_ASKED = ['undetermined', 'denied', 'dismissed', 'coarse'];
const APPROXIMATE_M = { coarse: 2000, reduced: 3000 };

const isAllowed = () => RESPONSES[phone.permission].granted;

export const standIn = {
  reset: () => Object.assign(phone, fresh()),
  /** The permission as it stands, or as changed in Settings: a key of RESPONSES. */
  setPermission: (permission) => (phone.permission = permission),
  /** What the user will choose in the system's dialog: a key of RESPONSES. */
  answerWith: (permission) => (phone.answer = permission),
  setServicesOn: (on) => (phone.servicesOn = on),
  /** Sends one fix. A watch that starts later gets it too, as it would the phone's cached fix. */
  emit({ lng, lat, accuracyM = 5, ageMs = 0 }) {
    if (!phone.servicesOn) return;
    const accuracy = APPROXIMATE_M[phone.permission] ?? accuracyM;
    const coords = { longitude: lng, latitude: lat, accuracy };
    phone.lastLocation = { coords, timestamp: Date.now() - ageMs };
    for (const watch of [...phone.watches]) {
      if (isAllowed() && !watch.hasEnded) watch.onLocation(phone.lastLocation);
    }
  },
  /** Sends one compass reading: `{ trueHeading, magHeading, accuracy }`. */
  turn: (heading) => [...phone.headingWatches].forEach(({ onHeading }) => onHeading(heading)),
  headingWatches: () => phone.headingWatches.size,
  /** Fails new watches as Android does. */
  rejectWatches: (rejects = true) => (phone.rejectsWatches = rejects),
  /** Ends the running watches as iOS does. */
  breakWatches() {
    for (const watch of [...phone.watches]) {
      watch.hasEnded = true;
      watch.onError?.('Cannot obtain current location');
    }
  },
  promptCount: () => phone.prompts,
  /** The options of each watch that has not been removed. */
  watches: () => [...phone.watches].map(({ options }) => options),
};

export const Accuracy = { BestForNavigation: 6 };

export const hasServicesEnabledAsync = async () => phone.servicesOn;

export const getForegroundPermissionsAsync = async () => RESPONSES[phone.permission];

export async function requestForegroundPermissionsAsync() {
  const showsDialog = STILL_ASKED.includes(phone.permission);
  await underSystemDialog(showsDialog, () => {
    phone.prompts += 1;
    const isSecondRefusal = phone.permission === 'denied' && phone.answer === 'denied';
    phone.permission = isSecondRefusal ? 'blocked' : phone.answer;
  });
  return RESPONSES[phone.permission];
}

export async function watchHeadingAsync(onHeading) {
  if (!isAllowed()) throw new Error('Not authorized to use location services');
  const watch = { onHeading };
  phone.headingWatches.add(watch);
  return { remove: () => phone.headingWatches.delete(watch) };
}

export async function watchPositionAsync(options, onLocation, onError) {
  if (phone.rejectsWatches || !isAllowed()) {
    throw new Error('Location request has been rejected');
  }
  const watch = { options, onLocation, onError, hasEnded: false };
  phone.watches.add(watch);
  const cached = phone.lastLocation;
  if (cached) Promise.resolve().then(() => onLocation(cached));
  return { remove: () => phone.watches.delete(watch) };
}
