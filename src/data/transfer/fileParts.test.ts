import { streamBytes } from '@core/bytes/byteSource';
import { SIDE_PART } from '@core/document/partNames';

import { addFeature, addPhotos, deleteFeature, updateFeature } from '../library/featureActions';
import { addFile, placeFile } from '../library/fileActions';
import { openTestLibrary, sampleContent } from '../testing/testLibrary';
import { featuresOf, importContent, kmlOf, pngOf, pointOf } from '../testing/transferHelpers';
import { snapshotFile, stageParts } from './fileParts';

let library, file;
beforeEach(async () => {
  library = await openTestLibrary();
  file = await importContent(
    library,
    kmlOf(['A', 'B', 'C', 'D'].map((name) => pointOf(name)).join('\n')),
  );
  const [a, b] = await featuresOf(library, file.id);
  const blob = await library.blobs.put(streamBytes(pngOf(2, 2)));
  await addPhotos(library, a, [{ blob, width: 2, height: 2, takenAt: 1_700_000_000_000 }]);
  await deleteFeature(library, b);
  await addFeature(library, file.id, sampleContent());
});

const partsOf = async (id) => (await snapshotFile(library, id)).parts;
const restore = async (parts, format = 'kml') =>
  addFile(library, { name: 'Copy', folderId: null }, await stageParts(library, format, parts));
const identities = async (id) =>
  (await featuresOf(library, id)).map(({ id, createdAt, name, photos }) => ({
    id,
    createdAt,
    name,
    photos,
  }));

it('restores ids, creation times and photo dates, and gives the same parts again', async () => {
  const parts = await partsOf(file.id);
  const copy = await restore(parts);
  expect(await identities(copy.id)).toEqual(await identities(file.id));
  expect(await partsOf(copy.id)).toEqual(parts);
});

it('changes no part on a rename, and only the document on an edit', async () => {
  const before = await partsOf(file.id);
  await placeFile(library, file.id, { name: 'Renamed' });
  expect(await partsOf(file.id)).toEqual(before);
  await updateFeature(library, (await featuresOf(library, file.id))[0], { name: 'Z' });
  const after = await partsOf(file.id);
  expect(Object.keys(after).filter((path) => after[path] !== before[path])).toEqual(['doc.kml']);
});

it('does not bring back a removed field whose values were kept', async () => {
  await addFeature(library, file.id, sampleContent({ meta: { age: '45' } }));
  expect((await restore(await partsOf(file.id))).metadataSchema).toEqual([]);
});

it('derives the same ids on every device when there is no side part', async () => {
  const { [SIDE_PART]: _side, ...parts } = await partsOf(file.id);
  const ids = await identities((await restore(parts)).id);
  expect(new Set(ids.map(({ id }) => id)).size).toBe(4);
  expect(await identities((await restore(parts)).id)).toEqual(ids);
});

it.each([
  ['is from a newer version', '{"version":2}'],
  ['is not JSON', '<'],
  [
    'names too few features',
    '{"version":1,"features":[["00000000",3,0]],"photoTimes":{},"fields":[]}',
  ],
  [
    'names too many features',
    '{"version":1,"features":[["00000000",5,0]],"photoTimes":{},"fields":[]}',
  ],
])('refuses a side part that %s', async (_, text) => {
  const side = await library.blobs.put(streamBytes(new TextEncoder().encode(text)));
  await expect(restore({ ...(await partsOf(file.id)), [SIDE_PART]: side })).rejects.toMatchObject({
    code: 'files:unreadableBackup',
  });
});
