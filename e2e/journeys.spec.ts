import { unzipSync } from 'fflate';
import type { Feature, Position } from 'geojson';

import type { LonLat } from '../src/core/model/geometry';
import { expect, test, type Device } from './support';
import { expectStatus, returnToTab, signIn, syncNow } from './support/backupSteps';
import { figureOf, metresOut, saveToNewFile } from './support/drawingSteps';
import { readWithGdal, writeWithGdal } from './support/gdal';
import {
  answerName,
  chooseOption,
  entryOf,
  exportFromLibrary,
  inDialog,
  openDetail,
} from './support/librarySteps';
import { MapDriver } from './support/mapDriver';
import { drawPng } from './support/pictures';

test.describe.configure({ timeout: 300_000 });

const tupleOf = ({ lon, lat }: LonLat): Position => [+lon.toFixed(6), +lat.toFixed(6), 0];
/** A tap lands within a dp of its aim, which is a few metres at these zooms. */
const near = ({ lon, lat }: LonLat) => [expect.closeTo(lon, 3.5), expect.closeTo(lat, 3.8)];

async function openOnMap(app: Device, file: string, features: number): Promise<MapDriver> {
  const map = new MapDriver(app.page);
  await returnToTab(app, 'Library');
  await app.button(file).click();
  await map.expectFeatures(features);
  return map;
}

function stand(name: string, westM: number, species: string, age: number): Feature {
  const corners = [0, 400, 400, 0, 0].map((eastM, at) =>
    metresOut(westM + eastM, at === 2 || at === 3 ? 500 : 0),
  );
  return {
    type: 'Feature',
    properties: { Name: name, species, age, volume: age * 3.5 },
    geometry: { type: 'Polygon', coordinates: [corners.map(tupleOf)] },
  };
}

const PLOTS = [
  { name: 'Plot A', place: metresOut(-250, 300), species: 'Pušis', age: 90, shade: 40 },
  { name: 'Plot B', place: metresOut(200, 200), species: 'Eglė & uosis', age: 45, shade: 200 },
] as const;

async function addPlot(app: Device, plot: (typeof PLOTS)[number]): Promise<void> {
  const map = new MapDriver(app.page);
  await map.choose('Add waypoint');
  await map.tap(plot.place);
  await app.button('Finish').click();
  await app.field('Name').fill(plot.name);
  await app.shoot('forester-save');
  await app.button(/^Save to:/).click();
  await app.page.getByRole('radio', { name: 'Compartment 7' }).click();
  await inDialog(app, 'Save').click();
  await expect(map.pin(plot.name)).toBeVisible();

  await app.button('Details').click();
  await app.button('Add photo').click();
  await app.pick(app.button('Choose from gallery'), {
    name: 'IMG_0001.png',
    content: drawPng(64, 48, (x, y) => [plot.shade, 90 + x, 60 + y]),
  });
  await expect(app.button('Photo 1 of 1')).toBeVisible();
  await app.shoot('forester-plot');
  await app.button('Edit').click();
  await app.field('species').fill(plot.species);
  await app.field('age').fill(String(plot.age));
  await app.shoot('forester-fields');
  await app.button('Save').click();
  await expect(app.page.getByTestId('fact age')).toHaveText(`age${plot.age}`);
  await returnToTab(app, 'Library');
  await expect(entryOf(app, 'Compartment 7')).toContainText(/3 features.*Not synced/);
}

