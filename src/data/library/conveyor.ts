import { createCarrier } from '@core/kml/carryPlacemark';
import type { BlobHash, MetaValues } from '@core/model/feature';
import { joinFields } from '@core/model/fieldLists';

import type { Sql } from '../database/sqlDatabase';
import { addAttachments, readDocumentHead, writeFields, type DocumentId } from './documentRows';
import type { SourcedFeature } from './featurePages';
import { insertRows, type NewRow } from './featureRows';

/** Appends features of one document to another, inside the caller's transaction. */
export type Conveyor = (tx: Sql, features: SourcedFeature[]) => Promise<void>;

export interface Carrying {
  /** The feature as a row of the target document. */
  rowOf(feature: SourcedFeature): NewRow;
  /** The attachments that those rows use, which the target must get too. */
  carried: Map<string, BlobHash>;
}

/**
 * Prepares to copy features with their styles and attachments, and adds the source's fields to the
 * target: all of them, or only those that `onlyValues` fills.
 */
export async function prepareCarrying(
  sql: Sql,
  fromId: DocumentId,
  toId: DocumentId,
  onlyValues?: MetaValues,
): Promise<Carrying> {
  const from = await readDocumentHead(sql, fromId);
  const to = await readDocumentHead(sql, toId);
  const fields = from.fields.filter(({ key }) => !onlyValues || Object.hasOwn(onlyValues, key));
  await writeFields(sql, toId, joinFields(to.fields, fields));

  // Paths that differ only in case are one file once the archive is unpacked on Windows or macOS.
  const taken = new Map([...to.attachments].map(([path, blob]) => [path.toLowerCase(), blob]));
  const carried = new Map<string, BlobHash>();
  const carry = createCarrier(from.frame, from.attachments, (path) => {
    const blob = from.attachments.get(path);
    if (!blob) return path;
    const isFree = (taken.get(path.toLowerCase()) ?? blob) === blob;
    const newPath = isFree ? path : `${blob.slice(0, 12)}/${path}`;
    taken.set(newPath.toLowerCase(), blob);
    carried.set(newPath, blob);
    return newPath;
  });

  const rowOf = (feature: SourcedFeature): NewRow => {
    if (feature.source === null) return feature;
    const { source, stale } = carry(feature.source);
    return { ...feature, source, edited: [...new Set([...feature.edited, ...stale])] };
  };
  return { rowOf, carried };
}

export async function openConveyor(...args: Parameters<typeof prepareCarrying>): Promise<Conveyor> {
  const { rowOf, carried } = await prepareCarrying(...args);
  const [, , toId] = args;
  return async (tx, features) => {
    await insertRows(tx, toId, features.map(rowOf));
    await addAttachments(tx, toId, carried);
    carried.clear();
  };
}
