import type { GeoFile } from '@core/model/library';
import { copyAsKml, mergeFiles } from '@data/transfer/combineFiles';

import { changeLibrary } from './libraryContents';
import { showNotice } from './noticeStore';
import { runTransfer } from './transferJobs';

function announce(file: GeoFile | undefined): boolean {
  if (file)
    showNotice('library:created', { values: { name: file.name, count: file.featureCount } });
  return file !== undefined;
}

/** False if it failed or was cancelled. */
export function mergeIntoNewFile(
  fileIds: readonly string[],
  folderId: string | null,
  name: string,
): Promise<boolean> {
  return runTransfer('merge', name, (job) =>
    changeLibrary((library) => mergeFiles(library, fileIds, { name, folderId }, job)),
  ).then(announce);
}

export function copyAsEditable(file: GeoFile): Promise<boolean> {
  return runTransfer('copy', file.name, (job) =>
    changeLibrary((library) => copyAsKml(library, file.id, job)),
  ).then(announce);
}
