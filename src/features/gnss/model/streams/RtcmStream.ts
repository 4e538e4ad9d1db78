import { convertUnixMsToGpsTime } from '../../../../core/gnss/model/GpsTime';
import type { SatelliteId } from '../../../../core/gnss/model/SatelliteId';
import { RtcmDecoder, type RtcmEvent } from '../../../../core/gnss/rtcm/RtcmDecoder';
import type { Services } from '../../../../services/Services';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import type { StreamFailure, StreamState } from './StreamState';
import { RESPONSE_TIMEOUT_MS, type Transport } from './transports';

/** Some stations send their position and the ephemerides only once a minute. */
export const USABLE_DATA_TIMEOUT_MS = 75_000;
/** Each `receiving` state renders the screens, and a receiver sends up to 20 epochs a second. */
const MINIMUM_REPORT_INTERVAL_MS = 500;
const INITIAL_RETRY_DELAY_MS = 1000;
const DEFAULT_MAXIMUM_RETRY_DELAY_MS = 60_000;
/** A shorter connection does not reset the retry delay. */
const STABLE_CONNECTION_MS = 30_000;
/** Any other failure indicates wrong settings, and casters ban clients that repeat those. */
const TRANSIENT_FAILURES: readonly StreamFailure[] = [
  'closed',
  'unreachable',
  'timeout',
  'caster_error',
  'no_data',
];

export interface RtcmStreamOptions {
  readonly services: Pick<Services, 'clock' | 'ticker'>;
  readonly openTransport: Transport;
  readonly glonassChannels: Map<SatelliteId, number>;
  /** The longest silence. The first byte may always take the default, `RESPONSE_TIMEOUT_MS`. */
  readonly idleTimeoutMs?: number;
  readonly maximumRetryDelayMs?: number;
  /** Receives the undecoded stream. Returns whether `bytes` completed data that it is for. */
  readonly handleBytes?: (bytes: Uint8Array) => boolean;
  /** Returns whether `event` is what the stream is for. */
  readonly handleEvent: (event: RtcmEvent) => boolean;
  readonly onStateChange: (state: StreamState) => void;
}

interface Attempt {
  readonly closeTransport: Unsubscribe;
  readonly startTimestampMs: number;
  byteTimestampMs: number;
  usableTimestampMs: number;
  reportTimestampMs: number;
  hasBytes: boolean;
  isAwaitingBody: boolean;
}

/** An RTCM 3 stream that has an idle timeout and reconnects with exponential backoff. */
export class RtcmStream {
  private attempt: Attempt | null = null;
  private unsubscribeFromTicks: Unsubscribe | null = null;
  private hasReceivedData = false;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimestampMs = Infinity;

  constructor(private readonly options: RtcmStreamOptions) {}

  startStream(): void {
    this.unsubscribeFromTicks = this.options.services.ticker.subscribeToTicks(this.handleTick);
    this.options.onStateChange({ status: 'connecting' });
    this.startAttempt();
  }

  stopStream(): void {
    this.unsubscribeFromTicks?.();
    this.attempt?.closeTransport();
    this.attempt = null;
  }

  /** Moves a scheduled retry to the next tick, as when the network returns. */
  skipRetryDelay(): void {
    if (Number.isFinite(this.retryTimestampMs)) {
      this.retryTimestampMs = this.getTimestampMs();
    }
  }

  private getTimestampMs(): number {
    return this.options.services.clock.getMonotonicTimeMs();
  }

  private startAttempt(): void {
    const decoder = new RtcmDecoder(this.options.glonassChannels);
    const timestampMs = this.getTimestampMs();
    const attempt: Attempt = {
      startTimestampMs: timestampMs,
      byteTimestampMs: timestampMs,
      usableTimestampMs: timestampMs,
      reportTimestampMs: -Infinity,
      hasBytes: false,
      isAwaitingBody: false,
      closeTransport: this.options.openTransport({
        onAccept: () => {
          attempt.isAwaitingBody = true;
        },
        onData: (bytes) => this.handleData(attempt, decoder, bytes),
        onFailure: (failure) => this.failAttempt(attempt, failure),
      }),
    };
    this.attempt = attempt;
    this.retryTimestampMs = Infinity;
  }

  private handleData(attempt: Attempt, decoder: RtcmDecoder, bytes: Uint8Array): void {
    const { services, handleBytes, handleEvent, onStateChange } = this.options;
    const timestampMs = this.getTimestampMs();
    const referenceTime = convertUnixMsToGpsTime(services.clock.getUnixTimeMs());
    attempt.byteTimestampMs = timestampMs;
    attempt.isAwaitingBody = false;
    attempt.hasBytes = true;
    const hasUsableBytes = handleBytes?.(bytes) ?? false;
    const usableEvents = decoder.decodeBytes(bytes, referenceTime).filter(handleEvent);
    if (!hasUsableBytes && usableEvents.length === 0) {
      return;
    }
    attempt.usableTimestampMs = timestampMs;
    this.hasReceivedData = true;
    if (timestampMs - attempt.reportTimestampMs >= MINIMUM_REPORT_INTERVAL_MS) {
      attempt.reportTimestampMs = timestampMs;
      onStateChange({ status: 'receiving', timestampMs });
    }
  }

  private getIdleTimeoutMs({ hasBytes }: Attempt): number {
    const { idleTimeoutMs = RESPONSE_TIMEOUT_MS } = this.options;
    return hasBytes ? idleTimeoutMs : Math.max(idleTimeoutMs, RESPONSE_TIMEOUT_MS);
  }

  private readonly handleTick = (): void => {
    const { attempt } = this;
    const nowMs = this.getTimestampMs();
    if (attempt === null) {
      if (nowMs >= this.retryTimestampMs) {
        this.startAttempt();
      }
    } else if (nowMs - attempt.byteTimestampMs >= this.getIdleTimeoutMs(attempt)) {
      this.failAttempt(attempt, 'timeout');
    } else if (nowMs - attempt.usableTimestampMs >= USABLE_DATA_TIMEOUT_MS) {
      this.failAttempt(attempt, 'unusable_data');
    }
  };

  private failAttempt(attempt: Attempt, cause: StreamFailure): void {
    attempt.closeTransport();
    this.attempt = null;
    const failure = attempt.isAwaitingBody ? 'no_data' : cause;
    // Settings that have worked are correct: a caster also rejects while its station is down.
    const willRetry = this.hasReceivedData || TRANSIENT_FAILURES.includes(failure);
    if (attempt.usableTimestampMs - attempt.startTimestampMs >= STABLE_CONNECTION_MS) {
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
    if (willRetry) {
      this.retryTimestampMs = this.getTimestampMs() + this.retryDelayMs;
      const { maximumRetryDelayMs = DEFAULT_MAXIMUM_RETRY_DELAY_MS } = this.options;
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, maximumRetryDelayMs);
    }
    this.options.onStateChange({ status: 'failed', failure, willRetry });
  }
}
