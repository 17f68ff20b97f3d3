import { create } from 'zustand';

import { createPace } from '@core/async/job';
import { sketchDraft } from '@core/drawing/draftSketch';
import { layOutHandles, type HandleLayout } from '@core/drawing/handleLayout';
import {
  emptyShape,
  hasUnsavedWork,
  isWaypoint,
  openDraft,
  planTap,
  recordEdit,
  type ShapeDraft,
} from '@core/drawing/shapeDraft';
import { roundToCentimetre, type ShapeEdit, type VertexAddress } from '@core/drawing/shapeEdits';
import { crossesItself } from '@core/geometry/selfCrossing';
import { AppError } from '@core/model/appError';
import type { FeatureRef } from '@core/model/feature';
import { partFromTuples, type LonLat } from '@core/model/geometry';
import { extentOfGeometry } from '@core/scene/extent';
import { openAppLibrary } from '@data/library/appLibrary';
import { readFeature } from '@data/library/featureQueries';
import { noLongerThere, requireFile } from '@data/library/fileRows';

import { keepDraft, loadKeptDraft } from './draftKeeper';
import { useMapViewStore } from './mapViewStore';
import { attempt, showError, showNotice } from './noticeStore';

export type DrawingTool = 'waypoint' | 'line' | 'polygon' | 'measure';

interface DrawState {
  draft: ShapeDraft | null;
  /** The shape takes edits only while `editing`. `naming` asks for a name and a file. */
  stage: 'editing' | 'naming' | 'saving';
  selected: VertexAddress | null;
  /** The edit that the finger would make if it were lifted now. */
  drag: ShapeEdit | null;
  layout: HandleLayout | null;
  crossing: boolean;
}

const TOOL_ID = 'drawing';
const KIND_OF_TOOL = {
  waypoint: 'point',
  line: 'line',
  polygon: 'polygon',
  measure: 'line',
} as const;

const IDLE: DrawState = {
  draft: null,
  stage: 'editing',
  selected: null,
  drag: null,
  layout: null,
  crossing: false,
};

export const useDrawStore = create<DrawState>(() => IDLE);

/** False while another tool has the map. The draft waits, and returns afterwards. */
export function useIsDrawing(): boolean {
  return useMapViewStore((state) => state.tool?.id === TOOL_ID);
}

function layOut(draft: ShapeDraft | null, selected: VertexAddress | null): HandleLayout | null {
  const viewport = useMapViewStore.getState().settledViewport;
  if (!draft || !viewport) return null;
  const pinned = [selected, ...draft.done.slice(-1)].filter((address) => address !== null);
  return layOutHandles(draft.geometry, viewport, pinned);
}

let crossingCheck: AbortController | undefined;

function checkCrossing(draft: ShapeDraft | null): void {
  crossingCheck?.abort();
  const { signal } = (crossingCheck = new AbortController());
  crossesItself(draft?.geometry ?? [], createPace(signal)).then((crossing) => {
    if (!signal.aborted) useDrawStore.setState({ crossing });
  }, showError);
}

function showDraft(draft: ShapeDraft | null, selected: VertexAddress | null = null): void {
  useDrawStore.setState({ draft, selected, drag: null, layout: layOut(draft, selected) });
  checkCrossing(draft);
}

/** Every change to the shape goes through here, so every change is drawn and stored. */
export function changeDraft(
  change: (draft: ShapeDraft) => ShapeDraft,
  selected: VertexAddress | null = null,
): void {
  const { draft, stage } = useDrawStore.getState();
  if (!draft || stage !== 'editing') return;
  const changed = change(draft);
  showDraft(changed, selected);
  void attempt(() => keepDraft(changed));
}

function tapMap(place: LonLat): void {
  const { draft, selected } = useDrawStore.getState();
  const edit = draft && planTap(draft, selected, roundToCentimetre(place));
  if (!edit) return useDrawStore.setState({ selected: null });
  const staysSelected = selected !== null && !isWaypoint(draft.geometry);
  changeDraft((current) => recordEdit(current, edit), staysSelected ? edit : null);
}

