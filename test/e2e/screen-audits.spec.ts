import { expect, test } from '@playwright/test';

import {
  listClippedText,
  listSmallTouchTargets,
  listUntranslatedKeys,
} from '../screenshots/screenAudits';

test('reports text that a parent clips without scrolling', async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden"><div>Clipped</div></div>
    <div style="width: 20px; overflow: auto"><div>Scrollable</div></div>`);

  expect(await page.evaluate(listClippedText)).toEqual(['Clipped']);
});

test('reports a touch target under the minimum size', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 48px; height: 47px">Small</div>
    <div role="button" style="width: 48px; height: 48px">Large</div>`);

  expect(await page.evaluate(listSmallTouchTargets, 48)).toEqual(['Small: 48 × 47']);
});

test('reports translation keys and placeholders', async ({ page }) => {
  await page.setContent('<p aria-label="{{name}}">Open the map. map.noTiles.slow</p>');

  expect(await page.evaluate(listUntranslatedKeys, ['map'])).toEqual([
    'map.noTiles.slow',
    '{{name}}',
  ]);
});
