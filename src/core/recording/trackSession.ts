import { distanceM } from '../geometry/measure';
import type { LonLat } from '../model/geometry';

export interface TrackFix extends LonLat {
  elevationM: number | null;
  accuracyM: number | null;
  /** Milliseconds since 1970. */
  time: number;
}

/** A fix that was kept. A pause or a long gap starts a new segment. */
export interface TrackSample extends TrackFix {
  segment: number;
}

/** A recording that is neither saved nor discarded yet. Times are milliseconds since 1970. */
export interface TrackSession {
  state: 'recording' | 'paused';
  startedAt: number;
  segment: number;
  /** The start, or the last resume. */
  runningSince: number;
  /** Time spent recording up to the last pause. */
  bankedMs: number;
  distanceM: number;
  pointCount: number;
  last: TrackSample | null;
}

const SAMPLE_INTERVAL_MS = 5_000;
const SAMPLE_DISTANCE_M = 10;
const WORST_ACCURACY_M = 50;
/** Phones answer first with a remembered position, which may be from another place. */
const OLDEST_FIRST_FIX_MS = 30_000;
/** Long enough that a permission prompt or a bridge overhead does not count as a lost signal. */
const SIGNAL_LOST_MS = 30_000;
/** After so long without a fix, nobody knows which way the user went. */
const LONGEST_GAP_MS = 10 * 60_000;

export function beginSession(now: number): TrackSession {
  return {
    state: 'recording',
    startedAt: now,
    segment: 0,
    runningSince: now,
    bankedMs: 0,
    distanceM: 0,
    pointCount: 0,
    last: null,
  };
}

/** Pauses do not count. */
export function recordedMs(session: TrackSession, now: number): number {
  const runningMs = session.state === 'recording' ? now - session.runningSince : 0;
  return session.bankedMs + Math.max(0, runningMs);
}

export function pauseSession(session: TrackSession, now: number): TrackSession {
  return { ...session, state: 'paused', bankedMs: recordedMs(session, now) };
}

export function resumeSession(session: TrackSession, now: number): TrackSession {
  if (session.state === 'recording') return session;
  return { ...session, state: 'recording', segment: session.segment + 1, runningSince: now };
}

/** The last moment at which the recording is known to have been running. */
export function lastActiveAt(session: TrackSession): number {
  return Math.max(session.runningSince, session.last?.time ?? 0);
}

export function hasLapsed(session: TrackSession, now: number): boolean {
  return now - lastActiveAt(session) > LONGEST_GAP_MS;
}

export function lacksSignal(session: TrackSession, now: number): boolean {
  return session.last?.segment !== session.segment || now - lastActiveAt(session) > SIGNAL_LOST_MS;
}

function isTrustworthy({ lon, lat, accuracyM, time }: TrackFix, session: TrackSession): boolean {
  // iOS marks an invalid position with a negative accuracy.
  const accurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M);
  const fresh = time >= session.runningSince - OLDEST_FIRST_FIX_MS;
  return accurate && fresh && Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

/**
 * Keeps a fix every 5 s or 10 m. The system cannot be asked for that: Android waits for both, and
 * iOS ignores the time. The screen's watch and the background task report the same fixes, so only
 * one that is later than the last kept counts.
 */
export function sampleFixes(
  start: TrackSession,
  fixes: readonly TrackFix[],
): { session: TrackSession; samples: TrackSample[] } {
  let session = start;
  const samples: TrackSample[] = [];
  if (session.state === 'paused') return { session, samples };
  for (const fix of [...fixes].sort((a, b) => a.time - b.time)) {
    const { last } = session;
    if (!isTrustworthy(fix, session) || (last && fix.time <= last.time)) continue;
    const segment = session.segment + (hasLapsed(session, fix.time) ? 1 : 0);
    const continues = last?.segment === segment;
    const stepM = continues ? distanceM(last, fix) : 0;
    if (continues && fix.time - last.time < SAMPLE_INTERVAL_MS && stepM < SAMPLE_DISTANCE_M) {
      continue;
    }
    const sample = { ...fix, segment };
    samples.push(sample);
    session = {
      ...session,
      segment,
      distanceM: session.distanceM + stepM,
      pointCount: session.pointCount + 1,
      last: sample,
    };
  }
  return { session, samples };
}
