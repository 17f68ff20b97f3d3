import type { BackupRemote, EntryWrite } from '@core/backupApi/backupRemote';
import { changesPageSchema, historySchema, revisionSchema } from '@core/backupApi/manifest';
import { collectBytes, streamSource } from '@core/bytes/byteSource';
import type { ByteStream } from '@core/bytes/byteSource';

import { askServer, CALL_TIMEOUT_MS, callServer } from './serverCalls';
import type { ServerAccess } from './serverCalls';

// Ranges keep memory flat, and give each stretch of a long download its own time-out.
const RANGE_BYTES = 2 ** 20;
const SLOWEST_UPLOAD_BYTES_PER_MS = 10;
const PARTIAL_CONTENT = 206;
const PAST_THE_END = 416;

export function createHttpRemote(access: ServerAccess, signal?: AbortSignal): BackupRemote {
  const readRange = async (hash: string, start: number) => {
    const headers = { Range: `bytes=${start}-${start + RANGE_BYTES - 1}` };
    const request = { url: `/blobs/${hash}`, headers, signal };
    const response = await callServer(access, request, [PAST_THE_END]);
    const bytes = new Uint8Array(response.status === PAST_THE_END ? [] : response.data);
    const size = Number(String(response.headers['content-range']).split('/')[1]);
    const more = response.status === PARTIAL_CONTENT && bytes.length === RANGE_BYTES;
    return { bytes, size, more };
  };

  return {
    commit: ({ id, manifest, over, anchor }) =>
      askServer(
        access,
        {
          method: 'PUT',
          url: over === 'aside' ? `/files/${id}/aside` : `/files/${id}`,
          params: { anchor },
          headers: conditionOf(over),
          data: manifest,
          signal,
        },
        revisionSchema,
      ),
    listChanges: (params) =>
      askServer(access, { url: '/changes', params, signal }, changesPageSchema),
    getRevision: (id, rev) =>
      askServer(access, { url: `/files/${id}/meta`, params: { rev }, signal }, revisionSchema),
    listHistory: async (id) =>
      (await askServer(access, { url: `/files/${id}/meta?history`, signal }, historySchema))
        .revisions,
    hasBlob: async (hash) =>
      (await callServer(access, { method: 'HEAD', url: `/blobs/${hash}`, signal }, [404]))
        .status !== 404,
    putBlob: async (hash, source, job) => {
      await callServer(access, {
        method: 'PUT',
        url: `/blobs/${hash}`,
        headers: { 'Content-Type': 'application/octet-stream' },
        data: source.blob ?? (await collectBytes(streamSource(source))).buffer,
        timeout: CALL_TIMEOUT_MS + Math.round(source.size / SLOWEST_UPLOAD_BYTES_PER_MS),
        signal,
      });
      job?.onProgress?.(1);
    },
    getBlob: async (hash, job) => {
      let range = await readRange(hash, 0);
      async function* readOn(): ByteStream {
        for (let received = range.bytes.length; ; received += range.bytes.length) {
          yield range.bytes;
          if (range.size > 0) job?.onProgress?.(received / range.size);
          if (!range.more) return;
          range = await readRange(hash, received);
        }
      }
      return readOn();
    },
  };
}

function conditionOf(over: EntryWrite['over']): Record<string, string> {
  if (over === 'aside') return {};
  return over ? { 'If-Match': `"${over.rev}"` } : { 'If-None-Match': '*' };
}
