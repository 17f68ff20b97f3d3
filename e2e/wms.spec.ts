import { capabilitiesXml, FOREST_SERVICE, layerXml } from '../src/core/wms/testing/capabilitiesXml';
import { expect, test, type Device } from './support';
import { MapDriver } from './support/mapDriver';
import { drawPng } from './support/pictures';
import type { TileServer } from './support/tileServer';

const PLACE = { lon: 25.3, lat: 54.7 };
const WHITE = drawPng(256, 256, () => [255, 255, 255]);
const BLUE = drawPng(256, 256, () => [0, 0, 255]);

/** The app takes https only, so the browser's requests are passed on to the loopback server. */
async function serveWms(
  app: Device,
  tiles: TileServer,
  documents: Record<string, string | Buffer>,
) {
  const mapRequests: URLSearchParams[] = [];
  tiles.intercept = (request, response) => {
    const { pathname, searchParams } = new URL(request.url!, 'http://server');
    if (pathname.endsWith('.png')) response.end(WHITE);
    else if (!documents[pathname]) response.writeHead(503).end();
    else if (searchParams.get('REQUEST') !== 'GetMap') response.end(documents[pathname]);
    else response.end(mapRequests.push(searchParams) && BLUE);
    return true;
  };
  await app.page.context().route('https://wms.test/**', async (route) => {
    const url = route.request().url().replace('https://wms.test', `http://127.0.0.1:${tiles.port}`);
    const reply = await fetch(url);
    const body = Buffer.from(await reply.arrayBuffer());
    await route.fulfill({ status: reply.status, headers: Object.fromEntries(reply.headers), body });
  });
  await app.enableExtended();
  await app.open('/wms');
  return mapRequests;
}

async function addSource(app: Device, url: string): Promise<void> {
  await app.button('Add a source').click();
  await app.field('Service address').fill(url);
  await app.button('List layers').click();
}

/** Blue over a white base map takes away red in step with the opacity. */
async function expectOpacityOnMap(app: Device, percent: number): Promise<void> {
  const map = new MapDriver(app.page);
  await map.startAt(PLACE, 12);
  await app.open('/');
  const readPercent = async () => {
    const [red = 0, , blue] = await map.colorAt(PLACE);
    return blue === 255 ? Math.round(100 - red / 2.55) : null;
  };
  await expect.poll(readPercent).toBe(percent);
}

test('a WMS layer is picked, drawn, faded, switched off and deleted', async ({
  app,
  page,
  tiles,
}) => {
  const mapRequests = await serveWms(app, tiles, { '/forest': FOREST_SERVICE });
  await app.shoot('wms-empty');
  await addSource(app, 'https://wms.test/forest?key=k1&request=GetCapabilities');
  await expect(app.button('Soil types')).toBeDisabled();
  await app.shoot('wms-layers');
  await app.button('Ąžuolynai').click();
  const toggle = page.getByRole('switch', { name: 'Ąžuolynai' });
  await expect(toggle).toBeChecked();
  await app.shoot('wms-source');
  await expectOpacityOnMap(app, 70);
  const { BBOX, ...request } = Object.fromEntries(mapRequests[0]!);
  expect(request).toMatchObject({ key: 'k1', LAYERS: '007', CRS: 'EPSG:3857', WIDTH: '256' });
  expect(BBOX!.split(',').map(Number).filter(Number.isFinite)).toHaveLength(4);

  await app.open('/wms');
  await page.getByRole('slider', { name: 'Opacity of Ąžuolynai' }).click();
  await expect(app.text('50%')).toBeVisible();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await expectOpacityOnMap(app, 0);

  await app.open('/wms');
  await toggle.click();
  await expect(toggle).toBeChecked();
  await expectOpacityOnMap(app, 50);

  await app.prefer({ extendedEnabled: false });
  await expectOpacityOnMap(app, 0);
  await app.enableExtended();
  await app.open('/wms');
  await app.button('Delete').click();
  await app.button('Delete').click();
  await expect(app.text('No WMS sources yet')).toBeVisible();
});

test('a source that cannot be drawn says why and stays off until it works', async ({
  app,
  page,
  tiles,
}) => {
  const documents: Record<string, string | Buffer> = {
    '/page': '<html><body>Welcome</body></html>',
    '/flat': capabilitiesXml('1.1.1', layerXml('a', 'Parcels', '<SRS>EPSG:4326</SRS>')),
  };
  await serveWms(app, tiles, documents);
  const toggle = page.getByRole('switch');
  await addSource(app, 'forest maps');
  await expect(app.text(/Enter a web address/)).toBeVisible();
  await app.shoot('wms-address');
  await app.field('Service address').fill('http://wms.test/flat');
  await app.button('List layers').click();
  await expect(app.text(/Phones block plain http/)).toBeVisible();
  expect(app.requests.filter((url) => url.includes('wms.test'))).toEqual([]);

  for (const [path, message] of [
    ['page', /gave no list of WMS layers/],
    ['flat', /lacks Web Mercator/],
    ['later', /Could not reach this service/],
  ] as const) {
    await app.button('Edit address').click();
    await app.field('Service address').fill(`https://wms.test/${path}`);
    await app.button('List layers').click();
    await expect(app.text(message)).toBeVisible();
    await expect(toggle).not.toBeChecked();
  }
  await app.shoot('wms-problem');

  const sheets = Array.from({ length: 3000 }, (_, n) => layerXml(`s${n}`, `Montaña ${n}`)).join('');
  const xml = capabilitiesXml('1.1.1', layerXml(null, 'Atlas', `<SRS>EPSG:3857</SRS>${sheets}`));
  documents['/later'] = Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`, 'latin1');
  await toggle.click();
  await expect(app.button('Montaña 0')).toBeVisible();
  await app.shoot('wms-layers-many');
  await app.field('Find a layer').fill('montana 2999');
  await app.button('Montaña 2999').click();
  await expect(toggle).toBeChecked();
});
