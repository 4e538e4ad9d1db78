import { isWithinCourseTolerance } from '../../../src/core/guidance/onCourse';
import { normalizeSignedDegrees } from '../../../src/core/math/angles';
import { MS_PER_MINUTE } from '../../../src/core/units/time';
import type {
  HeadingReference,
  ListPage,
  Overview,
  PhoneMessage,
  WatchGuidance,
  WatchList,
  WatchRow,
  WatchStatus,
} from '../../../src/core/watch-protocol/messages';
import type { FaceKind, WatchFace } from './WatchFace';

const HEARTBEAT_INTERVAL_MS = 5000;
const ACTIVE_READING_TIMEOUT_MS = 8000;
/** In ambient mode the watch polls once a minute. */
const AMBIENT_READING_TIMEOUT_MS = 90_000;
const RESPONSE_TIMEOUT_MS = 4000;

export interface CompassReading {
  readonly magneticHeadingDeg: number;
  readonly isReliable: boolean;
}

export interface WatchHost {
  getTimeMs(): number;
  isPhoneNearby(): boolean;
  readCompass(): CompassReading | null;
  loadList(): WatchList | null;
  /** Returns false if `list` could not be written. */
  saveList(list: WatchList): boolean;
  sendStatus(status: WatchStatus): void;
  playHaptic(pattern: 'onCourse' | 'arrival'): void;
}

/** The watch side of the protocol. WatchModel.kt and WatchModel.swift follow the same rules. */
export class WatchModel {
  hasOtherVersion = false;

  private isActive = false;
  private destination: { readonly id: string; readonly name: string } | null = null;
  private pages: ListPage[] = [];
  private overview: Overview | null = null;
  private guidance: WatchGuidance | null = null;
  private reference: HeadingReference | null = null;
  private isOnCourse = false;
  private overviewTimeMs = 0;
  private guidanceTimeMs = 0;
  private requestTimeMs = 0;
  private statusTimeMs = 0;

