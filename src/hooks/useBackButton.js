import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { takeBackButton } from '../device/backButton';

/** Gives Android's or the browser's Back to `onBack` while the screen is in front. Null lets go. */
export function useBackButton(onBack) {
  useFocusEffect(useCallback(() => (onBack ? takeBackButton(onBack) : undefined), [onBack]));
}
