import { randomUUID } from 'node:crypto';

import { collectBytes, sourceOfBytes } from '../../bytes/byteSource';
import type { BlobHash } from '../../model/feature';
import type { BackupRemote } from '../backupRemote';
import { MANIFEST_VERSION } from '../manifest';
import type { Manifest, Revision } from '../manifest';
import { hashOfBytes } from './memoryBackupServer';

/** A folder's manifest with a fresh `rev`, unless `fields` says otherwise. */
export function makeManifest(fields: Partial<Manifest> = {}): Manifest {
  return {
    version: MANIFEST_VERSION,
    rev: randomUUID(),
    name: 'Plots',
    parentId: null,
    format: 'folder',
    deleted: false,
    parts: {},
    ...fields,
  };
}

export async function uploadBlob(
  remote: BackupRemote,
  content: string | Uint8Array,
): Promise<BlobHash> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const hash = hashOfBytes(bytes);
  await remote.putBlob(hash, sourceOfBytes(bytes));
  return hash;
}

export async function downloadText(remote: BackupRemote, hash: BlobHash): Promise<string> {
  return new TextDecoder().decode(await collectBytes(await remote.getBlob(hash)));
}

export function createEntry(remote: BackupRemote, fields?: Partial<Manifest>): Promise<Revision> {
  const manifest = makeManifest(fields);
  return remote.commit({ id: randomUUID(), manifest, over: null, anchor: null });
}

export async function createKmlEntry(
  remote: BackupRemote,
  text: string,
  fields?: Partial<Manifest>,
): Promise<Revision> {
  const parts = { 'doc.kml': await uploadBlob(remote, text) };
  return createEntry(remote, { format: 'kml', parts, ...fields });
}

export function reviseEntry(
  remote: BackupRemote,
  { id, rev, name, parentId, format, parts }: Revision,
  fields: Partial<Manifest>,
): Promise<Revision> {
  const manifest = makeManifest({ name, parentId, format, parts, ...fields });
  return remote.commit({ id, manifest, over: { rev }, anchor: null });
}

export function deleteEntry(remote: BackupRemote, head: Revision): Promise<Revision> {
  return reviseEntry(remote, head, { deleted: true, parts: {} });
}
