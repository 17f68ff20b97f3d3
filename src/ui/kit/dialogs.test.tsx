import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { AppError } from '@core/model/appError';

import { ActionSheet, ConfirmDialog, PromptDialog } from '.';
import { renderThemed } from '../testing/renderThemed';
import { ScreenFocusContext } from './screenFocus';

const confirm = (title: string, onDismiss = jest.fn()) => (
  <ConfirmDialog title={title} confirmLabel="Yes" onConfirm={jest.fn()} onDismiss={onDismiss} />
);

afterEach(() => jest.restoreAllMocks());

it('keeps the typed text and shows the reason when a prompt cannot be saved', async () => {
  const onDismiss = jest.fn();
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new AppError('files:nameTaken', 'taken', { name: 'Plots' }));
  renderThemed(
    <PromptDialog title="Rename" label="Name" confirmLabel="Save" {...{ onSubmit, onDismiss }} />,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), ' Plots ');
  await act(async () => fireEvent.press(screen.getByLabelText('Save')));
  expect(screen.getByText('“Plots” is already in that folder.')).toBeOnTheScreen();
  expect(onDismiss).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByLabelText('Save')));
  expect(onSubmit.mock.calls).toEqual([['Plots'], ['Plots']]);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it("gives Android's back button and the screen reader to the uppermost overlay only", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const [closeSheet, closeDialog, closeHidden] = [jest.fn(), jest.fn(), jest.fn()];
  renderThemed(
    <>
      <ActionSheet title="Below" actions={[]} onDismiss={closeSheet} />
      {confirm('Above', closeDialog)}
      <ScreenFocusContext value={false}>{confirm('Other tab', closeHidden)}</ScreenFocusContext>
    </>,
  );
  expect(screen.getByText('Above')).toBeOnTheScreen();
  expect(screen.queryByText('Below')).toBeNull();

  // Android asks the newest listener first.
  expect(listen.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect([closeSheet, closeDialog, closeHidden].map(({ mock }) => mock.calls.length)).toEqual([
    0, 1, 0,
  ]);
});

it('fits a dialog above a keyboard that was already open', () => {
  DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 400 } });
  renderThemed(confirm('Sure?'));
  const stageHeight = () =>
    JSON.stringify(screen.toJSON()).match(/"height":([^,]+),"paddingTop"/)?.[1];
  expect(stageHeight()).toBe('400');
  act(() => DeviceEventEmitter.emit('keyboardWillHide', {}));
  expect(stageHeight()).toBe('"100%"');
});
