import { getLocalTime } from '../../dev/seed/localTime';
import { expect, test } from '../support/browser/fixtures';

// booking.spec.ts counts the taps of a booking.
test.beforeEach(async ({ workshop }) => {
  await workshop.createJob({
    customer: { phone: '5550142' },
    address: '12 Quarry Lane',
    lat: 44.49,
    lng: -73.18,
    collectionAt: getLocalTime(0, '09:30'),
    itemTitles: ['Index gears'],
  });
});

test('one tap calls the customer', async ({ workshop, openDevice }) => {
  const { page, openedUrls } = await openDevice({ user: workshop.manager });

  await page.getByRole('button', { name: 'Call' }).tap();

  await expect.poll(() => openedUrls).toEqual(['tel:5550142']);
});

test('one tap opens directions', async ({ workshop, openDevice }) => {
  const { page, openedUrls } = await openDevice({ user: workshop.manager });

  await page.getByRole('button', { name: 'Directions' }).tap();

  await expect.poll(() => openedUrls).toEqual([expect.stringContaining('destination=44.49%2C-73.18')]);
});

test('two taps change the status', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });

  await page.getByRole('button', { name: 'Status', exact: true }).tap();
  await page.getByRole('button', { name: /^Collected/ }).tap();

  await expect.poll(() => workshop.getSnapshot()).toMatchObject({ jobs: [{ status: 'collected' }] });
});

test('two taps tick an item', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });

  await page.getByRole('button', { name: 'Checklist' }).tap();
  await page.getByRole('checkbox', { name: 'Index gears' }).tap();

  await expect.poll(() => workshop.getSnapshot()).toMatchObject({ jobs: [{ serviceItems: [{ done: true }] }] });
});

test('two taps and typing add a note', async ({ workshop, openDevice }) => {
  const { page } = await openDevice({ user: workshop.manager });

  await page.getByRole('button', { name: 'Note', exact: true }).tap();
  await expect(page.getByLabel('Your note')).toBeFocused();
  await page.keyboard.type('Loose hub');
  await page.getByRole('button', { name: 'Save note' }).tap();

  await expect.poll(() => workshop.getSnapshot()).toMatchObject({ jobs: [{ notes: [{ body: 'Loose hub' }] }] });
});
