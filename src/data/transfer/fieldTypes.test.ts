import { addFeature, updateFeature } from '../library/featureActions';
import { openTestLibrary } from '../testing/testLibrary';
import {
  exportedText,
  featuresOf,
  importContent,
  kmlOf,
  pointOf,
} from '../testing/transferHelpers';

const schemaOf = (type) => `<Schema id="s"><SimpleField name="age" type="${type}"/></Schema>`;
const plotOf = (age) =>
  pointOf(
    'Plot',
    `<ExtendedData><SchemaData schemaUrl="#s"><SimpleData name="age">${age}</SimpleData></SchemaData></ExtendedData>`,
  );

describe.each(['edited', 'added'])("an %s feature's number", (how) => {
  it.each([
    ['int', 46, 'int'],
    ['int', 45.5, 'double'],
    ['int', 2 ** 31, 'double'],
    ['uint', -1, 'double'],
    ['short', 40_000, 'double'],
    ['float', 45.5, 'float'],
  ])('in a field of type %s, if %d, is exported as %s', async (type, age, exported) => {
    const library = await openTestLibrary();
    const file = await importContent(library, kmlOf(schemaOf(type) + plotOf(45)));
    const [plot] = await featuresOf(library, file.id);
    if (how === 'edited') await updateFeature(library, plot, { meta: { age } });
    else await addFeature(library, file.id, { ...plot, meta: { age } });
    expect(await exportedText(library, file.id)).toContain(schemaOf(exported));
  });
});

it('types the values that come before their Schema', async () => {
  const library = await openTestLibrary();
  const plots = ['45', '-0.5', 'old', ''].map(plotOf).join('');
  const file = await importContent(library, kmlOf(plots + schemaOf('double')));
  const features = await featuresOf(library, file.id);
  expect(features.map(({ meta }) => meta.age)).toEqual([45, -0.5, 'old', '']);
});
