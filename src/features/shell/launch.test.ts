import { startBackup } from '@state/backupTriggers';
import { loadLibrary } from '@state/libraryContents';
import { useNotices } from '@state/noticeStore';
import { loadWmsSources } from '@state/wms/wmsStore';

import { launch, useLaunch } from './launch';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@features/recording/launchRecorder', () => ({ launchRecorder: jest.fn() }));
jest.mock('@state/backupTriggers', () => ({ startBackup: jest.fn() }));
jest.mock('@state/libraryContents', () => ({ loadLibrary: jest.fn() }));
jest.mock('@state/offline/regionStore', () => ({ launchDownloads: jest.fn() }));
jest.mock('@state/preferencesStore', () => ({ loadPreferences: jest.fn() }));
jest.mock('@state/wms/wmsStore', () => ({ loadWmsSources: jest.fn() }));
jest.mock('@ui/theme/fonts', () => ({ loadFonts: jest.fn() }));

it('can be retried, survives a broken extra, and starts backup once however often it is called', async () => {
  const [locked, broken] = [new Error('locked'), new Error('broken')];
  jest.mocked(loadLibrary).mockRejectedValueOnce(locked);
  jest.mocked(loadWmsSources).mockRejectedValue(broken);
  await launch();
  expect(useLaunch.getState()).toEqual({ status: 'failed', error: locked });
  expect(startBackup).not.toHaveBeenCalled();

  await Promise.all([launch(), launch()]);
  await launch();
  expect(useLaunch.getState()).toEqual({ status: 'ready' });
  expect(useNotices.getState().queue).toMatchObject([{ error: broken }]);
  expect(startBackup).toHaveBeenCalledTimes(1);
});
