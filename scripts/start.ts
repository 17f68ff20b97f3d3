import open from 'open';

import { readEnvironment } from '../server/settings';
import { startServer } from '../server/startServer';
import { buildWeb, WEB_DIR } from './webBuild';

async function start(): Promise<void> {
  const options = readEnvironment(process.env);
  buildWeb();
  const server = await startServer({ ...options, webRoot: WEB_DIR, log: console.log });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`\nThe app is at ${server.url}\nSign-in codes appear here unless SMTP_URL is set.`);
  if (process.env.BROWSER === 'none') return;
  await open(server.url).catch((error: Error) => console.log(`Open it yourself: ${error.message}`));
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
