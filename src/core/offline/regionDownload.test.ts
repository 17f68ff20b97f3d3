import { CancelledError } from '../model/appError';
import { downloadRegion } from './regionDownload';
import { createMemoryShelf, pngHeader, regionOf, tileNamesOf } from './testing/memoryShelf';
import type { TileReply } from './tileReply';

const TILE: TileReply = { status: 200, bytes: pngHeader() };
const status = (code: number, retryAfter?: string): TileReply => ({
  ...TILE,
  status: code,
  retryAfter,
});

/** A download on fake timers, from a server that takes 10 ms over each answer. */
function setUp(answer: (url: string, turn: number) => TileReply | null = () => TILE) {
  const rig = {
    answer,
    region: regionOf(),
    shelf: createMemoryShelf(),
    controller: new AbortController(),
    requests: [] as { url: string; at: number }[],
    open: 0,
    mostOpen: 0,
    async run() {
      const wait = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));
      const download = downloadRegion(rig.region, {
        shelf: rig.shelf,
        signal: rig.controller.signal,
        now: Date.now,
        wait,
        async request(url) {
          const turn = rig.requests.push({ url, at: Date.now() });
          rig.mostOpen = Math.max(rig.mostOpen, ++rig.open);
          await wait(10);
          rig.open -= 1;
          return rig.answer(url, turn);
        },
        saveProgress: async (progress) => void Object.assign(rig.region, progress),
      });
      await Promise.allSettled([download, jest.runAllTimersAsync()]);
      return download;
    },
  };
  return rig;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('fetches each tile once, two at a time', async () => {
  const rig = setUp();
  expect(await rig.run()).toBeNull();
  expect(rig.requests.map(({ url }) => url)).toEqual(tileNamesOf(rig.region));
  expect(rig.mostOpen).toBe(2);
  expect(rig.region).toMatchObject({ doneCount: 85, absentCount: 0, bytes: 85 * 33 });
});

it('resumes after a failure without fetching or counting a tile twice', async () => {
  const rig = setUp((_, turn) => (turn <= 40 ? TILE : null));
  expect(await rig.run()).toBe('unreachable');
  expect(rig.shelf.tiles.size).toBe(40);

  rig.requests = [];
  rig.answer = () => TILE;
  expect(await rig.run()).toBeNull();
  expect(rig.requests).toHaveLength(45);
  expect(rig.region).toMatchObject({ doneCount: 85, absentCount: 0, bytes: 85 * 33 });
});

it.each(['30', new Date(30_000).toUTCString()])(
  'holds both requests for a 429 with Retry-After: %s',
  async (retryAfter) => {
    const rig = setUp((_, turn) => (turn === 1 ? status(429, retryAfter) : TILE));
    expect(await rig.run()).toBeNull();
    expect(rig.requests[2]!.at).toBeGreaterThanOrEqual(30_000);
    expect(rig.shelf.tiles.size).toBe(85);
  },
);

it('doubles its wait for a server that stays busy, then stops', async () => {
  const rig = setUp(() => status(429));
  rig.region = regionOf({ maxZoom: 0 });
  expect(await rig.run()).toBe('busy');
  expect(rig.requests.map(({ at }) => Math.round(at / 1000))).toEqual([0, 1, 3, 7, 15, 31, 63]);
});

it.each([
  ['a web page', { status: 200, bytes: new TextEncoder().encode('<html>Sign in') }, 'notTiles'],
  ['an empty answer', { status: 200, bytes: new Uint8Array() }, 'notTiles'],
  ['an error banner', { status: 200, bytes: pngHeader(600, 80) }, 'notTiles'],
  ['a refusal with a picture', status(403), 'refused'],
  ['a request to come back tomorrow', status(429, '86400'), 'busy'],
])('stops at %s, and stores nothing', async (_, reply, problem) => {
  const rig = setUp(() => reply);
  expect(await rig.run()).toBe(problem);
  expect([rig.shelf.tiles.size, rig.requests.length]).toEqual([0, 2]);
});

it('counts the tiles that the server lacks, and finishes', async () => {
  const rig = setUp((url) => (url.startsWith('3/7/') ? status(404) : TILE));
  expect(await rig.run()).toBeNull();
  expect(rig.region).toMatchObject({ doneCount: 85, absentCount: 8, bytes: 77 * 33 });
});

it('gives up early on an address that has no tiles at all', async () => {
  const rig = setUp(() => status(404));
  expect(await rig.run()).toBe('noTiles');
  expect(rig.requests).toHaveLength(16);
});

it('leaves no request open when it is cancelled', async () => {
  const rig = setUp((_, turn) => {
    if (turn === 5) rig.controller.abort();
    return TILE;
  });
  await expect(rig.run()).rejects.toThrow(CancelledError);
  expect([rig.requests.length, rig.open]).toEqual([6, 0]);
});
