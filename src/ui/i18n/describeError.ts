import { AppError } from '@core/model/appError';

import { i18n } from '.';

// How SQLite, Android, iOS and browsers each word a full disk.
const DISK_FULL =
  /SQLITE_FULL|disk is full|ENOSPC|No space left|(enough|out of) space|QuotaExceeded/i;

/** A sentence in the user's language for anything that was thrown. */
export function describeError(error: unknown): string {
  if (DISK_FULL.test(String(error)) && !(error instanceof AppError)) {
    return i18n.t('common:errors.diskFull');
  }
  const reason = error instanceof Error ? error.message : String(error);
  if (!(error instanceof AppError)) return i18n.t('common:errors.unexpected', { reason });
  return i18n.t(error.code.replace(':', ':errors.'), {
    defaultValue: reason,
    replace: error.details,
    count: typeof error.details.count === 'number' ? error.details.count : undefined,
  });
}
