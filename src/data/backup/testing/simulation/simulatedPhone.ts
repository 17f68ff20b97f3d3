import assert from 'node:assert/strict';

import type { BackupQuestion } from '@core/sync/backupViews';

import type { Sql, SqlDatabase } from '../../../database/sqlDatabase';
import type { Library } from '../../../library/libraryHandle';
import { openNodeConnection } from '../../../node/nodeConnection';
import { memoryBlobs, openTestLibrary } from '../../../testing/testLibrary';
import { BackupEngine } from '../../backupEngine';
import type { Dice } from './dice';
import { tagsIn } from './editLedger';
import type { EditLedger } from './editLedger';
import type { FaultyNetwork } from './faultyNetwork';

export interface World {
  dice: Dice;
  ledger: EditLedger;
  network: FaultyNetwork;
  /** Scales how often a phone stops in mid-task to let others act. */
  pauseRate: number;
  wasRestored: boolean;
  log(line: string): void;
}

const OWNER = { server: 'memory', accountId: 'account', email: 'forester@example.org' };
const PAUSE_CHANCE = { network: 0.25, transaction: 0.15, query: 0.01 };

// Making the tables and preparing their statements anew would be a fifth of a seed's cost.
const spareConnections: Sql[] = [];

/**
 * The real engine on real SQLite. Its task can stop at any request, answer, transaction or query,
 * and only one phone moves at a time, so a seed alone decides how they interleave.
 */
export class SimulatedPhone {
  library!: Library;
  engine!: BackupEngine;
  clock = Date.UTC(2030, 0, 1);
  question: BackupQuestion | null = null;
  /** Runs whenever the task in hand goes on. */
  onResume: (() => Promise<void>) | null = null;

  private readonly connection = spareConnections.pop() ?? openNodeConnection(':memory:');
  private readonly blobs = memoryBlobs();
  private resume: (() => void) | null = null;
  private stopped = { resolve: (): void => {}, reject: (_error: unknown): void => {} };

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {}

  get isBusy(): boolean {
    return this.resume !== null;
  }

  /** After a crash too: the task in hand never goes on, and only what was stored is left. */
  async launch(): Promise<this> {
    const { dice, network, ledger, log } = this.world;
    const { connection, blobs } = this;
    this.resume = this.onResume = this.question = null;
    this.library = await openTestLibrary({
      connection,
      blobs,
      newId: () => dice.uuid(),
      now: () => this.clock,
    });
    await this.library.sweep();

    const { db } = this.library;
    const pausing: SqlDatabase = {
      ...db,
      all: (statement, params) => this.pause('query').then(() => db.all(statement, params)),
      transaction: (work) => this.pause('transaction').then(() => db.transaction(work)),
    };
    this.engine = new BackupEngine(
      { ...this.library, db: pausing },
      {
        onProgress: () => {},
        onNotice: (notice) => {
          log(`  ${this.name} is told ${JSON.stringify(notice)}`);
          if (notice.kind === 'conflict' && !this.world.wasRestored) {
            assert.notEqual(
              network.authorOfHead(notice.id),
              this.name,
              'A phone conflicts with itself',
            );
          }
          if (notice.kind === 'overruled' && notice.what === 'name')
            ledger.noteOverwritten(tagsIn(notice.localName));
        },
      },
    );
    const remote = network.remoteFor(this.name, () => this.pause('network'));
    this.engine.connect({ owner: OWNER, openRemote: () => remote });
    return this;
  }

  /** Runs the task until it ends or pauses. */
  start(task: () => Promise<unknown>): Promise<void> {
    this.onResume = null;
    this.resume = () => {
      task().then(
        () => this.stopped.resolve(),
        (error: unknown) => this.stopped.reject(error),
      );
    };
    return this.advance();
  }

  async advance(): Promise<void> {
    const { resume } = this;
    if (!resume) return;
    this.resume = null;
    await this.onResume?.();
    await new Promise<void>((resolve, reject) => {
      this.stopped = { resolve, reject };
      resume();
    });
  }

  async retire(): Promise<void> {
    const tables = await this.connection.all<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    );
    for (const { name } of tables) await this.connection.run(`DELETE FROM ${name}`);
    spareConnections.push(this.connection);
  }

  private async pause(kind: keyof typeof PAUSE_CHANCE): Promise<void> {
    if (!this.world.dice.chance(PAUSE_CHANCE[kind] * this.world.pauseRate)) return;
    await new Promise<void>((resolve) => {
      this.resume = resolve;
      this.stopped.resolve();
    });
  }
}
