import pLimit from 'p-limit';

import { CancelledError } from '@core/model/appError';
import { downloadRegion } from '@core/offline/regionDownload';
import { removeRegionTiles } from '@core/offline/regionRemoval';
import type { SavedRegion, TileShelf } from '@core/offline/savedRegion';
import type { TileReply } from '@core/offline/tileReply';

import type { Sql } from '../database/sqlDatabase';
import { dropRegionRow, listRegions, setRegionProgress, setRegionState } from './regionRows';

export interface RegionQueuePorts {
  db: Sql;
  openShelf(shelfId: string): TileShelf;
  request(url: string, signal: AbortSignal): Promise<TileReply | null>;
  mayDownload(): boolean;
  /** Called after each change to the regions' rows. */
  onChange(): Promise<void>;
}

export interface RegionQueue {
  /** Resolves when nothing is left to delete or download. */
  work(): Promise<void>;
  /** Makes the queue leave its download and look again at what is due. */
  interrupt(): void;
}

function waitUnlessAborted(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    function end(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });
}

/**
 * Does one job at a time, deletions first. So the limit of two requests holds across regions, and
 * no download counts on a tile that a deletion is about to remove. What is due is read from the
 * database, so a restart carries on where the app stopped.
 */
export function createRegionQueue(ports: RegionQueuePorts): RegionQueue {
  const { db, openShelf, request, mayDownload, onChange } = ports;
  const inTurn = pLimit(1);
  let job = new AbortController();

  async function download(region: SavedRegion, signal: AbortSignal): Promise<void> {
    await setRegionState(db, region.id, 'downloading');
    await onChange();
    try {
      const problem = await downloadRegion(region, {
        shelf: openShelf(region.shelfId),
        signal,
        request: (url) => request(url, signal),
        now: Date.now,
        wait: (ms) => waitUnlessAborted(ms, signal),
        saveProgress: (progress) => setRegionProgress(db, region.id, progress).then(onChange),
      });
      await setRegionState(db, region.id, problem ? 'failed' : 'ready', problem);
    } catch (error) {
      // Requests never throw, so anything but a cancellation came from the device's storage.
      if (error instanceof CancelledError) await setRegionState(db, region.id, 'queued');
      else await setRegionState(db, region.id, 'failed', 'storage');
    }
  }

  async function doNextJob(): Promise<boolean> {
    job = new AbortController();
    const regions = await listRegions(db);
    const deleted = regions.find(({ state }) => state === 'deleted');
    const due = regions.find(({ state }) => state === 'queued' || state === 'downloading');
    if (deleted) {
      await removeRegionTiles(deleted, regions, openShelf(deleted.shelfId));
      await dropRegionRow(db, deleted.id);
    } else if (due && mayDownload()) {
      await download(due, job.signal);
    } else {
      return false;
    }
    return true;
  }

  return {
    work: () =>
      inTurn(async () => {
        while (await doNextJob()) await onChange();
      }),
    interrupt: () => job.abort(),
  };
}
