import { strFromU8, unzipSync } from 'fflate';

import { collectBytes, streamBytes } from '@core/bytes/byteSource';
import { CancelledError } from '@core/model/appError';

import {
  addFeature,
  addPhotos,
  deleteFeature,
  restoreFeature,
  updateFeature,
} from '../library/featureActions';
import { addFile, placeFile } from '../library/fileActions';
import { makeFolder } from '../library/folderActions';
import { openTestLibrary, sampleContent } from '../testing/testLibrary';
import {
  exportedArchive,
  exportedText,
  featuresOf,
  importContent,
  kmlOf,
  pngOf,
  pointOf,
  zipOf,
} from '../testing/transferHelpers';
import { adviseExport, exportFile } from './exportFile';
import { exportFolder } from './exportFolder';

const showing = (path) => `<description><![CDATA[<img src="${path}">]]></description>`;

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

it('gives an untouched file back as it came', async () => {
  const text = kmlOf(`<!-- note --><Folder>${pointOf('A')}\n  ${pointOf('B')}</Folder>`);
  expect(await exportedText(library, (await importContent(library, text)).id)).toBe(text);
});

it('keeps the folder around a deleted placemark, and puts it back on undo', async () => {
  const text = kmlOf(`<Folder><name>North</name>${pointOf('A')}</Folder>`);
  const file = await importContent(library, text);
  const [feature] = await featuresOf(library, file.id);
  await deleteFeature(library, feature);
  expect(await exportedText(library, file.id)).toBe(text.replace(pointOf('A'), ''));
  await restoreFeature(library, feature, feature);
  expect(await exportedText(library, file.id)).toBe(text);
});

it('gives GPX back byte for byte', async () => {
  const text = '\n<gpx version="1.0"><wpt lat="54" lon="25"><name>A & B</name></wpt></gpx>\r\n';
  expect(await exportedText(library, (await importContent(library, text)).id, 'gpx')).toBe(text);
});

it('advises KMZ once a file has a photo, and links the photo from its placemark', async () => {
  const file = await addFile(library, { name: 'Plots', folderId: null });
  const ref = await addFeature(library, file.id, sampleContent());
  expect((await adviseExport(library, file.id)).format).toBe('kml');
  const blob = await library.blobs.put(streamBytes(pngOf(2, 2)));
  await addPhotos(library, ref, [{ blob, width: 2, height: 2, takenAt: null }]);
  expect(await adviseExport(library, file.id)).toEqual({
    format: 'kmz',
    photos: 1,
    icons: 0,
    otherFiles: 0,
  });

  const archive = await exportedArchive(library, file.id);
  const [main, path] = Object.keys(archive);
  expect(main).toBe('doc.kml');
  expect(archive[path]).toEqual(pngOf(2, 2));
  expect(strFromU8(archive[main])).toContain(path);
});

it('leaves a removed photo out of the archive, unless something else still links to it', async () => {
  const overlay = '<GroundOverlay><Icon><href>b.png</href></Icon></GroundOverlay>';
  const body =
    ['a', 'b', 'c'].map((name) => pointOf(name, showing(`${name}.png`))).join('') + overlay;
  const images = {
    'a.png': pngOf(1, 1),
    'b.png': pngOf(2, 2),
    'c.png': pngOf(3, 3),
    'notes.txt': 'x',
  };
  const file = await importContent(library, zipOf({ 'doc.kml': kmlOf(body), ...images }));
  const [a, b, c] = await featuresOf(library, file.id);
  await updateFeature(library, a, { photos: [] });
  await deleteFeature(library, b);
  await deleteFeature(library, c);
  expect(Object.keys(await exportedArchive(library, file.id))).toEqual([
    'doc.kml',
    'b.png',
    'notes.txt',
  ]);
});

it('fails rather than mix two states of a file', async () => {
  const file = await importContent(library, kmlOf(pointOf('A')));
  const { bytes } = await exportFile(library, file.id, 'kml');
  await addFeature(library, file.id, sampleContent());
  await expect(collectBytes(bytes)).rejects.toMatchObject({ code: 'files:changedMeanwhile' });
});

it.each(['kml', 'kmz', 'gpx'])('reports progress as %s, and can be cancelled', async (format) => {
  const file = await importContent(library, kmlOf(pointOf('A').repeat(3000)));
  const stop = new AbortController();
  const job = { signal: stop.signal, onProgress: (fraction) => fraction > 0.1 && stop.abort() };
  await expect(
    collectBytes((await exportFile(library, file.id, format, job)).bytes),
  ).rejects.toThrow(CancelledError);
});

it('zips a folder tree under safe, distinct names', async () => {
  const forest = await makeFolder(library, '../Forest', null);
  for (const name of ['a/b', 'a:b']) await addFile(library, { name, folderId: forest });
  const photos = await importContent(
    library,
    zipOf({ 'doc.kml': kmlOf(pointOf('A', showing('a.png'))), 'a.png': pngOf(1, 1) }),
  );
  await placeFile(library, photos.id, { folderId: await makeFolder(library, 'North', forest) });
  await addFile(library, { name: 'Top', folderId: null });

  const unzip = async (id) =>
    unzipSync(await collectBytes((await exportFolder(library, id, 'All')).bytes));
  const inForest = await unzip(forest);
  expect(Object.keys(inForest)).toEqual(['a_b.kml', 'a_b (2).kml', 'North/Survey.kmz']);
  expect(Object.keys(unzipSync(inForest['North/Survey.kmz']))).toEqual(['doc.kml', 'a.png']);
  const all = Object.keys(await unzip(null));
  expect(all).toHaveLength(4);
  expect(all.filter((path) => path.includes('..'))).toEqual([]);
});
