import {
  beginSession,
  sampleFixes,
  type TrackFix,
  type TrackSample,
  type TrackSession,
} from '@core/recording/trackSession';

import type { Sql, SqlDatabase } from '../database/sqlDatabase';

/** The session after a write, and the fixes that the write added. */
export interface JournalUpdate {
  session: TrackSession | null;
  samples: TrackSample[];
}

const SELECT_SAMPLES = `SELECT segment, lon, lat, elevation_m AS elevationM,
  accuracy_m AS accuracyM, time FROM track_samples`;

async function readSession(sql: Sql): Promise<TrackSession | null> {
  const [row] = await sql.all<Omit<TrackSession, 'last'>>(
    `SELECT state, started_at AS startedAt, segment, running_since AS runningSince,
       banked_ms AS bankedMs, distance_m AS distanceM, point_count AS pointCount
     FROM track_session`,
  );
  if (!row) return null;
  const [last = null] = await sql.all<TrackSample>(`${SELECT_SAMPLES} ORDER BY id DESC LIMIT 1`);
  return { ...row, last };
}

async function writeSession(sql: Sql, session: TrackSession): Promise<TrackSession> {
  await sql.run('INSERT OR REPLACE INTO track_session VALUES (1, ?, ?, ?, ?, ?, ?, ?)', [
    session.state,
    session.startedAt,
    session.segment,
    session.runningSince,
    session.bankedMs,
    session.distanceM,
    session.pointCount,
  ]);
  return session;
}

export async function readJournal(sql: Sql): Promise<JournalUpdate> {
  const session = await readSession(sql);
  return { session, samples: await sql.all<TrackSample>(`${SELECT_SAMPLES} ORDER BY id`) };
}

/** Never replaces a recording that is not saved yet. */
export function openJournal(db: SqlDatabase, now: number): Promise<TrackSession> {
  return db.transaction(
    async (tx) => (await readSession(tx)) ?? writeSession(tx, beginSession(now)),
  );
}

export function changeSession(
  db: SqlDatabase,
  change: (session: TrackSession) => TrackSession,
): Promise<TrackSession | null> {
  return db.transaction(async (tx) => {
    const session = await readSession(tx);
    return session && writeSession(tx, change(session));
  });
}

/** Needs nothing in memory, so it also works when Android starts the app only to deliver fixes. */
export function journalFixes(db: SqlDatabase, fixes: readonly TrackFix[]): Promise<JournalUpdate> {
  return db.transaction(async (tx) => {
    const before = await readSession(tx);
    if (!before) return { session: null, samples: [] };
    const { session, samples } = sampleFixes(before, fixes);
    for (const { segment, lon, lat, elevationM, accuracyM, time } of samples) {
      await tx.run(
        `INSERT INTO track_samples (segment, lon, lat, elevation_m, accuracy_m, time)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [segment, lon, lat, elevationM, accuracyM, time],
      );
    }
    if (samples.length > 0) await writeSession(tx, session);
    return { session, samples };
  });
}

export function clearJournal(tx: Sql): Promise<void> {
  return tx.script('DELETE FROM track_samples; DELETE FROM track_session');
}
