import { z } from 'zod';

import { hashSchema, keySchema } from './manifest';

export const CODE_DIGITS = 8;

/** The mail's link leads to `<scheme>://sign-in?token=`. */
export const APP_LINK_SCHEME = 'kmlgpx';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

/** Spaces that were typed or pasted with it are dropped. */
export const codeSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_DIGITS}}$`)));

const secretSchema = z.string().min(1).max(256);

export const signInLanguageSchema = z.enum(['en', 'es', 'lt', 'pl']);

export const signInRequestSchema = z.object({
  email: emailSchema,
  /** The hex SHA-256 of the secret's UTF-8 bytes. */
  challenge: hashSchema,
  /** Of the mail and of the page that its link opens. */
  language: signInLanguageSchema.default('en'),
});

export const redemptionSchema = z.union([
  z.object({ email: emailSchema, code: codeSchema, secret: secretSchema }),
  z.object({ token: keySchema, secret: secretSchema }),
]);

export const sessionGrantSchema = z.object({
  token: z.string(),
  /** Differs for an account that was deleted and made again under the same address. */
  accountId: keySchema,
  email: z.string(),
});

export const accountUsageSchema = z.object({ usedBytes: z.int(), quotaBytes: z.int() });

export type SignInLanguage = z.infer<typeof signInLanguageSchema>;
export type SignInRequest = z.input<typeof signInRequestSchema>;
export type Redemption = z.input<typeof redemptionSchema>;
export type SessionGrant = z.infer<typeof sessionGrantSchema>;
export type AccountUsage = z.infer<typeof accountUsageSchema>;
