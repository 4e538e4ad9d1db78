import { gunzipSync, strFromU8 } from 'fflate';

import { type GnssLogEvent, parseGnssLog } from '../../../tools/gnss/parseGnssLog';
import type { NamedFile } from '../SimulatorHost';

/** A GnssLogger log that replaces the synthetic measurements. It advances while the app measures. */
export class GnssReplay {
  private events: readonly GnssLogEvent[] = [];
  private eventIndex = 0;

  /** `file` is a text log, gzipped if its name ends in `.gz`. */
  startPlayback({ name, bytes }: NamedFile): void {
    this.events = parseGnssLog(strFromU8(name.endsWith('.gz') ? gunzipSync(bytes) : bytes));
    this.eventIndex = 0;
  }

  stopPlayback(): void {
    this.events = [];
  }

  /** In [0, 1); null when no log is playing. */
  getProgress(): number | null {
    return this.eventIndex < this.events.length ? this.eventIndex / this.events.length : null;
  }

  /** Returns the next epoch, preceded by the navigation messages since the previous one. */
  takeEvents(): GnssLogEvent[] {
    const events: GnssLogEvent[] = [];
    while (this.eventIndex < this.events.length && events.at(-1)?.kind !== 'epoch') {
      events.push(this.events[this.eventIndex]);
      this.eventIndex += 1;
    }
    return events;
  }
}
