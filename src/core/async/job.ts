import { CancelledError } from '../model/appError';

/** How the caller follows and stops a long piece of work. */
export interface JobOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Awaited between small steps: lets the screen draw when it is due, and throws if cancelled. */
export type Pace = () => Promise<void>;

const SLICE_MS = 20;

export function createPace(signal?: AbortSignal): Pace {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart > SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
