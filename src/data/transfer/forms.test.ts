import { measureGeometry } from '@core/geometry/measure';

import { openTestLibrary } from '../testing/testLibrary';
import { exportedBytes, featuresOf, importContent } from '../testing/transferHelpers';
import { FORMS } from './testing/forms';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function figuresOf(features) {
  const parts = features.flatMap((feature) => feature.geometry);
  const count = (kind) => parts.filter((part) => part.kind === kind).length;
  return {
    placemarks: features.length,
    points: count('point'),
    lines: count('line'),
    polygons: count('polygon'),
    holes: sum(parts.map((part) => part.holes.length)),
    photos: sum(features.map((feature) => feature.photos.length)),
    lengthM: Number(measureGeometry(parts).lengthM.toFixed(2)),
    names: features.map((feature) => feature.name),
    colors: features.map((feature) => feature.color),
    meta: features.map(({ meta }) =>
      Object.fromEntries(Object.entries(meta).map(([key, value]) => [key, `${value}`])),
    ),
  };
}

it.each(FORMS.filter(({ expected }) => !expected.errorLine))(
  'reads $name ($kind), and gives it back without adding anything twice',
  async ({ bytes, expected }) => {
    const library = await openTestLibrary();
    const file = await importContent(library, bytes);
    expect(figuresOf(await featuresOf(library, file.id))).toMatchObject(expected);

    const second = await importContent(library, await exportedBytes(library, file.id, 'kmz'));
    expect(figuresOf(await featuresOf(library, second.id))).toMatchObject(expected);
    expect(await exportedBytes(library, second.id, 'kml')).toEqual(
      await exportedBytes(library, file.id, 'kml'),
    );
  },
);

it.each(FORMS.filter(({ expected }) => expected.errorLine))(
  'refuses $name ($kind) with the true line',
  async ({ bytes, expected }) => {
    await expect(importContent(await openTestLibrary(), bytes)).rejects.toThrow(
      new RegExp(`^Could not read file: line ${expected.errorLine}$`),
    );
  },
);
