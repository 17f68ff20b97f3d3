import type { FeatureContent, FeatureField } from '@core/model/feature';
import type { FeatureIdentity } from '@core/model/featureIds';
import { kindOfGeometry } from '@core/model/geometry';
import { searchKeyOf } from '@core/model/names';
import { packGeometries } from '@core/model/packGeometry';

import type { Sql, SqlValue } from '../database/sqlDatabase';
import type { DocumentId } from './documentRows';

// These write to any document inside the caller's transaction. They mark no file as edited.

export interface NewRow extends FeatureContent, FeatureIdentity {
  lead?: string | null;
  source?: string | null;
  edited?: FeatureField[];
}

/** Appends features. They cross to SQLite as one JSON text and one blob, however many they are. */
export async function insertRows(tx: Sql, documentId: DocumentId, rows: NewRow[]): Promise<void> {
  const [top] = await tx.all<{ key: number | null }>('SELECT max(key) AS key FROM features');
  const firstKey = (top?.key ?? 0) + 1;
  const { bytes, offsets } = packGeometries(rows.map((row) => row.geometry));
  const values = rows.map((row, index) => [
    row.id,
    row.edited ?? [],
    row.createdAt,
    kindOfGeometry(row.geometry),
    row.name,
    searchKeyOf(row.name),
    row.color,
    row.iconId,
    row.photos,
    row.meta,
    row.description,
    offsets[index],
    offsets[index + 1],
  ]);
  await tx.run(
    `WITH batch AS MATERIALIZED (SELECT key, jsonb(value) AS value FROM json_each(?))
     INSERT INTO features (key, document_id, id, edited, created_at, kind, name, folded_name, color,
       icon_id, photos, meta, description, geometry)
     SELECT ? + key, ?, value ->> 0, value -> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value -> 8, value -> 9, value ->> 10,
       substr(?, 1 + (value ->> 11), (value ->> 12) - (value ->> 11))
     FROM batch`,
    [JSON.stringify(values), firstKey, documentId, bytes],
  );
  if (rows.some((row) => row.source)) {
    await tx.run(
      'INSERT INTO feature_sources SELECT ? + key, value ->> 0, value ->> 1 FROM json_each(?)',
      [firstKey, JSON.stringify(rows.map((row) => [row.lead, row.source]))],
    );
  }
  await addToCount(tx, documentId, rows.length);
}

/** Changes the given fields of a feature, and says whether the document has it. */
export async function patchRow(
  tx: Sql,
  documentId: DocumentId,
  id: string,
  changes: Partial<FeatureContent>,
): Promise<boolean> {
  const [row] = await tx.all<{ key: number; edited: string }>(
    'SELECT key, edited FROM features WHERE document_id = ? AND id = ? AND NOT deleted',
    [documentId, id],
  );
  if (!row) return false;
  if (changes.photos) await releasePhotos(tx, documentId, row.key);

  const touched = (Object.keys(changes) as FeatureField[]).filter((f) => changes[f] !== undefined);
  const edited = [...new Set([...(JSON.parse(row.edited) as FeatureField[]), ...touched])].sort();
  const columns = Object.entries<SqlValue | undefined>({
    ...columnsOf(changes),
    edited: JSON.stringify(edited),
  }).filter((column): column is [string, SqlValue] => column[1] !== undefined);
  await tx.run(`UPDATE features SET ${columns.map(([name]) => `${name} = ?`)} WHERE key = ?`, [
    ...columns.map(([, value]) => value),
    row.key,
  ]);
  return true;
}

/** Deletes a feature or brings it back, and says whether that changed anything. */
export async function setRowDeleted(
  tx: Sql,
  documentId: DocumentId,
  id: string,
  deleted: boolean,
): Promise<boolean> {
  // A feature deleted before this launch has shrunk to an empty geometry, and cannot come back.
  const [row] = await tx.all<{ key: number }>(
    `UPDATE features SET deleted = NOT deleted
     WHERE document_id = ? AND id = ? AND deleted != ? AND length(geometry) > 8 RETURNING key`,
    [documentId, id, Number(deleted)],
  );
  if (!row) return false;
  await releasePhotos(tx, documentId, row.key);
  await addToCount(tx, documentId, deleted ? -1 : 1);
  return true;
}

/** Frees the id of a deleted feature, so that the feature can be inserted afresh. */
export async function retireDeletedId(tx: Sql, documentId: DocumentId, id: string): Promise<void> {
  await tx.run(`UPDATE features SET id = '#' || key WHERE document_id = ? AND id = ? AND deleted`, [
    documentId,
    id,
  ]);
}

function columnsOf(changes: Partial<FeatureContent>): Record<string, SqlValue | undefined> {
  const { geometry, meta, photos } = changes;
  // SQLite's bindings end a text at its first NUL, which XML cannot hold either.
  const name = changes.name?.replaceAll('\0', '');
  return {
    name,
    folded_name: name && searchKeyOf(name),
    description: changes.description?.replaceAll('\0', ''),
    color: changes.color,
    icon_id: changes.iconId,
    kind: geometry && kindOfGeometry(geometry),
    geometry: geometry && packGeometries([geometry]).bytes,
    meta: meta && JSON.stringify(meta),
    photos: photos && JSON.stringify(photos),
  };
}

async function releasePhotos(tx: Sql, documentId: DocumentId, key: number): Promise<void> {
  await tx.run(
    `UPDATE attachments SET released = 1 WHERE document_id = ? AND blob IN
       (SELECT photo.value ->> 'blob' FROM features, json_each(photos) AS photo
        WHERE features.key = ?)`,
    [documentId, key],
  );
}

async function addToCount(tx: Sql, documentId: DocumentId, added: number): Promise<void> {
  await tx.run('UPDATE documents SET feature_count = feature_count + ? WHERE id = ?', [
    added,
    documentId,
  ]);
}
