import { sourceOfBytes } from '@core/bytes/byteSource';
import { readFieldValue } from '@core/detail/fieldValues';
import { listFeatures, readFeature } from '@data/library/featureQueries';
import { openTestLibrary } from '@data/testing/testLibrary';
import { finishImport, stageImport } from '@data/transfer/importFile';
import { i18n } from '@ui/i18n';

import { writeSampleSurvey } from './sampleSurvey';

it.each(['en', 'es', 'lt', 'pl'])('is a whole survey with valid values in %s', async (language) => {
  await i18n.changeLanguage(language);
  const library = await openTestLibrary();
  const staged = await stageImport(library, sourceOfBytes(Buffer.from(writeSampleSurvey())));
  const file = await finishImport(library, staged, { name: 'Sample', folderId: null });
  expect(file.featureCount).toBe(9);
  expect(file.metadataSchema.map(({ type }) => type)).toEqual(['choice', 'number', 'date']);

  const plot = (await readFeature(library, (await listFeatures(library, file.id, 0, 9))[8]!))!;
  expect(plot).toMatchObject({
    name: i18n.t('library:sample.plot', { number: 4 }),
    iconId: 'builtin:pine-tree',
  });
  for (const field of file.metadataSchema) {
    const value = plot.meta[field.key];
    expect(readFieldValue(field, String(value))).toEqual({ value });
  }
});
