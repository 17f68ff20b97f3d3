import type { Delivery, Destination, OutgoingFile } from './sharingTypes';

const DOWNLOAD_GRACE_MS = 60_000;

/** Browsers refuse to share map files, so both destinations are a download. */
export async function deliverFile(outgoing: OutgoingFile, _to: Destination): Promise<Delivery> {
  // The browser moves blobs to disk as they pile up, which it cannot do with arrays.
  const parts: Blob[] = [];
  for await (const chunk of outgoing.bytes) parts.push(new Blob([chunk as BlobPart]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: outgoing.mimeType }));
  link.download = outgoing.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'saved';
}
