import { AppError } from '@core/model/appError';

/** No answer came, so a write may or may not have been committed. */
export class UnreachableError extends AppError {
  constructor() {
    super('backup:unreachable', 'The backup server did not answer');
  }
}

const MESSAGES = {
  newerFormat: 'A newer version of the app saved this file',
  unreadableDownload: 'The backed-up file could not be read',
  damagedDownload: 'The download arrived damaged',
  notBackedUp: 'The current version could not be backed up first',
  needsSignIn: 'Sign in first',
  needsAnswer: 'First decide whether these files go to this account',
  noServer: 'Enter a server address first',
  badAddress: 'This is not a server address',
  insecureAddress: 'A server on the internet needs https',
  badEmail: 'This is not an email address',
  noSignInRequest: 'Ask for a sign-in mail on this device first',
};

export function backupError(reason: keyof typeof MESSAGES): AppError {
  return new AppError(`backup:${reason}`, MESSAGES[reason]);
}

export function hasCode(error: unknown, ...codes: AppError['code'][]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
