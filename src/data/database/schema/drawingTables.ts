/** The shape being drawn. Its steps are kept apart, so that a tap does not rewrite a long track. */
export const DRAWING_TABLES = `
  CREATE TABLE draft_shape (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    purpose TEXT NOT NULL,
    geometry BLOB NOT NULL
  );
  CREATE TABLE draft_history (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    steps TEXT NOT NULL
  );
`;
