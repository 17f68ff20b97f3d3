import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect, type BrowserContextOptions } from '@playwright/test';

import { startServer } from '../../server/startServer';
import { Device } from './device';
import { findChromium, TEST_BUILD_DIR } from './testBuild';
import { startTileServer, type TileServer } from './tileServer';

export { expect };
export type { Device, TestFile } from './device';

type ServerOptions = Parameters<typeof startServer>[0];

export interface Backend {
  url: string;
  /** What each sign-in mail would have held. */
  signIns: { email: string; code: string; link: string }[];
}

interface Fixtures {
  /** Set with `test.use`, or replace the fixture. */
  serverOptions: Partial<ServerOptions>;
  /** The real server, empty for each test. It also serves the app. */
  backend: Backend;
  tiles: TileServer;
  /** A fresh install, not yet opened. */
  app: Device;
  /** Another fresh install that uses the same server. */
  newDevice: (options?: BrowserContextOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures, { sharedTiles: TileServer }>({
  sharedTiles: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const tiles = await startTileServer();
      await provide(tiles);
      tiles.close();
    },
    { scope: 'worker' },
  ],

  // No name resolves beyond this machine, so a test cannot reach a real host by mistake.
  launchOptions: async ({ sharedTiles }, provide) => {
    const rules = `MAP *.test 127.0.0.1:${sharedTiles.port}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`;
    await provide({
      executablePath: findChromium(),
      args: [`--host-resolver-rules=${rules}`, '--no-proxy-server', '--enable-unsafe-swiftshader'],
    });
  },

  tiles: [
    async ({ sharedTiles }, provide) => {
      sharedTiles.requests.length = 0;
      sharedTiles.intercept = undefined;
      await provide(sharedTiles);
    },
    { auto: true },
  ],

  serverOptions: [{}, { option: true }],

  backend: async ({ serverOptions }, provide) => {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'map-manager-e2e-'));
    const signIns: Backend['signIns'] = [];
    const server = await startServer({
      dataDir,
      host: '127.0.0.1',
      port: 0,
      webRoot: TEST_BUILD_DIR,
      onSignIn: (mail) => void signIns.push(mail),
      ...serverOptions,
    });
    await provide({ url: server.url, signIns });
    await server.close();
    await rm(dataDir, { recursive: true });
  },

  app: async ({ backend, page }, provide) => {
    const device = new Device(page, backend.url);
    await provide(device);
    expect(device.errors).toEqual([]);
  },

  newDevice: async ({ backend, browser }, provide) => {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = new Device(await browser.newPage(options), backend.url);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
