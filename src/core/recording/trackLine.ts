import { countVertices, STRIDE, type Geometry, type GeometryPart } from '../model/geometry';
import type { TrackSample } from './trackSession';

/** The line of each segment, by the segment's number. */
export type TrackSegments = ReadonlyMap<number, GeometryPart>;

function lengthenPart(part: GeometryPart | undefined, samples: TrackSample[]): GeometryPart {
  const known = part ? countVertices(part.run) : 0;
  const xyz = new Float64Array((known + samples.length) * STRIDE);
  const times = new Float64Array(known + samples.length);
  xyz.set(part?.run.xyz ?? []);
  times.set(part?.run.times ?? []);
  samples.forEach(({ lon, lat, elevationM, time }, index) => {
    xyz.set([lon, lat, elevationM ?? NaN], (known + index) * STRIDE);
    times[known + index] = time;
  });
  return { kind: 'line', run: { xyz, times }, holes: [] };
}

/** `samples` are in the order of recording, and later than all in `segments`. */
export function appendSamples(
  segments: TrackSegments,
  samples: readonly TrackSample[],
): TrackSegments {
  const longer = new Map(segments);
  let start = 0;
  samples.forEach(({ segment }, index) => {
    if (samples[index + 1]?.segment === segment) return;
    longer.set(segment, lengthenPart(longer.get(segment), samples.slice(start, index + 1)));
    start = index + 1;
  });
  return longer;
}

/** One line per segment. A lone fix makes no line; null if no segment has two. */
export function geometryOfTrack(segments: TrackSegments): Geometry | null {
  const lines = [...segments.values()].filter((part) => countVertices(part.run) >= 2);
  return lines.length > 0 ? lines : null;
}
