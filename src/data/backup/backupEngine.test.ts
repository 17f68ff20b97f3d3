import { randomBytes } from 'node:crypto';

import { streamBytes } from '@core/bytes/byteSource';
import { CancelledError } from '@core/model/appError';

import { serversPerTest } from '../../../server/testing/testServer';
import { addPhotos } from '../library/featureActions';
import { changeFields } from '../library/fieldActions';
import { eraseFiles, placeFile, showFile } from '../library/fileActions';
import { eraseFolder, listFolders, makeFolder } from '../library/folderActions';
import { addIcon } from '../library/iconActions';
import { exportedText, importContent } from '../testing/transferHelpers';
import { UnreachableError } from './backupErrors';
import { listRecentlyDeleted } from './fileHistory';
import { pictureOf, pngWith } from './testing/libraryPicture';
import { startPair, syncInTurn, TestPhone } from './testing/testPhone';

const startServer = serversPerTest();
const DAY_MS = 24 * 60 * 60 * 1000;

async function attachPhotos(phone: TestPhone, fileId: string, texts: string[]): Promise<void> {
  for (const text of texts) {
    const blob = await phone.library.blobs.put(streamBytes(pngWith(text)));
    const photo = { blob, width: 1, height: 1, takenAt: null };
    await addPhotos(phone.library, await phone.feature(fileId, 'Oak'), [photo]);
  }
}

const countOf = (phone: TestPhone, call: string) =>
  phone.calls.filter((made) => made === call).length;

test('an empty phone restores folders, files, photos, icons and fields from the real server', async () => {
  const { remote } = await (await startServer()).signIn();
  const [phone, fresh] = [await TestPhone.start(remote), await TestPhone.start(remote)];
  const plot = await phone.addFile(
    'Plot',
    ['Oak'],
    await makeFolder(phone.library, 'Miškas', null),
  );
  await attachPhotos(phone, plot, [randomBytes(1_500_000).toString('base64')]);
  const icon = await addIcon(phone.library, 'Stump', pngWith('stump'));
  await phone.edit(plot, 'Oak', { iconId: `image:${icon.blob}`, meta: { kind: 'oak', age: 120 } });
  await changeFields(phone.library, plot, () => [
    { key: 'kind', label: 'Kind', type: 'choice', options: ['oak', 'ash'] },
    { key: 'age', label: 'Age', type: 'number', options: [] },
  ]);
  const gpx = '<gpx version="1.1"><wpt lat="1" lon="2"><name>Hut</name></wpt></gpx>';
  const walk = await importContent(phone.library, gpx, 'Walk');

  await syncInTurn(phone, fresh);
  expect(await pictureOf(fresh.library)).toEqual(await pictureOf(phone.library));
  expect(await exportedText(fresh.library, walk.id, 'gpx')).toBe(gpx);
  expect(fresh.progress.some(({ fraction }) => fraction > 0 && fraction < 1)).toBe(true);
});

test('a sync with nothing to do is one request, and showing or hiding a file is nothing', async () => {
  const { phone, plot } = await startPair();
  await showFile(phone.library, plot, false);
  phone.calls.length = 0;
  await phone.sync();
  expect(phone.calls).toEqual(['listChanges']);
});

test('a library longer than a page of the feed arrives whole', async () => {
  const { phone, tablet } = await startPair();
  for (let index = 0; index < 210; index++) await makeFolder(phone.library, `Stand ${index}`, null);
  await syncInTurn(phone, tablet);
  expect(await listFolders(tablet.library.db)).toHaveLength(210);
});

test('an edited waypoint moves no photo, and a renamed file moves no bytes at all', async () => {
  const { phone, tablet, plot } = await startPair();
  await attachPhotos(phone, plot, ['a', 'b', 'c']);
  await syncInTurn(phone, tablet);
  phone.calls.length = tablet.calls.length = 0;

  await phone.edit(plot, 'Oak', { name: 'Old oak' });
  await syncInTurn(phone, tablet);
  await placeFile(phone.library, plot, { name: 'North' });
  await syncInTurn(phone, tablet);
  expect([countOf(phone, 'putBlob'), countOf(tablet, 'getBlob')]).toEqual([1, 1]);
  expect(await tablet.contents()).toEqual({ North: ['Old oak'] });
});

