import type { MetaValues } from '@core/model/feature';
import type { MetaField } from '@core/model/library';

import { writeFields } from './documentRows';
import { beginEdit } from './fileActions';
import { requireFile } from './fileRows';
import type { Library } from './libraryHandle';

/** The distinct values that a file's features hold under a key, each with its count. */
export async function tallyFieldValues(
  library: Library,
  fileId: string,
  key: string,
): Promise<{ value: MetaValues[string]; count: number }[]> {
  const { documentId } = await requireFile(library.db, fileId);
  return library.db.all(
    `SELECT entry.value, count(*) AS count FROM features, json_each(meta) AS entry
     WHERE document_id = ? AND NOT deleted AND entry.key = ? AND entry.value != ''
     GROUP BY entry.value`,
    [documentId, key],
  );
}

/**
 * Changes a file's field definitions. Every value stays, except under `erasedKeys`, which the
 * user has agreed to lose.
 */
export async function changeFields(
  library: Library,
  fileId: string,
  change: (current: MetaField[]) => MetaField[],
  erasedKeys: readonly string[] = [],
): Promise<void> {
  await library.db.transaction(async (tx) => {
    const { documentId, metadataSchema } = await beginEdit(library, tx, fileId);
    await writeFields(tx, documentId, change(metadataSchema));
    for (const key of erasedKeys) {
      await tx.run(
        `UPDATE features SET meta = json_patch(meta, json_object(?, NULL)),
           edited = iif(instr(edited, '"meta"'), edited, json_insert(edited, '$[#]', 'meta'))
         WHERE document_id = ? AND EXISTS (SELECT 1 FROM json_each(meta) AS e WHERE e.key = ?)`,
        [key, documentId, key],
      );
    }
  });
  library.events.emit(erasedKeys.length > 0 ? { type: 'content', fileId } : { type: 'tree' });
}
