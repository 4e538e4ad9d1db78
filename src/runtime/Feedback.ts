import { createObservable, type Observable } from '../core/state/Observable';
import type { Localization } from '../i18n/Localization';
import type { Services } from '../services/Services';
import type { HapticPattern } from '../services/system/Haptics';
import type { AppStore } from '../store/AppStore';

const MINIMUM_GUIDANCE_INTERVAL_MS = 3000;

export interface Toast {
  readonly message: string;
  readonly tone?: 'success' | 'warning' | 'error';
  /** A technical cause, such as an exception's message. It is shown behind "Details". */
  readonly details?: string;
  readonly actions?: readonly { readonly label: string; readonly onPress: () => void }[];
}

/** Haptics, screen-reader announcements and toasts. */
export class Feedback {
  readonly toast = createObservable<Toast | null>(null);
  private lastAnnouncement = { text: '', timestampMs: -Infinity };

  constructor(
    private readonly services: Pick<Services, 'clock' | 'haptics' | 'screenReader'>,
    private readonly store: AppStore,
    private readonly localization: Observable<Localization>,
  ) {}

  /** Has no effect while the `haptics` setting is off. */
  playHaptic(pattern: HapticPattern): void {
    if (this.store.settings.getValue().haptics) {
      this.services.haptics.playPattern(pattern);
    }
  }

  /** For an event that must not be missed, such as arrival. */
  announceEvent(text: string): void {
    this.lastAnnouncement = { text, timestampMs: this.services.clock.getMonotonicTimeMs() };
    this.services.screenReader.announceText(text);
  }

  /**
   * For a changing reading. Drops `text` if it repeats or follows an announcement within 3 s.
   * Returns whether `text` was announced.
   */
  announceGuidance(text: string): boolean {
    if (this.isGuidanceRateLimited() || text === this.lastAnnouncement.text) {
      return false;
    }
    this.announceEvent(text);
    return true;
  }

  isGuidanceRateLimited(): boolean {
    const elapsedMs = this.services.clock.getMonotonicTimeMs() - this.lastAnnouncement.timestampMs;
    return elapsedMs < MINIMUM_GUIDANCE_INTERVAL_MS;
  }

  /** Replaces the visible toast. */
  showToast(toast: Toast): void {
    this.toast.setValue(toast);
    this.announceEvent(toast.message);
  }

  /**
   * For a `toast` that reports a change of the store. It shows, with `haptic`, once that change is
   * on disk. After a failed write, an error toast shows instead.
   */
  confirmSave(toast: Toast, haptic?: HapticPattern): void {
    // The flush starts one microtask later, when the caller's store transaction has ended.
    Promise.resolve()
      .then(() => this.store.flushChanges())
      .then((isOnDisk) => {
        if (!isOnDisk) {
          const message = this.localization.getValue().t('common.storage.notSaved');
          this.showToast({ tone: 'error', message });
          return;
        }
        if (haptic !== undefined) {
          this.playHaptic(haptic);
        }
        this.showToast(toast);
      })
      .catch(console.error);
  }

  dismissToast(): void {
    this.toast.setValue(null);
  }
}
