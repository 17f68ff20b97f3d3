import { countVertices, STRIDE, type VertexRun } from '../model/geometry';
import type { Steps } from '../xml/steps';
import { VERTICES_PER_STEP } from './readGeometry';

/** Also true of two NaNs. */
const isSame = (a: number | undefined, b: number | undefined): boolean =>
  a === b || (a !== a && b !== b);

export function isSameVertex(a: VertexRun, i: number, b: VertexRun, j: number): boolean {
  const from = i * STRIDE;
  const to = j * STRIDE;
  return (
    a.xyz[from] === b.xyz[to] &&
    a.xyz[from + 1] === b.xyz[to + 1] &&
    isSame(a.xyz[from + 2], b.xyz[to + 2])
  );
}

function agreesInTime(a: VertexRun, i: number, b: VertexRun, j: number): boolean {
  return !a.times || !b.times || isSame(a.times[i], b.times[j]);
}

/** For each vertex after an edit, the one that it was before, moved or not; -1 if it is new. */
export function* alignVertices(before: VertexRun, after: VertexRun): Steps<Int32Array> {
  const oldCount = countVertices(before);
  const origins = new Int32Array(countVertices(after)).fill(-1);
  const isTaken = new Uint8Array(oldCount);
  const matches = (i: number, j: number): boolean =>
    isTaken[i] === 0 && isSameVertex(before, i, after, j) && agreesInTime(before, i, after, j);
  const take = (i: number, j: number): void => {
    origins[j] = i;
    isTaken[i] = 1;
  };

  // Most vertices follow their predecessor, or the one after it if that was moved or deleted.
  let unmatched = 0;
  for (let j = 0, next = 0; j < origins.length; j++) {
    const i = matches(next, j) ? next : matches(next + 1, j) ? next + 1 : -1;
    if (i < 0) unmatched++;
    else {
      take(i, j);
      next = i + 1;
    }
    if ((j + 1) % (4 * VERTICES_PER_STEP) === 0) yield;
  }
  if (unmatched === 0) return origins;

  const byLongitude = new Map<number, number[]>();
  for (let i = oldCount - 1; i >= 0; i--) {
    if (i % (4 * VERTICES_PER_STEP) === 1000) yield;
    if (isTaken[i]) continue;
    const lon = before.xyz[i * STRIDE]!;
    if (!byLongitude.has(lon)) byLongitude.set(lon, []);
    byLongitude.get(lon)!.push(i);
  }
  for (let j = 0; j < origins.length; j++) {
    if ((j + 1) % (4 * VERTICES_PER_STEP) === 0) yield;
    const candidates = origins[j]! < 0 ? byLongitude.get(after.xyz[j * STRIDE]!) : undefined;
    if (!candidates) continue;
    let at = candidates.length - 1;
    while (at >= 0 && !matches(candidates[at]!, j)) at--;
    if (at >= 0) take(candidates.splice(at, 1)[0]!, j);
  }

  // A vertex that stands where an old one is missing was moved. Times tell which one it was.
  for (let j = 0, next = 0; j < origins.length; j++) {
    if (origins[j]! < 0) {
      let i = next;
      while (isTaken[i] === 0 && !agreesInTime(before, i, after, j)) i++;
      if (isTaken[i] === 0) take(i, j);
      yield;
    }
    if (origins[j]! >= 0) next = origins[j]! + 1;
  }
  return origins;
}
