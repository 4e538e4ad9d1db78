import { combineSubscriptions } from '../core/state/EventStream';
import { createObservable, type Observable } from '../core/state/Observable';
import type { Localization } from '../i18n/Localization';
import type {
  BackgroundExecution,
  BackgroundNotification,
  BackgroundPurpose,
  BackgroundRequest,
} from '../services/system/lifecycle';
import type { Ticker } from '../services/system/time';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { PermissionTracker } from './PermissionTracker';

/** While `refused`, the app runs only as long as it is visible. */
export type BackgroundStatus = 'idle' | 'starting' | 'active' | 'refused';

export interface BackgroundHold {
  readonly purpose: BackgroundPurpose;
  /** Called again every second, so the text can have a live reading. */
  readonly createNotification: (localization: Localization) => BackgroundNotification;
  /** Gives the notification a Stop button. Of several holds that have it, the newest is stopped. */
  readonly stopGuidance?: () => void;
}

interface Dependencies {
  readonly execution: BackgroundExecution;
  readonly localization: Observable<Localization>;
  readonly isForeground: Observable<boolean>;
  readonly permissions: PermissionTracker;
  readonly ticker: Ticker;
}

/** Keeps the app running in the background while at least one hold exists. */
export class BackgroundHolds {
  private readonly mutableStatus = createObservable<BackgroundStatus>('idle');
  /** A refused start is repeated when the app becomes visible or a permission changes. */
  readonly status: Observable<BackgroundStatus> = this.mutableStatus;

  private readonly holds = new Set<BackgroundHold>();
  private unsubscribeFromInputs: Unsubscribe | null = null;
  private requestCount = 0;
  private lastRequest: BackgroundRequest | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the function that releases the hold. The first hold needs the app to be visible. */
  acquireHold(hold: BackgroundHold): Unsubscribe {
    const entry = { ...hold };
    this.holds.add(entry);
    if (this.unsubscribeFromInputs === null) {
      this.unsubscribeFromInputs = this.subscribeToInputs();
      this.mutableStatus.setValue('starting');
    }
    this.updateExecution();
    return () => {
      // One microtask later, so that a hold can replace another while the app is in the background.
      if (this.holds.delete(entry)) {
        void Promise.resolve().then(this.updateExecution);
      }
    };
  }

  private subscribeToInputs(): Unsubscribe {
    const { execution, isForeground, localization, permissions, ticker } = this.dependencies;
    return combineSubscriptions(
      execution.subscribeToAction(() => this.findStoppableHold()?.stopGuidance?.()),
      execution.subscribeToInterruption(() => this.mutableStatus.setValue('refused')),
      ticker.subscribeToTicks(this.refreshNotification),
      localization.subscribe(this.updateExecution),
      isForeground.subscribe((isVisible) => isVisible && this.updateExecution()),
      permissions.observeStatus('activity').subscribe(this.updateExecution),
      permissions.observeStatus('location').subscribe(this.updateExecution),
      permissions.observeStatus('notifications').subscribe(this.updateExecution),
    );
  }

  private findStoppableHold(): BackgroundHold | undefined {
    return Array.from(this.holds)
      .filter(({ stopGuidance }) => stopGuidance !== undefined)
      .at(-1);
  }

  private readonly refreshNotification = (): void => {
    const { title, text } = this.createRequest();
    if (title !== this.lastRequest?.title || text !== this.lastRequest.text) {
      this.updateExecution();
    }
  };

  private readonly updateExecution = (): void => {
    const { execution } = this.dependencies;
    const requestNumber = ++this.requestCount;
    const publishStatus = (status: BackgroundStatus): void => {
      if (requestNumber === this.requestCount) {
        this.mutableStatus.setValue(status);
      }
    };
    if (this.holds.size > 0) {
      this.lastRequest = this.createRequest();
      execution.startExecution(this.lastRequest).then(
        () => publishStatus('active'),
        () => publishStatus('refused'),
      );
    } else {
      this.unsubscribeFromInputs?.();
      this.unsubscribeFromInputs = null;
      execution.stopExecution();
      publishStatus('idle');
    }
  };

  private createRequest(): BackgroundRequest {
    const holds = Array.from(this.holds);
    const localization = this.dependencies.localization.getValue();
    const notifications = holds.map((hold) => hold.createNotification(localization));
    return {
      purposes: holds.map((hold) => hold.purpose),
      title: notifications.map(({ title }) => title).join(' · '),
      text: notifications.map(({ text }) => text).join('\n'),
      actionLabel: this.findStoppableHold() && localization.t('guidance.stop'),
    };
  }
}
