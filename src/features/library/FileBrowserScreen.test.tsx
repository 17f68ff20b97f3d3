import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';

import { listFiles } from '@data/library/fileRows';
import type { Library } from '@data/library/libraryHandle';
import { openTestLibrary } from '@data/testing/testLibrary';
import { useBackupStore } from '@state/backupStore';
import { addEmptyFile, addFolder } from '@state/libraryActions';
import { changeLibrary, loadLibrary } from '@state/libraryContents';
import { useNotices } from '@state/noticeStore';
import { usePreferences } from '@state/preferencesStore';
import { renderThemed } from '@ui/testing/renderThemed';

import { FileBrowserScreen } from './FileBrowserScreen';
import { redirectOpenedFile } from './startImport';
import { mockAndroidBack } from './testing/androidBack';

let mockOpening: Promise<Library>;
jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: () => mockOpening }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Ships as .mjs, which the phone preset cannot load. These files hold no pictures.
jest.mock('image-meta', () => ({}));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Lists and the progress dialog update on timers, which must not fire between two steps.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });

const press = (label: string): void => fireEvent.press(screen.getByRole('button', { name: label }));

beforeEach(async () => {
  mockOpening = openTestLibrary();
  useNotices.setState({ queue: [] });
  await loadLibrary();
});
afterEach(() => jest.restoreAllMocks());

it('lets Android’s back button end a selection, then climb the folders, then leave', async () => {
  const pressBack = mockAndroidBack();
  await addEmptyFile(await addFolder(await addFolder(null, 'Outer'), 'Inner'), 'Plots');
  renderThemed(<FileBrowserScreen />);
  press('Outer');
  press('Inner');
  fireEvent(screen.getByRole('button', { name: 'Plots' }), 'longPress');
  expect(screen.getByRole('checkbox', { name: 'Plots' })).toBeChecked();

  pressBack();
  expect(screen.getByLabelText('Options for Plots')).toBeTruthy();
  pressBack();
  expect(screen.getByLabelText('Options for Inner')).toBeTruthy();
  pressBack();
  expect(screen.getByLabelText('Options for Outer')).toBeTruthy();
  expect(pressBack()).toBe(false);
});

it('follows a file’s backup state, and leads from a conflict to its screen', async () => {
  const { id } = await addEmptyFile(null, 'Plots');
  renderThemed(<FileBrowserScreen />);
  const words = { local: 'Local', synced: 'Synced', dirty: 'Not synced', conflict: 'Conflict' };
  for (const [state, word] of Object.entries(words)) {
    expect(screen.queryByText('Resolve')).toBeNull();
    await act(() =>
      changeLibrary(async ({ db, events }) => {
        await db.run('UPDATE files SET sync_state = ?', [state]);
        events.emit({ type: 'tree' });
      }),
    );
    expect(screen.getByText(word)).toBeTruthy();
  }
  press('Resolve the conflict in Plots');
  expect(router.push).toHaveBeenLastCalledWith(`/backup/conflict/${id}`);
});

it('offers History only when signed in, and Fields only with extended features', async () => {
  const { id } = await addEmptyFile(null, 'Plots');
  renderThemed(<FileBrowserScreen />);
  press('Options for Plots');
  await screen.findByText('Rename');
  expect(screen.queryByText(/History|Fields/)).toBeNull();

  act(() => {
    useBackupStore.setState({ access: 'signedIn' });
    usePreferences.setState({ extendedUnlocked: true, extendedEnabled: true });
  });
  press('History');
  expect(router.push).toHaveBeenLastCalledWith(`/backup/history/${id}`);
  press('Options for Plots');
  fireEvent.press(await screen.findByText('Fields'));
  expect(router.push).toHaveBeenLastCalledWith(`/file/${id}/fields`);
});

it('leads the owner of a new phone to their backup', () => {
  renderThemed(<FileBrowserScreen />);
  press('Restore from backup');
  expect(router.push).toHaveBeenLastCalledWith('/backup');
});

describe('"Open with"', () => {
  function receive(name: string, content: string): string {
    const file = new File(Paths.document, name);
    file.write(content);
    return redirectOpenedFile({ path: file.uri });
  }

  it('leaves the app’s own links to the router', () => {
    const path = 'kmlgpx://sign-in?token=file://x';
    expect(redirectOpenedFile({ path })).toBe(path);
  });

  it('waits for the library on a cold start, and keeps what it holds', async () => {
    await addEmptyFile(null, 'Older');
    const library = await mockOpening;
    let finishOpening = (): void => undefined;
    mockOpening = new Promise((resolve) => (finishOpening = () => resolve(library)));

    expect(receive('1042', '<gpx version="1.1"><wpt lat="1" lon="2"/></gpx>')).toBe('/library');
    renderThemed(<FileBrowserScreen />);
    await screen.findByText('Importing');
    finishOpening();
    await screen.findByLabelText('Options for Received file');
    expect(await listFiles(library.db)).toMatchObject([
      { name: 'Older' },
      { name: 'Received file', format: 'gpx', featureCount: 1 },
    ]);
  });

  it('says why a file was refused', async () => {
    renderThemed(<FileBrowserScreen />);
    receive('Cut.kml', '<kml>\n<Placemark></kml>');
    expect(await screen.findByText('Could not read file: line 2')).toBeTruthy();
    expect(await listFiles((await mockOpening).db)).toEqual([]);
  });
});
