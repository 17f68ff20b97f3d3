import type { FeatureRef } from '@core/model/feature';

import type { ClaimedBlobs } from '../blobs/claimedBlobs';
import type { SqlDatabase } from '../database/sqlDatabase';

/** Sent after the change is committed. Any change to a file also changes its row in the tree. */
export type LibraryEvent =
  /** Folders or files came, went, or changed their name, place, visibility or backup state. */
  | { type: 'tree' }
  /** A file's whole content was replaced, or many of its features changed. */
  | { type: 'content'; fileId: string }
  /** One feature was added, edited or deleted. */
  | ({ type: 'feature' } & FeatureRef)
  | { type: 'icons' }
  /** Background tidying failed. Nothing is lost, but space was not freed. */
  | { type: 'sweepFailed'; error: unknown };

export interface LibraryEvents {
  emit(event: LibraryEvent): void;
  /** Returns the function that stops listening. */
  listen(listener: (event: LibraryEvent) => void): () => void;
}

export interface Library {
  db: SqlDatabase;
  blobs: ClaimedBlobs;
  events: LibraryEvents;
  /** A random UUID. */
  newId(): string;
  now(): number;
  /** Starts freeing discarded documents and unused bytes, and settles when that is done. */
  sweep(): Promise<void>;
}
