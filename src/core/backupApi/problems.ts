import { z } from 'zod';

import { AppError } from '../model/appError';
import { hashSchema, revisionSchema } from './manifest';

/** Every refusal of the server: its HTTP status and what it means. */
export const REFUSAL_KINDS = {
  invalid: [400, 'The request is not valid'],
  hashMismatch: [400, 'The bytes do not match their hash'],
  wrongCode: [400, 'The code or link is wrong, used or older than 15 minutes'],
  signedOut: [401, 'Sign in again'],
  notFound: [404, 'Not found'],
  missingParts: [409, 'Upload the missing parts first'],
  deadParent: [409, 'The parent folder does not exist'],
  cycle: [409, 'A folder cannot move into itself'],
  folderNotEmpty: [409, 'The folder is not empty'],
  kindChanged: [409, 'A folder, a file and an icon cannot turn into one another'],
  unknownAnchor: [410, 'The server was restored from an older copy: list it again'],
  expired: [410, 'The content of this revision has expired'],
  stale: [412, 'The entry has changed since that revision'],
  tooLarge: [413, 'The upload is larger than the server accepts'],
  unreadable: [422, 'The file could not be read'],
  conditionRequired: [428, 'Send If-Match: "rev" or If-None-Match: *'],
  rateLimited: [429, 'Too many requests: try again later'],
  serverFault: [500, 'The server failed'],
  upstreamFailed: [502, 'The mail server or geocoder did not answer'],
  quota: [507, 'The storage quota of this account is used up'],
} as const;

export type RefusalCode = keyof typeof REFUSAL_KINDS;

/** The body of every answer that is not a success. */
export const problemSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_KINDS) as RefusalCode[]),
  message: z.string(),
  /** With `stale`: today's head, or null if the entry does not exist. */
  head: revisionSchema.nullable().optional(),
  /** With `missingParts`. */
  missing: z.array(hashSchema).optional(),
});

export type Problem = z.infer<typeof problemSchema>;

/** The server said no. Its text for users is `errors.<problem.error>` in the backup namespace. */
export class BackupRefusal extends AppError {
  constructor(readonly problem: Problem) {
    super(`backup:${problem.error}`, problem.message);
    this.name = 'BackupRefusal';
  }
}

export function refuseRequest(
  error: RefusalCode,
  extra: Partial<Omit<Problem, 'error'>> = {},
): BackupRefusal {
  return new BackupRefusal({ error, message: REFUSAL_KINDS[error][1], ...extra });
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is BackupRefusal {
  return error instanceof BackupRefusal && codes.includes(error.problem.error);
}
