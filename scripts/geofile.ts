import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { measureGeometry } from '@core/geometry/measure';
import { AppError } from '@core/model/appError';
import type { MetaValues } from '@core/model/feature';
import type { FileFormat } from '@core/model/library';
import { nameFromFileName } from '@core/model/names';
import { updateFeature } from '@data/library/featureActions';
import { pageFeatures } from '@data/library/featurePages';
import { listFeatures } from '@data/library/featureQueries';
import type { StoredFile } from '@data/library/fileRows';
import type { Library } from '@data/library/libraryHandle';
import { openLibrary } from '@data/library/openLibrary';
import { openNodeBlobs, sourceOfPath } from '@data/node/nodeBlobs';
import { openNodeConnection } from '@data/node/nodeConnection';
import { exportFile } from '@data/transfer/exportFile';
import { finishImport, stageImport } from '@data/transfer/importFile';

const USAGE = `Usage:
  geofile inspect FILE...
  geofile export --format kml|kmz|gpx --out DIR [--recolor '#RRGGBBAA'] FILE...`;

/** Works on one imported file, and gives what to print for it. */
type Task = (library: Library, file: StoredFile, path: string) => Promise<object>;

const inspect: Task = async (library, file) => {
  const counts = { points: 0, lines: 0, polygons: 0, holes: 0, lengthM: 0, photos: 0 };
  const each = { names: [] as string[], colors: [] as string[], meta: [] as MetaValues[] };
  for await (const page of pageFeatures(library.db, file.documentId)) {
    for (const { geometry, photos, name, color, meta } of page) {
      for (const part of geometry) {
        counts[`${part.kind}s`]++;
        counts.holes += part.holes.length;
      }
      counts.lengthM += measureGeometry(geometry).lengthM;
      counts.photos += photos.length;
      each.names.push(name);
      each.colors.push(color);
      each.meta.push(meta);
    }
  }
  return { placemarks: file.featureCount, ...counts, ...each };
};

function exportTo(folder: string, format: FileFormat, color: string | undefined): Task {
  return async (library, file, path) => {
    const [first] = await listFeatures(library, file.id, 0, 1);
    if (color && first && file.editable) await updateFeature(library, first, { color });
    const written = join(folder, `${basename(path)}.${format}`);
    await mkdir(folder, { recursive: true });
    await pipeline((await exportFile(library, file.id, format)).bytes, createWriteStream(written));
    return { written };
  };
}

/** npm runs a script in the project's root, and names the folder that it was called from. */
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

function readCommand(): { task: Task; paths: string[] } {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    options: { format: text, out: text, recolor: text },
    allowPositionals: true,
  });
  const [command, ...paths] = positionals;
  const { format, out, recolor } = values;
  if (paths.length === 0) throw new Error(USAGE);
  if (command === 'inspect') return { task: inspect, paths };
  const isFormat = format === 'kml' || format === 'kmz' || format === 'gpx';
  const isColor = recolor === undefined || /^#[0-9a-f]{8}$/i.test(recolor);
  if (command !== 'export' || !isFormat || !out || !isColor) throw new Error(USAGE);
  return { task: exportTo(fromCaller(out), format, recolor?.toUpperCase()), paths };
}

async function runOn(library: Library, task: Task, path: string): Promise<object> {
  try {
    const staged = await stageImport(library, await sourceOfPath(fromCaller(path)));
    const place = { name: nameFromFileName(basename(path)), folderId: null };
    return await task(library, await finishImport(library, staged, place), path);
  } catch (error) {
    process.exitCode = 1;
    const errorLine = error instanceof AppError ? error.details.line : undefined;
    return { error: (error as Error).message, errorLine };
  }
}

async function main(): Promise<void> {
  const { task, paths } = readCommand();
  const scratch = await mkdtemp(join(tmpdir(), 'geofile-'));
  try {
    for (const [index, path] of paths.entries()) {
      const connection = openNodeConnection(join(scratch, `${index}.db`));
      // Nothing outlives the command, so nothing needs to wait for the disk.
      await connection.script('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY');
      const blobs = await openNodeBlobs(join(scratch, `${index}`));
      const library = await openLibrary({ connection, blobs, newId: randomUUID, now: Date.now });
      console.log(JSON.stringify(await runOn(library, task, path)));
      connection.close();
    }
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
