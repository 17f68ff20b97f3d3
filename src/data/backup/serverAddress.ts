import { backupError } from './backupErrors';

const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** The address without a trailing slash. Plain http would expose the token, so it is for local networks only. */
export function parseServerAddress(typed: string): string {
  const text = typed.trim();
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    throw backupError('badAddress');
  }
  const extras = url.username + url.password + url.search + url.hash;
  if (!/^https?:$/.test(url.protocol) || extras || /\s/.test(text)) throw backupError('badAddress');
  if (url.protocol === 'http:' && !LOCAL_HOST.test(url.hostname)) {
    throw backupError('insecureAddress');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
