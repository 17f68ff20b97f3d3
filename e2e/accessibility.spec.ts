import { AxeBuilder } from '@axe-core/playwright';

import { expect, test, type Device } from './support';
import { expectStatus, returnToTab, signIn, syncNow } from './support/backupSteps';
import { chooseOption, entryOf, openDetail } from './support/librarySteps';
import { MapDriver } from './support/mapDriver';

const SAMPLE = 'Sample forest survey';
const TOUCH_TARGET_DP = 48;

async function audit(app: Device, screen: string): Promise<void> {
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await app.shoot(`audit-${screen}`);
  const { violations } = await new AxeBuilder({ page: app.page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  for (const role of ['button', 'radio', 'switch', 'checkbox', 'tab'] as const) {
    const small = await app.page.getByRole(role).evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return control.isConnected && Math.round(Math.min(width, height)) < least;
          })
          .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
      TOUCH_TARGET_DP,
    );
    faults.push(...small);
  }
  expect.soft(faults, screen).toEqual([]);
}

test.use({ viewport: { width: 360, height: 640 } });

test('the screens of an empty library are accessible, in the dark', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.enableExtended();
  for (const screen of [
    'library',
    'settings',
    'credits',
    'search',
    'offline',
    'wms',
    'icons',
    'backup',
    'nowhere',
  ]) {
    await app.open(`/${screen}`);
    await audit(app, screen);
  }
});

test('the screens of a file, and their sheets and dialogs, are accessible', async ({ app }) => {
  await app.enableExtended();
  await app.open('/library');
  await app.button('Try a sample file').click();
  await expect(app.page.getByRole('status')).toBeVisible();
  await app.tab('Library');
  await expect(entryOf(app, SAMPLE)).toBeVisible();
  await audit(app, 'files');

  await app.button(`Options for ${SAMPLE}`).click();
  await audit(app, 'file-menu');
  await app.button('Fields').click();
  await audit(app, 'fields');
  await app.button('Species').click();
  await audit(app, 'field-form');
  await app.button('Cancel').click();
  await app.button('Back').click();

  await chooseOption(app, SAMPLE, 'Export');
  await audit(app, 'export');
  await app.open('/library');
  await openDetail(app, SAMPLE, 'Forest gate');
  await audit(app, 'detail');
  await app.button('Edit').click();
  await audit(app, 'detail-form');
  await app.button('Cancel').click();
  await app.button('Back').click();
  await audit(app, 'features');

  await app.open('/');
  await audit(app, 'map');
  await app.button('Base map').click();
  await audit(app, 'base-maps');
  await app.open('/');
  await new MapDriver(app.page).choose('Draw polygon');
  await audit(app, 'drawing');
});

test('the backup screens are accessible', async ({ app, backend, newDevice }) => {
  async function renameGate(device: Device, name: string): Promise<void> {
    await returnToTab(device, 'Library');
    await openDetail(device, SAMPLE, 'Forest gate');
    await device.button('Edit').click();
    await device.field('Name').fill(name);
    await device.button('Save').click();
    await expect(device.button('Edit')).toBeVisible();
  }

  await app.open('/library');
  await app.button('Try a sample file').click();
  await expect(app.page.getByRole('status')).toBeVisible();
  await signIn(app, backend);
  await expectStatus(app);
  await audit(app, 'signed-in');
  await app.button('Recently deleted').click();
  await audit(app, 'deleted');
  await returnToTab(app, 'Library');
  await chooseOption(app, SAMPLE, 'History');
  await audit(app, 'history');

  await app.setOnline(false);
  await renameGate(app, 'North gate');
  const other = await newDevice();
  await other.open('/library');
  await signIn(other, backend);
  await renameGate(other, 'South gate');
  await syncNow(other);
  await app.setOnline(true);
  await returnToTab(app, 'Library');
  await app.button(`Resolve the conflict in ${SAMPLE}`).click();
  await expect(app.page.getByRole('radio', { name: /^Keep both/ })).toBeVisible();
  await audit(app, 'conflict');
});

test('the Escape key closes a dialog', async ({ app, page }) => {
  await app.open('/library');
  await app.button('New folder').click();
  await app.field('Name').press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
