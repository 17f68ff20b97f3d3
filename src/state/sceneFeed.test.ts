import { SceneStage } from '@core/scene/stage';
import { phoneView } from '@core/scene/testing/sceneSamples';
import { addFeature, deleteFeature, updateFeature } from '@data/library/featureActions';
import { insertRows } from '@data/library/featureRows';
import { addFile, eraseFiles, showFile } from '@data/library/fileActions';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';

import { SceneFeed, type FeedStatus } from './sceneFeed';

async function setUp(featureCount: number) {
  const library = await openTestLibrary();
  const file = await addFile(library, { name: 'Plots', folderId: null });
  const rows = Array.from({ length: featureCount }, (_, at) => ({
    ...sampleContent(),
    id: `f${at}`,
    createdAt: 0,
  }));
  await library.db.transaction((tx) => insertRows(tx, file.documentId, rows));
  const stage = new SceneStage();
  const statuses: FeedStatus[] = [];
  const errors: unknown[] = [];
  const hooks = { onStatus: (_: FeedStatus) => {} };
  const feed = new SceneFeed(
    library,
    stage.features,
    (status) => (statuses.push(status), hooks.onStatus(status)),
    (error) => errors.push(error),
  );
  const countShown = async () => {
    await feed.catchUp();
    return stage.compose(phoneView(25.28, 54.68, 10)).featureCount;
  };
  return { library, file, stage, statuses, errors, hooks, countShown };
}

it('loads a visible file page by page, and says how far it is', async () => {
  const { statuses, file, countShown } = await setUp(6000);
  expect(await countShown()).toBe(6000);
  expect(statuses.some(({ progress }) => progress !== null && progress > 0 && progress < 1)).toBe(
    true,
  );
  expect(statuses.filter(({ loadingIds }) => loadingIds.length === 0)).toEqual([
    { current: true, progress: null, fileIds: [file.id], loadingIds: [] },
  ]);
});

it('reads nothing of a hidden file, and follows it being shown and deleted', async () => {
  const { library, file, stage, countShown } = await setUp(5);
  const put = jest.spyOn(stage.features, 'put');
  await showFile(library, file.id, false);
  await countShown();
  put.mockClear();
  await addFeature(library, file.id, sampleContent());
  expect([await countShown(), put.mock.calls.length]).toEqual([0, 0]);
  await showFile(library, file.id, true);
  expect(await countShown()).toBe(6);
  await eraseFiles(library, [file.id]);
  expect(await countShown()).toBe(0);
});

it('reads one feature for one edit', async () => {
  const { library, file, stage, countShown } = await setUp(50);
  await countShown();
  const put = jest.spyOn(stage.features, 'put');
  await updateFeature(library, { fileId: file.id, id: 'f3' }, { color: '#0000FFFF' });
  await deleteFeature(library, { fileId: file.id, id: 'f4' });
  expect(await countShown()).toBe(49);
  expect(put.mock.calls).toMatchObject([[{ id: 'f3', color: '#0000FFFF' }]]);
});

it('keeps edits that are made while the file loads', async () => {
  const { library, file, stage, hooks, countShown } = await setUp(6000);
  let edits: Promise<unknown> | undefined;
  hooks.onStatus = ({ progress }) => {
    if (!progress) return;
    edits ??= Promise.all(
      ['f0', 'f5999'].map((id) =>
        updateFeature(library, { fileId: file.id, id }, { name: 'Edited' }),
      ),
    );
  };
  await countShown();
  await edits;
  expect(await countShown()).toBe(6000);
  const names = ['f0', 'f5999'].map((id) => stage.features.find({ fileId: file.id, id })?.name);
  expect(names).toEqual(['Edited', 'Edited']);
});

it('starts a file again when its content is replaced', async () => {
  const { library, file, countShown } = await setUp(5);
  await countShown();
  await library.db.run("DELETE FROM features WHERE id != 'f0'");
  library.events.emit({ type: 'content', fileId: file.id });
  expect(await countShown()).toBe(1);
});

it('reports a file that cannot be read, and goes on with the others', async () => {
  const { library, stage, errors, statuses, countShown } = await setUp(5);
  const failure = new Error('Unreadable');
  jest.spyOn(stage.features, 'loadFile').mockReturnValueOnce(() => {
    throw failure;
  });
  await countShown();
  await addFeature(
    library,
    (await addFile(library, { name: 'More', folderId: null })).id,
    sampleContent(),
  );
  expect(await countShown()).toBe(1);
  expect(errors).toEqual([failure]);
  expect(statuses.at(-1)).toMatchObject({ current: true, loadingIds: [] });
});
