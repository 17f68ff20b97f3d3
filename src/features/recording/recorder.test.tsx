import type { LocationObject } from 'expo-location';

import { collectBytes } from '@core/bytes/byteSource';
import { measureGeometry } from '@core/geometry/measure';
import { fixAt, WALK_START } from '@core/recording/testing/walk';
import { readFeature } from '@data/library/featureQueries';
import { addFile } from '@data/library/fileActions';
import type { Library } from '@data/library/libraryHandle';
import { readJournal } from '@data/recording/trackJournal';
import { openTestLibrary } from '@data/testing/testLibrary';
import { exportFile } from '@data/transfer/exportFile';

/** What outlives the app's process: the system's side, and the database. */
const newPhone = () => ({
  seconds: 0,
  foreground: true,
  background: { granted: false, canAskAgain: true },
  grantsBackground: true,
  taskOptions: null as object | null,
  task: null as ((body: { data: unknown }) => Promise<void>) | null,
  watcher: null as ((location: LocationObject) => void) | null,
  awake: false,
});
let mockPhone = newPhone();
let mockLibrary: Library;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockLibrary }));
// An ES module that the exporter needs for photos only.
jest.mock('image-meta', () => ({}));
jest.mock('expo-task-manager', () => ({
  defineTask: (_: string, task: never) => (mockPhone.task = task),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockPhone.awake = true),
  deactivateKeepAwake: async () => (mockPhone.awake = false),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: async () => ({ granted: mockPhone.foreground }),
  requestForegroundPermissionsAsync: async () => ({ granted: mockPhone.foreground }),
  getBackgroundPermissionsAsync: async () => mockPhone.background,
  requestBackgroundPermissionsAsync: async () =>
    (mockPhone.background = { granted: mockPhone.grantsBackground, canAskAgain: false }),
  watchPositionAsync: async (_: object, watcher: never) => {
    mockPhone.watcher = watcher;
    return { remove: () => (mockPhone.watcher = null) };
  },
  hasStartedLocationUpdatesAsync: async () => mockPhone.taskOptions !== null,
  startLocationUpdatesAsync: async (_: string, options: object) =>
    (mockPhone.taskOptions = options),
  stopLocationUpdatesAsync: async () => (mockPhone.taskOptions = null),
}));

/** A new process, as far as the entry file takes it. */
function startProcess() {
  jest.resetModules();
  Object.assign(mockPhone, { watcher: null, awake: false, task: null });
  jest.requireActual('@state/recording/listenInBackground');
}

async function openApp() {
  startProcess();
  const app = {
    ...jest.requireActual('@state/recording/trackStore'),
    ...jest.requireActual('@state/preferencesStore'),
    ...jest.requireActual('@state/noticeStore'),
    ...jest.requireActual('./recorderActions'),
    ...jest.requireActual('./launchRecorder'),
  };
  app.usePreferences.setState({ extendedUnlocked: true, extendedEnabled: true });
  await app.launchRecorder();
  return app;
}

const settle = () => new Promise((resolve) => setTimeout(resolve, 0));
const journal = () => readJournal(mockLibrary.db);

/** Each feed that is on reports the same fix, as on a phone. */
async function walkTo(seconds: number, metres: number) {
  mockPhone.seconds = seconds;
  const { lon, lat, time } = fixAt(seconds, metres);
  const coords = { longitude: lon, latitude: lat, altitude: 100 + metres, accuracy: 4 };
  const location = { coords, timestamp: time } as LocationObject;
  mockPhone.watcher?.(location);
  if (mockPhone.taskOptions) await mockPhone.task!({ data: { locations: [location] } });
  await settle();
}

async function recordInBackground() {
  mockPhone.background.granted = true;
  const app = await openApp();
  await app.recordTrack();
  await walkTo(0, 0);
  await walkTo(20, 30);
  return app;
}

beforeEach(async () => {
  mockPhone = newPhone();
  mockLibrary = await openTestLibrary({ now: () => WALK_START + mockPhone.seconds * 1000 });
});

describe('permissions', () => {
  it('records on screen while it explains, then moves to the background', async () => {
    const app = await openApp();
    await app.recordTrack();
    expect(app.useTrackStore.getState().reach).toBe('asking');
    expect(mockPhone).toMatchObject({ awake: true, background: { canAskAgain: true } });

    await app.answerBackgroundAsk(true, app.recordingNotice());
    expect(mockPhone.awake).toBe(false);
    expect(mockPhone.taskOptions).toMatchObject({
      pausesUpdatesAutomatically: false,
      distanceInterval: 0,
      foregroundService: { notificationTitle: 'Recording your track' },
    });
  });

  it('keeps the screen on and goes on recording if the background is denied', async () => {
    mockPhone.grantsBackground = false;
    const app = await openApp();
    await app.recordTrack();
    await app.answerBackgroundAsk(true, app.recordingNotice());
    await walkTo(1, 0);
    expect(app.useTrackStore.getState()).toMatchObject({
      reach: 'screen',
      session: { pointCount: 1 },
    });
    expect(mockPhone).toMatchObject({ awake: true, taskOptions: null });

    await app.pauseRecorder();
    expect(mockPhone).toMatchObject({ awake: false, watcher: null });
  });

  it('starts nothing without location', async () => {
    mockPhone.foreground = false;
    await (await openApp()).recordTrack();
    expect([(await journal()).session, mockPhone.watcher]).toEqual([null, null]);
  });
});

