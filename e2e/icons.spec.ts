import { unzipSync } from 'fflate';

import { expect, test } from './support';
import { exportFromLibrary, kmlFile, openDetail, waypointKml } from './support/librarySteps';
import { MapDriver } from './support/mapDriver';
import { drawPng } from './support/pictures';

const BEACON = { name: 'Beacon.png', content: drawPng(300, 150, () => [200, 40, 160]) };

test.beforeEach(async ({ app }) => {
  await app.enableExtended();
  await app.open('/icons');
});

test('an own icon is resized, drawn and exported, and deleting it counts its uses', async ({
  app,
  page,
}) => {
  await expect(app.text('No icons yet')).toBeVisible();
  await app.shoot('icons-empty');
  await app.pick(app.button('Upload PNG'), BEACON);
  await expect(app.button('Delete Beacon')).toBeVisible();
  await app.shoot('icons');

  await app.open('/library');
  await app.importFiles(kmlFile('Plots', waypointKml('A')));
  await openDetail(app, 'Plots', 'A');
  await app.button('Icon').click();
  await page.getByRole('radio', { name: 'Beacon' }).click();
  await expect(app.button('Icon')).toContainText('Beacon');
  await app.button('Show on the map').click();
  await expect(new MapDriver(page).pin('A').locator('img')).toHaveJSProperty('naturalWidth', 64);

  await app.open('/icons');
  await app.button('Delete Beacon').click();
  await expect(app.text(/^1 feature uses this icon/)).toBeVisible();
  await app.button('Delete').click();
  await expect(app.text('No icons yet')).toBeVisible();

  await app.open('/library');
  const entries = unzipSync((await exportFromLibrary(app, 'Plots')).content);
  const [path = '', png = []] = Object.entries(entries).find(([name]) => /\.png$/.test(name)) ?? [];
  const header = Buffer.from(png);
  expect([header.readUInt32BE(16), header.readUInt32BE(20)]).toEqual([64, 32]);
  expect(Buffer.from(entries['doc.kml']!).toString()).toContain(`<href>${path}</href>`);
});

test('a file that is no PNG, is too large or is damaged is refused with the reason', async ({
  app,
  page,
}) => {
  const refusals = [
    [Buffer.from('GIF89a'), /PNG/],
    [Buffer.concat([BEACON.content, Buffer.alloc(256 * 1024)]), /256 KB/],
    [BEACON.content.subarray(0, 20), /image|picture/],
  ] as const;
  for (const [content, reason] of refusals) {
    await app.pick(app.button('Upload PNG'), { name: 'Bad.png', content });
    const notice = page.getByRole('alert');
    await expect(notice).toContainText(reason);
    await expect(notice).not.toContainText('Something went wrong');
    const [bar, button] = [
      await notice.boundingBox(),
      await app.button('Upload PNG').boundingBox(),
    ];
    expect(bar!.y + bar!.height).toBeLessThanOrEqual(button!.y);
    await app.button('Dismiss').click();
  }
  await expect(app.text('No icons yet')).toBeVisible();
});
