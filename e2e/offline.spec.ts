import type { ServerResponse } from 'node:http';

import { extentInView } from '../src/core/scene/viewport';
import { expect, test, type Device } from './support';
import { MapDriver } from './support/mapDriver';
import { drawPng } from './support/pictures';
import type { TileServer } from './support/tileServer';

const STORED_COLOUR = [120, 190, 130] as const;
const STORED_TILE = drawPng(256, 256, () => STORED_COLOUR);
const PLACE = { lon: 25.3, lat: 54.7 };
const BANNER = 'Offline – no map data here';

/** Answers downloads, which the base map's requests never mix with. */
function serveDownloads(
  tiles: TileServer,
  answer = (response: ServerResponse, _turn: number): unknown => response.end(STORED_TILE),
) {
  const seen = { paths: [] as string[], times: [] as number[], open: 0, mostOpen: 0 };
  tiles.intercept = (request, response) => {
    if (!request.url?.startsWith('/bulk/')) return false;
    const turn = seen.paths.push(request.url);
    seen.times.push(Date.now());
    seen.mostOpen = Math.max(seen.mostOpen, ++seen.open);
    setTimeout(() => {
      seen.open -= 1;
      answer(response, turn);
    }, 5);
    return true;
  };
  return seen;
}

const bulkUrl = (tiles: TileServer) => tiles.template.replace('/{z}', '/bulk/{z}');
const region = (app: Device, name: string) => app.page.getByRole('group', { name, exact: true });
const countStored = (app: Device) =>
  app.page.evaluate(async () => {
    const shelves = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(shelves.map((shelf) => shelf.keys()))).flat().length;
  });

async function goTo(app: Device, coordinates: string): Promise<void> {
  await app.button('Search').click();
  await app.field('Name, address or coordinates').fill(coordinates);
  await app.page.keyboard.press('Enter');
  await app.button('Close').click();
}

/** Leaves the app on the Offline maps screen, with the map at street level. */
async function setUp(app: Device, tiles: TileServer): Promise<void> {
  await app.prefer({
    extendedUnlocked: true,
    extendedEnabled: true,
    offlineTileUrl: bulkUrl(tiles),
  });
  await new MapDriver(app.page).startAt(PLACE, 15);
  await app.open();
  await app.tab('Settings');
  await app.button('Offline maps').click();
}

async function readEstimate(app: Device): Promise<number> {
  const text = await app.text(/^[\d,]+ tiles?$/).innerText();
  return Number(text.replace(/\D/g, ''));
}

/** Gives the number of tiles that the picker promised. */
async function download(app: Device, name: string): Promise<number> {
  await app.button('Download an area').click();
  await new MapDriver(app.page).viewport();
  const count = await readEstimate(app);
  await app.button('Download').click();
  await app.field('Name').fill(name);
  await app.button('Download').click();
  return count;
}

async function deleteRegion(app: Device, name: string): Promise<void> {
  await app.button(`Delete ${name}`).click();
  await app.button('Delete').click();
  await expect(region(app, name)).toHaveCount(0);
}

test('a downloaded area draws with the network off, and only there', async ({ app, tiles }) => {
  const seen = serveDownloads(tiles);
  await setUp(app, tiles);
  await app.shoot('offline-empty');
  const count = await download(app, 'Old town');
  await expect(region(app, 'Old town')).toContainText('Ready');
  expect([seen.paths.length, new Set(seen.paths).size, seen.mostOpen]).toEqual([count, count, 2]);

  const map = new MapDriver(app.page);
  tiles.intercept = (request) => Boolean(request.socket.destroy());
  await app.open();
  await app.setOnline(false);
  await expect.poll(() => map.colorAt(PLACE)).toEqual(STORED_COLOUR);
  // One level closer than was downloaded.
  await goTo(app, '54.7005, 25.3');
  expect((await map.viewport()).zoom).toBe(16);
  await expect.poll(() => map.colorAt(PLACE)).toEqual(STORED_COLOUR);
  await expect(app.text(BANNER)).toHaveCount(0);
  await app.shoot('offline-drawn');

  await goTo(app, '-33.9, 151.2');
  await expect(app.text(BANNER)).toBeVisible();
});

test('deleting an area keeps the tiles that another needs', async ({ app, tiles }) => {
  const seen = serveDownloads(tiles);
  await setUp(app, tiles);
  const count = await download(app, 'First');
  await expect(region(app, 'First')).toContainText('Ready');
  // The picker steps back to frame the whole view, so the second area holds the first.
  const wider = await download(app, 'Second');
  await expect(region(app, 'Second')).toContainText('Ready');
  expect(wider).toBeGreaterThan(count);
  expect(seen.paths).toHaveLength(wider);

  await deleteRegion(app, 'Second');
  await app.reload();
  await expect(region(app, 'First')).toContainText('Ready');
  await expect.poll(() => countStored(app)).toBe(count);
  await deleteRegion(app, 'First');
  await expect.poll(() => countStored(app)).toBe(0);
});

