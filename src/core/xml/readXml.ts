import type { Pace } from '../async/job';
import type { ByteStream } from '../bytes/byteSource';
import { malformedAt, READ_LIMITS, refuseFile } from '../document/readErrors';
import { decodeXmlText } from './decodeText';
import { runAtOnce, type Steps } from './steps';
import {
  XmlFault,
  XmlScanner,
  type ScanRules,
  type WholeElement,
  type XmlEvent,
} from './xmlScanner';
import type { XmlElement } from './xmlTree';

const PIECE_LENGTH = 16 * 1024;

const ONE_ELEMENT: ScanRules = {
  containers: new Set(),
  isRoot: () => true,
  mendNamespace: (uri) => uri,
};

/** Shared by the documents of one import. */
export interface XmlBudget {
  bytesRead: number;
  pace: Pace;
}

async function* withinBudget(stream: ByteStream, budget: XmlBudget): ByteStream {
  for await (const chunk of stream) {
    budget.bytesRead += chunk.length;
    if (budget.bytesRead > READ_LIMITS.xmlBytes) throw refuseFile('xmlTooLarge');
    yield chunk;
  }
}

/** Reading the file a second time spares every sound file the counting. */
async function lineAt(stream: ByteStream, offset: number, pace: Pace): Promise<number> {
  let line = 1;
  let remaining = offset;
  let afterReturn = false;
  for await (const piece of decodeXmlText(stream)) {
    const text = piece.slice(afterReturn && piece[0] === '\n' ? 1 : 0, remaining);
    line += text.match(/\r\n?|\n/g)?.length ?? 0;
    if (piece) afterReturn = piece.endsWith('\r');
    remaining -= piece.length;
    if (remaining <= 0) break;
    await pace();
  }
  return line;
}

/** Runs a file through a scanner. Broken structure is refused with its line. */
export async function* streamXmlEvents(
  open: () => ByteStream,
  scanner: XmlScanner,
  budget: XmlBudget,
): AsyncGenerator<XmlEvent[]> {
  try {
    for await (const piece of decodeXmlText(withinBudget(open(), budget))) {
      const events = scanner.feed(piece, false);
      await budget.pace();
      if (events.length > 0) yield events;
    }
    yield scanner.feed('', true);
  } catch (error) {
    if (!(error instanceof XmlFault)) throw error;
    throw malformedAt(await lineAt(open(), error.offset, budget.pace));
  }
}

export function elementOf(whole: WholeElement): XmlElement {
  return whole.layout.build(whole.values);
}

/** Parses the text of one well-formed element, however long. */
export function* parseInSteps(source: string): Steps<XmlElement> {
  const scanner = new XmlScanner(ONE_ELEMENT);
  let at = 0;
  for (; at + PIECE_LENGTH < source.length; at += PIECE_LENGTH) {
    scanner.feed(source.slice(at, at + PIECE_LENGTH), false);
    yield;
  }
  return elementOf(scanner.feed(source.slice(at), true)[0] as WholeElement);
}

export function parseElement(source: string): XmlElement {
  return runAtOnce(parseInSteps(source));
}
