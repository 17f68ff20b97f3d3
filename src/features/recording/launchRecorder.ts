import { attempt, showNotice } from '@state/noticeStore';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import { pauseRecorder, recoverTrack, useTrackStore } from '@state/recording/trackStore';

import { recordingNotice } from './recorderActions';

/** Once the preferences are loaded. Resolves when an interrupted recording is back. */
export async function launchRecorder(): Promise<void> {
  usePreferences.subscribe(pauseIfHidden);
  await attempt(() => recoverTrack(recordingNotice(), selectExtendedOn(usePreferences.getState())));
}

/** With its controls hidden, a recording must not go on. It waits in the journal. */
async function pauseIfHidden(): Promise<void> {
  const running = useTrackStore.getState().session?.state === 'recording';
  if (!running || selectExtendedOn(usePreferences.getState())) return;
  await attempt(async () => {
    await pauseRecorder();
    showNotice('recording:pausedByToggle');
  });
}
