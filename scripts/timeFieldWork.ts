// Times a 12-hour recording and a 50,000-tile region on the app's own code, with SQLite on disk.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pLimit from 'p-limit';

import { createMemoryShelf, pngHeader, regionOf } from '@core/offline/testing/memoryShelf';
import { fixAt, WALK_START } from '@core/recording/testing/walk';
import { appendSamples, geometryOfTrack } from '@core/recording/trackLine';
import { addFeature } from '@data/library/featureActions';
import { addFile } from '@data/library/fileActions';
import type { Library } from '@data/library/libraryHandle';
import { requestBytes } from '@data/network/requestBytes';
import { openNodeConnection } from '@data/node/nodeConnection';
import { createRegionQueue } from '@data/offline/regionQueue';
import { insertRegion, listRegions } from '@data/offline/regionRows';
import { clearJournal, journalFixes, openJournal, readJournal } from '@data/recording/trackJournal';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';

const HOUR_S = 3600;
const TILE_BYTES = 20_000;

async function timeMs(work: () => Promise<unknown>): Promise<number> {
  const start = performance.now();
  await work();
  return performance.now() - start;
}

async function timeRecording(library: Library, name: string, speedMps: number): Promise<void> {
  const { db } = library;
  let segments = appendSamples(new Map(), []);
  await openJournal(db, WALK_START);
  const hoursMs: number[] = [];
  for (let hour = 0; hour < 12; hour++) {
    const recordHour = async (): Promise<void> => {
      for (let second = hour * HOUR_S; second < (hour + 1) * HOUR_S; second++) {
        const { samples } = await journalFixes(db, [fixAt(second, second * speedMps)]);
        segments = appendSamples(segments, samples);
      }
    };
    hoursMs.push(await timeMs(recordHour));
  }
  const points = (await readJournal(db)).samples.length;
  const recoverMs = await timeMs(async () =>
    appendSamples(new Map(), (await readJournal(db)).samples),
  );
  const file = await addFile(library, { name, folderId: null });
  const track = sampleContent({ geometry: geometryOfTrack(segments)! });
  const saveMs = await timeMs(() => addFeature(library, file.id, track, clearJournal));
  const [first, last] = [hoursMs[0]!, hoursMs[11]!];
  console.log(
    `12-hour ${name}, ${points} points: ${(last / HOUR_S).toFixed(2)} ms a fix in the last hour`,
    `(${(last / first).toFixed(1)}× the first), recovered in ${recoverMs.toFixed(0)} ms,`,
    `saved in ${saveMs.toFixed(0)} ms`,
  );
}

async function timeRegion({ db }: Library): Promise<void> {
  const tile = new Uint8Array(TILE_BYTES);
  tile.set(pngHeader());
  const server = createServer((_, response) => response.end(tile));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const region = regionOf({ bbox: [24.7, 54.3, 25.9, 54.835], minZoom: 6, maxZoom: 16 });
  await insertRegion(db, region.id, { ...region, urlTemplate: `${origin}/{z}/{x}/{y}` });

  const request = (url: string) => requestBytes(url, { timeoutMs: 30_000 });
  const shelf = createMemoryShelf();
  const queue = createRegionQueue({
    db,
    request,
    // One copy stands for all, or the tiles would take a gigabyte of memory.
    openShelf: () => ({ ...shelf, write: (address) => shelf.write(address, tile) }),
    mayDownload: () => true,
    onChange: async () => void (await listRegions(db)),
  });
  const queueMs = await timeMs(queue.work);
  const bareMs = await timeMs(() =>
    pLimit(2).map(shelf.tiles.keys(), async (path) => void (await request(`${origin}/${path}`))),
  );
  server.close().closeAllConnections();
  console.log(
    `Region of ${shelf.tiles.size} tiles from loopback: ${(queueMs / 1000).toFixed(1)} s`,
    `(${(queueMs / bareMs).toFixed(1)}× the same requests with nothing checked or recorded)`,
  );
}

async function main(): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'field-work-'));
  const connection = openNodeConnection(join(folder, 'library.db'));
  try {
    await connection.script('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    const library = await openTestLibrary({ connection });
    await timeRecording(library, 'walk', 1.3);
    await timeRecording(library, 'drive', 15);
    await timeRegion(library);
  } finally {
    connection.close();
    await rm(folder, { recursive: true });
  }
}

void main();
