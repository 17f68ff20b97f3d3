import { getI18n } from 'react-i18next';
import { create } from 'zustand';

import { placeShareText } from '@core/coordinates/coordinateText';
import { sendText } from '@data/sharing/sendText';

import { useLocationStore, type PositionFix } from './locationStore';
import { attempt, showNotice } from './noticeStore';
import { usePreferences } from './preferencesStore';

interface ShareLocationState {
  /** While a share waits for its fix. */
  finding: boolean;
  explainingDenial: boolean;
}

export const useShareLocationStore = create<ShareLocationState>(() => ({
  finding: false,
  explainingDenial: false,
}));

export function closeDenialExplanation(): void {
  useShareLocationStore.setState({ explainingDenial: false });
}

/** The current fix. Without one, the user has been told why: no permission, or no signal. */
export async function locateOrExplain(): Promise<PositionFix | null> {
  const fix = await attempt(() => useLocationStore.getState().locate());
  useShareLocationStore.setState({ explainingDenial: fix === null });
  return fix ?? null;
}

export async function shareMyLocation(): Promise<void> {
  if (useShareLocationStore.getState().finding) return;
  useShareLocationStore.setState({ finding: true });
  const fix = await locateOrExplain();
  useShareLocationStore.setState({ finding: false });
  if (!fix) return;
  const title = getI18n().t('location:shareTitle');
  const text = placeShareText(title, fix, usePreferences.getState().coordFormat);
  if ((await attempt(() => sendText(text))) === 'copied') showNotice('location:copied');
}
