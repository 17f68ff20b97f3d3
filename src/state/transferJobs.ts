import { create } from 'zustand';

import type { JobOptions } from '@core/async/job';

import { attempt } from './noticeStore';

export interface TransferJob {
  kind: 'import' | 'export' | 'merge' | 'copy';
  name: string;
  /** Which of several files this is. */
  step?: { number: number; total: number };
  fraction?: number;
  cancel: () => void;
}

export const useTransferJob = create<{ job: TransferJob | null }>(() => ({ job: null }));

export function updateJob(change: Partial<TransferJob>): void {
  useTransferJob.setState(({ job }) => ({ job: job && { ...job, ...change } }));
}

let lastJob: Promise<unknown> = Promise.resolve();

/**
 * Runs long work with progress and a way to cancel, one job after another. Gives undefined if it
 * was cancelled or failed, which the user is told.
 */
export function runTransfer<Result>(
  kind: TransferJob['kind'],
  name: string,
  work: (job: JobOptions) => Promise<Result>,
): Promise<Result | undefined> {
  const result = lastJob.then(async () => {
    const controller = new AbortController();
    useTransferJob.setState({ job: { kind, name, cancel: () => controller.abort() } });
    const onProgress = (fraction: number): void => updateJob({ fraction });
    const outcome = await attempt(() => work({ signal: controller.signal, onProgress }));
    useTransferJob.setState({ job: null });
    return outcome;
  });
  lastJob = result;
  return result;
}
