import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { ByteStream } from '../bytes/byteSource';

const DECLARATION_BYTES = 200;
const SPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];
const PIECE_BYTES = 32 * 1024;

/** An XML file's text, in pieces that are quick to handle. */
export async function* decodeXmlText(stream: ByteStream): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  const start: number[] = [];
  const decodeStart = (): string => {
    const bytes = Uint8Array.from(start);
    const declaration = bytes.subarray(start.findIndex((byte) => !SPACE_BYTES.includes(byte)));
    decoder = new TextDecoder(
      getEncoding(declaration, { defaultEncoding: 'utf-8', maxBytes: DECLARATION_BYTES }),
    );
    return decoder.decode(bytes, { stream: true });
  };

  for await (const chunk of stream) {
    let at = 0;
    if (!decoder) {
      at = DECLARATION_BYTES - start.length;
      start.push(...chunk.subarray(0, at));
      if (start.length === DECLARATION_BYTES) yield decodeStart();
    }
    for (; decoder && at < chunk.length; at += PIECE_BYTES) {
      yield decoder.decode(chunk.subarray(at, at + PIECE_BYTES), { stream: true });
    }
  }
  if (!decoder) yield decodeStart();
  yield decoder!.decode();
}
