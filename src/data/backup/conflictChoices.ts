import type { ConflictChoice, ConflictView } from '@core/sync/backupViews';
import { combinePlacements } from '@core/sync/planEntry';

import { changedMeanwhile } from '../library/documentRows';
import { freeFileName, insertFileRow } from '../library/fileRows';
import type { BackupContext } from './backupContext';
import { readConflicting, statesOf, withSides } from './conflicts';
import { changeEntry, removeEntry, withStaged } from './downloads';
import { withBase, writeRecord } from './entryRecords';
import { announceChange } from './localRows';
import { mergeIntoRemote } from './mergeDocuments';
import { uploadAside } from './uploads';

/**
 * Makes the revision shown the base, so that the next upload is conditional on it. Throws
 * `files:changedMeanwhile` if either side is no longer the one shown.
 */
export async function applyChoice(
  context: BackupContext,
  { id, shown, choices }: ConflictView,
  choice: ConflictChoice,
): Promise<void> {
  const { library } = context;
  const found = await readConflicting(context, id);
  const head = found?.record.remote;
  const isShown = head?.rev === shown.rev && (found?.row?.editCount ?? null) === shown.editCount;
  if (!found || !head || !isShown || !choices.includes(choice)) throw changedMeanwhile();

  const givesUpLocal = choice === 'keepRemote' || choice === 'mergeBoth';
  const entry = givesUpLocal ? await uploadAside(context, found) : found;
  const states = statesOf(entry);
  const { base, local, remote } = states;
  if (!local || !remote) {
    if (choice === 'keepLocal') {
      await library.db.transaction((tx) => writeRecord(tx, withBase(entry.record, head)));
      announceChange(library);
    } else if (remote) await changeEntry(context, entry, { target: remote, base: head });
    else await removeEntry(context, entry);
    return;
  }

  const { overruled, ...placement } = combinePlacements(base, local, remote);
  const change = { target: { ...remote, ...placement }, overruled, base: head };
  switch (choice) {
    case 'keepLocal':
      return changeEntry(context, entry, { ...change, target: { ...local, ...placement } });
    case 'keepRemote':
      return changeEntry(context, entry, change);
    case 'keepBoth':
      return withStaged(context, local, (content) =>
        changeEntry(context, entry, {
          target: remote,
          base: head,
          alsoDo: async (tx) => {
            const place = { name: local.name, folderId: local.parentId };
            const name = await freeFileName(tx, place, content.format);
            await insertFileRow(tx, {
              ...place,
              ...content,
              name,
              id: library.newId(),
              updatedAt: library.now(),
            });
          },
        }),
      );
    case 'mergeBoth':
      return withSides(context, states, async (documents) => {
        const { base: from, local: ours, remote: documentId } = documents;
        if (from === null || ours === null || documentId === null) throw changedMeanwhile();
        await mergeIntoRemote(context, { base: from, local: ours, remote: documentId });
        const format = remote.format === 'kml' && local.format === 'kml' ? 'kml' : 'kmz';
        const target = { ...change.target, format } as const;
        await changeEntry(context, entry, { ...change, target, merged: { documentId, format } });
      });
  }
}
