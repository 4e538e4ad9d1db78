import { expect, test } from '../support/fixtures';

async function showToastOnTargets(openApp) {
  const phone = await openApp({ sampleData: ['targets'] });
  await phone.page.getByRole('tab', { name: 'Targets' }).click();
  await phone.page.getByRole('heading', { name: 'Targets' }).waitFor();
  await phone.evaluate(({ runtime }) =>
    runtime.feedback.showToast({ tone: 'error', message: 'Failed' }),
  );
  return phone;
}

test('a floating button moves above the toast', async ({ openApp }) => {
  const { page } = await showToastOnTargets(openApp);

  await expect(async () => {
    const button = await page.getByRole('button', { name: 'Add target' }).boundingBox();
    const toast = await page.getByRole('status').boundingBox();
    expect(button.y + button.height).toBeLessThan(toast.y);
  }).toPass();
});

test('with reduced motion, a toast appears at its full height', async ({ openApp, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const phone = await openApp();
  await page.getByRole('button', { name: 'Add target' }).waitFor();

  const firstHeight = await phone.evaluate(async ({ runtime }) => {
    runtime.feedback.showToast({ message: 'Saved' });
    let height = 0;
    while (height === 0) {
      await new Promise(requestAnimationFrame);
      const transition = document.querySelector('[role=status]')?.parentElement?.parentElement;
      height = transition?.offsetHeight ?? 0;
    }
    return height;
  });

  expect(firstHeight).toBeGreaterThan((await page.getByRole('status').boundingBox()).height);
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`a chosen option closes its sheet when reduced motion is "${reducedMotion}"`, async ({
    openApp,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const { t } = await openApp({ sampleData: ['targets'] });
    await page.getByRole('tab', { name: 'Targets' }).click();
    await page.getByRole('button', { name: t('targets.sort.title') }).click();

    await page.getByRole('dialog').getByRole('radio').last().click();

    await expect(page.getByRole('dialog')).toBeHidden();
  });
}
