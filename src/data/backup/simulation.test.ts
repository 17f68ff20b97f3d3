import { simulateSeed } from './testing/simulation/simulateSeed';

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

test.each(SEEDS)('three phones converge and lose no edit, with seed %i', async (seed) => {
  await expect(simulateSeed(seed)).resolves.toMatch(/^[0-9a-f]{64}$/);
});

test('a seed replays identically, and another seed does not', async () => {
  const digest = await simulateSeed(7);
  expect(await simulateSeed(7)).toBe(digest);
  expect(await simulateSeed(8)).not.toBe(digest);
});
