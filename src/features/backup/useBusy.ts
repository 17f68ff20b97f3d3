import { useRef, useState } from 'react';

import { attempt } from '@state/noticeStore';

/** Runs one action at a time, and shows its failure as a notice. */
export function useBusy(): [boolean, (action: () => Promise<unknown>) => Promise<void>] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await attempt(action);
    running.current = false;
    setBusy(false);
  }
  return [busy, run];
}
