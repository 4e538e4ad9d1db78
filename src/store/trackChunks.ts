// Trail points are outside TinyBase, so that the app starts without reading any of them.

import type { TrailChunk } from '../core/track/trailCodec';
import type { Database, SqlStatement } from '../services/storage/Database';
import type { StatementQueue } from './Table';

// The first parameter of each statement is the ID of the track that it changes.
const WRITE_SQL =
  'INSERT OR REPLACE INTO trail_chunks (session_id, chunk_index, bytes) VALUES (?, ?, ?)';
const COPY_SQL = `INSERT INTO trail_chunks (session_id, chunk_index, bytes)
  SELECT ?, chunk_index, bytes FROM trail_chunks WHERE session_id = ?`;
const DELETE_SQL = 'DELETE FROM trail_chunks WHERE session_id = ?';

export function createChunkWrites(trackId: string, chunks: readonly TrailChunk[]): SqlStatement[] {
  return chunks.map(({ chunkIndex, bytes }) => ({
    sql: WRITE_SQL,
    parameters: [trackId, chunkIndex, bytes],
  }));
}

export function createChunkDeletion(trackId: string): SqlStatement {
  return { sql: DELETE_SQL, parameters: [trackId] };
}

export function queueChunkWrites(
  store: StatementQueue,
  trackId: string,
  chunks: readonly TrailChunk[],
): void {
  store.queueStatements(createChunkWrites(trackId, chunks));
}

export function queueChunkCopy(store: StatementQueue, sourceId: string, copyId: string): void {
  store.queueStatements([{ sql: COPY_SQL, parameters: [copyId, sourceId] }]);
}

export function queueChunkDeletion(store: StatementQueue, trackId: string): void {
  store.queueStatements([createChunkDeletion(trackId)]);
}

/** The stored chunks with `statements` applied. Repeating one that is already on disk is harmless. */
async function replayStatements(
  database: Database,
  trackId: string,
  statements: readonly SqlStatement[],
): Promise<TrailChunk[]> {
  let chunks = await database.executeQuery<TrailChunk>(
    'SELECT chunk_index AS chunkIndex, bytes FROM trail_chunks WHERE session_id = ?',
    [trackId],
  );
  for (const [index, { sql, parameters: [changedId, ...values] = [] }] of statements.entries()) {
    if (changedId !== trackId) {
      continue;
    }
    if (sql === WRITE_SQL) {
      const [chunkIndex, bytes] = values as [number, Uint8Array];
      chunks.push({ chunkIndex, bytes });
    } else if (sql === COPY_SQL) {
      const sourceId = String(values[0]);
      chunks.push(...(await replayStatements(database, sourceId, statements.slice(0, index))));
    } else if (sql === DELETE_SQL) {
      chunks = [];
    }
  }
  const latestChunks = new Map(chunks.map((chunk) => [chunk.chunkIndex, chunk]));
  return [...latestChunks.values()].sort((first, second) => first.chunkIndex - second.chunkIndex);
}

/** Includes the unwritten changes, so that a track that was saved on a full disk can be read. */
export function readChunks(
  database: Database,
  store: StatementQueue,
  trackId: string,
): Promise<TrailChunk[]> {
  return replayStatements(database, trackId, store.listUnwrittenStatements());
}
