import { CancelledError } from '@core/model/appError';
import type { MassDeletion } from '@core/sync/planRun';

import { eraseFiles, placeFile } from '../library/fileActions';
import { eraseFolder, listFolders, makeFolder, placeFolder } from '../library/folderActions';
import { listRecentlyDeleted } from './fileHistory';
import { pictureOf } from './testing/libraryPicture';
import { startPair, syncInTurn, TestPhone } from './testing/testPhone';

async function expectEqualLibraries(a: TestPhone, b: TestPhone): Promise<void> {
  expect(await pictureOf(a.library)).toEqual(await pictureOf(b.library));
}

describe('cases that lose data', () => {
  test.each(['deletion', 'file'])(
    'folder deleted, file added elsewhere: with the %s first, the ancestors revive',
    async (first) => {
      const { phone, tablet } = await startPair();
      const outer = await makeFolder(phone.library, 'Forest', null);
      const inner = await makeFolder(phone.library, 'North', outer);
      await phone.addFile('Seen', [], inner);
      await syncInTurn(phone, tablet);
      await eraseFolder(phone.library, outer, 1);
      await tablet.addFile('Unseen', ['Elm'], inner);

      const [early, late] = first === 'deletion' ? [phone, tablet] : [tablet, phone];
      await syncInTurn(early, late, early);
      expect(await phone.contents()).toEqual({ Plot: ['Oak'], Unseen: ['Elm'] });
      expect(await listFolders(phone.library.db)).toMatchObject([
        { id: outer },
        { id: inner, parentId: outer },
      ]);
      await expectEqualLibraries(phone, tablet);
    },
  );

  test('move cycle: the later move reverts, with a notice', async () => {
    const { phone, tablet } = await startPair();
    const east = await makeFolder(phone.library, 'East', null);
    const west = await makeFolder(phone.library, 'West', null);
    await syncInTurn(phone, tablet);
    await placeFolder(phone.library, east, { parentId: west });
    await placeFolder(tablet.library, west, { parentId: east });

    tablet.onNext('commit', (deliver) => phone.sync().then(deliver));
    await syncInTurn(tablet, phone);
    expect(await listFolders(tablet.library.db)).toMatchObject([
      { parentId: west },
      { parentId: null },
    ]);
    expect(tablet.notices).toMatchObject([{ kind: 'overruled', what: 'place', name: 'West' }]);
    await expectEqualLibraries(phone, tablet);
  });

  test('server restored from an older copy: what it lost is uploaded again', async () => {
    const { server, phone, tablet, plot } = await startPair();
    const copy = server.snapshot();
    await phone.addPoint(plot, 'Ash');
    await phone.addFile('Later', ['Elm']);
    await syncInTurn(phone, tablet);

    server.restore(copy);
    await syncInTurn(phone, tablet);
    expect(phone.notices).toEqual([{ kind: 'serverRestored' }]);
    const fresh = await TestPhone.start(server.remoteFor());
    await fresh.sync();
    expect(await fresh.contents()).toEqual({ Plot: ['Oak', 'Ash'], Later: ['Elm'] });
    expect(await tablet.stateOf(plot)).toBe('synced');
  });

  test('server restored from an older copy: edits made on top of it conflict and can merge', async () => {
    const { server, phone, tablet, plot } = await startPair();
    const copy = server.snapshot();
    await phone.addPoint(plot, 'Ash');
    await phone.sync();

    server.restore(copy);
    await tablet.addPoint(plot, 'Elm');
    await tablet.addFile('Pushes the sequence past the old cursor');
    await syncInTurn(tablet, phone);
    await phone.choose(plot, 'mergeBoth');
    expect(await phone.contents()).toMatchObject({ Plot: ['Oak', 'Elm', 'Ash'] });
  });

  test("server restored between a feed and a write: the phone's own write does not hide it", async () => {
    const { server, phone, tablet, plot } = await startPair();
    const copy = server.snapshot();
    await phone.addFile('Lost', ['Ash']);
    await phone.sync();
    await placeFile(phone.library, plot, { name: 'Renamed' });
    await tablet.addFile('Takes the lost sequence number');
    phone.onNext('commit', (deliver) => {
      server.restore(copy);
      return tablet.sync().then(deliver);
    });
    await syncInTurn(phone, tablet);
    expect(await tablet.contents()).toMatchObject({ Lost: ['Ash'], Renamed: ['Oak'] });
  });

  test('empty server: absence deletes nothing, and all is uploaded again', async () => {
    const { server, phone, tablet, plot } = await startPair();
    server.restore();
    await syncInTurn(phone, tablet);
    expect(server.revisionsOf()).toMatchObject([{ id: plot, deleted: false }]);
    expect(await tablet.contents()).toEqual({ Plot: ['Oak'] });
    expect(await tablet.stateOf(plot)).toBe('synced');
  });

  describe('mass deletion', () => {
    async function deleteSixFiles() {
      const pair = await startPair();
      const ids = [];
      for (const name of 'ABCDEF') ids.push(await pair.phone.addFile(name, [name]));
      await syncInTurn(pair.phone, pair.tablet);
      await eraseFiles(pair.phone.library, ids);
      return pair;
    }

    async function answer(phone: TestPhone, action: MassDeletion['action'], approved: boolean) {
      const { question } = await phone.sync();
      expect(question).toMatchObject({ kind: 'massDeletion', action, fileCount: 6 });
      await phone.engine.answerMassDeletion(question as MassDeletion, approved);
      expect((await phone.sync()).question).toBeNull();
    }

    test('each device asks first, and the files stay under Recently deleted', async () => {
      const { phone, tablet } = await deleteSixFiles();
      await answer(phone, 'deleteRemote', true);
      await answer(tablet, 'deleteLocal', true);
      expect(await tablet.contents()).toEqual({ Plot: ['Oak'] });

      const deleted = await listRecentlyDeleted(tablet.library.db);
      expect(deleted).toHaveLength(6);
      await tablet.engine.restoreVersion(deleted.find(({ name }) => name === 'C')!.id);
      await syncInTurn(tablet, phone);
      expect(await phone.contents()).toEqual({ Plot: ['Oak'], C: ['C'] });
    });

    test('a no on the deleting phone brings the files back', async () => {
      const { phone, tablet } = await deleteSixFiles();
      await answer(phone, 'deleteRemote', false);
      await expectEqualLibraries(phone, tablet);
    });

    test('a no on another device brings them back everywhere', async () => {
      const { phone, tablet } = await deleteSixFiles();
      await answer(phone, 'deleteRemote', true);
      await answer(tablet, 'deleteLocal', false);
      await phone.sync();
      expect(Object.keys(await phone.contents())).toHaveLength(7);
    });
  });

  test('other account or server: files stay, queued deletes and late answers go, and uploading waits for a yes', async () => {
    const { server, phone, plot } = await startPair();
    const doomed = await phone.addFile('Doomed');
    await phone.sync();
    await eraseFiles(phone.library, [doomed]);
    await placeFile(phone.library, plot, { name: 'Kept' });
    phone.onNext('commit', (deliver) => {
      phone.signIn(server.remoteFor('other'), 'other');
      return deliver();
    });
    await expect(phone.sync()).rejects.toThrow(CancelledError);

    expect((await phone.sync()).question).toMatchObject({
      kind: 'otherAccount',
      previousEmail: 'account@example.org',
      fileCount: 1,
    });
    expect(server.revisionsOf('other')).toEqual([]);

    await phone.engine.resetOwner();
    expect(await phone.stateOf(plot)).toBe('local');
    await syncInTurn(phone);
    expect(server.revisionsOf('other')).toMatchObject([{ name: 'Kept', deleted: false }]);
    expect(server.revisionsOf().filter(({ deleted }) => deleted)).toEqual([]);
  });
});
