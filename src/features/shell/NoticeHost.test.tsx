import { act, fireEvent, screen } from '@testing-library/react-native';

import { showNotice, useNotices } from '@state/noticeStore';
import { renderThemed } from '@ui/testing/renderThemed';

import { NoticeHost } from './NoticeHost';

const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  useNotices.setState({ queue: [] });
  renderThemed(<NoticeHost />);
});

it('hides a message after a glance, but leaves time to undo', () => {
  act(() => showNotice('common:done'));
  expect(screen.getByText('Done')).toBeOnTheScreen();
  wait(5000);
  expect(screen.queryByText('Done')).toBeNull();

  act(() => showNotice('common:done', { action: { label: 'common:undo', run: jest.fn() } }));
  wait(5000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  wait(5000);
  expect(screen.queryByText('Undo')).toBeNull();
});

it("shows the failure of a notice's action", async () => {
  const run = () => Promise.reject(new Error('database or disk is full'));
  act(() => showNotice('common:done', { action: { label: 'common:undo', run } }));
  await act(async () => fireEvent.press(screen.getByText('Undo')));
  expect(screen.getByText(/no space left/)).toBeOnTheScreen();
});
