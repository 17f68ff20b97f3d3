import assert from 'node:assert/strict';

import type { BackupRemote, EntryWrite } from '@core/backupApi/backupRemote';
import type { Revision } from '@core/backupApi/manifest';
import { BackupRefusal, refuseRequest } from '@core/backupApi/problems';
import { MemoryBackupServer } from '@core/backupApi/testing/memoryBackupServer';
import { collectBytes, streamBytes } from '@core/bytes/byteSource';
import { pathTo } from '@core/sync/planRun';
import type { FolderTree } from '@core/sync/planRun';

import { UnreachableError } from '../../backupErrors';
import type { Dice } from './dice';
import { tagsIn, tagsInKml } from './editLedger';
import type { EditLedger } from './editLedger';

const FAULTS = { dropRequest: 2, dropAnswer: 4, delay: 3, repeat: 3, refuse: 1, garble: 1 };

export function reachesTop(tree: FolderTree, id: string | null): boolean {
  const [outermost] = pathTo(tree, id);
  return !outermost || tree.get(outermost) === null;
}

/** The server, and the road to it, on which messages are lost, repeated and delayed. */
export class FaultyNetwork {
  readonly server = new MemoryBackupServer();
  /** The tags in every revision that the server has ever accepted, by rev. */
  readonly tagsOfRev = new Map<string, string[]>();
  faultRate = 0;
  requestCount = 0;

  private readonly authors = new Map<string, string | null>();
  private readonly direct = this.server.remoteFor();
  private readonly late: (() => Promise<unknown>)[] = [];
  private readonly nextFault: () => keyof typeof FAULTS;

  constructor(
    private readonly dice: Dice,
    private readonly ledger: EditLedger,
    private readonly log: (line: string) => void,
  ) {
    this.nextFault = dice.skew(FAULTS);
  }

  /** `pause` is awaited before a request arrives and before its answer does. */
  remoteFor(phoneName: string, pause: () => Promise<void>): BackupRemote {
    const { direct } = this;
    const send = async <T>(deliver: () => Promise<T>, garble?: () => T): Promise<T> => {
      this.requestCount++;
      await pause();
      const fault = this.dice.chance(this.faultRate) ? this.nextFault() : null;
      if (fault) this.log(`  ${fault}`);
      if (fault === 'delay' || fault === 'repeat') this.late.push(deliver);
      if (fault === 'delay' || fault === 'dropRequest') throw new UnreachableError();
      if (fault === 'refuse')
        throw refuseRequest(this.dice.chance(0.5) ? 'signedOut' : 'serverFault');
      if (fault === 'garble' && garble) return garble();
      const [answer] = await Promise.allSettled([deliver()]);
      await pause();
      if (fault === 'dropAnswer') throw new UnreachableError();
      if (answer.status === 'rejected') throw answer.reason;
      return answer.value;
    };
    return {
      commit: (write) => {
        this.authors.set(write.manifest.rev, phoneName);
        return send(() => this.commit(write));
      },
      listChanges: (query) => send(() => direct.listChanges(query)),
      getRevision: (id, rev) => send(() => direct.getRevision(id, rev)),
      listHistory: (id) => send(() => direct.listHistory(id)),
      hasBlob: (hash) => send(() => direct.hasBlob(hash)),
      putBlob: (hash, source) => send(() => direct.putBlob(hash, source)),
      getBlob: (hash) =>
        send(
          () => direct.getBlob(hash),
          () => streamBytes(new TextEncoder().encode('<kml/>')),
        ),
    };
  }

  /** False if nothing is under way. */
  async deliverLateMessage(): Promise<boolean> {
    const [deliver] = this.late.splice(this.dice.below(this.late.length), 1);
    await deliver?.().catch((error: unknown) => {
      if (!(error instanceof BackupRefusal)) throw error;
    });
    return deliver !== undefined;
  }

  /** Null if the write was refused, and only a late copy of it got through. */
  authorOfHead(id: string): string | null {
    const head = this.server
      .revisionsOf()
      .findLast((revision) => revision.id === id && !revision.aside);
    return (head && this.authors.get(head.rev)) ?? null;
  }

  private checkTree(): void {
    const tree = new Map<string, string | null>();
    for (const { id, parentId, deleted, aside } of this.server.revisionsOf()) {
      if (aside) continue;
      if (deleted) tree.delete(id);
      else tree.set(id, parentId);
    }
    assert.ok(
      [...tree.keys()].every((id) => reachesTop(tree, id)),
      'The server has a cycle or an orphan',
    );
  }

  private async commit(write: EntryWrite): Promise<Revision> {
    const revision = await this.direct.commit(write).catch((error: unknown) => {
      this.authors.set(write.manifest.rev, null);
      throw error;
    });
    const { id, rev, name, seq, parts, deleted, aside, parentId } = revision;
    this.checkTree();
    if (this.tagsOfRev.has(rev)) return revision;
    const main = parts['doc.kml'] ?? parts['doc.gpx'];
    const text = main
      ? Buffer.from(await collectBytes(await this.direct.getBlob(main))).toString()
      : '';
    const tags = [...tagsIn(name), ...tagsInKml(text)];
    this.log(
      `  commit ${seq} ${id} in ${parentId}${aside ? ' aside' : ''}${deleted ? ' deleted' : ''} ${tags}`,
    );
    tags.push(...Object.values(parts));
    this.tagsOfRev.set(rev, tags);
    this.ledger.noteStored(tags);
    return revision;
  }
}
