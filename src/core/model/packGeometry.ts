import { STRIDE, type FeatureKind, type Geometry, type VertexRun } from './geometry';

/**
 * Geometry is stored as little-endian 64-bit floats: the number of parts; for each part its kind
 * and number of runs (the outer one first); for each run its number of vertices, 1 if it has times
 * or else 0, its coordinates, and its times.
 */
const KINDS: readonly FeatureKind[] = ['point', 'line', 'polygon'];

function runLength(run: VertexRun): number {
  return 2 + run.xyz.length + (run.times?.length ?? 0);
}

/** Packs geometries end to end. Each one's bytes run from its offset to the next offset. */
export function packGeometries(geometries: readonly Geometry[]): {
  bytes: Uint8Array;
  offsets: number[];
} {
  let length = 0;
  const offsets = [0];
  for (const geometry of geometries) {
    length += 1;
    for (const part of geometry) {
      length += 2 + runLength(part.run);
      for (const hole of part.holes) length += runLength(hole);
    }
    offsets.push(length * Float64Array.BYTES_PER_ELEMENT);
  }

  const numbers = new Float64Array(length);
  let at = 0;
  const writeRun = ({ xyz, times }: VertexRun): void => {
    numbers[at++] = xyz.length / STRIDE;
    numbers[at++] = times ? 1 : 0;
    numbers.set(xyz, at);
    at += xyz.length;
    if (!times) return;
    numbers.set(times, at);
    at += times.length;
  };
  for (const geometry of geometries) {
    numbers[at++] = geometry.length;
    for (const part of geometry) {
      numbers[at++] = KINDS.indexOf(part.kind);
      numbers[at++] = 1 + part.holes.length;
      writeRun(part.run);
      for (const hole of part.holes) writeRun(hole);
    }
  }
  return { bytes: new Uint8Array(numbers.buffer), offsets };
}

/** Each call of the result gives the next geometry. Its runs are views into one shared copy. */
export function createGeometryUnpacker(bytes: Uint8Array): () => Geometry {
  const numbers = new Float64Array(new Uint8Array(bytes).buffer);
  let at = 0;
  const take = (length: number): Float64Array => numbers.subarray(at, (at += length));
  const readRun = (): VertexRun => {
    const count = numbers[at++] ?? 0;
    const timed = numbers[at++] === 1;
    return { xyz: take(count * STRIDE), times: timed ? take(count) : null };
  };
  return () => {
    const geometry: Geometry = [];
    for (let parts = numbers[at++] ?? 0; parts > 0; parts--) {
      const kind = KINDS[numbers[at++] ?? 0] ?? 'point';
      const runs = numbers[at++] ?? 0;
      const run = readRun();
      const holes: VertexRun[] = [];
      while (holes.length < runs - 1) holes.push(readRun());
      geometry.push({ kind, run, holes });
    }
    return geometry;
  };
}
