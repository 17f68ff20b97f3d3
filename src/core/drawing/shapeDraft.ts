import { wrapLongitude } from '../geometry/longitude';
import { findVertex, vertexFrom } from '../geometry/vertices';
import type { FeatureContent, FeatureRef } from '../model/feature';
import {
  countVertices,
  partFromTuples,
  type FeatureKind,
  type Geometry,
  type LonLat,
} from '../model/geometry';
import {
  applyEdit,
  invertEdit,
  planInsert,
  planMove,
  type ShapeEdit,
  type VertexAddress,
} from './shapeEdits';

export const FEWEST_VERTICES: Record<FeatureKind, number> = { point: 1, line: 2, polygon: 3 };

export type DraftPurpose =
  | { mode: 'create'; name: string }
  | { mode: 'measure' }
  /** `content` lets the feature be made again if a backup removes it meanwhile. */
  | { mode: 'reshape'; ref: FeatureRef; content: Omit<FeatureContent, 'geometry'> };

export interface ShapeDraft {
  purpose: DraftPurpose;
  /** The shape before the first edit. */
  original: Geometry;
  geometry: Geometry;
  done: ShapeEdit[];
  undone: ShapeEdit[];
}

export function emptyShape(kind: FeatureKind): Geometry {
  return [partFromTuples(kind, [])];
}

export function openDraft(purpose: DraftPurpose, geometry: Geometry): ShapeDraft {
  return { purpose, original: geometry, geometry, done: [], undone: [] };
}

export function recordEdit(draft: ShapeDraft, edit: ShapeEdit): ShapeDraft {
  const geometry = applyEdit(draft.geometry, edit);
  return { ...draft, geometry, done: [...draft.done, edit], undone: [] };
}

export function undoEdit(draft: ShapeDraft): ShapeDraft {
  const edit = draft.done[draft.done.length - 1];
  if (!edit) return draft;
  const geometry = applyEdit(draft.geometry, invertEdit(edit));
  return { ...draft, geometry, done: draft.done.slice(0, -1), undone: [edit, ...draft.undone] };
}

export function redoEdit(draft: ShapeDraft): ShapeDraft {
  const [edit, ...undone] = draft.undone;
  return edit ? { ...recordEdit(draft, edit), undone } : draft;
}

/** A measurement switches between line and area on the same vertices, with its history. */
export function withKind(draft: ShapeDraft, kind: FeatureKind): ShapeDraft {
  const retype = (geometry: Geometry) => geometry.map((part) => ({ ...part, kind }));
  return { ...draft, original: retype(draft.original), geometry: retype(draft.geometry) };
}

/** A saved shape needs no more vertices: one that arrived short of the minimum is still valid. */
export function countMissingVertices({ purpose, geometry }: ShapeDraft): number {
  const { kind, run } = geometry[0]!;
  return purpose.mode === 'reshape' ? 0 : Math.max(0, FEWEST_VERTICES[kind] - countVertices(run));
}

export function canRemoveVertex(draft: ShapeDraft, { part }: VertexAddress): boolean {
  const { kind, run } = draft.geometry[part]!;
  return draft.purpose.mode !== 'reshape' || countVertices(run) > FEWEST_VERTICES[kind];
}

export function isWaypoint(geometry: Geometry): boolean {
  return geometry.length === 1 && geometry[0]!.kind === 'point';
}

/** Puts a waypoint somewhere new. A fix brings its own elevation; a saved point keeps its time. */
export function planPlacement(
  { geometry, purpose }: ShapeDraft,
  { lon, lat }: LonLat,
  elevationM: number | null = null,
): ShapeEdit {
  const before = findVertex(geometry[0]!.run, 0, false);
  const kept = purpose.mode === 'reshape' ? before : null;
  const after = {
    ...vertexFrom({ lon: wrapLongitude(lon), lat }, elevationM ?? kept?.elevationM),
    time: kept?.time ?? null,
  };
  return { part: 0, index: 0, before, after };
}

/** Where a tap continues a line whose selected vertex is one of its ends. */
export function findExtension(geometry: Geometry, selected: VertexAddress): VertexAddress | null {
  const { kind, run } = geometry[selected.part]!;
  if (kind !== 'line') return null;
  if (selected.index === countVertices(run) - 1) return { ...selected, index: selected.index + 1 };
  return selected.index === 0 ? selected : null;
}

/**
 * What a tap on the map does, if anything. A saved shape grows only from a selected end, so a
 * stray tap cannot attach a far-away vertex to a track.
 */
export function planTap(
  draft: ShapeDraft,
  selected: VertexAddress | null,
  place: LonLat,
): ShapeEdit | null {
  const { geometry, purpose } = draft;
  if (isWaypoint(geometry)) return planPlacement(draft, place);
  if (selected) {
    if (geometry[selected.part]!.kind === 'point') return planMove(geometry, selected, place);
    const end = findExtension(geometry, selected);
    return end && planInsert(geometry, end, place);
  }
  if (purpose.mode === 'reshape') return null;
  return planInsert(geometry, { part: 0, index: countVertices(geometry[0]!.run) }, place);
}

/** A measurement is not meant to be kept. A searched place counts although nothing was drawn. */
export function hasUnsavedWork({ purpose, geometry, done }: ShapeDraft): boolean {
  if (purpose.mode === 'reshape') return done.length > 0;
  return purpose.mode === 'create' && countVertices(geometry[0]!.run) > 0;
}

export function nameOfDraft({ purpose }: ShapeDraft): string {
  if (purpose.mode === 'measure') return '';
  return purpose.mode === 'create' ? purpose.name : purpose.content.name;
}

export function withName(draft: ShapeDraft, name: string): ShapeDraft {
  const { purpose } = draft;
  return {
    ...draft,
    purpose:
      purpose.mode === 'reshape'
        ? { ...purpose, content: { ...purpose.content, name } }
        : { mode: 'create', name },
  };
}
