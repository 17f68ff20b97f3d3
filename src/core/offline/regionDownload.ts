import { createPace } from '../async/job';
import { CancelledError } from '../model/appError';
import { fillTileUrl, type TileAddress } from '../tiles/tileLayer';
import { tilesOfArea } from './regionTiles';
import type { DownloadProblem, DownloadProgress, SavedRegion, TileShelf } from './savedRegion';
import { judgeTileReply, type TileReply } from './tileReply';

const PARALLEL_REQUESTS = 2;
/** Progress is stored after each batch. */
const BATCH_TILES = 16;
const FIRST_WAIT_MS = 1_000;
/** A server that asks for patience gets more of it than one that cannot be reached. */
const RETRIES = { busy: 6, other: 2 };
const LONGEST_WAIT_MS = 5 * 60_000;

export interface DownloadPorts {
  shelf: TileShelf;
  signal: AbortSignal;
  /** Resolves to null where no answer came, and at once when `signal` aborts. */
  request(url: string): Promise<TileReply | null>;
  now(): number;
  /** Ends early when `signal` aborts. */
  wait(ms: number): Promise<void>;
  saveProgress(progress: DownloadProgress): Promise<void>;
}

/**
 * Downloads the rest of a region. Resolves to null when it is whole, or to what stopped it; either
 * way no request is still open. Tiles that are stored already are not requested.
 */
export async function downloadRegion(
  region: SavedRegion,
  { shelf, signal, request, now, wait, saveProgress }: DownloadPorts,
): Promise<DownloadProblem | null> {
  const tiles = tilesOfArea(region);
  const pace = createPace(signal);
  let { doneCount, absentCount, bytes } = region;
  let problem: DownloadProblem | null = null;
  // Shared, so that one request's back-off holds the other too.
  let quietUntil = 0;

  async function fetchTile(tile: TileAddress): Promise<Uint8Array | null> {
    for (let retry = 0; !problem; retry++) {
      while (quietUntil > now() && !signal.aborted) await wait(quietUntil - now());
      const reply = signal.aborted ? null : await request(fillTileUrl(region.urlTemplate, tile));
      if (signal.aborted) throw new CancelledError();
      const verdict = judgeTileReply(reply, now());
      if (verdict.kind === 'tile') return verdict.bytes;
      if (verdict.kind === 'absent') return null;
      const retries = verdict.problem === 'busy' ? RETRIES.busy : RETRIES.other;
      if (verdict.kind === 'stop' || retry >= retries || verdict.askedMs > LONGEST_WAIT_MS) {
        problem = verdict.problem;
      } else {
        const waitMs = Math.max(verdict.askedMs, FIRST_WAIT_MS * 2 ** retry);
        quietUntil = Math.max(quietUntil, now() + waitMs);
      }
    }
    return null;
  }

  async function takeTile(tile: TileAddress): Promise<void> {
    const storedBytes = await shelf.sizeOf(tile);
    const picture = storedBytes === null ? await fetchTile(tile) : null;
    if (picture) await shelf.write(tile, picture);
    else if (storedBytes === null) absentCount += 1;
    bytes += storedBytes ?? picture?.length ?? 0;
  }

  while (doneCount < tiles.count) {
    const batchEnd = Math.min(tiles.count, doneCount + BATCH_TILES);
    const lanes = Array.from({ length: PARALLEL_REQUESTS }, async () => {
      while (doneCount < batchEnd && !problem) await takeTile(tiles.at(doneCount++));
    });
    await Promise.allSettled(lanes);
    await Promise.all(lanes);
    if (problem) return problem;
    // A wrong address must not cost the server 50,000 requests, nor end as a finished map.
    if (absentCount === doneCount) return 'noTiles';
    await saveProgress({ doneCount, absentCount, bytes });
    await pace();
  }
  return null;
}
