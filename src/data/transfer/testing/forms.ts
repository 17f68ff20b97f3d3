import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../fixtures/forms');

/** One small file for each way that ordinary files get misread, with its right values. */
export const FORMS = Object.entries(
  JSON.parse(readFileSync(join(FOLDER, 'expected.json'), 'utf8')),
).map(([name, { kind, ...expected }]) => ({
  name,
  kind,
  expected,
  bytes: new Uint8Array(readFileSync(join(FOLDER, name))),
}));
