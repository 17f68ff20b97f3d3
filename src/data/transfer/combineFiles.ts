import { createPace, type JobOptions } from '@core/async/job';
import { countProgress } from '@core/async/progress';
import { AppError } from '@core/model/appError';
import { idAfter } from '@core/model/featureIds';
import { checkName, createNamer } from '@core/model/names';

import { prepareCarrying } from '../library/conveyor';
import { addAttachments, stageDocument } from '../library/documentRows';
import { pageSourcedFeatures } from '../library/featurePages';
import { addFile } from '../library/fileActions';
import {
  requireFile,
  requireUnchanged,
  type FilePlace,
  type StoredFile,
} from '../library/fileRows';
import type { Library } from '../library/libraryHandle';
import { createRowBatcher } from '../library/rowBatcher';

/** A new KML file with copies of all the sources' features. A repeated name gets " (2)". */
export async function mergeFiles(
  library: Library,
  fileIds: readonly string[],
  place: FilePlace,
  job: JobOptions = {},
): Promise<StoredFile> {
  const sources = await Promise.all(fileIds.map((id) => requireFile(library.db, id)));
  if (sources.length < 2 || sources.some((file) => !file.editable)) {
    throw new AppError('files:mergeSources', 'Choose two or more KML or KMZ files');
  }
  const nameOnce = createNamer([]);
  return copyFeatures(library, sources, place, (name) => name && nameOnce(name), job);
}

/** An editable copy of a GPX file, beside it. */
export async function copyAsKml(
  library: Library,
  fileId: string,
  job: JobOptions = {},
): Promise<StoredFile> {
  const source = await requireFile(library.db, fileId);
  return copyFeatures(library, [source], source, (name) => name, job);
}

function copyFeatures(
  library: Library,
  sources: StoredFile[],
  place: FilePlace,
  rename: (name: string) => string,
  job: JobOptions,
): Promise<StoredFile> {
  return stageDocument(library, async (documentId) => {
    checkName(place.name);
    const batches = createRowBatcher(library.db, documentId, createPace(job.signal));
    const total = sources.reduce((sum, file) => sum + file.featureCount, 0);
    const advance = countProgress(total, job.onProgress);
    const [firstId, createdAt] = [library.newId(), library.now()];
    let copied = 0;

    for (const source of sources) {
      const { rowOf, carried } = await prepareCarrying(library.db, source.documentId, documentId);
      for await (const page of pageSourcedFeatures(library.db, source.documentId)) {
        for (const feature of page) {
          const name = rename(feature.name);
          if (name !== feature.name) feature.edited.push('name');
          Object.assign(feature, { name, createdAt, id: idAfter(firstId, copied++) });
          await batches.add([rowOf(feature)]);
        }
        advance(page.length);
      }
      await addAttachments(library.db, documentId, carried);
      await requireUnchanged(library.db, source);
    }
    await batches.finish();
    return addFile(library, place, { documentId, format: 'kml' });
  });
}
