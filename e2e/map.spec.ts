import { expect, test, type Device } from './support';
import { kmlFile, waypointKml } from './support/librarySteps';
import { MapDriver } from './support/mapDriver';

const BANNER = 'Offline – no map data here';
const CENTRE = { lon: 25.28, lat: 54.68 };

function ring(half: number, { lon, lat } = CENTRE): string {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ] as const;
  const text = corners.map(([east, north]) => `${lon + east * half * 1.7},${lat + north * half}`);
  return `<LinearRing><coordinates>${text.join(' ')}</coordinates></LinearRing>`;
}

function placemark(name: string, geometry: string, style = ''): string {
  return `<Placemark><name>${name}</name>${style && `<Style>${style}</Style>`}${geometry}</Placemark>`;
}

const pointAt = (lon: number, lat: number) =>
  `<Point><coordinates>${lon},${lat}</coordinates></Point>`;

const ESTATE = kmlFile(
  'Estate',
  placemark(
    'Meadow',
    `<Polygon><outerBoundaryIs>${ring(0.01)}</outerBoundaryIs><innerBoundaryIs>${ring(0.002)}</innerBoundaryIs></Polygon>`,
    '<PolyStyle><color>ffff0000</color></PolyStyle>',
  ),
  placemark(
    'Fence',
    '<LineString><coordinates>25.266,54.686 25.294,54.686</coordinates></LineString>',
    '<LineStyle><color>ff0000ff</color></LineStyle>',
  ),
  placemark('Well', pointAt(25.28, 54.674), '<IconStyle><color>ff00a000</color></IconStyle>'),
);

async function openWith(
  app: Device,
  ...files: Parameters<Device['importFiles']>
): Promise<MapDriver> {
  await app.open();
  await app.importFiles(...files);
  await app.tab('Map');
  return new MapDriver(app.page);
}

const heading = (app: Device, name: string) => app.page.getByRole('heading', { name, exact: true });

test('a new user is told where to begin, and every control fits a small phone', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.enableExtended();
  await app.open();
  await new MapDriver(app.page).expectFeatures(0);
  await app.button('Add or measure').click();
  for (const name of ['Show my position', 'Add waypoint', 'Record track', 'Close menu']) {
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  }
  await app.shoot('map-first-run');
  await app.button('Close menu').click();
  await app.button('Open library').click();
  await expect(app.text('No files yet')).toBeVisible();
});

test('features are drawn in their colours, and a tap opens them', async ({ app }) => {
  const map = await openWith(app, ESTATE);
  await map.expectFeatures(3);
  await app.shoot('map-features');
  await expect.poll(() => map.colorAt({ lon: 25.28, lat: 54.686 })).toEqual([255, 0, 0]);
  expect(await map.colorAt({ lon: 25.28, lat: 54.674 })).toEqual([0, 160, 0]);
  const blueness = async (lon: number) => {
    const [red = 0, , blue = 0] = await map.colorAt({ lon, lat: 54.68 });
    return blue - red;
  };
  expect(await blueness(25.27)).toBeGreaterThan(70);
  expect(await blueness(25.27)).toBeLessThan(200);
  expect(await blueness(25.28)).toBeLessThan(70);

  await map.tap(CENTRE);
  await map.pin('Well').click();
  await expect(heading(app, 'Well')).toBeVisible();
  await app.button('Back').click();

  await map.tap({ lon: 25.28, lat: 54.686 });
  const chooser = app.page.getByRole('dialog', { name: '2 features here' });
  await expect(chooser.getByRole('button', { name: 'Fence' })).toBeVisible();
  await app.shoot('map-chooser');
  await chooser.getByRole('button', { name: 'Meadow' }).click();
  await expect(heading(app, 'Meadow')).toBeVisible();
});

test('a cluster zooms in on a tap, and lists members that share one spot', async ({ app }) => {
  const stacked = ['Pipe', 'Valve'].map((name) => waypointKml(name));
  const far = placemark('Far', pointAt(26.5, 55.5));
  const map = await openWith(app, kmlFile('Mains', ...stacked, waypointKml('Hydrant', 1), far));
  await map.expectFeatures(4);
  await map.pin('Group of 3 features').click();
  await expect(map.pin('Hydrant')).toBeVisible();
  await map.viewport();
  await map.pin('Group of 2 features').click();
  await app.button('Valve').click();
  await expect(heading(app, 'Valve')).toBeVisible();
});

