import { isRightToLeftLanguage } from '../core/locale/Language';
import { createObservable, type Observable } from '../core/state/Observable';
import { createLocalization, type Localization } from '../i18n/Localization';
import type { Services } from '../services/Services';
import type { LayoutDirection } from '../services/system/locale';
import type { AppStore } from '../store/AppStore';
import type { Settings } from '../store/settings';

export function observeLocalization(
  settings: Observable<Settings>,
  services: Services,
): Observable<Localization> {
  const localization = createObservable(createLocalization(settings.getValue(), services));
  settings.subscribe((newSettings) => {
    const { language, units } = localization.getValue();
    if (newSettings.language !== language || newSettings.units !== units) {
      localization.setValue(createLocalization(newSettings, services));
    }
  });
  return localization;
}

/** Restarts the app when the language needs the other layout direction and all data is on disk. */
export function syncLayoutDirection(store: AppStore, layoutDirection: LayoutDirection): void {
  /** One restart per change: a device that ignores the request must not restart forever. */
  let requestedDirection: 'ltr' | 'rtl' | null = null;

  async function applyDirection(): Promise<void> {
    if (store.status.getValue().state !== 'ready' || !(await store.flushChanges())) {
      return;
    }
    const isRightToLeft = isRightToLeftLanguage(store.settings.getValue().language);
    if (isRightToLeft === layoutDirection.isRightToLeft()) {
      requestedDirection = null;
      if (store.pendingLayoutDirection.getValue() !== null) {
        store.pendingLayoutDirection.setValue(null);
      }
      return;
    }
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    store.pendingLayoutDirection.setValue(direction);
    if ((await store.flushChanges()) && requestedDirection !== direction) {
      requestedDirection = direction;
      layoutDirection.restartWithDirection(isRightToLeft);
    }
  }

  store.status.subscribe(() => {
    requestedDirection = store.pendingLayoutDirection.getValue();
    void applyDirection();
  });
  store.settings.subscribe(() => void applyDirection());
  store.writeError.subscribe((cause) => cause === null && void applyDirection());
}
