import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { LonLat } from '../src/core/model/geometry';
import { expect, test, type Device } from './support';
import { coordinatesIn, figureOf, metresOut, openMap, vertexHandles } from './support/drawingSteps';
import { exportFromLibrary, kmlFile, openDetail, waypointKml } from './support/librarySteps';
import { drawPng } from './support/pictures';

const OUTLINE = [
  metresOut(-500, -300),
  metresOut(300, -300),
  metresOut(300, 500),
  metresOut(-500, 500),
];
const HOLE = [metresOut(-200, 0), metresOut(0, 0), metresOut(0, 200), metresOut(-200, 200)];

function ringKml(places: LonLat[]): string {
  const tuples = [...places, places[0]!].map(
    ({ lon, lat }, at) => `${lon.toFixed(7)},${lat.toFixed(7)},${100 + (at % 4)}`,
  );
  return `<LinearRing><coordinates>${tuples.join(' ')}</coordinates></LinearRing>`;
}

const STAND_KML = `<Placemark><name>Stand</name><TimeStamp><when>2024-05-17</when></TimeStamp><styleUrl>#shared</styleUrl><Polygon><extrude>1</extrude><outerBoundaryIs>${ringKml(OUTLINE)}</outerBoundaryIs><innerBoundaryIs>${ringKml(HOLE)}</innerBoundaryIs></Polygon></Placemark>`;
const STYLE_KML = '<Style id="shared"><PolyStyle><color>6600ff00</color></PolyStyle></Style>';
const GATE_KML = waypointKml('Gate', 1, '<!-- checked in May --><styleUrl>#shared</styleUrl>');

async function openEditor(
  app: Device,
  file: string,
  feature: string,
  action = 'Edit shape',
): Promise<void> {
  await app.tab('Library');
  await openDetail(app, file, feature);
  await app.button(action).click();
}

