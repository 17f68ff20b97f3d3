import pLimit from 'p-limit';

import type { ShapeDraft } from '@core/drawing/shapeDraft';
import { clearDraftRows, readDraftRows, writeDraftRows } from '@data/drawing/draftRows';
import { openAppLibrary } from '@data/library/appLibrary';

const inTurn = pLimit(1);
let stored: ShapeDraft | null = null;

/** Stores the draft, or its absence, so that it survives the app being killed. */
export function keepDraft(draft: ShapeDraft | null): Promise<void> {
  const kept = draft?.purpose.mode === 'measure' ? null : draft;
  return inTurn(async () => {
    if (kept === stored) return;
    const { db } = await openAppLibrary();
    await db.transaction((tx) => (kept ? writeDraftRows(tx, kept, stored) : clearDraftRows(tx)));
    stored = kept;
  });
}

export function loadKeptDraft(): Promise<ShapeDraft | null> {
  return inTurn(async () => (stored = await readDraftRows((await openAppLibrary()).db)));
}
