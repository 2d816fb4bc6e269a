import * as Haptics from 'expo-haptics';

// A phone without a motor rejects, and guidance goes on without the buzz.
const ignore = () => {};

export const feelStep = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore);

export const feelArrival = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);

export const feelOffRoute = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore);
