import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeBlobs } from '../node/nodeBlobs';
import { openNodeConnection } from '../node/nodeConnection';
import { openTestLibrary } from '../testing/testLibrary';
import { readStoredContents } from './testing/storedContents';

// Each folder was written by a release, and is never written again.
const FIXTURES = join(__dirname, 'fixtures');

const tablesOf = (sql) =>
  sql.all(`SELECT master.name AS owner, info.* FROM sqlite_schema AS master,
    pragma_table_info(master.name) AS info ORDER BY owner, info.name`);

describe.each(readdirSync(FIXTURES))('a library written by %s', (release) => {
  let folder, connection, library;
  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'released-'));
    cpSync(join(FIXTURES, release), folder, { recursive: true });
    connection = openNodeConnection(join(folder, 'library.db'));
    library = await openTestLibrary({
      connection,
      blobs: await openNodeBlobs(join(folder, 'blobs')),
    });
    await library.sweep();
  });
  afterAll(() => {
    connection.close();
    rmSync(folder, { recursive: true });
  });

  it('opens whole', async () => {
    const expected = JSON.parse(readFileSync(join(folder, 'contents.json'), 'utf8'));
    expect(await readStoredContents(library)).toMatchObject(expected);
  });

  it('ends up with the tables of a new library', async () => {
    expect(await tablesOf(library.db)).toEqual(await tablesOf((await openTestLibrary()).db));
  });
});
