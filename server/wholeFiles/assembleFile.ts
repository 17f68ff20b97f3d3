import { writeZip } from '../../src/core/archive/writeZip';
import type { ZipInput } from '../../src/core/archive/writeZip';
import { createPace } from '../../src/core/async/job';
import { mainPartOf } from '../../src/core/backupApi/manifest';
import type { Revision } from '../../src/core/backupApi/manifest';
import { refuseRequest } from '../../src/core/backupApi/problems';
import { streamSource } from '../../src/core/bytes/byteSource';
import type { ByteStream } from '../../src/core/bytes/byteSource';
import { SIDE_PART } from '../../src/core/document/partNames';
import type { FileFormat } from '../../src/core/model/library';
import { openAccountBlob } from '../storage/accountBlobs';
import type { AccountScope } from '../storage/accounts';

/** A revision as one file that any map app opens. A KML with photos or icons becomes a KMZ. */
export async function assembleFile(
  scope: AccountScope,
  { format, parts, deleted, expired, updatedAt }: Revision,
): Promise<{ format: FileFormat; bytes: ByteStream }> {
  if (deleted || format === 'folder' || format === 'icon') throw refuseRequest('notFound');
  const mainPath = mainPartOf(format);
  const { [mainPath]: mainHash, [SIDE_PART]: _side, ...attachments } = parts;
  if (expired || !mainHash) throw refuseRequest('expired');

  const main = streamSource(await openAccountBlob(scope, mainHash));
  if (format === 'gpx' || (format === 'kml' && Object.keys(attachments).length === 0)) {
    return { format, bytes: main };
  }
  // Opened before the first byte leaves, while a missing part can still be refused.
  const inputs: ZipInput[] = [{ path: mainPath, stream: main, compress: true }];
  for (const [path, hash] of Object.entries(attachments)) {
    inputs.push({ path, source: await openAccountBlob(scope, hash) });
  }
  return { format: 'kmz', bytes: writeZip(inputs, new Date(updatedAt), createPace()) };
}
