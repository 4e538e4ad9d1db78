import type { Frame, Locator, Page } from '@playwright/test';

/** Presses `row` until a menu appears in `container`, however late the app's timer fires. */
export async function openLongPressMenu(container: Frame | Page, row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  await mouse.down();
  await container.getByRole('menuitem').first().waitFor();
  await mouse.up();
}
