import { create } from 'zustand';

import { readCoordinates, type CoordinateReading } from '@core/coordinates/readCoordinates';
import { MAX_QUERY_LENGTH, type GeocodeAnswer } from '@core/geocode/geocodeApi';
import type { FeatureListing } from '@core/model/feature';
import { geocode } from '@data/geocoding/geocode';
import { openAppLibrary } from '@data/library/appLibrary';
import { searchFeatures } from '@data/library/featureQueries';
import { listFiles } from '@data/library/fileRows';

import { attempt } from './noticeStore';
import { usePreferences } from './preferencesStore';

const MOST_NAMES = 50;

export type NameMatch = FeatureListing & { fileName: string };

export type AddressSearch =
  | { status: 'unasked' | 'loading' | 'unreachable' | 'noServer' }
  | ({ status: 'answered' } & GeocodeAnswer);

interface SearchState {
  query: string;
  reading: CoordinateReading;
  /** Null until the first answer. While typing, the last answer stays until the next one. */
  names: { matches: NameMatch[]; hasMore: boolean } | null;
  addresses: AddressSearch;
}

export const useSearchStore = create<SearchState>(() => ({
  query: '',
  reading: { kind: 'text' },
  names: null,
  addresses: { status: 'unasked' },
}));

async function findNames(query: string): Promise<SearchState['names']> {
  const library = await openAppLibrary();
  const found = await searchFeatures(library, query, MOST_NAMES + 1);
  const fileNames = new Map((await listFiles(library.db)).map(({ id, name }) => [id, name]));
  const matches = found
    .slice(0, MOST_NAMES)
    .map((listing) => ({ ...listing, fileName: fileNames.get(listing.fileId) ?? '' }));
  return { matches, hasMore: found.length > MOST_NAMES };
}

let isFindingNames = false;

/** One query runs at a time, so fast typing skips the texts in between rather than queueing them. */
export async function refreshNames(): Promise<void> {
  if (isFindingNames) return;
  isFindingNames = true;
  const { query } = useSearchStore.getState();
  const names = query ? await attempt(() => findNames(query)) : null;
  isFindingNames = false;
  if (query !== useSearchStore.getState().query) return refreshNames();
  useSearchStore.setState({ names: names ?? null });
}

/** Never touches the network. */
export function typeQuery(text: string): Promise<void> {
  const query = text.trim();
  if (query !== useSearchStore.getState().query) {
    const reading = readCoordinates(query);
    useSearchStore.setState({ query, reading, addresses: { status: 'unasked' } });
  }
  return refreshNames();
}

/** Coordinates, valid or not, are never sent. */
export async function searchAddresses(): Promise<void> {
  const { query, reading, addresses } = useSearchStore.getState();
  if (!query || reading.kind !== 'text' || addresses.status === 'loading') return;
  const { serverUrl } = usePreferences.getState();
  if (!serverUrl) return useSearchStore.setState({ addresses: { status: 'noServer' } });

  const pending: AddressSearch = { status: 'loading' };
  useSearchStore.setState({ addresses: pending });
  const outcome = await geocode(query.slice(0, MAX_QUERY_LENGTH), serverUrl).then<
    AddressSearch,
    AddressSearch
  >(
    (answer) => ({ status: 'answered', ...answer }),
    () => ({ status: 'unreachable' }),
  );
  if (useSearchStore.getState().addresses === pending)
    useSearchStore.setState({ addresses: outcome });
}
