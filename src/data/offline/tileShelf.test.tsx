import { File, Paths } from 'expo-file-system';

import { openTileShelf } from './tileShelf';

const TILE = { z: 16, x: 33185, y: 22545 };
const NEIGHBOUR = { ...TILE, y: 22546 };

it('keeps tiles in the documents folder, where react-native-maps looks for them', async () => {
  const shelf = openTileShelf('one');
  await shelf.write(TILE, Uint8Array.of(1, 2, 3));
  expect(shelf.directory.startsWith(Paths.document.uri)).toBe(true);
  expect([...new File(shelf.directory, '16/33185/22545').bytesSync()]).toEqual([1, 2, 3]);
  expect([await shelf.sizeOf(TILE), await shelf.sizeOf(NEIGHBOUR)]).toEqual([3, null]);
  expect(await openTileShelf('another').read(TILE)).toBeNull();
});

it('leaves no half-written tile, and writes the next one whole', async () => {
  const shelf = openTileShelf('full');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    write.call(this, Uint8Array.of(9, 9, 9));
    throw new Error('ENOSPC');
  });
  await expect(shelf.write(TILE, Uint8Array.of(9, 9, 9, 9))).rejects.toThrow('ENOSPC');
  expect(await shelf.read(TILE)).toBeNull();
  await shelf.write(TILE, Uint8Array.of(4));
  expect([...(await shelf.read(TILE))!]).toEqual([4]);
});

it('removes one tile or all, also when they are gone already', async () => {
  const shelf = openTileShelf('removed');
  for (const tile of [TILE, NEIGHBOUR]) await shelf.write(tile, Uint8Array.of(1));
  await shelf.remove(TILE);
  await shelf.remove(TILE);
  expect([await shelf.sizeOf(TILE), await shelf.sizeOf(NEIGHBOUR)]).toEqual([null, 1]);
  await shelf.removeAll();
  await shelf.removeAll();
  expect(await shelf.sizeOf(NEIGHBOUR)).toBeNull();
});
