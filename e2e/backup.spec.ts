import { AxeBuilder } from '@axe-core/playwright';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { expect, test as base, type Backend, type Device } from './support';
import {
  askForMail,
  expectStatus,
  FORESTER,
  openBackup,
  returnToTab,
  signIn,
  syncNow,
} from './support/backupSteps';
import {
  answerName,
  chooseOption,
  entryOf,
  exportFromLibrary,
  FENCE_KML,
  inDialog,
  kmlFile,
  openDetail,
  WALK_GPX,
  waypointKml,
} from './support/librarySteps';
import { drawPng } from './support/pictures';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const STAND = kmlFile('Stand', waypointKml('Oak'), waypointKml('Ash', 1), FENCE_KML);

const test = base.extend<{ clock: { aheadMs: number } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  clock: ({}, provide) => provide({ aheadMs: 0 }),
  serverOptions: ({ clock }, provide) => provide({ now: () => Date.now() + clock.aheadMs }),
});
test.slow();

async function backUpStand(app: Device, backend: Backend): Promise<void> {
  await app.open('/library');
  await app.importFiles(STAND);
  await signIn(app, backend);
  await expectStatus(app);
}

async function restoreOn(device: Device, backend: Backend): Promise<Device> {
  await device.open('/settings');
  await signIn(device, backend);
  await expectStatus(device);
  await returnToTab(device, 'Library');
  await expect(entryOf(device, 'Stand')).toContainText('Synced');
  return device;
}

async function renameFeature(app: Device, from: string, to: string): Promise<void> {
  await returnToTab(app, 'Library');
  await openDetail(app, 'Stand', from);
  await app.button('Edit').click();
  await app.field('Name').fill(to);
  await app.button('Save').click();
  await expect(app.page.getByRole('heading', { name: to })).toBeVisible();
  await returnToTab(app, 'Library');
}

async function deleteEntry(app: Device, name: string): Promise<void> {
  await returnToTab(app, 'Library');
  await chooseOption(app, name, 'Delete');
  await inDialog(app, 'Delete').click();
  await expect(entryOf(app, name)).toHaveCount(0);
}

/** The placemarks' names, as an export holds them. */
async function namesIn(app: Device, file: string): Promise<string[]> {
  await returnToTab(app, 'Library');
  const kml = (await exportFromLibrary(app, file)).content.toString();
  return [...kml.matchAll(/<Placemark[^>]*>\s*<name>(.*?)</g)].map(([, name]) => name!).sort();
}

async function expectAccessible({ page }: Device): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0]?.html])).toEqual([]);
}

test('signing in by code or link restores folders, files and photos on a new phone', async ({
  app,
  backend,
  newDevice,
}) => {
  const photo = drawPng(8, 6, (x, y) => [30 * x, 40 * y, 90]);
  const pictured = '<description><![CDATA[<img src="files/oak.png">]]></description>';
  const doc = strToU8(kmlFile('Photos', waypointKml('Oak', 0, pictured)).content);
  await app.open('/library');
  await app.importFiles(WALK_GPX);
  await app.button('New folder').click();
  await answerName(app, 'Forest');
  await app.button('Forest').click();
  await app.importFiles({
    name: 'Photos.kmz',
    content: zipSync({ 'doc.kml': doc, 'files/oak.png': photo }),
  });

  await app.open('/backup');
  await app.shoot('backup-signed-out');
  await app.field('Email address').fill('forester');
  await app.button('Send sign-in link').click();
  await expect(app.page.getByRole('alert')).toHaveText(/name@example.com/);
  const { code } = await askForMail(app, backend);
  await app.field('Code').fill(code === '00000000' ? '11111111' : '00000000');
  await app.button('Sign in').click();
  await expect(app.page.getByRole('alert')).toHaveText(/wrong, already used or too old/);
  await app.shoot('backup-code');
  await expectAccessible(app);
  await app.field('Code').fill(code);
  await app.button('Sign in').click();
  await expectStatus(app);
  await expect(app.text(/kB of 5\sGB used/)).toBeVisible();
  await app.shoot('backup-signed-in');
  await expectAccessible(app);

  const tablet = await newDevice();
  await tablet.open('/backup');
  const { link } = await askForMail(tablet, backend);
  await tablet.page.goto(link);
  await expect(tablet.page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `kmlgpx://sign-in?${link.split('#')[1]}`,
  );
  await tablet.shoot('backup-link-page');
  await tablet.page.getByRole('link', { name: 'Continue in this browser' }).click();
  await expectStatus(tablet);
  await returnToTab(tablet, 'Library');
  await expect(entryOf(tablet, 'Walk')).toContainText('Synced');
  expect((await exportFromLibrary(tablet, 'Walk')).content.toString()).toBe(WALK_GPX.content);
  await tablet.button('Forest').click();
  const restored = unzipSync((await exportFromLibrary(tablet, 'Photos')).content);
  expect(Buffer.from(restored['files/oak.png']!)).toEqual(photo);
});

