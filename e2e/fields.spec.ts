import { expect, test, type Device } from './support';
import {
  chooseOption,
  exportFromLibrary,
  kmlFile,
  openDetail,
  waypointKml,
} from './support/librarySteps';

const plot = (name: string, step: number, height: string): string =>
  waypointKml(
    name,
    step,
    `<ExtendedData><Data name="height"><value>${height}</value></Data></ExtendedData>`,
  );

async function addField(app: Device, name: string, type: string): Promise<void> {
  await app.button('Add field').click();
  await app.field('Name').fill(name);
  await app.page.getByRole('radio', { name: type }).click();
  await app.button('Save').click();
}

async function exportPlots(app: Device): Promise<string> {
  await app.button('Back').click();
  return (await exportFromLibrary(app, 'Plots', 'KML')).content.toString();
}

test.beforeEach(async ({ app }) => {
  await app.enableExtended();
  await app.open('/library');
  await app.importFiles(kmlFile('Plots', plot('A', 0, '12.5'), plot('B', 1, 'tall')));
  await chooseOption(app, 'Plots', 'Fields');
});

test('fields are defined, filled in and exported with their types', async ({ app, page }) => {
  await addField(app, 'Height', 'Number');
  await expect(app.text('Another field has this name.')).toBeVisible();
  await app.field('Name').fill('Trees <1 m>');
  await app.button('Save').click();
  await addField(app, 'Visited', 'Date');
  await addField(app, 'Species', 'Choice');
  await expect(app.text('Enter at least one option.')).toBeVisible();
  await app.field('Options').fill('Pine\nOak & ash');
  await app.shoot('field-form');
  await app.button('Save').click();
  await expect(app.text('Choice · Pine, Oak & ash')).toBeVisible();
  await app.shoot('fields');

  await app.open('/library');
  await openDetail(app, 'Plots', 'A');
  await app.button('Edit').click();
  await app.field('Trees <1 m>').fill('7,5');
  await app.field('Visited').fill('2024-02-29');
  await app.button(/^Species/).click();
  await page.getByRole('radio', { name: 'Oak & ash' }).click();
  await app.button('Save').click();
  await expect(app.button('Edit')).toBeVisible();
  await app.button('Back').click();

  const kml = await exportPlots(app);
  expect(kml).toMatch(/<SimpleField(?=[^>]*name="Trees &lt;1 m&gt;")[^>]*type="double"/);
  for (const value of ['7.5', '2024-02-29', 'Oak &amp; ash']) {
    expect(kml).toContain(`>${value}</SimpleData>`);
  }
});

test('renaming and retyping a field warns of values that do not fit, and keeps them', async ({
  app,
  page,
}) => {
  await app.button('height').click();
  await app.field('Name').fill('Top height');
  await page.getByRole('radio', { name: 'Number' }).click();
  await app.button('Save').click();
  await expect(app.text('1 value does not fit this field: “tall”.')).toBeVisible();
  await app.shoot('field-misfit');
  await app.button('Save anyway').click();
  await expect(app.button('Top height')).toContainText('Number');

  const kml = await exportPlots(app);
  expect(kml).toContain('>12.5<');
  expect(kml).toContain('>tall<');
});

test('deleting a field counts its values, and erases them only when told to', async ({ app }) => {
  await app.button('Delete height').click();
  await expect(app.text(/^2 features have a value in it/)).toBeVisible();
  await app.shoot('field-delete');
  await app.button('Delete, keep values').click();
  await expect(app.text('No fields yet')).toBeVisible();
  await app.shoot('fields-empty');
  expect(await exportPlots(app)).toContain('>tall<');

  await chooseOption(app, 'Plots', 'Fields');
  await addField(app, 'height', 'Text');
  await app.button('Delete height').click();
  await app.button('Delete with values').click();
  await expect(app.text('No fields yet')).toBeVisible();
  expect(await exportPlots(app)).not.toMatch(/tall|12\.5/);
});
