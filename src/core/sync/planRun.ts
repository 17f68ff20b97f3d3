import type { EntryFormat } from '../backupApi/manifest';
import { isFileFormat } from './entryState';
import type { EntryPlan } from './planEntry';

export interface PlannedStep {
  id: string;
  format: EntryFormat;
  action: EntryPlan['action'];
  /** The user has already agreed to this deletion. */
  approved: boolean;
}

/** Folder ids to their parents' ids. */
export type FolderTree = ReadonlyMap<string, string | null>;

export interface LibraryShape {
  localTree: FolderTree;
  remoteTree: FolderTree;
  localFileCount: number;
  remoteFileCount: number;
}

export interface MassDeletion {
  /** `deleteLocal` would take files off this phone; `deleteRemote`, off every other device. */
  action: 'deleteLocal' | 'deleteRemote';
  ids: string[];
  fileCount: number;
}

export interface RunPlan {
  steps: PlannedStep[];
  /** Deletions that wait for the user. They are not among the steps. */
  held: MassDeletion[];
}

const MASS_DELETION_MIN_FILES = 5;

// Downloads come first, since they can undo a local move that the server would refuse. Deletions
// come last, after whatever moves out of a deleted folder.
const ACTION_ORDER: EntryPlan['action'][] = [
  'adopt',
  'tooNew',
  'download',
  'upload',
  'conflict',
  'deleteLocal',
  'deleteRemote',
];

/** Orders the steps so that each leaves a valid tree, and holds back a mass deletion. */
export function planRun(steps: PlannedStep[], shape: LibraryShape): RunPlan {
  const held = [
    findMassDeletion(steps, 'deleteLocal', shape.localFileCount),
    findMassDeletion(steps, 'deleteRemote', shape.remoteFileCount),
  ].filter((deletion) => deletion !== null);
  const heldIds = new Set(held.flatMap(({ ids }) => ids));
  const ranked = steps
    .filter(({ id }) => !heldIds.has(id))
    .map((step) => ({ step, phase: ACTION_ORDER.indexOf(step.action), rank: rankOf(step, shape) }))
    .sort((a, b) => a.phase - b.phase || a.rank - b.rank);
  return { steps: ranked.map(({ step }) => step), held };
}

/** The folder and its ancestors, the outermost first. */
export function pathTo(tree: FolderTree, id: string | null): string[] {
  const path: string[] = [];
  // A feed that is read while others write can show a cycle that never existed.
  for (let at = id; at !== null && !path.includes(at); at = tree.get(at) ?? null) path.unshift(at);
  return path;
}

function findMassDeletion(
  steps: PlannedStep[],
  action: MassDeletion['action'],
  libraryFileCount: number,
): MassDeletion | null {
  const deletions = steps.filter((step) => step.action === action && !step.approved);
  const fileCount = deletions.filter(({ format }) => isFileFormat(format)).length;
  if (fileCount < MASS_DELETION_MIN_FILES || fileCount * 2 <= libraryFileCount) return null;
  return { action, ids: deletions.map(({ id }) => id), fileCount };
}

/** Parents before their children, and the other way round for deletions. */
function rankOf({ id, format, action }: PlannedStep, shape: LibraryShape): number {
  const tree = action === 'upload' || action === 'deleteLocal' ? shape.localTree : shape.remoteTree;
  const depth = format === 'folder' ? pathTo(tree, id).length : Number.MAX_SAFE_INTEGER;
  return action === 'deleteLocal' || action === 'deleteRemote' ? -depth : depth;
}
