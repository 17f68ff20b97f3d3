import Flatbush from 'flatbush';

import type { Pace } from '../async/job';
import { STRIDE, type Geometry, type GeometryPart, type VertexRun } from '../model/geometry';
import { longitudeNear } from './longitude';

/** Neighbouring edges lie close together, so indexing them in stretches keeps the index small. */
const STRETCH_EDGES = 8;
const PAIRS_PER_PAUSE = 256;

/** The edges that start at offsets `from` up to `to` of a closed ring of x, y pairs. */
interface Stretch {
  ring: Float64Array;
  from: number;
  to: number;
  box: [minX: number, minY: number, maxX: number, maxY: number];
}

/** Closed, continuous across the 180th meridian, and free of the repeats that real files hold. */
function planarRing({ xyz }: VertexRun, startLon: number): Float64Array {
  const ring = new Float64Array((xyz.length / STRIDE + 1) * 2);
  let size = 0;
  let x = startLon;
  for (let step = 0; step <= xyz.length; step += STRIDE) {
    const at = step < xyz.length ? step : 0;
    x = longitudeNear(xyz[at]!, x);
    if (size > 0 && x === ring[size - 2] && xyz[at + 1] === ring[size - 1]) continue;
    ring[size++] = x;
    ring[size++] = xyz[at + 1]!;
  }
  return ring.subarray(0, size);
}

function cutStretches(ring: Float64Array): Stretch[] {
  const stretches: Stretch[] = [];
  for (let from = 0; from < ring.length - 2; from += STRETCH_EDGES * 2) {
    const to = Math.min(from + STRETCH_EDGES * 2, ring.length - 2);
    const box: Stretch['box'] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = from; at <= to; at += 2) {
      if (ring[at]! < box[0]) box[0] = ring[at]!;
      if (ring[at]! > box[2]) box[2] = ring[at]!;
      if (ring[at + 1]! < box[1]) box[1] = ring[at + 1]!;
      if (ring[at + 1]! > box[3]) box[3] = ring[at + 1]!;
    }
    stretches.push({ ring, from, to, box });
  }
  return stretches;
}

/** Negative if the ends of edge `j` lie on both sides of edge `i`, zero if one lies on its line. */
function straddle(a: Float64Array, i: number, b: Float64Array, j: number): number {
  const dx = a[i + 2]! - a[i]!;
  const dy = a[i + 3]! - a[i + 1]!;
  const start = dx * (b[j + 1]! - a[i + 1]!) - dy * (b[j]! - a[i]!);
  const end = dx * (b[j + 3]! - a[i + 1]!) - dy * (b[j + 2]! - a[i]!);
  return start * end;
}

function spansOverlap(a: Float64Array, i: number, b: Float64Array, j: number): boolean {
  return (
    Math.max(a[i]!, a[i + 2]!) >= Math.min(b[j]!, b[j + 2]!) &&
    Math.max(b[j]!, b[j + 2]!) >= Math.min(a[i]!, a[i + 2]!)
  );
}

function edgesMeet(a: Float64Array, i: number, b: Float64Array, j: number): boolean {
  const areNeighbours = a === b && (j - i === 2 || j - i === a.length - 4);
  if (areNeighbours || !spansOverlap(a, i, b, j) || !spansOverlap(a, i + 1, b, j + 1)) return false;
  const worst = Math.max(straddle(a, i, b, j), straddle(b, j, a, i));
  // A hole may touch the outline, but a ring may not touch itself.
  return a === b ? worst <= 0 : worst < 0;
}

function stretchesMeet(first: Stretch, second: Stretch): boolean {
  for (let i = first.from; i < first.to; i += 2) {
    for (let j = first === second ? i + 2 : second.from; j < second.to; j += 2) {
      if (edgesMeet(first.ring, i, second.ring, j)) return true;
    }
  }
  return false;
}

async function polygonCrosses({ run, holes }: GeometryPart, pace: Pace): Promise<boolean> {
  const stretches = [run, ...holes]
    .filter(({ xyz }) => xyz.length >= 3 * STRIDE)
    .flatMap((ring) => cutStretches(planarRing(ring, run.xyz[0]!)));
  if (stretches.length === 0) return false;
  await pace();
  const index = new Flatbush(stretches.length);
  for (const { box } of stretches) index.add(...box);
  index.finish();

  let pairs = 0;
  for (const [at, stretch] of stretches.entries()) {
    for (const other of index.search(...stretch.box, (candidate) => candidate >= at)) {
      if (stretchesMeet(stretch, stretches[other]!)) return true;
      if (++pairs % PAIRS_PER_PAUSE === 0) await pace();
    }
  }
  return false;
}

/** Whether the outline of any polygon part crosses itself or one of its holes. Lines may cross. */
export async function crossesItself(geometry: Geometry, pace: Pace): Promise<boolean> {
  for (const part of geometry) {
    if (part.kind === 'polygon' && (await polygonCrosses(part, pace))) return true;
  }
  return false;
}
