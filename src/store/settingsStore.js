import { create } from 'zustand';

import { deviceLanguage } from '../device/language.js';
import { SETTINGS } from '../services/saved/formats.js';
import { openRecord, save } from './records.js';

export const useSettings = create(() => ({
  loaded: false,
  language: deviceLanguage(),
  stepFreeDefault: false,
  onboarded: false,
}));

// The record holds only what was set, so erasing it leaves the open app as it is.
export const settingsRecord = openRecord(SETTINGS, (settings) => useSettings.setState(settings));

const set = (changed) => save(settingsRecord, (settings) => ({ ...settings, ...changed }));

export const setLanguage = (language) => set({ language });

export const setStepFreeDefault = (stepFreeDefault) => set({ stepFreeDefault });

export function completeOnboarding() {
  // Accepted defaults must not replace choices that a failed read is hiding.
  const { language, stepFreeDefault } = useSettings.getState();
  return save(settingsRecord, (settings) => ({
    language,
    stepFreeDefault,
    ...settings,
    onboarded: true,
  }));
}
