import { File, UploadType } from 'expo-file-system';

import type { BackupRemote } from '@core/backupApi/backupRemote';
import { CancelledError } from '@core/model/appError';

import type { BlobStore } from '../blobs/blobStore';
import { UnreachableError } from './backupErrors';
import { createHttpRemote } from './httpRemote';
import { bearerHeader, failureOf, isSuccess } from './serverCalls';
import type { ServerAccess } from './serverCalls';

/** Phones upload a stored file natively, so that its bytes never pass through JavaScript. */
export function createAppRemote(
  access: ServerAccess,
  signal: AbortSignal,
  blobs: BlobStore,
): BackupRemote {
  return {
    ...createHttpRemote(access, signal),
    putBlob: async (hash, source, job) => {
      const { status, body } = await new File(await blobs.uriOf(hash))
        .upload(`${access.server}/blobs/${hash}`, {
          httpMethod: 'PUT',
          uploadType: UploadType.BINARY_CONTENT,
          headers: { ...bearerHeader(access), 'Content-Type': 'application/octet-stream' },
          // On iOS a background session waits for a connection for days instead of failing.
          sessionType: 'foreground',
          onProgress: ({ bytesSent }) => job?.onProgress?.(bytesSent / Math.max(source.size, 1)),
          signal,
        })
        .catch(() => {
          throw signal.aborted ? new CancelledError() : new UnreachableError();
        });
      if (!isSuccess(status)) throw failureOf(status, body);
    },
  };
}
