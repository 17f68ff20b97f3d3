import { writeZip, type ZipInput } from '@core/archive/writeZip';
import { createPace, type JobOptions } from '@core/async/job';
import { countProgress } from '@core/async/progress';
import { subtreeIds } from '@core/model/folderTree';
import { createNamer, safeFileStem } from '@core/model/names';

import { listFiles } from '../library/fileRows';
import { listFolders } from '../library/folderActions';
import type { Library } from '../library/libraryHandle';
import { adviseExport, writeFile, type OutgoingBytes } from './exportFile';

/** A folder, or with null the whole library, as a ZIP that holds each file in its fullest format. */
export async function exportFolder(
  library: Library,
  folderId: string | null,
  name: string,
  job: JobOptions = {},
): Promise<OutgoingBytes> {
  const folders = await listFolders(library.db);
  const inside = subtreeIds(folders, folderId);
  const files = (await listFiles(library.db)).filter((file) => inside.has(file.folderId));
  const pace = createPace(job.signal);
  const advance = countProgress(files.length, job.onProgress);

  async function* entries(id: string | null, prefix: string): AsyncIterable<ZipInput> {
    const namers = { kml: createNamer([]), kmz: createNamer([]), gpx: createNamer([]) };
    const fileNames: string[] = [];
    for (const file of files.filter((candidate) => candidate.folderId === id)) {
      const { format } = await adviseExport(library, file.id);
      const fileName = `${namers[format](safeFileStem(file.name))}.${format}`;
      fileNames.push(fileName);
      const stream = writeFile(library, file, format, pace, advance);
      yield { path: prefix + fileName, stream, compress: format !== 'kmz' };
    }
    const nameFolder = createNamer(fileNames);
    for (const folder of folders.filter((candidate) => candidate.parentId === id)) {
      yield* entries(folder.id, `${prefix}${nameFolder(safeFileStem(folder.name))}/`);
    }
  }
  return {
    name: `${safeFileStem(name)}.zip`,
    mimeType: 'application/zip',
    bytes: writeZip(entries(folderId, ''), new Date(library.now()), pace),
  };
}
