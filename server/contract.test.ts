import { cp, rename, rm } from 'node:fs/promises';

import {
  CONTRACT_QUOTA_BYTES,
  describeBackupContract,
} from '../src/core/backupApi/testing/backupContract';
import { TestServer } from './testing/testServer';

describe("the real server, through the app's client", () => {
  describeBackupContract(async () => {
    const server = await TestServer.start({ limits: { quotaBytes: CONTRACT_QUOTA_BYTES } });
    const { dataDir } = server;
    return {
      remote: (await server.signIn('one@example.com')).remote,
      stranger: (await server.signIn('two@example.com')).remote,
      moveClock: (ms) => (server.now += ms),
      sweep: () => server.running.sweep(),
      keepCopy: async () => {
        const copy = `${dataDir}-copy`;
        await server.whileStopped(() => cp(dataDir, copy, { recursive: true }));
        return () =>
          server.whileStopped(async () => {
            await rm(dataDir, { recursive: true });
            await rename(copy, dataDir);
          });
      },
      close: () => server.close(),
    };
  });
});
