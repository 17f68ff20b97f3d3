import { strFromU8, unzipSync } from 'fflate';
import { imageMeta } from 'image-meta';

import { expect, test, type Device } from './support';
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

const OAK_DESCRIPTION = '<description><![CDATA[<b>Hollow</b> trunk]]></description>';
const SURVEY = kmlFile(
  'Survey',
  '<Schema id="trees"><SimpleField name="Height" type="double"/><SimpleField name="Seen" type="date"/></Schema>',
  waypointKml(
    'Oak',
    0,
    `${OAK_DESCRIPTION}<ExtendedData><Data name="Tag"><value>007</value></Data><SchemaData schemaUrl="#trees"><SimpleData name="Height">21.50</SimpleData></SchemaData></ExtendedData>`,
  ),
  FENCE_KML,
);

async function startAt(app: Device, feature: string): Promise<void> {
  await app.open('/library');
  await app.importFiles(SURVEY);
  await openDetail(app, 'Survey', feature);
}

async function returnToLibrary(app: Device): Promise<void> {
  await app.button('Back').click();
  await app.button('Back').click();
}

function picture(shade: number, width = 8, height = 6): { name: string; content: Buffer } {
  const content = drawPng(width, height, (x, y) => [
    shade,
    90 + (120 * x) / width,
    200 - (150 * y) / height,
  ]);
  return { name: `${shade}.png`, content };
}

async function addFromGallery(
  app: Device,
  ...pictures: ReturnType<typeof picture>[]
): Promise<void> {
  await app.button('Add photo').click();
  await app.pick(app.button('Choose from gallery'), ...pictures);
}

test('acceptance 2: Colour a line', async ({ app, page }) => {
  await startAt(app, 'Fence');
  await expect(app.text('1.11 km')).toBeVisible();
  const red = page.getByRole('radio', { name: 'Red' });
  await expect(red).not.toBeChecked();
  await red.click();
  await expect(red).toBeChecked();
  await returnToLibrary(app);

  const { content } = await exportFromLibrary(app, 'Survey');
  expect(content.toString()).toMatch(/<LineStyle>\s*<color>ff0000ff<\/color>/);
  await app.importFiles({ name: 'Again.kml', content });
  await openDetail(app, 'Again', 'Fence');
  await expect(red).toBeChecked();
  await expect(app.text('#FF0000FF')).toBeVisible();
});

test('acceptance 3: Attach a photo and export KMZ', async ({ app, page }) => {
  await startAt(app, 'Oak');
  await addFromGallery(app, picture(40, 2560, 640));
  await expect(app.button('Photo 1 of 1')).toBeVisible();
  await app.shoot('detail-waypoint');
  await returnToLibrary(app);

  await chooseOption(app, 'Survey', 'Export');
  await expect(page.getByRole('radio', { name: 'KMZ' })).toBeChecked();
  await page.getByRole('radio', { name: 'KML' }).click();
  await expect(page.getByRole('dialog')).toContainText('Left out: 1 photo');
  await app.shoot('library-export');
  await page.getByRole('radio', { name: 'KMZ' }).click();
  const { name, content } = await app.download(inDialog(app, 'Export'));

  const archive = unzipSync(content);
  const [main, image = '', ...others] = Object.keys(archive);
  expect([name, main, others]).toEqual(['Survey.kmz', 'doc.kml', []]);
  expect(imageMeta(archive[image]!)).toMatchObject({ type: 'jpg', width: 2048, height: 512 });
  const oak = /<Placemark>.*?<\/Placemark>/s.exec(strFromU8(archive['doc.kml']!))?.[0];
  expect(oak).toContain('<name>Oak</name>');
  expect(oak).toContain(image);
});

test('acceptance 6: GPX is read-only', async ({ app, page }) => {
  await app.open('/library');
  await app.importFiles(WALK_GPX);
  await openDetail(app, 'Walk', 'Morning walk');
  await expect(app.text('1.11 km')).toBeVisible();
  const labels = await page
    .getByRole('button')
    .evaluateAll((all) => all.map((one) => one.ariaLabel));
  expect(labels.filter((label) => !['Show', 'Dismiss', null].includes(label))).toEqual([
    'Back',
    'Show on the map',
    'Share coordinates',
  ]);
  await expect(page.getByRole('radio')).toHaveCount(0);
  await app.shoot('detail-gpx');
});

