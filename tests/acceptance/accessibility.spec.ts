import type { Page } from '@playwright/test';

import { getLocalTime } from '../../dev/seed/localTime';
import { listSeriousViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';

const getTab = (page: Page, name: string) => page.getByRole('tab', { name });
const getButton = (page: Page, name: string) => page.getByRole('button', { name });

test.beforeEach(async ({ workshop }) => {
  await workshop.createJob({ customer: { name: 'Imani Brooks' }, status: 'delivered' });
  await workshop.createJob({
    customer: { phone: '555-0142' },
    address: '12 Quarry Lane',
    lat: 44.49,
    lng: -73.18,
    collectionAt: getLocalTime(0, '09:30'),
    assignedMechanicId: workshop.manager.id,
    itemTitles: ['Index gears'],
    noteBodies: ['Rear hub is loose'],
  });
});

// `npm run capture:screenshots` runs the same check on every screen and state.
for (const colorScheme of ['dark', 'light'] as const) {
  test(`the main screens have no serious violation in the ${colorScheme} theme`, async ({ workshop, openDevice }) => {
    const { page } = await openDevice({ user: workshop.manager, colorScheme });
    const screens = [
      { name: 'Map', link: getTab(page, 'Map'), content: getButton(page, 'Marker: Nora Whitfield') },
      { name: 'History', link: getTab(page, 'History'), content: getButton(page, 'Imani Brooks') },
      { name: 'Settings', link: getTab(page, 'Settings'), content: getButton(page, 'Sign out') },
      { name: 'Jobs', link: getTab(page, 'Jobs'), content: getButton(page, 'New job') },
      { name: 'Job Detail', link: getButton(page, 'Nora Whitfield'), content: getButton(page, 'Change status') },
      { name: 'Job Editor', link: getButton(page, 'Edit job'), content: getButton(page, 'Save job') },
    ];

    for (const { name, link, content } of screens) {
      await link.click();
      await content.waitFor();

      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }
  });
}
