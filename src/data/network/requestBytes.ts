import axios, { isAxiosError, isCancel } from 'axios';

import { USER_AGENT } from '../userAgent';

export interface ByteReply {
  status: number;
  bytes: Uint8Array;
  retryAfter: string | undefined;
}

/** A GET to somebody else's map server. Resolves to any answer, or to null where none came. */
export async function requestBytes(
  url: string,
  options: { timeoutMs: number; signal?: AbortSignal },
): Promise<ByteReply | null> {
  try {
    const { status, data, headers } = await axios.get<ArrayBuffer | null>(url, {
      responseType: 'arraybuffer',
      timeout: options.timeoutMs,
      signal: options.signal,
      validateStatus: null,
      // Browsers keep their own name. Axios would otherwise ask for JSON.
      headers: { Accept: '*/*', 'User-Agent': globalThis.document ? undefined : USER_AGENT },
    });
    return { status, bytes: new Uint8Array(data ?? []), retryAfter: headers['retry-after'] };
  } catch (error) {
    if (isAxiosError(error) || isCancel(error)) return null;
    throw error;
  }
}
