import type { TileAddress } from '../tiles/tileLayer';
import type { RegionArea } from './regionTiles';

/** Why a download stopped. Each is a key under `problems` in the offline translations. */
export type DownloadProblem =
  'unreachable' | 'busy' | 'refused' | 'notTiles' | 'noTiles' | 'storage';

export interface DownloadProgress {
  /** How many tiles are dealt with, in the order of `tilesOfArea`. */
  doneCount: number;
  /** How many of those the server does not have. */
  absentCount: number;
  bytes: number;
}

export interface SavedRegion extends RegionArea, DownloadProgress {
  id: string;
  name: string;
  urlTemplate: string;
  /** Regions from the same tile address share one shelf, so overlaps are stored once. */
  shelfId: string;
  tileCount: number;
  /** A deleted region is kept out of sight until its tiles are gone. */
  state: 'queued' | 'downloading' | 'ready' | 'failed' | 'deleted';
  problem: DownloadProblem | null;
}

/** The stored tiles of one tile address. */
export interface TileShelf {
  /** Where a phone's map finds them. */
  directory: string;
  read(tile: TileAddress): Promise<Uint8Array | null>;
  /** In bytes; null if the tile is not stored. */
  sizeOf(tile: TileAddress): Promise<number | null>;
  /** Stores the tile whole or not at all. */
  write(tile: TileAddress, bytes: Uint8Array): Promise<void>;
  remove(tile: TileAddress): Promise<void>;
  removeAll(): Promise<void>;
}
