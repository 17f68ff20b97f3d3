import { imageMeta } from 'image-meta';

import type { BlobHash, Photo } from '@core/model/feature';

import type { BlobStore } from './blobStore';

/** A camera's JPEG can hold a preview of about this size before its dimensions. */
const HEADER_BYTES = 256 * 1024;

/** Bytes that are no known image still belong to the user's file, so they get blank facts. */
async function readHeader(
  blobs: BlobStore,
  hash: BlobHash,
): Promise<{ width: number; height: number; type?: string }> {
  const header = await (await blobs.open(hash)).read(0, HEADER_BYTES);
  try {
    return imageMeta(header);
  } catch {
    return { width: 0, height: 0 };
  }
}

export async function describePhoto(blobs: BlobStore, blob: BlobHash): Promise<Photo> {
  const { width, height } = await readHeader(blobs, blob);
  return { blob, width, height, takenAt: null };
}

export async function imageExtension(blobs: BlobStore, hash: BlobHash): Promise<string> {
  return (await readHeader(blobs, hash)).type ?? 'jpg';
}
