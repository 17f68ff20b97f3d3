import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { partFromTuples } from '@core/model/geometry';

import { addFeature } from '../library/featureActions';
import { changeFields } from '../library/fieldActions';
import { addFile } from '../library/fileActions';
import { openTestLibrary, sampleContent } from '../testing/testLibrary';
import { exportedBytes, exportedText, importContent } from '../testing/transferHelpers';

const POINT = [25.2812345, 54.6898765, 112];
const LINE = [
  [25.1, 54.1, 10],
  [25.2, 54.25, 20],
];
const OUTER = [
  [25, 54, 0],
  [26, 54, 0],
  [26, 55, 0],
];
const HOLE = [
  [25.6, 54.1, 0],
  [25.9, 54.1, 0],
  [25.9, 54.4, 0],
];
const closed = (ring) => [...ring, ring[0]];
const NAME = 'Ąžuolas <1> & ]]> 🌲';

// CI installs GDAL, so it never skips these.
const withGdal =
  process.env.CI || spawnSync('ogr2ogr', ['--version']).status === 0 ? describe : describe.skip;

withGdal('GDAL reads our exports', () => {
  let folder;
  const run = (program, ...args) => execFileSync(program, args, { cwd: folder, encoding: 'utf8' });
  const read = (...source) =>
    JSON.parse(run('ogr2ogr', '-f', 'GeoJSON', '/vsistdout/', ...source)).features;

  beforeAll(async () => {
    const library = await openTestLibrary();
    const { id } = await addFile(library, { name: 'Survey', folderId: null });
    await changeFields(library, id, () => [
      { key: 'plot', label: 'plot', type: 'text', options: [] },
      { key: 'height', label: 'height', type: 'number', options: [] },
    ]);
    const polygon = {
      ...partFromTuples('polygon', OUTER),
      holes: [partFromTuples('polygon', HOLE).run],
    };
    for (const part of [partFromTuples('point', [POINT]), partFromTuples('line', LINE), polygon]) {
      await addFeature(
        library,
        id,
        sampleContent({ name: NAME, geometry: [part], meta: { plot: '007', height: 21.5 } }),
      );
    }
    folder = mkdtempSync(join(tmpdir(), 'gdal-'));
    for (const format of ['kml', 'kmz', 'gpx']) {
      writeFileSync(join(folder, `survey.${format}`), await exportedBytes(library, id, format));
    }
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  it.each(['survey.kml', 'survey.kmz'])('with the same geometry and field types in %s', (name) => {
    const features = read(name);
    expect(features.map(({ geometry }) => geometry)).toEqual([
      { type: 'Point', coordinates: POINT },
      { type: 'LineString', coordinates: LINE },
      { type: 'Polygon', coordinates: [closed(OUTER), closed(HOLE)] },
    ]);
    for (const { properties } of features)
      expect(properties).toMatchObject({ Name: NAME, plot: '007', height: 21.5 });
    expect(run('ogrinfo', '-so', '-al', name)).toMatch(/^plot: String.*\n^height: Real/m);
  });

  it('with the values of a feature that was added to a KMZ of its own making', async () => {
    const theirs = {
      type: 'Feature',
      properties: { plot: '007', height: 21.5 },
      geometry: { type: 'Point', coordinates: POINT },
    };
    run('ogr2ogr', '-f', 'LIBKML', 'theirs.kmz', JSON.stringify(theirs), '-nln', 'Survey');
    const library = await openTestLibrary();
    const { id } = await importContent(library, readFileSync(join(folder, 'theirs.kmz')));
    const meta = { plot: '008', height: 30.5 };
    await addFeature(library, id, sampleContent({ name: 'Added', meta }));
    const exported = await exportedBytes(library, id, 'kmz');
    writeFileSync(join(folder, 'back.kmz'), exported);
    expect(read('back.kmz', 'back')).toMatchObject([{ properties: { Name: 'Added', ...meta } }]);
    expect(read('back.kmz', 'Survey')).toEqual(read('theirs.kmz', 'Survey'));

    const again = await importContent(library, exported, 'Again');
    await addFeature(library, again.id, sampleContent({ meta }));
    expect((await exportedText(library, again.id)).match(/<Schema /g)).toHaveLength(2);
  });

  it('with polygons as closed tracks in GPX, and the values as columns', () => {
    const flat = (list) => list.map((tuple) => tuple.slice(0, 2));
    const [waypoint] = read('survey.gpx', 'waypoints');
    expect(waypoint.geometry.coordinates).toEqual(POINT.slice(0, 2));
    expect(waypoint.properties).toMatchObject({ name: NAME, ele: 112, ogr_height: 21.5 });
    expect(read('survey.gpx', 'tracks').map(({ geometry }) => geometry.coordinates)).toEqual([
      [flat(LINE)],
      [flat(closed(OUTER)), flat(closed(HOLE))],
    ]);
  });
});
