import type { WmsSource } from '@core/wms/wmsSource';

import type { Sql } from '../database/sqlDatabase';

/** Oldest first, which is also the drawing order. */
export async function listWmsSources(sql: Sql): Promise<WmsSource[]> {
  const rows = await sql.all<Omit<WmsSource, 'enabled'> & { enabled: number }>(
    `SELECT id, url, layer, title, url_template AS urlTemplate, opacity, enabled, problem
     FROM wms_sources ORDER BY rowid`,
  );
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

export async function writeWmsSource(sql: Sql, source: WmsSource): Promise<void> {
  const { id, url, layer, title, urlTemplate, opacity, enabled, problem } = source;
  await sql.run(
    `INSERT INTO wms_sources (id, url, layer, title, url_template, opacity, enabled, problem)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET url = excluded.url, layer = excluded.layer,
       title = excluded.title,
       url_template = excluded.url_template, opacity = excluded.opacity,
       enabled = excluded.enabled, problem = excluded.problem`,
    [id, url, layer, title, urlTemplate, opacity, Number(enabled), problem],
  );
}

export async function dropWmsSource(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM wms_sources WHERE id = ?', [id]);
}
