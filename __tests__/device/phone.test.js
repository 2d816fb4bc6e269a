import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Platform, Vibration } from 'react-native';

import { feelArrival, feelOffRoute, feelStep } from '../../src/device/haptics.js';
import { deviceLanguage } from '../../src/device/language.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['ar', 'fr'], 'ar'],
  [['fr', 'ar'], 'en'],
  [['fa'], 'en'],
  [[null], 'en'],
])('a phone set to %j opens in %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  expect(deviceLanguage()).toBe(language);
});

test('a phone that cannot vibrate raises no error', async () => {
  jest.spyOn(Haptics, 'impactAsync').mockRejectedValue(new Error('No vibrator'));
  jest.spyOn(Haptics, 'notificationAsync').mockRejectedValue(new Error('No vibrator'));
  await expect(Promise.all([feelStep(), feelArrival(), feelOffRoute()])).resolves.toHaveLength(3);
});

test('Android runs the motor long enough to be felt, differently for each event', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await Promise.all([feelStep(), feelArrival(), feelOffRoute()]);
  platform.restore();
  const pulses = Vibration.vibrate.mock.calls.map(([pattern]) => pattern.filter((_, i) => i % 2));
  expect(pulses.map(({ length }) => length)).toEqual([1, 2, 3]);
  expect(Math.min(...pulses.flat())).toBeGreaterThanOrEqual(150);
});
