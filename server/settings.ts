import { isIP } from 'node:net';

import { z } from 'zod';

const MB = 1_000_000;

export interface SignInNotice {
  email: string;
  code: string;
  link: string;
}

export interface ServerLimits {
  quotaBytes: number;
  uploadBytes: number;
  /** Per client address. */
  requestsPerMinute: number;
  /** Per client address, for requesting and for redeeming each. */
  signInsPerHour: number;
  /** Per mail address. */
  mailsPerHour: number;
  /** Per client address. */
  searchesPerMinute: number;
}

export const DEFAULT_LIMITS: ServerLimits = {
  quotaBytes: 5000 * MB,
  uploadBytes: 1100 * MB,
  requestsPerMinute: 60_000,
  signInsPerHour: 300,
  mailsPerHour: 10,
  searchesPerMinute: 120,
};

export interface ServerOptions {
  dataDir: string;
  /** By default, a free one. */
  port?: number;
  host?: string;
  /** The address under which users reach the server, for the link in the mail. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The proxies whose `X-Forwarded-For` is believed: addresses or ranges, comma-separated. */
  trustProxy?: string;
  /** The root of a Nominatim-compatible service. Without one, the bundled towns answer. */
  geocoderUrl?: string;
  /** A folder with the built web app. */
  webRoot?: string;
  limits?: Partial<ServerLimits>;
  /** Takes the place of the mail when there is no SMTP server. By default it is printed. */
  onSignIn?: (notice: SignInNotice) => void;
  log?: (line: string) => void;
  /** Milliseconds since 1970. */
  now?: () => number;
}

const webUrl = z.url({ protocol: /^https?$/ }).optional();
const limit = (fallback: number) => z.coerce.number().positive().default(fallback);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  PUBLIC_URL: webUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  GEOCODER_URL: webUrl,
  QUOTA_MB: limit(DEFAULT_LIMITS.quotaBytes / MB),
  MAX_UPLOAD_MB: limit(DEFAULT_LIMITS.uploadBytes / MB),
  REQUESTS_PER_MINUTE: limit(DEFAULT_LIMITS.requestsPerMinute),
});

export function readEnvironment(environment: Record<string, string | undefined>): ServerOptions {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const settings = parsed.data;
  return {
    dataDir: settings.DATA_DIR,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    trustProxy: settings.TRUST_PROXY,
    geocoderUrl: settings.GEOCODER_URL,
    limits: {
      quotaBytes: Math.round(settings.QUOTA_MB * MB),
      uploadBytes: Math.round(settings.MAX_UPLOAD_MB * MB),
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    },
  };
}

export function chooseHost({ host = '127.0.0.1', smtpUrl, publicUrl }: ServerOptions): string {
  const isLoopback =
    host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));
  if (!isLoopback && !(smtpUrl && publicUrl)) {
    throw new Error(`Set SMTP_URL and PUBLIC_URL to listen on ${host}, which is not loopback.`);
  }
  return host;
}
