import { html, kml, point, read, write } from '../document/testing/documents';

const blobsOf = ({ features }) => features[0].photos.map(({ blob }) => blob);
const carousel = (link) =>
  `<gx:Carousel><gx:Image><gx:ImageUrl>${link}</gx:ImageUrl></gx:Image></gx:Carousel>`;

describe.each([
  [html('<IMG SRC=files/A.JPG>'), 'files/a.jpg'],
  [html("<img\nalt='a > b' src='./files/a b.jpg'/>"), 'files/a b.jpg'],
  [html('<img data-src="x" alt="see src=y" src="a&amp;b.jpg">'), 'a&b.jpg'],
  [html('<img src="files%5C%C4%85.jpg">'), 'files/a\u0328.jpg'],
  [html('<img src="100%.jpg">'), '100%.jpg'],
  [html('<a href="a.jpg"><img src="small.jpg"></a>'), 'a.jpg'],
  ['<description><p><img src="a.jpg"/></p></description>', 'a.jpg'],
  [carousel('files/a.jpg'), 'files/a.jpg'],
  ['<ExtendedData><lc:attachment>files/a.jpg</lc:attachment></ExtendedData>', 'files/a.jpg'],
])('the photo in %j', (inside, path) => {
  const entries = { [path]: 'photo', 'small.jpg': 'thumbnail' };
  const open = () => read(kml(point(inside)), entries);

  it('is found', async () => expect(blobsOf(await open())).toEqual(['photo']));

  it('outlasts a new description', async () => {
    const again = await read(await write(await open(), { description: 'One\ntwo' }), entries);
    expect([again.features[0].description, blobsOf(again)]).toEqual(['One\ntwo', ['photo']]);
  });

  it('can be removed', async () => {
    expect(blobsOf(await read(await write(await open(), { photos: [] }), entries))).toEqual([]);
  });
});

it.each([
  [carousel('data:image/png;base64,AQID\nBA=='), ['bytes:1 2 3 4']],
  [html('<img src="data:image/png;base64,AQIDBA%3D%3D">'), ['bytes:1 2 3 4']],
  [html('<img src="data:image/png;base64,!!!!">'), []],
  [html('<img src="https://example.org/a.jpg">'), []],
])('takes only sound pictures that the file embeds (%#)', async (inside, blobs) => {
  expect(blobsOf(await read(kml(point(inside))))).toEqual(blobs);
});
