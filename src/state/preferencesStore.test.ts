const mockDisk = { text: null as string | null, full: false };
let mockLocales: object[] = [];

jest.mock('expo-localization', () => ({ getLocales: () => mockLocales }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async () => mockDisk.text,
  setItem: async (_key: string, text: string) => {
    if (mockDisk.full) throw new Error('disk is full');
    mockDisk.text = text;
  },
}));

function relaunch() {
  jest.resetModules();
  return {
    ...jest.requireActual<typeof import('./preferencesStore')>('./preferencesStore'),
    ...jest.requireActual<typeof import('./noticeStore')>('./noticeStore'),
  };
}

async function afterRelaunch() {
  const app = relaunch();
  await app.loadPreferences();
  return app.usePreferences.getState();
}

beforeEach(() => {
  Object.assign(mockDisk, { text: null, full: false });
  mockLocales = [{ languageCode: 'de', measurementSystem: 'us' }, { languageCode: 'lt' }];
});

it("follows the phone's first known language and its units until the user chooses", async () => {
  expect(await afterRelaunch()).toMatchObject({ language: 'lt', units: 'imperial' });
  await relaunch().setPreferences({ units: 'metric' });
  mockLocales = [{ languageCode: 'pl', measurementSystem: 'us' }];
  expect(await afterRelaunch()).toMatchObject({ language: 'pl', units: 'metric' });
});

it('keeps stored choices when one is made before they have loaded', async () => {
  await relaunch().setPreferences({ language: 'es', coordFormat: 'dms' });
  await relaunch().setPreferences({ language: 'pl' });
  expect(await afterRelaunch()).toMatchObject({ language: 'pl', coordFormat: 'dms' });
});

it('starts on the defaults, and says so, when the stored text is damaged', async () => {
  mockDisk.text = '{"version":1,"cho';
  const app = relaunch();
  await app.loadPreferences();
  expect(app.usePreferences.getState().coordFormat).toBe('decimal');
  expect(app.useNotices.getState().queue).toMatchObject([{ key: 'settings:unreadable' }]);
});

it('reports a choice that could not be stored', async () => {
  mockDisk.full = true;
  const app = relaunch();
  await app.setPreferences({ units: 'metric' });
  expect(app.useNotices.getState().queue).toMatchObject([{ error: new Error('disk is full') }]);
});
