/**
 * A file's content is a document. One is filled in batches while no file points to it, and a last
 * small transaction attaches it, so an import, merge or download appears whole or not at all.
 */
export const LIBRARY_TABLES = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  parent_id TEXT,
  name TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  edit_count INTEGER NOT NULL DEFAULT 1
);

CREATE TABLE documents (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  discarded INTEGER NOT NULL DEFAULT 0,
  feature_count INTEGER NOT NULL DEFAULT 0,
  fields TEXT NOT NULL DEFAULT '[]',
  -- A GPX file's bytes.
  original_blob TEXT
);

CREATE TABLE document_frames (
  document_id INTEGER PRIMARY KEY,
  frame TEXT NOT NULL
);

CREATE TABLE files (
  id TEXT PRIMARY KEY,
  folder_id TEXT,
  name TEXT NOT NULL,
  format TEXT NOT NULL,
  document_id INTEGER NOT NULL UNIQUE,
  visible INTEGER NOT NULL DEFAULT 1,
  cloud_path TEXT,
  sync_state TEXT NOT NULL DEFAULT 'local',
  updated_at INTEGER NOT NULL,
  edit_count INTEGER NOT NULL DEFAULT 1,
  -- Like edit_count, but a rename or a move leaves it alone.
  content_count INTEGER NOT NULL DEFAULT 1
);

CREATE TABLE features (
  -- Rises in document order.
  key INTEGER PRIMARY KEY,
  document_id INTEGER NOT NULL,
  id TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  -- A JSON list of the fields that no longer match the source text.
  edited TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  folded_name TEXT NOT NULL,
  color TEXT NOT NULL,
  icon_id TEXT,
  photos TEXT NOT NULL,
  geometry BLOB NOT NULL,
  meta TEXT NOT NULL,
  description TEXT NOT NULL
);
CREATE INDEX features_in_order ON features (document_id);
CREATE UNIQUE INDEX features_by_id ON features (document_id, id);
CREATE INDEX features_by_name ON features (folded_name);
CREATE INDEX features_with_photos ON features (document_id) WHERE photos != '[]';
CREATE INDEX features_with_images ON features (icon_id, document_id) WHERE icon_id >= 'image:';
CREATE INDEX features_deleted ON features (document_id) WHERE deleted;

-- Apart from the features, so that drawing and listing never read source text.
CREATE TABLE feature_sources (
  key INTEGER PRIMARY KEY,
  lead TEXT,
  source TEXT
);

CREATE TABLE attachments (
  document_id INTEGER NOT NULL,
  path TEXT NOT NULL,
  blob TEXT NOT NULL,
  -- Set once a feature stops showing it. It is then exported only while something refers to it.
  released INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (document_id, path)
);

CREATE TABLE icons (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  blob TEXT NOT NULL,
  edit_count INTEGER NOT NULL DEFAULT 1
);

-- Stored bytes that the sweep must spare although no document or icon uses them.
CREATE TABLE blob_pins (
  owner TEXT NOT NULL,
  hash TEXT NOT NULL,
  PRIMARY KEY (owner, hash)
);
`;
