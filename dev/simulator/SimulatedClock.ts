import { createEventEmitter } from '../../src/core/state/EventStream';
import { MS_PER_SECOND } from '../../src/core/units/time';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

/** 21:41 in Paris, with a first-quarter Moon above the horizon. */
export const DEFAULT_UNIX_TIME_MS = Date.parse('2027-01-15T20:41:00Z');

/** The period of the simulation, and of the motion sensors (50 Hz). */
export const TICK_INTERVAL_MS = 20;
export const TICK_INTERVAL_S = TICK_INTERVAL_MS / MS_PER_SECOND;

function assertDuration(durationMs: number): void {
  if (!Number.isFinite(durationMs) || durationMs < 0) {
    throw new RangeError(`durationMs must be finite and at least 0, received ${durationMs}`);
  }
}

export class SimulatedClock {
  private readonly ticks = createEventEmitter<void>();
  private monotonicTimeMs: number;
  private nextTickTimeMs: number;
  private bootUnixTimeMs: number;

  constructor(unixTimeMs: number, monotonicTimeMs: number) {
    this.monotonicTimeMs = monotonicTimeMs;
    this.nextTickTimeMs = monotonicTimeMs + TICK_INTERVAL_MS;
    this.bootUnixTimeMs = unixTimeMs - monotonicTimeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getUnixTimeMs(): number {
    return Math.round(this.bootUnixTimeMs + this.monotonicTimeMs);
  }

  setUnixTime(unixTimeMs: number): void {
    this.bootUnixTimeMs = unixTimeMs - this.monotonicTimeMs;
  }

  advanceTime(durationMs: number): void {
    assertDuration(durationMs);
    const endTimeMs = this.monotonicTimeMs + durationMs;
    while (this.nextTickTimeMs <= endTimeMs) {
      this.monotonicTimeMs = this.nextTickTimeMs;
      this.nextTickTimeMs += TICK_INTERVAL_MS;
      this.ticks.emitEvent();
    }
    this.monotonicTimeMs = endTimeMs;
  }

  skipTime(durationMs: number): void {
    assertDuration(durationMs);
    this.monotonicTimeMs += durationMs;
    this.nextTickTimeMs += durationMs;
  }

  subscribeToTicks(listener: () => void): Unsubscribe {
    return this.ticks.subscribe(listener);
  }
}
