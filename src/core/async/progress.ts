import type { ByteStream } from '../bytes/byteSource';
import type { JobOptions, Pace } from './job';

export type Advance = (amount: number) => void;

/** Turns amounts of work done into fractions of `total`, reported once per whole percent. */
export function countProgress(total: number, onProgress: JobOptions['onProgress']): Advance {
  let done = 0;
  let percent = -1;
  return (amount) => {
    done += amount;
    const now = Math.min(100, Math.floor((100 * done) / Math.max(1, total)));
    if (now > percent) onProgress?.((percent = now) / 100);
  };
}

export async function* countBytes(stream: ByteStream, advance: Advance, pace: Pace): ByteStream {
  for await (const chunk of stream) {
    yield chunk;
    advance(chunk.length);
    await pace();
  }
}
