import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { z } from 'zod';

import { refuseRequest } from '../../src/core/backupApi/problems';
import { geocodeAnswerSchema, MAX_ADDRESS_MATCHES } from '../../src/core/geocode/geocodeApi';
import type { GeocodeAnswer } from '../../src/core/geocode/geocodeApi';
import type { ServerContext } from '../context';

const REQUEST_GAP_MS = 1000;
const TIMEOUT_MS = 8000;
const MAX_WAITING = 8;
const CACHED_QUERIES = 10_000;
const CACHE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;
const OSM_CREDIT = '© OpenStreetMap contributors';

const placesSchema = z.array(
  z.object({
    display_name: z.string(),
    lat: z.coerce.number(),
    lon: z.coerce.number(),
    licence: z.string().optional(),
  }),
);

/** Keeps to Nominatim's usage policy: identified, cached, and one request a second in all. */
export function createNominatimSearch(
  { log, publicUrl }: Pick<ServerContext, 'log' | 'publicUrl'>,
  rootUrl: string,
): (query: string) => Promise<GeocodeAnswer> {
  const inTurn = pLimit(1);
  let gap = Promise.resolve();

  async function ask(query: string): Promise<GeocodeAnswer> {
    await gap;
    const url = new URL(rootUrl);
    url.pathname = url.pathname.replace(/(\/search)?\/?$/, '/search');
    url.searchParams.set('q', query);
    url.searchParams.set('format', 'jsonv2');
    url.searchParams.set('limit', String(MAX_ADDRESS_MATCHES));
    let status = 'no answer';
    try {
      const response = await fetch(url, {
        headers: { 'user-agent': `kml-gpx-map-manager (+${publicUrl()})` },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      status = `status ${response.status}`;
      return answerOfPlaces(placesSchema.parse(await response.json()));
    } catch {
      // The error itself could quote the query.
      log(`The geocoder failed: ${status}`);
      throw refuseRequest('upstreamFailed');
    } finally {
      gap = sleep(REQUEST_GAP_MS);
    }
  }

  // In memory only: what people search for is never written down.
  const cache = new LRUCache<string, GeocodeAnswer>({
    max: CACHED_QUERIES,
    ttl: CACHE_LIFE_MS,
    fetchMethod: (query) => {
      if (inTurn.pendingCount >= MAX_WAITING) throw refuseRequest('rateLimited');
      return inTurn(ask, query);
    },
  });
  return (query) => cache.forceFetch(query.toLowerCase().replace(/\s+/g, ' '));
}

function answerOfPlaces(places: z.infer<typeof placesSchema>): GeocodeAnswer {
  const results = places.slice(0, MAX_ADDRESS_MATCHES).map(({ display_name, lat, lon }) => {
    const parts = display_name.split(', ');
    // A house comes as "9, Gedimino pr., Vilnius", and its number alone names nothing.
    const nameLength = /^\d/.test(display_name) ? 2 : 1;
    return { name: parts.splice(0, nameLength).join(', '), detail: parts.join(', '), lat, lon };
  });
  return geocodeAnswerSchema.parse({ results, attribution: places[0]?.licence ?? OSM_CREDIT });
}
