import { MAP_UNAVAILABLE_KEY } from '../../dev/standIns/pageContract';
import { openTab, pressButtons, waitForText } from './controls';
import { captureState, test } from './fixtures';

test('markers and lists', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await openTab(page, 'Map');
  await captureState(page, 'markers');
  await pressButtons(page, /^Marker: 2 jobs/);
  await captureState(page, 'callout');
  await pressButtons(page, 'Plan route');
  await captureState(page, 'route');
  await page.getByRole('checkbox', { name: 'Nearby' }).click();
  await captureState(page, 'nearby');
  await pressButtons(page, '1 not on map');
  await captureState(page, 'unpinned');
  await pressButtons(page, /^Filters/);
  await captureState(page, 'filters');
});

test('no jobs, and location denied', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager, permissions: [] });
  await openTab(page, 'Map');
  await waitForText(page, 'Allow location');
  await captureState(page, 'empty-denied');
});

test('no map key', async ({ sample, openDevice }) => {
  const { page } = await openDevice({ user: sample.manager });
  await page.evaluate((key) => localStorage.setItem(key, 'true'), MAP_UNAVAILABLE_KEY);
  await page.reload();
  await openTab(page, 'Map');
  await waitForText(page, 'The map is not available');
  await captureState(page, 'no-map-key');
});
