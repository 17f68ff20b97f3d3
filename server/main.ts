import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { readEnvironment } from './settings';
import { startServer } from './startServer';

// The same folder from `server/` and, once bundled, from `dist/server/`.
const WEB_ROOTS = [join(__dirname, '../dist/web'), join(__dirname, '../web')];

async function main(): Promise<void> {
  const server = await startServer({
    ...readEnvironment(process.env),
    webRoot: WEB_ROOTS.find((folder) => existsSync(join(folder, 'index.html'))),
    log: console.log,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Listening on ${server.url}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
