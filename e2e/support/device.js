import { writeCameraVideo } from './fakeCamera.js';

const FIX_EVERY_MS = 10_000;

/** The phone round the app: its GPS, its camera and its text size. */
export function device({ page, cameraFile }) {
  const context = page.context();
  let lastReceiver;

  /** Stands at a point. The fix is renewed as a receiver's is, or a slow run would find it stale. */
  async function moveTo({ lng, lat, accuracyM = 5 }) {
    const sendFix = () =>
      context.setGeolocation({ longitude: lng, latitude: lat, accuracy: accuracyM });
    clearInterval(lastReceiver);
    await context.grantPermissions(['geolocation']);
    await sendFix();
    const receiver = setInterval(
      () => sendFix().catch(() => clearInterval(receiver)),
      FIX_EVERY_MS,
    );
    lastReceiver = receiver.unref();
  }

  async function pointCameraAt(image) {
    await context.grantPermissions(['camera']);
    await writeCameraVideo(cameraFile, image);
  }

  const doubleTextSize = () =>
    page.addInitScript(() => {
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = '200%'),
      );
    });

  return { moveTo, pointCameraAt, doubleTextSize };
}
