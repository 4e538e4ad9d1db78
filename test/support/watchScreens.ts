import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SimulatorState } from '../../dev/simulator/SimulatorState';
import type { Phone } from './Phone';

export async function openWatchSettings(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.tools') }).click();
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('watch.title')}`) }).click();
}

/** Restarts `phone` on the preview page, where the watch is beside it. */
export async function openBesideWatch(phone: Phone) {
  const { page } = phone;
  await phone.evaluate(({ runtime }) => runtime.store.flushChanges());
  await page.setViewportSize({ width: 1366, height: 940 });
  await page.goto('/');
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
