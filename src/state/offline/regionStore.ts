import { create } from 'zustand';

import type { SavedRegion } from '@core/offline/savedRegion';
import { openAppLibrary } from '@data/library/appLibrary';
import { requestBytes } from '@data/network/requestBytes';
import { createRegionQueue, type RegionQueue } from '@data/offline/regionQueue';
import {
  insertRegion,
  listRegions,
  setRegionState,
  type RegionRequest,
} from '@data/offline/regionRows';
import { openTileShelf } from '@data/offline/tileShelf';

import { attempt } from '../noticeStore';
import { selectExtendedOn, usePreferences } from '../preferencesStore';
import { closeRegionPicker } from './regionPickerStore';

export { openTileShelf };

const TILE_TIMEOUT_MS = 30_000;

/** `regions` is null until they are read. */
export const useRegionStore = create<{ regions: SavedRegion[] | null }>(() => ({ regions: null }));

let queue: RegionQueue | undefined;

async function refreshRegions(): Promise<void> {
  const stored = await listRegions((await openAppLibrary()).db);
  useRegionStore.setState({ regions: stored.filter(({ state }) => state !== 'deleted') });
}

/** Reads the regions, and starts on whatever is left to download or delete. */
async function wakeDownloads(): Promise<void> {
  const { db } = await openAppLibrary();
  queue ??= createRegionQueue({
    db,
    openShelf: openTileShelf,
    request: (url, signal) => requestBytes(url, { signal, timeoutMs: TILE_TIMEOUT_MS }),
    mayDownload: () => selectExtendedOn(usePreferences.getState()),
    onChange: refreshRegions,
  });
  await refreshRegions();
  void attempt(queue.work);
}

export async function queueRegion(request: RegionRequest): Promise<void> {
  const { db, newId } = await openAppLibrary();
  await insertRegion(db, newId(), request);
  await wakeDownloads();
}

export async function resumeRegion(id: string): Promise<void> {
  await setRegionState((await openAppLibrary()).db, id, 'queued');
  await wakeDownloads();
}

export async function eraseRegion(id: string): Promise<void> {
  await setRegionState((await openAppLibrary()).db, id, 'deleted');
  queue?.interrupt();
  await wakeDownloads();
}

/** At launch. Downloads wait while extended features are off. */
export async function launchDownloads(): Promise<void> {
  usePreferences.subscribe((now, before) => {
    if (selectExtendedOn(now) === selectExtendedOn(before)) return;
    closeRegionPicker();
    queue?.interrupt();
    void attempt(wakeDownloads);
  });
  await attempt(wakeDownloads);
}
