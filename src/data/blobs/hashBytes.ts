import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { BlobHash } from '@core/model/feature';

export async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<BlobHash> {
  return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}
