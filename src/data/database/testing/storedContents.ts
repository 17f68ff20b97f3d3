import { strFromU8 } from 'fflate';

import { collectBytes, streamSource } from '@core/bytes/byteSource';

import { readAccountRow } from '../../backup/accountRow';
import { readRecord } from '../../backup/entryRecords';
import { readDraftRows } from '../../drawing/draftRows';
import { listFiles } from '../../library/fileRows';
import { listFolders } from '../../library/folderActions';
import { listIcons } from '../../library/iconActions';
import type { Library } from '../../library/libraryHandle';
import { listRegions } from '../../offline/regionRows';
import { readJournal } from '../../recording/trackJournal';
import { exportedArchive, featuresOf } from '../../testing/transferHelpers';
import { listWmsSources } from '../../wms/wmsRows';

/** Everything that the app can read from a library, as plain JSON values. */
export async function readStoredContents(library: Library) {
  const { db, blobs } = library;
  const hexOf = (bytes) => Buffer.from(bytes).toString('hex');
  const files = [];
  for (const file of await listFiles(db)) {
    const { 'doc.kml': kml, ...attachments } = await exportedArchive(library, file.id);
    const { base, conflict } = await readRecord(db, file.id);
    files.push({
      ...file,
      features: await featuresOf(library, file.id),
      kml: strFromU8(kml),
      attachments: Object.entries(attachments).map(([path, bytes]) => [path, hexOf(bytes)]),
      backup: { base, conflict },
    });
  }
  const icons = [];
  for (const icon of await listIcons(db)) {
    icons.push({
      ...icon,
      png: hexOf(await collectBytes(streamSource(await blobs.open(icon.blob)))),
    });
  }
  const contents = {
    folders: await listFolders(db),
    files,
    icons,
    draft: await readDraftRows(db),
    recording: await readJournal(db),
    regions: await listRegions(db),
    wms: await listWmsSources(db),
    account: await readAccountRow(db),
  };
  return JSON.parse(
    JSON.stringify(contents, (_, value) => (ArrayBuffer.isView(value) ? [...value] : value)),
  );
}
