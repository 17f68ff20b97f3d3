import { AppError } from '../model/appError';

export const READ_LIMITS = {
  xmlBytes: 256 * 2 ** 20,
  archiveBytes: 2 ** 30,
  archiveEntries: 20_000,
  nestingLevels: 256,
};

const REFUSALS = {
  empty: 'The file is empty',
  otherType: 'This is not a KML, KMZ or GPX file',
  noKml: 'The archive holds no KML file',
  damagedArchive: 'The archive is damaged',
  lockedArchive: 'The archive is password-protected or uses an unsupported compression',
  inflates: 'The archive unpacks to more than it declares',
  xmlTooLarge: 'The file holds more than 256 MB of XML',
  archiveTooLarge: 'The archive holds more than 1 GB',
  tooManyEntries: 'The archive holds more than 20,000 entries',
  tooDeep: 'The file nests deeper than 256 levels',
  runawayEntities: 'The file defines entities that expand too far',
};

export type Refusal = keyof typeof REFUSALS;

export function refuseFile(reason: Refusal): AppError {
  return new AppError(`files:${reason}`, REFUSALS[reason]);
}

export function holdsNoDocument(error: unknown): boolean {
  return error instanceof AppError && ['files:empty', 'files:otherType'].includes(error.code);
}

/** `line` counts from 1. */
export function malformedAt(line: number): AppError {
  return new AppError('files:malformed', `Could not read file: line ${line}`, { line });
}
