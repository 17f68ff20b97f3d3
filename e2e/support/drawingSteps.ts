import type { Locator } from '@playwright/test';

import type { LonLat } from '../../src/core/model/geometry';
import type { Device } from './device';
import { inDialog } from './librarySteps';
import { MapDriver } from './mapDriver';

const CENTRE = { lon: 25.28, lat: 54.68 };
const DEGREE_M = (6_371_008 * Math.PI) / 180;

/** The place so many metres east and north of where `openMap` starts. */
export function metresOut(eastM: number, northM: number): LonLat {
  const lat = CENTRE.lat + northM / DEGREE_M;
  return { lon: CENTRE.lon + eastM / DEGREE_M / Math.cos((lat * Math.PI) / 180), lat };
}

/** At this zoom one dp is four metres. */
export async function openMap(app: Device, zoom = 14.465): Promise<MapDriver> {
  const map = new MapDriver(app.page);
  await app.prefer({});
  await map.startAt(CENTRE, zoom);
  await app.open();
  return map;
}

export async function tapAll(map: MapDriver, ...places: LonLat[]): Promise<void> {
  for (const place of places) await map.tap(place);
}

/** A live figure on the editor's card, such as "Area". */
export function figureOf(app: Device, label: string): Locator {
  return app.page.getByRole('group', { name: new RegExp(`^${label} `) });
}

export function vertexHandles(app: Device): Locator {
  return app.button(/^Point \d+$/);
}

/** In the open save dialog. */
export async function saveToNewFile(app: Device, file: string): Promise<void> {
  await app.button(/^Save to:/).click();
  await inDialog(app, 'New KML file').click();
  const prompt = app.page.getByRole('dialog', { name: 'New KML file' });
  await prompt.getByRole('textbox').fill(file);
  await prompt.getByRole('button', { name: 'Create' }).click();
  await prompt.waitFor({ state: 'detached' });
  await inDialog(app, 'Save').click();
}

/** The numbers of every `<coordinates>` element, as longitude, latitude and elevation tuples. */
export function coordinatesIn(kml: string): number[][][] {
  return [...kml.matchAll(/<coordinates>(.*?)<\/coordinates>/gs)].map(([, text]) =>
    text!
      .trim()
      .split(/\s+/)
      .map((tuple) => tuple.split(',').map(Number)),
  );
}
