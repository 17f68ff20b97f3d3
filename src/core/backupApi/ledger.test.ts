import { CONTRACT_QUOTA_BYTES, describeBackupContract } from './testing/backupContract';
import { MemoryBackupServer } from './testing/memoryBackupServer';

describe('the stand-in', () => {
  describeBackupContract(async () => {
    const server = new MemoryBackupServer();
    server.quotaBytes = CONTRACT_QUOTA_BYTES;
    return {
      remote: server.remoteFor('one'),
      stranger: server.remoteFor('two'),
      moveClock: (ms) => (server.now += ms),
      sweep: () => server.sweep(),
      keepCopy: async () => {
        const copy = server.snapshot();
        return async () => server.restore(copy);
      },
      close: async () => undefined,
    };
  });
});
