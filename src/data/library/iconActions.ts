import { streamBytes } from '@core/bytes/byteSource';
import type { CustomIcon } from '@core/model/library';
import { checkName } from '@core/model/names';

import type { Sql } from '../database/sqlDatabase';
import type { Library } from './libraryHandle';

export function listIcons(sql: Sql): Promise<CustomIcon[]> {
  return sql.all('SELECT id, name, blob FROM icons ORDER BY name, id');
}

/** Adding the same picture again gives the icon that is already there. */
export async function addIcon(
  library: Library,
  name: string,
  png: Uint8Array,
): Promise<CustomIcon> {
  const added = {
    id: library.newId(),
    name: checkName(name),
    blob: await library.blobs.put(streamBytes(png)),
  };
  const icon = await library.db.transaction(async (tx) => {
    const known = (await listIcons(tx)).find(({ blob }) => blob === added.blob);
    if (known) return known;
    await tx.run('INSERT INTO icons (id, name, blob) VALUES (?, ?, ?)', [
      added.id,
      added.name,
      added.blob,
    ]);
    return added;
  });
  library.events.emit({ type: 'icons' });
  return icon;
}

export async function countIconUses(library: Library, icon: CustomIcon): Promise<number> {
  const [row] = await library.db.all<{ count: number }>(
    `SELECT count(*) AS count FROM features JOIN files USING (document_id)
     WHERE icon_id >= 'image:' AND icon_id = ? AND NOT deleted`,
    [`image:${icon.blob}`],
  );
  return row?.count ?? 0;
}

/** Takes an icon off the list. Features that use it keep their picture, so no file changes. */
export async function eraseIcon(library: Library, id: string): Promise<void> {
  await library.db.run('DELETE FROM icons WHERE id = ?', [id]);
  library.events.emit({ type: 'icons' });
}
