import { expect, test } from './support';

test('acceptance 9: Extended toggle', async ({ app, page }) => {
  await app.open('/settings');
  await expect(app.button('Language')).toBeVisible();
  await expect(app.button('Offline maps')).toHaveCount(0);
  await app.shoot('settings');

  await app.button('Unlock extended features').click();
  await app.shoot('settings-unlock');
  await app.button('I donated or liked').click();
  const toggle = page.getByRole('switch', { name: 'Use extended features' });
  await expect(toggle).not.toBeChecked();
  await expect(app.button('Offline maps')).toHaveCount(0);

  await toggle.click();
  await expect(app.button('Offline maps')).toBeVisible();
  await app.button('Credits').scrollIntoViewIfNeeded();
  await app.shoot('settings-extended');

  await toggle.click();
  await expect(app.button('Offline maps')).toHaveCount(0);
});

test('extended screens cannot be reached by a link unless both flags are on', async ({ app }) => {
  await app.prefer({ extendedEnabled: true });
  for (const route of ['/offline', '/wms', '/icons', '/file/any/fields']) {
    await app.open(route);
    await expect(app.page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  }
  await app.enableExtended();
  await app.open('/icons');
  await expect(app.page.getByRole('heading', { name: 'Own icons' })).toBeVisible();
});

test('settings apply at once and survive a restart', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: 'Deg, min, sec' }).click();
  await expect(app.text(/54°41/)).toBeVisible();
  await app.button('Language').click();
  await app.shoot('settings-language');
  await page.getByRole('radio', { name: 'Lietuvių' }).click();
  await expect(page.getByRole('tab', { name: 'Nustatymai' })).toBeVisible();

  await app.reload();
  await expect(page.getByRole('radio', { name: 'Imperiniai' })).toBeChecked();
  await expect(app.text(/54°41/)).toBeVisible();
});

test('the language follows the phone until one is chosen', async ({ newDevice }) => {
  for (const [locale, tab] of [
    ['pl-PL', 'Ustawienia'],
    ['de-DE', 'Settings'],
  ]) {
    const { page } = await newDevice({ locale }).then(async (device) => {
      await device.open('/settings');
      return device;
    });
    await expect(page.getByRole('tab', { name: tab })).toBeVisible();
  }
});

test('the donation link opens in the browser, and the credits name the map data', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  const [donation] = await Promise.all([
    page.context().waitForEvent('page'),
    app.button('Donate').click(),
  ]);
  await expect(donation).toHaveURL('http://donate.test/');

  await app.open('/credits');
  await expect(app.button('© OpenStreetMap contributors')).toBeVisible();
  await expect(app.button('GeoNames')).toBeVisible();
  await app.shoot('credits');
  await app.button('Back').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a second browser tab says why it cannot open the library', async ({ app, page }) => {
  await app.open('/settings');
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(second.getByText(/one browser tab at a time/)).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