test('a forester corrects a GDAL file on two offline devices, and sends it back whole', async ({
  app: phone,
  backend,
  newDevice,
}) => {
  const stands = [stand('Stand 12', -400, 'Pušis', 85), stand('Stand 13', 0, 'Eglė', 41)];
  const received = { name: 'Compartment 7.kmz', content: writeWithGdal('Stands', stands) };
  await phone.open();
  await phone.shoot('forester-start');
  await phone.importFiles(received);
  await signIn(phone, backend);
  await expectStatus(phone);
  const tablet = await newDevice({ viewport: { width: 800, height: 1100 } });
  await tablet.open();
  await signIn(tablet, backend);
  await returnToTab(tablet, 'Library');
  await expect(entryOf(tablet, 'Compartment 7')).toContainText('Synced');
  const devices = [phone, tablet];
  for (const device of devices) await device.setOnline(false);

  const map = await openOnMap(phone, 'Compartment 7', 2);
  await phone.shoot('forester-map');
  await map.tap(metresOut(-200, 150));
  await expect(phone.page.getByTestId('fact species')).toHaveText('speciesPušis');
  await phone.shoot('forester-stand');
  await phone.button('Edit shape').click();
  await expect(figureOf(phone, 'Area')).toContainText('20.00 ha');
  const corner = metresOut(-300, 60);
  await map.drag(metresOut(-400, 0), corner);
  await phone.shoot('forester-reshape');
  await phone.button('Finish').click();
  await expect(phone.text('Shape saved')).toBeVisible();
  await addPlot(phone, PLOTS[0]);
  await openOnMap(tablet, 'Compartment 7', 2);
  await addPlot(tablet, PLOTS[1]);

  await tablet.setOnline(true);
  await expect(entryOf(tablet, 'Compartment 7')).toContainText('Synced');
  await phone.setOnline(true);
  const resolve = phone.button('Resolve the conflict in Compartment 7');
  await resolve.waitFor();
  await phone.shoot('forester-conflict-row');
  await resolve.click();
  for (const change of ['Stand 12 · shape or position', 'Plot A · added', 'Plot B · added']) {
    await expect(phone.text(change)).toBeVisible();
  }
  await phone.shoot('forester-conflict');
  await phone.page.getByRole('radio', { name: 'Merge both' }).click();
  await expect(phone.text(/will hold 4 features\. No changes clash/)).toBeVisible();
  await phone.shoot('forester-merge');
  await phone.button('Merge both').click();
  await expect(entryOf(phone, 'Compartment 7')).toContainText(/4 features.*Synced/);
  await syncNow(tablet);

  const [first, second] = readWithGdal(received, 'Stands');
  const [, ...kept] = (first!.geometry as { coordinates: Position[][] }).coordinates[0]!;
  const moved = [...near(corner), 0];
  for (const device of devices) {
    await returnToTab(device, 'Library');
    await chooseOption(device, 'Compartment 7', 'Share');
    await expect(device.page.getByRole('radio', { name: 'KMZ' })).toBeChecked();
    await device.shoot('forester-share');
    const sent = await device.download(inDialog(device, 'Share'));
    const [corrected, untouched] = readWithGdal(sent, 'Stands');
    const plots = readWithGdal(sent, 'Compartment 7');
    expect(sent.name).toBe(received.name);
    expect(untouched).toEqual(second);
    expect(corrected).toEqual({
      ...first,
      geometry: { type: 'Polygon', coordinates: [[moved, ...kept.slice(0, -1), moved]] },
    });
    expect(plots).toHaveLength(PLOTS.length);
    const archive = unzipSync(sent.content);
    const photos = PLOTS.map(({ name, place, species, age }) => {
      const plot = plots.find(({ properties }) => properties?.Name === name);
      expect(plot).toMatchObject({ properties: { species, age } });
      expect((plot!.geometry as { coordinates: Position }).coordinates.slice(0, 2)).toEqual(
        near(place),
      );
      return /src="(.*?)"/.exec(plot!.properties!.description)![1]!;
    });
    expect(new Set(photos).size).toBe(PLOTS.length);
    expect(Object.keys(archive)).toEqual(expect.arrayContaining(photos));
  }
});

const TRAILHEAD = metresOut(0, 0);
const STORED_COLOUR = [120, 190, 130] as const;

