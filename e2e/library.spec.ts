import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from './support';
import {
  answerName,
  chooseOption,
  entryOf,
  exportFromLibrary,
  FENCE_KML,
  inDialog,
  kmlFile,
  WALK_GPX,
  waypointKml,
} from './support/librarySteps';

const NORTH = kmlFile('North', waypointKml('Gate'), waypointKml('Oak', 1));
const SOUTH = kmlFile('South', waypointKml('Gate', 2), waypointKml('Well', 3), FENCE_KML);

test('acceptance 1: Import KML', async ({ app, page }) => {
  await app.open('/library');
  await expect(app.text('No files yet')).toBeVisible();
  await app.shoot('library-empty');
  await app.importFiles(SOUTH);
  await expect(entryOf(app, 'South')).toContainText(/KML.*3 features.*Local/);
  await expect(app.text('Imported South: 3 features')).toBeVisible();

  await app.button('South').click();
  await expect(page.getByLabel('Map, 3 features in view')).toBeVisible();
});

test('acceptance 5: Merge files', async ({ app, page }) => {
  await app.open('/library');
  await app.importFiles(NORTH, SOUTH, WALK_GPX);
  await inDialog(app, 'Done').click();
  await app.button('More options').click();
  await app.button('Merge files').click();
  await page.getByRole('checkbox', { name: 'North' }).click();
  await page.getByRole('checkbox', { name: 'Walk' }).click();
  await expect(app.text(/GPX files cannot be merged/)).toBeVisible();
  await expect(app.button('Merge')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'South' }).click();
  await app.shoot('library-selecting');
  await app.button('Merge').click();
  await answerName(app, 'Both', 'Merge');

  await expect(entryOf(app, 'Both')).toContainText('5 features');
  for (const original of [NORTH, SOUTH]) {
    const { content } = await exportFromLibrary(app, original.name.replace('.kml', ''));
    expect(content.toString()).toBe(original.content);
  }
  await chooseOption(app, 'Both', 'List features');
  for (const name of ['Gate', 'Oak', 'Gate (2)', 'Well', 'Fence']) {
    await expect(app.button(name)).toBeVisible();
  }
});

