import { createObservable, type Observable } from '../core/state/Observable';
import { createLocalization, type Localization } from '../i18n/Localization';
import type { Services } from '../services/Services';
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
