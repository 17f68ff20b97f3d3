/**
 * A failure that the user can understand. `code` is its key under `errors` in the translations
 * of the area named before the colon, and `details` fills that text.
 */
export class AppError extends Error {
  constructor(
    readonly code: `${string}:${string}`,
    message: string,
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** Thrown when the user cancels a long job. It is no failure, so nothing reports it. */
export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
    this.name = 'CancelledError';
  }
}
