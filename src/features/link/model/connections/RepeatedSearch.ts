import type { Clock } from '../../../../services/system/time';
import type { Unsubscribe } from '../../../../services/Unsubscribe';

const RESTART_INTERVAL_MS = 10_000;

/** Restarts a discovery every 10 s, because the system repeats a lost query ever more rarely. */
export class RepeatedSearch {
  private stopSearch: Unsubscribe | null = null;
  private restartTimeMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly startSearch: () => Unsubscribe,
  ) {}

  /** Call it once per tick while the search is needed. */
  setActive(isActive: boolean): void {
    const nowMs = this.clock.getMonotonicTimeMs();
    if (!isActive || nowMs >= this.restartTimeMs) {
      this.stopSearch?.();
      this.stopSearch = null;
    }
    if (isActive && this.stopSearch === null) {
      this.restartTimeMs = nowMs + RESTART_INTERVAL_MS;
      this.stopSearch = this.startSearch();
    }
  }
}
