import type { DrawableFeature, Feature, FeatureListing, FeatureRef } from '@core/model/feature';
import { searchKeyOf } from '@core/model/names';

import { findFeature, pageDrawables } from './featurePages';
import { findFile } from './fileRows';
import type { Library } from './libraryHandle';

const LISTING = `features.id, files.id AS fileId, kind, features.name, color, icon_id AS iconId`;

export async function readFeature(library: Library, ref: FeatureRef): Promise<Feature | null> {
  const file = await findFile(library.db, ref.fileId);
  const feature = file && (await findFeature(library.db, file.documentId, ref.id));
  return feature && { ...feature, fileId: ref.fileId };
}

/** A file's features for the map, a page at a time. A `content` event means: start again. */
export async function* readDrawables(
  library: Library,
  fileId: string,
): AsyncGenerator<DrawableFeature[]> {
  const file = await findFile(library.db, fileId);
  if (file) yield* pageDrawables(library.db, file.documentId, fileId);
}

/** A page of a file's features in document order. `after` is the last row's `key`, or 0. */
export function listFeatures(
  library: Library,
  fileId: string,
  after: number,
  limit: number,
): Promise<(FeatureListing & { key: number })[]> {
  return library.db.all(
    `SELECT key, ${LISTING} FROM files JOIN features USING (document_id)
     WHERE files.id = ? AND key > ? AND NOT deleted ORDER BY key LIMIT ?`,
    [fileId, after, limit],
  );
}

/**
 * Features of every file whose name holds the text, ignoring case and accents. Names that start
 * with it come first, straight from the index; the rest take a walk through that index.
 */
export async function searchFeatures(
  library: Library,
  text: string,
  limit: number,
): Promise<FeatureListing[]> {
  const folded = searchKeyOf(text.trim());
  if (!folded) return [];
  const find = (where: string, params: string[], count: number): Promise<FeatureListing[]> =>
    library.db.all(
      `SELECT ${LISTING} FROM features INDEXED BY features_by_name CROSS JOIN files USING (document_id)
       WHERE ${where} AND NOT deleted ORDER BY folded_name LIMIT ?`,
      [...params, count],
    );
  const range = [folded, `${folded}\u{10ffff}`];
  const starting = await find('folded_name >= ? AND folded_name < ?', range, limit);
  if (starting.length === limit) return starting;
  const holding = await find('instr(folded_name, ?) > 1', [folded], limit - starting.length);
  return [...starting, ...holding];
}
