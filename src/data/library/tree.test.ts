import { openNodeConnection } from '../node/nodeConnection';
import { openTestLibrary } from '../testing/testLibrary';
import { addFile, eraseFiles, placeFile, showFile } from './fileActions';
import { listFiles, requireFile } from './fileRows';
import { eraseFolder, listFolders, makeFolder, placeFolder } from './folderActions';

let library;
beforeEach(async () => {
  library = await openTestLibrary();
});

const fileNames = async () => (await listFiles(library.db)).map((file) => file.name);

it('deletes a folder with everything below it, and nothing else', async () => {
  const forest = await makeFolder(library, 'Forest', null);
  const north = await makeFolder(library, 'North', forest);
  await addFile(library, { name: 'A', folderId: forest });
  await addFile(library, { name: 'B', folderId: north });
  await addFile(library, { name: 'Outside', folderId: null });

  await expect(eraseFolder(library, forest, 1)).rejects.toMatchObject({ code: 'files:folderGrew' });
  expect(await fileNames()).toEqual(['A', 'B', 'Outside']);
  await eraseFolder(library, forest, 2);
  expect(await fileNames()).toEqual(['Outside']);
  expect(await listFolders(library.db)).toEqual([]);
});

it('moves a folder anywhere but into itself', async () => {
  const outer = await makeFolder(library, 'Outer', null);
  const inner = await makeFolder(library, 'Inner', outer);
  for (const parentId of [outer, inner]) {
    await expect(placeFolder(library, outer, { parentId })).rejects.toMatchObject({
      code: 'files:folderInItself',
    });
  }
  await placeFolder(library, inner, { parentId: null, name: 'Freed' });
  expect((await listFolders(library.db))[0]).toMatchObject({
    name: 'Freed',
    parentId: null,
    editCount: 2,
  });
});

it('keeps names apart within a folder', async () => {
  await addFile(library, { name: 'Plots', folderId: null });
  const second = await addFile(library, { name: 'plots', folderId: null });
  expect(second.name).toBe('plots (2)');
  await expect(placeFile(library, second.id, { name: 'PLOTS' })).rejects.toMatchObject({
    code: 'files:nameTaken',
  });
  await makeFolder(library, 'Forest', null);
  await expect(makeFolder(library, 'forest', null)).rejects.toMatchObject({
    code: 'files:nameTaken',
  });
});

it('keeps text that looks like SQL as text', async () => {
  const name = `'); DROP TABLE files; -- ? "`;
  await addFile(library, { name, folderId: null });
  expect(await fileNames()).toEqual([name]);
});

it('counts a rename as an edit, but not hiding a file', async () => {
  const { id } = await addFile(library, { name: 'Plots', folderId: null });
  await library.db.run(`UPDATE files SET sync_state = 'synced'`);
  await showFile(library, id, false);
  expect(await requireFile(library.db, id)).toMatchObject({
    visible: false,
    syncState: 'synced',
    editCount: 1,
  });
  await placeFile(library, id, { name: 'Stands' });
  expect(await requireFile(library.db, id)).toMatchObject({
    syncState: 'dirty',
    editCount: 2,
    contentCount: 1,
  });
});

it('says so when the file or folder is gone', async () => {
  const { id } = await addFile(library, { name: 'Plots', folderId: null });
  await eraseFiles(library, [id]);
  const gone = { code: 'files:gone' };
  await expect(placeFile(library, id, { name: 'X' })).rejects.toMatchObject(gone);
  await expect(addFile(library, { name: 'X', folderId: 'missing' })).rejects.toMatchObject(gone);
});

it('leaves a library from a newer version untouched', async () => {
  const connection = openNodeConnection(':memory:');
  await connection.script('PRAGMA user_version = 999');
  await expect(openTestLibrary({ connection })).rejects.toMatchObject({
    code: 'files:newerLibrary',
  });
  expect(await connection.all('SELECT name FROM sqlite_schema')).toEqual([]);
});
