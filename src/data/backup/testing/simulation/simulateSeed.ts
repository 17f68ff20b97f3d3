import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { hashOfBytes } from '@core/backupApi/testing/memoryBackupServer';
import type { ServerSnapshot } from '@core/backupApi/testing/memoryBackupServer';

import { listFiles } from '../../../library/fileRows';
import { listConflicts } from '../../conflicts';
import { listUnsettledIds } from '../../entryRecords';
import { readLocalTree } from '../../localRows';
import { pictureOf } from '../libraryPicture';
import { Dice } from './dice';
import { EditLedger, tagsOn } from './editLedger';
import { FaultyNetwork, reachesTop } from './faultyNetwork';
import { SimulatedPhone } from './simulatedPhone';
import type { World } from './simulatedPhone';
import { EDIT_WEIGHTS, makeEdit } from './userEdits';
import type { EditKind } from './userEdits';
import { startTask, TASK_WEIGHTS } from './userTasks';

const TICKS = 90;
const MAX_SETTLING_ROUNDS = 40;
const DAY_MS = 24 * 60 * 60 * 1000;
const MISHAP_WEIGHTS = {
  crash: 4,
  lateMessage: 4,
  copyServer: 3,
  restoreServer: 2,
  emptyServer: 0.3,
  jumpClocks: 1,
  toggleQuota: 0.5,
};

/** Runs three phones through one seed and throws if a promise is broken. Returns a digest of all that happened. */
export async function simulateSeed(seed: number, print?: (line: string) => void): Promise<string> {
  const lines: string[] = [];
  const log = (line: string): void => {
    lines.push(line);
    print?.(line);
  };
  const [dice, ledger] = [new Dice(seed), new EditLedger()];
  const world: World = {
    dice,
    ledger,
    network: new FaultyNetwork(dice, ledger, log),
    pauseRate: 0,
    wasRestored: false,
    log,
  };
  const phones = ['A', 'B', 'C'].map((name) => new SimulatedPhone(name, world));
  const fresh = new SimulatedPhone('fresh', world);
  try {
    for (const phone of phones) await phone.launch();
    await shareLibrary(world, phones);
    await runAmok(world, phones);
    await settle(world, phones);
    log(JSON.stringify(await checkOutcome(world, phones, await fresh.launch())));
    return hashOfBytes(lines.join('\n'));
  } finally {
    for (const phone of [...phones, fresh]) await phone.retire();
  }
}

async function shareLibrary(world: World, phones: SimulatedPhone[]): Promise<void> {
  const counts: [EditKind, number][] = [
    ['addFolder', 3],
    ['addFile', world.dice.chance(0.1) ? 6 : 2],
    ['addFeature', 3],
  ];
  for (const [kind, count] of counts) {
    for (let made = 0; made < count; made++)
      await makeEdit(world, phones[0] as SimulatedPhone, kind);
  }
  for (const phone of phones) await startTask(world, phone, 'sync');
}

async function runAmok(world: World, phones: SimulatedPhone[]): Promise<void> {
  const { dice, network } = world;
  const { server } = network;
  const [nextEdit, nextTask] = [dice.skew(EDIT_WEIGHTS), dice.skew(TASK_WEIGHTS)];
  const nextMishap = dice.skew(MISHAP_WEIGHTS);
  const copies: ServerSnapshot[] = [server.snapshot()];
  world.pauseRate = dice.pick([0.2, 0.5, 1]) ?? 1;
  network.faultRate = dice.pick([0, 0.03, 0.1]) ?? 0;

  for (let tick = 0; tick < TICKS; tick++) {
    const phone = dice.pick(phones) as SimulatedPhone;
    const roll = dice.fraction();
    if (roll < 0.25) await makeEdit(world, phone, nextEdit());
    else if (roll > 0.33 && phone.isBusy) await phone.advance();
    else if (roll > 0.65) await startTask(world, phone, nextTask());
    else if (roll <= 0.33) {
      const mishap = nextMishap();
      world.log(`${mishap} (${phone.name})`);
      if (mishap === 'crash') await phone.launch();
      if (mishap === 'lateMessage') await network.deliverLateMessage();
      if (mishap === 'copyServer') copies.push(server.snapshot());
      if (mishap === 'restoreServer') server.restore(dice.pick(copies));
      if (mishap === 'emptyServer') server.restore();
      world.wasRestored ||= mishap === 'restoreServer' || mishap === 'emptyServer';
      if (mishap === 'toggleQuota') server.quotaBytes = server.quotaBytes > 0 ? 0 : Infinity;
      if (mishap === 'jumpClocks') {
        phone.clock += (dice.below(2000) - 1000) * DAY_MS;
        server.now += (dice.below(130) - 30) * DAY_MS;
        await server.sweep();
      }
    }
    if (roll > 0.33 && !phone.isBusy) await checkTree(phone);
  }
}

/** With the faults gone, users sync and decide until a whole round changes nothing. */
async function settle(world: World, phones: SimulatedPhone[]): Promise<void> {
  const { network } = world;
  world.pauseRate = network.faultRate = 0;
  network.server.quotaBytes = Infinity;
  for (const phone of phones) await phone.advance();
  while (await network.deliverLateMessage());

  for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
    const writes = network.server.revisionsOf().length;
    let undecided = false;
    for (const phone of phones) {
      await startTask(world, phone, 'decide');
      undecided ||= phone.question !== null || (await listConflicts(phone.library.db)).length > 0;
    }
    if (!undecided && writes === network.server.revisionsOf().length) return;
  }
  assert.fail('The phones never settle');
}

async function checkOutcome(
  world: World,
  phones: SimulatedPhone[],
  fresh: SimulatedPhone,
): Promise<object> {
  const { network, ledger } = world;
  assert.equal((await fresh.engine.sync()).failures.length, 0, 'A fresh phone cannot restore all');
  const restored = await pictureOf(fresh.library);
  const lost = ledger.listLost(await tagsOn(fresh.library));
  assert.ok(lost.length === 0, `Edits are lost: ${lost}`);

  for (const phone of [...phones, fresh]) {
    const { name, library, engine } = phone;
    const requests = network.requestCount;
    await engine.sync();
    assert.equal(network.requestCount, requests + 1, `${name} still finds work`);
    assert.equal((await listUnsettledIds(library.db)).length, 0, `${name} has unsettled entries`);
    assert.ok(
      (await listFiles(library.db)).every((file) => file.syncState === 'synced'),
      `${name} shows unsynced files`,
    );
    await checkTree(phone);
    const picture = await pictureOf(library);
    if (isDeepStrictEqual(picture, restored)) continue;
    world.log(`${JSON.stringify(picture)}\n${JSON.stringify(restored)}`);
    assert.fail(`${name} differs from a fresh phone`);
  }
  return restored;
}

async function checkTree({ name, library: { db } }: SimulatedPhone): Promise<void> {
  const tree = await readLocalTree(db);
  const places = await db.all<{ id: string | null }>(
    'SELECT folder_id AS id FROM files UNION SELECT id FROM folders',
  );
  for (const { id } of places) {
    assert.ok(reachesTop(tree, id), `${name} has a cycle or an orphan`);
  }
}
