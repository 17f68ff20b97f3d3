import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  readLedgerChanges,
  readLedgerHistory,
  readLedgerRevision,
} from '../../src/core/backupApi/ledger';
import { anchorSchema, keySchema, manifestSchema } from '../../src/core/backupApi/manifest';
import { refuseRequest } from '../../src/core/backupApi/problems';
import { MIME_TYPES } from '../../src/core/model/library';
import { safeFileStem } from '../../src/core/model/names';
import type { Api } from '../http/api';
import { acceptStreamedBodies, sendDownload, uploadOf } from '../http/transfers';
import { commitEntry, ledgerOfAccount } from '../storage/sqlLedger';
import { assembleFile } from '../wholeFiles/assembleFile';
import { splitFile } from '../wholeFiles/splitFile';

const MANIFEST_BYTES = 16 * 2 ** 20;

const params = z.object({ id: keySchema });
const anchor = z
  .union([anchorSchema, z.literal('')])
  .optional()
  .transform((text) => text || null);
const rev = keySchema.optional();
const wholeFileQuery = z.object({
  rev,
  name: z.string().optional(),
  parentId: keySchema.optional(),
});

export async function addFileRoutes(api: Api): Promise<void> {
  api.removeContentTypeParser('text/plain');
  acceptStreamedBodies(api);

  api.put(
    '/files/:id',
    {
      bodyLimit: MANIFEST_BYTES,
      schema: { params, querystring: wholeFileQuery.extend({ anchor }) },
    },
    async (request) => {
      const { account, params, query, body } = request;
      const over = readCondition(request);
      // Only JSON is parsed, so any other body is still waiting to be read.
      const sent = body === undefined ? await describeWholeFile(request, params.id, query) : body;
      const manifest = manifestSchema.safeParse(sent);
      if (!manifest.success) {
        throw refuseRequest('invalid', { message: z.prettifyError(manifest.error) });
      }
      const write = { id: params.id, manifest: manifest.data, over, anchor: query.anchor };
      return commitEntry(account, write);
    },
  );

  api.put(
    '/files/:id/aside',
    {
      bodyLimit: MANIFEST_BYTES,
      schema: { params, querystring: z.object({ anchor }), body: manifestSchema },
    },
    ({ account, params, query, body }) =>
      commitEntry(account, { id: params.id, manifest: body, over: 'aside', anchor: query.anchor }),
  );

  api.get(
    '/files/:id',
    { exposeHeadRoute: false, schema: { params, querystring: z.object({ rev }) } },
    async ({ account, params, query }, reply) => {
      const revision = await readLedgerRevision(ledgerOfAccount(account), params.id, query.rev);
      const { format, bytes } = await assembleFile(account, revision);
      const fileName = `${safeFileStem(revision.name)}.${format}`;
      reply.header('etag', `"${revision.rev}"`);
      return sendDownload(reply, fileName, MIME_TYPES[format], bytes);
    },
  );

  api.get(
    '/files/:id/meta',
    { schema: { params, querystring: z.object({ rev, history: z.string().optional() }) } },
    async ({ account, params, query }) => {
      const ledger = ledgerOfAccount(account);
      if (query.history === undefined) return readLedgerRevision(ledger, params.id, query.rev);
      return { revisions: await readLedgerHistory(ledger, params.id) };
    },
  );

  const after = z.coerce.number().int().nonnegative().default(0);
  api.get(
    '/changes',
    { schema: { querystring: z.object({ after, anchor }) } },
    ({ account, query }) => readLedgerChanges(ledgerOfAccount(account), query),
  );
}

/** A whole file keeps the entry's name and place, unless the query gives others. */
async function describeWholeFile(
  request: FastifyRequest,
  id: string,
  query: z.infer<typeof wholeFileQuery>,
): Promise<z.input<typeof manifestSchema>> {
  const head = await ledgerOfAccount(request.account).find(id);
  return {
    rev: query.rev ?? randomUUID(),
    name: query.name ?? head?.name ?? id,
    parentId: query.parentId ?? head?.parentId ?? null,
    deleted: false,
    ...(await splitFile(request.account, uploadOf(request))),
  };
}

function readCondition({ headers }: FastifyRequest): { rev: string } | null {
  const rev = /^"(.+)"$/.exec(headers['if-match'] ?? '')?.[1];
  if (rev !== undefined) return { rev };
  if (headers['if-none-match'] === '*') return null;
  throw refuseRequest('conditionRequired');
}
