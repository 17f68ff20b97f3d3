import { randomUUID } from 'expo-crypto';

import type { BlobStore } from './blobStore';
import { sourceOfBlob } from './browserBytes';
import { hashBytes } from './hashBytes';

/** Members of the origin private file system that TypeScript's DOM types lack. */
type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
type Movable = FileSystemFileHandle & { move(folder: Folder, name: string): Promise<void> };

export async function openDeviceBlobs(): Promise<BlobStore> {
  const root = await navigator.storage.getDirectory();
  const folder = (await root.getDirectoryHandle('blobs', { create: true })) as Folder;
  const names = new Set<string>();
  for await (const name of folder.keys()) names.add(name);
  const uris = new Map<string, string>();
  const fileOf = async (name: string): Promise<File> =>
    (await folder.getFileHandle(name)).getFile();

  return {
    put: async (stream) => {
      const stagedName = randomUUID();
      const staged = (await folder.getFileHandle(stagedName, { create: true })) as Movable;
      names.add(stagedName);
      const writer = await staged.createWritable();
      try {
        for await (const chunk of stream) await writer.write(chunk as Uint8Array<ArrayBuffer>);
      } catch (error) {
        await writer.abort();
        throw error;
      }
      await writer.close();
      const hash = await hashBytes(new Uint8Array(await (await staged.getFile()).arrayBuffer()));
      if (names.has(hash)) await folder.removeEntry(stagedName);
      else await staged.move(folder, hash);
      names.add(hash).delete(stagedName);
      return hash;
    },
    has: async (hash) => names.has(hash),
    open: async (hash) => sourceOfBlob(await fileOf(hash)),
    uriOf: async (hash) => {
      const uri = uris.get(hash) ?? URL.createObjectURL(await fileOf(hash));
      uris.set(hash, uri);
      return uri;
    },
    list: async () => [...names],
    remove: async (hash) => {
      names.delete(hash);
      uris.delete(hash);
      await folder.removeEntry(hash);
    },
  };
}
