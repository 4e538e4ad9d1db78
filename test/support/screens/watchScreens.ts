import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppSetup } from '../../../dev/AppSetup';
import { DEFAULT_UNIX_TIME_MS } from '../../../dev/simulator/SimulatedClock';
import type { SimulatorState } from '../../../dev/simulator/SimulatorState';

export async function openWatchSettings(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('watch.title')}`) }).click();
}

/** Opens the preview page, where the watch is beside the phone. */
export async function openBesideWatch(page: Page, setup: AppSetup = {}) {
  const setupJson = JSON.stringify({ unixTimeMs: DEFAULT_UNIX_TIME_MS, ...setup });
  await page.setViewportSize({ width: 1366, height: 940 });
  await page.goto(`/?${new URLSearchParams({ setup: setupJson })}`);
  const watch = page.getByRole('region', { name: 'Watch screen' });
  await watch.waitFor();
  const [frame] = page.mainFrame().childFrames();
  return {
    page,
    frame,
    watch,
    setState: (changes: Partial<SimulatorState>) =>
      frame.evaluate((value) => window.preview.simulator.setState(value), changes),
    advanceTime: (durationMs: number) =>
      frame.evaluate((value) => window.preview.simulator.advanceTime(value), durationMs),
  };
}

/** Runs in the phone's page. */
export async function walkAndReturn() {
  const { runtime, simulator } = window.preview;
  runtime.store.hasRequestedTrackPermissions.setValue(true);
  runtime.track.startTrack();
  while (runtime.track.getPhase() !== 'recording') {
    await new Promise((resolve) => setTimeout(resolve));
  }
  simulator.advanceTime(2000);
  simulator.walkSteps(80);
  runtime.track.startReturn();
}
