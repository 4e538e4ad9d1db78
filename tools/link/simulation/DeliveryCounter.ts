import type { Signal, SignalKind } from '../../../src/core/link-protocol/Signal';

export interface SignalCounts {
  /** One per signal and recipient. */
  readonly expectedCount: number;
  /** Shown once for several sends, because the sender repeated it before it could be delivered. */
  readonly mergedCount: number;
  readonly lostCount: number;
  /** Shown a second time, or to a phone that was no recipient. */
  readonly surplusCount: number;
}

interface Route {
  readonly senderName: string;
  readonly recipientName: string;
  readonly kind: SignalKind;
  readonly isForAll: boolean;
}

function formatRoute({ senderName, recipientName, kind, isForAll }: Route): string {
  return [senderName, recipientName, kind, isForAll].join('/');
}

/** Compares what was sent with what was shown. It identifies a signal by the time of its sending. */
export class DeliveryCounter {
  /** The sending times of the signals that are not shown yet, oldest first. */
  private readonly pendingTimesByRoute = new Map<string, number[]>();
  private expectedCount = 0;
  private mergedCount = 0;
  private surplusCount = 0;

  recordSending(route: Route, timeMs: number): void {
    const key = formatRoute(route);
    this.pendingTimesByRoute.set(key, [...(this.pendingTimesByRoute.get(key) ?? []), timeMs]);
    this.expectedCount += 1;
  }

  recordDisplay(route: Route, { ageMs }: Pick<Signal, 'ageMs'>, timeMs: number): void {
    const pendingTimesMs = this.pendingTimesByRoute.get(formatRoute(route)) ?? [];
    const index = pendingTimesMs.indexOf(timeMs - ageMs);
    if (index < 0) {
      this.surplusCount += 1;
    } else {
      this.mergedCount += index;
      pendingTimesMs.splice(0, index + 1);
    }
  }

  countSignals(): SignalCounts {
    const { expectedCount, mergedCount, surplusCount } = this;
    const lostCount = Array.from(this.pendingTimesByRoute.values()).flat().length;
    return { expectedCount, mergedCount, lostCount, surplusCount };
  }
}
