import { resolve } from 'node:path';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import type { FastifyError } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { refuseRequest } from '../../src/core/backupApi/problems';
import type { ServerContext } from '../context';
import { addAccountRoutes } from '../routes/accountRoutes';
import { addBlobRoutes } from '../routes/blobRoutes';
import { addFileRoutes } from '../routes/fileRoutes';
import { addGeocodeRoute } from '../routes/geocodeRoute';
import { addSignInRoutes } from '../routes/signInRoutes';
import type { ServerOptions } from '../settings';
import { accountOfToken } from '../signIn/sessions';
import { answerFailure } from './answerFailure';
import { bearerOf } from './api';
import type { Api } from './api';

const SMALL_BODY_BYTES = 4096;
const SILENT_CONNECTION_MS = 2 * 60 * 1000;
const LONGEST_REQUEST_MS = 6 * 60 * 60 * 1000;
const PREFLIGHT_LIFE_S = 7200;
const API_PATH = /^\/(account|auth|blobs|changes|files|geocode|health)([/?]|$)/;

export async function buildApi(context: ServerContext, options: ServerOptions): Promise<Api> {
  const api: Api = Fastify({
    bodyLimit: SMALL_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: (error, request, reply) => answerFailure(context, error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler<FastifyError>((error, request, reply) =>
    answerFailure(context, error, request, reply),
  );

  api.addHook('onRequest', async (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
    if (API_PATH.test(request.url)) reply.header('cache-control', 'no-store');
  });
  // The route's pattern, never the URL or the client's address.
  api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    context.log(`${method} ${routeOptions.url ?? '*'} ${statusCode} ${Math.round(elapsedTime)} ms`);
  });

  // Any origin may call: the token travels in a header, which a browser never adds by itself.
  await api.register(cors, {
    methods: ['GET', 'HEAD', 'PUT', 'POST', 'DELETE'],
    exposedHeaders: ['content-disposition', 'content-range', 'retry-after'],
    maxAge: PREFLIGHT_LIFE_S,
  });
  await api.register(rateLimit, {
    max: context.limits.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => refuseRequest('rateLimited'),
  });

  api.get('/health', async () => {
    await context.db.selectFrom('accounts').select('id').limit(1).execute();
    return { status: 'ok' };
  });
  addSignInRoutes(api, context, options);
  addGeocodeRoute(api, context, options);
  await api.register(async (signedIn: Api) => {
    signedIn.decorateRequest('account');
    // After the rate limit, and before any of the body is read.
    signedIn.addHook('preParsing', async (request) => {
      request.account = { ...context, accountId: await accountOfToken(context, bearerOf(request)) };
    });
    await signedIn.register(addAccountRoutes);
    await signedIn.register(addFileRoutes);
    await signedIn.register(addBlobRoutes);
  });

  const { webRoot } = options;
  if (webRoot) await api.register(fastifyStatic, { root: resolve(webRoot) });
  api.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage = method === 'GET' && headers.accept?.includes('text/html') && !API_PATH.test(url);
    if (!webRoot || !isPage) throw refuseRequest('notFound');
    return reply.sendFile('index.html');
  });
  return api;
}
