import type { StoredPlacemark } from '@core/document/documentTypes';
import type {
  DrawableFeature,
  Feature,
  FeatureContent,
  FeatureField,
  IconId,
  MetaValues,
  Photo,
} from '@core/model/feature';
import type { FeatureKind, Geometry } from '@core/model/geometry';
import { createGeometryUnpacker } from '@core/model/packGeometry';

import type { Sql, SqlValue } from '../database/sqlDatabase';
import type { DocumentId } from './documentRows';

/** A feature of a document, which may or may not be attached to a file. */
export type DocumentFeature = Omit<Feature, 'fileId'>;

export interface SourcedFeature extends DocumentFeature {
  source: string | null;
  edited: FeatureField[];
}

/** A condition on the `features` table. */
export interface RowFilter {
  where: string;
  params?: SqlValue[];
}

/** The columns to read, and what to make of them. */
interface Projection<Row extends unknown[], T> {
  columns: string;
  geometry: string;
  pageRows: number;
  build(row: Row, nextGeometry: () => Geometry): T;
}

const ALL_ROWS: RowFilter = { where: 'TRUE' };
const LIVE_ROWS: RowFilter = { where: 'NOT deleted' };

/**
 * Crossing from SQLite to JavaScript costs more per value than per byte, so a page comes as one
 * JSON text and one blob of geometry.
 */
async function* readPages<Row extends unknown[], T>(
  sql: Sql,
  documentId: DocumentId,
  { where, params = [] }: RowFilter,
  { columns, geometry, pageRows, build }: Projection<Row, T>,
): AsyncGenerator<T[]> {
  for (let after = 0; ;) {
    const [page] = await sql.all<{ last: number | null; rows: string; bytes: Uint8Array | null }>(
      `SELECT max(key) AS last, json_group_array(json_array(${columns})) AS rows,
         CAST(group_concat(${geometry}, '') AS BLOB) AS bytes
       FROM (SELECT * FROM features WHERE document_id = ? AND key > ? AND (${where})
             ORDER BY key LIMIT ${pageRows}) AS page`,
      [documentId, after, ...params],
    );
    if (!page?.last) return;
    const nextGeometry = createGeometryUnpacker(page.bytes ?? new Uint8Array(0));
    const rows = JSON.parse(page.rows) as Row[];
    yield rows.map((row) => build(row, nextGeometry));
    if (rows.length < pageRows) return;
    after = page.last;
  }
}

const sourceColumn = (name: 'lead' | 'source'): string =>
  `(SELECT ${name} FROM feature_sources WHERE key = page.key)`;

const CONTENT_COLUMNS = 'name, description, color, icon_id, json(meta), json(photos)';
type ContentRow = [string, string, string, IconId | null, MetaValues, Photo[]];

function buildContent(row: ContentRow, geometry: Geometry): FeatureContent {
  const [name, description, color, iconId, meta, photos] = row;
  return { name, description, color, iconId, meta, photos, geometry };
}

type FeatureRow = [string, FeatureKind, number, ContentRow];

const FEATURES: Projection<FeatureRow, DocumentFeature> = {
  columns: `id, kind, created_at, json_array(${CONTENT_COLUMNS})`,
  geometry: 'geometry',
  pageRows: 500,
  build: ([id, kind, createdAt, content], nextGeometry) =>
    Object.assign(buildContent(content, nextGeometry()), { id, kind, createdAt }),
};

/** The features that are not deleted, in document order. */
export function pageFeatures(
  sql: Sql,
  documentId: DocumentId,
  filter = ALL_ROWS,
): AsyncGenerator<DocumentFeature[]> {
  const where = `NOT deleted AND (${filter.where})`;
  return readPages(sql, documentId, { ...filter, where }, FEATURES);
}

/** Features with their source text, for copying into another document. */
export function pageSourcedFeatures(
  sql: Sql,
  documentId: DocumentId,
  filter = LIVE_ROWS,
): AsyncGenerator<SourcedFeature[]> {
  return readPages<[FeatureRow, string | null, FeatureField[]], SourcedFeature>(
    sql,
    documentId,
    filter,
    {
      ...FEATURES,
      columns: `json_array(${FEATURES.columns}), ${sourceColumn('source')}, json(edited)`,
      pageRows: 200,
      build: ([feature, source, edited], nextGeometry) =>
        Object.assign(FEATURES.build(feature, nextGeometry), { source, edited }),
    },
  );
}

export function pageDrawables(
  sql: Sql,
  documentId: DocumentId,
  fileId: string,
): AsyncGenerator<DrawableFeature[]> {
  return readPages<[string, FeatureKind, string, string, IconId | null], DrawableFeature>(
    sql,
    documentId,
    LIVE_ROWS,
    {
      columns: 'id, kind, name, color, icon_id',
      geometry: 'geometry',
      pageRows: 2500,
      build: ([id, kind, name, color, iconId], nextGeometry) => {
        return { fileId, id, kind, name, color, iconId, geometry: nextGeometry() };
      },
    },
  );
}

type PlacemarkRow = [string | null, string | null, number, [FeatureField[], ContentRow] | null];

/** Everything that the KML writer needs. Content is read only where the source text is stale. */
export function pagePlacemarks(
  sql: Sql,
  documentId: DocumentId,
): AsyncGenerator<StoredPlacemark[]> {
  const stale = `NOT deleted AND (edited != '[]' OR ${sourceColumn('source')} IS NULL)`;
  return readPages<PlacemarkRow, StoredPlacemark>(sql, documentId, ALL_ROWS, {
    columns: `${sourceColumn('lead')}, ${sourceColumn('source')}, deleted,
      CASE WHEN ${stale} THEN json_array(json(edited), json_array(${CONTENT_COLUMNS})) END`,
    geometry: `CASE WHEN ${stale} THEN geometry END`,
    pageRows: 200,
    build: ([lead, source, deleted, edit], nextGeometry) => ({
      lead,
      source,
      deleted: deleted === 1,
      edit: edit && { fields: edit[0], content: buildContent(edit[1], nextGeometry()) },
    }),
  });
}

export async function findFeature(
  sql: Sql,
  documentId: DocumentId,
  id: string,
): Promise<DocumentFeature | null> {
  for await (const [feature] of pageFeatures(sql, documentId, byId(documentId, id))) {
    return feature ?? null;
  }
  return null;
}

/** Naming the row by its key keeps the planner from walking the document in order. */
export function byId(documentId: DocumentId, id: string): RowFilter {
  return {
    where: 'key = (SELECT key FROM features WHERE document_id = ? AND id = ? AND NOT deleted)',
    params: [documentId, id],
  };
}