test('a download stores no error page, backs off, and resumes after a restart', async ({
  app,
  tiles,
}) => {
  serveDownloads(tiles, (response, turn) => response.end(turn <= 3 ? STORED_TILE : '<h1>Sign in'));
  await setUp(app, tiles);
  const count = await download(app, 'Forest');
  await expect(region(app, 'Forest')).toContainText('something other than a map tile');
  await app.shoot('offline-failed');
  expect(await countStored(app)).toBe(3);

  const busy = serveDownloads(tiles, (response, turn) => {
    if (turn <= 2) response.writeHead(429, { 'Retry-After': '2' }).end();
    else if (turn <= 6) response.end(STORED_TILE);
  });
  await app.button('Resume').click();
  await expect.poll(() => busy.paths.length).toBe(8);
  expect(busy.times[2]! - busy.times[0]!).toBeGreaterThanOrEqual(2000);
  await expect(region(app, 'Forest')).toContainText('Downloading');
  await app.shoot('offline-downloading');

  const rest = serveDownloads(tiles);
  await app.reload();
  await expect(region(app, 'Forest')).toContainText('Ready');
  await app.shoot('offline-ready');
  expect([rest.paths.length, await countStored(app)]).toEqual([count - 7, count]);
});

test('the picker refuses volunteer hosts, zooms past 16 and areas past 50,000 tiles', async ({
  app,
  page,
  tiles,
}) => {
  await app.enableExtended();
  await app.open('/offline');
  await app.button('Download an area').click();
  await app.field('Tile address').fill('https://tile.openstreetmap.org/{z}/{x}/{y}.png');
  await app.button('Save').click();
  await expect(app.text(/its usage policy forbids downloading/)).toBeVisible();
  await app.shoot('offline-server');
  await app.field('Tile address').fill(bulkUrl(tiles));
  await app.button('Save').click();

  await app.button('To zoom: more').click();
  await expect(app.button('To zoom: more')).toBeDisabled();
  await expect(app.text(/Limit: 50,000/)).toBeVisible();
  await expect(app.button('Download')).toBeDisabled();
  await app.shoot('offline-picker-limit');

  const before = await readEstimate(app);
  await page.getByRole('img', { name: 'Top left corner' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => readEstimate(app)).toBeLessThan(before / 2);
  for (let zoom = 16; zoom > 6; zoom--) await app.button('To zoom: less').click();
  await expect(app.button('To zoom: less')).toBeDisabled();
  await expect(app.button('Download')).toBeEnabled();
  await app.shoot('offline-picker');
  expect(app.requests.filter((url) => url.includes('openstreetmap.org'))).toEqual([]);
});

test('the picker leaves a drawing alone, and closes when extended features go off', async ({
  app,
  page,
  tiles,
}) => {
  await setUp(app, tiles);
  await app.button('Download an area').click();
  await expect(app.text('Choose the area')).toBeVisible();
  await app.tab('Settings');
  const toggle = page.getByRole('switch', { name: 'Use extended features' });
  await toggle.click();
  await app.tab('Map');
  await new MapDriver(page).choose('Measure');
  await expect(app.text('Choose the area')).toHaveCount(0);

  await app.tab('Settings');
  await toggle.click();
  await app.button('Offline maps').click();
  await app.button('Download an area').click();
  await expect(app.text('Finish or close your drawing first.')).toBeVisible();
  await expect(app.text('Choose the area')).toHaveCount(0);
});

test('the frame first holds all that was in view', async ({ app, page, tiles }) => {
  const map = new MapDriver(page);
  await setUp(app, tiles);
  await app.open();
  const [west, south, , north] = extentInView(await map.viewport());
  await app.tab('Settings');
  await app.button('Offline maps').click();
  await app.button('Download an area').click();
  const [top, bottom] = [
    await map.pointOf({ lon: west, lat: north }),
    await map.pointOf({ lon: west, lat: south }),
  ];
  const centreOf = async (name: string) => {
    const { x, y, width, height } = (await page.getByRole('img', { name }).boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  };
  expect((await centreOf('Top left corner')).x).toBeLessThan(top.x);
  expect((await centreOf('Top left corner')).y).toBeLessThan(top.y);
  expect((await centreOf('Bottom left corner')).y).toBeGreaterThan(bottom.y);
});
