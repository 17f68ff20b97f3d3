import { BackupRefusal } from '@core/backupApi/problems';

import { listFiles } from '../../../library/fileRows';
import { hasCode } from '../../backupErrors';
import { listConflicts } from '../../conflicts';
import { listRecentlyDeleted } from '../../fileHistory';
import { tagsOn } from './editLedger';
import type { SimulatedPhone, World } from './simulatedPhone';

export const TASK_WEIGHTS = { sync: 10, decide: 5, restoreVersion: 0.5, restoreDeleted: 0.5 };

export type TaskKind = keyof typeof TASK_WEIGHTS;

/** Starts one of the user's backup actions. It may fail, but only in ways that the faults explain. */
export function startTask(world: World, phone: SimulatedPhone, kind: TaskKind): Promise<void> {
  world.log(`${phone.name} starts ${kind}`);
  const task = { sync, decide, restoreVersion, restoreDeleted }[kind];
  return phone.start(() => task(world, phone).catch(requireExplained));
}

async function sync(_world: World, phone: SimulatedPhone): Promise<void> {
  const { failures, question } = await phone.engine.sync();
  phone.question = question;
  for (const { error } of failures) requireExplained(error);
}

/** Answers the open question or one conflict at random, and syncs. */
async function decide(world: World, phone: SimulatedPhone): Promise<void> {
  const { dice, ledger, network } = world;
  const { engine, library, question } = phone;
  if (question?.kind === 'massDeletion')
    await engine.answerMassDeletion(question, dice.chance(0.5));

  const conflict = dice.pick(await listConflicts(library.db));
  const view = conflict && (await engine.describeConflict(conflict.id));
  const choice = view && (view.merge && dice.chance(0.4) ? 'mergeBoth' : dice.pick(view.choices));
  if (view && choice) {
    world.log(`${phone.name} chooses ${choice} for ${view.id}`);
    if (choice === 'keepLocal')
      ledger.noteChosenAgainst(network.tagsOfRev.get(view.shown.rev) ?? []);
    if (choice === 'keepRemote') ledger.noteChosenAgainst(await tagsOn(library, view.id));
    // The screen stays open while a run goes on, and the user may edit before tapping.
    if (dice.chance(0.3)) await sync(world, phone);
    await engine.choose(view, choice);
  }
  await sync(world, phone);
}

async function restoreVersion({ dice, ledger }: World, phone: SimulatedPhone): Promise<void> {
  const file = dice.pick(await listFiles(phone.library.db));
  const versions = file ? await phone.engine.listVersions(file.id) : [];
  const version = dice.pick(versions.filter(({ restorable }) => restorable));
  if (!version) return;
  phone.onResume = async () => ledger.noteChosenAgainst(await tagsOn(phone.library, version.id));
  await phone.onResume();
  await phone.engine.restoreVersion(version.id, version.rev);
}

async function restoreDeleted({ dice }: World, phone: SimulatedPhone): Promise<void> {
  const file = dice.pick(await listRecentlyDeleted(phone.library.db));
  if (file) await phone.engine.restoreVersion(file.id);
}

function requireExplained(error: unknown): void {
  const isFault = hasCode(
    error,
    'backup:unreachable',
    'backup:damagedDownload',
    'backup:notBackedUp',
    'files:changedMeanwhile',
    'files:gone',
  );
  if (!isFault && !(error instanceof BackupRefusal && error.problem.error !== 'invalid'))
    throw error;
}
