import type { TrackFix } from '../trackSession';

export const WALK_START = Date.UTC(2026, 4, 9, 8);
const METRES_PER_DEGREE = (Math.PI * 6_371_008) / 180;

/** A fix on a walk due north from 54.7° N, 25.3° E. */
export function fixAt(seconds: number, metres: number, rest: Partial<TrackFix> = {}): TrackFix {
  return {
    lon: 25.3,
    lat: 54.7 + metres / METRES_PER_DEGREE,
    elevationM: 120,
    accuracyM: 5,
    time: WALK_START + seconds * 1000,
    ...rest,
  };
}
