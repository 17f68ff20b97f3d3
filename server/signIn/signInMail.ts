import { createTransport } from 'nodemailer';

import { refuseRequest } from '../../src/core/backupApi/problems';
import type { SignInLanguage } from '../../src/core/backupApi/signIn';
import type { ServerContext } from '../context';
import type { ServerOptions, SignInNotice } from '../settings';
import { PRODUCT_NAME, SIGN_IN_TEXTS } from './signInTexts';

const SMTP_TIMEOUT_MS = 15_000;

export type SignInSender = (notice: SignInNotice, language: SignInLanguage) => Promise<void>;

export function createSignInSender(
  { log, publicUrl }: ServerContext,
  { smtpUrl, mailFrom, onSignIn = printSignIn }: ServerOptions,
): SignInSender {
  if (!smtpUrl) return async (notice) => onSignIn(notice);

  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ email, code, link }, language) => {
    const texts = SIGN_IN_TEXTS[language];
    const host = new URL(publicUrl()).hostname;
    try {
      await transport.sendMail({
        from: mailFrom ?? { name: PRODUCT_NAME, address: `no-reply@${host}` },
        to: { name: '', address: email },
        subject: texts.subject,
        text: [texts.openLink, link, texts.typeCode, code, texts.validity].join('\n\n'),
      });
    } catch (error) {
      // The mail server's own words would name the recipient.
      const { code: reason, responseCode = '' } = error as { code?: string; responseCode?: number };
      log(`The sign-in mail was not sent: ${reason} ${responseCode}`);
      throw refuseRequest('upstreamFailed');
    }
  };
}

function printSignIn({ email, code, link }: SignInNotice): void {
  console.log(`Sign-in code for ${email}: ${code}\n${link}`);
}
