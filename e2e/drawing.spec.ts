import { expect, test } from './support';
import {
  coordinatesIn,
  figureOf,
  metresOut,
  openMap,
  saveToNewFile,
  tapAll,
  vertexHandles,
} from './support/drawingSteps';
import { exportFromLibrary, inDialog } from './support/librarySteps';

const SQUARE = [
  metresOut(-600, -400),
  metresOut(400, -400),
  metresOut(400, 600),
  metresOut(-600, 600),
];

test('acceptance 4: Measure a square', async ({ app, page }) => {
  const map = await openMap(app);
  await map.choose('Measure');
  await tapAll(map, ...SQUARE);
  await expect(figureOf(app, 'Length')).toContainText(/(2\.99|3\.0[01]) km/);
  await app.shoot('measure-line');
  await page.getByRole('radio', { name: 'Area' }).click();
  await expect(figureOf(app, 'Area')).toContainText(/(0\.99|1\.0[01]) km²/);
  await expect(figureOf(app, 'Perimeter')).toContainText(/(3\.99|4\.0[01]) km/);
  await app.shoot('measure-area');

  await app.button('Clear').click();
  await expect(figureOf(app, 'Area')).toContainText('0 m²');
  await map.tap(SQUARE[0]!);
  await app.button('Close').click();
  await expect(vertexHandles(app)).toHaveCount(0);
  await app.tab('Library');
  await expect(app.text('No files yet')).toBeVisible();
});

test('a polygon needs three points, warns when it crosses itself, and is still saved', async ({
  app,
}) => {
  const map = await openMap(app);
  await map.choose('Draw polygon');
  await app.shoot('draw-empty');
  await tapAll(map, SQUARE[0]!, SQUARE[1]!);
  await expect(app.text('Add at least 1 more point.')).toBeVisible();
  await expect(app.button('Finish')).toBeDisabled();

  const warning = app.text(/crosses itself/);
  await tapAll(map, SQUARE[3]!, SQUARE[2]!);
  await expect(warning).toBeVisible();
  await app.shoot('draw-crossing');
  await app.button('Undo').click();
  await expect(warning).toHaveCount(0);
  await expect(figureOf(app, 'Area')).toContainText(/(49|50)\.\d\d ha/);
  await app.button('Redo').click();
  await expect(warning).toBeVisible();

  await app.button('Finish').click();
  await app.field('Name').fill('Bow <tie> & ą');
  await inDialog(app, 'Save').click();
  await expect(app.text('Choose a file first.')).toBeVisible();
  await app.shoot('draw-save');
  await saveToNewFile(app, 'Plots');
  await expect(app.text('Saved to Plots')).toBeVisible();
  await map.expectFeatures(1);
  await app.shoot('draw-saved');

  await app.tab('Library');
  const kml = (await exportFromLibrary(app, 'Plots')).content.toString();
  expect(kml).toContain('<name>Bow &lt;tie&gt; &amp; ą</name>');
  expect(kml).not.toMatch(/\.\d{8}/);
  const corners = [0, 1, 3, 2, 0].map((at) => SQUARE[at]!);
  expect(coordinatesIn(kml)).toEqual([
    corners.map(({ lon, lat }) => [expect.closeTo(lon, 3.7), expect.closeTo(lat, 4)]),
  ]);
});

test('the points of a line are dragged, inserted and deleted, with its length live', async ({
  app,
  page,
}) => {
  const map = await openMap(app);
  await map.choose('Draw line');
  await tapAll(map, metresOut(-600, 0), metresOut(0, 0));
  const length = figureOf(app, 'Length');
  await expect(length).toContainText(/(59\d|60\d) m/);

  const [resting, from, to] = [
    await map.viewport(),
    await map.pointOf(metresOut(0, 0)),
    await map.pointOf(metresOut(200, 0)),
  ];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await expect(length).toContainText(/(79\d|80\d) m/);
  await page.mouse.up();
  expect(await map.viewport()).toEqual(resting);

  await map.drag(metresOut(-200, 0), metresOut(-200, 300));
  await expect(length).toContainText(/(99\d m|1\.0[01] km)/);
  await app.button('Insert a point after point 1').click();
  await expect(vertexHandles(app)).toHaveCount(4);

  await expect(app.button('Delete point')).toBeDisabled();
  await app.button('Point 3').click();
  await expect(app.text('Point 3 of 4')).toBeVisible();
  await app.shoot('draw-line');
  await app.button('Delete point').click();
  await expect(length).toContainText(/(86\d|87\d) m/);

  await app.button('Close').click();
  await app.shoot('draw-discard');
  await inDialog(app, 'Keep editing').click();
  await expect(vertexHandles(app)).toHaveCount(3);
  await app.button('Close').click();
  await inDialog(app, 'Discard').click();
  await expect(length).toHaveCount(0);
  await map.expectFeatures(0);
});

