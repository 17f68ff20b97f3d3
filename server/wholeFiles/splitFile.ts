import { isKmlPath, openPackage } from '../../src/core/archive/openPackage';
import type { GeoPackage } from '../../src/core/archive/openPackage';
import { createPace } from '../../src/core/async/job';
import { mainPartOf } from '../../src/core/backupApi/manifest';
import type { Manifest } from '../../src/core/backupApi/manifest';
import { BackupRefusal, refuseRequest } from '../../src/core/backupApi/problems';
import type { ByteStream } from '../../src/core/bytes/byteSource';
import type { DocumentSummary } from '../../src/core/document/documentTypes';
import { readDocument } from '../../src/core/document/readDocument';
import { AppError } from '../../src/core/model/appError';
import { keepStagedBlob, receiveUpload } from '../storage/accountBlobs';
import type { Upload } from '../storage/accountBlobs';
import type { AccountScope } from '../storage/accounts';
import type { StagedBlob } from '../storage/blobVault';

type Content = Pick<Manifest, 'format' | 'parts'>;

/** Stores a whole KML, KMZ or GPX file as the parts of a manifest, if the app could import it. */
export async function splitFile(scope: AccountScope, upload: Upload): Promise<Content> {
  try {
    return await receiveUpload(scope, upload, (staged) => storeParts(scope, staged));
  } catch (error) {
    if (error instanceof BackupRefusal || !(error instanceof AppError)) throw error;
    throw refuseRequest('unreadable', { message: error.message });
  }
}

async function storeParts(scope: AccountScope, file: StagedBlob): Promise<Content> {
  const contents = await openPackage(file);
  const { format, placeEntry } = await readThrough(contents);
  if (!contents.zipped) {
    return { format, parts: { [mainPartOf(format)]: await keepStagedBlob(scope, file) } };
  }

  const keep = (stream: ByteStream) =>
    receiveUpload(scope, { stream }, (part) => keepStagedBlob(scope, part));
  const parts: Manifest['parts'] = {};
  for (const { path, open } of contents.others) parts[placeEntry(path)] = await keep(open());
  parts[mainPartOf(format)] = await keep(contents.main.open());
  return { format: format === 'kml' ? 'kmz' : format, parts };
}

/** Reads the document with the app's own reader, and keeps none of its features or pictures. */
async function readThrough({ main, others }: GeoPackage): Promise<DocumentSummary> {
  const linked = others.filter(({ path }) => isKmlPath(path));
  const attached = others.filter(({ path }) => !isKmlPath(path));
  const reader = readDocument(
    {
      path: main.path,
      open: main.open,
      linked: new Map(linked.map(({ path, open }) => [path, open])),
      attachments: new Map(attached.map(({ path }) => [path, ''])),
      keepBytes: async () => '',
      describePhoto: async (blob) => ({ blob, width: 0, height: 0, takenAt: null }),
    },
    createPace(),
  );
  let step = await reader.next();
  while (!step.done) step = await reader.next();
  return step.value;
}
