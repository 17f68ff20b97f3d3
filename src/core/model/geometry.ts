export type FeatureKind = 'point' | 'line' | 'polygon';

/** Numbers per vertex in `VertexRun.xyz`. */
export const STRIDE = 3;

/** Vertices in order. A polygon's ring is open: its first vertex is not repeated at the end. */
export interface VertexRun {
  /** Longitude, latitude and elevation in metres of each vertex. A missing elevation is NaN. */
  xyz: Float64Array;
  /** Milliseconds since 1970 for each vertex (NaN where unknown), or null if none has a time. */
  times: Float64Array | null;
}

/** One point, line or polygon. Only a polygon has holes. */
export interface GeometryPart {
  kind: FeatureKind;
  run: VertexRun;
  holes: VertexRun[];
}

/** A feature's parts in document order: MultiGeometry members or track segments. Never empty. */
export type Geometry = GeometryPart[];

export interface LonLat {
  lon: number;
  lat: number;
}

/** West, south, east, north. Across the 180th meridian east exceeds 180, so west <= east holds. */
export type Extent = [west: number, south: number, east: number, north: number];

/** Mixed parts take the kind of the highest dimension. */
export function kindOfGeometry(geometry: Geometry): FeatureKind {
  let kind: FeatureKind = 'point';
  for (const part of geometry) {
    if (part.kind === 'polygon') return 'polygon';
    if (part.kind === 'line') kind = 'line';
  }
  return kind;
}

export function countVertices(run: VertexRun): number {
  return run.xyz.length / STRIDE;
}

/** A part from the spec's `[lon, lat, elevation?]` tuples. */
export function partFromTuples(kind: FeatureKind, tuples: readonly number[][]): GeometryPart {
  const xyz = Float64Array.from(tuples.flatMap(([lon = NaN, lat = NaN, z = NaN]) => [lon, lat, z]));
  return { kind, run: { xyz, times: null }, holes: [] };
}
