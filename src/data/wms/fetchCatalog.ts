import { streamBytes } from '@core/bytes/byteSource';
import { readCapabilities } from '@core/wms/capabilities';
import type { WmsCatalog, WmsProblem } from '@core/wms/wmsSource';
import { capabilitiesUrl } from '@core/wms/wmsUrls';
import { decodeXmlText } from '@core/xml/decodeText';

import { requestBytes } from '../network/requestBytes';

const TIMEOUT_MS = 30_000;
const LARGEST_DOCUMENT_BYTES = 10_000_000;

export async function fetchCatalog(serviceUrl: string): Promise<WmsCatalog | WmsProblem> {
  if (!serviceUrl.startsWith('https:')) return 'plainHttp';
  const reply = await requestBytes(capabilitiesUrl(serviceUrl), { timeoutMs: TIMEOUT_MS });
  if (!reply || reply.status === 429 || reply.status >= 500) return 'unreachable';
  if (reply.status === 401 || reply.status === 403) return 'refused';
  if (reply.bytes.length > LARGEST_DOCUMENT_BYTES) return 'tooLarge';
  let xml = '';
  for await (const text of decodeXmlText(streamBytes(reply.bytes))) xml += text;
  return (await readCapabilities(xml)) ?? 'notWms';
}
