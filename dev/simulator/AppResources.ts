import type { Unsubscribe } from '../../src/services/Unsubscribe';

/** The subscriptions, locks and connections that the app's process holds. */
export class AppResources {
  private readonly namesByRelease = new Map<Unsubscribe, string>();
  private readonly countsByName = new Map<string, number>();

  /** Returns an idempotent function that invokes `release` and stops tracking the resource. */
  trackResource(name: string, release: () => void = () => {}): Unsubscribe {
    const releaseOnce = (): void => {
      if (this.namesByRelease.delete(releaseOnce)) {
        this.changeCount(name, -1);
        release();
      }
    };
    this.changeCount(name, 1);
    this.namesByRelease.set(releaseOnce, name);
    return releaseOnce;
  }

  /** Enforces the rule of a service that allows one subscription at a time. */
  assertInactive(name: string): void {
    if (this.hasResource(name)) {
      throw new Error(`${name} allows one subscription at a time, and one is already active`);
    }
  }

  hasResource(name: string): boolean {
    return (this.countsByName.get(name) ?? 0) > 0;
  }

  listNames(): string[] {
    return Array.from(this.namesByRelease.values()).sort();
  }

  releaseAll(): void {
    for (const release of Array.from(this.namesByRelease.keys())) {
      release();
    }
  }

  private changeCount(name: string, change: number): void {
    this.countsByName.set(name, (this.countsByName.get(name) ?? 0) + change);
  }
}
