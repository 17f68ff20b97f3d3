import { create } from 'zustand';

import {
  defaultPreferences,
  readChosenPreferences,
  writeChosenPreferences,
  type Preferences,
} from '@data/storedPreferences';

import { attempt, showNotice } from './noticeStore';

export type { Preferences };

export const usePreferences = create<Preferences>(defaultPreferences);

export const selectExtendedOn = (preferences: Preferences): boolean =>
  preferences.extendedUnlocked && preferences.extendedEnabled;

let chosen: Partial<Preferences> = {};
let loading: Promise<void> | undefined;

/** Screens mount only after this. Work that starts without a screen awaits it first. */
export function loadPreferences(): Promise<void> {
  loading ??= readChosenPreferences().then(
    (stored) => {
      chosen = { ...stored, ...chosen };
      usePreferences.setState(chosen);
    },
    () => showNotice('settings:unreadable'),
  );
  return loading;
}

/** Applies at once. A failure to store the change reaches the user as a notice. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
  chosen = { ...chosen, ...change };
  usePreferences.setState(change);
  await loadPreferences();
  await attempt(() => writeChosenPreferences(chosen));
}
