import type { AppRuntime } from '../../src/app/createRuntime';
import type { Services } from '../../src/services/Services';
import type { CompanionGroup } from '../companions/CompanionGroup';
import type { Simulator } from '../simulator/Simulator';

/** What the phone page offers to the panel and to Chromium tests. */
export interface PreviewHandle {
  readonly simulator: Simulator;
  readonly services: Services;
  readonly runtime: AppRuntime;
  readonly companions: CompanionGroup;
}

declare global {
  interface Window {
    /** Set on the phone page when the app has started. */
    preview?: PreviewHandle;
  }
}
