import { MANIFEST_VERSION } from '../backupApi/manifest';
import type { Manifest } from '../backupApi/manifest';
import { isFileFormat, sameContent, sameState, stateOf } from './entryState';
import type { EntryState } from './entryState';

export interface EntryVersions {
  local: EntryState | null;
  /** What this phone and the server last agreed on. */
  base: Manifest | null;
  /** The server's head; null if the server has never heard of the entry. */
  remote: Manifest | null;
}

/** A local rename or move that gave way to another device's. */
export type Overruled = 'name' | 'place';

export type EntryPlan =
  /** Both sides are equal, so the remote becomes the base. */
  | { action: 'adopt' }
  | { action: 'upload' }
  | { action: 'deleteRemote' }
  /** The phone takes `target`. What it keeps of its own changes is uploaded afterwards. */
  | { action: 'download'; target: EntryState; overruled: Overruled[] }
  | { action: 'deleteLocal' }
  | { action: 'conflict' }
  /** A newer app wrote the head, so this one may neither read nor replace it. */
  | { action: 'tooNew' };

/** Compares values, never clocks. */
export function planEntry({ local, base, remote }: EntryVersions): EntryPlan {
  if (!remote) return { action: local ? 'upload' : 'adopt' };
  if (remote.version > MANIFEST_VERSION) return { action: 'tooNew' };

  const before = stateOf(base);
  const theirs = stateOf(remote);
  if (sameState(local, theirs)) return { action: 'adopt' };
  if (base && sameState(before, theirs)) return { action: local ? 'upload' : 'deleteRemote' };
  if (!theirs && sameState(before, local)) return { action: 'deleteLocal' };

  // Folders and icons hold nothing to choose between, so for them an edit simply beats a delete.
  const asksUser = isFileFormat(remote.format);
  if (!theirs) return { action: asksUser ? 'conflict' : 'upload' };
  if (!local) {
    if (before && asksUser) return { action: 'conflict' };
    return { action: 'download', target: theirs, overruled: [] };
  }

  const onlyOurs = before !== null && sameContent(before, theirs);
  const onlyTheirs = before !== null && sameContent(before, local);
  if (asksUser && !onlyOurs && !onlyTheirs && !sameContent(local, theirs)) {
    return { action: 'conflict' };
  }
  const { overruled, ...placement } = combinePlacements(before, local, theirs);
  return {
    action: 'download',
    target: { ...(onlyOurs ? local : theirs), ...placement },
    overruled,
  };
}

export type Placement = Pick<EntryState, 'name' | 'parentId'>;

/** Takes each side's rename and move. Where they clash, the server's stands. */
export function combinePlacements(
  base: Placement | null,
  local: Placement,
  remote: Placement,
): Placement & { overruled: Overruled[] } {
  const overruled: Overruled[] = [];
  const pick = <Key extends keyof Placement>(key: Key, what: Overruled): Placement[Key] => {
    if (base?.[key] === remote[key]) return local[key];
    if (base?.[key] !== local[key] && local[key] !== remote[key]) overruled.push(what);
    return remote[key];
  };
  return { name: pick('name', 'name'), parentId: pick('parentId', 'place'), overruled };
}
