import { openPackage, sumBytes } from '@core/archive/openPackage';
import { createPace, type JobOptions } from '@core/async/job';
import { countBytes, countProgress } from '@core/async/progress';
import type { ByteSource, ByteStream } from '@core/bytes/byteSource';
import type { UndrawnCounts } from '@core/document/documentTypes';
import type { BlobHash } from '@core/model/feature';
import { expandRuns } from '@core/model/featureIds';

import { discardDocument, stageDocument } from '../library/documentRows';
import { addFile } from '../library/fileActions';
import {
  listRivals,
  markEdited,
  requireFile,
  swapContent,
  type FilePlace,
  type StagedContent,
  type StoredFile,
} from '../library/fileRows';
import type { Library } from '../library/libraryHandle';
import { fillDocument } from './fillDocument';

export interface StagedImport extends StagedContent {
  featureCount: number;
  undrawn: UndrawnCounts;
}

/**
 * Reads a KML, KMZ or GPX file, whatever it is called. The library shows nothing of it until
 * `finishImport`; `abandonImport` drops it.
 */
export function stageImport(
  library: Library,
  source: ByteSource,
  job: JobOptions = {},
): Promise<StagedImport> {
  return stageDocument(library, async (documentId) => {
    const pace = createPace(job.signal);
    const { zipped, main, others } = await openPackage(source);
    const advance = countProgress(sumBytes([main, ...others]), job.onProgress);
    const kept: BlobHash[] = [];
    const keep = async (stream: ByteStream): Promise<BlobHash> => {
      const hash = await library.blobs.put(stream);
      kept.push(hash);
      return hash;
    };

    try {
      const stored = new Map<string, BlobHash>();
      for (const file of others) {
        stored.set(file.path, await keep(countBytes(file.open(), advance, pace)));
      }
      const identities = expandRuns([[library.newId(), Infinity, library.now()]]);
      const result = await fillDocument(
        library,
        documentId,
        {
          path: main.path,
          open: () => countBytes(main.open(), advance, pace),
          stored,
          keep,
          nextIdentity: () => identities.next().value!,
        },
        pace,
      );
      return {
        ...result,
        documentId,
        format: result.format === 'kml' && zipped ? 'kmz' : result.format,
      };
    } finally {
      library.blobs.release(kept);
    }
  });
}

/** The file that an import under this name would be confused with, if there is one. */
export async function findNamesake(
  library: Library,
  staged: StagedContent,
  { name, folderId }: FilePlace,
): Promise<string | null> {
  const rivals = await listRivals(library.db, folderId, staged.format);
  return rivals.find((rival) => rival.name.toLowerCase() === name.toLowerCase())?.id ?? null;
}

/** Adds the import as a new file (a taken name gets " (2)"), or replaces a file's content. */
export async function finishImport(
  library: Library,
  staged: StagedContent,
  target: FilePlace | { replaceId: string },
): Promise<StoredFile> {
  if (!('replaceId' in target)) return addFile(library, target, staged);
  const id = target.replaceId;
  const file = await library.db.transaction(async (tx) => {
    await swapContent(tx, id, staged);
    await markEdited(tx, id, library.now());
    await tx.run('UPDATE files SET visible = 1 WHERE id = ?', [id]);
    return requireFile(tx, id);
  });
  library.events.emit({ type: 'content', fileId: id });
  void library.sweep();
  return file;
}

export async function abandonImport(library: Library, staged: StagedContent): Promise<void> {
  await discardDocument(library.db, staged.documentId);
  void library.sweep();
}
