import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createPace } from '../async/job';
import { collectBytes, sourceOfBytes, streamBytes } from '../bytes/byteSource';
import { AppError } from '../model/appError';
import { openPackage } from './openPackage';
import { writeZip } from './writeZip';

const KML = strToU8('<kml/>');
const DATE = new Date(2027, 0, 6, 12, 30, 10);

async function unpack(bytes) {
  const { main, others } = await openPackage(sourceOfBytes(bytes));
  const files = {};
  for (const file of [main, ...others]) files[file.path] = await collectBytes(file.open());
  return files;
}

/** Rewrites a field of the last directory entry. */
function withField(zip, offset, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02', undefined, 'latin1') + offset);
  return bytes;
}

const refusal = (reason) => ({ code: `files:${reason}` });

describe('opening a package', () => {
  it('takes doc.kml, else the first KML that is no macOS decoy', async () => {
    const mainOf = async (files) => (await openPackage(sourceOfBytes(zipSync(files)))).main.path;
    expect(await mainOf({ 'a.kml': KML, 'doc.kml': KML })).toBe('doc.kml');
    expect(await mainOf({ '__MACOSX/._b.kml': KML, 'x/B.KML': KML, 'c.kml': KML })).toBe('x/B.KML');
  });

  it('keeps every path inside the archive', async () => {
    const paths = ['../../a.png', '/etc/b.png', 'C:\\x\\..\\c.png', './d//e.png', 'folder/'];
    const zip = zipSync({ 'doc.kml': KML, ...Object.fromEntries(paths.map((p) => [p, KML])) });
    expect(Object.keys(await unpack(zip))).toEqual([
      'doc.kml',
      'a.png',
      'etc/b.png',
      'x/c.png',
      'd/e.png',
    ]);
  });

  it('reads UTF-8 names that lack the flag', async () => {
    const zip = withField(zipSync({ 'doc.kml': KML, 'ąžuolas.jpg': [KML, { level: 0 }] }), 8, 0);
    expect(Object.keys(await unpack(zip))).toContain('ąžuolas.jpg');
  });

  it('reads a ZIP64 archive', async () => {
    const script = `import io, sys, zipfile
zipfile.ZIP64_LIMIT = 1
out = io.BytesIO()
with zipfile.ZipFile(out, 'w', 8) as z:
    z.writestr('a.txt', 'first')
    z.writestr('doc.kml', '<kml/>')
sys.stdout.buffer.write(out.getvalue())`;
    expect(strFromU8((await unpack(execFileSync('python3', ['-c', script])))['doc.kml'])).toBe(
      '<kml/>',
    );
  });

  it.each([
    ['noKml', () => zipSync({ 'a.txt': KML })],
    ['noKml', () => zipSync({})],
    ['damagedArchive', () => zipSync({ 'doc.kml': KML }).subarray(0, 40)],
    ['damagedArchive', () => withField(zipSync({ 'doc.kml': KML }), 16, 1)],
    ['lockedArchive', () => withField(zipSync({ 'doc.kml': KML }), 8, 1)],
    ['inflates', () => withField(zipSync({ 'doc.kml': new Uint8Array(2 ** 24) }), 24, 1000)],
    ['xmlTooLarge', () => withField(zipSync({ 'doc.kml': KML }), 24, 2 ** 28 + 1)],
    ['archiveTooLarge', () => withField(zipSync({ 'doc.kml': KML, 'a.jpg': KML }), 24, 2 ** 30)],
    [
      'tooManyEntries',
      () =>
        zipSync(Object.fromEntries(Array.from({ length: 20_001 }, (_, i) => [`${i}.kml`, KML])), {
          level: 0,
        }),
    ],
  ])('refuses with %s', async (reason, make) => {
    await expect(unpack(make())).rejects.toMatchObject(refusal(reason));
  });

  it('refuses oversized XML without reading it', async () => {
    const read = jest.fn(async (_, length) => new Uint8Array(length));
    await expect(openPackage({ size: 2 ** 28 + 1, read })).rejects.toMatchObject(
      refusal('xmlTooLarge'),
    );
    expect(read).toHaveBeenCalledTimes(1);
  });

  it('gives the true bytes or a clear error for any damage', async () => {
    const text = strToU8('<kml>'.padEnd(400, '<a>b</a>'));
    const zip = zipSync({ 'doc.kml': text, 'a.jpg': [text, { level: 0 }] }, { mtime: DATE });
    const change = fc.tuple(fc.integer({ min: 4, max: zip.length - 1 }), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 4 }), async (changes) => {
        const damaged = zip.slice();
        for (const [at, value] of changes) damaged[at] = value;
        const result = await unpack(damaged).catch((error) => error);
        if (result instanceof AppError) return;
        expect(Object.values(result).length).toBeGreaterThan(0);
        for (const bytes of Object.values(result)) expect(bytes).toEqual(text);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('writing an archive', () => {
  const write = (inputs) => collectBytes(writeZip(inputs, DATE, createPace()));

  it('gives another reader the same files', async () => {
    const content = fc.uint8Array({ maxLength: 70_000, size: 'max' });
    await fc.assert(
      fc.asyncProperty(content, content, content, async (a, b, c) => {
        const zip = await write([
          { path: 'doc.kml', stream: streamBytes(a), compress: true },
          { path: 'nuotraukos/ė.jpg', source: sourceOfBytes(b) },
          { path: 'c.kmz', stream: streamBytes(c), compress: false },
        ]);
        const expected = { 'doc.kml': a, 'nuotraukos/ė.jpg': b, 'c.kmz': c };
        for (const files of [unzipSync(zip), await unpack(zip)]) {
          expect(Object.keys(files)).toEqual(Object.keys(expected));
          for (const path in files) expect(Buffer.compare(files[path], expected[path])).toBe(0);
        }
      }),
      { seed: 2, numRuns: 8 },
    );
  });

  it('stores a photo undeflated, with its checksum and size before the data', async () => {
    const zip = Buffer.from(
      await write([{ path: 'a.jpg', source: sourceOfBytes(strToU8('123456789')) }]),
    );
    expect(zip.readUInt16LE(6) & 8).toBe(0);
    expect(zip.readUInt16LE(8)).toBe(0);
    expect(zip.readUInt32LE(14)).toBe(0xcbf43926);
    expect(zip.readUInt32LE(18)).toBe(9);
  });
});
