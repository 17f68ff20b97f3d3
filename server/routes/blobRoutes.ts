import { z } from 'zod';

import { hashSchema } from '../../src/core/backupApi/manifest';
import { refuseRequest } from '../../src/core/backupApi/problems';
import { streamSource } from '../../src/core/bytes/byteSource';
import type { Api } from '../http/api';
import { acceptStreamedBodies, sendDownload, uploadOf } from '../http/transfers';
import { keepStagedBlob, openAccountBlob, receiveUpload } from '../storage/accountBlobs';

const schema = { params: z.object({ hash: hashSchema }) };

export async function addBlobRoutes(api: Api): Promise<void> {
  api.removeAllContentTypeParsers();
  acceptStreamedBodies(api);

  api.put('/blobs/:hash', { schema }, async (request, reply) => {
    const { account, params } = request;
    const upload = { ...uploadOf(request), declaredHash: params.hash };
    await receiveUpload(account, upload, (staged) => {
      if (staged.hash !== params.hash) throw refuseRequest('hashMismatch');
      return keepStagedBlob(account, staged);
    });
    return reply.code(204).send();
  });

  api.head('/blobs/:hash', { schema }, async ({ account, params }, reply) => {
    const { size } = await openAccountBlob(account, params.hash);
    return reply.header('content-length', size).send();
  });

  api.get('/blobs/:hash', { schema }, async ({ account, params, headers }, reply) => {
    const source = await openAccountBlob(account, params.hash);
    const range = readRange(headers.range, source.size);
    const [start, end] = range ?? [0, source.size];
    if (range && start >= end) {
      return reply.code(416).header('content-range', `bytes */${source.size}`).send();
    }
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end - 1}/${source.size}`);
    reply.header('accept-ranges', 'bytes').header('content-length', end - start);
    const stream = streamSource(source, start, end);
    return sendDownload(reply, params.hash, 'application/octet-stream', stream);
  });
}

/** The start and the exclusive end of one range. For any other request the whole blob is sent. */
function readRange(header: string | undefined, size: number): [number, number] | null {
  const match = /^bytes=(\d+)-(\d*)$/.exec(header ?? '');
  if (!match) return null;
  const start = Number(match[1]);
  const end = match[2] ? Math.min(Number(match[2]) + 1, size) : size;
  return [start, end];
}
