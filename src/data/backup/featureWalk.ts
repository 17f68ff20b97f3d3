import type { Pace } from '@core/async/job';
import type { FeatureVersions } from '@core/sync/mergeFeatures';

import type { Sql } from '../database/sqlDatabase';
import type { DocumentId } from '../library/documentRows';
import { pageFeatures } from '../library/featurePages';
import type { DocumentFeature, RowFilter } from '../library/featurePages';

type Side = keyof FeatureVersions;

export interface MatchedFeature extends FeatureVersions {
  id: string;
}

const SIDES: Side[] = ['remote', 'local', 'base'];

/** Every feature id of three documents once, with its version in each, a page at a time. */
export async function* walkFeatures(
  sql: Sql,
  documents: Record<Side, DocumentId | null>,
  pace: Pace,
): AsyncGenerator<MatchedFeature[]> {
  for (const [index, side] of SIDES.entries()) {
    const documentId = documents[side];
    if (documentId === null) continue;
    const unseen =
      index === 0 ? undefined : absentFrom(SIDES.slice(0, index).map((s) => documents[s]));
    for await (const page of pageFeatures(sql, documentId, unseen)) {
      const matches = new Map<string, MatchedFeature>();
      const note = (from: Side, feature: DocumentFeature): void => {
        const { id } = feature;
        const match = matches.get(id) ?? { id, base: null, local: null, remote: null };
        matches.set(id, { ...match, [from]: feature });
      };
      for (const feature of page) note(side, feature);
      for (const other of SIDES.slice(index + 1)) {
        await pace();
        const otherId = documents[other];
        if (otherId === null) continue;
        for await (const found of pageFeatures(
          sql,
          otherId,
          withIds(otherId, [...matches.keys()]),
        )) {
          for (const feature of found) note(other, feature);
        }
      }
      await pace();
      yield [...matches.values()];
    }
  }
}

export function withIds(documentId: DocumentId, ids: string[]): RowFilter {
  return {
    where: `key IN (SELECT key FROM features
                    WHERE document_id = ? AND id IN (SELECT value FROM json_each(?)))`,
    params: [documentId, JSON.stringify(ids)],
  };
}

/** Deleted rows count as present, so a merge may delete features while it walks. */
function absentFrom(documentIds: (DocumentId | null)[]): RowFilter {
  return {
    where: `NOT EXISTS (SELECT 1 FROM features AS other
                        WHERE other.document_id IN (${documentIds.map(() => '?')}) AND other.id = features.id)`,
    params: documentIds,
  };
}
