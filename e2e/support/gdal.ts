import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';
import type { Feature, FeatureCollection } from 'geojson';

function scratchPath(name: string): string {
  const folder = test.info().outputPath('gdal');
  mkdirSync(folder, { recursive: true });
  return path.join(folder, name);
}

/** Has GDAL write a KMZ file with one layer, as a colleague's desktop GIS would. */
export function writeWithGdal(layer: string, features: Feature[]): Buffer {
  const target = scratchPath(`${layer}.kmz`);
  execFileSync('ogr2ogr', ['-f', 'LIBKML', target, '/vsistdin/', '-nln', layer], {
    input: JSON.stringify({ type: 'FeatureCollection', features }),
  });
  return readFileSync(target);
}

/** What GDAL finds in one layer of a file. */
export function readWithGdal(file: { name: string; content: Buffer }, layer: string): Feature[] {
  const source = scratchPath(file.name);
  writeFileSync(source, file.content);
  const json = execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', source, layer]);
  return (JSON.parse(json.toString()) as FeatureCollection).features;
}
