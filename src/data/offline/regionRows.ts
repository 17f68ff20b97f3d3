import { AppError } from '@core/model/appError';
import { MAX_REGION_TILES, tilesOfArea, type RegionArea } from '@core/offline/regionTiles';
import type { DownloadProblem, DownloadProgress, SavedRegion } from '@core/offline/savedRegion';
import { findTileUrlProblem } from '@core/offline/tileServerUrl';

import type { Sql } from '../database/sqlDatabase';

export type RegionRequest = RegionArea & Pick<SavedRegion, 'name' | 'urlTemplate'>;

/** Oldest first, which is the order of the queue. */
export async function listRegions(sql: Sql): Promise<SavedRegion[]> {
  const rows = await sql.all<Omit<SavedRegion, 'bbox'> & { bbox: string }>(
    `SELECT id, name, url_template AS urlTemplate, shelf_id AS shelfId, bbox, min_zoom AS minZoom,
       max_zoom AS maxZoom, tile_count AS tileCount, done_count AS doneCount,
       absent_count AS absentCount, bytes, state, problem
     FROM offline_regions ORDER BY rowid`,
  );
  return rows.map((row) => ({ ...row, bbox: JSON.parse(row.bbox) }));
}

export async function insertRegion(sql: Sql, id: string, request: RegionRequest): Promise<void> {
  const { name, urlTemplate, bbox, minZoom, maxZoom } = request;
  const { count } = tilesOfArea(request);
  if (count > MAX_REGION_TILES) {
    throw new AppError('offline:tooManyTiles', 'The area has too many tiles', {
      limit: MAX_REGION_TILES,
    });
  }
  const problem = findTileUrlProblem(urlTemplate);
  if (problem) throw new AppError(`offline:${problem}`, `Unusable tile address: ${problem}`);
  await sql.run(
    `INSERT INTO offline_regions
       (id, name, url_template, bbox, min_zoom, max_zoom, tile_count, shelf_id)
     VALUES (?, ?, ?, ?, ?, ?, ?,
       COALESCE((SELECT shelf_id FROM offline_regions WHERE url_template = ?), ?))`,
    [id, name, urlTemplate, JSON.stringify(bbox), minZoom, maxZoom, count, urlTemplate, id],
  );
}

/** A deleted region stays deleted, whatever its download still reports. */
export async function setRegionState(
  sql: Sql,
  id: string,
  state: SavedRegion['state'],
  problem: DownloadProblem | null = null,
): Promise<void> {
  await sql.run(
    `UPDATE offline_regions SET state = ?, problem = ? WHERE id = ? AND state <> 'deleted'`,
    [state, problem, id],
  );
}

export async function setRegionProgress(
  sql: Sql,
  id: string,
  { doneCount, absentCount, bytes }: DownloadProgress,
): Promise<void> {
  await sql.run(
    'UPDATE offline_regions SET done_count = ?, absent_count = ?, bytes = ? WHERE id = ?',
    [doneCount, absentCount, bytes, id],
  );
}

export async function dropRegionRow(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM offline_regions WHERE id = ?', [id]);
}
