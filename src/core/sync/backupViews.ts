import type { HistoryItem } from '../backupApi/manifest';
import type { MergePreview, SideChanges } from './conflictSummary';
import type { Overruled } from './planEntry';
import type { MassDeletion } from './planRun';

export type ConflictChoice = 'keepLocal' | 'keepRemote' | 'keepBoth' | 'mergeBoth';

export interface ConflictListing {
  id: string;
  name: string;
  /** A file that was deleted on this phone has no Library row, only this listing. */
  deletedOn: 'local' | 'remote' | null;
}

export interface ConflictSide {
  name: string;
  deleted: boolean;
  /** Milliseconds since 1970, by the phone's clock or the server's. Null for a local deletion. */
  savedAt: number | null;
  renamed: boolean;
  moved: boolean;
  fieldsChanged: boolean;
  /** Null if this side is deleted, or if a side cannot be read. */
  changes: SideChanges | null;
}

export interface ConflictView {
  id: string;
  /** The two versions shown. A choice holds only for them. */
  shown: { rev: string; editCount: number | null };
  /** Without a base, `added` means "only on this side", and `changed` "differs from the other". */
  hasBase: boolean;
  local: ConflictSide;
  remote: ConflictSide;
  choices: ConflictChoice[];
  /** What `mergeBoth` would give; null if it is not among the choices. */
  merge: MergePreview | null;
}

/** After `changed`, a side has moved on since it was shown: load the conflict and ask again. */
export type ChoiceOutcome = 'resolved' | 'changed';

/** Newest first. An `aside` is a device's side of a conflict. */
export interface FileVersion extends HistoryItem {
  /** The server's head. */
  current: boolean;
  restorable: boolean;
}

export interface DeletedFile {
  id: string;
  name: string;
  format: HistoryItem['format'];
  deletedAt: number;
}

/** Until it is answered, the deletions wait, or for `otherAccount` the whole backup does. */
export type BackupQuestion =
  | ({ kind: 'massDeletion' } & MassDeletion)
  | { kind: 'otherAccount'; previousEmail: string; previousServer: string; fileCount: number };

export type BackupNotice =
  | { kind: 'overruled'; what: Overruled; name: string; localName: string }
  | { kind: 'conflict'; id: string; name: string }
  | { kind: 'serverRestored' };

export interface BackupProgress {
  direction: 'upload' | 'download';
  name: string;
  /** Entries finished and planned in this pass. */
  done: number;
  total: number;
  /** Of the entry in hand, from 0 to 1. */
  fraction: number;
}

/** An entry that the last run could not transfer. The others went on. */
export interface EntryFailure {
  id: string;
  name: string;
  error: unknown;
}
