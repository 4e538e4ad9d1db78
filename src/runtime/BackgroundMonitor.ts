import { combineSubscriptions } from '../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../core/state/Observable';
import type { Localization } from '../i18n/Localization';
import type { Services } from '../services/Services';
import type { BackgroundRestriction } from '../services/system/lifecycle';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { BackgroundStatus } from './BackgroundHolds';

const NOTIFICATION_TAG = 'background-problem';

/** `interrupted`: the system has ended the background execution of work that is still going on. */
export type BackgroundProblem = BackgroundRestriction | 'interrupted';

interface Dependencies {
  readonly services: Pick<Services, 'backgroundExecution' | 'notifications'>;
  readonly status: Observable<BackgroundStatus>;
  readonly isForeground: Observable<boolean>;
  readonly localization: Observable<Localization>;
}

/** Reports the system settings that will stop background work, and a stop that has occurred. */
export class BackgroundMonitor {
  private readonly mutableProblem = createObservable<BackgroundProblem | null>(null, () =>
    this.subscribeToRestriction(),
  );
  readonly problem: Observable<BackgroundProblem | null> = this.mutableProblem;

  private wasInterrupted = false;
  private hasNotification = false;

  constructor(private readonly dependencies: Dependencies) {
    subscribeWhile(
      dependencies.status,
      (status) => status !== 'idle',
      () => this.monitorWork(),
    );
  }

  /** Opens the system screen for the current problem, which also acknowledges an interruption. */
  async openSettings(): Promise<void> {
    const { backgroundExecution } = this.dependencies.services;
    // A vendor's own power management is not detectable. It is also set on the app's page.
    await backgroundExecution.openSettings(
      this.problem.getValue() === 'battery_saver' ? 'battery_saver' : 'background_restricted',
    );
    this.clearReport();
  }

  private subscribeToRestriction(): Unsubscribe {
    const { isForeground, services } = this.dependencies;
    this.updateProblem();
    return combineSubscriptions(
      isForeground.subscribe(() => this.updateProblem()),
      services.backgroundExecution.subscribeToBatterySaver(() => this.updateProblem()),
    );
  }

  private monitorWork(): Unsubscribe {
    const { backgroundExecution } = this.dependencies.services;
    return combineSubscriptions(
      backgroundExecution.subscribeToInterruption(() => this.reportInterruption()),
      backgroundExecution.subscribeToBatterySaver(() => this.reportBatterySaver()),
      () => this.clearReport(),
    );
  }

  private reportInterruption(): void {
    const { t } = this.dependencies.localization.getValue();
    this.wasInterrupted = true;
    this.updateProblem();
    this.showNotification(
      t('common.background.interrupted.title'),
      t('common.background.interrupted.notification'),
    );
  }

  /** Battery Saver can start by itself at a low charge, while the phone is in a pocket. */
  private reportBatterySaver(): void {
    const { isForeground, localization, services } = this.dependencies;
    const { t } = localization.getValue();
    if (
      !isForeground.getValue() &&
      services.backgroundExecution.getRestriction() === 'battery_saver'
    ) {
      this.showNotification(
        t('common.background.battery_saver.title'),
        t('common.background.battery_saver.message'),
      );
    }
  }

  private showNotification(title: string, text: string): void {
    this.hasNotification = true;
    this.dependencies.services.notifications.showNotification({
      tag: NOTIFICATION_TAG,
      title,
      text,
    });
  }

  private clearReport(): void {
    if (this.hasNotification) {
      this.dependencies.services.notifications.removeNotification(NOTIFICATION_TAG);
    }
    this.hasNotification = false;
    this.wasInterrupted = false;
    this.updateProblem();
  }

  private updateProblem(): void {
    const { backgroundExecution } = this.dependencies.services;
    this.mutableProblem.setValue(
      this.wasInterrupted ? 'interrupted' : backgroundExecution.getRestriction(),
    );
  }
}
