import { streamBytes } from '@core/bytes/byteSource';

import { addPhotos, deleteFeature } from '../library/featureActions';
import { changeFields } from '../library/fieldActions';
import { eraseFiles, placeFile } from '../library/fileActions';
import { requireFile } from '../library/fileRows';
import { exportedText, importContent, kmlOf, pointOf } from '../testing/transferHelpers';
import { pngWith } from './testing/libraryPicture';
import { startPair, syncInTurn } from './testing/testPhone';

async function startConflict() {
  const pair = await startPair();
  await pair.tablet.addPoint(pair.plot, 'Theirs');
  await pair.phone.addPoint(pair.plot, 'Ours');
  await syncInTurn(pair.tablet, pair.phone);
  return pair;
}

test('the waiting side is backed up once, beside the head', async () => {
  const { phone, plot } = await startConflict();
  await phone.sync();
  expect(phone.notices).toEqual([{ kind: 'conflict', id: plot, name: 'Plot' }]);
  expect(await phone.engine.listVersions(plot)).toMatchObject([
    { aside: true, current: false, restorable: true },
    { aside: false, current: true, restorable: false },
    { aside: false, current: false, restorable: true },
  ]);
});

test('a conflict tells what each side did and what a merge would give', async () => {
  const { phone, plot } = await startConflict();
  await phone.edit(plot, 'Oak', { description: 'Hollow' });
  await placeFile(phone.library, plot, { name: 'North' });
  expect(await phone.engine.describeConflict(plot)).toMatchObject({
    local: { name: 'North', renamed: true, changes: { added: 1, changed: 1, removed: 0 } },
    remote: { name: 'Plot', changes: { listed: [{ name: 'Theirs', change: 'added' }] } },
    choices: ['keepLocal', 'keepRemote', 'keepBoth', 'mergeBoth'],
    merge: { featureCount: 3, clashCount: 0 },
  });
});

test.each([
  ['keepLocal', { Plot: ['Oak', 'Ours'] }],
  ['keepRemote', { Plot: ['Oak', 'Theirs'] }],
  ['keepBoth', { Plot: ['Oak', 'Theirs'], 'Plot (2)': ['Oak', 'Ours'] }],
  ['mergeBoth', { Plot: ['Oak', 'Theirs', 'Ours'] }],
] as const)('%s reaches both devices', async (choice, contents) => {
  const { phone, tablet, plot } = await startConflict();
  expect(await phone.choose(plot, choice)).toBe('resolved');
  await syncInTurn(tablet);
  expect(await phone.contents()).toEqual(contents);
  expect(await tablet.contents()).toEqual(contents);
  expect(await phone.stateOf(plot)).toBe('synced');
});

test('the side that lost can be restored, with edits made after the conflict began', async () => {
  const { phone, plot } = await startConflict();
  await phone.addPoint(plot, 'Later');
  await phone.choose(plot, 'keepRemote');
  const [loser] = await phone.engine.listVersions(plot);
  await phone.engine.restoreVersion(plot, loser!.rev);
  expect(await phone.contents()).toEqual({ Plot: ['Oak', 'Ours', 'Later'] });
});

test('a choice does not overwrite a head that the user was not shown', async () => {
  const { phone, tablet, plot } = await startConflict();
  const view = (await phone.engine.describeConflict(plot))!;
  await tablet.addPoint(plot, 'Unseen');
  phone.onNext('commit', (deliver) => tablet.sync().then(deliver));
  await phone.engine.choose(view, 'keepLocal');
  await syncInTurn(phone, tablet);
  expect(await phone.stateOf(plot)).toBe('conflict');
  expect(await tablet.contents()).toEqual({ Plot: ['Oak', 'Theirs', 'Unseen'] });
  expect(await phone.engine.choose(view, 'keepLocal')).toBe('changed');
});

test('a choice does not drop a local edit that the user was not shown', async () => {
  const { phone, plot } = await startConflict();
  const view = (await phone.engine.describeConflict(plot))!;
  await phone.addPoint(plot, 'Unseen');
  expect(await phone.engine.choose(view, 'keepRemote')).toBe('changed');
  expect(await phone.contents()).toEqual({ Plot: ['Oak', 'Ours', 'Unseen'] });
});

test("a merge keeps clashes, photos, fields and the colleague's own markup", async () => {
  const { phone, tablet } = await startPair();
  const marked = pointOf('Rescued', '<TimeStamp><when>2020-05-01</when></TimeStamp>');
  const overlay = '<GroundOverlay><name>Scan</name></GroundOverlay>';
  const kml = kmlOf(overlay + pointOf('Clash') + pointOf('Gone') + marked);
  const { id } = await importContent(phone.library, kml);
  await syncInTurn(phone, tablet);

  await tablet.edit(id, 'Clash', { description: 'Tablet' });
  await deleteFeature(tablet.library, await tablet.feature(id, 'Rescued'));
  await phone.edit(id, 'Clash', { description: 'Phone' });
  await deleteFeature(phone.library, await phone.feature(id, 'Gone'));
  const blob = await phone.library.blobs.put(streamBytes(pngWith('bark')));
  await addPhotos(phone.library, await phone.feature(id, 'Rescued'), [
    { blob, width: 1, height: 1, takenAt: 5 },
  ]);
  for (const [device, key] of [
    [phone, 'age'],
    [tablet, 'girth'],
  ] as const) {
    await changeFields(device.library, id, () => [
      { key, label: key, type: 'number', options: [] },
    ]);
  }
  await syncInTurn(tablet, phone);
  await phone.choose(id, 'mergeBoth');
  await syncInTurn(tablet);

  expect((await tablet.contents()).Survey).toEqual(['Clash', 'Clash (2)', 'Rescued']);
  expect((await tablet.feature(id, 'Clash')).description).toBe('Tablet');
  expect((await tablet.feature(id, 'Clash (2)')).description).toBe('Phone');
  expect((await tablet.feature(id, 'Rescued')).photos).toMatchObject([{ blob, takenAt: 5 }]);
  const { metadataSchema } = await requireFile(tablet.library.db, id);
  expect(metadataSchema.map(({ key }) => key)).toEqual(['girth', 'age']);
  const exported = await exportedText(tablet.library, id);
  expect(exported).toContain(overlay);
  expect(exported).toContain('<when>2020-05-01</when>');
});

test('a merge is offered neither without a base nor against a deletion', async () => {
  const { server, phone, tablet, plot } = await startConflict();
  server.restore();
  await syncInTurn(tablet, phone);
  expect(await phone.engine.describeConflict(plot)).toMatchObject({
    hasBase: false,
    choices: ['keepLocal', 'keepRemote', 'keepBoth'],
  });

  await eraseFiles(tablet.library, [plot]);
  await syncInTurn(tablet, phone);
  expect(await phone.engine.describeConflict(plot)).toMatchObject({
    remote: { deleted: true, changes: null },
    choices: ['keepLocal', 'keepRemote'],
  });
});
