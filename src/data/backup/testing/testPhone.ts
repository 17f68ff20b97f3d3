import type { BackupRemote } from '@core/backupApi/backupRemote';
import { MemoryBackupServer } from '@core/backupApi/testing/memoryBackupServer';
import type { FeatureContent } from '@core/model/feature';
import type { BackupNotice, BackupProgress, ConflictChoice } from '@core/sync/backupViews';

import type { Sql } from '../../database/sqlDatabase';
import { addFeature, updateFeature } from '../../library/featureActions';
import { addFile } from '../../library/fileActions';
import { findFile, listFiles } from '../../library/fileRows';
import type { Library } from '../../library/libraryHandle';
import { openNodeConnection } from '../../node/nodeConnection';
import { memoryBlobs, openTestLibrary, sampleContent } from '../../testing/testLibrary';
import { featuresOf } from '../../testing/transferHelpers';
import { BackupEngine } from '../backupEngine';

type Call = keyof BackupRemote;
type Detour = (deliver: () => Promise<unknown>) => Promise<unknown>;

export class TestPhone {
  library!: Library;
  engine!: BackupEngine;
  clock = Date.UTC(2030, 0, 1);
  readonly notices: BackupNotice[] = [];
  readonly progress: BackupProgress[] = [];
  readonly calls: Call[] = [];

  private readonly blobs = memoryBlobs();
  private readonly detours: { call: Call; detour: Detour }[] = [];

  private constructor(private readonly connection: Sql) {}

  static start(
    remote: BackupRemote,
    connection: Sql = openNodeConnection(':memory:'),
  ): Promise<TestPhone> {
    return new TestPhone(connection).relaunch(remote);
  }

  async relaunch(remote: BackupRemote): Promise<this> {
    const { connection, blobs } = this;
    this.library = await openTestLibrary({ connection, blobs, now: () => this.clock });
    this.engine = new BackupEngine(this.library, {
      onNotice: (notice) => this.notices.push(notice),
      onProgress: (progress) => this.progress.push(progress),
    });
    this.signIn(remote);
    return this;
  }

  signIn(remote: BackupRemote, accountId = 'account'): void {
    const watched = new Proxy(remote, {
      get:
        (target, call: Call) =>
        (...args: unknown[]) => {
          this.calls.push(call);
          const deliver = () => Reflect.apply(target[call], target, args);
          const index = this.detours.findIndex((detour) => detour.call === call);
          return index < 0 ? deliver() : this.detours.splice(index, 1)[0]!.detour(deliver);
        },
    });
    const owner = { server: 'test', accountId, email: `${accountId}@example.org` };
    this.engine.connect({ owner, openRemote: () => watched });
  }

  /** Stands between the phone and the server for the next such call. */
  onNext(call: Call, detour: Detour): void {
    this.detours.push({ call, detour });
  }

  sync() {
    return this.engine.sync();
  }

  async addFile(name: string, featureNames: string[] = [], folderId: string | null = null) {
    const { id } = await addFile(this.library, { name, folderId });
    for (const featureName of featureNames) await this.addPoint(id, featureName);
    return id;
  }

  addPoint(fileId: string, name: string) {
    return addFeature(this.library, fileId, sampleContent({ name }));
  }

  async feature(fileId: string, name: string) {
    return (await featuresOf(this.library, fileId)).find((feature) => feature.name === name)!;
  }

  async edit(fileId: string, name: string, changes: Partial<FeatureContent>) {
    await updateFeature(this.library, await this.feature(fileId, name), changes);
  }

  async stateOf(fileId: string) {
    return (await findFile(this.library.db, fileId))?.syncState;
  }

  /** The names of each file's features, by the file's name. */
  async contents(): Promise<Record<string, string[]>> {
    const contents: Record<string, string[]> = {};
    for (const { id, name } of await listFiles(this.library.db)) {
      contents[name] = (await featuresOf(this.library, id)).map((feature) => feature.name);
    }
    return contents;
  }

  async choose(fileId: string, choice: ConflictChoice) {
    const outcome = await this.engine.choose((await this.engine.describeConflict(fileId))!, choice);
    await this.sync();
    return outcome;
  }
}

export async function syncInTurn(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) {
    const [failure] = (await phone.sync()).failures;
    if (failure) throw failure.error;
  }
}

/** A phone and a tablet that both have the file "Plot" with the waypoint "Oak". */
export async function startPair() {
  const server = new MemoryBackupServer();
  const remote = server.remoteFor();
  const [phone, tablet] = [await TestPhone.start(remote), await TestPhone.start(remote)];
  const plot = await phone.addFile('Plot', ['Oak']);
  await syncInTurn(phone, tablet);
  return { server, remote, phone, tablet, plot };
}
