import { AppError } from '@core/model/appError';
import { MAX_PHOTOS, type FeatureContent, type FeatureRef, type Photo } from '@core/model/feature';

import type { Sql } from '../database/sqlDatabase';
import { findFeature } from './featurePages';
import { insertRows, patchRow, retireDeletedId, setRowDeleted } from './featureRows';
import { beginEdit } from './fileActions';
import { noLongerThere } from './fileRows';
import type { Library } from './libraryHandle';

type Changes = Partial<FeatureContent>;

/** Runs one edit of a feature as one transaction, which also marks its file as edited. */
export async function editFeature(
  library: Library,
  { fileId, id }: FeatureRef,
  edit: (tx: Sql, documentId: number) => Promise<unknown>,
): Promise<void> {
  await library.db.transaction(async (tx) => {
    await edit(tx, (await beginEdit(library, tx, fileId)).documentId);
  });
  library.events.emit({ type: 'feature', fileId, id });
}

/** `alsoDo` joins the transaction, for work that must happen together with the save or not at all. */
export async function addFeature(
  library: Library,
  fileId: string,
  content: FeatureContent,
  alsoDo?: (tx: Sql) => Promise<unknown>,
): Promise<FeatureRef> {
  const ref = { fileId, id: library.newId() };
  await editFeature(library, ref, async (tx, documentId) => {
    await insertRows(tx, documentId, [{ ...content, id: ref.id, createdAt: library.now() }]);
    await alsoDo?.(tx);
  });
  return ref;
}

/**
 * Saves only the touched fields; a function computes them from the feature as it is stored now.
 * If a download removed the feature while it was open, `asOpened` makes it again.
 */
export function updateFeature(
  library: Library,
  ref: FeatureRef,
  changes: Changes | ((current: FeatureContent) => Changes),
  asOpened?: FeatureContent,
): Promise<void> {
  return editFeature(library, ref, async (tx, documentId) => {
    const stored = await findFeature(tx, documentId, ref.id);
    const current = stored ?? asOpened;
    if (!current) throw noLongerThere();
    if (!stored) {
      await retireDeletedId(tx, documentId, ref.id);
      await insertRows(tx, documentId, [{ ...current, id: ref.id, createdAt: library.now() }]);
    }
    await patchRow(
      tx,
      documentId,
      ref.id,
      typeof changes === 'function' ? changes(current) : changes,
    );
  });
}

export function addPhotos(
  library: Library,
  ref: FeatureRef,
  added: readonly Photo[],
  asOpened?: FeatureContent,
): Promise<void> {
  const withAdded = (current: FeatureContent): Changes => {
    const photos = [...new Map([...current.photos, ...added].map((p) => [p.blob, p])).values()];
    if (photos.length > Math.max(MAX_PHOTOS, current.photos.length)) {
      const message = `A feature holds at most ${MAX_PHOTOS} photos`;
      throw new AppError('files:tooManyPhotos', message, { max: MAX_PHOTOS });
    }
    return { photos };
  };
  return updateFeature(library, ref, withAdded, asOpened);
}

export function deleteFeature(library: Library, ref: FeatureRef): Promise<void> {
  return editFeature(library, ref, (tx, documentId) => setRowDeleted(tx, documentId, ref.id, true));
}

/** Undoes a delete: in its old place if the row is still there, else afresh from `asDeleted`. */
export function restoreFeature(
  library: Library,
  ref: FeatureRef,
  asDeleted: FeatureContent,
): Promise<void> {
  return editFeature(library, ref, async (tx, documentId) => {
    await setRowDeleted(tx, documentId, ref.id, false);
    if (await findFeature(tx, documentId, ref.id)) return;
    await retireDeletedId(tx, documentId, ref.id);
    await insertRows(tx, documentId, [{ ...asDeleted, id: ref.id, createdAt: library.now() }]);
  });
}
