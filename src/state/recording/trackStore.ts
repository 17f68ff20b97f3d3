import pLimit from 'p-limit';
import { create } from 'zustand';

import { AppError } from '@core/model/appError';
import { appendSamples, geometryOfTrack, type TrackSegments } from '@core/recording/trackLine';
import {
  hasLapsed,
  lastActiveAt,
  pauseSession,
  resumeSession,
  type TrackFix,
  type TrackSession,
} from '@core/recording/trackSession';
import { openAppLibrary } from '@data/library/appLibrary';
import { addFeature } from '@data/library/featureActions';
import { showFile } from '@data/library/fileActions';
import type { Library } from '@data/library/libraryHandle';
import { askLocationAccess, hasLocationAccess } from '@data/location/deviceLocation';
import { pocketFeed } from '@data/recording/pocketFeed';
import type { RecordingNotice } from '@data/recording/pocketFeedTypes';
import { startPocketFeed, startScreenFeed, stopFeeds } from '@data/recording/fixFeeds';
import {
  changeSession,
  clearJournal,
  journalFixes,
  openJournal,
  readJournal,
} from '@data/recording/trackJournal';

import { useLocationStore } from '../locationStore';
import { attempt, showNotice } from '../noticeStore';

export type { RecordingNotice };

export const TRACK_COLOR = '#D81B60FF';

interface TrackState {
  session: TrackSession | null;
  segments: TrackSegments;
  /** `asking` records on screen while the user decides about background location. */
  reach: 'screen' | 'asking' | 'background';
}

const IDLE: TrackState = { session: null, segments: new Map(), reach: 'screen' };

export const useTrackStore = create<TrackState>(() => IDLE);

const limit = pLimit(1);

/** Fixes and taps take turns, so the store, the journal and the feeds always agree. */
function inTurn(work: (library: Library) => Promise<void>): Promise<void> {
  return limit(async () => work(await openAppLibrary()));
}

/** Fixes that wait for their turn, or whose write failed. One write takes them all. */
const unwritten: TrackFix[] = [];

async function writeFixes({ db }: Library): Promise<TrackSession | null> {
  const batch = [...unwritten];
  const { session, samples } = await journalFixes(db, batch);
  unwritten.splice(0, batch.length);
  if (samples.length > 0) {
    useTrackStore.setState(({ segments }) => ({
      session,
      segments: appendSamples(segments, samples),
    }));
  }
  return session;
}

export async function acceptFixes(fixes: TrackFix[]): Promise<void> {
  unwritten.push(...fixes);
  await attempt(() =>
    inTurn(async (library) => {
      if (unwritten.length === 0) return;
      // A task outlives a crash, and would keep the GPS on for nobody.
      if ((await writeFixes(library))?.state !== 'recording') await stopFeeds();
    }),
  );
}

async function goBackground(notice: RecordingNotice): Promise<void> {
  await startPocketFeed(notice);
  useTrackStore.setState({ reach: 'background' });
}

const startWatching = (): Promise<void> => startScreenFeed((fix) => void acceptFixes([fix]));

/** Starts a recording, or resumes the paused one. False if location is denied. */
export async function runRecorder(notice: RecordingNotice): Promise<boolean> {
  if (!(await askLocationAccess())) return false;
  await useLocationStore.getState().refreshAccess();
  await inTurn(async ({ db, now }) => {
    const isNew = useTrackStore.getState().session === null;
    await startWatching();
    await openJournal(db, now());
    const session = await changeSession(db, (stored) => resumeSession(stored, now()));
    useTrackStore.setState({ session });
    const access = await pocketFeed.readAccess();
    if (access === 'granted') await goBackground(notice);
    else if (access === 'askable' && isNew) useTrackStore.setState({ reach: 'asking' });
  });
  // The map's dot knows where the track begins; a new watch may stay silent until the user moves.
  const { fix } = useLocationStore.getState();
  if (fix) await acceptFixes([fix]);
  return true;
}

/** The user's answer to the explanation that comes before the system's own prompt. */
export async function answerBackgroundAsk(allow: boolean, notice: RecordingNotice): Promise<void> {
  useTrackStore.setState({ reach: 'screen' });
  if (!allow || !(await pocketFeed.askAccess())) return;
  await inTurn(async () => {
    if (useTrackStore.getState().session?.state === 'recording') await goBackground(notice);
  });
}

/** Stops the GPS first, so that a full disk cannot keep it running. */
async function pauseAt(library: Library, time: number): Promise<void> {
  const pause = (session: TrackSession): TrackSession => pauseSession(session, time);
  await stopFeeds();
  try {
    await writeFixes(library);
    await changeSession(library.db, pause);
  } finally {
    useTrackStore.setState(({ session }) => ({
      session: session && pause(session),
      reach: 'screen',
    }));
  }
}

export function pauseRecorder(): Promise<void> {
  return inTurn((library) => pauseAt(library, library.now()));
}

/** The journal is cleared in the transaction that saves, so a kill neither loses nor doubles it. */
export function saveTrack(fileId: string, name: string): Promise<void> {
  return inTurn(async (library) => {
    await writeFixes(library);
    const geometry = geometryOfTrack(useTrackStore.getState().segments);
    if (!geometry) throw new AppError('recording:tooShort', 'The track needs two points');
    const look = { color: TRACK_COLOR, iconId: null };
    const track = { name, description: '', geometry, ...look, meta: {}, photos: [] };
    await showFile(library, fileId, true);
    await addFeature(library, fileId, track, clearJournal);
    useTrackStore.setState(IDLE);
  });
}

export function discardTrack(): Promise<void> {
  return inTurn(async ({ db }) => {
    await db.transaction(clearJournal);
    unwritten.length = 0;
    useTrackStore.setState(IDLE);
  });
}

/**
 * At launch. A recording that the background task kept alive goes on; one that died with the app
 * comes back paused; a task with no recording is stopped.
 */
export function recoverTrack(notice: RecordingNotice, allowed: boolean): Promise<void> {
  return inTurn(async (library) => {
    const { session, samples } = await readJournal(library.db);
    useTrackStore.setState({ session, segments: appendSamples(IDLE.segments, samples) });
    if (session?.state !== 'recording') return stopFeeds();
    const alive = allowed && !hasLapsed(session, library.now()) && (await pocketFeed.isRunning());
    if (alive && (await hasLocationAccess())) {
      await startWatching();
      // The task's registration survives a force stop, but Android's service does not.
      return goBackground(notice);
    }
    await pauseAt(library, lastActiveAt(session));
    if (allowed) showNotice('recording:recovered');
  });
}
