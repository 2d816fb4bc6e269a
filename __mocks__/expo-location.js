// A scripted expo-location. Its state outlives jest.resetModules(), as a phone outlives a restart.
const fresh = () => ({
  permission: 'undetermined',
  answer: 'granted',
  servicesOn: true,
  rejectsWatches: false,
  prompts: 0,
  watches: new Set(),
  lastLocation: null,
});
const phone = (globalThis.locationStandIn ??= fresh());
// Watches die with the app that started them.
phone.watches.clear();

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
  denied: response('denied', true),
  blocked: response('denied', false),
  coarse: response('granted', true, { android: { accuracy: 'coarse' } }),
  reduced: response('granted', true, { ios: { scope: 'whenInUse', accuracy: 'reduced' } }),
};

export const standIn = {
  reset: () => Object.assign(phone, fresh()),
  /** The permission as it stands, or as changed in Settings: a key of RESPONSES. */
  setPermission: (permission) => (phone.permission = permission),
  /** What the user will choose in the system's dialog: a key of RESPONSES. */
  answerWith: (permission) => (phone.answer = permission),
  setServicesOn: (on) => (phone.servicesOn = on),
  /** Sends one fix. A watch that starts later gets it too, as it would the phone's cached fix. */
  emit({ lng, lat, accuracyM = 5, ageMs = 0 }) {
    const coords = { longitude: lng, latitude: lat, accuracy: accuracyM };
    phone.lastLocation = { coords, timestamp: Date.now() - ageMs };
    for (const watch of [...phone.watches]) {
      if (!watch.hasEnded) watch.onLocation(phone.lastLocation);
    }
  },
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
  if (['undetermined', 'denied', 'coarse'].includes(phone.permission)) {
    phone.prompts += 1;
    phone.permission = phone.answer;
  }
  return RESPONSES[phone.permission];
}

export async function watchPositionAsync(options, onLocation, onError) {
  if (phone.rejectsWatches || !RESPONSES[phone.permission].granted) {
    throw new Error('Location request has been rejected');
  }
  const watch = { options, onLocation, onError, hasEnded: false };
  phone.watches.add(watch);
  const cached = phone.lastLocation;
  if (cached) Promise.resolve().then(() => onLocation(cached));
  return { remove: () => phone.watches.delete(watch) };
}