test('the whole trip: import, drag, recolour, add a photo, reload, export, import again', async ({
  app,
  page,
}) => {
  const map = await openMap(app);
  const kml = kmlFile(
    'doc',
    STYLE_KML,
    `<Folder><name>North</name>${STAND_KML}${GATE_KML}</Folder>`,
  );
  const notes = strToU8('Bring a tape.');
  await app.importFiles({
    name: 'Forest.kmz',
    content: zipSync({ 'doc.kml': strToU8(kml.content), 'files/notes.txt': notes }),
  });

  await app.tab('Map');
  await map.expectFeatures(2);
  await map.tap(metresOut(-350, -150));
  await app.button('Edit shape').click();
  await expect(figureOf(app, 'Area')).toContainText('60.00 ha');
  await expect(vertexHandles(app)).toHaveCount(4);
  const corner = metresOut(300, -500);
  await map.drag(OUTLINE[1]!, corner);
  await expect(figureOf(app, 'Area')).toContainText(/6[78]\.\d\d ha/);
  const area = /[\d.]+ ha/.exec((await figureOf(app, 'Area').textContent())!)![0];
  await app.shoot('reshape-polygon');
  await app.button('Finish').click();
  await expect(app.text('Shape saved')).toBeVisible();

  await map.tap(metresOut(-350, -150));
  await page.getByRole('radio', { name: 'Red' }).click();
  await expect(page.getByRole('radio', { name: 'Red' })).toBeChecked();
  await app.button('Back').click();
  await map.pin('Gate').click();
  await app.button('Add photo').click();
  await app.pick(app.button('Choose from gallery'), {
    name: 'gate.png',
    content: drawPng(8, 6, () => [9, 99, 9]),
  });
  await expect(app.button('Photo 1 of 1')).toBeVisible();

  await app.open('/library');
  const { content } = await exportFromLibrary(app, 'Forest');
  const archive = unzipSync(content);
  const exported = strFromU8(archive['doc.kml']!);
  const [outline, hole] = coordinatesIn(STAND_KML);
  outline![1] = [expect.closeTo(corner.lon, 3.7), expect.closeTo(corner.lat, 4), 101] as never;
  expect(coordinatesIn(exported).slice(0, 2)).toEqual([outline, hole]);
  expect(archive['files/notes.txt']).toEqual(notes);
  for (const kept of [
    STYLE_KML,
    '<name>North</name>',
    '<when>2024-05-17</when>',
    '<extrude>1</extrude>',
    '<!-- checked in May -->',
  ]) {
    expect(exported).toContain(kept);
  }

  await app.importFiles({ name: 'Again.kmz', content });
  await openDetail(app, 'Again', 'Stand');
  await expect(app.text(area)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Red' })).toBeChecked();
  await app.button('Back').click();
  await app.button('Details of Gate').click();
  await expect(app.button('Photo 1 of 1')).toBeVisible();
});

test('an edit of a saved shape survives a restart, and discarding it changes nothing', async ({
  app,
}) => {
  const map = await openMap(app);
  const file = kmlFile('Forest', STYLE_KML, STAND_KML);
  await app.importFiles(file);
  await openEditor(app, 'Forest', 'Stand');
  await app.button('Point 3').click();
  await app.button('Delete point').click();
  await app.button('Point 1').click();
  await expect(app.button('Delete point')).toBeDisabled();
  await map.viewport();

  await app.reload();
  await expect(vertexHandles(app)).toHaveCount(3);
  await app.button('Close').click();
  await app.button('Discard').click();
  await map.expectFeatures(1);
  await app.tab('Library');
  expect((await exportFromLibrary(app, 'Forest')).content.toString()).toBe(file.content);
});

test('a long track shows few handles, and keeps its times and elevations when one moves', async ({
  app,
}) => {
  const count = 20_000;
  const places = Array.from({ length: count }, (_, at) =>
    metresOut(-600 + at / 20, 200 + 300 * Math.sin(at / 1500)),
  );
  const whens = places.map(
    (_, at) => `<when>${new Date(1.7e12 + at * 1000).toISOString().replace('.000', '')}</when>`,
  );
  const coords = places.map(
    ({ lon, lat }, at) => `${Number(lon.toFixed(7))} ${Number(lat.toFixed(7))} ${at % 90}`,
  );
  const track = `<gx:Track xmlns:gx="http://www.google.com/kml/ext/2.2">${whens.join('')}${coords.map((text) => `<gx:coord>${text}</gx:coord>`).join('')}</gx:Track>`;
  const map = await openMap(app);
  await app.importFiles(kmlFile('Hike', `<Placemark><name>Ridge</name>${track}</Placemark>`));
  await openEditor(app, 'Hike', 'Ridge');
  await expect(app.text('Zoom in to reach every point.')).toBeVisible();
  expect(await vertexHandles(app).count()).toBeLessThanOrEqual(40);
  await map.drag(places[0]!, metresOut(-500, -100));
  await app.shoot('reshape-track');
  await app.button('Finish').click();
  await expect(app.text('Shape saved')).toBeVisible();

  await app.tab('Library');
  const kml = (await exportFromLibrary(app, 'Hike')).content.toString();
  expect(kml.match(/<when>.*?<\/when>/g)?.join('')).toBe(whens.join(''));
  const [moved, ...others] = [...kml.matchAll(/<gx:coord>(.*?)</g)].map(([, text]) => text!);
  expect(others.join()).toBe(coords.slice(1).join());
  expect(Number(moved!.split(' ')[1])).toBeCloseTo(metresOut(-500, -100).lat, 4);
});

test('a saved waypoint is moved to typed coordinates', async ({ app }) => {
  const map = await openMap(app);
  await app.importFiles(kmlFile('Forest', STYLE_KML, GATE_KML));
  await openEditor(app, 'Forest', 'Gate', 'Move point');
  await app.button('Coordinates').click();
  await app.field('Latitude, longitude').fill('54,7 25,3');
  await app.button('Place').click();
  await app.button('Finish').click();
  await map.pin('Gate').click();
  await expect(app.text('54.700000, 25.300000')).toBeVisible();
});
