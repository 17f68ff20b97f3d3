import { geocodeQuerySchema } from '../../src/core/geocode/geocodeApi';
import type { ServerContext } from '../context';
import { createNominatimSearch } from '../geocoding/nominatimSearch';
import { searchTowns } from '../geocoding/townSearch';
import type { Api } from '../http/api';
import type { ServerOptions } from '../settings';

export function addGeocodeRoute(api: Api, context: ServerContext, options: ServerOptions): void {
  const { geocoderUrl } = options;
  const search = geocoderUrl ? createNominatimSearch(context, geocoderUrl) : searchTowns;
  api.get(
    '/geocode',
    {
      config: { rateLimit: { max: context.limits.searchesPerMinute } },
      schema: { querystring: geocodeQuerySchema },
    },
    ({ query }) => search(query.q),
  );
}
