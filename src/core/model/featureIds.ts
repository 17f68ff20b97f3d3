const COUNTER_DIGITS = 8;

/**
 * The id that comes `steps` after `firstId`. A document's features share one random UUID's start
 * and count in its last digits, so 100,000 ids cost one random draw and pack into one run.
 */
export function idAfter(firstId: string, steps: number): string {
  if (steps === 0) return firstId;
  const counter = (parseInt(firstId.slice(-COUNTER_DIGITS), 16) + steps) >>> 0;
  return firstId.slice(0, -COUNTER_DIGITS) + counter.toString(16).padStart(COUNTER_DIGITS, '0');
}

export interface FeatureIdentity {
  id: string;
  createdAt: number;
}

/** Consecutive ids with one creation time. */
export type IdentityRun = [firstId: string, count: number, createdAt: number];

export function extendRuns(runs: IdentityRun[], { id, createdAt }: FeatureIdentity): void {
  const last = runs.at(-1);
  if (last && last[2] === createdAt && idAfter(last[0], last[1]) === id) last[1]++;
  else runs.push([id, 1, createdAt]);
}

export function* expandRuns(runs: readonly IdentityRun[]): Generator<FeatureIdentity, undefined> {
  for (const [firstId, count, createdAt] of runs) {
    for (let step = 0; step < count; step++) yield { id: idAfter(firstId, step), createdAt };
  }
}
