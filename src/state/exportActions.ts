import { useCallback } from 'react';

import type { JobOptions } from '@core/async/job';
import type { FileFormat, GeoFile } from '@core/model/library';
import { openAppLibrary } from '@data/library/appLibrary';
import type { Library } from '@data/library/libraryHandle';
import { deliverFile } from '@data/sharing/deliverFile';
import type { Destination, OutgoingFile } from '@data/sharing/sharingTypes';
import { adviseExport, exportFile, type ExportAdvice } from '@data/transfer/exportFile';
import { exportFolder } from '@data/transfer/exportFolder';

import { showNotice } from './noticeStore';
import { runTransfer } from './transferJobs';
import { useStoredQuery, type StoredQuery } from './useStoredQuery';

export type { Destination, ExportAdvice };

export function useExportAdvice(fileId: string): StoredQuery<ExportAdvice> {
  return useStoredQuery(
    useCallback((library) => adviseExport(library, fileId), [fileId]),
    useCallback((event) => 'fileId' in event && event.fileId === fileId, [fileId]),
  );
}

function deliver(
  name: string,
  destination: Destination,
  write: (library: Library, job: JobOptions) => Promise<OutgoingFile>,
): Promise<void> {
  return runTransfer('export', name, async (job) => {
    const outgoing = await write(await openAppLibrary(), job);
    if ((await deliverFile(outgoing, destination)) === 'saved') {
      showNotice('library:export.saved', { values: { name: outgoing.name } });
    }
  });
}

export function exportAs(file: GeoFile, format: FileFormat, to: Destination): Promise<void> {
  return deliver(file.name, to, (library, job) => exportFile(library, file.id, format, job));
}

/** Null is the whole library. */
export function exportAsZip(folderId: string | null, name: string): Promise<void> {
  return deliver(name, 'save', (library, job) => exportFolder(library, folderId, name, job));
}
