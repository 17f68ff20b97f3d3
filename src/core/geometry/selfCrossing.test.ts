import * as fc from 'fast-check';

import { createPace } from '../async/job';
import { CancelledError } from '../model/appError';
import type { GeometryPart } from '../model/geometry';
import { crossesItself } from './selfCrossing';
import { lineThrough, ringThrough, wavyRing, withHole } from './testing/shapes';
import { spliceRun, vertexFrom } from './vertices';

const crosses = (...parts: GeometryPart[]) => crossesItself(parts, async () => undefined);
const SQUARE = ringThrough(0, 0, 4, 0, 4, 4, 0, 4);
const BOW_TIE = ringThrough(0, 0, 4, 4, 4, 0, 0, 4);

describe('the self-intersection check', () => {
  it.each([
    ['a square', SQUARE],
    ['a triangle', ringThrough(0, 0, 4, 0, 0, 4)],
    ['an unfinished polygon', ringThrough(0, 0, 4, 0)],
    ['three times the same vertex', ringThrough(1, 1, 1, 1, 1, 1)],
    ['repeated vertices', ringThrough(0, 0, 4, 0, 4, 0, 4, 4, 0, 4, 0, 0)],
    ['vertices along a straight side', ringThrough(0, 0, 1, 0, 2, 0, 3, 0, 3, 3)],
    ['a line that crosses itself', lineThrough(0, 0, 4, 4, 4, 0, 0, 4)],
    ['a hole', withHole(SQUARE, ringThrough(1, 1, 2, 1, 2, 2))],
    ['a hole that touches the outline', withHole(SQUARE, ringThrough(0, 2, 2, 1, 2, 3))],
    ['a shape across the 180th meridian', ringThrough(178, 0, -178, 1, -178, 4, 179, 2, 177, 5)],
  ])('accepts %s', async (_, part) => {
    expect(await crosses(part)).toBe(false);
  });

  it.each([
    ['a bow tie', BOW_TIE],
    ['a crossing of the closing edge', ringThrough(0, 0, 4, 0, 0, 4, 4, 4)],
    ['a vertex on another edge', ringThrough(0, 0, 4, 0, 4, 4, 2, 0, 0, 4)],
    ['an outline that cuts its hole', withHole(SQUARE, ringThrough(3, 1, 5, 1, 3, 2))],
    ['a bow tie across the 180th meridian', ringThrough(179, 0, -179, 4, -179, 0, 179, 4)],
  ])('finds %s', async (_, part) => {
    expect(await crosses(SQUARE, part)).toBe(true);
  });

  it('finds one stray vertex anywhere in a long outline', async () => {
    const ring = wavyRing(3000);
    expect(await crosses(ring)).toBe(false);
    const strayCrosses = (index: number) => {
      const [lon = 0, lat = 0] = ring.run.xyz.subarray(index * 3);
      const beyondFarSide = vertexFrom({ lon: 25 - 3 * (lon - 25), lat: 54 - 3 * (lat - 54) });
      return crosses({ ...ring, run: spliceRun(ring.run, index, 1, [beyondFarSide]) });
    };
    await fc.assert(fc.asyncProperty(fc.nat(2999), strayCrosses), { seed: 7, numRuns: 20 });
  });

  it('can be cancelled', async () => {
    const check = crossesItself([BOW_TIE], createPace(AbortSignal.abort()));
    await expect(check).rejects.toBeInstanceOf(CancelledError);
  });
});
