import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

// A phone without a motor rejects, and guidance goes on without the buzz.
const ignore = () => {};

/**
 * On Android, Expo's strongest feedback is 60 ms at about a quarter of the motor's range, which a
 * walker misses. There the motor runs `pattern`: milliseconds off, on, off, on…
 */
const feedback = (pattern, tap) => async () =>
  Platform.OS === 'android' ? Vibration.vibrate(pattern) : tap().catch(ignore);

export const feelStep = feedback([0, 250], () => Haptics.impactAsync(ImpactFeedbackStyle.Medium));

export const feelArrival = feedback([0, 200, 120, 500], () =>
  Haptics.notificationAsync(NotificationFeedbackType.Success),
);

export const feelOffRoute = feedback([0, 150, 100, 150, 100, 150], () =>
  Haptics.notificationAsync(NotificationFeedbackType.Warning),
);
