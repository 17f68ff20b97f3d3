import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { SUPERSEDED_LIFE_MS } from '../../src/core/backupApi/ledger';
import type { Revision } from '../../src/core/backupApi/manifest';
import {
  createEntry,
  createKmlEntry,
  deleteEntry,
  reviseEntry,
  uploadBlob,
} from '../../src/core/backupApi/testing/entryWrites';
import { SIDE_PART } from '../../src/core/document/partNames';
import { serversPerTest } from '../testing/testServer';
import type { TestAccount } from '../testing/testClient';

const start = serversPerTest();

const kml = (name: string) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>${name}</name><Point><coordinates>25,54</coordinates></Point></Placemark></kml>`;
const GPX = '<gpx version="1.1"><wpt lat="54" lon="25"><name>Ąžuolas</name></wpt></gpx>';

function zipOf(files: Record<string, string>): Uint8Array<ArrayBuffer> {
  const entries = Object.entries(files).map(([path, text]) => [path, strToU8(text)]);
  return new Uint8Array(zipSync(Object.fromEntries(entries)));
}

async function unzip(answer: Response): Promise<[string, string][]> {
  const files = unzipSync(new Uint8Array(await answer.arrayBuffer()));
  return Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]);
}

function put(account: TestAccount, path: string, body: BodyInit, over?: Revision) {
  const headers: HeadersInit = over ? { 'if-match': `"${over.rev}"` } : { 'if-none-match': '*' };
  return account.call(path, { method: 'PUT', body, headers });
}

it.each([
  ['kml', kml('Oak'), 'application/vnd.google-earth.kml+xml'],
  ['gpx', GPX, 'application/gpx+xml'],
])('judges a whole %s by its content, and gives its bytes back', async (format, text, type) => {
  const account = await (await start()).signIn();
  expect(await (await put(account, '/files/a', text)).json()).toMatchObject({ format, name: 'a' });
  const answer = await account.call('/files/a');
  expect([answer.headers.get('content-type'), await answer.text()]).toEqual([type, text]);
});

it('splits a KMZ into parts, and joins them with the document first', async () => {
  const account = await (await start()).signIn();
  const kmz = zipOf({ 'map/files/a.jpg': 'photo', 'map/main.kml': kml('Oak'), '.DS_Store': '' });
  const { format, parts } = await (await put(account, '/files/a', kmz)).json();
  expect([format, Object.keys(parts).sort()]).toEqual(['kmz', ['doc.kml', 'files/a.jpg']]);
  expect(await unzip(await account.call('/files/a'))).toEqual([
    ['doc.kml', kml('Oak')],
    ['files/a.jpg', 'photo'],
  ]);
});

it('leaves the side part out, and makes a KMZ of a KML that has photos', async () => {
  const { remote, call } = await (await start()).signIn();
  const [main, side] = [await uploadBlob(remote, kml('Oak')), await uploadBlob(remote, '{}')];
  const parts = { 'doc.kml': main, [SIDE_PART]: side };
  const file = await createEntry(remote, { format: 'kml', parts });
  expect(await (await call(`/files/${file.id}`)).text()).toBe(kml('Oak'));
  await reviseEntry(remote, file, { parts: { ...parts, 'a.jpg': await uploadBlob(remote, 'a') } });
  const files = await unzip(await call(`/files/${file.id}`));
  expect(files.map(([path]) => path)).toEqual(['doc.kml', 'a.jpg']);
});

it('replaces content under the same name and folder, and repeats a known rev', async () => {
  const account = await (await start()).signIn();
  const { id: parentId } = await createEntry(account.remote);
  const created = await put(account, `/files/a?name=Stand&parentId=${parentId}`, kml('One'));
  const first: Revision = await created.json();
  const second = await (await put(account, '/files/a?rev=two', kml('Two'), first)).json();
  expect(second).toMatchObject({ name: 'Stand', parentId, rev: 'two' });
  expect(await (await put(account, '/files/a?rev=two', kml('Two'), first)).json()).toEqual(second);
  expect((await put(account, '/files/a', kml('Late'), first)).status).toBe(412);
  expect(await (await account.call(`/files/a?rev=${first.rev}`)).text()).toBe(kml('One'));
});

it.each([
  ['', 'The file is empty'],
  ['<html><script>1</script></html>', 'This is not a KML, KMZ or GPX file'],
  ['<kml>\n<Placemark>\n</kml>', 'Could not read file: line 3'],
  [zipOf({ 'a.txt': 'a' }), 'The archive holds no KML file'],
])('refuses what the app could not import, and stores none of it (%#)', async (body, message) => {
  const account = await (await start()).signIn();
  expect(await (await put(account, '/files/a', body)).json()).toEqual({
    error: 'unreadable',
    message,
  });
  expect(await (await account.call('/account')).json()).toMatchObject({ usedBytes: 0 });
});

it('holds what an archive unpacks to against the quota', async () => {
  const account = await (await start({ limits: { quotaBytes: 100_000 } })).signIn();
  const kmz = zipOf({ 'doc.kml': kml('Oak'), 'a.bin': '0'.repeat(2_000_000) });
  expect((await put(account, '/files/a', kmz)).status).toBe(507);
});

it("keeps a file's name as text in the download's header", async () => {
  const { remote, call } = await (await start()).signIn();
  const { id } = await createKmlEntry(remote, kml('Oak'), { name: `../Ą "b'\r\nX: 1` });
  const disposition = (await call(`/files/${id}`)).headers.get('content-disposition');
  expect(disposition).toMatch(/^attachment; filename\*=UTF-8''_[\w%.-]*%C4%84[\w%.-]*\.kml$/);
});

it('says why there is nothing to download', async () => {
  const server = await start();
  const { remote, call } = await server.signIn();
  const file = await createKmlEntry(remote, kml('Oak'));
  const stranger = await server.signIn('stranger@example.com');
  expect((await stranger.call(`/files/${file.id}`)).status).toBe(404);
  await deleteEntry(remote, file);
  expect((await call(`/files/${file.id}`)).status).toBe(404);
  expect((await call(`/files/${file.id}?rev=${file.rev}`)).status).toBe(200);
  server.now += SUPERSEDED_LIFE_MS + 1000;
  await server.running.sweep();
  expect((await call(`/files/${file.id}?rev=${file.rev}`)).status).toBe(410);
});