function takeMap({ purpose }: ShapeDraft): void {
  const hiddenFeature = purpose.mode === 'reshape' ? purpose.ref : null;
  useMapViewStore.getState().takeOver({ id: TOOL_ID, onTap: tapMap, hiddenFeature });
}

function fitDraft({ geometry }: ShapeDraft): void {
  const extent = extentOfGeometry(geometry);
  if (extent) useMapViewStore.getState().fitExtent(extent);
}

// The map redraws when a drag starts and ends, but not for the frames between.
useDrawStore.subscribe(({ draft, drag }, previous) => {
  if (draft?.geometry === previous.draft?.geometry && !drag === !previous.drag) return;
  useMapViewStore.getState().setSketches(TOOL_ID, draft ? sketchDraft(draft, drag) : []);
});

useMapViewStore.subscribe(({ tool, settledViewport }, previous) => {
  const { draft, selected, drag } = useDrawStore.getState();
  if (!draft) return;
  if (!tool) takeMap(draft);
  if (settledViewport !== previous.settledViewport && !drag) {
    useDrawStore.setState({ layout: layOut(draft, selected) });
  }
});

export async function closeDraft(): Promise<void> {
  useDrawStore.setState(IDLE);
  showDraft(null);
  useMapViewStore.getState().release(TOOL_ID);
  await attempt(() => keepDraft(null));
}

let restoring: Promise<void> | undefined;

/** Brings back the draft that was open when the app last ran. Only the first call does anything. */
export function restoreDraft(): Promise<void> {
  return (restoring ??= attempt(loadKeptDraft).then((draft) => {
    if (!draft) return;
    showDraft(draft);
    takeMap(draft);
  }));
}

/** Unsaved work is never replaced: it is shown instead, and this gives false. */
async function begin(wanted: ShapeDraft, stage: DrawState['stage'] = 'editing'): Promise<boolean> {
  await restoreDraft();
  const open = useDrawStore.getState().draft;
  if (open && hasUnsavedWork(open)) {
    takeMap(open);
    fitDraft(open);
    showNotice('drawing:unfinished');
    return false;
  }
  useDrawStore.setState({ ...IDLE, stage });
  showDraft(wanted);
  takeMap(wanted);
  void attempt(() => keepDraft(wanted));
  return true;
}

export async function startDrawing(tool: DrawingTool): Promise<void> {
  const shape = emptyShape(KIND_OF_TOOL[tool]);
  await begin(openDraft(tool === 'measure' ? { mode: tool } : { mode: 'create', name: '' }, shape));
}

/** Opens the save dialog for a waypoint at this place. */
export async function saveWaypointAt({ lon, lat }: LonLat, name = ''): Promise<void> {
  const shape = [partFromTuples('point', [[lon, lat]])];
  await begin(openDraft({ mode: 'create', name }, shape), 'naming');
}

/** The caller shows the map afterwards. Throws if the feature is gone or read-only. */
export async function editShape({ fileId, id }: FeatureRef): Promise<void> {
  const library = await openAppLibrary();
  const feature = await readFeature(library, { fileId, id });
  if (!feature) throw noLongerThere();
  if (!(await requireFile(library.db, fileId)).editable) {
    throw new AppError('files:readOnly', 'GPX files are read-only');
  }
  const { geometry, name, description, color, iconId, meta, photos } = feature;
  const content = { name, description, color, iconId, meta, photos };
  const draft = openDraft({ mode: 'reshape', ref: { fileId, id }, content }, geometry);
  // Someone who tapped a long track has already zoomed to the stretch that they mean to edit.
  const { selected } = useMapViewStore.getState();
  const wasTapped = selected?.fileId === fileId && selected.id === id;
  if (!(await begin(draft))) return;
  if (!wasTapped || !useDrawStore.getState().layout?.handles.length) fitDraft(draft);
}
