import { wrapLongitude } from '../geometry/longitude';
import { distanceM } from '../geometry/measure';
import { findVertex, readVertex, spliceRun, type Vertex } from '../geometry/vertices';
import type { Geometry, LonLat } from '../model/geometry';

/** A vertex of a part's line or outer ring. Holes are not editable, so they have no address. */
export interface VertexAddress {
  part: number;
  index: number;
}

/**
 * One vertex added (no `before`), removed (no `after`) or moved. The history keeps these rather
 * than copies of the shape, so a step on a 100,000-point track costs a few bytes.
 */
export interface ShapeEdit extends VertexAddress {
  before: Vertex | null;
  after: Vertex | null;
}

export function sameAddress(a: VertexAddress, b: VertexAddress | null): boolean {
  return a.part === b?.part && a.index === b.index;
}

/** For a place that a finger chose. Digits below a centimetre would only be noise in the file. */
export function roundToCentimetre({ lon, lat }: LonLat): LonLat {
  return { lon: Number(wrapLongitude(lon).toFixed(7)), lat: Number(lat.toFixed(7)) };
}

export function applyEdit(geometry: Geometry, edit: ShapeEdit): Geometry {
  const added = edit.after ? [edit.after] : [];
  return geometry.map((part, at) =>
    at === edit.part
      ? { ...part, run: spliceRun(part.run, edit.index, edit.before ? 1 : 0, added) }
      : part,
  );
}

export function invertEdit(edit: ShapeEdit): ShapeEdit {
  return { ...edit, before: edit.after, after: edit.before };
}

/** The vertices on either side of an edit, in the shape as it is before the edit. */
export function neighboursOf(
  geometry: Geometry,
  edit: Omit<ShapeEdit, 'after'>,
): [previous: Vertex | null, next: Vertex | null] {
  const { kind, run } = geometry[edit.part]!;
  if (kind === 'point') return [null, null];
  const nextIndex = edit.before ? edit.index + 1 : edit.index;
  const isRing = kind === 'polygon';
  return [findVertex(run, edit.index - 1, isRing), findVertex(run, nextIndex, isRing)];
}

/** The vertex keeps its elevation and time. */
export function planMove(
  geometry: Geometry,
  { part, index }: VertexAddress,
  to: LonLat,
): ShapeEdit {
  const before = readVertex(geometry[part]!.run, index);
  return { part, index, before, after: { ...before, lon: wrapLongitude(to.lon), lat: to.lat } };
}

/** Between two vertices, the new one takes its elevation and time from them by distance. */
export function planInsert(
  geometry: Geometry,
  { part, index }: VertexAddress,
  place: LonLat,
): ShapeEdit {
  const [previous, next] = neighboursOf(geometry, { part, index, before: null });
  const blend = (field: 'elevationM' | 'time'): number | null => {
    if (!previous || !next || previous[field] === null || next[field] === null) return null;
    const behindM = distanceM(previous, place);
    const share = behindM / (behindM + distanceM(place, next) || 1);
    return previous[field] + (next[field] - previous[field]) * share;
  };
  const [elevationM, time] = [blend('elevationM'), blend('time')];
  const after = {
    lon: wrapLongitude(place.lon),
    lat: place.lat,
    elevationM: elevationM && Math.round(elevationM * 100) / 100,
    time: time && Math.round(time),
  };
  return { part, index, before: null, after };
}

export function planRemove(geometry: Geometry, { part, index }: VertexAddress): ShapeEdit {
  return { part, index, before: readVertex(geometry[part]!.run, index), after: null };
}
