import { STRIDE, countVertices, type LonLat, type VertexRun } from '../model/geometry';

/** One vertex as a value. Unknowns are null rather than NaN, so that it survives JSON. */
export interface Vertex extends LonLat {
  elevationM: number | null;
  /** Milliseconds since 1970. */
  time: number | null;
}

const knownOrNull = (value = NaN): number | null => (Number.isNaN(value) ? null : value);

export function vertexFrom({ lon, lat }: LonLat, elevationM: number | null = null): Vertex {
  return { lon, lat, elevationM, time: null };
}

export function readVertex({ xyz, times }: VertexRun, index: number): Vertex {
  const at = index * STRIDE;
  return {
    lon: xyz[at]!,
    lat: xyz[at + 1]!,
    elevationM: knownOrNull(xyz[at + 2]),
    time: knownOrNull(times?.[index]),
  };
}

function spliceNumbers(from: Float64Array, at: number, cut: number, add: number[]): Float64Array {
  const result = new Float64Array(from.length - cut + add.length);
  result.set(from.subarray(0, at));
  result.set(add, at);
  result.set(from.subarray(at + cut), at + add.length);
  return result;
}

/** A copy of the run with `cut` vertices at `index` replaced by `added`. */
export function spliceRun(run: VertexRun, index: number, cut: number, added: Vertex[]): VertexRun {
  const xyz = added.flatMap(({ lon, lat, elevationM }) => [lon, lat, elevationM ?? NaN]);
  const times = added.map(({ time }) => time ?? NaN);
  return {
    xyz: spliceNumbers(run.xyz, index * STRIDE, cut * STRIDE, xyz),
    times: run.times && spliceNumbers(run.times, index, cut, times),
  };
}

/** The vertex at `index`. A ring wraps around; past the end of a line there is none. */
export function findVertex(run: VertexRun, index: number, isRing: boolean): Vertex | null {
  const count = countVertices(run);
  const wrapped = isRing ? (index + count) % count : index;
  return wrapped >= 0 && wrapped < count ? readVertex(run, wrapped) : null;
}
