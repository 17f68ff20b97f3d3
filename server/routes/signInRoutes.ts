import { z } from 'zod';

import {
  redemptionSchema,
  signInLanguageSchema,
  signInRequestSchema,
} from '../../src/core/backupApi/signIn';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import type { ServerOptions } from '../settings';
import { LINK_PAGE_POLICY, renderLinkPage } from '../signIn/linkPage';
import { issueSignIn, redeemSignIn } from '../signIn/signInCodes';
import { createSignInSender } from '../signIn/signInMail';

export function addSignInRoutes(api: Api, context: ServerContext, options: ServerOptions): void {
  const sendSignIn = createSignInSender(context, options);
  const config = { rateLimit: { max: context.limits.signInsPerHour, timeWindow: '1 hour' } };

  api.post(
    '/auth/request',
    { config, schema: { body: signInRequestSchema } },
    async ({ body: { email, challenge, language } }, reply) => {
      const { code, linkToken } = await issueSignIn(context, email, challenge);
      const link = `${context.publicUrl()}/auth/link?language=${language}#token=${linkToken}`;
      await sendSignIn({ email, code, link }, language);
      return reply.code(202).send({});
    },
  );

  api.post('/auth/redeem', { config, schema: { body: redemptionSchema } }, ({ body }) =>
    redeemSignIn(context, body),
  );

  api.get(
    '/auth/link',
    { schema: { querystring: z.object({ language: signInLanguageSchema.catch('en') }) } },
    ({ query }, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', LINK_PAGE_POLICY)
        .send(renderLinkPage(query.language, options.webRoot !== undefined)),
  );
}
