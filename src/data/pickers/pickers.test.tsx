import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { chooseDocuments } from './documents';
import { chooseIconImage } from './iconImage';
import { choosePhotos, type ChosenPhoto, type PhotoOrigin } from './photos';
import { receiveDocument } from './receivedDocument';

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PNG_HEAD = [0x89, 0x50, 0x4e, 0x47];

function putFile(path: string, content: string | Uint8Array, root = Paths.cache): File {
  const file = new File(root, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function answer(mocked: unknown, result: unknown): void {
  (mocked as jest.Mock).mockResolvedValue(result);
}

/** Makes every picture decode to this size. Saving writes the format's name as the file. */
function decodeAs(width: number, height: number): void {
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() => {
    let scale = 1;
    const context = {
      release: jest.fn(),
      resize(size: { width?: number; height?: number }) {
        scale = size.width ? size.width / width : size.height! / height;
        return context;
      },
      async renderAsync() {
        const size = { width: width * scale, height: height * scale };
        const saveAsync = async ({ format }: { format: string }) => ({
          ...size,
          uri: putFile('encoded', format).uri,
        });
        return { ...size, saveAsync, release: jest.fn() };
      },
    };
    return context;
  });
}

async function collectPhotos(origin: PhotoOrigin): Promise<ChosenPhoto[]> {
  const photos = [];
  for await (const photo of choosePhotos(origin, 20)) photos.push(photo);
  return photos;
}

describe('documents', () => {
  it('reads a picked file in any order, and removes its copy afterwards', async () => {
    const copy = putFile('DocumentPicker/1.gpx', '0123456789');
    answer(getDocumentAsync, { assets: [{ name: 'Walk.gpx', uri: copy.uri }] });
    const [picked] = await chooseDocuments();
    expect(picked).toMatchObject({ name: 'Walk.gpx', source: { size: 10 } });
    expect(Buffer.from(await picked!.source.read(7, 100)).toString()).toBe('789');
    expect(Buffer.from(await picked!.source.read(1, 2)).toString()).toBe('12');
    picked!.discard();
    expect(copy.exists).toBe(false);
  });

  it('gives nothing when the user backs out', async () => {
    answer(getDocumentAsync, { canceled: true, assets: null });
    expect(await chooseDocuments()).toEqual([]);
  });
});

describe('a file from another app', () => {
  it.each([
    ['primary:Miško sklypai.kmz', 'Miško sklypai.kmz'],
    ['1042', 'Received'],
  ])('at %s is named %s, and its original is left alone', async (path, name) => {
    const original = putFile(`elsewhere/${path}`, 'abc');
    const received = await receiveDocument(original.uri, 'Received');
    expect(received).toMatchObject({ name, source: { size: 3 } });
    received.discard();
    expect(original.exists).toBe(true);
  });

  it('leaves nothing behind in the inbox that iOS copies it to', async () => {
    const original = putFile('Documents/Inbox/a.kml', 'abc', new Directory(Paths.document));
    expect((await receiveDocument(original.uri, '')).source.size).toBe(3);
    expect(original.exists).toBe(false);
  });
});

describe('photos', () => {
  it.each([
    [4096, 3072, 2048, 1536],
    [3072, 4096, 1536, 2048],
    [800, 600, 800, 600],
  ])('of %i × %i are kept at %i × %i', async (fullWidth, fullHeight, width, height) => {
    const copy = putFile('ImagePicker/1.heic', 'raw');
    answer(ImagePicker.launchImageLibraryAsync, { assets: [{ uri: copy.uri }] });
    decodeAs(fullWidth, fullHeight);
    const [photo] = await collectPhotos('gallery');
    expect(photo).toMatchObject({ width, height, takenAt: null });
    expect(Buffer.from(photo!.bytes).toString()).toBe('jpeg');
    expect([copy.exists, new File(Paths.cache, 'encoded').exists]).toEqual([false, false]);
  });

  it('keep the moment they were taken', async () => {
    const DateTimeOriginal = '2024:05:17 14:03:22';
    const exifs = [{ DateTimeOriginal, OffsetTimeOriginal: '+03:00' }, { DateTimeOriginal }];
    const assets = exifs.map((exif) => ({ uri: putFile('1.jpg', 'raw').uri, exif }));
    answer(ImagePicker.launchImageLibraryAsync, { assets });
    decodeAs(10, 10);
    expect((await collectPhotos('gallery')).map((photo) => photo.takenAt)).toEqual([
      Date.UTC(2024, 4, 17, 11, 3, 22),
      new Date(2024, 4, 17, 14, 3, 22).getTime(),
    ]);
  });

  it('are not taken without leave to use the camera', async () => {
    answer(ImagePicker.requestCameraPermissionsAsync, { granted: false });
    await expect(collectPhotos('camera')).rejects.toMatchObject({ code: 'library:cameraDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('icons', () => {
  function pickIcon(head: number[], size: number): File {
    const bytes = new Uint8Array(size);
    bytes.set(head);
    const copy = putFile('DocumentPicker/2.png', bytes);
    answer(getDocumentAsync, { assets: [{ name: 'Oak.PNG', uri: copy.uri }] });
    return copy;
  }

  it('are shrunk to 64 px', async () => {
    pickIcon(PNG_HEAD, 256 * 1024);
    decodeAs(512, 256);
    expect(await chooseIconImage()).toMatchObject({ name: 'Oak', width: 64, height: 32 });
  });

  it.each([
    ['library:iconNotPng', [0xff, 0xd8, 0xff, 0xe0], 100],
    ['library:iconTooLarge', PNG_HEAD, 256 * 1024 + 1],
  ])('are refused with %s', async (code, head, size) => {
    const copy = pickIcon(head, size);
    await expect(chooseIconImage()).rejects.toMatchObject({ code });
    expect(copy.exists).toBe(false);
  });
});
