import { sourceOfBytes } from '@core/bytes/byteSource';

import { memoryBlobs } from '../testing/testLibrary';
import { createAppRemote } from './appRemote';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { BINARY_CONTENT: 0 },
  File: jest.fn((uri: string) => ({ upload: (...args: unknown[]) => mockUpload(uri, ...args) })),
}));

const access = { server: 'https://backup.example', token: 'secret' };
const send = (signal = new AbortController().signal, onProgress?: () => void) =>
  createAppRemote(access, signal, memoryBlobs()).putBlob('ab', sourceOfBytes(new Uint8Array(8)), {
    onProgress,
  });

test('a phone uploads the stored file itself, with progress', async () => {
  mockUpload.mockImplementation(async (_uri, _url, options) => {
    options.onProgress({ bytesSent: 2 });
    return { status: 204, body: '' };
  });
  const onProgress = jest.fn();
  await send(undefined, onProgress);
  expect(mockUpload.mock.lastCall).toMatchObject([
    'memory:ab',
    'https://backup.example/blobs/ab',
    { httpMethod: 'PUT', headers: { Authorization: 'Bearer secret' } },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a refusal rejects, although the native call resolves with it', async () => {
  mockUpload.mockResolvedValue({ status: 507, body: '{"error":"quota","message":"Full"}' });
  await expect(send()).rejects.toMatchObject({ code: 'backup:quota' });
});

test('a broken connection is told apart from a cancelled upload', async () => {
  mockUpload.mockRejectedValue(new Error('Network'));
  await expect(send()).rejects.toMatchObject({ code: 'backup:unreachable' });
  await expect(send(AbortSignal.abort())).rejects.toMatchObject({ name: 'CancelledError' });
});
