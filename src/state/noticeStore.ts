import type { ParseKeys } from 'i18next';
import { create } from 'zustand';

import { CancelledError } from '@core/model/appError';

/** A translation key, such as 'library:imported'. */
export type MessageKey = ParseKeys;

export interface NoticeOptions {
  values?: Record<string, string | number>;
  /** A failure of `run` is reported. */
  action?: { label: MessageKey; run: () => unknown };
}

export type Notice = { id: number } & ((NoticeOptions & { key: MessageKey }) | { error: unknown });

/** The first notice is the one on screen. */
export const useNotices = create<{ queue: Notice[] }>(() => ({ queue: [] }));

let lastId = 0;

/** Replaces the last message, but waits behind any error that has not been read yet. */
export function showNotice(key: MessageKey, options: NoticeOptions = {}): void {
  useNotices.setState(({ queue }) => ({
    queue: [...queue.filter((notice) => 'error' in notice), { id: ++lastId, key, ...options }],
  }));
}

/** Tells the user what went wrong. A job that they cancelled is no failure. */
export function showError(error: unknown): void {
  if (error instanceof CancelledError) return;
  useNotices.setState(({ queue }) => {
    const errors = queue.filter((notice) => 'error' in notice);
    const repeated = errors.some((notice) => String(notice.error) === String(error));
    return { queue: repeated ? errors : [...errors, { id: ++lastId, error }] };
  });
}

export function dismissNotice(id: number): void {
  useNotices.setState(({ queue }) => ({ queue: queue.filter((notice) => notice.id !== id) }));
}

/** Runs an action and shows its failure. Gives the result, or undefined if it failed. */
export async function attempt<Result>(
  action: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    showError(error);
    return undefined;
  }
}