test('a link opened on another device signs nobody in, and says what to do', async ({ app }) => {
  await app.open('/sign-in#token=abc');
  await expect(app.text(/only on the device that asked for it/)).toBeVisible();
  await app.button('Open cloud backup').click();
  await app.button('Server address').click();
  await app.field('Server address').fill('http://maps.example');
  await inDialog(app, 'Save').click();
  await expect(app.page.getByRole('alert')).toHaveText(/starts with https/);
});

const LOCAL = ['Fence', 'Oak', 'Tall ash'];
const REMOTE = ['Ash', 'Fence', 'Old oak'];

for (const [choice, files] of Object.entries({
  'Keep local': { Stand: LOCAL },
  'Keep remote': { Stand: REMOTE },
  'Keep both': { Stand: REMOTE, 'Stand (2)': LOCAL },
  'Merge both': { Stand: ['Fence', 'Old oak', 'Tall ash'] },
})) {
  test(`after offline edits on two devices, "${choice}" leaves both alike`, async ({
    app,
    backend,
    newDevice,
  }) => {
    await backUpStand(app, backend);
    const tablet = await restoreOn(await newDevice(), backend);
    await Promise.all([app.setOnline(false), tablet.setOnline(false)]);
    await Promise.all([
      renameFeature(app, 'Oak', 'Old oak'),
      renameFeature(tablet, 'Ash', 'Tall ash'),
    ]);
    await expect(entryOf(tablet, 'Stand')).toContainText('Not synced');
    await app.setOnline(true);
    await expect(entryOf(app, 'Stand')).toContainText('Synced');
    await tablet.setOnline(true);
    await tablet.button('Resolve the conflict in Stand').click();

    await expect(tablet.text('Tall ash · name')).toBeVisible();
    await expect(tablet.text('Old oak · name')).toBeVisible();
    await expect(tablet.page.getByRole('region', { name: /\b2\b/ })).toBeVisible();
    if (choice === 'Merge both') await tablet.shoot('backup-conflict');
    await tablet.page.getByRole('radio', { name: choice }).click();
    if (choice === 'Merge both') {
      await expect(
        tablet.text('The merged file will hold 3 features. No changes clash.'),
      ).toBeVisible();
      await tablet.shoot('backup-conflict-merge');
      await expectAccessible(tablet);
    }
    await tablet.button(choice).click();
    await expect(tablet.text('Conflict resolved')).toBeVisible();
    for (const file of Object.keys(files))
      await expect(entryOf(tablet, file)).toContainText('Synced');

    await syncNow(app);
    for (const [file, names] of Object.entries(files)) {
      const held = await Promise.all([namesIn(app, file), namesIn(tablet, file)]);
      expect(held).toEqual([names, names]);
    }
  });
}