test('the form checks values by type, and saves only what was touched', async ({ app, page }) => {
  await startAt(app, 'Oak');
  await expect(app.text('Hollow trunk')).toBeVisible();
  await expect(app.text('54.680000, 25.280000')).toBeVisible();
  await expect(app.text(`54°40'48.00"N 25°16'48.00"E`)).toBeVisible();
  await app.button('Edit').click();
  await app.field('Name').fill('Oak <1> & ]]>');
  await app.field('Height').fill('tall');
  await app.field('Seen').fill('2025-02-30');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter a number/, /Enter a real date/]);
  await app.shoot('detail-form');

  await app.button('Cancel').click();
  await inDialog(app, 'Keep editing').click();
  await app.field('Height').fill('22,5');
  await app.field('Seen').fill('2025-02-28');
  await app.button('Save').click();
  await expect(page.getByRole('heading', { name: 'Oak <1> & ]]>' })).toBeVisible();
  await expect(page.getByTestId('fact Height')).toHaveText('Height22.5');

  await app.button('Edit').click();
  await app.field('Description').fill('Never mind');
  await app.button('Cancel').click();
  await inDialog(app, 'Discard').click();
  await returnToLibrary(app);
  const exported = (await exportFromLibrary(app, 'Survey')).content.toString();
  for (const kept of [OAK_DESCRIPTION, '<value>007</value>', '>22.5<', '>2025-02-28<', FENCE_KML]) {
    expect(exported).toContain(kept);
  }
});

test('a polygon shows its area and takes a see-through preset or a hex colour', async ({
  app,
  page,
}) => {
  await app.open('/library');
  await app.button('Try a sample file').click();
  await openDetail(app, 'Sample forest survey', 'Old pine stand');
  await expect(app.text(/^1\d\.\d\d ha$/)).toBeVisible();
  await app.shoot('detail-polygon');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await expect(app.text('#1A73E866')).toBeVisible();
  await app.button('Hex colour').click();
  await app.field('Hex colour').fill('#12345');
  await inDialog(app, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a colour');
  await app.field('Hex colour').fill('12345680');
  await inDialog(app, 'Save').click();
  await expect(app.text('#12345680')).toBeVisible();
  await app.shoot('detail-look');
});

test('a waypoint takes a built-in icon, and its coordinates are shared', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await startAt(app, 'Oak');
  await app.button('Icon').click();
  await app.shoot('detail-icons');
  await page.getByRole('radio', { name: 'Tree' }).click();
  await expect(app.button('Icon')).toContainText('Tree');

  await app.button('Share coordinates').click();
  await expect(app.text('Coordinates copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/^Oak\n54\.680000, 25\.280000\nhttps:/);
});

test('photos stop at twenty, open full screen, and come back after an undo', async ({
  app,
  page,
}) => {
  await startAt(app, 'Oak');
  await addFromGallery(app, ...Array.from({ length: 21 }, (_, index) => picture(index * 12)));
  await expect(app.text('A feature holds at most 20 photos.')).toBeVisible();
  await expect(app.button(/^Photo \d+ of 20$/)).toHaveCount(20);
  await expect(app.button('Add photo')).toHaveCount(0);
  await app.button('Dismiss').click();

  const third = await app.button('Photo 3 of 20').locator('img').getAttribute('src');
  await app.button('Photo 1 of 20').click();
  await app.button('Next photo').click();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('dialog', { name: 'Photo 3 of 20' })).toBeVisible();
  await app.shoot('detail-photo');
  await app.button('Remove photo').click();
  await expect(app.button(/^Photo \d+ of 19$/)).toHaveCount(19);
  await app.button('Undo').click();
  await expect(app.button('Photo 3 of 20').locator('img')).toHaveAttribute('src', third!);
});

test('a deleted feature comes back as it was', async ({ app }) => {
  await startAt(app, 'Oak');
  await app.button('Delete').click();
  await expect(app.button('Details of Fence')).toBeVisible();
  await expect(app.button('Details of Oak')).toHaveCount(0);
  await app.button('Undo').click();
  await expect(app.button('Details of Oak')).toBeVisible();
  await app.button('Back').click();
  expect((await exportFromLibrary(app, 'Survey')).content.toString()).toBe(SURVEY.content);
});

test('a feature moves with its values to a file made on the spot', async ({ app, page }) => {
  await startAt(app, 'Oak');
  await app.button('Move to another file').click();
  await expect(page.getByRole('radio', { name: 'Survey' })).toHaveCount(0);
  await inDialog(app, 'New KML file').click();
  await answerName(app, 'Veterans');
  await expect(app.text('Moved to Veterans')).toBeVisible();
  await expect(page.getByTestId('fact Tag')).toHaveText('Tag007');
  await app.button('Move to another file').click();
  await expect(page.getByRole('radio', { name: 'Survey' })).toBeVisible();
  await app.shoot('detail-move');
  await inDialog(app, 'Close').click();
  await returnToLibrary(app);
  await expect(entryOf(app, 'Survey')).toContainText('1 feature');
  await expect(entryOf(app, 'Veterans')).toContainText('1 feature');
});

test('a link to a feature or file that is gone says so', async ({ app, page }) => {
  await app.open('/feature/none/none');
  await expect(app.text('This feature is gone')).toBeVisible();
  await app.open('/file/none');
  await expect(app.text('This file is gone')).toBeVisible();
  await app.button('Close').click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
