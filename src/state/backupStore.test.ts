import { createHash, randomUUID } from 'node:crypto';

import { TestPhone } from '@data/backup/testing/testPhone';
import { addFeature } from '@data/library/featureActions';
import { addFile } from '@data/library/fileActions';
import type { Library } from '@data/library/libraryHandle';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';

import { serversPerTest } from '../../server/testing/testServer';

let mockLibrary: Library;
let mockSecrets: Map<string, string>;
let mockForeground: (state: string) => void;
let mockConnection: (online: boolean) => void;
const mockCrypto = { createHash, randomUUID };

jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockLibrary }));
jest.mock('@data/backup/appRemote', () => jest.requireActual('@data/backup/appRemote.web'));
jest.mock('@data/network/connection', () => ({
  watchConnection: (onChange: typeof mockConnection) => (mockConnection = onChange),
}));
jest.mock('./preferencesStore', () => ({
  loadPreferences: async () => {},
  usePreferences: jest.requireActual('zustand').create(() => ({ serverUrl: '' })),
}));
jest.mock('react-native', () => ({
  AppState: { addEventListener: (_type: string, listener: never) => (mockForeground = listener) },
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockSecrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockSecrets.set(key, value),
  deleteItemAsync: async (key: string) => mockSecrets.delete(key),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => mockCrypto.randomUUID(),
  digestStringAsync: async (algorithm: string, text: string) =>
    mockCrypto.createHash(algorithm).update(text).digest('hex'),
}));

const startServer = serversPerTest();
const EMAIL = 'forester@example.com';

/** Loads the stores afresh over what is stored, as a launch does. */
async function launch(serverUrl: string) {
  jest.resetModules();
  const app = {
    ...jest.requireActual<typeof import('./backupAccount')>('./backupAccount'),
    ...jest.requireActual<typeof import('./backupActions')>('./backupActions'),
    ...jest.requireActual<typeof import('./backupStore')>('./backupStore'),
    ...jest.requireActual<typeof import('./backupTriggers')>('./backupTriggers'),
    ...jest.requireActual<typeof import('./noticeStore')>('./noticeStore'),
    ...jest.requireMock<typeof import('./preferencesStore')>('./preferencesStore'),
  };
  app.usePreferences.setState({ serverUrl });
  await app.startBackup();
  const state = app.useBackupStore.getState;
  const runEnded = () =>
    new Promise<void>((resolve) =>
      app.useBackupStore.subscribe((now, before) => before.running && !now.running && resolve()),
    );
  return { ...app, state, runEnded };
}

async function launchSignedIn() {
  const server = await startServer();
  const app = await launch(server.url);
  const signIn = async (email = EMAIL) => {
    await app.requestSignIn(email, 'en');
    await app.redeemCode(server.notices.at(-1)!.code);
    await app.syncNow();
  };
  const { id: plot } = await addFile(mockLibrary, { name: 'Plot', folderId: null });
  await signIn();
  return { server, app, signIn, plot, account: await server.signIn(EMAIL) };
}

const syncStates = () => mockLibrary.db.all('SELECT sync_state AS state FROM files');
let timers: jest.SpyInstance;

/** Fires the newest timer of this length now. */
function fireTimer(delayMs: number): void {
  timers.mock.calls.findLast(([, delay]) => delay === delayMs)[0]();
}

beforeEach(async () => {
  mockLibrary = await openTestLibrary();
  mockSecrets = new Map();
  timers = jest.spyOn(globalThis, 'setTimeout');
});

afterEach(() => {
  for (const { value } of timers.mock.results) clearTimeout(value);
  jest.restoreAllMocks();
});

test('signed out, no trigger makes a call', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch');
  const app = await launch((await startServer()).url);
  await addFile(mockLibrary, { name: 'Plot', folderId: null });
  mockForeground('active');
  await app.syncNow();
  expect(app.state().access).toBe('signedOut');
  expect(fetched).not.toHaveBeenCalled();
});

test('a code signs in and backs up, and a relaunch stays signed in', async () => {
  const { server, account, plot } = await launchSignedIn();
  expect(await account.remote.getRevision(plot)).toMatchObject({ name: 'Plot' });
  expect((await launch(server.url)).state()).toMatchObject({
    access: 'signedIn',
    account: { email: EMAIL, server: server.url },
    lastBackupAt: expect.any(Number),
    mailedTo: null,
  });
});

