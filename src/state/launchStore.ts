import { create } from 'zustand';

import { loadLibrary } from './libraryContents';
import { loadPreferences } from './preferencesStore';

type LaunchState = { status: 'starting' | 'ready' } | { status: 'failed'; error: unknown };

export const useLaunch = create<LaunchState>(() => ({ status: 'starting' }));

/** Opens what every screen needs, so that none ever sees empty state or has to wait for it. */
export async function launch(loadAssets: () => Promise<void>): Promise<void> {
  useLaunch.setState({ status: 'starting' }, true);
  try {
    await Promise.all([loadAssets(), loadPreferences(), loadLibrary()]);
    useLaunch.setState({ status: 'ready' }, true);
  } catch (error) {
    useLaunch.setState({ status: 'failed', error }, true);
  }
}
