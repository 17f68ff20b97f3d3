import { refuseRequest } from '@core/backupApi/problems';
import { hashOfBytes } from '@core/backupApi/testing/memoryBackupServer';
import { sourceOfBytes, streamBytes } from '@core/bytes/byteSource';

import { addPhotos, deleteFeature, updateFeature } from '../library/featureActions';
import { eraseFiles, placeFile } from '../library/fileActions';
import { UnreachableError } from './backupErrors';
import { listConflicts } from './conflicts';
import { pngWith } from './testing/libraryPicture';
import { startPair, syncInTurn } from './testing/testPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const failWith = (error: Error) => () => Promise.reject(error);

describe('cases that lose data', () => {
  test('lost answer, crash: the stored write is replayed unchanged', async () => {
    const { server, remote, phone, tablet, plot } = await startPair();
    await placeFile(phone.library, plot, { name: 'First' });
    await new Promise<void>((crash) => {
      phone.onNext('commit', (deliver) => deliver().then(() => new Promise(() => crash())));
      void phone.sync();
    });

    await phone.relaunch(remote);
    await placeFile(phone.library, plot, { name: 'Second' });
    await syncInTurn(phone, tablet);
    expect(server.revisionsOf().map(({ name }) => name)).toEqual(['Plot', 'First', 'Second']);
    expect(phone.notices).toEqual([]);
  });

  test('edit during upload: the file stays dirty until that edit is sent too', async () => {
    const { phone, tablet, plot } = await startPair();
    await phone.addPoint(plot, 'Ash');
    phone.onNext('putBlob', async (deliver) => {
      await phone.addPoint(plot, 'Elm');
      phone.onNext('listChanges', failWith(new UnreachableError()));
      return deliver();
    });
    await expect(phone.sync()).rejects.toThrow(UnreachableError);
    expect(await phone.stateOf(plot)).toBe('dirty');

    await syncInTurn(phone, tablet);
    expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Ash', 'Elm'] });
    expect(await phone.stateOf(plot)).toBe('synced');
  });

  test('edit during download: the download is not applied over it', async () => {
    const { phone, tablet, plot } = await startPair();
    await tablet.addPoint(plot, 'Ash');
    phone.onNext('getBlob', (deliver) => phone.addPoint(plot, 'Elm').then(deliver));
    await syncInTurn(tablet, phone);
    expect(await phone.contents()).toEqual({ Plot: ['Oak', 'Elm'] });
    expect(await phone.stateOf(plot)).toBe('conflict');
  });

  test('editor open during download: only touched fields are saved, and a vanished feature returns', async () => {
    const { phone, tablet, plot } = await startPair();
    await phone.addPoint(plot, 'Ash');
    await syncInTurn(phone, tablet);
    const [oak, ash] = [await phone.feature(plot, 'Oak'), await phone.feature(plot, 'Ash')];
    await tablet.edit(plot, 'Oak', { description: 'Hollow' });
    await deleteFeature(tablet.library, ash);
    await syncInTurn(tablet, phone);

    await updateFeature(phone.library, oak, { name: 'Old oak' }, oak);
    await updateFeature(phone.library, ash, { description: 'Marked' }, ash);
    await syncInTurn(phone, tablet);
    expect(await tablet.feature(plot, 'Old oak')).toMatchObject({ description: 'Hollow' });
    expect(await tablet.feature(plot, 'Ash')).toMatchObject({ description: 'Marked' });
  });

  test.each([
    ['the edit', 'keepRemote'],
    ['the deletion', 'keepLocal'],
  ] as const)(
    'delete against edit: with %s first, the content survives until the user chooses',
    async (first, keepEdit) => {
      const { phone, tablet, plot } = await startPair();
      await phone.addPoint(plot, 'Ash');
      await eraseFiles(tablet.library, [plot]);
      const [early, late] = first === 'the edit' ? [phone, tablet] : [tablet, phone];
      await syncInTurn(early, late, early);
      expect(await listConflicts(late.library.db)).toEqual([
        { id: plot, name: 'Plot', deletedOn: late === tablet ? 'local' : 'remote' },
      ]);
      expect(await phone.contents()).toEqual({ Plot: ['Oak', 'Ash'] });

      await late.choose(plot, keepEdit);
      await syncInTurn(early);
      expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Ash'] });
    },
  );

  test('blob clean-up: a swept part is sent again, and the phone spares what a pending write needs', async () => {
    const { server, remote, phone, tablet, plot } = await startPair();
    const oak = await phone.feature(plot, 'Oak');
    const blob = await phone.library.blobs.put(streamBytes(pngWith('bark')));
    await addPhotos(phone.library, oak, [{ blob, width: 1, height: 1, takenAt: null }]);
    phone.onNext('commit', (deliver) => deliver());
    phone.onNext('commit', failWith(new UnreachableError()));
    await phone.sync();

    server.now += 8 * DAY_MS;
    await server.sweep();
    expect(await remote.hasBlob(blob)).toBe(false);
    await deleteFeature(phone.library, oak);
    await phone.relaunch(remote);
    await phone.library.sweep();
    await syncInTurn(phone, tablet);
    expect(Object.values(server.revisionsOf()[1]!.parts)).toContain(blob);
    expect(await tablet.contents()).toEqual({ Plot: [] });
  });

  test("wrong clock: the phone's time decides nothing", async () => {
    const { phone, tablet, plot } = await startPair();
    phone.clock += 1000 * DAY_MS;
    tablet.clock -= 1000 * DAY_MS;
    await tablet.addPoint(plot, 'Ash');
    await syncInTurn(tablet, phone);
    expect(await phone.contents()).toEqual({ Plot: ['Oak', 'Ash'] });

    await tablet.addPoint(plot, 'Elm');
    await phone.addPoint(plot, 'Yew');
    await syncInTurn(tablet, phone, tablet);
    expect(await phone.stateOf(plot)).toBe('conflict');
    expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Ash', 'Elm'] });
  });

  test.each([
    ['unreadableDownload', 1],
    ['newerFormat', 2],
  ])(
    'unreadable or newer-format download: the local file stays, and the run reports %s',
    async (code, version) => {
      const { remote, phone, plot } = await startPair();
      const bytes = new TextEncoder().encode('<kml><Document>');
      await remote.putBlob(hashOfBytes(bytes), sourceOfBytes(bytes));
      const head = await remote.getRevision(plot);
      const manifest = { ...head, version, rev: 'odd', parts: { 'doc.kml': hashOfBytes(bytes) } };
      await remote.commit({ id: plot, manifest, over: head, anchor: null });

      const { failures } = await phone.sync();
      expect(failures).toMatchObject([{ name: 'Plot', error: { code: `backup:${code}` } }]);
      await phone.addPoint(plot, 'Ash');
      await phone.sync();
      expect(await phone.contents()).toEqual({ Plot: ['Oak', 'Ash'] });
      expect((await remote.getRevision(plot)).rev).toBe('odd');
    },
  );

  test('damaged download: bytes that miss their hash are never applied', async () => {
    const { phone, tablet, plot } = await startPair();
    await tablet.addPoint(plot, 'Ash');
    await tablet.sync();
    phone.onNext('getBlob', async () => streamBytes(new TextEncoder().encode('<kml/>')));
    expect((await phone.sync()).failures).toMatchObject([
      { error: { code: 'backup:damagedDownload' } },
    ]);
    expect(await phone.contents()).toEqual({ Plot: ['Oak'] });
  });

  test.each([
    ['quota', refuseRequest('quota')],
    ['time-out', new UnreachableError()],
  ])('%s: the file stays dirty and blocks no other', async (_title, error) => {
    const { phone, tablet, plot } = await startPair();
    const other = await phone.addFile('Other');
    await phone.sync();
    await phone.addPoint(plot, 'Ash');
    await phone.addPoint(other, 'Elm');
    phone.onNext('putBlob', failWith(error));

    const { failures } = await phone.sync();
    expect(failures).toMatchObject([{ error }]);
    expect(await phone.stateOf(failures[0]!.id)).toBe('dirty');
    expect(await phone.stateOf(failures[0]!.id === plot ? other : plot)).toBe('synced');
    await syncInTurn(phone, tablet);
    expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Ash'], Other: ['Elm'] });
  });

  test('401: the run stops, and the file stays dirty for the next sign-in', async () => {
    const { phone, tablet, plot } = await startPair();
    await phone.addPoint(plot, 'Ash');
    phone.onNext('commit', failWith(refuseRequest('signedOut')));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'backup:signedOut' });
    expect(await phone.stateOf(plot)).toBe('dirty');
    await syncInTurn(phone, tablet);
    expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Ash'] });
  });
});
