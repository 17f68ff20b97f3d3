import { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ByteStream } from '../../src/core/bytes/byteSource';
import type { Upload } from '../storage/accountBlobs';
import type { Api } from './api';

/** Leaves bodies of every type without a parser unread, for `uploadOf` to stream. */
export function acceptStreamedBodies(api: Api): void {
  api.addContentTypeParser('*', (_request, _payload, done) => done(null));
}

export function uploadOf(request: FastifyRequest): Upload {
  return {
    // The connection has to outlive a refusal, or the client would see only a reset.
    stream: request.raw.iterator({ destroyOnReturn: false }),
    declaredBytes: Number(request.headers['content-length'] ?? 0),
  };
}

/** What users stored is only ever saved by a browser, never shown or run. */
export function sendDownload(
  reply: FastifyReply,
  fileName: string,
  mimeType: string,
  stream: ByteStream,
): FastifyReply {
  const encodedName = encodeURIComponent(fileName.toWellFormed()).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return reply
    .type(mimeType)
    .header('content-disposition', `attachment; filename*=UTF-8''${encodedName}`)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(Readable.from(stream, { objectMode: false }));
}
