import { sourceOfBytes } from '@core/bytes/byteSource';
import { CancelledError } from '@core/model/appError';

import { updateFeature } from '../library/featureActions';
import { listFiles } from '../library/fileRows';
import { openNodeConnection } from '../node/nodeConnection';
import { memoryBlobs, openTestLibrary } from '../testing/testLibrary';
import {
  featuresOf,
  importContent,
  kmlOf,
  pngOf,
  pointOf,
  zipOf,
} from '../testing/transferHelpers';
import { abandonImport, findNamesake, finishImport, stageImport } from './importFile';

const GPX = '<gpx version="1.1"><wpt lat="54" lon="25"><name>Hut</name></wpt></gpx>';
const many = (count) => Array.from({ length: count }, (_, i) => pointOf(`Plot ${i}`)).join('\n');
const photoMap = (body) => zipOf({ 'doc.kml': kmlOf(body), 'files/a.png': pngOf(4, 3) });

let parts, library;
beforeEach(async () => {
  parts = { connection: openNodeConnection(':memory:'), blobs: memoryBlobs() };
  library = await openTestLibrary(parts);
  await importContent(library, kmlOf(pointOf('Earlier work')), 'Earlier');
});

async function everythingStored() {
  await library.sweep();
  const tables = [
    'files',
    'documents',
    'document_frames',
    'features',
    'feature_sources',
    'attachments',
  ];
  const rows = await Promise.all(tables.map((table) => library.db.all(`SELECT * FROM ${table}`)));
  return { rows, blobs: await parts.blobs.list() };
}

it('imports in batches, in order, with rising progress', async () => {
  const fractions = [];
  const file = await importContent(library, kmlOf(many(3000)), 'Big', {
    onProgress: (f) => fractions.push(f),
  });
  const features = await featuresOf(library, file.id);
  expect(file.featureCount).toBe(3000);
  expect(features.map((f) => f.name)).toEqual(features.map((_, i) => `Plot ${i}`));
  expect(new Set(features.map((f) => f.id)).size).toBe(3000);
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

it("gives a placemark its archive's photo, with its size", async () => {
  const body = pointOf('Culvert', '<description><![CDATA[<img src="files/a.png">]]></description>');
  const file = await importContent(library, photoMap(body));
  expect(file.format).toBe('kmz');
  expect((await featuresOf(library, file.id))[0].photos).toMatchObject([{ width: 4, height: 3 }]);
});

it('keeps GPX read-only', async () => {
  const file = await importContent(library, GPX);
  const [hut] = await featuresOf(library, file.id);
  await expect(updateFeature(library, hut, { name: 'X' })).rejects.toMatchObject({
    code: 'files:readOnly',
  });
});

it('replaces a namesake or keeps both, and tells a track from a KML file', async () => {
  const stage = (text) => stageImport(library, sourceOfBytes(new TextEncoder().encode(text)));
  const place = { name: 'earlier', folderId: null };
  expect(await findNamesake(library, await stage(GPX), place)).toBeNull();

  const staged = await stage(kmlOf(many(2)));
  const replaced = await finishImport(library, staged, {
    replaceId: await findNamesake(library, staged, place),
  });
  expect(replaced).toMatchObject({ name: 'Earlier', featureCount: 2, editCount: 2 });
  expect((await finishImport(library, await stage(kmlOf(many(1))), place)).name).toBe(
    'earlier (2)',
  );
});

describe('the library stays as it was', () => {
  let before;
  beforeEach(async () => {
    before = await everythingStored();
  });

  it('when the file breaks after many good placemarks', async () => {
    await expect(importContent(library, photoMap(`${many(3000)}\n<a></b>`))).rejects.toThrow(
      'Could not read file: line 3003',
    );
    expect(await everythingStored()).toEqual(before);
  });

  it('when the import is cancelled half way', async () => {
    const stop = new AbortController();
    const job = { signal: stop.signal, onProgress: (fraction) => fraction > 0.5 && stop.abort() };
    await expect(importContent(library, photoMap(many(6000)), 'Big', job)).rejects.toThrow(
      CancelledError,
    );
    expect(await everythingStored()).toEqual(before);
  });

  it('when the user declines it', async () => {
    await abandonImport(library, await stageImport(library, sourceOfBytes(photoMap(many(3)))));
    expect(await everythingStored()).toEqual(before);
  });

  it('when the disk fills up', async () => {
    const [{ page_count }] = await library.db.all('PRAGMA page_count');
    await library.db.script(`PRAGMA max_page_count = ${page_count + 100}`);
    await expect(importContent(library, photoMap(many(6000)))).rejects.toMatchObject({
      code: 'SQLITE_FULL',
    });
    expect(await everythingStored()).toEqual(before);
  });

  it('when the app is killed before the import is finished', async () => {
    await stageImport(library, sourceOfBytes(photoMap(many(3000))));
    expect(await listFiles(library.db)).toHaveLength(1);
    library = await openTestLibrary(parts);
    expect(await everythingStored()).toEqual(before);
  });
});
