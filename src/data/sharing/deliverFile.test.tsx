import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ByteStream } from '@core/bytes/byteSource';

import { deliverFile } from './deliverFile';
import type { OutgoingFile } from './sharingTypes';

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function* streamWords(...words: (string | Error)[]): ByteStream {
  for (const word of words) {
    if (word instanceof Error) throw word;
    yield Buffer.from(word);
  }
}

function outgoing(name: string, ...words: (string | Error)[]): OutgoingFile {
  return { name, mimeType: 'application/gpx+xml', bytes: streamWords(...words) };
}

function codedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function countCachedFiles(folder = Paths.cache): number {
  return folder
    .list()
    .reduce((sum, entry) => sum + (entry instanceof File ? 1 : countCachedFiles(entry)), 0);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('shares the whole file under its own name, and claims no success', async () => {
  expect(await deliverFile(outgoing('Plot #3 50%.gpx', 'ab', 'cd'), 'share')).toBe('unknown');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([new File(uri).name, new File(uri).textSync()]).toEqual(['Plot #3 50%.gpx', 'abcd']);
  expect(options?.mimeType).toBe('application/gpx+xml');
});

it('hands over nothing and keeps nothing when writing fails half way', async () => {
  const before = countCachedFiles();
  await expect(deliverFile(outgoing('a.gpx', 'ab', new Error('full')), 'share')).rejects.toThrow(
    'full',
  );
  expect(shareAsync).not.toHaveBeenCalled();
  expect(countCachedFiles()).toBe(before);
});

it('saves through the share sheet on iOS', async () => {
  expect(await deliverFile(outgoing('a.gpx', 'ab'), 'save')).toBe('unknown');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

describe('saving on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('numbers the file rather than overwrite another', async () => {
    const folder = new Directory(Paths.document, 'Picked');
    folder.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
    jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File, target) {
      const copy = new File(target, this.name);
      if (copy.exists) throw codedError('ERR_DESTINATION_ALREADY_EXISTS');
      this.copySync(copy);
    });
    expect(await deliverFile(outgoing('a.gpx', 'first'), 'save')).toBe('saved');
    expect(await deliverFile(outgoing('a.gpx', 'second'), 'save')).toBe('saved');
    const saved = (folder.list() as File[]).map((file) => [file.name, file.textSync()]);
    expect(Object.fromEntries(saved)).toEqual({ 'a.gpx': 'first', 'a (2).gpx': 'second' });
  });

  it('takes backing out of the folder picker for no error', async () => {
    const before = countCachedFiles();
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(codedError('ERR_PICKER_CANCELLED'));
    expect(await deliverFile(outgoing('a.gpx', 'ab'), 'save')).toBe('cancelled');
    expect(countCachedFiles()).toBe(before);
  });
});