test('a broken transfer resumes without its finished parts, even after a relaunch', async () => {
  const { remote, phone, tablet, plot } = await startPair();
  await attachPhotos(phone, plot, ['a', 'b', 'c']);
  for (const [device, call] of [
    [phone, 'putBlob'],
    [tablet, 'getBlob'],
  ] as const) {
    device.onNext(call, (deliver) => deliver());
    device.onNext(call, (deliver) => deliver());
    device.onNext(call, () => Promise.reject(new UnreachableError()));
    await device.sync();
    await device.relaunch(remote);
    await device.library.sweep();
    device.calls.length = 0;
    await syncInTurn(device);
    const partCount = Object.keys((await remote.getRevision(plot)).parts).length;
    expect(countOf(device, call)).toBeLessThanOrEqual(partCount - 2);
  }
  expect((await tablet.feature(plot, 'Oak')).photos).toHaveLength(3);
});

test("one device's rename combines with the other's edit, and clashing names get a notice", async () => {
  const { phone, tablet, plot } = await startPair();
  await placeFile(tablet.library, plot, { name: 'North' });
  await placeFile(phone.library, plot, { name: 'South' });
  await phone.addPoint(plot, 'Ash');
  await syncInTurn(tablet, phone, tablet);
  expect(await tablet.contents()).toEqual({ North: ['Oak', 'Ash'] });
  expect(phone.notices).toEqual([
    { kind: 'overruled', what: 'name', name: 'North', localName: 'South' },
  ]);
});

test('restoring a version first backs up the edits that it replaces', async () => {
  const { phone, tablet, plot } = await startPair();
  const [first] = await phone.engine.listVersions(plot);
  await phone.addPoint(plot, 'Unsent');
  await phone.engine.restoreVersion(plot, first!.rev);
  expect(await phone.contents()).toEqual({ Plot: ['Oak'] });

  const [replaced] = await phone.engine.listVersions(plot);
  await phone.engine.restoreVersion(plot, replaced!.rev);
  await syncInTurn(phone, tablet);
  expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Unsent'] });
});

test('a deleted file comes back with its deleted folder', async () => {
  const { phone, tablet, plot } = await startPair();
  const folderId = await makeFolder(phone.library, 'Forest', null);
  await placeFile(phone.library, plot, { folderId });
  await phone.sync();
  await eraseFolder(phone.library, folderId, 1);
  await syncInTurn(phone, tablet);

  await tablet.engine.restoreVersion(plot);
  await syncInTurn(tablet, phone);
  expect(await pictureOf(phone.library)).toMatchObject({
    folders: [{ name: 'Forest' }],
    files: [{ folderId }],
  });
  expect(await listRecentlyDeleted(phone.library.db)).toEqual([]);
});

test("after 90 days by the server's clock, a deleted file is no longer offered", async () => {
  const { server, phone, plot } = await startPair();
  await eraseFiles(phone.library, [plot]);
  await phone.sync();
  server.now += 91 * DAY_MS;
  await server.sweep();
  await expect(phone.engine.restoreVersion(plot)).rejects.toMatchObject({ code: 'backup:expired' });
  await phone.addFile('New');
  await phone.sync();
  expect(await listRecentlyDeleted(phone.library.db)).toEqual([]);
});

test("a user's action stops the run instead of waiting for it", async () => {
  const { phone, plot } = await startPair();
  await attachPhotos(phone, plot, ['a', 'b', 'c']);
  phone.calls.length = 0;
  let asking: Promise<unknown> | undefined;
  phone.onNext('putBlob', (deliver) => {
    asking = phone.engine.describeConflict(plot);
    return deliver();
  });
  await expect(phone.sync()).rejects.toThrow(CancelledError);
  expect(await asking).toBeNull();
  expect(countOf(phone, 'putBlob')).toBe(1);
});
