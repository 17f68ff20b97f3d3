import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { BlobStore } from './blobStore';
import { fillFile, sourceOfFile } from './fileBytes';
import { hashBytes } from './hashBytes';

/** Bytes are written under a random name and renamed, so a hash never names a partial file. */
export async function openDeviceBlobs(): Promise<BlobStore> {
  const folder = new Directory(Paths.document, 'blobs');
  folder.create({ idempotent: true });
  const fileOf = (name: string): File => new File(folder, name);
  return {
    put: async (stream) => {
      const stagedName = randomUUID();
      try {
        const staged = fileOf(stagedName);
        staged.create();
        await fillFile(staged, stream);
        const hash = await hashBytes(await staged.bytes());
        if (!fileOf(hash).exists) staged.rename(hash);
        return hash;
      } finally {
        if (fileOf(stagedName).exists) fileOf(stagedName).delete();
      }
    },
    has: async (hash) => fileOf(hash).exists,
    open: async (hash) => {
      // A missing file reports a size of 0, and would be exported or uploaded as empty.
      if (!fileOf(hash).exists) throw new Error(`No stored bytes under ${hash}`);
      return sourceOfFile(fileOf(hash));
    },
    uriOf: async (hash) => fileOf(hash).uri,
    list: async () => folder.list().map((entry) => entry.name),
    remove: async (hash) => fileOf(hash).delete(),
  };
}
