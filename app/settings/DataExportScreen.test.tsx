import { screen } from '@testing-library/react-native';

import { DownloadError } from '../../services/sharing';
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

test.each([
  [new DownloadError('forbidden', 403), /^Only a manager/],
  [new DownloadError('rate limited', 429), /^Too many tries/],
  [new DownloadError('server failure', 500), /^The server had a problem/],
  [new DownloadError('connection reset', null), /^The download stopped/],
  [new Error('another share request is open'), /could not open its share sheet/],
])('a failed export names the cause of %p', async (error, expectedText) => {
  const { services } = await renderSettings([/^Export data/]);
  services.sharing.shareCsvDownload.mockRejectedValue(error);

  await pressButton('Export customers');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an export that fails offline says so', async () => {
  const app = await renderSettings([/^Export data/]);
  await app.setConnected(false);
  app.services.sharing.shareCsvDownload.mockRejectedValue(new DownloadError('host is unreachable', null));

  await pressButton('Export customers');

  expect(screen.getByText(/^You are offline. Try again/)).toBeOnTheScreen();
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