test('opening a file fits it the short way across the 180th meridian, and the camera is remembered', async ({
  app,
}) => {
  const ferry = placemark(
    'Ferry',
    '<LineString><coordinates>179,-17 -179.5,-16.5</coordinates></LineString>',
    '<LineStyle><color>ff0000ff</color></LineStyle>',
  );
  const map = await openWith(app, ESTATE);
  await map.expectFeatures(3);
  await app.importFiles(kmlFile('Fiji', ferry));
  await app.text(/^Fiji$/).click();
  await map.expectFeatures(1);
  const fitted = await map.viewport();
  expect(fitted.zoom).toBeGreaterThan(7);
  await expect.poll(() => map.colorAt({ lon: -179.8, lat: -16.6 })).toEqual([255, 0, 0]);

  await map.drag({ lon: 179.5, lat: -17.5 }, { lon: 179.8, lat: -17.5 });
  const left = await map.viewport();
  expect(left.center.lon).not.toBeCloseTo(fitted.center.lon, 1);
  await app.reload();
  await map.expectFeatures(1);
  expect((await map.viewport()).center.lon).toBeCloseTo(left.center.lon, 5);
});

test('a hidden file leaves the map', async ({ app }) => {
  const map = await openWith(app, ESTATE);
  await map.expectFeatures(3);
  await app.tab('Library');
  await app.page.getByRole('switch').or(app.button(/^Hide/)).first().click();
  await app.tab('Map');
  await map.expectFeatures(0);
  await expect(map.pin('Well')).toHaveCount(0);
  await expect(app.text('Your files are hidden')).toBeVisible();
});

test('the base map can be switched, and its credits follow', async ({ app, tiles }) => {
  await app.open();
  await expect(app.text('© OpenStreetMap contributors')).toBeInViewport({ ratio: 1 });
  await app.button('Base map').click();
  await expect(app.page.getByRole('radio')).toHaveCount(3);
  await expect(app.page.getByRole('radio', { name: 'OpenCycleMap' })).toBeDisabled();
  await expect(app.text('no Thunderforest key')).toBeVisible();
  await app.shoot('map-base');
  await app.page.getByRole('radio', { name: 'OpenTopoMap' }).click();
  await expect(app.text(/SRTM, © OpenTopoMap/)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => tiles.requests.some((url) => url.startsWith('topo.'))).toBe(true);
});

test('without tiles the map is grey and says so, and it recovers by itself', async ({
  app,
  tiles,
}) => {
  tiles.intercept = (_, response) => Boolean(response.writeHead(403).end('Blocked'));
  await app.open();
  const map = new MapDriver(app.page);
  await expect(app.text(BANNER)).toBeVisible();
  await app.shoot('map-no-tiles');
  const spot = (await map.viewport()).center;
  const grey = await map.colorAt(spot);
  expect(Math.max(...grey) - Math.min(...grey)).toBeLessThan(20);

  tiles.intercept = undefined;
  await app.setOnline(false);
  await expect(app.text(BANNER)).toBeVisible();
  await app.setOnline(true);
  await expect(app.text(BANNER)).toBeHidden();
  await expect.poll(() => map.colorAt(spot)).not.toEqual(grey);
});

test('the locate button finds the user, and the dot follows them', async ({ app }) => {
  await app.open();
  const map = new MapDriver(app.page);
  await expect(map.pin('Your position')).toHaveCount(0);
  await app.moveTo(CENTRE.lat, CENTRE.lon);
  await app.button('Show my position').click();
  await expect
    .poll(async () => (await map.viewport()).center)
    .toEqual({ lon: expect.closeTo(CENTRE.lon, 5), lat: expect.closeTo(CENTRE.lat, 5) });

  const next = { lon: 25.281, lat: 54.681 };
  await app.moveTo(next.lat, next.lon);
  const { x, y } = await map.pointOf(next);
  await expect(async () => {
    const box = (await map.pin('Your position').boundingBox())!;
    expect(Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y)).toBeLessThan(2);
  }).toPass({ timeout: 10_000 });
});

test('a dense file shows as a bounded number of counted clusters', async ({ app }) => {
  const grid = Array.from({ length: 5000 }, (_, at) =>
    placemark(`P${at}`, pointAt(25 + (at % 50) / 50, 54 + Math.floor(at / 50) / 100)),
  );
  const map = await openWith(app, kmlFile('Grid', ...grid));
  await map.expectFeatures(5000);
  const counts = await map.pin(/^Group of/).allInnerTexts();
  expect(counts.length).toBeLessThanOrEqual(300);
  expect(counts.reduce((sum, count) => sum + Number(count), await map.pin(/^P\d/).count())).toBe(
    5000,
  );
});
