import type { GeocodeAnswer } from '@core/geocode/geocodeApi';
import { geocode } from '@data/geocoding/geocode';
import { addFeature } from '@data/library/featureActions';
import { addFile, showFile } from '@data/library/fileActions';
import { findFile } from '@data/library/fileRows';
import type { Library } from '@data/library/libraryHandle';
import { openTestLibrary, sampleContent } from '@data/testing/testLibrary';

import { showFoundFeature, useFoundPlace } from './foundPlaceStore';
import { usePreferences } from './preferencesStore';
import { searchAddresses, typeQuery, useSearchStore } from './searchStore';

let mockLibrary: Library;
jest.mock('@data/library/appLibrary', () => ({ openAppLibrary: async () => mockLibrary }));
jest.mock('@data/geocoding/geocode', () => ({ geocode: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const FIXED_LIST: GeocodeAnswer = {
  results: [{ name: 'Kaunas', detail: 'Lithuania', lat: 54.9, lon: 23.9 }],
  attribution: 'Test data',
};

const search = () => useSearchStore.getState();
const foundNames = () => search().names?.matches.map(({ name }) => name);

async function submit(text: string): Promise<void> {
  await typeQuery(text);
  await searchAddresses();
}

beforeEach(async () => {
  mockLibrary = await openTestLibrary();
  const file = await addFile(mockLibrary, { name: 'Survey', folderId: null });
  for (const name of ['Ąžuolas', 'Łąka', 'Peña'])
    await addFeature(mockLibrary, file.id, sampleContent({ name }));
  jest.mocked(geocode).mockReset().mockResolvedValue(FIXED_LIST);
  usePreferences.setState({ serverUrl: 'https://server.test' });
  await typeQuery('');
});

describe('search', () => {
  it.each([
    ['AZUO', 'Ąžuolas'],
    ['laka', 'Łąka'],
    ['ENA', 'Peña'],
  ])('finds %s in %s with no call', async (text, name) => {
    await typeQuery(text);
    expect(search().names?.matches).toMatchObject([{ name, fileName: 'Survey' }]);
    expect(geocode).not.toHaveBeenCalled();
  });

  it('ends on the names for the last text, however fast it was typed', async () => {
    await Promise.all(['a', 'p', 'pe'].map(typeQuery));
    expect(foundNames()).toEqual(['Peña']);
  });

  it.each(['48.8584, 2.2945', '95, 10', ' '])('never sends "%s"', async (text) => {
    await submit(text);
    expect(geocode).not.toHaveBeenCalled();
  });

  it('asks for addresses on submit', async () => {
    await submit(' Kaunas ');
    expect(jest.mocked(geocode).mock.calls).toEqual([['Kaunas', 'https://server.test']]);
    expect(search().addresses).toEqual({ status: 'answered', ...FIXED_LIST });
  });

  it('keeps the names when the geocoder throws', async () => {
    jest.mocked(geocode).mockRejectedValue(new Error('Refused'));
    await submit('laka');
    expect([foundNames(), search().addresses]).toEqual([['Łąka'], { status: 'unreachable' }]);
  });

  it('drops an answer to a text that has changed since', async () => {
    await typeQuery('Kaunas');
    await Promise.all([searchAddresses(), typeQuery('Vilnius')]);
    expect(search().addresses).toEqual({ status: 'unasked' });
  });

  it('says so when no server is set', async () => {
    usePreferences.setState({ serverUrl: '' });
    await submit('Kaunas');
    expect(search().addresses).toEqual({ status: 'noServer' });
  });

  it('shows the hidden file of a picked feature', async () => {
    await typeQuery('laka');
    const match = search().names!.matches[0]!;
    await showFile(mockLibrary, match.fileId, false);
    await showFoundFeature(match);
    expect(await findFile(mockLibrary.db, match.fileId)).toMatchObject({ visible: true });
    expect(useFoundPlace.getState().found).toMatchObject({
      name: 'Łąka',
      place: { lon: 25.28, lat: 54.68 },
    });
  });
});