test('an edit outlives a deletion on another device', async ({ app, backend, newDevice }) => {
  await backUpStand(app, backend);
  const tablet = await restoreOn(await newDevice(), backend);
  await app.setOnline(false);
  await deleteEntry(app, 'Stand');
  await renameFeature(tablet, 'Ash', 'Tall ash');
  await syncNow(tablet);
  await app.setOnline(true);
  await syncNow(app, '1 conflict to resolve');
  await app.shoot('backup-conflict-list');
  await app.button('Stand').click();
  await expect(app.text('The file was deleted')).toBeVisible();
  await app.page.getByRole('radio', { name: 'Keep remote' }).click();
  await app.shoot('backup-conflict-deleted');
  await app.button('Keep remote').click();
  await expectStatus(app);
  expect(await namesIn(app, 'Stand')).toEqual(LOCAL);
});

test('an expired token asks for a sign-in, and the waiting edit then goes up', async ({
  app,
  backend,
  clock,
  newDevice,
}) => {
  await backUpStand(app, backend);
  clock.aheadMs = YEAR_MS;
  await renameFeature(app, 'Oak', 'Old oak');
  await expect(entryOf(app, 'Stand')).toContainText('Not synced');
  await openBackup(app);
  await expectStatus(app, 'Sign in again');
  await expect(app.field('Email address')).toHaveValue(FORESTER);
  await app.shoot('backup-expired');
  await signIn(app, backend);
  await expectStatus(app);
  expect(await namesIn(await restoreOn(await newDevice(), backend), 'Stand')).toEqual(REMOTE);
});

test('an earlier version and a deleted file come back', async ({ app, backend }) => {
  await backUpStand(app, backend);
  await renameFeature(app, 'Oak', 'Old oak');
  await syncNow(app);
  await deleteEntry(app, 'Stand');
  await syncNow(app);
  await app.button('Recently deleted').click();
  await app.shoot('backup-deleted');
  await app.button('Restore Stand').click();
  await expect(app.text('No deleted files')).toBeVisible();
  expect(await namesIn(app, 'Stand')).toEqual(REMOTE);

  await expect(entryOf(app, 'Stand')).toContainText('Synced');
  await chooseOption(app, 'Stand', 'History');
  await expect(app.text(/File deleted/)).toBeVisible();
  await app.shoot('backup-history');
  await expectAccessible(app);
  await app.button('Restore Version 1').click();
  await inDialog(app, 'Restore').click();
  await expect(app.text('Version 5')).toBeVisible();
  expect(await namesIn(app, 'Stand')).toEqual(['Ash', 'Fence', 'Oak']);
});

test('a mass deletion waits for an answer, and can be taken back', async ({ app, backend }) => {
  await app.open('/library');
  await app.button('New folder').click();
  await answerName(app, 'Plots');
  await app.button('Plots').click();
  await app.importFiles(...[...'ABCDEF'].map((name) => kmlFile(name, waypointKml(name))));
  await inDialog(app, 'Done').click();
  await app.open('/settings');
  await signIn(app, backend);
  await expectStatus(app);
  await deleteEntry(app, 'Plots');
  await openBackup(app);
  await expectStatus(app, 'Delete 6 files from the backup too?');
  await app.shoot('backup-question');
  await app.button('Bring the files back').click();
  await expectStatus(app);
  await returnToTab(app, 'Library');
  await expect(entryOf(app, 'Plots')).toContainText('6 files');
});

test('another account gets files only on a yes, and deleting it keeps them here', async ({
  app,
  backend,
}) => {
  await backUpStand(app, backend);
  await app.button('Sign out').click();
  await inDialog(app, 'Sign out').click();
  await expect(app.field('Email address')).toBeVisible();
  const before = app.requests.length;
  const uploads = () => app.requests.slice(before).filter((url) => /\/(files|blobs)\//.test(url));
  await signIn(app, backend, 'hiker@example.com');
  await expectStatus(app, 'Upload 1 file to this account?');
  expect(uploads()).toEqual([]);
  await app.button('Upload the files').click();
  await expectStatus(app);
  expect(uploads()).not.toEqual([]);

  await app.button('Delete account').click();
  await inDialog(app, 'Delete account').click();
  await expect(app.text('Your account and its backup were erased')).toBeVisible();
  await returnToTab(app, 'Library');
  await expect(entryOf(app, 'Stand')).toContainText('Local');
});
