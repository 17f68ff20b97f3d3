import { create } from 'zustand';

import type { CustomIcon, GeoFile, LibraryFolder } from '@core/model/library';
import { openAppLibrary } from '@data/library/appLibrary';
import { listFiles } from '@data/library/fileRows';
import { listFolders } from '@data/library/folderActions';
import { listIcons } from '@data/library/iconActions';
import type { Library } from '@data/library/libraryHandle';
import { readTargetFileId } from '@data/storedTargetFile';

import { attempt, showError } from './noticeStore';

interface LibraryState {
  folders: readonly LibraryFolder[];
  files: readonly GeoFile[];
  icons: readonly CustomIcon[];
  /** The file that features were last saved to. */
  targetFileId: string | null;
}

/** A copy of what is stored, which follows every change. Filled before any screen mounts. */
export const useLibrary = create<LibraryState>(() => ({
  folders: [],
  files: [],
  icons: [],
  targetFileId: null,
}));

export function useLibraryFile(fileId: string): GeoFile | undefined {
  return useLibrary(({ files }) => files.find(({ id }) => id === fileId));
}

/** Unchanged rows, and an unchanged list, stay the same objects, so their readers do not rerun. */
function keepUnchanged<Row extends { id: string }>(
  old: readonly Row[],
  fresh: readonly Row[],
): readonly Row[] {
  const known = new Map(old.map((row) => [row.id, row]));
  const rows = fresh.map((row) => {
    const before = known.get(row.id);
    return before && JSON.stringify(before) === JSON.stringify(row) ? before : row;
  });
  return rows.length === old.length && rows.every((row, at) => row === old[at]) ? old : rows;
}

async function readTree({ db }: Library): Promise<void> {
  const [folders, files, icons] = await Promise.all([
    listFolders(db),
    listFiles(db),
    listIcons(db),
  ]);
  useLibrary.setState((old) => ({
    folders: keepUnchanged(old.folders, folders),
    files: keepUnchanged(old.files, files),
    icons: keepUnchanged(old.icons, icons),
  }));
}

let latestRead: Promise<unknown> = Promise.resolve();
let readWaiting = false;

/** A burst of changes, such as a restore, shares one read after the one that is under way. */
function scheduleRead(library: Library): void {
  if (readWaiting) return;
  readWaiting = true;
  latestRead = latestRead.then(() => {
    readWaiting = false;
    return attempt(() => readTree(library));
  });
}

let stopListening: (() => void) | undefined;

export async function loadLibrary(): Promise<void> {
  const library = await openAppLibrary();
  stopListening?.();
  stopListening = library.events.listen((event) =>
    event.type === 'sweepFailed' ? showError(event.error) : scheduleRead(library),
  );
  await readTree(library);
  useLibrary.setState({ targetFileId: await readTargetFileId() });
}

/** Runs a change, and settles once `useLibrary` shows it. */
export async function changeLibrary<Result>(
  change: (library: Library) => Promise<Result>,
): Promise<Result> {
  const result = await change(await openAppLibrary());
  await latestRead;
  return result;
}
