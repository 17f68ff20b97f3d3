import { expect, test, type Device } from './support';
import { openMap, saveToNewFile } from './support/drawingSteps';
import { kmlFile, waypointKml } from './support/librarySteps';

const NAMES = [
  'Kauno ąžuolas',
  'Łąka',
  'Senas Kauno kelias',
  ...[1, 2, 3, 4, 5, 6].map((n) => `Plot ${n}`),
];
const SURVEY = kmlFile('Survey', ...NAMES.map((name, at) => waypointKml(name, at)));

const searchField = (app: Device) => app.field('Name, address or coordinates');
const geocodeCalls = (app: Device) => app.requests.filter((url) => url.includes('/geocode'));

async function search(app: Device, text: string): Promise<void> {
  await searchField(app).fill(text);
  await searchField(app).press('Enter');
}

test('acceptance 7: Coordinate search', async ({ app }) => {
  const map = await openMap(app);
  await app.button('Search').click();
  await app.shoot('search-empty');
  await search(app, '148.8584, 2.2945');
  await expect(app.text('Invalid coordinates')).toBeVisible();
  await app.shoot('search-invalid');

  const before = app.requests.length;
  await search(app, '48.8584, 2.2945');
  await expect(app.text('48.858400, 2.294500')).toBeVisible();
  await expect
    .poll(async () => (await map.viewport()).center)
    .toEqual({
      lon: expect.closeTo(2.2945, 5),
      lat: expect.closeTo(48.8584, 5),
    });
  expect(app.requests.slice(before).filter((url) => !url.includes('.tiles.test/'))).toEqual([]);
  expect(geocodeCalls(app)).toEqual([]);
  await app.shoot('search-found');

  await app.button('Save as waypoint').click();
  await app.field('Name').fill('Tower');
  await saveToNewFile(app, 'Trip');
  await map.pin('Tower').click();
  await expect(app.text('48.858400, 2.294500')).toBeVisible();
});

test('acceptance 8: Offline address search', async ({ app }) => {
  const map = await openMap(app);
  await app.importFiles(SURVEY);
  await app.tab('Map');
  await app.setOnline(false);
  await app.button('Search').click();
  await search(app, 'kaun');
  await expect(app.button(/Kauno/)).toHaveText([/Kauno ąžuolas/, /Senas Kauno kelias/]);
  await expect(app.text('Address search needs a connection')).toBeVisible();
  await app.shoot('search-offline');

  await searchField(app).fill('LAKA');
  await app.button('Łąka').click();
  await expect(app.button('Save as waypoint')).toBeVisible();
  await expect.poll(async () => (await map.viewport()).center.lon).toBeCloseTo(25.282, 2);
  await app.shoot('search-feature');
  await app.button('Details').click();
  await expect(app.text('54.681000, 25.282000')).toBeVisible();
});

test('addresses are asked for on submit only, follow the names, and carry their credit', async ({
  app,
}) => {
  const map = await openMap(app);
  await app.importFiles(SURVEY);
  await app.tab('Map');
  await app.button('Search').click();
  await searchField(app).pressSequentially('plot');
  await expect(app.button(/^Plot/)).toHaveCount(4);
  await app.shoot('search-names');
  await app.button('Show more names').click();
  await expect(app.button(/^Plot/)).toHaveCount(6);
  expect(geocodeCalls(app)).toEqual([]);

  await app.button('Clear search').click();
  await search(app, 'Kaunas');
  await expect(app.text(/GeoNames/)).toBeVisible();
  expect(geocodeCalls(app)).toEqual([`${app.origin}/geocode?q=Kaunas`]);
  await app.shoot('search-addresses');
  await app.button('Kaunas').first().click();
  await expect.poll(async () => (await map.viewport()).center.lon).toBeCloseTo(23.9, 1);
  await app.shoot('search-address-found');
  await app.button('Save as waypoint').click();
  await expect(app.field('Name')).toHaveValue('Kaunas');
});

test('a refused address search shows the note, and can be tried again', async ({ app, page }) => {
  await app.open('/search');
  await page.route('**/geocode?*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await search(app, 'Kaunas');
  await app.button('Address search needs a connection').click();
  await expect(app.button('Kaunas').first()).toBeVisible();
});

test('acceptance 11: Share location with permission denied', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openMap(app);
  await page.evaluate(() => navigator.clipboard.writeText('untouched'));
  await app.button('Share location').click();
  await expect(page.getByRole('dialog', { name: 'Location access is off' })).toContainText(
    'needs your permission',
  );
  await app.shoot('share-denied');
  await app.button('Open Settings').click();
  await expect(page.getByRole('alert')).toContainText('allow Location');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('untouched');
});

test('a shared location holds the coordinates and a map link', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.moveTo(54.6812, 25.2834);
  await openMap(app);
  await app.button('Share location').click();
  await expect(app.text(/^Location copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^My location\n54\.681200, 25\.283400\nhttps:.*mlat=54\.681200&mlon=25\.283400/,
  );
});
