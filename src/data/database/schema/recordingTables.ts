/** The one recording in progress, and each of its fixes as it arrived. */
export const RECORDING_TABLES = `
  CREATE TABLE track_session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused')),
    started_at REAL NOT NULL,
    segment INTEGER NOT NULL,
    running_since REAL NOT NULL,
    banked_ms REAL NOT NULL,
    distance_m REAL NOT NULL,
    point_count INTEGER NOT NULL
  );
  CREATE TABLE track_samples (
    id INTEGER PRIMARY KEY,
    segment INTEGER NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    elevation_m REAL,
    accuracy_m REAL,
    time REAL NOT NULL
  );
`;
