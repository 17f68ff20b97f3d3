import { expect, test } from './support';
import { exportFromLibrary, kmlFile, openDetail, waypointKml } from './support/librarySteps';
import { MapDriver } from './support/mapDriver';

const TRAP = 'http://tracker.test';

// Everything in a KML that another viewer would fetch.
const LINKING_FILE = kmlFile(
  'Links',
  `<Style id="s"><IconStyle><Icon><href>${TRAP}/icon.png</href></Icon></IconStyle></Style>`,
  waypointKml(
    'Spring',
    0,
    `<description><![CDATA[<img src="${TRAP}/pixel.png"><script src="${TRAP}/a.js"></script>Cold]]></description><styleUrl>#s</styleUrl>`,
  ),
  waypointKml('Hut', 1, `<styleUrl>${TRAP}/styles.kml#hut</styleUrl>`),
  `<NetworkLink><Link><href>${TRAP}/more.kml</href></Link></NetworkLink>`,
  `<GroundOverlay><Icon><href>${TRAP}/overlay.png</href></Icon></GroundOverlay>`,
);

test('signed out, the app asks for nothing but itself, tiles and a submitted address', async ({
  app,
  page,
  backend,
}) => {
  const map = new MapDriver(page);
  await app.enableExtended();
  await app.moveTo(54.6805, 25.281);
  await app.open('/library');
  await app.importFiles(LINKING_FILE);
  await app.button('Done').click();
  await openDetail(app, 'Links', 'Spring');
  await expect(app.text('Cold')).toBeVisible();
  await app.button('Show on the map').click();
  await map.expectFeatures(2);

  await app.button('Show my position').click();
  await map.choose('Record track');
  await app.moveTo(54.681, 25.281);
  await expect(app.text(/Recording · \d+ point/)).toBeVisible();

  await app.button('Search').click();
  const query = app.page.getByRole('textbox').or(app.page.getByRole('searchbox'));
  await query.pressSequentially('Spring');
  await expect(app.button(/^Spring/)).toBeVisible();
  await query.fill('Kaunas');
  await query.press('Enter');
  await expect(app.text(/GeoNames/)).toBeVisible();

  for (const route of ['/settings', '/backup', '/credits', '/offline', '/wms', '/library']) {
    await app.open(route);
  }
  await exportFromLibrary(app, 'Links', 'KMZ');

  const ownFiles = new RegExp(
    `^${backend.url}/(_expo/static/.*|assets/.*|maplibre-gl-worker.mjs|favicon.ico|metadata.json|settings|backup|credits|offline|wms|library)$`,
  );
  const tiles = /^http:\/\/osm\.tiles\.test\/\d+\/\d+\/\d+\.png$/;
  expect(app.requests.some((url) => tiles.test(url))).toBe(true);
  expect(app.requests.filter((url) => !ownFiles.test(url) && !tiles.test(url))).toEqual([
    `${backend.url}/geocode?q=Kaunas`,
  ]);
});
