import { contentOfDraft } from '@core/drawing/draftSketch';
import {
  countMissingVertices,
  hasUnsavedWork,
  nameOfDraft,
  withName,
  type ShapeDraft,
} from '@core/drawing/shapeDraft';
import type { FeatureRef } from '@core/model/feature';
import type { GeoFile } from '@core/model/library';
import { clearDraftRows } from '@data/drawing/draftRows';
import { openAppLibrary } from '@data/library/appLibrary';
import { addFeature, updateFeature } from '@data/library/featureActions';
import { showFile } from '@data/library/fileActions';
import { findFile } from '@data/library/fileRows';

import { keepDraft } from './draftKeeper';
import { closeDraft, useDrawStore } from './drawStore';
import { attempt, showError, showNotice } from './noticeStore';

export function resumeEditing(): void {
  useDrawStore.setState({ stage: 'editing' });
}

export function nameDraft(name: string): void {
  useDrawStore.setState(({ draft }) => ({ draft: draft && withName(draft, name) }));
  void attempt(() => keepDraft(useDrawStore.getState().draft));
}

/** Only the geometry is written, so other changes to the feature since it was opened remain. */
async function saveGeometry(draft: ShapeDraft, ref: FeatureRef): Promise<void> {
  const library = await openAppLibrary();
  const file = await findFile(library.db, ref.fileId);
  if (!file) return useDrawStore.setState({ stage: 'naming' });
  await updateFeature(
    library,
    ref,
    { geometry: draft.geometry },
    contentOfDraft(draft, nameOfDraft(draft)),
  );
  await closeDraft();
  showNotice('drawing:shapeSaved');
  if (!file.visible) await attempt(() => showFile(library, file.id, true));
}

/** A new shape, or one whose file is gone, goes on to ask for a name and a file. */
export async function finishDrawing(): Promise<void> {
  const { draft, stage } = useDrawStore.getState();
  if (!draft || stage !== 'editing' || countMissingVertices(draft) > 0) return;
  if (!hasUnsavedWork(draft)) return closeDraft();
  if (draft.purpose.mode !== 'reshape') return useDrawStore.setState({ stage: 'naming' });
  useDrawStore.setState({ stage: 'saving' });
  try {
    await saveGeometry(draft, draft.purpose.ref);
  } catch (error) {
    resumeEditing();
    showError(error);
  }
}

/** `plainName` stands in for an empty name. If this throws, nothing was saved and the draft is still open. */
export async function saveDraftTo(
  file: Pick<GeoFile, 'id' | 'name'>,
  plainName: string,
  openDetails: (saved: FeatureRef) => void,
): Promise<void> {
  const { draft } = useDrawStore.getState();
  if (!draft) return;
  const library = await openAppLibrary();
  await showFile(library, file.id, true);
  const content = contentOfDraft(draft, nameOfDraft(draft).trim() || plainName);
  const saved = await addFeature(library, file.id, content, clearDraftRows);
  await closeDraft();
  showNotice('drawing:savedTo', {
    values: { file: file.name },
    action: { label: 'search:openDetails', run: () => openDetails(saved) },
  });
}