/** Fourteen hours at a fix a second, with a watch's heart rate. */
function longTrail(): string {
  const points = Array.from({ length: 50_000 }, (_, at) => {
    const { lon, lat } = metresOut(1500 * Math.sin(at / 2500) + 90 * Math.sin(at / 170), at / 6);
    const time = new Date(Date.UTC(2025, 5, 1, 5, 0, at)).toISOString();
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${100 + (at % 70)}</ele><time>${time}</time><extensions><w:hr>${90 + (at % 50)}</w:hr></extensions></trkpt>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="watch" xmlns="http://www.topografix.com/GPX/1/1" xmlns:w="urn:watch">
<wpt lat="${TRAILHEAD.lat}" lon="${TRAILHEAD.lon}"><name>Trailhead</name></wpt>
<trk><name>Ridge way</name><trkseg>${points.join('\n')}</trkseg></trk></gpx>`;
}

test('a hiker follows a long GPX offline, records a walk, and gets it all back on a new device', async ({
  app: phone,
  backend,
  newDevice,
  tiles,
}) => {
  const storedTile = drawPng(256, 256, () => STORED_COLOUR);
  tiles.intercept = ({ url }, response) => url!.startsWith('/bulk/') && !!response.end(storedTile);
  const trail = { name: 'Ridge.gpx', content: longTrail() };
  await phone.open();
  await phone.importFiles(trail);
  const map = await openOnMap(phone, 'Ridge', 2);
  await phone.shoot('hiker-trail');

  await phone.tab('Settings');
  await phone.shoot('hiker-settings');
  await phone.button('Unlock extended features').click();
  await phone.button('I donated or liked').click();
  await phone.page.getByRole('switch', { name: 'Use extended features' }).click();
  await phone.button('Offline maps').click();
  await phone.button('Download an area').click();
  await phone.field('Tile address').fill(tiles.template.replace('/{z}', '/bulk/{z}'));
  await phone.shoot('hiker-tile-server');
  await phone.button('Save').click();
  await phone.button('To zoom: less').click();
  await phone.shoot('hiker-region');
  await phone.button('Download').click();
  await answerName(phone, 'Ridge country', 'Download');
  await expect(phone.page.getByRole('group', { name: 'Ridge country' })).toContainText('Ready');
  await phone.shoot('hiker-downloaded');

  // The next morning, out of range. A browser needs the server to start the app, but gets no tile.
  tiles.intercept = ({ socket }) => Boolean(socket.destroy());
  await phone.moveTo(TRAILHEAD.lat, TRAILHEAD.lon);
  await phone.open();
  await phone.setOnline(false);
  await phone.button('Show my position').click();
  await expect.poll(() => map.colorAt(metresOut(-60, -60))).toEqual(STORED_COLOUR);
  await expect(phone.text('Offline – no map data here')).toHaveCount(0);

  const walk = Array.from({ length: 11 }, (_, step) => metresOut(0, step * 20));
  await map.choose('Record track');
  const recorder = phone.page.getByRole('group', { name: 'Track recorder' });
  for (const [step, { lat, lon }] of walk.entries()) {
    await phone.moveTo(lat, lon);
    if (step > 0) await recorder.getByText(new RegExp(`^${step * 20}(\\.0)?\\sm$`)).waitFor();
    else await expect(recorder).toContainText('1 point');
  }
  await phone.shoot('hiker-recording');
  await phone.button('Stop recording').click();
  await phone.field('Name').fill('To the spring');
  await phone.shoot('hiker-save');
  await saveToNewFile(phone, 'Walks');
  await expect(phone.text('Track saved to Walks')).toBeVisible();

  await phone.tab('Library');
  const exported = await exportFromLibrary(phone, 'Walks', 'GPX');
  const fixes = readWithGdal(exported, 'track_points');
  expect(readWithGdal(exported, 'tracks')).toMatchObject([
    { properties: { name: 'To the spring' } },
  ]);
  expect(fixes.filter(({ properties }) => !properties?.time)).toEqual([]);
  const places = fixes.map(({ geometry }) =>
    String((geometry as { coordinates: Position }).coordinates),
  );
  expect([...new Set(places)].map((place) => place.split(',').map(Number))).toEqual(
    walk.map(({ lon, lat }) => [expect.closeTo(lon, 6), expect.closeTo(lat, 6)]),
  );

  tiles.intercept = undefined;
  await phone.setOnline(true);
  await signIn(phone, backend, 'hiker@example.com');
  await expectStatus(phone);
  const next = await newDevice();
  await next.open();
  await signIn(next, backend, 'hiker@example.com');
  await returnToTab(next, 'Library');
  await expect(entryOf(next, 'Ridge')).toContainText(/GPX.*2 features.*Synced/);
  await expect(entryOf(next, 'Walks')).toContainText(/KML.*1 feature.*Synced/);
  await next.shoot('hiker-restored');
  await openOnMap(next, 'Ridge', 2);
  await next.shoot('hiker-restored-map');
  await next.tab('Library');
  expect((await exportFromLibrary(next, 'Ridge')).content.equals(Buffer.from(trail.content))).toBe(
    true,
  );
  expect((await exportFromLibrary(next, 'Walks', 'GPX')).content.toString()).toBe(
    exported.content.toString(),
  );
  await openDetail(next, 'Walks', 'To the spring');
  await expect(next.text(/^200\sm$/)).toBeVisible();
  await next.shoot('hiker-walk');
});
