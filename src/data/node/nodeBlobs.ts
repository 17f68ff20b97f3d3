import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import type { ByteSource, ByteStream } from '@core/bytes/byteSource';

import type { BlobStore } from '../blobs/blobStore';

export async function sourceOfPath(path: string): Promise<ByteSource> {
  return {
    size: (await stat(path)).size,
    read: async (offset, length) => {
      const file = await open(path);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
  };
}

export async function openNodeBlobs(folder: string): Promise<BlobStore> {
  await mkdir(folder, { recursive: true });
  return {
    put: async (stream) => {
      const staged = join(folder, randomUUID());
      const sha = createHash('sha256');
      async function* hashing(): ByteStream {
        for await (const chunk of stream) {
          sha.update(chunk);
          yield chunk;
        }
      }
      await pipeline(hashing(), createWriteStream(staged));
      const hash = sha.digest('hex');
      await rename(staged, join(folder, hash));
      return hash;
    },
    has: async (hash) => existsSync(join(folder, hash)),
    open: (hash) => sourceOfPath(join(folder, hash)),
    uriOf: async (hash) => pathToFileURL(join(folder, hash)).href,
    list: () => readdir(folder),
    remove: (hash) => rm(join(folder, hash), { force: true }),
  };
}
