import { parseArgs } from 'node:util';

import { z } from 'zod';

import { simulateSeed } from '@data/backup/testing/simulation/simulateSeed';

const USAGE = 'Usage: npm run simulate -- [--from N] [--seeds K] [--keep-going] [--trace]';
const REPLAY_EVERY = 100;
const REPORT_EVERY = 1000;

const optionsSchema = z.object({
  from: z.coerce.number().int().nonnegative().default(1),
  seeds: z.coerce.number().int().positive().default(100),
  'keep-going': z.boolean().default(false),
  trace: z.boolean().default(false),
});

function readOptions(): z.infer<typeof optionsSchema> {
  try {
    const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
    const { values } = parseArgs({
      options: { from: text, seeds: text, 'keep-going': flag, trace: flag },
    });
    return optionsSchema.parse(values);
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

async function main(): Promise<void> {
  const { from, seeds, trace, 'keep-going': keepGoing } = readOptions();
  const started = performance.now();
  let failed = 0;
  // If a seed deadlocks, Node runs out of work and exits, which must not pass for success.
  process.exitCode = 1;
  for (let seed = from, done = 1; done <= seeds; seed++, done++) {
    try {
      const digest = await simulateSeed(seed, trace ? console.log : undefined);
      if (seed % REPLAY_EVERY === 0 && digest !== (await simulateSeed(seed))) {
        throw new Error('It does not replay identically');
      }
    } catch (error) {
      console.error(`Seed ${seed} failed:`, keepGoing ? String(error).split('\n')[0] : error);
      if (!keepGoing) return console.error(`Replay it with --from ${seed} --seeds 1 --trace`);
      failed++;
    }
    if (done % REPORT_EVERY === 0 || done === seeds) {
      const seconds = Math.round((performance.now() - started) / 1000);
      console.log(`${done - failed} of ${done} seeds passed in ${seconds} s`);
    }
  }
  if (failed === 0) process.exitCode = 0;
}

void main();
