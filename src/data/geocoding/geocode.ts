import { geocodeAnswerSchema, type GeocodeAnswer } from '@core/geocode/geocodeApi';

import { askServer } from '../backup/serverCalls';

/** Long enough to wait for a turn at the operator's geocoder, which takes one request a second. */
const GEOCODE_TIMEOUT_MS = 15_000;

/** Sends the query alone: no token and no position. Throws when offline or refused. */
export function geocode(query: string, server: string): Promise<GeocodeAnswer> {
  const request = { url: '/geocode', params: { q: query }, timeout: GEOCODE_TIMEOUT_MS };
  return askServer({ server }, request, geocodeAnswerSchema);
}
