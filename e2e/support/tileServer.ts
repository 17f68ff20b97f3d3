import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { landscapeTile } from './pictures';

export interface TileServer {
  port: number;
  /** A `{z}/{x}/{y}` URL that reaches this server directly. */
  template: string;
  /** Host and path of each request, such as `osm.tiles.test/3/4/2.png`. */
  requests: string[];
  /** Set it to refuse, delay or replace answers. It returns true when it has taken the request. */
  intercept?: (request: IncomingMessage, response: ServerResponse) => boolean | Promise<boolean>;
  close(): void;
}

export async function startTileServer(): Promise<TileServer> {
  const server = createServer(async (request, response) => {
    tiles.requests.push(`${request.headers.host}${request.url}`);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    response.setHeader('Cache-Control', 'no-store');
    if (await tiles.intercept?.(request, response)) return;
    const tile = /\/\d+\/(\d+)\/(\d+)\.png/.exec(request.url ?? '');
    if (!tile) return void response.writeHead(404).end('No such tile');
    response.setHeader('Content-Type', 'image/png');
    response.end(landscapeTile(Number(tile[1]), Number(tile[2])));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const tiles: TileServer = {
    port,
    template: `http://127.0.0.1:${port}/{z}/{x}/{y}.png`,
    requests: [],
    close: () => server.close().closeAllConnections(),
  };
  return tiles;
}
