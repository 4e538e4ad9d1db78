// Trail points are outside TinyBase, so that the app starts without reading any of them.

import type { TrailChunk } from '../core/track/trailCodec';
import type { Database, SqlStatement } from '../services/storage/Database';
import type { StoreOperations } from './Table';

type StatementQueue = Pick<StoreOperations, 'queueStatements'>;

export function createChunkWrites(trackId: string, chunks: readonly TrailChunk[]): SqlStatement[] {
  return chunks.map(({ chunkIndex, bytes }) => ({
    sql: 'INSERT OR REPLACE INTO trail_chunks (session_id, chunk_index, bytes) VALUES (?, ?, ?)',
    parameters: [trackId, chunkIndex, bytes],
  }));
}

export function createChunkDeletion(trackId: string): SqlStatement {
  return { sql: 'DELETE FROM trail_chunks WHERE session_id = ?', parameters: [trackId] };
}

export function queueChunkWrites(
  store: StatementQueue,
  trackId: string,
  chunks: readonly TrailChunk[],
): void {
  store.queueStatements(createChunkWrites(trackId, chunks));
}

export function queueChunkCopy(store: StatementQueue, sourceId: string, copyId: string): void {
  store.queueStatements([
    {
      sql: `INSERT INTO trail_chunks (session_id, chunk_index, bytes)
        SELECT ?, chunk_index, bytes FROM trail_chunks WHERE session_id = ?`,
      parameters: [copyId, sourceId],
    },
  ]);
}

export function queueChunkDeletion(store: StatementQueue, trackId: string): void {
  store.queueStatements([createChunkDeletion(trackId)]);
}

/** The result omits queued writes, so call `flushChanges` first. */
export function readChunks(database: Database, trackId: string): Promise<TrailChunk[]> {
  return database.executeQuery<TrailChunk>(
    `SELECT chunk_index AS chunkIndex, bytes FROM trail_chunks
      WHERE session_id = ? ORDER BY chunk_index`,
    [trackId],
  );
}
