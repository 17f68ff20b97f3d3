import { expect, test, type Device } from './support';
import { exportFromLibrary, openDetail } from './support/librarySteps';
import { MapDriver } from './support/mapDriver';

const START = { lat: 54.7, lon: 25.3 };
const METRES_PER_DEGREE = 111_195;

const recorder = (app: Device) => app.page.getByRole('group', { name: 'Track recorder' });

const goNorth = (app: Device, metres: number, accuracy?: number) =>
  app.moveTo(START.lat + metres / METRES_PER_DEGREE, START.lon, accuracy);

async function startRecording(app: Device): Promise<void> {
  await app.enableExtended();
  await new MapDriver(app.page).startAt(START, 16);
  await goNorth(app, 0);
  await app.open();
  await new MapDriver(app.page).choose('Record track');
  await expect(recorder(app)).toContainText('1 point');
}

/** Steps of 20 m, each waited for until the recorder shows `shownAtStart` plus the way so far. */
async function walk(app: Device, from: number, to: number, shownAtStart = from): Promise<void> {
  for (let metres = from + 20; metres <= to; metres += 20) {
    await goNorth(app, metres);
    const shown = new RegExp(`^${shownAtStart + metres - from}(\\.0)?\\sm$`);
    await expect(recorder(app).getByText(shown)).toBeVisible();
  }
}

async function saveToNewFile(app: Device, fileName: string): Promise<void> {
  await app.button('Stop recording').click();
  await app.field('Name').fill('Morning walk');
  await app.shoot('recording-save');
  await app.button('Save').click();
  await app.button('New KML file').click();
  const naming = app.page.getByRole('dialog', { name: 'New KML file' });
  await naming.getByRole('textbox').fill(fileName);
  await app.button('Create').click();
  await expect(app.text(`Track saved to ${fileName}`)).toBeVisible();
  await expect(recorder(app)).toHaveCount(0);
}

test('acceptance 10: Record a track', async ({ app }) => {
  await startRecording(app);
  await walk(app, 0, 100);
  await goNorth(app, 900, 80);
  await walk(app, 100, 200);
  await expect(recorder(app)).toContainText('11 points');
  await expect(recorder(app)).toContainText('Records only while the app is on screen');
  await app.shoot('recording');
  await saveToNewFile(app, 'Walks');

  await app.open('/library');
  await openDetail(app, 'Walks', 'Morning walk');
  await expect(app.text(/^200\sm$/)).toBeVisible();
});

test('a killed recording comes back paused, and exports its segments with times', async ({
  app,
}) => {
  await startRecording(app);
  await walk(app, 0, 40);
  await app.reload();
  await expect(app.text(/Recording was interrupted/)).toBeVisible();
  await expect(recorder(app)).toContainText('Paused · 3 points');
  await app.shoot('recording-recovered');

  await goNorth(app, 500);
  await app.button('Resume recording').click();
  await expect(recorder(app)).toContainText('4 points');
  await walk(app, 500, 520, 40);
  await app.button('Pause recording').click();
  await expect(recorder(app)).toContainText('Paused');
  await goNorth(app, 700);
  await app.button('Resume recording').click();
  await expect(recorder(app)).toContainText('6 points');
  await walk(app, 700, 720, 60);
  await saveToNewFile(app, 'Walks');

  await app.open('/library');
  const gpx = await exportFromLibrary(app, 'Walks', 'GPX');
  const segments = gpx.content.toString().split('<trkseg>').slice(1);
  expect(segments.map((segment) => segment.match(/<time>/g)?.length)).toEqual([3, 2, 2]);
  const kml = await exportFromLibrary(app, 'Walks', 'KML');
  expect(kml.content.toString().match(/<when>/g)).toHaveLength(7);
});

test('turning extended features off pauses a recording and keeps it', async ({ app, page }) => {
  await startRecording(app);
  await walk(app, 0, 20);
  const toggle = async () => {
    await app.tab('Settings');
    await page.getByRole('switch', { name: 'Use extended features' }).click();
    await app.tab('Map');
  };
  await toggle();
  await expect(app.text(/Recording paused/)).toBeVisible();
  await expect(recorder(app)).toHaveCount(0);
  await goNorth(app, 300);
  await toggle();
  await expect(recorder(app)).toContainText('Paused · 2 points');
});

test('a track of one point cannot be saved, and is discarded only after a question', async ({
  app,
  page,
}) => {
  await startRecording(app);
  await app.button('Stop recording').click();
  await expect(app.text(/needs two points/)).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.button('Discard').click();
  const question = page.getByRole('dialog', { name: 'Discard this track?' });
  await app.shoot('recording-discard');
  await question.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.reload();
  await expect(app.button('Add or measure')).toBeVisible();
  await expect(recorder(app)).toHaveCount(0);
});

test('recording without location explains why it cannot start', async ({ app, page }) => {
  await app.enableExtended();
  await page.context().grantPermissions([]);
  await app.open();
  await new MapDriver(app.page).choose('Record track');
  await expect(app.text('Location access is off')).toBeVisible();
  await app.reload();
  await expect(recorder(app)).toHaveCount(0);
});
