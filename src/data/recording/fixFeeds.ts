import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { AppError } from '@core/model/appError';
import type { TrackFix } from '@core/recording/trackSession';

import { watchFixes } from '../location/deviceLocation';
import { pocketFeed } from './pocketFeed';
import type { RecordingNotice } from './pocketFeedTypes';

const AWAKE_TAG = 'track-recorder';

let stopWatch: (() => void) | null = null;

/** A browser may refuse. The recorder says that it needs the screen, so nothing more is reported. */
async function keepScreenOn(on: boolean): Promise<void> {
  await Promise.allSettled([(on ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG)]);
}

export async function startScreenFeed(onFix: (fix: TrackFix) => void): Promise<void> {
  try {
    stopWatch ??= await watchFixes(onFix);
  } catch (error) {
    throw new AppError('recording:noLocation', `Could not start recording: ${error}`);
  }
  await keepScreenOn(true);
}

/** The screen's feed stays on beside it, because a started task may deliver nothing. */
export async function startPocketFeed(notice: RecordingNotice): Promise<void> {
  await pocketFeed.start(notice);
  await keepScreenOn(false);
}

export async function stopFeeds(): Promise<void> {
  stopWatch?.();
  stopWatch = null;
  await keepScreenOn(false);
  await pocketFeed.stop();
}
