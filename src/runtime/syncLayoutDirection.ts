import { isRightToLeftLanguage } from '../core/locale/Language';
import type { LayoutDirection } from '../services/system/locale';
import type { AppStore } from '../store/AppStore';

/** Restarts the app when the language needs the other layout direction and all data is on disk. */
export function syncLayoutDirection(store: AppStore, layoutDirection: LayoutDirection): void {
  async function applyDirection(): Promise<void> {
    if (store.status.getValue().state !== 'ready' || !(await store.flushChanges())) {
      return;
    }
    const isRightToLeft = isRightToLeftLanguage(store.settings.getValue().language);
    const pendingDirection = store.pendingLayoutDirection.getValue();
    if (isRightToLeft === layoutDirection.isRightToLeft()) {
      if (pendingDirection !== null) {
        store.pendingLayoutDirection.setValue(null);
      }
      return;
    }
    // One restart per change: a device that ignores the request must not restart forever.
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    if (pendingDirection !== direction) {
      store.pendingLayoutDirection.setValue(direction);
      if (await store.flushChanges()) {
        layoutDirection.restartWithDirection(isRightToLeft);
      }
    }
  }

  store.status.subscribe(() => void applyDirection());
  store.settings.subscribe(() => void applyDirection());
}
