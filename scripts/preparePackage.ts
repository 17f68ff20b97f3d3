import { buildWeb } from './webBuild';

// npm runs this before it packs a tarball or installs from git, but also after `npm ci`, where
// nothing needs the build yet.
if (process.env.npm_command !== 'ci') {
  buildWeb();
  void import('./buildServer');
}
