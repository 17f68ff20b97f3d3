import { createHash } from 'node:crypto';

import { streamBytes } from '@core/bytes/byteSource';

import { openDeviceBlobs } from './deviceBlobs';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => crypto.randomUUID(),
    digest: async (algorithm, bytes) => crypto.createHash(algorithm).update(bytes).digest(),
  };
});

const BYTES = Uint8Array.from({ length: 300_000 }, (_, i) => i % 251);

it('stores bytes once under their hash, and nothing of a failed write', async () => {
  const blobs = await openDeviceBlobs();
  const hash = createHash('sha256').update(BYTES).digest('hex');
  expect(await blobs.put(streamBytes(BYTES))).toBe(hash);
  expect(await blobs.put(streamBytes(BYTES))).toBe(hash);

  async function* failing() {
    yield Uint8Array.of(1);
    throw new Error('No space left on device');
  }
  await expect(blobs.put(failing())).rejects.toThrow('No space');
  expect(await blobs.list()).toEqual([hash]);

  const source = await blobs.open(hash);
  expect([...(await source.read(299_998, 10))]).toEqual([...BYTES.subarray(299_998)]);
  await blobs.remove(hash);
  expect(await blobs.has(hash)).toBe(false);
  await expect(blobs.open(hash)).rejects.toThrow('No stored bytes');
});
