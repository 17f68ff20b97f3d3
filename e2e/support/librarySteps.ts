import type { Locator } from '@playwright/test';

import type { Device } from './device';

export interface TextFile {
  name: string;
  content: string;
}

export function kmlFile(name: string, ...children: string[]): TextFile {
  const body = children.join('\n');
  return {
    name: `${name}.kml`,
    content: `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${body}\n</Document></kml>`,
  };
}

/** A waypoint `step` steps north-east of the first. `extra` is KML that goes before its geometry. */
export function waypointKml(name: string, step = 0, extra = ''): string {
  const at = `${(25.28 + step / 500).toFixed(3)},${(54.68 + step / 1000).toFixed(3)}`;
  return `<Placemark><name>${name}</name>${extra}<Point><coordinates>${at}</coordinates></Point></Placemark>`;
}

export const FENCE_KML =
  '<Placemark><name>Fence</name><LineString><coordinates>25.28,54.68 25.28,54.69</coordinates></LineString></Placemark>';

export const WALK_GPX: TextFile = {
  name: 'Walk.gpx',
  content: `<?xml version="1.0"?>\n<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>Morning walk</name><trkseg><trkpt lat="54.68" lon="25.28"/><trkpt lat="54.69" lon="25.28"/></trkseg></trk></gpx>`,
};

/** The card of a file or folder in the Library. */
export function entryOf(app: Device, name: string): Locator {
  return app.page.getByTestId(`entry ${name}`);
}

export function inDialog(app: Device, name: string): Locator {
  return app.page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export async function chooseOption(app: Device, entry: string, option: string): Promise<void> {
  await app.button(`Options for ${entry}`).click();
  await inDialog(app, option).click();
}

export async function answerName(app: Device, name: string, button = 'Create'): Promise<void> {
  await app.field('Name').fill(name);
  await inDialog(app, button).click();
}

/** From the Library to a feature's detail, through its file's list. */
export async function openDetail(app: Device, file: string, feature: string): Promise<void> {
  await chooseOption(app, file, 'List features');
  await app.button(`Details of ${feature}`).click();
  await app.page.getByRole('heading', { name: feature, exact: true }).waitFor();
}

/** Exports from the Library, in the format that it offers unless one is given. */
export async function exportFromLibrary(
  app: Device,
  file: string,
  format?: 'KML' | 'KMZ' | 'GPX',
): Promise<{ name: string; content: Buffer }> {
  await chooseOption(app, file, 'Export');
  if (format) await app.page.getByRole('radio', { name: format }).click();
  else await app.page.getByRole('radiogroup', { name: 'Format' }).waitFor();
  return app.download(inDialog(app, 'Export'));
}
