import { imageMeta } from 'image-meta';

import type { DownloadProblem } from './savedRegion';

export interface TileReply {
  status: number;
  bytes: Uint8Array;
  retryAfter?: string | undefined;
}

export type TileVerdict =
  | { kind: 'tile'; bytes: Uint8Array }
  | { kind: 'absent' }
  | { kind: 'retry'; problem: DownloadProblem; askedMs: number }
  | { kind: 'stop'; problem: DownloadProblem };

const TILE_TYPES = ['png', 'jpg', 'webp'];
const TILE_SIZES_PX = [256, 512];

/** Sign-in pages of public Wi-Fi and many servers' error pages arrive as HTTP 200. */
function isTilePicture(bytes: Uint8Array): boolean {
  try {
    const { type = '', width, height } = imageMeta(bytes);
    return TILE_TYPES.includes(type) && width === height && TILE_SIZES_PX.includes(width);
  } catch {
    return false;
  }
}

/** Retry-After holds either seconds or a date. */
function readRetryAfterMs(header: string, now: number): number {
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now) || 0;
}

/** `reply` is null where no answer came. */
export function judgeTileReply(reply: TileReply | null, now: number): TileVerdict {
  if (!reply) return { kind: 'retry', problem: 'unreachable', askedMs: 0 };
  const { status, bytes, retryAfter = '' } = reply;
  if (status === 200) {
    return isTilePicture(bytes) ? { kind: 'tile', bytes } : { kind: 'stop', problem: 'notTiles' };
  }
  if (status === 204 || status === 404) return { kind: 'absent' };
  if (status === 408 || status === 429 || status >= 500) {
    return { kind: 'retry', problem: 'busy', askedMs: readRetryAfterMs(retryAfter, now) };
  }
  return { kind: 'stop', problem: 'refused' };
}
