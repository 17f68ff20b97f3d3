import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runTool } from './runTool';

export const WEB_DIR = path.join(PROJECT_ROOT, 'dist', 'web');

const INPUT_FOLDERS = ['app', 'src', 'assets', 'public'];
const INPUT_FILES = /^(index\.ts|.*\.config\.[jt]s|package.*\.json|\.env.*)$/;
const NOT_BUNDLED = /\.test\.tsx?$|[\\/](testing|fixtures)[\\/]/;

// Metro does not bundle workers, so the map loads this one from the web root.
const MAP_WORKER = 'maplibre-gl-worker.mjs';

function fingerprintInputs(env: NodeJS.ProcessEnv): string {
  const files = [
    ...readdirSync(PROJECT_ROOT).filter((name) => INPUT_FILES.test(name)),
    ...INPUT_FOLDERS.flatMap((folder) =>
      readdirSync(path.join(PROJECT_ROOT, folder), { recursive: true, encoding: 'utf8' }).map(
        (name) => path.join(folder, name),
      ),
    ),
  ];
  const hash = createHash('sha256');
  for (const name of files.filter((file) => !NOT_BUNDLED.test(file)).sort()) {
    const file = path.join(PROJECT_ROOT, name);
    if (statSync(file).isFile()) hash.update(name).update(readFileSync(file));
  }
  const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Exports the web app, unless the folder already holds a build of the same sources and settings. */
export function buildWeb(outputDir = WEB_DIR, settings: Record<string, string> = {}): void {
  cpSync(
    require.resolve(`maplibre-gl/dist/${MAP_WORKER}`),
    path.join(PROJECT_ROOT, 'public', MAP_WORKER),
  );
  const env = { ...process.env, ...settings };
  const fingerprint = fingerprintInputs(env);
  const stamp = `${outputDir}.stamp`;
  const built = existsSync(path.join(outputDir, 'index.html')) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === fingerprint) return;

  runTool('expo/bin/cli', ['export', '--platform', 'web', '--output-dir', outputDir], { env });
  writeFileSync(stamp, fingerprint);
}