test('a finger drags a handle at once, and handles follow a pan', async ({ app, page }) => {
  const map = await openMap(app);
  await map.choose('Draw line');
  await tapAll(map, metresOut(-400, 0), metresOut(0, 0));
  const { x, y } = await map.pointOf(metresOut(0, 0));
  const touchScreen = await page.context().newCDPSession(page);
  await touchScreen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  for (const step of [25, 50]) {
    await touchScreen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: y - step * 1.5 }],
    });
  }
  await expect(figureOf(app, 'Length')).toContainText(/(49\d|50\d) m/);
  await app.shoot('draw-dragging');
  await touchScreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await map.drag(metresOut(-400, 800), metresOut(-200, 1000));
  const expected = await map.pointOf(metresOut(0, 300));
  const handle = (await app.button('Point 2').boundingBox())!;
  expect(Math.hypot(handle.x + 24 - expected.x, handle.y + 24 - expected.y)).toBeLessThan(2);
  await expect(vertexHandles(app)).toHaveCount(2);
});

test('waypoints are placed by tap, at the current fix and from typed coordinates', async ({
  app,
}) => {
  const map = await openMap(app);
  await map.choose('Add waypoint');
  await expect(app.button('Finish')).toBeDisabled();
  await tapAll(map, metresOut(400, 400), metresOut(0, 0));
  await expect(figureOf(app, 'Position')).toContainText(/54\.6(799|800)\d\d, 25\.2(799|800)\d\d/);
  await app.shoot('draw-waypoint');
  await app.button('Finish').click();
  await saveToNewFile(app, 'Points');
  await expect(map.pin('Waypoint')).toBeVisible();

  await app.moveTo(54.6812, 25.2834);
  await map.choose('Add waypoint');
  await app.button('My location').click();
  await expect(figureOf(app, 'Position')).toContainText('54.681200, 25.283400');
  await app.button('Finish').click();
  await inDialog(app, 'Save').click();

  await map.choose('Add waypoint');
  await app.button('Coordinates').click();
  await app.field('Latitude, longitude').fill('95, 10');
  await inDialog(app, 'Place').click();
  await expect(app.text(/^Invalid coordinates/)).toBeVisible();
  await app.shoot('draw-coordinates');
  await app.field('Latitude, longitude').fill('33°30′S 70°15′W');
  await inDialog(app, 'Place').click();
  await app.button('Finish').click();
  await app.field('Name').fill('Far away');
  await inDialog(app, 'Cancel').click();
  await app.button('Finish').click();
  await inDialog(app, 'Save').click();
  await expect(map.pin('Far away')).toBeVisible();

  await app.tab('Library');
  const kml = (await exportFromLibrary(app, 'Points')).content.toString();
  expect(coordinatesIn(kml).slice(1)).toEqual([[[25.2834, 54.6812]], [[-70.25, -33.5]]]);
});

test('a draft and its history survive the app being killed, until it is saved', async ({ app }) => {
  const map = await openMap(app);
  await map.choose('Draw polygon');
  await tapAll(map, ...SQUARE);
  await app.button('Undo').click();
  await map.viewport();

  await app.reload();
  await expect(vertexHandles(app)).toHaveCount(3);
  await app.button('Redo').click();
  await expect(figureOf(app, 'Area')).toContainText(/(0\.99|1\.0[01]) km²/);
  await app.button('Finish').click();
  await saveToNewFile(app, 'Plots');
  await expect(app.text('Saved to Plots')).toBeVisible();

  await app.reload();
  await map.expectFeatures(1);
  await expect(vertexHandles(app)).toHaveCount(0);
});
