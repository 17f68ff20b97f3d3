export const BACKUP_TABLES = `
-- The one server and account that the entries below belong to.
CREATE TABLE backup_account (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  server TEXT NOT NULL,
  account_id TEXT NOT NULL,
  email TEXT NOT NULL,
  cursor INTEGER NOT NULL DEFAULT 0,
  anchor TEXT,
  last_backup_at INTEGER
);

-- A row outlives its folder, file or icon: that is how a deletion is known. The columns before the
-- record are derived from it, for queries.
CREATE TABLE backup_entries (
  id TEXT PRIMARY KEY,
  -- The edit count at which nothing was left to do (-1 for a deleted entry), else NULL.
  settled_count INTEGER,
  has_pending INTEGER NOT NULL,
  in_conflict INTEGER NOT NULL,
  remote_format TEXT,
  remote_parent_id TEXT,
  remote_deleted INTEGER,
  remote_updated_at INTEGER,
  record TEXT NOT NULL
);
CREATE INDEX backup_entries_by_parent ON backup_entries (remote_parent_id);
`;
