import type { BlobHash } from '@core/model/feature';

import type { ClaimedBlobs } from '../blobs/claimedBlobs';
import type { Sql, SqlDatabase } from '../database/sqlDatabase';

/** Small enough that an edit never waits long behind the sweep. */
const ROWS_PER_STEP = 2000;

/**
 * At launch no job is filling a document and no delete can be undone, so unattached documents go,
 * and deleted features shrink to the text that lay before them.
 */
export async function discardLeftovers(db: SqlDatabase): Promise<void> {
  await db.transaction((tx) =>
    tx.script(`
      UPDATE documents SET discarded = 1 WHERE id NOT IN (SELECT document_id FROM files);
      UPDATE feature_sources SET source = ''
        WHERE source != '' AND key IN (SELECT key FROM features WHERE deleted);
      UPDATE features SET photos = '[]', icon_id = NULL, geometry = zeroblob(8), meta = '{}',
          name = '', folded_name = '', description = ''
        WHERE deleted AND length(geometry) > 8;
    `),
  );
}

export async function sweepStorage(db: SqlDatabase, blobs: ClaimedBlobs): Promise<void> {
  for (const { id } of await db.all<{ id: number }>('SELECT id FROM documents WHERE discarded')) {
    let emptied = false;
    while (!emptied) emptied = await db.transaction((tx) => eraseStep(tx, id));
  }
  await blobs.removeUnused(() => listUsedBlobs(db));
}

async function eraseStep(tx: Sql, documentId: number): Promise<boolean> {
  const step = `SELECT key FROM features WHERE document_id = ? ORDER BY key LIMIT ${ROWS_PER_STEP}`;
  await tx.run(`DELETE FROM feature_sources WHERE key IN (${step})`, [documentId]);
  const { changes } = await tx.run(`DELETE FROM features WHERE key IN (${step})`, [documentId]);
  if (changes === ROWS_PER_STEP) return false;
  await tx.run('DELETE FROM attachments WHERE document_id = ?', [documentId]);
  await tx.run('DELETE FROM document_frames WHERE document_id = ?', [documentId]);
  await tx.run('DELETE FROM documents WHERE id = ?', [documentId]);
  return true;
}

async function listUsedBlobs(sql: Sql): Promise<Set<BlobHash>> {
  const rows = await sql.all<{ hash: BlobHash }>(`
    SELECT original_blob AS hash FROM documents WHERE original_blob IS NOT NULL
    UNION SELECT blob FROM attachments
    UNION SELECT blob FROM icons
    UNION SELECT hash FROM blob_pins
    UNION SELECT substr(icon_id, 7) FROM features WHERE icon_id >= 'image:'
    UNION SELECT photo.value ->> 'blob'
      FROM features INDEXED BY features_with_photos, json_each(photos) AS photo
      WHERE photos != '[]'`);
  return new Set(rows.map((row) => row.hash));
}
