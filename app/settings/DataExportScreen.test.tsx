import { screen } from '@testing-library/react-native';

import { ORG_ID } from '../../tests/support/builders';
import { pressButton } from '../../tests/support/renderApp';
import { renderSettings } from '../../tests/support/renderSettings';
import { withholdResponse } from '../../tests/support/StubServer';

test('the job export is requested with the session token and the device time zone', async () => {
  const { services } = await renderSettings([/^Export data/]);
  const timeZone = encodeURIComponent(new Intl.DateTimeFormat().resolvedOptions().timeZone);

  await pressButton('Export jobs');

  expect(services.sharing.shareCsvDownload.mock.lastCall[0]).toMatchObject({
    url: `http://api.invalid/orgs/${ORG_ID}/jobs/export?timeZone=${timeZone}`,
    headers: { Authorization: 'Bearer token' },
  });
});

test('a failed download is reported', async () => {
  const { services } = await renderSettings([/^Export data/]);
  services.sharing.shareCsvDownload.mockRejectedValue(new Error('response has status 500'));

  await pressButton('Export customers');

  expect(screen.getByText('The export did not finish')).toBeOnTheScreen();
});

test('leaving the screen aborts the download', async () => {
  const { services } = await renderSettings([/^Export data/]);
  services.sharing.shareCsvDownload.mockImplementation(withholdResponse);
  await pressButton('Export jobs');

  await pressButton('Back');

  expect(services.sharing.shareCsvDownload.mock.lastCall[0].signal.aborted).toBe(true);
});

test('sign-out deletes the copies of exported files', async () => {
  const app = await renderSettings([]);
  const clearCache = jest.spyOn(app.services.documentCache, 'clear');
  app.answerNextDialog('Sign out');

  await pressButton(/^Sign out/);

  expect(clearCache).toHaveBeenCalled();
});
