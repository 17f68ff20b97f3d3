import { refuseRequest } from '../../src/core/backupApi/problems';
import type { ByteSource, ByteStream } from '../../src/core/bytes/byteSource';
import type { BlobHash } from '../../src/core/model/feature';
import { addUsedBytes, chargeQuota, lockAccount, readUsedBytes } from './accounts';
import type { AccountScope } from './accounts';
import type { StagedBlob } from './blobVault';

const HASHES_PER_QUERY = 500;

/** Bytes on their way to disk, by account, so that parallel uploads cannot outrun its quota. */
const arrivingBytes = new Map<string, number>();

export interface Upload {
  stream: ByteStream;
  /** Lets an upload that cannot fit be refused before it is read. */
  declaredBytes?: number;
  /** If the account has these bytes already, sending them again takes no room. */
  declaredHash?: BlobHash;
}

/** Stages the upload within the limits, and discards it after `work` unless that published it. */
export async function receiveUpload<T>(
  scope: AccountScope,
  { stream, declaredBytes = 0, declaredHash }: Upload,
  work: (staged: StagedBlob) => Promise<T>,
): Promise<T> {
  const { accountId, limits } = scope;
  const known = declaredHash ? await scope.vault.open(accountId, declaredHash) : null;
  const freeBytes =
    Math.max(0, limits.quotaBytes - (await readUsedBytes(scope))) + (known?.size ?? 0);
  const check = (ownBytes: number, accountBytes: number) => {
    if (ownBytes > limits.uploadBytes) throw refuseRequest('tooLarge');
    if (accountBytes > freeBytes) throw refuseRequest('quota');
  };
  const countArriving = (bytes: number) => {
    const total = (arrivingBytes.get(accountId) ?? 0) + bytes;
    if (total === 0) arrivingBytes.delete(accountId);
    else arrivingBytes.set(accountId, total);
    return total;
  };
  let receivedBytes = 0;
  async function* metered(): ByteStream {
    for await (const chunk of stream) {
      receivedBytes += chunk.length;
      check(receivedBytes, countArriving(chunk.length));
      yield chunk;
    }
  }

  check(declaredBytes, declaredBytes);
  const staged = await scope.vault.stage(metered()).finally(() => countArriving(-receivedBytes));
  try {
    return await work(staged);
  } finally {
    await staged.discard();
  }
}

export function keepStagedBlob(scope: AccountScope, staged: StagedBlob): Promise<BlobHash> {
  const { hash, size } = staged;
  return lockAccount(scope, async (locked) => {
    if (!(await refreshBlob(locked, hash))) {
      await chargeQuota(locked, size);
      const row = { account_id: scope.accountId, hash, size, stored_at: scope.now() };
      await locked.db.insertInto('blobs').values(row).execute();
    }
    await staged.publish(scope.accountId);
    return hash;
  });
}

/** A blob counts only with both its row and its bytes: a crash or a restore can leave one alone. */
export async function findMissingBlobs(
  { db, vault, accountId }: AccountScope,
  hashes: BlobHash[],
): Promise<BlobHash[]> {
  const missing = new Set(hashes);
  for (let start = 0; start < hashes.length; start += HASHES_PER_QUERY) {
    const rows = await db
      .selectFrom('blobs')
      .select(['hash', 'size'])
      .where('account_id', '=', accountId)
      .where('hash', 'in', hashes.slice(start, start + HASHES_PER_QUERY))
      .execute();
    for (const { hash, size } of rows) {
      if ((await vault.open(accountId, hash))?.size === size) missing.delete(hash);
    }
  }
  return [...missing];
}

export async function openAccountBlob(scope: AccountScope, hash: BlobHash): Promise<ByteSource> {
  const [missing] = await findMissingBlobs(scope, [hash]);
  const source = missing ? null : await scope.vault.open(scope.accountId, hash);
  if (!source) throw refuseRequest('notFound');
  return source;
}

export async function removeAccountBlob(locked: AccountScope, hash: BlobHash): Promise<void> {
  await locked.vault.remove(locked.accountId, hash);
  const { size } = await locked.db
    .deleteFrom('blobs')
    .where('account_id', '=', locked.accountId)
    .where('hash', '=', hash)
    .returning('size')
    .executeTakeFirstOrThrow();
  await addUsedBytes(locked, -size);
}

/** Makes a known blob a fresh upload again. False if the account does not have it. */
async function refreshBlob(scope: AccountScope, hash: BlobHash): Promise<boolean> {
  const { numUpdatedRows } = await scope.db
    .updateTable('blobs')
    .set({ stored_at: scope.now() })
    .where('account_id', '=', scope.accountId)
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
