import { attempt } from '@state/noticeStore';
import { runRecorder, type RecordingNotice } from '@state/recording/trackStore';
import { useShareLocationStore } from '@state/shareLocationStore';
import { i18n } from '@ui/i18n';

export function recordingNotice(): RecordingNotice {
  return { title: i18n.t('recording:notice.title'), body: i18n.t('recording:notice.body') };
}

/** Starts a track, or resumes the paused one. */
export async function recordTrack(): Promise<void> {
  const allowed = await attempt(() => runRecorder(recordingNotice()));
  if (allowed === false) useShareLocationStore.setState({ explainingDenial: true });
}
