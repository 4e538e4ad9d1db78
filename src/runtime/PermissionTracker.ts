import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../core/state/Observable';
import type { Services } from '../services/Services';
import type { PermissionName, PermissionStatus } from '../services/system/Permissions';

export class PermissionTracker {
  private readonly statuses = new Map<PermissionName, MutableObservable<PermissionStatus | null>>();

  constructor(private readonly services: Pick<Services, 'appLifecycle' | 'permissions'>) {}

  /** Null until the first check ends. It is checked again whenever the app becomes visible. */
  observeStatus(name: PermissionName): Observable<PermissionStatus | null> {
    return this.getStatusObservable(name);
  }

  /** Shows the system prompt if the system still allows one. */
  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await this.services.permissions.requestPermission(name);
    this.getStatusObservable(name).setValue(status);
    return status;
  }

  /** The action of a denied state: opens the system settings when a prompt no longer helps. */
  async requestOrOpenSettings(name: PermissionName): Promise<void> {
    const previousStatus = this.getStatusObservable(name).getValue();
    const status = await this.requestPermission(name);
    if (status === previousStatus && (status === 'blocked' || status === 'approximate')) {
      await this.services.permissions.openSettings();
    }
  }

  private getStatusObservable(name: PermissionName): MutableObservable<PermissionStatus | null> {
    const observable =
      this.statuses.get(name) ??
      createObservable<PermissionStatus | null>(null, () => {
        void this.refreshStatus(name);
        return this.services.appLifecycle.subscribeToForeground(
          () => void this.refreshStatus(name),
        );
      });
    this.statuses.set(name, observable);
    return observable;
  }

  private async refreshStatus(name: PermissionName): Promise<void> {
    const observable = this.getStatusObservable(name);
    const status = await this.services.permissions.checkPermission(name);
    // Android reveals `blocked` only in the result of a request; a check reports it as `denied`.
    const isStillBlocked = observable.getValue() === 'blocked' && status === 'denied';
    observable.setValue(isStillBlocked ? 'blocked' : status);
  }
}
