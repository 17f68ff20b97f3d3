import type { Pace } from '../async/job';
import type { Attachments, DocumentOutput, StoredPlacemark } from '../document/documentTypes';
import { XML_DECLARATION } from '../xml/xmlText';
import { ArchiveContents } from './archiveContents';
import { KML_NAMESPACE, unpackFrame } from './kmlFrame';
import { SchemaPlan } from './patchFields';
import { PlacemarkPatcher } from './patchPlacemark';

const PIECE_LENGTH = 256 * 1024;

/** Cuts text for whoever encodes it, but never between the halves of a surrogate pair. */
function cutText(text: string): string[] {
  const pieces: string[] = [];
  for (let at = 0, end; at < text.length; at = end) {
    end = text.length - at < 2 * PIECE_LENGTH ? text.length : at + PIECE_LENGTH;
    if (text.charCodeAt(end - 1) >> 10 === 0x36) end++;
    pieces.push(text.slice(at, end));
  }
  return pieces;
}

/**
 * Writes a KML document: untouched text as it came, edits patched in, and added features last.
 * Returns the files that its archive must hold.
 */
export async function* writeKml(
  output: DocumentOutput,
  placemarks: AsyncIterable<StoredPlacemark[]>,
  pace: Pace,
): AsyncGenerator<string, Attachments> {
  const frame = unpackFrame(output.frame, output.name);
  const schemas = await SchemaPlan.create(frame, output);
  const archive = new ArchiveContents(output);
  const patcher = new PlacemarkPatcher(output, frame, schemas, archive, pace);
  let closing = frame.closing[0];
  let texts = [XML_DECLARATION, schemas.fillMarks(frame.opening)];
  let length = 0;

  function add(lead: string | null, source: string): void {
    let before = lead;
    let text = source;
    if (before === null) {
      before = source ? `${closing}\n` : closing;
      closing = '';
      // A prefixed document's default namespace may be any, or none.
      if (frame.prefix) {
        text = source.replace(/^<Placemark(?![^>]*\sxmlns\s*=)/, `$& xmlns="${KML_NAMESPACE}"`);
      }
    }
    texts.push(schemas.fillMarks(before), text);
    length += before.length + text.length;
  }

  async function* flush(): AsyncGenerator<string> {
    const text = texts.join('');
    texts = [];
    length = 0;
    for (const piece of cutText(text)) {
      yield piece;
      await pace();
    }
  }

  for await (const batch of placemarks) {
    for (let index = 0; index < batch.length; index++) {
      const { lead, source, deleted, edit } = batch[index]!;
      if (deleted) add(lead, '');
      else if (!edit) add(lead, source!);
      else {
        add(lead, await patcher.patch(source, edit.content, edit.fields));
        await pace();
      }
      if (length > PIECE_LENGTH) yield* flush();
    }
  }
  add(closing + frame.closing[1], '');
  yield* flush();
  return archive.entries;
}
