import { streamBytes } from '@core/bytes/byteSource';
import { partFromTuples } from '@core/model/geometry';

import { openNodeConnection } from '../node/nodeConnection';
import { memoryBlobs, openTestLibrary, sampleContent } from '../testing/testLibrary';
import {
  addFeature,
  addPhotos,
  deleteFeature,
  restoreFeature,
  updateFeature,
} from './featureActions';
import { insertRows } from './featureRows';
import { listFeatures, readDrawables, readFeature, searchFeatures } from './featureQueries';
import { changeFields, tallyFieldValues } from './fieldActions';
import { addFile } from './fileActions';
import { requireFile } from './fileRows';
import { addIcon, countIconUses, eraseIcon, listIcons } from './iconActions';

let parts, library, file;
beforeEach(async () => {
  parts = { connection: openNodeConnection(':memory:'), blobs: memoryBlobs() };
  library = await openTestLibrary(parts);
  file = await addFile(library, { name: 'Plots', folderId: null });
});

const add = (changes) => addFeature(library, file.id, sampleContent(changes));
const names = async () => (await listFeatures(library, file.id, 0, 99)).map((f) => f.name);
const photo = (blob) => ({ blob, width: 1, height: 1, takenAt: null });

it('gives back exactly what was saved', async () => {
  const content = sampleContent({
    name: '007',
    description: '{"a": [1]} \\ 🌲',
    meta: { age: 45, plot: '007', 'a.b"c': 0.1 + 0.2 },
    photos: [photo('a')],
    iconId: 'builtin:flag',
    geometry: [
      {
        ...partFromTuples('line', [
          [0, 0, 1],
          [1 / 3, -0],
        ]),
        holes: [],
      },
      partFromTuples('point', [[1, 2]]),
    ],
  });
  const ref = await addFeature(library, file.id, content);
  expect(await readFeature(library, ref)).toEqual({
    ...content,
    ...ref,
    kind: 'line',
    createdAt: expect.any(Number),
  });
});

it('saves only the touched fields, and announces the edit after it is stored', async () => {
  const ref = await add({ description: 'kept' });
  const heard = [];
  library.events.listen((event) => heard.push(event));
  await updateFeature(library, ref, { name: '', iconId: null });
  expect(await readFeature(library, ref)).toMatchObject({ name: '', description: 'kept' });
  expect(heard).toEqual([{ type: 'feature', ...ref }]);
});

it('stores neither the edit nor its dirty mark when part of the save fails', async () => {
  const failing = addFeature(library, file.id, sampleContent(), () =>
    Promise.reject(new Error('full')),
  );
  await expect(failing).rejects.toThrow('full');
  expect(await requireFile(library.db, file.id)).toEqual(file);
  expect(await names()).toEqual([]);
});

it('undoes a delete in the old place', async () => {
  const [, second] = [await add({ name: 'A' }), await add({ name: 'B' }), await add({ name: 'C' })];
  const content = await readFeature(library, second);
  await deleteFeature(library, second);
  expect(await names()).toEqual(['A', 'C']);
  expect((await requireFile(library.db, file.id)).featureCount).toBe(2);
  await restoreFeature(library, second, content);
  expect(await names()).toEqual(['A', 'B', 'C']);
  expect((await requireFile(library.db, file.id)).featureCount).toBe(3);
});

it('makes a feature again if it vanished while its editor was open', async () => {
  const ref = await add({ description: 'kept' });
  const opened = await readFeature(library, ref);
  await deleteFeature(library, ref);
  await expect(updateFeature(library, ref, { name: 'New' })).rejects.toMatchObject({
    code: 'files:gone',
  });
  await updateFeature(library, ref, { name: 'New' }, opened);
  expect(await readFeature(library, ref)).toMatchObject({ name: 'New', description: 'kept' });
});

it('holds at most 20 added photos', async () => {
  const ref = await add({ photos: Array.from({ length: 19 }, (_, i) => photo(`${i}`)) });
  await addPhotos(library, ref, [photo('0'), photo('19')]);
  await expect(addPhotos(library, ref, [photo('20')])).rejects.toMatchObject({
    code: 'files:tooManyPhotos',
  });
  expect((await readFeature(library, ref)).photos).toHaveLength(20);
});

