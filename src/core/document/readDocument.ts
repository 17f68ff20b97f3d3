import type { Pace } from '../async/job';
import { readGpx } from '../gpx/readGpx';
import { KmlReader } from '../kml/readKml';
import { streamXmlEvents } from '../xml/readXml';
import { XmlScanner, type XmlEvent } from '../xml/xmlScanner';
import { DOCUMENT_RULES } from './documentRules';
import type { DocumentInput, DocumentSummary, ReadFeature } from './documentTypes';

/** Reads KML or GPX, whichever the content is, and yields its features in batches. */
export async function* readDocument(
  input: DocumentInput,
  pace: Pace,
): AsyncGenerator<ReadFeature[], DocumentSummary> {
  const budget = { bytesRead: 0, pace };
  const scanner = new XmlScanner(DOCUMENT_RULES);
  const rest = streamXmlEvents(() => input.open(), scanner, budget);
  try {
    const first = (await rest.next()).value as XmlEvent[];
    const batches = (async function* () {
      yield first;
      yield* rest;
    })();
    const root = first[0]!;
    if (root.kind === 'open' && root.element.name === 'gpx') return yield* readGpx(batches);
    return yield* new KmlReader(input, budget).read(batches, scanner);
  } finally {
    await rest.return(undefined);
  }
}
