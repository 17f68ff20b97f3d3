import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FeatureRef } from '@core/model/feature';
import { addFeature, deleteFeature, updateFeature } from '@data/library/featureActions';
import { readFeature } from '@data/library/featureQueries';
import { changeFields } from '@data/library/fieldActions';
import type { Library } from '@data/library/libraryHandle';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';
import { mockAndroidBack } from '@features/library/testing/androidBack';
import { addEmptyFile } from '@state/libraryActions';
import { changeLibrary, loadLibrary } from '@state/libraryContents';
import { useNotices } from '@state/noticeStore';
import { renderThemed } from '@ui/testing/renderThemed';

import { FeatureDetailScreen } from './FeatureDetailScreen';

let mockLibrary: Library;
let mockRef: FeatureRef;
let mockOnLeave: (event: { data: { action: string } }) => void;
const mockDispatch = jest.fn();
jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockLibrary }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => mockRef,
  useNavigation: () => ({ dispatch: mockDispatch }),
}));
jest.mock('expo-router/react-navigation', () => ({
  usePreventRemove: (_on: boolean, onLeave: typeof mockOnLeave) => (mockOnLeave = onLeave),
}));

async function press(label: string): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

async function typeNewName(): Promise<void> {
  renderThemed(<FeatureDetailScreen />);
  await press('Edit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Renamed');
}

beforeEach(async () => {
  mockLibrary = await openTestLibrary();
  await loadLibrary();
  const { id } = await addEmptyFile(null, 'Plots');
  const content = sampleContent({ meta: { species: 'Yew', note: 'old' } });
  mockRef = await changeLibrary((library) => addFeature(library, id, content));
});
afterEach(() => jest.restoreAllMocks());

it('asks before Android’s back button drops typed text', async () => {
  const pressBack = mockAndroidBack();
  await typeNewName();
  pressBack();
  await press('Keep editing');
  await press('Save');
  expect(await screen.findByText('Renamed')).toBeTruthy();
});

it('holds back a swipe away from typed text until the user agrees', async () => {
  await typeNewName();
  act(() => mockOnLeave({ data: { action: 'swipe' } }));
  expect(mockDispatch).not.toHaveBeenCalled();
  await press('Discard');
  expect(mockDispatch).toHaveBeenCalledWith('swipe');
});

it('keeps the form and its text after a failed save', async () => {
  await typeNewName();
  const full = new Error('database or disk is full');
  jest.spyOn(mockLibrary.db, 'transaction').mockRejectedValueOnce(full);
  await press('Save');
  expect(useNotices.getState().queue).toMatchObject([{ error: full }]);
  await press('Save');
  expect(await screen.findByText('Renamed')).toBeTruthy();
});

it('keeps what another device changed while the form was open', async () => {
  await typeNewName();
  fireEvent.changeText(screen.getByLabelText('note'), 'mine');
  const theirs = { color: '#00FF00FF', meta: { species: 'Elm', note: 'old' } };
  await act(() => changeLibrary((library) => updateFeature(library, mockRef, theirs)));
  await press('Save');
  await screen.findByText('Renamed');
  expect(await readFeature(mockLibrary, mockRef)).toMatchObject({
    color: '#00FF00FF',
    meta: { species: 'Elm', note: 'mine' },
  });
});

it('brings back a feature that another device deleted while the form was open', async () => {
  await typeNewName();
  await act(() => changeLibrary((library) => deleteFeature(library, mockRef)));
  await press('Save');
  expect(await screen.findByText('Renamed')).toBeTruthy();
});

it('edits a choice field by its options', async () => {
  const options = ['Oak', 'Yew'];
  await changeLibrary((library) =>
    changeFields(library, mockRef.fileId, () => [
      { key: 'species', label: 'Species', type: 'choice', options },
    ]),
  );
  await typeNewName();
  await press('Species: Yew');
  await press('Oak');
  await press('Save');
  await screen.findByText('Renamed');
  expect((await readFeature(mockLibrary, mockRef))?.meta).toEqual({ species: 'Oak', note: 'old' });
});
