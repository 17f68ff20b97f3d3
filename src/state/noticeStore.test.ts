import { CancelledError } from '@core/model/appError';

import { attempt, dismissNotice, showError, showNotice, useNotices } from './noticeStore';

const queued = (): string[] =>
  useNotices.getState().queue.map((notice) => ('key' in notice ? notice.key : `${notice.error}`));

beforeEach(() => useNotices.setState({ queue: [] }));

it('replaces a message with the next one', () => {
  showNotice('common:save');
  showNotice('common:done');
  expect(queued()).toEqual(['common:done']);
});

it('never lets a message or another error push out an unread error', () => {
  showError(new Error('first'));
  showError(new Error('second'));
  showError(new Error('first'));
  showNotice('common:done');
  expect(queued()).toEqual(['Error: first', 'Error: second', 'common:done']);
  dismissNotice(useNotices.getState().queue[0]!.id);
  expect(queued()).toEqual(['Error: second', 'common:done']);
});

it("gives an action's result, reports its failure, and stays silent if it was cancelled", async () => {
  expect(await attempt(() => 7)).toBe(7);
  expect(await attempt(() => Promise.reject(new CancelledError()))).toBeUndefined();
  expect(queued()).toEqual([]);
  expect(await attempt(() => Promise.reject(new Error('boom')))).toBeUndefined();
  expect(queued()).toEqual(['Error: boom']);
});