it("frees a deleted feature's photo at the next launch, when the delete can no longer be undone", async () => {
  const blob = await library.blobs.put(streamBytes(Uint8Array.of(1)));
  const ref = await add({ photos: [photo(blob)] });
  library.blobs.release([blob]);
  await deleteFeature(library, ref);
  await library.sweep();
  expect(await parts.blobs.list()).toEqual([blob]);
  await (await openTestLibrary(parts)).sweep();
  expect(await parts.blobs.list()).toEqual([]);
});

it('spares bytes that are stored but not yet used, and pinned ones', async () => {
  const fresh = await library.blobs.put(streamBytes(Uint8Array.of(1)));
  const pinned = await parts.blobs.put(streamBytes(Uint8Array.of(2)));
  await parts.blobs.put(streamBytes(Uint8Array.of(3)));
  await library.db.run(`INSERT INTO blob_pins VALUES ('test', ?)`, [pinned]);
  await library.sweep();
  expect(await parts.blobs.list()).toEqual([fresh, pinned]);
});

it('finds names by their start first, then by any part, ignoring case and accents', async () => {
  for (const name of ['Senas ąžuolas', 'Ąžuolynas', '100%', 'Beech']) await add({ name });
  await deleteFeature(library, await add({ name: 'Azuolas gone' }));
  const found = async (text, limit = 9) =>
    (await searchFeatures(library, text, limit)).map((f) => f.name);
  expect(await found(' AZUOL')).toEqual(['Ąžuolynas', 'Senas ąžuolas']);
  expect(await found('azuol', 1)).toEqual(['Ąžuolynas']);
  expect(await found('%')).toEqual(['100%']);
  expect(await found(' ')).toEqual([]);
});

it('pages a large file for the map in order', async () => {
  const rows = Array.from({ length: 5001 }, (_, i) => ({
    ...sampleContent({ geometry: [partFromTuples('point', [[i, 0]])] }),
    id: `f${i}`,
    createdAt: 0,
  }));
  await library.db.transaction((tx) => insertRows(tx, file.documentId, rows));
  const seen = [];
  for await (const page of readDrawables(library, file.id)) {
    seen.push(...page.map(({ id, geometry }) => `${id} ${geometry[0].run.xyz[0]}`));
  }
  expect(seen).toEqual(rows.map((_, i) => `f${i} ${i}`));
});

it('saves, opens and lists features without walking a whole file', async () => {
  const statements = [];
  const spy = (method) => (statement, params) => {
    statements.push([statement, params]);
    return parts.connection[method](statement, params);
  };
  const ref = await add({});
  library = await openTestLibrary({
    connection: { ...parts.connection, all: spy('all'), run: spy('run') },
  });
  statements.length = 0;
  await updateFeature(library, ref, { name: 'X', photos: [] });
  await readFeature(library, ref);
  await deleteFeature(library, await add({}));

  const steps = [];
  for (const [statement, params] of statements) {
    const plan = await parts.connection.all(`EXPLAIN QUERY PLAN ${statement}`, params);
    steps.push(
      ...plan
        .map(({ detail }) => detail)
        .filter((detail) => /^(SCAN|SEARCH) features\b/.test(detail)),
    );
  }
  expect(steps.length).toBeGreaterThan(5);
  expect(steps.filter((step) => !/rowid=\?|AND id=\?|^SEARCH features$/.test(step))).toEqual([]);
});

it('keeps values when fields change, and erases only the agreed key', async () => {
  const ref = await add({ meta: { age: 45, 'a.b': 'x' } });
  await add({ meta: { age: 45 } });
  expect(await tallyFieldValues(library, file.id, 'age')).toEqual([{ value: 45, count: 2 }]);
  await changeFields(library, file.id, () => []);
  expect((await readFeature(library, ref)).meta).toEqual({ age: 45, 'a.b': 'x' });
  await changeFields(library, file.id, () => [], ['a.b']);
  expect((await readFeature(library, ref)).meta).toEqual({ age: 45 });
});

it('leaves features their picture when its icon is deleted', async () => {
  const icon = await addIcon(library, 'Stump', Uint8Array.of(1));
  expect(await addIcon(library, 'Again', Uint8Array.of(1))).toEqual(icon);
  await add({ iconId: `image:${icon.blob}` });
  expect(await countIconUses(library, icon)).toBe(1);
  await eraseIcon(library, icon.id);
  await (await openTestLibrary(parts)).sweep();
  expect(await listIcons(library.db)).toEqual([]);
  expect(await parts.blobs.list()).toEqual([icon.blob]);
});
