import { clampToRange } from '../../../src/core/math/numbers';
import { TICK_INTERVAL_MS } from '../SimulatedClock';
import type { Recording } from './loadRecording';
import type { SensorLogRow } from './readLogRows';

/**
 * The attitude jumps where a log starts and ends. A gap with no sample makes that physically
 * possible: the phone was turned while its sensors were off.
 */
export const SENSOR_GAP_MS = 1500;

export interface ReplayProgress {
  readonly name: string;
  readonly elapsedMs: number;
  readonly durationMs: number;
}

export class LogReplay {
  private recording: Recording | null = null;
  private logTimeMs = 0;
  private endLogTimeMs = 0;
  private nextRowIndex = 0;
  private tickRows: SensorLogRow[] = [];

  startPlayback(recording: Recording): void {
    this.recording = recording;
    this.logTimeMs = recording.rows[0].timestampMs - SENSOR_GAP_MS;
    this.endLogTimeMs = recording.rows[recording.rows.length - 1].timestampMs;
    this.nextRowIndex = 0;
  }

  stopPlayback(): void {
    this.endLogTimeMs = Math.min(this.endLogTimeMs, this.logTimeMs);
  }

  /** Null when no row is left to replay. */
  getProgress(): ReplayProgress | null {
    if (this.recording === null || this.logTimeMs >= this.endLogTimeMs) {
      return null;
    }
    const startLogTimeMs = this.recording.rows[0].timestampMs;
    const durationMs = this.endLogTimeMs - startLogTimeMs;
    const elapsedMs = clampToRange(this.logTimeMs - startLogTimeMs, 0, durationMs);
    return { name: this.recording.name, elapsedMs, durationMs };
  }

  /** The rows of the current tick, on the monotonic clock. Null when no replay is active. */
  getTickRows(): readonly SensorLogRow[] | null {
    return this.recording === null ? null : this.tickRows;
  }

  advanceTick(monotonicTimeMs: number): void {
    if (this.recording === null) {
      return;
    }
    const { rows } = this.recording;
    this.logTimeMs += TICK_INTERVAL_MS;
    const dueLogTimeMs = Math.min(this.logTimeMs, this.endLogTimeMs);
    const clockOffsetMs = monotonicTimeMs - this.logTimeMs;
    this.tickRows = [];
    while (this.nextRowIndex < rows.length && rows[this.nextRowIndex].timestampMs <= dueLogTimeMs) {
      const row = rows[this.nextRowIndex];
      this.tickRows.push({ ...row, timestampMs: row.timestampMs + clockOffsetMs });
      this.nextRowIndex += 1;
    }
    if (this.logTimeMs >= this.endLogTimeMs + SENSOR_GAP_MS) {
      this.recording = null;
    }
  }
}