describe('a killed app', () => {
  it('goes on when Android restarts it with no screen, and shows the whole track later', async () => {
    await recordInBackground();
    startProcess();
    await walkTo(40, 60);

    const app = await openApp();
    await walkTo(60, 90);
    const { session, segments, reach } = app.useTrackStore.getState();
    expect([session.state, session.pointCount, reach]).toEqual(['recording', 4, 'background']);
    expect(measureGeometry([...segments.values()]).lengthM).toBeCloseTo(90);
  });

  it('comes back paused at its last fix if the task fell silent, and stops the task', async () => {
    await recordInBackground();
    mockPhone.seconds = 7200;
    const app = await openApp();
    expect(app.useTrackStore.getState().session).toMatchObject({
      state: 'paused',
      pointCount: 2,
      bankedMs: 20_000,
    });
    expect(app.useNotices.getState().queue).toMatchObject([{ key: 'recording:recovered' }]);
    expect(mockPhone.taskOptions).toBeNull();
  });

  it('clears a task that has no recording, at launch or at its first fix', async () => {
    mockPhone.taskOptions = {};
    await openApp();
    expect(mockPhone.taskOptions).toBeNull();

    mockPhone.taskOptions = {};
    startProcess();
    await walkTo(1, 0);
    expect([mockPhone.taskOptions, (await journal()).samples]).toEqual([null, []]);
  });
});

it('pauses and keeps the track when extended features are turned off', async () => {
  const app = await recordInBackground();
  app.usePreferences.setState({ extendedEnabled: false });
  await settle();
  expect(mockPhone).toMatchObject({ taskOptions: null, watcher: null });
  expect((await journal()).session).toMatchObject({ state: 'paused', pointCount: 2 });
});

it.each([
  ['gpx', /<ele>130<\/ele>\s*<time>2026-05-09T08:00:20/],
  ['kml', /<when>2026-05-09T08:00:20[^]*<gx:coord>25.3 54.70026\d* 130</],
] as const)('exports a track’s times and elevations as %s', async (format, secondFix) => {
  const app = await recordInBackground();
  await app.pauseRecorder();
  const file = await addFile(mockLibrary, { name: 'Walks', folderId: null });
  await app.saveTrack(file.id, 'Morning');
  const { bytes } = await exportFile(mockLibrary, file.id, format);
  expect(Buffer.from(await collectBytes(bytes)).toString()).toMatch(secondFix);
});

describe('when storage fails', () => {
  const refuse = (event: string) =>
    mockLibrary.db.script(
      `CREATE TRIGGER refusal BEFORE ${event} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    );
  async function readSaved(fileId: string) {
    const rows = await mockLibrary.db.all<{ id: string }>('SELECT id FROM features');
    const features = await Promise.all(
      rows.map(({ id }) => readFeature(mockLibrary, { fileId, id })),
    );
    return features.map((feature) => feature!.geometry);
  }
  const relent = () => mockLibrary.db.script('DROP TRIGGER refusal');

  it('says so, and writes the held fixes with the next', async () => {
    const app = await recordInBackground();
    await refuse('INSERT ON track_samples');
    await walkTo(40, 60);
    expect(app.useNotices.getState().queue).toHaveLength(1);
    await relent();
    await walkTo(60, 90);
    expect((await journal()).samples).toHaveLength(4);
  });

  it('still turns the GPS off, and saves the held fixes with the track', async () => {
    const app = await recordInBackground();
    await refuse('INSERT ON track_samples');
    await walkTo(40, 60);
    await expect(app.pauseRecorder()).rejects.toThrow('disk is full');
    expect(mockPhone).toMatchObject({ taskOptions: null, watcher: null });

    await relent();
    const file = await addFile(mockLibrary, { name: 'Walks', folderId: null });
    await app.saveTrack(file.id, 'Morning');
    expect(measureGeometry((await readSaved(file.id))[0]!).lengthM).toBeCloseTo(60);
  });

  it('saves the track and clears the journal together or not at all', async () => {
    const app = await recordInBackground();
    await app.pauseRecorder();
    const file = await addFile(mockLibrary, { name: 'Walks', folderId: null });
    await refuse('DELETE ON track_session');
    await expect(app.saveTrack(file.id, 'Morning')).rejects.toThrow('disk is full');
    expect([await readSaved(file.id), (await journal()).samples.length]).toEqual([[], 2]);

    await relent();
    await app.saveTrack(file.id, 'Morning');
    expect(await journal()).toEqual({ session: null, samples: [] });
    const { run } = (await readSaved(file.id))[0]![0]!;
    expect([run.xyz[2], run.xyz[5], ...run.times!]).toEqual([
      100,
      130,
      WALK_START,
      WALK_START + 20_000,
    ]);
  });
});
