export const OFFLINE_TABLES = `
  CREATE TABLE offline_regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    url_template TEXT NOT NULL,
    shelf_id TEXT NOT NULL,
    bbox TEXT NOT NULL,
    min_zoom INTEGER NOT NULL,
    max_zoom INTEGER NOT NULL,
    tile_count INTEGER NOT NULL,
    done_count INTEGER NOT NULL DEFAULT 0,
    absent_count INTEGER NOT NULL DEFAULT 0,
    bytes INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'queued'
      CHECK (state IN ('queued', 'downloading', 'ready', 'failed', 'deleted')),
    problem TEXT
  );
`;
