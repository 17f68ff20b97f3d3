import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { geocodeAnswerSchema } from '../../src/core/geocode/geocodeApi';
import { serversPerTest } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';

const start = serversPerTest();

function geocode({ url }: TestServer, q: string): Promise<Response> {
  return fetch(`${url}/geocode?${new URLSearchParams({ q })}`);
}

describe('the bundled towns', () => {
  it.each([
    ['LODZ', 'Łódź, Poland'],
    ['siauliai', 'Šiauliai, Lithuania'],
    ['coruna', 'A Coruña, Spain'],
    ['kaun', 'Kaunas, Lithuania'],
    ['bielsko biala', 'Bielsko-Biala, Poland'],
    ['Paris', 'Paris, France'],
    ['Paris, US', 'Paris, United States'],
    ['Córdoba, España', 'Córdoba, Spain'],
    ['Atlanta, Georgia', 'Atlanta, United States'],
    ['Gedimino pr. 9, LT-01103 Vilnius', 'Vilnius, Lithuania'],
    ['zzzzqq', undefined],
    [', 12', undefined],
  ])('answer %s with %s first', async (query, expected) => {
    const answer = geocodeAnswerSchema.parse(await (await geocode(await start(), query)).json());
    expect(answer.results.map(({ name, detail }) => `${name}, ${detail}`)[0]).toBe(expected);
    expect(answer.attribution).toContain('GeoNames');
  });

  it('give latitude and longitude the right way round', async () => {
    const { results } = await (await geocode(await start(), 'Vilnius')).json();
    expect(results[0]).toMatchObject({
      lat: expect.closeTo(54.7, 1),
      lon: expect.closeTo(25.3, 1),
    });
  });
});

describe("the operator's geocoder", () => {
  const house = { display_name: '9, Gedimino pr., Vilnius', lat: '54.68', lon: '25.28' };
  let upstream: Server;
  let asked: { request: IncomingMessage; at: number }[];
  let failing: boolean;
  let server: TestServer;

  beforeEach(async () => {
    asked = [];
    failing = false;
    upstream = createServer((request, response) => {
      asked.push({ request, at: performance.now() });
      response.writeHead(failing ? 503 : 200).end(failing ? 'Busy' : JSON.stringify([house]));
    }).listen(0, '127.0.0.1');
    await once(upstream, 'listening');
    const { port } = upstream.address() as AddressInfo;
    const geocoderUrl = `http://127.0.0.1:${port}/osm/?key=k`;
    server = await start({ geocoderUrl, publicUrl: 'https://maps.example' });
  });
  afterEach(() => upstream.close());

  it('gets the query alone, from a server that names itself', async () => {
    expect(await (await geocode(server, 'a&limit=99')).json()).toEqual({
      results: [{ name: '9, Gedimino pr.', detail: 'Vilnius', lat: 54.68, lon: 25.28 }],
      attribution: '© OpenStreetMap contributors',
    });
    const { url, headers } = asked[0]!.request;
    expect(url).toBe('/osm/search?key=k&q=a%26limit%3D99&format=jsonv2&limit=10');
    expect(headers['user-agent']).toBe('kml-gpx-map-manager (+https://maps.example)');
    expect(headers['x-forwarded-for']).toBeUndefined();
  });

  it('is asked once for each query, a second apart', async () => {
    await Promise.all(['one', 'ONE', 'two'].map((query) => geocode(server, query)));
    await geocode(server, ' One ');
    expect(asked).toHaveLength(2);
    expect(asked[1]!.at - asked[0]!.at).toBeGreaterThan(990);
  });

  it('is asked again after a failure, which is logged without the query', async () => {
    failing = true;
    expect((await geocode(server, 'home')).status).toBe(502);
    expect(server.logLines[0]).toBe('The geocoder failed: status 503');
    failing = false;
    expect((await geocode(server, 'home')).status).toBe(200);
  });
});
