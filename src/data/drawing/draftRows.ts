import { openDraft, type DraftPurpose, type ShapeDraft } from '@core/drawing/shapeDraft';
import { applyEdit } from '@core/drawing/shapeEdits';
import { imageOfIcon } from '@core/model/feature';
import { createGeometryUnpacker, packGeometries } from '@core/model/packGeometry';

import type { Sql } from '../database/sqlDatabase';

type DraftSteps = Pick<ShapeDraft, 'done' | 'undone'>;

/** A feature that is deleted while its shape is edited can be saved again, so its images stay. */
async function pinImages(tx: Sql, purpose: DraftPurpose | null): Promise<void> {
  await tx.run(`DELETE FROM blob_pins WHERE owner = 'draft'`);
  if (purpose?.mode !== 'reshape') return;
  const { photos, iconId } = purpose.content;
  const hashes = [imageOfIcon(iconId), ...photos.map(({ blob }) => blob)].filter(Boolean);
  await tx.run(`REPLACE INTO blob_pins (owner, hash) SELECT 'draft', value FROM json_each(?)`, [
    JSON.stringify(hashes),
  ]);
}

export async function clearDraftRows(tx: Sql): Promise<void> {
  await pinImages(tx, null);
  await tx.script('DELETE FROM draft_shape; DELETE FROM draft_history');
}

/** `stored` is the draft that the rows hold now. If it has the same start, only steps are written. */
export async function writeDraftRows(
  tx: Sql,
  { purpose, original, done, undone }: ShapeDraft,
  stored: ShapeDraft | null,
): Promise<void> {
  if (stored?.original !== original || stored.purpose !== purpose) {
    await pinImages(tx, purpose);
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
