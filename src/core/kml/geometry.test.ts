import { kml, line, placesOf, polygon, read, write } from '../document/testing/documents';
import { partFromTuples, STRIDE } from '../model/geometry';

describe('a list of coordinates', () => {
  it.each([
    '25.1 , 54.1 , 0  25.2 ,54.2,0\n25.3, 54.3',
    '25.1,54.1,0, 25.2,54.2, 25.3,54.3,0',
    '25.1, 54.1, 25.2, 54.2, 25.3, 54.3',
    '25.1,54.1,25.2,54.2\n25.3,54.3',
    '25.1,54.1,0,25.2,54.2,0,25.3,54.3,0',
    '25.1,54.1,, 25.2,54.2,, 25.3,54.3,,',
    '25.1,54.1,0,7 25.2,54.2,0,8 25.3,54.3,NaN',
    '25.1 54.1, 25.2 54.2, 25.3 54.3',
    '25.1 54.1 0 25.2 54.2 0 25.3 54.3 0',
    '2.51e1,54.1 <!-- gate --> +25.2,54.2&#10;025.3,54.3',
  ])('is read from %j', async (text) => {
    const { features, undrawn } = await read(kml(line('', text)));
    expect(placesOf(features[0].geometry[0].run)).toEqual([25.1, 54.1, 25.2, 54.2, 25.3, 54.3]);
    expect(undrawn.badPositions).toBe(0);
  });

  it.each([
    '25,28, 54,68',
    '25,28, 54,68, 25,29, 54,69',
    '25,28,54,68,0.0 25,29,54,69,0.0',
    '25,28,54,68 25,29,54,69',
    '582000.5,6061000.5',
  ])('is reported rather than guessed from %j', async (text) => {
    const { features, undrawn } = await read(kml(line('', text)));
    expect(features).toEqual([]);
    expect(undrawn.badPositions).toBeGreaterThan(0);
  });

  it.each(['25.5,54.5 ', '25.5 54.5 0 '])('is read whole from a long run of %j', async (tuple) => {
    const { features } = await read(kml(line('', tuple.repeat(20_001))));
    expect(placesOf(features[0].geometry[0].run).join()).toBe(
      Array(20_001).fill('25.5,54.5').join(),
    );
  });

  it.each([
    [line, '1.0,1.00\n2.0,2.00,5\n3.0,3.00', '1,1 2,9,5 3,3', '1.0,1.00\n2.0,9,5\n3.0,3.00'],
    [line, '1.0,1 x 2.0,2 0,99 3.0,3 y', '1,1 3,3', '1.0,1 x 0,99 3.0,3 y'],
    [polygon, '0.0,0 1.0,0 1.0,1 0.0,0', '0,5 1,0 1,1', '0.0,5 1.0,0 1.0,1 0.0,5'],
    [polygon, 'x 0.0,0 1.0,0 1.0,1', '0,0 1,0 2,2 1,1', 'x 0.0,0 1.0,0 2,2 1.0,1 0.0,0'],
  ])(
    'keeps digits, spacing and unreadable tuples in an edit (%#)',
    async (shape, old, now, text) => {
      const document = await read(kml(shape('', old)));
      const tuples = now.split(' ').map((tuple) => tuple.split(',').map(Number));
      const geometry = [partFromTuples(document.features[0].geometry[0].kind, tuples)];
      expect(await write(document, { geometry })).toContain(shape('', text));
    },
  );
});

describe('a track', () => {
  const cells = (tag, texts) => texts.map((text) => `<${tag}>${text}</${tag}>`).join('');
  const track = (minutes, coords, pulses) =>
    `<Placemark><gx:Track>${cells(
      'when',
      minutes.map((minute) => `2020-01-01T10:0${minute}:00Z`),
    )}${cells('gx:coord', coords)}<ExtendedData><SchemaData><gx:SimpleArrayData name="pulse">${cells('gx:value', pulses)}</gx:SimpleArrayData></SchemaData></ExtendedData></gx:Track></Placemark>`;
  const source = kml(track([0, 2, 4, 6], ['1.0 1', '', '2.0 2', '3.0 3'], [70, 71, 72, 73]));

  it('pairs times with positions past a sample that has none', async () => {
    const { features, undrawn } = await read(source);
    const minutes = features[0].geometry[0].run.times.map((time) => new Date(time).getUTCMinutes());
    expect([...minutes]).toEqual([0, 4, 6]);
    expect(undrawn.badPositions).toBe(0);
  });

  it('changes one sample alone among thousands', async () => {
    const coords = Array.from({ length: 3000 }, (_, index) => `${index / 100} 1.0`);
    const before = kml(
      track(
        coords.map(() => 0),
        coords,
        coords,
      ),
    );
    const document = await read(before);
    const { geometry } = document.features[0];
    geometry[0].run.xyz[2500 * STRIDE + 1] = 7;
    expect(await write(document, { geometry })).toContain(before.replace('>25 1.0<', '>25 7<'));
  });

  it.each(['25.5 54.5 0', '25.5,54.5,0', '25.5, 54.5', '25,5 54,5 0'])('reads %j', async (text) => {
    const { features } = await read(kml(track([0], [text], [])));
    expect(placesOf(features[0].geometry[0].run)).toEqual([25.5, 54.5]);
  });

  it.each([
    [
      'moved',
      '1,1 2,9 3,3',
      track([0, 2, 4, 6], ['1.0 1', '', '2.0 9', '3.0 3'], [70, 71, 72, 73]),
    ],
    ['deleted', '1,1 3,3', track([0, 2, 6], ['1.0 1', '', '3.0 3'], [70, 71, 73])],
    [
      'added',
      '1,1 2,2 8,8 3,3',
      track([0, 2, 4, 5, 6], ['1.0 1', '', '2.0 2', '8 8', '3.0 3'], [70, 71, 72, '', 73]),
    ],
  ])('keeps times and sensor values in step when a vertex is %s', async (_, now, expected) => {
    const tuples = now.split(' ').map((tuple) => tuple.split(',').map(Number));
    const geometry = [partFromTuples('line', tuples)];
    expect(await write(await read(source), { geometry })).toContain(expected);
  });
});