test("the mail's link works after a relaunch, and a wrong code does not", async () => {
  const server = await startServer();
  await (await launch(server.url)).requestSignIn(' Forester@Example.com', 'lt');
  const app = await launch(server.url);
  expect(app.state().mailedTo).toBe(EMAIL);
  await expect(app.redeemCode('12')).rejects.toMatchObject({ code: 'backup:wrongCode' });
  await app.redeemLink(/#(?:token=)?([\w-]+)/.exec(server.notices[0]!.link)![1]!);
  await app.syncNow();
  expect(app.state().access).toBe('signedIn');
});

test.each<[string, () => void]>([
  ['an edit', () => fireTimer(3000)],
  ['the foreground', () => mockForeground('active')],
  ['the network', () => [false, true].forEach((online) => mockConnection(online))],
])('%s starts a run', async (_title, trigger) => {
  const { app, account } = await launchSignedIn();
  const timerCount = timers.mock.calls.length;
  const { id } = await addFile(mockLibrary, { name: 'New', folderId: null });
  expect(timers.mock.calls.slice(timerCount)).toContainEqual([app.syncNow, 3000]);
  const ended = app.runEnded();
  trigger();
  await ended;
  expect(await account.remote.getRevision(id)).toMatchObject({ name: 'New' });
});

test('an unreachable server is reported, and tried again later', async () => {
  const { server, app } = await launchSignedIn();
  await server.whileStopped(app.syncNow);
  expect(app.state().runError).toMatchObject({ code: 'backup:unreachable' });
  const ended = app.runEnded();
  fireTimer(30_000);
  await ended;
  expect(app.state().runError).toBeNull();
});

test('a refused token asks for sign-in, and nothing is lost meanwhile', async () => {
  const { server, app, signIn } = await launchSignedIn();
  const { token } = JSON.parse(mockSecrets.get('backup.session')!);
  const headers = { authorization: `Bearer ${token}` };
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers });
  await addFile(mockLibrary, { name: 'Waiting', folderId: null });
  await app.syncNow();
  expect(app.state().access).toBe('expired');
  expect(app.useNotices.getState().queue).toMatchObject([{ key: 'backup:notices.signInAgain' }]);

  await signIn();
  expect(await syncStates()).toEqual([{ state: 'synced' }, { state: 'synced' }]);
});

test('the token keeps going to its own server after the address is changed', async () => {
  const { server, app } = await launchSignedIn();
  app.usePreferences.setState({ serverUrl: (await startServer()).url });
  const fetched = jest.spyOn(globalThis, 'fetch');
  await app.syncNow();
  expect(fetched.mock.calls.map(([request]) => new URL((request as Request).url).origin)).toEqual([
    server.url,
  ]);
});

test('another account is asked about first, and a no signs out', async () => {
  const { app, signIn } = await launchSignedIn();
  await app.signOut();
  await signIn('other@example.com');
  expect(app.state().question).toMatchObject({ kind: 'otherAccount', previousEmail: EMAIL });
  await app.answerQuestion(app.state().question!, false);
  expect(app.state()).toMatchObject({ access: 'signedOut', question: null });
  expect(mockSecrets.size).toBe(0);
});

test('deleting the account keeps the files on the phone', async () => {
  const { app, account } = await launchSignedIn();
  await app.deleteAccount();
  expect(app.state().access).toBe('signedOut');
  expect(await syncStates()).toEqual([{ state: 'local' }]);
  expect((await account.call('/account')).status).toBe(401);
});

test('a choice that another device overtook asks again', async () => {
  const { app, account, plot } = await launchSignedIn();
  const tablet = await TestPhone.start(account.remote);
  await tablet.sync();
  const editOnTablet = () => tablet.addPoint(plot, 'Ash').then(() => tablet.sync());
  await editOnTablet();
  await addFeature(mockLibrary, plot, sampleContent());
  await app.syncNow();
  expect(app.state().conflicts).toMatchObject([{ id: plot }]);

  const view = (await app.loadConflict(plot))!;
  await app.syncNow();
  await editOnTablet();
  expect(await app.resolveConflict(view, 'keepLocal')).toBe('changed');
  expect(await app.resolveConflict((await app.loadConflict(plot))!, 'keepLocal')).toBe('resolved');
  expect(app.state().conflicts).toEqual([]);
});
