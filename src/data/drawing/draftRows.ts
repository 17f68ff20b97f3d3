import { openDraft, type DraftPurpose, type ShapeDraft } from '@core/drawing/shapeDraft';
import { applyEdit } from '@core/drawing/shapeEdits';
import { createGeometryUnpacker, packGeometries } from '@core/model/packGeometry';

import type { Sql } from '../database/sqlDatabase';

type DraftSteps = Pick<ShapeDraft, 'done' | 'undone'>;

export async function clearDraftRows(tx: Sql): Promise<void> {
  await tx.script('DELETE FROM draft_shape; DELETE FROM draft_history');
}

/** `stored` is the draft that the rows hold now. If it has the same start, only steps are written. */
export async function writeDraftRows(
  tx: Sql,
  { purpose, original, done, undone }: ShapeDraft,
  stored: ShapeDraft | null,
): Promise<void> {
  if (stored?.original !== original || stored.purpose !== purpose) {
    await tx.run('REPLACE INTO draft_shape VALUES (1, ?, ?)', [
      JSON.stringify(purpose),
      packGeometries([original]).bytes,
    ]);
  }
  await tx.run('REPLACE INTO draft_history VALUES (1, ?)', [JSON.stringify({ done, undone })]);
}

/** The draft with its undo history, as it was after the last step. */
export async function readDraftRows(sql: Sql): Promise<ShapeDraft | null> {
  const [row] = await sql.all<{ purpose: string; geometry: Uint8Array; steps: string }>(
    'SELECT purpose, geometry, steps FROM draft_shape JOIN draft_history USING (id)',
  );
  if (!row) return null;
  const original = createGeometryUnpacker(row.geometry)();
  const steps = JSON.parse(row.steps) as DraftSteps;
  const start = openDraft(JSON.parse(row.purpose) as DraftPurpose, original);
  return { ...start, ...steps, geometry: steps.done.reduce(applyEdit, original) };
}
