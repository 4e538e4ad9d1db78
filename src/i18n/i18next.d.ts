import 'i18next';

import type { EnglishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResources };
    enableSelector: false;
  }
}
