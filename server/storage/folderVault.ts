import { createHash, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

import type { ByteSource } from '../../src/core/bytes/byteSource';
import type { BlobVault } from './blobVault';

/** Keeps blobs as `blobs/<account>/<hash>`. A file gets that name only once it is whole. */
export async function openFolderVault(dataDir: string): Promise<BlobVault> {
  const root = join(dataDir, 'blobs');
  const staging = join(dataDir, 'staging');
  await rm(staging, { recursive: true, force: true });
  await mkdir(staging, { recursive: true });
  await mkdir(root, { recursive: true });

  return {
    async stage(stream) {
      const path = join(staging, randomUUID());
      const discard = () => rm(path, { force: true });
      const hasher = createHash('sha256');
      let size = 0;
      try {
        await withFile(path, 'wx', async (file) => {
          for await (const chunk of stream) {
            hasher.update(chunk);
            size += chunk.length;
            await file.appendFile(chunk);
          }
          await file.sync();
        });
      } catch (error) {
        await discard();
        throw error;
      }
      const hash = hasher.digest('hex');
      const publish = async (accountId: string) => {
        const folder = join(root, accountId);
        if (await mkdir(folder, { recursive: true })) await flushFolder(root);
        await rename(path, join(folder, hash));
        await flushFolder(folder);
      };
      return { ...sourceOfPath(path, size), hash, publish, discard };
    },
    async open(accountId, hash) {
      const path = join(root, accountId, hash);
      // A commit asks for thousands of parts, and a trip to the thread pool costs more than a stat.
      const stats = statSync(path, { throwIfNoEntry: false });
      return stats ? sourceOfPath(path, stats.size) : null;
    },
    remove: (accountId, hash) => rm(join(root, accountId, hash), { force: true }),
    removeAccount: (accountId) => rm(join(root, accountId), { recursive: true, force: true }),
  };
}

function sourceOfPath(path: string, size: number): ByteSource {
  return {
    size,
    read: (offset, length) =>
      withFile(path, 'r', async (file) => {
        const { buffer, bytesRead } = await file.read(
          Buffer.allocUnsafe(length),
          0,
          length,
          offset,
        );
        return buffer.subarray(0, bytesRead);
      }),
  };
}

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder, and journals a rename by itself.
  if (process.platform !== 'win32') await withFile(path, 'r', (folder) => folder.sync());
}

async function withFile<T>(
  path: string,
  flags: string,
  work: (file: FileHandle) => Promise<T>,
): Promise<T> {
  const file = await open(path, flags);
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}