  constructor(private readonly host: WatchHost) {}

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.requestTimeMs = this.host.getTimeMs();
    this.updateCourse();
    this.sendStatus();
  }

  /** A null `id` returns to the list. */
  selectDestination(id: string | null, name = ''): void {
    if (id !== this.destination?.id) {
      this.destination = id === null ? null : { id, name };
      this.guidance = null;
      this.isOnCourse = false;
      this.requestTimeMs = this.host.getTimeMs();
    }
    this.sendStatus();
  }

  handleTick(): void {
    this.updateCourse();
    if (this.host.getTimeMs() - this.statusTimeMs >= HEARTBEAT_INTERVAL_MS) {
      this.sendStatus();
    }
  }

  handleMessage(message: PhoneMessage | { readonly type: 'other_version' }): void {
    this.hasOtherVersion = message.type === 'other_version';
    switch (message.type) {
      case 'probe':
      case 'other_version':
        return this.sendStatus();
      case 'show':
        return this.selectDestination(message.destinationId);
      case 'list':
        return this.handlePage(message);
      case 'overview':
        return this.handleOverview(message);
      case 'guidance':
        return this.handleGuidance(message);
    }
  }

  /** The rows of the overview, then the other persisted entries. */
  listRows(): WatchRow[] {
    const overviewRows = this.overview?.rows ?? [];
    const overviewIds = new Set(overviewRows.map(({ entry }) => entry.id));
    const otherEntries =
      this.host.loadList()?.entries.filter(({ id }) => !overviewIds.has(id)) ?? [];
    const noReading = { distance: null, trueBearingDeg: null };
    const isCurrent = this.isCurrent(this.overviewTimeMs);
    return [
      ...overviewRows.map((row) => (isCurrent ? row : { ...row, ...noReading })),
      ...otherEntries.map((entry) => ({ entry, ...noReading })),
    ];
  }

  /** Null without a heading, and in ambient mode, where an arrow would not follow the wrist. */
  computeTurnDeg(trueBearingDeg: number | null): number | null {
    if (trueBearingDeg === null || this.reference === null || !this.isActive) {
      return null;
    }
    const { courseDeg, declinationDeg } = this.reference;
    const compass = this.host.readCompass();
    const trueHeadingDeg =
      compass === null ? courseDeg : compass.magneticHeadingDeg + declinationDeg;
    return trueHeadingDeg === null ? null : normalizeSignedDegrees(trueBearingDeg - trueHeadingDeg);
  }

  /** Null on the list. */
  getFace(): WatchFace | null {
    if (this.destination === null) {
      return null;
    }
    const { guidance } = this;
    const ageMs = guidance === null ? 0 : this.host.getTimeMs() - this.guidanceTimeMs;
    const face = {
      name: guidance?.name ?? this.destination.name,
      distance: guidance?.distance ?? null,
      ageMinutes: Math.floor(ageMs / MS_PER_MINUTE),
    };
    if (guidance === null || !this.isCurrent(this.guidanceTimeMs)) {
      return { ...face, kind: this.classifySilence(), turnDeg: null, caption: null };
    }
    const turnDeg = this.computeTurnDeg(guidance.trueBearingDeg);
    const kind = this.classifyGuidance(guidance, turnDeg);
    return {
      ...face,
      kind,
      turnDeg,
      caption: kind === 'unreliableCompass' ? null : guidance.caption,
    };
  }

  private isCurrent(timeMs: number): boolean {
    const timeoutMs = this.isActive ? ACTIVE_READING_TIMEOUT_MS : AMBIENT_READING_TIMEOUT_MS;
    return this.host.getTimeMs() - timeMs <= timeoutMs;
  }

  private classifySilence(): FaceKind {
    if (!this.host.isPhoneNearby()) {
      return 'noPhone';
    }
    const hasTimedOut = this.host.getTimeMs() - this.requestTimeMs > RESPONSE_TIMEOUT_MS;
    return this.isActive && hasTimedOut ? 'openPhone' : 'connecting';
  }

  private classifyGuidance({ state }: WatchGuidance, turnDeg: number | null): FaceKind {
    if (state !== 'guiding') {
      return state;
    }
    if (turnDeg === null) {
      return 'noHeading';
    }
    if (this.host.readCompass()?.isReliable === false) {
      return 'unreliableCompass';
    }
    return this.isOnCourse ? 'onCourse' : 'offCourse';
  }

  private updateCourse(): void {
    const { guidance, isOnCourse: wasOnCourse } = this;
    const face = this.getFace();
    const turnDeg = face?.kind === 'onCourse' || face?.kind === 'offCourse' ? face.turnDeg : null;
    this.isOnCourse =
      guidance !== null &&
      turnDeg !== null &&
      isWithinCourseTolerance(turnDeg, wasOnCourse, guidance.tolerance);
    if (this.isOnCourse && !wasOnCourse && guidance?.playsHaptics) {
      this.host.playHaptic('onCourse');
    }
  }

  private handlePage(page: ListPage): void {
    const { revision, language, pageIndex, pageCount } = page;
    const otherPages = this.pages.filter(
      (other) => other.revision === revision && other.pageIndex !== pageIndex,
    );
    this.pages = [...otherPages, page].sort((first, second) => first.pageIndex - second.pageIndex);
    if (this.pages.length < pageCount) {
      return;
    }
    const entries = this.pages.flatMap((other) => other.entries);
    this.pages = [];
    // Without an acknowledgement the phone sends the list again.
    if (this.host.saveList({ revision, language, entries })) {
      this.overview = null;
      this.sendStatus();
    }
  }

  private handleOverview(overview: Overview): void {
    this.overview = overview;
    this.reference = overview.reference;
    this.overviewTimeMs = this.host.getTimeMs();
  }

  private handleGuidance(guidance: WatchGuidance): void {
    if (guidance.destinationId !== this.destination?.id) {
      return;
    }
    if (
      guidance.state === 'arrived' &&
      this.guidance?.state !== 'arrived' &&
      guidance.playsHaptics
    ) {
      this.host.playHaptic('arrival');
    }
    this.guidance = guidance;
    this.reference = guidance.reference;
    this.guidanceTimeMs = this.host.getTimeMs();
    this.updateCourse();
  }

  private sendStatus(): void {
    this.statusTimeMs = this.host.getTimeMs();
    this.host.sendStatus({
      revision: this.host.loadList()?.revision ?? null,
      destinationId: this.destination?.id ?? null,
      isActive: this.isActive,
    });
  }
}
