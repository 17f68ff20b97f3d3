import { isRefusal } from '@core/backupApi/problems';
import type {
  ConflictChoice,
  ConflictListing,
  ConflictSide,
  ConflictView,
} from '@core/sync/backupViews';
import { emptySummary, tallyFeature } from '@core/sync/conflictSummary';
import type { ConflictSummary } from '@core/sync/conflictSummary';
import { stateOf } from '@core/sync/entryState';
import type { EntryState } from '@core/sync/entryState';
import { sameDefinitions } from '@core/sync/mergeFeatures';

import type { Sql } from '../database/sqlDatabase';
import { readDocumentHead } from '../library/documentRows';
import type { DocumentId } from '../library/documentRows';
import type { BackupContext } from './backupContext';
import { hasCode } from './backupErrors';
import { withStaged } from './downloads';
import { readEntry } from './entryVersions';
import type { Entry } from './entryVersions';
import { walkFeatures } from './featureWalk';

type Side = 'base' | 'local' | 'remote';
type Comparison = ConflictSummary & { fieldsChanged: Record<'local' | 'remote', boolean> };

export function listConflicts(sql: Sql): Promise<ConflictListing[]> {
  return sql.all(
    `SELECT id, record ->> '$.conflict.name' AS name, record ->> '$.conflict.deletedOn' AS deletedOn
     FROM backup_entries WHERE in_conflict ORDER BY name, id`,
  );
}

/** Null unless the entry is in a conflict that can be decided now. */
export async function readConflicting(context: BackupContext, id: string): Promise<Entry | null> {
  const entry = await readEntry(context, id);
  const { doubted, pending } = entry.record;
  return entry.plan.action === 'conflict' && !doubted && !pending ? entry : null;
}

export function statesOf({ local, record }: Entry): Record<Side, EntryState | null> {
  return { base: stateOf(record.base), local, remote: stateOf(record.remote) };
}

export async function describeConflict(
  context: BackupContext,
  id: string,
): Promise<ConflictView | null> {
  const entry = await readConflicting(context, id);
  const head = entry?.record.remote;
  if (!entry || !head) return null;
  const states = statesOf(entry);
  const { base, local, remote } = states;
  const comparison = await withSides(context, states, (documents) =>
    compare(context, documents),
  ).catch((error: unknown) => {
    if (hasCode(error, 'backup:unreadableDownload') || isRefusal(error, 'notFound')) return null;
    throw error;
  });

  const describeSide = (side: 'local' | 'remote', savedAt: number | null): ConflictSide => {
    const state = states[side];
    return {
      name: (state ?? base ?? head).name,
      deleted: state === null,
      savedAt,
      renamed: !!state && !!base && state.name !== base.name,
      moved: !!state && !!base && state.parentId !== base.parentId,
      fieldsChanged: comparison?.fieldsChanged[side] ?? false,
      changes: state && (comparison?.[side] ?? null),
    };
  };
  const merges = [base, local, remote].every((state) => state && state.format !== 'gpx');
  const merge = merges ? (comparison?.merge ?? null) : null;
  const choices: ConflictChoice[] = ['keepLocal', 'keepRemote'];
  if (local && remote) choices.push('keepBoth');
  if (merge) choices.push('mergeBoth');
  return {
    id,
    shown: { rev: head.rev, editCount: entry.row?.editCount ?? null },
    hasBase: base !== null,
    local: describeSide('local', entry.row?.updatedAt ?? null),
    remote: describeSide('remote', head.updatedAt),
    choices,
    merge,
  };
}

/**
 * Lends all three versions as documents. The local one is read back from its parts too, so that
 * writing and reading, which round numbers and trim text, never look like an edit.
 */
export function withSides<T>(
  context: BackupContext,
  states: Record<Side, EntryState | null>,
  work: (documents: Record<Side, DocumentId | null>) => Promise<T>,
): Promise<T> {
  const lend = (side: Side, next: (id: DocumentId | null) => Promise<T>): Promise<T> => {
    const state = states[side];
    return state ? withStaged(context, state, ({ documentId }) => next(documentId)) : next(null);
  };
  return lend('remote', (remote) =>
    lend('base', (base) => lend('local', (local) => work({ base, local, remote }))),
  );
}

async function compare(
  { library: { db }, pace }: BackupContext,
  documents: Record<Side, DocumentId | null>,
): Promise<Comparison> {
  const summary = emptySummary();
  for await (const page of walkFeatures(db, documents, pace)) {
    for (const versions of page) {
      await pace();
      tallyFeature(summary, versions.id, versions);
    }
  }
  const differs = async (before: DocumentId | null, after: DocumentId | null): Promise<boolean> =>
    before !== null &&
    after !== null &&
    !sameDefinitions(
      (await readDocumentHead(db, before)).fields,
      (await readDocumentHead(db, after)).fields,
    );
  const { base, local, remote } = documents;
  const fieldsChanged = {
    local: await differs(base ?? remote, local),
    remote: await differs(base ?? local, remote),
  };
  return { ...summary, fieldsChanged };
}