test('acceptance 12: Delete a folder', async ({ app, page }) => {
  await app.open('/library');
  await app.button('New folder').click();
  await answerName(app, 'Surveys');
  await app.button('Surveys').click();
  await app.importFiles(NORTH, SOUTH, WALK_GPX);
  await inDialog(app, 'Done').click();
  await app.button('New folder').click();
  await answerName(app, 'Old');
  await app.button('Old').click();
  await app.button('Create').click();
  await answerName(app, 'Notes');
  await expect(entryOf(app, 'Notes')).toContainText('0 features');
  await page.getByRole('navigation').getByRole('button', { name: 'Surveys' }).click();
  await app.shoot('library-folder');
  await app.button('Up one folder').click();

  await chooseOption(app, 'Surveys', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('4 files');
  await app.shoot('library-delete');
  await inDialog(app, 'Cancel').click();
  await expect(entryOf(app, 'Surveys')).toContainText('4 files');
  await chooseOption(app, 'Surveys', 'Delete');
  await inDialog(app, 'Delete').click();
  await expect(app.text('No files yet')).toBeVisible();

  await app.reload();
  // The sample is offered only when no file is left in any folder.
  await expect(app.button('Try a sample file')).toBeVisible();
});

test('the sample opens on the map, and the visible toggle survives a restart', async ({
  app,
  page,
}) => {
  await app.open('/library');
  await app.button('Try a sample file').click();
  await app.button('Show').click();
  await expect(page.getByLabel('Map, 9 features in view')).toBeVisible();
  await app.shoot('library-sample-map');

  await app.tab('Library');
  const toggle = page.getByRole('switch', { name: 'Show Sample forest survey on the map' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await app.reload();
  await expect(toggle).not.toBeChecked();

  await chooseOption(app, 'Sample forest survey', 'List features');
  await app.shoot('library-features');
  await app.button('Forest gate').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Forest gate' })).toBeInViewport();
  await app.tab('Library');
  await expect(toggle).toBeChecked();
});

test('an import of several files reports each, and saves nothing of a bad one', async ({
  app,
  page,
}) => {
  const overlay =
    '<GroundOverlay><Icon><href>http://links.test/scan.png</href></Icon></GroundOverlay>';
  await app.open('/library');
  await app.pick(
    app.button('Import'),
    kmlFile('Broken', waypointKml('Gate'), '<Placemark><name>Oak</Placemark>'),
    kmlFile('Scans', waypointKml('Gate'), overlay, '<Placemark/>', '<Placemark/>'),
    { name: 'Letter.pdf', content: '%PDF-1.7' },
  );
  const report = page.getByRole('dialog', { name: 'Import finished' });
  await expect(report).toContainText('Broken.kmlCould not read file: line 4');
  await expect(report).toContainText('not drawn: 1 overlay, 2 placemarks without a position');
  await expect(report).toContainText('Letter.pdfThis is not a KML, KMZ or GPX file');
  await app.shoot('library-report');
  await inDialog(app, 'Done').click();
  await expect(page.getByTestId(/^entry /)).toHaveText([/Scans1 feature/]);
  expect(app.requests.filter((url) => url.includes('links.test'))).toEqual([]);
});

test('a name that exists is skipped, kept beside the old file or replaces it', async ({
  app,
  page,
}) => {
  await app.open('/library');
  await app.importFiles(NORTH);
  const answers = {
    Skip: [/North2 features/],
    'Keep both': [/North2 features/, /North \(2\)3 features/],
    Replace: [/North3 features/, /North \(2\)3 features/],
  };
  for (const [answer, entries] of Object.entries(answers)) {
    await app.pick(app.button('Import'), { ...SOUTH, name: NORTH.name });
    await expect(page.getByRole('dialog', { name: '“North” exists already' })).toBeVisible();
    if (answer === 'Skip') await app.shoot('library-clash');
    await inDialog(app, answer).click();
    await expect(page.getByTestId(/^entry /)).toHaveText(entries);
  }
});

test('a cancelled import leaves the library as it was', async ({ app, page }) => {
  const huge = Array.from({ length: 150_000 }, (_, index) => waypointKml(`Tree ${index}`));
  await app.open('/library');
  await app.pick(app.button('Import'), kmlFile('Huge', huge.join('')));
  await expect(page.getByRole('dialog', { name: 'Importing' })).toContainText(/[1-9]\d*%/);
  await inDialog(app, 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.reload();
  await expect(app.text('No files yet')).toBeVisible();
});

test('a long feature list draws few rows and loads more as it scrolls', async ({ app, page }) => {
  const trees = Array.from({ length: 230 }, (_, index) => waypointKml(`Tree ${index + 1}`, index));
  await app.open('/library');
  await app.importFiles(kmlFile('Trees', ...trees));
  await chooseOption(app, 'Trees', 'List features');
  await app.button('Tree 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.button('Tree 230')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(app.button('Tree 50')).toHaveCount(0);
});

test('files and folders are renamed, moved and exported as a ZIP', async ({ app, page }) => {
  await app.open('/library');
  await app.importFiles(NORTH);
  await app.importFiles(WALK_GPX);
  await app.button('New folder').click();
  await answerName(app, ' ');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await answerName(app, 'Forest');
  await app.button('Options for North').click();
  await app.shoot('library-options');
  await inDialog(app, 'Rename').click();
  await answerName(app, 'Plots: 1/2', 'Save');

  await chooseOption(app, 'Plots: 1/2', 'Move');
  await expect(inDialog(app, 'Move here')).toBeDisabled();
  await app.shoot('library-move');
  await inDialog(app, 'Forest').click();
  await inDialog(app, 'Move here').click();
  await expect(entryOf(app, 'Forest')).toContainText('1 file');
  await chooseOption(app, 'Forest', 'Move');
  await expect(page.getByRole('dialog')).toContainText('No folders inside');
  await inDialog(app, 'Close').click();

  await app.button('More options').click();
  const { name, content } = await app.download(app.button('Export library as ZIP'));
  const entries = Object.entries(unzipSync(content)).map(([path, bytes]) => [
    path,
    strFromU8(bytes),
  ]);
  expect(name).toBe('Library.zip');
  expect(Object.fromEntries(entries)).toEqual({
    'Walk.gpx': WALK_GPX.content,
    'Forest/Plots_ 1_2.kml': NORTH.content,
  });

  await chooseOption(app, 'Walk', 'Delete');
  await inDialog(app, 'Delete').click();
  await expect(page.getByTestId(/^entry /)).toHaveCount(1);
});

test('a GPX file is shared as it came, and copied as an editable KML', async ({ app, page }) => {
  await app.open('/library');
  await app.importFiles(WALK_GPX);
  await chooseOption(app, 'Walk', 'Share');
  await expect(page.getByRole('radio', { name: 'GPX' })).toBeChecked();
  const shared = await app.download(inDialog(app, 'Share'));
  expect([shared.name, shared.content.toString()]).toEqual([WALK_GPX.name, WALK_GPX.content]);

  await chooseOption(app, 'Walk', 'Copy as KML');
  await expect(entryOf(app, 'Walk')).toHaveCount(2);
  await entryOf(app, 'Walk').filter({ hasText: 'KML' }).getByLabel('Options for Walk').click();
  await app.button('List features').click();
  await app.button('Details of Morning walk').click();
  await expect(app.button('Edit')).toBeVisible();
});
