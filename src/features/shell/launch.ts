import { hide } from 'expo-splash-screen';
import { create } from 'zustand';

import { launchRecorder } from '@features/recording/launchRecorder';
import { startBackup } from '@state/backupTriggers';
import { loadLibrary } from '@state/libraryContents';
import { attempt } from '@state/noticeStore';
import { launchDownloads } from '@state/offline/regionStore';
import { loadPreferences } from '@state/preferencesStore';
import { loadWmsSources } from '@state/wms/wmsStore';
import { loadFonts } from '@ui/theme/fonts';

type LaunchState = { status: 'starting' | 'ready' } | { status: 'failed'; error: unknown };

export const useLaunch = create<LaunchState>(() => ({ status: 'starting' }));

let launching: Promise<void> | undefined;

async function openEverything(): Promise<void> {
  useLaunch.setState({ status: 'starting' }, true);
  try {
    await Promise.all([loadFonts(), loadPreferences(), loadLibrary()]);
    // A fault in one of these must not keep the user from their files.
    await Promise.all([launchRecorder, launchDownloads, loadWmsSources].map(attempt));
    void attempt(startBackup);
    useLaunch.setState({ status: 'ready' }, true);
  } catch (error) {
    launching = undefined;
    useLaunch.setState({ status: 'failed', error }, true);
  }
}

/**
 * Opens what every screen needs, so that none ever sees empty state or has to wait for it. Android
 * mounts the root again when it recreates the activity, and nothing must then start twice.
 */
export async function launch(): Promise<void> {
  await (launching ??= openEverything());
  hide();
}
