import type { AppRuntime } from '../src/app/createRuntime';
import { isRightToLeftLanguage, type Language } from '../src/core/locale/Language';
import type { Settings, ThemeSetting } from '../src/store/settings';
import { loadSampleData, type SampleDataName } from './sample-data/loadSampleData';
import type { SimulatorState } from './simulator/SimulatorState';

/** The state of a phone and of the app on it, before the first screen renders. */
export interface AppSetup {
  /** When false or absent, onboarding is complete, location is granted and guidance shows no prompt. */
  readonly isFreshInstall?: boolean;
  /** The phone's language, which the app adopts. */
  readonly language?: Language;
  readonly theme?: ThemeSetting;
  readonly settings?: Partial<Omit<Settings, 'language' | 'theme'>>;
  readonly sampleData?: readonly SampleDataName[];
  readonly simulatorState?: Partial<SimulatorState>;
  /** The wall-clock time at launch. */
  readonly unixTimeMs?: number;
}

/** The phone that `npm run dev` starts with. Tests pass their own setup, with ideal sensors. */
export const PREVIEW_SETUP: AppSetup = {
  isFreshInstall: true,
  simulatorState: { hasRealisticSensors: true },
};

export function createInitialState(setup: AppSetup): Partial<SimulatorState> {
  const { isFreshInstall, language = 'en', simulatorState } = setup;
  return {
    preferredLanguages: [language],
    isRightToLeft: isRightToLeftLanguage(language),
    ...simulatorState,
    permissions: {
      location: isFreshInstall ? 'denied' : 'granted',
      ...simulatorState?.permissions,
    },
  };
}

/** Stores what `setup` describes. An unreadable database is left for the app to report. */
export async function applyAppSetup(runtime: AppRuntime, setup: AppSetup): Promise<void> {
  const { store } = runtime;
  await store.openDatabase();
  if (store.status.getValue().state !== 'ready') {
    return;
  }
  if (!setup.isFreshInstall) {
    store.hasCompletedOnboarding.setValue(true);
    store.hasRequestedGuidancePermission.setValue(true);
  }
  if (setup.theme) {
    store.updateSettings({ theme: setup.theme });
  }
  if (setup.settings) {
    store.updateSettings(setup.settings);
  }
  await loadSampleData(runtime, setup.sampleData ?? []);
  await store.flushChanges();
}
