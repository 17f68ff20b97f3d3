import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  createMemoryShelf,
  pngHeader,
  regionOf,
  tileNamesOf,
} from '@core/offline/testing/memoryShelf';

import type { Sql } from '../database/sqlDatabase';
import { requestBytes } from '../network/requestBytes';
import { openTestLibrary } from '../testing/testLibrary';
import { USER_AGENT } from '../userAgent';
import { createRegionQueue, type RegionQueuePorts } from './regionQueue';
import { insertRegion, listRegions, setRegionState } from './regionRows';

const WEST = regionOf({ bbox: [-180, -90, 40, 90] });
const EAST = regionOf({ bbox: [-40, -90, 180, 90] });

let db: Sql;
let shelf: ReturnType<typeof createMemoryShelf>;
let requests: { url: string; agent: string }[];
let answer: (response: ServerResponse) => unknown;
let urlTemplate: string;

const sendTile = (response: ServerResponse) => response.end(pngHeader());
const server = createServer((request, response) => {
  requests.push({ url: request.url!, agent: request.headers['user-agent']! });
  answer(response);
});

const startQueue = (ports: Partial<RegionQueuePorts> = {}) =>
  createRegionQueue({
    db,
    openShelf: () => shelf,
    request: (url, signal) => requestBytes(url, { signal, timeoutMs: 30_000 }),
    mayDownload: () => true,
    onChange: async () => undefined,
    ...ports,
  });

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  urlTemplate = `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}`;
});
afterAll(() => server.close().closeAllConnections());
beforeEach(async () => {
  ({ db } = await openTestLibrary());
  [shelf, requests, answer] = [createMemoryShelf(), [], sendTile];
  await insertRegion(db, 'west', { ...WEST, urlTemplate });
});

it('downloads overlapping regions onto one shelf, each tile once, under the app’s name', async () => {
  await insertRegion(db, 'east', { ...EAST, urlTemplate });
  await startQueue().work();
  expect(await listRegions(db)).toMatchObject(
    [WEST, EAST].map(({ tileCount }) => ({
      state: 'ready',
      shelfId: 'west',
      bytes: tileCount * 33,
    })),
  );
  expect(requests).toHaveLength(85);
  expect(requests[0]!.agent).toBe(USER_AGENT);
});

it('waits while downloads are not allowed, and carries on after a restart', async () => {
  let allowed = true;
  const queue = startQueue({ mayDownload: () => allowed });
  answer = (response) => {
    if (requests.length < 40) return sendTile(response);
    allowed = false;
    queue.interrupt();
  };
  await queue.work();
  expect(await listRegions(db)).toMatchObject([{ state: 'queued', doneCount: 32 }]);

  await setRegionState(db, 'west', 'downloading');
  answer = sendTile;
  await startQueue().work();
  expect(await listRegions(db)).toMatchObject([{ state: 'ready', bytes: WEST.tileCount * 33 }]);
  expect(requests.length).toBeLessThanOrEqual(WEST.tileCount + 2);
});

it('deletes a region in the middle of a back-off, and keeps what the next one needs', async () => {
  await insertRegion(db, 'east', { ...EAST, urlTemplate });
  const queue = startQueue();
  answer = (response) => {
    if (requests.length !== 30) return sendTile(response);
    response.writeHead(429, { 'Retry-After': '200' }).end();
    setTimeout(() => setRegionState(db, 'west', 'deleted').then(queue.interrupt), 50);
  };
  await queue.work();
  expect(await listRegions(db)).toMatchObject([{ id: 'east', state: 'ready' }]);
  expect([...shelf.tiles.keys()].sort()).toEqual(tileNamesOf(EAST).sort());
});

it('marks the region as failed when the device is full', async () => {
  shelf.write = () => Promise.reject(new Error('ENOSPC'));
  await startQueue().work();
  expect(await listRegions(db)).toMatchObject([{ state: 'failed', problem: 'storage' }]);
});

it('queues no region over the cap, and none from a volunteer host', async () => {
  await expect(insertRegion(db, 'big', { ...WEST, maxZoom: 9, urlTemplate })).rejects.toMatchObject(
    {
      code: 'offline:tooManyTiles',
    },
  );
  await expect(
    insertRegion(db, 'osm', {
      ...WEST,
      urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    }),
  ).rejects.toMatchObject({ code: 'offline:volunteer' });
  expect(await listRegions(db)).toHaveLength(1);
});
