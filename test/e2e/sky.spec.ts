import { createElementFile } from '../support/data/satelliteElements';
import { LONGYEARBYEN, SYDNEY } from '../support/data/skySites';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { getButton, openSkyTab, selectSkyTab } from '../support/screens/skyScreens';

function openOffline(openApp, simulatorState = {}) {
  return openSkyTab(openApp, { simulatorState: { isAirplaneMode: true, ...simulatorState } });
}

test('acceptance 11: in airplane mode, the Sky list shows the altitude and phase of the Moon', async ({
  openApp,
}) => {
  const phone = await openOffline(openApp);

  const moonRow = getButton(phone, /^Moon,/);

  await expect(moonRow).toBeInViewport();
  await expect(moonRow).toContainText(/first quarter.*38° up/);
  await expectAccessible(phone.page);
});

test('a Messier number leads to the detail of its object', async ({ openApp }) => {
  const phone = await openOffline(openApp);

  await getButton(phone, 'Search the sky').click();
  await phone.page.getByRole('searchbox').fill('m 42');
  await getButton(phone, /^Orion Nebula/).click();

  await expect(phone.page.getByText('Highest at 22:47, 36° up')).toBeVisible();
  await expectAccessible(phone.page);
});

test('Point to it opens the sky map', async ({ openApp }) => {
  const phone = await openOffline(openApp);

  await getButton(phone, /^Jupiter,/).click();
  await getButton(phone, 'Point to it').click();

  await expect(phone.page.getByRole('heading', { name: 'Sky map' })).toBeVisible();
});

test('a polar night has its own wording', async ({ openApp }) => {
  const { page } = await openOffline(openApp, { position: LONGYEARBYEN });

  await expect(page.getByLabel('Polar night, The Sun doesn’t rise')).toBeVisible();
});

test('without location, a chosen place is named with its time zone', async ({ openApp }) => {
  const phone = await openOffline(openApp, { permissions: { location: 'denied' } });

  await getButton(phone, 'Choose a place instead').click();
  await phone.page.getByRole('searchbox').fill('Luxor');
  await getButton(phone, 'Luxor Egypt').click();

  await expect(phone.page.getByText('Luxor · chosen place')).toBeVisible();
  await expect(phone.page.getByText('Local time, UTC+2')).toBeVisible();
});

test('the Moon calendar shows the phase of a day in another month', async ({ openApp }) => {
  const phone = await openOffline(openApp);

  await selectSkyTab(phone, 'moon');
  await getButton(phone, 'Next month').click();
  await phone.page.getByRole('radio', { name: /21 February/ }).click();

  await expect(phone.page.getByTestId('moon-summary')).toContainText('Full moon');
  await expectAccessible(phone.page);
});

test('a waxing Moon is lit on the left in the southern hemisphere', async ({ openApp }) => {
  const phone = await openOffline(openApp, { position: SYDNEY, timeZone: 'Australia/Sydney' });
  await selectSkyTab(phone, 'moon');
  const cell = phone.page.getByRole('radio', { name: /First quarter/ });

  const cellBox = await cell.boundingBox();
  const sunlitBox = await cell.getByTestId('moon-sunlit-part').boundingBox();

  expect(sunlitBox.x + sunlitBox.width / 2).toBeLessThan(cellBox.x + cellBox.width / 2 - 4);
});

test('Events gives the contact times of the partial eclipse in Paris', async ({ openApp }) => {
  const phone = await openOffline(openApp);

  await selectSkyTab(phone, 'events');
  await phone.page.getByRole('checkbox', { name: 'Eclipses' }).click();
  await getButton(phone, '2 Aug Partial eclipse of the Sun 11:01 · 51%').click();

  await expect(phone.page.getByRole('dialog')).toContainText(
    /begins.*10:00:\d\d.*ends.*12:0\d:\d\d/,
  );
  await expectAccessible(phone.page);
});

test('the orrery plays from the slider position to the end of 2060', async ({ openApp }) => {
  const phone = await openOffline(openApp);
  await selectSkyTab(phone, 'orbits');

  await phone.page.getByRole('slider', { name: 'Date' }).getByText('2060').click();
  await getButton(phone, '1 month a second').click();
  await phone.page.getByRole('radio', { name: '1 year a second' }).click();
  await getButton(phone, 'Play').click();

  await expect(phone.page.getByTestId('orrery-date')).toHaveText('31 Dec 2060');
  await expect(getButton(phone, 'Play')).toBeVisible();
  await expectAccessible(phone.page);
});

test('an update replaces expired elements and lists visible passes', async ({ openApp }) => {
  // The bundled elements are expired at this date, whichever release refreshed them.
  const phone = await openSkyTab(openApp, { unixTimeMs: Date.UTC(2026, 0, 15, 16) });

  await getButton(phone, 'All passes and updates').click();
  await getButton(phone, /^Update$/).click();

  await expect(phone.page.getByTestId('pass-countdown')).toBeVisible();
  await expect(getButton(phone, /up to \d+ degrees high/)).toBeVisible();
  await expectAccessible(phone.page);
});

test('an imported file that is 20 days old is flagged', async ({ openApp }) => {
  const phone = await openSkyTab(openApp, {
    unixTimeMs: Date.UTC(2026, 0, 21, 16),
    simulatorState: { isAirplaneMode: true },
  });
  await phone.queueFileToPick(createElementFile({ EPOCH: '2026-01-01T00:00:00' }));

  await getButton(phone, 'All passes and updates').click();
  await getButton(phone, 'Import file').click();

  await expect(phone.page.getByText('Data 20 days old · outdated').last()).toBeVisible();
});
