import { partFromTuples } from '@core/model/geometry';
import { phoneView } from '@core/scene/testing/sceneSamples';
import type { MapCamera } from '@core/scene/viewport';
import { insertRows } from '@data/library/featureRows';
import { addFile } from '@data/library/fileActions';
import type { Library } from '@data/library/libraryHandle';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';

const mockDevice: { library?: Library; camera: MapCamera | null } = { camera: null };

jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockDevice.library }));
jest.mock('@data/storedCamera', () => ({
  readStoredCamera: async () => mockDevice.camera,
  writeStoredCamera: async (camera: MapCamera) => void (mockDevice.camera = camera),
}));

const HOME = phoneView(2, 48, 12);

/** Starts the stores afresh, on a file whose features run from 20° to 26° east over three pages. */
async function launch(remembered: MapCamera | null) {
  jest.resetModules();
  const library = await openTestLibrary();
  Object.assign(mockDevice, { library, camera: remembered });
  const file = await addFile(library, { name: 'Transect', folderId: null });
  const rows = Array.from({ length: 6001 }, (_, at) => ({
    ...sampleContent({ geometry: [partFromTuples('point', [[20 + at / 1000, 55]])] }),
    id: `f${at}`,
    createdAt: 0,
  }));
  await library.db.transaction((tx) => insertRows(tx, file.documentId, rows));

  const { restoreCamera, travel, useCameraOrder } = await import('./mapCamera');
  const { startScene, useSceneStore } = await import('./sceneStore');
  const view = (await import('./mapViewStore')).useMapViewStore.getState();
  const visited: number[] = [];
  await restoreCamera();
  view.reportViewport({ ...HOME, ...useCameraOrder.getState().camera }, true);
  useCameraOrder.subscribe(({ camera }) => {
    visited.push(Number(camera!.center.lon.toFixed(1)));
    view.reportViewport({ ...HOME, ...camera }, true);
  });
  useSceneStore.subscribe((feed, last) => {
    if (feed.loadingIds !== last.loadingIds) travel({ top: 0, right: 0, bottom: 0, left: 0 });
  });
  return { file, view, visited, startScene, useSceneStore };
}

it("finds a new user's files, on the first page and again when they are whole", async () => {
  const { visited, startScene } = await launch(null);
  await startScene();
  expect(visited).toEqual([21.2, 23]);
  expect(mockDevice.camera?.center.lon).toBeCloseTo(23);
});

it('stays where the map was left', async () => {
  const { visited, startScene } = await launch(HOME);
  await startScene();
  expect(visited).toEqual([]);
});

it('does not pull back a user who moved on while the file loaded', async () => {
  const { file, view, visited, startScene, useSceneStore } = await launch(HOME);
  view.fitFile(file.id);
  useSceneStore.subscribe(({ progress }, last) => {
    if (progress && !last.progress) view.reportViewport(phoneView(21, 55, 15), true);
  });
  await startScene();
  expect(visited).toEqual([21.2]);
});

it('goes to a feature once its page has arrived', async () => {
  const { file, view, visited, startScene } = await launch(HOME);
  view.fitFeature({ fileId: file.id, id: 'f5500' });
  await startScene();
  expect(new Set(visited)).toEqual(new Set([25.5]));
});
