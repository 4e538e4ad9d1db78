export interface Clock {
  /** Wall-clock time since 1970-01-01 UTC. It jumps when the user or the network sets the time. */
  getUnixTimeMs(): number;
  /** The clock of every `timestampMs`. It never jumps, and it advances while the device sleeps. */
  getMonotonicTimeMs(): number;
}
