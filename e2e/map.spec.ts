import { expect, test } from './support';
import { MapDriver } from './support/mapDriver';

test('a new user is told where to begin', async ({ app }) => {
  app.page.on('console', (m) => console.log(m.text()));
  const map = new MapDriver(app.page);
  await app.open();
  await map.expectFeatures(0);
  await expect(app.text('Put something on the map')).toBeVisible();
  await app.shoot('map-first');
  await app.button('Add or measure').click();
  await app.shoot('map-add');
});
