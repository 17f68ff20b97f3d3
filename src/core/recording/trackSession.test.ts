import * as fc from 'fast-check';

import { measureGeometry } from '../geometry/measure';
import { stopwatchText } from './stopwatchText';
import { fixAt, WALK_START } from './testing/walk';
import { appendSamples, geometryOfTrack } from './trackLine';
import {
  beginSession,
  lacksSignal,
  pauseSession,
  recordedMs,
  resumeSession,
  sampleFixes,
  type TrackFix,
  type TrackSample,
} from './trackSession';

const at = (seconds: number) => WALK_START + seconds * 1000;
const keptSeconds = (fixes: TrackFix[]) =>
  sampleFixes(beginSession(at(0)), fixes).samples.map(({ time }) => (time - at(0)) / 1000);
const eachSecond = (seconds: number, speed: number) =>
  Array.from({ length: seconds + 1 }, (_, second) => fixAt(second, second * speed));

describe('sampling', () => {
  it('keeps a fix every 5 s at walking pace', () => {
    expect(keptSeconds(eachSecond(16, 1.2))).toEqual([0, 5, 10, 15]);
  });

  it('keeps a fix every 10 m at cycling pace', () => {
    expect(keptSeconds(eachSecond(7, 5.1))).toEqual([0, 2, 4, 6]);
  });

  it('drops fixes worse than 50 m, and those marked invalid', () => {
    const fixes = [50.1, 50, -1, null].map((accuracyM, n) => fixAt(n * 5, 0, { accuracyM }));
    expect(keptSeconds([...fixes, fixAt(20, 0, { lat: NaN })])).toEqual([5, 15]);
  });

  it('ignores a position remembered from before the start', () => {
    expect(keptSeconds([fixAt(-600, 9000), fixAt(1, 0)])).toEqual([1]);
  });

  it('counts a fix once when the screen and the task both deliver it, in any order', () => {
    const fixes = eachSecond(4, 11);
    expect(keptSeconds([...fixes].reverse().concat(fixes))).toEqual([0, 1, 2, 3, 4]);
  });
});

describe('pausing', () => {
  it('leaves out the time and the way covered in a pause, and starts a new line', () => {
    const first = sampleFixes(beginSession(at(0)), [
      fixAt(0, 0),
      fixAt(60, 100, { elevationM: null }),
    ]);
    const paused = pauseSession(first.session, at(60));
    expect(sampleFixes(paused, [fixAt(90, 500)]).samples).toEqual([]);
    const second = sampleFixes(resumeSession(paused, at(600)), [fixAt(601, 900), fixAt(630, 950)]);

    expect(second.session.distanceM).toBeCloseTo(150, 3);
    expect(recordedMs(paused, at(500))).toBe(60_000);
    expect(recordedMs(second.session, at(630))).toBe(90_000);
    const lines = geometryOfTrack(appendSamples(new Map(), [...first.samples, ...second.samples]))!;
    expect(lines.map(({ run }) => [...run.times!])).toEqual([
      [at(0), at(60)],
      [at(601), at(630)],
    ]);
    expect([lines[0]!.run.xyz[2], lines[0]!.run.xyz[5]]).toEqual([120, NaN]);
  });

  it('bridges a tunnel, but draws no line across an hour without fixes', () => {
    const fixes = [fixAt(0, 0), fixAt(240, 3000), fixAt(3840, 50_000), fixAt(3850, 50_020)];
    const { session, samples } = sampleFixes(beginSession(at(0)), fixes);
    expect(samples.map(({ segment }) => segment)).toEqual([0, 0, 1, 1]);
    expect(session.distanceM).toBeCloseTo(3020, 3);
  });

  it('makes no line of lone fixes', () => {
    const lone = [0, 1].map((segment) => ({ ...fixAt(segment, 0), segment }));
    expect(geometryOfTrack(appendSamples(new Map(), lone))).toBeNull();
  });

  it('shows the distance that the saved track measures, whatever the fixes and pauses', () => {
    const step = fc.record({
      seconds: fc.integer({ min: 0, max: 8 }),
      metres: fc.integer({ min: -30, max: 30 }),
      accuracyM: fc.integer({ min: 1, max: 70 }),
      press: fc.constantFrom(null, null, null, null, pauseSession, resumeSession, resumeSession),
    });
    const property = fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      let session = beginSession(at(0));
      let live = appendSamples(new Map(), []);
      const journal: TrackSample[] = [];
      let [second, place] = [0, 0];
      for (const { seconds, metres, accuracyM, press } of steps) {
        [second, place] = [second + seconds, place + metres];
        const result = sampleFixes(press?.(session, at(second)) ?? session, [
          fixAt(second, place, { accuracyM }),
        ]);
        session = result.session;
        journal.push(...result.samples);
        live = appendSamples(live, result.samples);
      }
      expect(live).toEqual(appendSamples(new Map(), journal));
      expect(session.pointCount).toBe(journal.length);
      expect(measureGeometry(geometryOfTrack(live) ?? []).lengthM).toBeCloseTo(session.distanceM);
    });
    fc.assert(property, { seed: 10, numRuns: 60 });
  });
});

it('lacks a signal until the first fix, and again after half a minute without one', () => {
  const { session } = sampleFixes(beginSession(at(0)), [fixAt(2, 0)]);
  expect(lacksSignal(beginSession(at(0)), at(1))).toBe(true);
  expect([20, 40].map((second) => lacksSignal(session, at(second)))).toEqual([false, true]);
});

it('writes durations as a stopwatch does', () => {
  expect([999, 247_000, 3_847_000, 90_000_000].map(stopwatchText)).toEqual([
    '0:00',
    '4:07',
    '1:04:07',
    '25:00:00',
  ]);
});
