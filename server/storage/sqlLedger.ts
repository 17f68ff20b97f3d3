import { randomBytes } from 'node:crypto';

import type { EntryWrite } from '../../src/core/backupApi/backupRemote';
import { commitToLedger } from '../../src/core/backupApi/ledger';
import type { AccountLedger } from '../../src/core/backupApi/ledger';
import type { HistoryItem, Revision } from '../../src/core/backupApi/manifest';
import { findMissingBlobs } from './accountBlobs';
import { addUsedBytes, chargeQuota, lockAccount } from './accounts';
import type { AccountScope } from './accounts';
import type { RevisionRow } from './serverDatabase';

/** What a revision costs besides its list of parts, so that empty writes count too. */
const ROW_BYTES = 512;
const ROWS_PER_QUERY = 100;

const HISTORY_COLUMNS = [
  'entry_id',
  'seq',
  'rev',
  'anchor',
  'version',
  'name',
  'parent_id',
  'format',
  'deleted',
  'aside',
  'expired',
  'updated_at',
] as const;

export function commitEntry(scope: AccountScope, write: EntryWrite): Promise<Revision> {
  return lockAccount(scope, (locked) => {
    const moment = { now: scope.now(), stamp: randomBytes(9).toString('base64url') };
    return commitToLedger(ledgerOfAccount(locked), write, moment);
  });
}

export function ledgerOfAccount(scope: AccountScope): AccountLedger {
  const { db, accountId } = scope;
  const revisions = db.selectFrom('revisions').where('account_id', '=', accountId);
  const heads = revisions.where('head', '=', 1);
  const updates = db.updateTable('revisions').where('account_id', '=', accountId);
  const newestFirst = (id: string) => revisions.where('entry_id', '=', id).orderBy('seq', 'desc');

  return {
    async find(id, rev) {
      const rows = rev === undefined ? heads : revisions.where('rev', '=', rev);
      const row = await rows.where('entry_id', '=', id).selectAll().executeTakeFirst();
      return row ? revisionOfRow(row) : null;
    },
    async history(id) {
      return (await newestFirst(id).select(HISTORY_COLUMNS).execute()).map(historyItemOfRow);
    },
    async lastUpdatedAt(id) {
      const row = await newestFirst(id).select('updated_at').limit(1).executeTakeFirst();
      return row?.updated_at ?? 0;
    },
    async lastSeq() {
      const row = await revisions.select('seq').orderBy('seq', 'desc').limit(1).executeTakeFirst();
      return row?.seq ?? 0;
    },
    async anchorAt(seq) {
      const row = await revisions.select('anchor').where('seq', '=', seq).executeTakeFirst();
      return row?.anchor ?? null;
    },
    async headsAfter(seq, limit) {
      const rows = heads.selectAll().where('seq', '>', seq).orderBy('seq').limit(limit);
      return (await rows.execute()).map(revisionOfRow);
    },
    async hasLiveChild(id) {
      const children = heads.select('seq').where('parent_id', '=', id).where('deleted', '=', 0);
      return (await children.limit(1).executeTakeFirst()) !== undefined;
    },
    missingBlobs: (hashes) => findMissingBlobs(scope, hashes),
    async append(revision) {
      const row = rowOfRevision(accountId, revision);
      let freesSpace = false;
      if (!revision.aside) {
        const superseded = await updates
          .set({ head: 0, superseded_at: revision.updatedAt })
          .where('entry_id', '=', revision.id)
          .where('superseded_at', 'is', null)
          .returning('deleted')
          .execute();
        freesSpace = revision.deleted && superseded.some(({ deleted }) => !deleted);
      }
      await (freesSpace ? addUsedBytes : chargeQuota)(scope, row.size);
      await db.insertInto('revisions').values(row).execute();
    },
    async expireSupersededBefore(time) {
      const due = await revisions
        .select(['seq', 'size'])
        .where('expired', '=', 0)
        .where('superseded_at', '<', time)
        .execute();
      for (const { seq, size } of due) {
        const emptied = { expired: 1, parts: '{}', size: ROW_BYTES };
        await updates.set(emptied).where('seq', '=', seq).execute();
        await addUsedBytes(scope, ROW_BYTES - size);
      }
    },
    async *allParts() {
      const kept = revisions.select(['seq', 'parts']).where('expired', '=', 0).orderBy('seq');
      for (let after: number | undefined = 0; after !== undefined;) {
        const rows: Pick<RevisionRow, 'seq' | 'parts'>[] = await kept
          .where('seq', '>', after)
          .limit(ROWS_PER_QUERY)
          .execute();
        for (const { parts } of rows) yield JSON.parse(parts);
        after = rows.at(-1)?.seq;
      }
    },
    async blobsStoredBefore(time) {
      const rows = await db
        .selectFrom('blobs')
        .select('hash')
        .where('account_id', '=', accountId)
        .where('stored_at', '<', time)
        .execute();
      return rows.map(({ hash }) => hash);
    },
  };
}

function rowOfRevision(accountId: string, revision: Revision): RevisionRow {
  const parts = JSON.stringify(revision.parts);
  return {
    account_id: accountId,
    seq: revision.seq,
    entry_id: revision.id,
    rev: revision.rev,
    anchor: revision.anchor,
    version: revision.version,
    name: revision.name,
    parent_id: revision.parentId,
    format: revision.format,
    deleted: Number(revision.deleted),
    aside: Number(revision.aside),
    head: Number(!revision.aside),
    expired: 0,
    size: ROW_BYTES + Buffer.byteLength(parts),
    updated_at: revision.updatedAt,
    superseded_at: null,
    parts,
  };
}

function historyItemOfRow(row: Pick<RevisionRow, (typeof HISTORY_COLUMNS)[number]>): HistoryItem {
  return {
    id: row.entry_id,
    version: row.version,
    rev: row.rev,
    name: row.name,
    parentId: row.parent_id,
    format: row.format,
    deleted: row.deleted === 1,
    seq: row.seq,
    anchor: row.anchor,
    updatedAt: row.updated_at,
    aside: row.aside === 1,
    expired: row.expired === 1,
  };
}

function revisionOfRow(row: RevisionRow): Revision {
  return { ...historyItemOfRow(row), parts: JSON.parse(row.parts) };
}
