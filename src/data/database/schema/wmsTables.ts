export const WMS_TABLES = `
  CREATE TABLE wms_sources (
    id TEXT PRIMARY KEY,
    url TEXT NOT NULL,
    layer TEXT,
    title TEXT,
    url_template TEXT,
    opacity REAL NOT NULL CHECK (opacity BETWEEN 0 AND 1),
    enabled INTEGER NOT NULL,
    problem TEXT
  );
`;
