import type { ShapeHandle } from '@core/drawing/handleLayout';
import {
  canRemoveVertex,
  emptyShape,
  isWaypoint,
  openDraft,
  planPlacement,
  recordEdit,
  redoEdit,
  undoEdit,
  withKind,
  type ShapeDraft,
} from '@core/drawing/shapeDraft';
import {
  planInsert,
  planMove,
  planRemove,
  roundToCentimetre,
  sameAddress,
  type ShapeEdit,
} from '@core/drawing/shapeEdits';
import { kindOfGeometry, type FeatureKind, type LonLat } from '@core/model/geometry';
import { toLonLat, type ViewPoint } from '@core/scene/viewport';

import { changeDraft, useDrawStore } from './drawStore';
import { useMapViewStore } from './mapViewStore';
import { locateOrExplain } from './shareLocationStore';

function planHandleAt(handle: ShapeHandle, point: ViewPoint): ShapeEdit | null {
  const { draft, layout, stage } = useDrawStore.getState();
  if (!draft || !layout || stage !== 'editing') return null;
  const place = roundToCentimetre(toLonLat(layout.viewport, point));
  if (isWaypoint(draft.geometry)) return planPlacement(draft, place);
  return (handle.role === 'vertex' ? planMove : planInsert)(draft.geometry, handle, place);
}

function commit(edit: ShapeEdit | null): void {
  if (edit) changeDraft((draft) => recordEdit(draft, edit));
}

/** A midpoint becomes a vertex. A vertex is selected, or let go if it was. */
export function pressHandle(handle: ShapeHandle): void {
  if (handle.role === 'midpoint') return commit(planHandleAt(handle, handle));
  const { part, index } = handle;
  useDrawStore.setState(({ selected }) => ({
    selected: sameAddress(handle, selected) ? null : { part, index },
  }));
}

/** A second finger on another handle is ignored. */
export function dragHandle(handle: ShapeHandle, to: ViewPoint): void {
  const { drag } = useDrawStore.getState();
  if (drag && !sameAddress(handle, drag)) return;
  useDrawStore.setState({ drag: planHandleAt(handle, to), selected: null });
}

/** A drag that the system interrupted changes nothing. */
export function endDrag(handle: ShapeHandle, completed: boolean): void {
  const { drag } = useDrawStore.getState();
  if (!sameAddress(handle, drag)) return;
  changeDraft((draft) => (drag && completed ? recordEdit(draft, drag) : draft));
}

export function deleteSelectedVertex(): void {
  const { draft, selected } = useDrawStore.getState();
  if (draft && selected && canRemoveVertex(draft, selected)) {
    commit(planRemove(draft.geometry, selected));
  }
}

export function undoStep(): void {
  changeDraft(undoEdit);
}

export function redoStep(): void {
  changeDraft(redoEdit);
}

export function measureAs(kind: FeatureKind): void {
  changeDraft((draft) => withKind(draft, kind));
}

export function clearMeasurement(): void {
  changeDraft(({ purpose, geometry }) => openDraft(purpose, emptyShape(kindOfGeometry(geometry))));
}

export function placeWaypoint(place: LonLat, elevationM: number | null = null): void {
  changeDraft((draft) => recordEdit(draft, planPlacement(draft, place, elevationM)));
  useMapViewStore.getState().centreOn(place);
}

export async function placeWaypointAtFix(): Promise<void> {
  const shapeNow = (): ShapeDraft['geometry'] | undefined =>
    useDrawStore.getState().draft?.geometry;
  const asked = shapeNow();
  const fix = await locateOrExplain();
  // A fix can take many seconds, and the user may have placed it by hand or moved on meanwhile.
  if (fix && shapeNow() === asked) placeWaypoint(fix, fix.elevationM);
}
